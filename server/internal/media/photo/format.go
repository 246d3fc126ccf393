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

// detectFormat replaces image.Decode, whose registry also holds imaging's TIFF, BMP and GIF decoders.
func detectFormat(source *io.SectionReader) (imageFormat, error) {
	mimeType, err := mimetype.DetectReader(io.NewSectionReader(source, 0, source.Size()))
	if err != nil {
		return imageFormat{}, fmt.Errorf("detect image type: %w", err)
	}
	switch mimeType.Extension() {
	case ".jpg":
		return imageFormat{jpeg.DecodeConfig, jpeg.Decode, readJPEGMetadata}, nil
	case ".png", ".apng":
		return imageFormat{png.DecodeConfig, png.Decode, readPNGMetadata}, nil
	case ".webp":
		return imageFormat{webp.DecodeConfig, decodeWebP, readWebPMetadata}, nil
	default:
		return imageFormat{}, fmt.Errorf("%w: type %s", ErrUnsupported, mimeType)
	}
}
