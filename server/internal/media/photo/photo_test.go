package photo_test

import (
	"bytes"
	"context"
	"image"
	"image/color"
	"image/gif"
	"io"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/internal/media/mediatest"
	"sepal/server/internal/media/photo"
)

func processContent(ctx context.Context, content []byte) (photo.Result, error) {
	return photo.NewProcessor().Process(ctx, io.NewSectionReader(bytes.NewReader(content), 0, int64(len(content))))
}

func requireResult(t *testing.T, content []byte) photo.Result {
	t.Helper()
	result, err := processContent(t.Context(), content)
	require.NoError(t, err)
	return result
}

func decodeOutput(t *testing.T, content []byte) image.Image {
	t.Helper()
	return mediatest.DecodeJPEG(t, requireResult(t, content).JPEG)
}

func assertTopLeftColor(t *testing.T, expectedRGB []uint32, output image.Image) {
	t.Helper()
	const compressionTolerance = 5
	red, green, blue, _ := output.At(2, 2).RGBA()
	assert.InDeltaSlice(t, expectedRGB, []uint32{red >> 8, green >> 8, blue >> 8}, compressionTolerance)
}

func TestProcessAppliesEveryOrientationInEveryFormat(t *testing.T) {
	landscape, portrait := image.Pt(40, 20), image.Pt(20, 40)
	for orientation, expected := range map[uint16][]any{
		1: {landscape, "top-left"}, 2: {landscape, "top-right"}, 3: {landscape, "bottom-right"}, 4: {landscape, "bottom-left"},
		5: {portrait, "top-left"}, 6: {portrait, "top-right"}, 7: {portrait, "bottom-right"}, 8: {portrait, "bottom-left"},
	} {
		for format, content := range buildMarkedFiles(t, orientation) {
			output := decodeOutput(t, content)

			actual := []any{output.Bounds().Size(), mediatest.FindRedQuadrant(output)}
			assert.Equal(t, expected, actual, "%s with orientation %d", format, orientation)
		}
	}
}

func TestProcessReadsLittleEndianEXIF(t *testing.T) {
	const orientation6 = "II\x2a\x00\x08\x00\x00\x00\x01\x00\x12\x01\x03\x00\x01\x00\x00\x00\x06\x00\x00\x00"
	content := encodePNG(t, mediatest.NewMarkedImage(40, 20), buildPNGChunk("eXIf", orientation6))

	assert.Equal(t, "top-right", mediatest.FindRedQuadrant(decodeOutput(t, content)))
}

func TestProcessIgnoresMalformedMetadata(t *testing.T) {
	content := encodePNG(t, mediatest.NewMarkedImage(40, 20),
		buildPNGChunk("eXIf", "MM\x00\x2a\xff\xff\xff\xff"), buildPNGProfileChunk(t, buildP3Profile(srgbCurveTag)[:150]))

	assertTopLeftColor(t, []uint32{255, 0, 0}, decodeOutput(t, content))
}

func TestProcessRemovesLocation(t *testing.T) {
	for format, content := range buildMarkedFiles(t, 1) {
		result := requireResult(t, content)

		assert.NotContains(t, string(result.JPEG)+string(result.ThumbnailJPEG), mediatest.Location, format)
	}
}

func TestProcessScalesLongestSideTo2048(t *testing.T) {
	output := decodeOutput(t, encodePNG(t, mediatest.NewMarkedImage(4096, 64)))

	assert.Equal(t, image.Pt(2048, 32), output.Bounds().Size())
}

func TestProcessScalesThumbnailTo480(t *testing.T) {
	result := requireResult(t, encodePNG(t, mediatest.NewMarkedImage(100, 960)))

	assert.Equal(t, image.Pt(50, 480), mediatest.DecodeJPEG(t, result.ThumbnailJPEG).Bounds().Size())
}

func TestProcessFlattensTransparencyOnWhite(t *testing.T) {
	content := encodePNG(t, mediatest.NewUniformImage(8, 8, color.Transparent))

	assertTopLeftColor(t, []uint32{255, 255, 255}, decodeOutput(t, content))
}

