package photo

import (
	"fmt"
	"image"
	"image/jpeg"
	"image/png"
	"io"

	"github.com/gabriel-vasile/mimetype"
	"golang.org/x/image/webp"
)

// imageMetadata is what the standard decoders discard. Malformed metadata is left empty.
type imageMetadata struct {
	exif       []byte
	iccProfile []byte
	scanCount  int
}

type imageFormat struct {
	decodeConfig func(io.Reader) (image.Config, error)
	decode       func(io.Reader) (image.Image, error)
	readMetadata func(content []byte) imageMetadata
}

// formatsByMIMEType replaces image.Decode, whose registry also holds imaging's TIFF, BMP and GIF decoders.
var formatsByMIMEType = map[string]imageFormat{
	"image/jpeg": {jpeg.DecodeConfig, jpeg.Decode, readJPEGMetadata},
	"image/png":  {png.DecodeConfig, png.Decode, readPNGMetadata},
	"image/webp": {webp.DecodeConfig, decodeWebP, readWebPMetadata},
}

// IsSupportedType reports whether Process can decode files of the sniffed mimeType.
func IsSupportedType(mimeType string) bool {
	_, isSupported := formatsByMIMEType[mimeType]
	return isSupported
}

func detectFormat(source *io.SectionReader) (imageFormat, error) {
	mimeType, err := mimetype.DetectReader(io.NewSectionReader(source, 0, source.Size()))
	if err != nil {
		return imageFormat{}, fmt.Errorf("detect image type: %w", err)
	}
	format, isSupported := formatsByMIMEType[mimeType.String()]
	if !isSupported {
		return imageFormat{}, fmt.Errorf("%w: type %s", ErrUnsupported, mimeType)
	}
	return format, nil
}
