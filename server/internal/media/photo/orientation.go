package photo

import (
	"bytes"
	"encoding/binary"
	"image"

	"github.com/disintegration/imaging"
)

const (
	tiffHeaderSize     = 8
	tiffEntrySize      = 12
	orientationTag     = 0x0112
	orientationUpright = 1
)

// imaging rotates counter-clockwise.
var transformsByOrientation = map[uint16]func(image.Image) *image.NRGBA{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

func applyOrientation(source image.Image, orientation uint16) image.Image {
	if transform, ok := transformsByOrientation[orientation]; ok {
		return transform(source)
	}
	return source
}

// readOrientation returns the orientation tag of the first TIFF directory in exif.
func readOrientation(exif []byte) uint16 {
	tiff := bytes.TrimPrefix(exif, []byte(exifPrefix))
	if len(tiff) < tiffHeaderSize {
		return orientationUpright
	}
	var byteOrder binary.ByteOrder = binary.BigEndian
	if string(tiff[:2]) == "II" {
		byteOrder = binary.LittleEndian
	}
	directoryOffset := int(byteOrder.Uint32(tiff[4:]))
	if directoryOffset+2 > len(tiff) {
		return orientationUpright
	}
	entryCount, entries := int(byteOrder.Uint16(tiff[directoryOffset:])), tiff[directoryOffset+2:]
	for index := range min(entryCount, len(entries)/tiffEntrySize) {
		if entry := entries[index*tiffEntrySize:]; byteOrder.Uint16(entry) == orientationTag {
			return byteOrder.Uint16(entry[8:])
		}
	}
	return orientationUpright
}
