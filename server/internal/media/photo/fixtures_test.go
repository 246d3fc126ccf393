package photo_test

import (
	"bytes"
	"compress/zlib"
	"encoding/base64"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/png"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"sepal/server/internal/media/mediatest"
)

// markedVP8Frame is mediatest.NewMarkedImage(40, 20) encoded by libwebp, since Go has no WebP encoder.
const markedVP8Frame = "MAcAnQEqKAAUAD4xFolDIiEhFVQAIAMEoAdwXzP8IPxJ3QC1AfwD8AMUA/gHt/7gBvAH9A6gACN5lMZo" +
	"27U5szAAAP77ZbPvt/hZtvHD//7GQCuhVBHRzM+Ql2SRNa///8LM8GFRFum5WuJV7JtmD7kB3b/+/tny/+Fmb0N/1H/xf7H3dTmozNdD3+m2hH/3XynPp7//4ufb8eOc71rN9swXylbulliwAAA="

const (
	pngHeaderSize     = 33
	webpAnimationFlag = 0x02
	webpEXIFFlag      = 0x08
)

func encodePNG(t testing.TB, source image.Image, chunks ...[]byte) []byte {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, source))
	return slices.Insert(encoded.Bytes(), pngHeaderSize, slices.Concat(chunks...)...)
}

func buildPNGChunk(chunkType string, fields ...any) []byte {
	body := mediatest.EncodeFields(chunkType, mediatest.EncodeFields(fields...))
	return mediatest.EncodeFields(len(body)-len(chunkType), body, crc32.ChecksumIEEE(body))
}

// buildPNGHeader declares a size and has no pixels, so only a check before decoding can call it too large.
func buildPNGHeader(width, height int) []byte {
	return mediatest.EncodeFields("\x89PNG\r\n\x1a\n", buildPNGChunk("IHDR", width, height, []byte{8, 2, 0, 0, 0}))
}

func buildPNGProfileChunk(t testing.TB, profile []byte) []byte {
	var compressed bytes.Buffer
	writer := zlib.NewWriter(&compressed)
	_, err := writer.Write(profile)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return buildPNGChunk("iCCP", "profile\x00\x00", compressed.Bytes())
}

func buildJPEGProfileSegment(profile []byte) []byte {
	return mediatest.BuildJPEGSegment(0xe2, "ICC_PROFILE\x00\x01\x01", profile)
}

func buildRIFFChunk(chunkID string, fields ...any) []byte {
	payload := mediatest.EncodeFields(fields...)
	header := binary.LittleEndian.AppendUint32([]byte(chunkID), uint32(len(payload)))
	return slices.Concat(header, payload, make([]byte, len(payload)%2))
}

// buildWebP returns an extended WebP file with a canvas of 40 × 20 pixels.
func buildWebP(flags byte, chunks ...[]byte) []byte {
	header := buildRIFFChunk("VP8X", []byte{flags, 0, 0, 0, 39, 0, 0, 19, 0, 0})
	return buildRIFFChunk("RIFF", "WEBP", header, slices.Concat(chunks...))
}

func buildMarkedWebP(t testing.TB, orientation uint16) []byte {
	frame, err := base64.StdEncoding.DecodeString(markedVP8Frame)
	require.NoError(t, err)
	return buildWebP(
		webpEXIFFlag,
		buildRIFFChunk("VP8 ", frame),
		buildRIFFChunk("EXIF", mediatest.BuildEXIF(orientation)),
	)
}

// buildMarkedFiles returns a marked image of 40 × 20 pixels with EXIF, by format name.
func buildMarkedFiles(t testing.TB, orientation uint16) map[string][]byte {
	marked := mediatest.NewMarkedImage(40, 20)
	return map[string][]byte{
		"JPEG": mediatest.EncodeJPEG(t, marked, mediatest.BuildEXIFSegment(orientation)),
		"PNG":  encodePNG(t, marked, buildPNGChunk("eXIf", mediatest.BuildEXIF(orientation))),
		"WebP": buildMarkedWebP(t, orientation),
	}
}

func encodeFixedPoint(values ...float64) []byte {
	var encoded []byte
	for _, value := range values {
		encoded = mediatest.EncodeFields(encoded, int32(value*(1<<16)))
	}
	return encoded
}

var srgbCurveTag = mediatest.EncodeFields(
	"para", 0, uint16(3), uint16(0), encodeFixedPoint(2.4, 1/1.055, 0.055/1.055, 1/12.92, 0.04045))

// buildP3Profile returns an ICC profile with the Display P3 primaries and curveTag on each channel.
func buildP3Profile(curveTag []byte) []byte {
	tags := map[string][]byte{
		"rXYZ": mediatest.EncodeFields("XYZ ", 0, encodeFixedPoint(0.51512, 0.24120, -0.00105)),
		"gXYZ": mediatest.EncodeFields("XYZ ", 0, encodeFixedPoint(0.29198, 0.69225, 0.04189)),
		"bXYZ": mediatest.EncodeFields("XYZ ", 0, encodeFixedPoint(0.15710, 0.06657, 0.78407)),
		"rTRC": curveTag, "gTRC": curveTag, "bTRC": curveTag,
	}
	profile := mediatest.EncodeFields([16]byte{}, "RGB XYZ ", [104]byte{}, len(tags))
	dataOffset := len(profile) + 12*len(tags)
	var data []byte
	for signature, tag := range tags {
		profile = mediatest.EncodeFields(profile, signature, dataOffset+len(data), len(tag))
		data = append(data, tag...)
	}
	return append(profile, data...)
}