func TestProcessExpandsLossyWebPRange(t *testing.T) {
	assertTopLeftColor(t, []uint32{255, 0, 0}, decodeOutput(t, buildMarkedWebP(t, 1)))
}

func TestProcessConvertsDisplayP3ToSRGB(t *testing.T) {
	source := mediatest.NewUniformImage(8, 8, color.NRGBA{R: 200, G: 100, B: 50, A: 255})
	profile := buildP3Profile(srgbCurveTag)
	for format, content := range map[string][]byte{
		"JPEG": mediatest.EncodeJPEG(t, source, buildJPEGProfileSegment(profile)),
		"PNG":  encodePNG(t, source, buildPNGProfileChunk(t, profile)),
	} {
		t.Run(format, func(t *testing.T) {
			assertTopLeftColor(t, []uint32{215, 93, 31}, decodeOutput(t, content))
		})
	}
}

func TestProcessAppliesToneCurve(t *testing.T) {
	source := mediatest.NewUniformImage(8, 8, color.Gray{Y: 128})
	for name, linearCurveTag := range map[string][]byte{
		"identity":   mediatest.EncodeFields("curv", 0, 0),
		"gamma":      mediatest.EncodeFields("curv", 0, 1, uint16(1<<8)),
		"table":      mediatest.EncodeFields("curv", 0, 2, []uint16{0, 0xffff}),
		"parametric": mediatest.EncodeFields("para", 0, 0, encodeFixedPoint(1)),
	} {
		t.Run(name, func(t *testing.T) {
			content := encodePNG(t, source, buildPNGProfileChunk(t, buildP3Profile(linearCurveTag)))

			assertTopLeftColor(t, []uint32{188, 188, 188}, decodeOutput(t, content))
		})
	}
}

func TestProcessRefusesOversizedImageBeforeDecoding(t *testing.T) {
	for name, content := range map[string][]byte{
		"pixel count": buildPNGHeader(10_000, 5_001),
		"side length": buildPNGHeader(30_001, 1),
		"byte count":  slices.Concat(buildPNGHeader(1, 1), make([]byte, photo.MaxBytes)),
	} {
		_, err := processContent(t.Context(), content)

		assert.ErrorIs(t, err, photo.ErrTooLarge, name)
	}
}

func TestProcessRefusesUnsupportedImage(t *testing.T) {
	var gifFile bytes.Buffer
	require.NoError(t, gif.Encode(&gifFile, mediatest.NewMarkedImage(8, 8), nil))
	jpegFile := mediatest.EncodeJPEG(t, mediatest.NewMarkedImage(200, 200))
	for name, content := range map[string][]byte{
		"empty":          nil,
		"GIF":            gifFile.Bytes(),
		"HEIC":           mediatest.BuildBox("ftyp", "heic", 0, "mif1heic"),
		"animated WebP":  buildWebP(webpAnimationFlag, buildRIFFChunk("ANIM", [6]byte{}), buildRIFFChunk("ANMF", [16]byte{})),
		"truncated JPEG": jpegFile[:len(jpegFile)-200],
	} {
		_, err := processContent(t.Context(), content)

		assert.ErrorIs(t, err, photo.ErrUnsupported, name)
	}
}

func TestProcessRefusesTooManyScans(t *testing.T) {
	content := mediatest.EncodeJPEG(t, mediatest.NewMarkedImage(8, 8))
	endOffset := len(content) - 2
	scan := content[bytes.LastIndex(content, []byte{0xff, 0xda}):endOffset]

	_, err := processContent(t.Context(), slices.Insert(content, endOffset, bytes.Repeat(scan, 32)...))

	assert.ErrorContains(t, err, "33 scans")
}

func FuzzProcessToleratesAnyMetadata(f *testing.F) {
	f.Add(mediatest.BuildEXIF(6), buildP3Profile(srgbCurveTag))
	f.Fuzz(func(t *testing.T, exif, profile []byte) {
		requireResult(
			t,
			encodePNG(t, mediatest.NewMarkedImage(2, 2), buildPNGChunk("eXIf", exif), buildPNGProfileChunk(t, profile)),
		)
	})
}
