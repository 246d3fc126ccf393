// Package photo re-encodes uploaded images as upright sRGB JPEGs without metadata.
package photo

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"
	"io"
	"runtime"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/semaphore"
)

// Limits of an input image, checked before decoding.
const (
	MaxBytes  = 20 << 20
	MaxPixels = 50_000_000

	// The resampler's weight table grows with the longest side, whatever the pixel count.
	maxInputSide = 30_000
	// Each scan of a progressive JPEG is a pass over the whole image. Encoders write about ten.
	maxScanCount = 32
)

const (
	maxOutputSide    = 2048
	maxThumbnailSide = 480
	jpegQuality      = 85

	maxConcurrentDecodes = 8
	largeImagePixels     = MaxPixels / 2
)

// Errors that Process wraps when it refuses an image.
var (
	ErrUnsupported = errors.New("image is not a valid JPEG, PNG or still WebP")
	ErrTooLarge    = errors.New("image exceeds a size limit")
)

// Result holds the encoded outputs, and the dimensions of JPEG.
type Result struct {
	JPEG          []byte
	ThumbnailJPEG []byte
	Width, Height int
}

// Processor bounds memory by decoding at most MaxPixels at a time across all callers.
type Processor struct {
	pixelSemaphore *semaphore.Weighted
}

// NewProcessor returns a Processor that is safe for concurrent use.
func NewProcessor() *Processor {
	return &Processor{pixelSemaphore: semaphore.NewWeighted(MaxPixels)}
}

// Process validates source and returns it re-encoded, with a thumbnail.
func (p *Processor) Process(ctx context.Context, source *io.SectionReader) (Result, error) {
	format, err := detectFormat(source)
	if err != nil {
		return Result{}, err
	}
	pixelCount, err := validateSize(source, format)
	if err != nil {
		return Result{}, err
	}

	weight := max(pixelCount, MaxPixels/maxConcurrentDecodes)
	if err := p.pixelSemaphore.Acquire(ctx, weight); err != nil {
		return Result{}, fmt.Errorf("wait to decode %d pixels: %w", pixelCount, err)
	}
	defer p.pixelSemaphore.Release(weight)
	if pixelCount > largeImagePixels {
		// Frees this image's buffers before the next large image allocates its own.
		defer runtime.GC()
	}

	content := make([]byte, source.Size())
	if _, err := source.ReadAt(content, 0); err != nil {
		return Result{}, fmt.Errorf("read image: %w", err)
	}
	decoded, err := decodeNormalized(content, format)
	if err != nil {
		return Result{}, err
	}
	return encodeResult(decoded)
}

func validateSize(source *io.SectionReader, format imageFormat) (pixelCount int64, err error) {
	if source.Size() > MaxBytes {
		return 0, fmt.Errorf("%w: %d bytes", ErrTooLarge, source.Size())
	}
	config, err := format.decodeConfig(io.NewSectionReader(source, 0, source.Size()))
	if err != nil {
		return 0, fmt.Errorf("%w: %w", ErrUnsupported, err)
	}
	pixelCount = int64(config.Width) * int64(config.Height)
	if pixelCount == 0 {
		return 0, fmt.Errorf("%w: %d × %d pixels", ErrUnsupported, config.Width, config.Height)
	}
	if pixelCount > MaxPixels || max(config.Width, config.Height) > maxInputSide {
		return 0, fmt.Errorf("%w: %d × %d pixels", ErrTooLarge, config.Width, config.Height)
	}
	return pixelCount, nil
}

// decodeNormalized scales first, so that the later steps run on the output's pixels only.
func decodeNormalized(content []byte, format imageFormat) (image.Image, error) {
	metadata := format.readMetadata(content)
	if metadata.scanCount > maxScanCount {
		return nil, fmt.Errorf("%w: %d scans", ErrUnsupported, metadata.scanCount)
	}
	decoded, err := format.decode(bytes.NewReader(content))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrUnsupported, err)
	}
	scaled := imaging.Fit(decoded, maxOutputSide, maxOutputSide, imaging.CatmullRom)
	if profile, ok := parseColorProfile(metadata.iccProfile); ok {
		profile.convertToSRGB(scaled)
	}
	return flattenOnWhite(applyOrientation(scaled, readOrientation(metadata.exif))), nil
}

func flattenOnWhite(source image.Image) image.Image {
	bounds := source.Bounds()
	flattened := image.NewRGBA(bounds)
	draw.Draw(flattened, bounds, image.White, image.Point{}, draw.Src)
	draw.Draw(flattened, bounds, source, bounds.Min, draw.Over)
	return flattened
}

func encodeResult(source image.Image) (Result, error) {
	thumbnail := imaging.Fit(source, maxThumbnailSide, maxThumbnailSide, imaging.CatmullRom)
	options := &jpeg.Options{Quality: jpegQuality}
	var output, thumbnailOutput bytes.Buffer
	err := errors.Join(jpeg.Encode(&output, source, options), jpeg.Encode(&thumbnailOutput, thumbnail, options))
	if err != nil {
		return Result{}, fmt.Errorf("encode JPEG: %w", err)
	}
	size := source.Bounds().Size()
	return Result{JPEG: output.Bytes(), ThumbnailJPEG: thumbnailOutput.Bytes(), Width: size.X, Height: size.Y}, nil
}
