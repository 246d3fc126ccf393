// Package mediatest builds image and video fixtures for tests.
package mediatest

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

// Location is the ISO 6709 position that the fixtures carry in their metadata.
const Location = "+10.0000+020.0000/"

// NewMarkedImage returns a blue image whose top-left quadrant is red.
func NewMarkedImage(width, height int) image.Image {
	marked := NewUniformImage(width, height, color.NRGBA{B: 255, A: 255})
	red := image.NewUniform(color.NRGBA{R: 255, A: 255})
	draw.Draw(marked, image.Rect(0, 0, width/2, height/2), red, image.Point{}, draw.Src)
	return marked
}

// NewUniformImage returns an image of one colour.
func NewUniformImage(width, height int, fill color.Color) draw.Image {
	uniform := image.NewNRGBA(image.Rect(0, 0, width, height))
	draw.Draw(uniform, uniform.Bounds(), image.NewUniform(fill), image.Point{}, draw.Src)
	return uniform
}

// FindRedQuadrant names the quadrant that holds the mark of NewMarkedImage, such as "top-left".
func FindRedQuadrant(marked image.Image) string {
	size := marked.Bounds().Size()
	for index, name := range []string{"top-left", "top-right", "bottom-left", "bottom-right"} {
		column, row := index%2, index/2
		if red, _, blue, _ := marked.At(size.X*(1+2*column)/4, size.Y*(1+2*row)/4).RGBA(); red > blue {
			return name
		}
	}
	return "none"
}

// EncodeJPEG encodes source, with segments inserted after the start-of-image marker.
func EncodeJPEG(t testing.TB, source image.Image, segments ...[]byte) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, source, &jpeg.Options{Quality: 95}))
	return slices.Insert(encoded.Bytes(), 2, slices.Concat(segments...)...)
}

// DecodeJPEG decodes content or fails the test.
func DecodeJPEG(t testing.TB, content []byte) image.Image {
	t.Helper()
	decoded, err := jpeg.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	return decoded
}

// BuildJPEGSegment returns a marker segment.
func BuildJPEGSegment(marker byte, prefix string, payload []byte) []byte {
	return EncodeFields([]byte{0xff, marker}, uint16(2+len(prefix)+len(payload)), prefix, payload)
}

// BuildEXIFSegment returns BuildEXIF as a JPEG segment.
func BuildEXIFSegment(orientation uint16) []byte {
	return BuildJPEGSegment(0xe1, "Exif\x00\x00", BuildEXIF(orientation))
}

// BuildEXIF returns a big-endian TIFF structure with an orientation and a GPS directory that holds Location.
func BuildEXIF(orientation uint16) []byte {
	const orientationTag, gpsDirectoryTag, gpsAreaTag uint16 = 0x0112, 0x8825, 0x001c
	const shortType, longType, undefinedType uint16 = 3, 4, 7
	const directoryOffset, gpsDirectoryOffset, locationOffset = 8, 38, 56
	return EncodeFields(
		"MM\x00\x2a",
		directoryOffset,
		uint16(2), // entry count
		orientationTag, shortType, 1, orientation, uint16(0),
		gpsDirectoryTag, longType, 1, gpsDirectoryOffset,
		0,         // no next directory
		uint16(1), // entry count
		gpsAreaTag, undefinedType, len(Location), locationOffset,
		0, // no next directory
		Location,
	)
}

// EncodeFields concatenates fields in big-endian order. An int takes 32 bits.
func EncodeFields(fields ...any) []byte {
	var encoded []byte
	for _, field := range fields {
		switch value := field.(type) {
		case int:
			field = uint32(value)
		case string:
			field = []byte(value)
		}
		var err error
		if encoded, err = binary.Append(encoded, binary.BigEndian, field); err != nil {
			panic(err)
		}
	}
	return encoded
}
