package photo

import (
	"bytes"
	"encoding/binary"
)

const (
	markerPrefix       = 0xff
	markerFirstRestart = 0xd0
	markerStartOfImage = 0xd8
	markerEndOfImage   = 0xd9
	markerStartOfScan  = 0xda
	markerApp1         = 0xe1
	markerApp2         = 0xe2

	exifPrefix = "Exif\x00\x00"
	iccPrefix  = "ICC_PROFILE\x00"
	// A sequence number and a segment count follow iccPrefix.
	iccSegmentHeaderSize = len(iccPrefix) + 2
)

// readJPEGMetadata skips bytes between segments as image/jpeg does, so that both see the same scans.
func readJPEGMetadata(content []byte) imageMetadata {
	var metadata imageMetadata
	for len(content) >= 4 {
		marker := content[1]
		if content[0] != markerPrefix || isStandaloneMarker(marker) {
			content = content[1:]
			continue
		}
		segmentEnd := 2 + int(binary.BigEndian.Uint16(content[2:]))
		if marker == markerEndOfImage || segmentEnd < 4 || segmentEnd > len(content) {
			break
		}
		payload := content[4:segmentEnd]
		content = content[segmentEnd:]

		switch {
		case marker == markerStartOfScan:
			metadata.scanCount++
		case marker == markerApp1 && metadata.exif == nil && bytes.HasPrefix(payload, []byte(exifPrefix)):
			metadata.exif = payload
		case marker == markerApp2 && len(payload) > iccSegmentHeaderSize && bytes.HasPrefix(payload, []byte(iccPrefix)):
			metadata.iccProfile = append(metadata.iccProfile, payload[iccSegmentHeaderSize:]...)
		}
	}
	return metadata
}

// isStandaloneMarker reports whether marker is a stuffed byte, a fill byte, a restart or the start of the image.
func isStandaloneMarker(marker byte) bool {
	return marker == 0 || marker == markerPrefix || (marker >= markerFirstRestart && marker <= markerStartOfImage)
}
