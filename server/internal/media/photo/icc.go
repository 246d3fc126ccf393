package photo

import (
	"encoding/binary"
	"math"
)

const (
	iccTagCountOffset = 128
	iccTagTableOffset = 132
	iccTagEntrySize   = 12
	iccXYZTagSize     = 20
	iccCurveOffset    = 12
)

// toneCurve maps an encoded channel value to linear light, both from 0 to 1.
type toneCurve func(encoded float64) float64

// colorProfile holds the D50 XYZ primary and the tone curve of the red, green and blue channels.
type colorProfile struct {
	primaries [3][3]float64
	curves    [3]toneCurve
}

// parseColorProfile reads an RGB matrix profile (ICC.1, annex F.3), and reports false for any other content.
func parseColorProfile(content []byte) (colorProfile, bool) {
	var profile colorProfile
	if len(content) < iccTagTableOffset || string(content[16:24]) != "RGB XYZ " {
		return profile, false
	}
	for channel, prefix := range []string{"r", "g", "b"} {
		primary, curve := findTag(content, prefix+"XYZ"), parseToneCurve(findTag(content, prefix+"TRC"))
		if len(primary) < iccXYZTagSize || curve == nil {
			return profile, false
		}
		readFixedPointValues(primary[8:], profile.primaries[channel][:])
		profile.curves[channel] = curve
	}
	return profile, true
}

func findTag(content []byte, signature string) []byte {
	tagCount, entries := int(binary.BigEndian.Uint32(content[iccTagCountOffset:])), content[iccTagTableOffset:]
	for index := range min(tagCount, len(entries)/iccTagEntrySize) {
		entry := entries[index*iccTagEntrySize:]
		offset, size := int(binary.BigEndian.Uint32(entry[4:])), int(binary.BigEndian.Uint32(entry[8:]))
		if string(entry[:4]) == signature && offset+size <= len(content) {
			return content[offset : offset+size]
		}
	}
	return nil
}

// readFixedPointValues fills values with as many signed 16.16 numbers as content holds.
func readFixedPointValues(content []byte, values []float64) {
	for index := range min(len(values), len(content)/4) {
		values[index] = float64(int32(binary.BigEndian.Uint32(content[index*4:]))) / (1 << 16)
	}
}

func parseToneCurve(tag []byte) toneCurve {
	if len(tag) < iccCurveOffset {
		return nil
	}
	switch string(tag[:4]) {
	case "curv":
		return parseSampledCurve(int(binary.BigEndian.Uint32(tag[8:])), tag[iccCurveOffset:])
	case "para":
		return parseParametricCurve(binary.BigEndian.Uint16(tag[8:]), tag[iccCurveOffset:])
	default:
		return nil
	}
}

// parseSampledCurve reads a curveType, in which no sample means identity and one sample is an 8.8 gamma.
func parseSampledCurve(sampleCount int, samples []byte) toneCurve {
	getSample := func(index int) float64 { return float64(binary.BigEndian.Uint16(samples[index*2:])) }
	switch {
	case sampleCount > len(samples)/2:
		return nil
	case sampleCount == 0:
		return func(encoded float64) float64 { return encoded }
	case sampleCount == 1:
		return func(encoded float64) float64 { return math.Pow(encoded, getSample(0)/(1<<8)) }
	default:
		return func(encoded float64) float64 {
			index, fraction := math.Modf(encoded * float64(sampleCount-1))
			lower, upper := getSample(int(index)), getSample(min(int(index)+1, sampleCount-1))
			return (lower + (upper-lower)*fraction) / math.MaxUint16
		}
	}
}

// parseParametricCurve expresses each function type as type 4, with the parameter names of ICC.1.
func parseParametricCurve(functionType uint16, content []byte) toneCurve {
	var values [7]float64
	readFixedPointValues(content, values[:])
	gamma, a, b, c, d, e, f := values[0], values[1], values[2], values[3], values[4], values[5], values[6]
	switch functionType {
	case 0:
		a, b, d, e = 1, 0, 0, 0
	case 1:
		d, e = 0, 0
	case 2:
		d, e = 0, c
	case 3:
		e, f = 0, 0
	case 4:
	default:
		return nil
	}
	return func(encoded float64) float64 {
		if encoded < d {
			return c*encoded + f
		}
		return math.Pow(max(a*encoded+b, 0), gamma) + e
	}
}
