package photo

import (
	"bytes"
	"compress/zlib"
	"encoding/binary"
	"io"
)

const (
	pngSignatureSize = 8
	// A chunk has a length and a type before its payload, and a checksum after it.
	pngChunkOverhead = 12
	maxProfileBytes  = 1 << 20
)

func readPNGMetadata(content []byte) imageMetadata {
	var metadata imageMetadata
	for content = content[pngSignatureSize:]; len(content) >= pngChunkOverhead; {
		payloadSize := int(binary.BigEndian.Uint32(content))
		if payloadSize > len(content)-pngChunkOverhead {
			break
		}
		chunkType, payload := string(content[4:8]), content[8:8+payloadSize]
		content = content[pngChunkOverhead+payloadSize:]

		switch chunkType {
		case "eXIf":
			metadata.exif = payload
		case "iCCP":
			metadata.iccProfile = payload
		}
	}
	metadata.iccProfile = decompressProfile(metadata.iccProfile)
	return metadata
}

// decompressProfile reads an iCCP payload: a name, a NUL, compression method 0 and a zlib stream.
func decompressProfile(payload []byte) []byte {
	_, compressed, _ := bytes.Cut(payload, []byte{0, 0})
	reader, err := zlib.NewReader(bytes.NewReader(compressed))
	if err != nil {
		return nil
	}
	profile, err := io.ReadAll(io.LimitReader(reader, maxProfileBytes))
	if err != nil {
		return nil
	}
	return profile
}
