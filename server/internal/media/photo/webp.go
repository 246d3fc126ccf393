package photo

import (
	"bytes"
	"image"
	"io"
	"math"

	"golang.org/x/image/riff"
	"golang.org/x/image/webp"
)

// decodeWebP corrects lossy WebP, whose limited-range samples image.YCbCr would read as full-range.
func decodeWebP(source io.Reader) (image.Image, error) {
	decoded, err := webp.Decode(source)
	if err != nil {
		return nil, err
	}
	switch lossy := decoded.(type) {
	case *image.YCbCr:
		expandRange(lossy)
	case *image.NYCbCrA:
		expandRange(&lossy.YCbCr)
	}
	return decoded, nil
}

// expandRange maps BT.601 luma (16–235) and chroma (16–240) to 0–255.
func expandRange(planes *image.YCbCr) {
	expandLuma := func(sample float64) float64 { return (sample - 16) * 255 / 219 }
	expandChroma := func(sample float64) float64 { return (sample-128)*255/224 + 128 }
	mapSamples(planes.Y, expandLuma)
	mapSamples(planes.Cb, expandChroma)
	mapSamples(planes.Cr, expandChroma)
}

func mapSamples(plane []byte, convert func(sample float64) float64) {
	var table [256]byte
	for sample := range table {
		table[sample] = byte(min(max(math.Round(convert(float64(sample))), 0), 255))
	}
	for index, sample := range plane {
		plane[index] = table[sample]
	}
}

func readWebPMetadata(content []byte) imageMetadata {
	var metadata imageMetadata
	_, chunks, err := riff.NewReader(bytes.NewReader(content))
	if err != nil {
		return metadata
	}
	for {
		chunkID, _, payload, err := chunks.Next()
		if err != nil {
			return metadata
		}
		switch string(chunkID[:]) {
		case "EXIF":
			metadata.exif, err = io.ReadAll(payload)
		case "ICCP":
			metadata.iccProfile, err = io.ReadAll(payload)
		}
		if err != nil {
			return imageMetadata{}
		}
	}
}
