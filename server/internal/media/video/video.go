// Package video removes location and other metadata from MP4 and QuickTime files without re-encoding.
//
// Blanking known metadata boxes is not enough, because cameras also leave coordinates inside mdat.
// The output is therefore a zero-filled file that receives only the allowed boxes and the samples
// of the kept tracks, each at its original offset, so that no offset table changes.
package video

import (
	"errors"
	"fmt"
	"io"
	"slices"
)

// MaxBytes is the size of the largest accepted file.
const MaxBytes = 200 << 20

const (
	maxBoxCount    = 100_000
	maxSampleCount = 1_000_000
	// maxBoxBytes applies to every kept box except mdat, whose payload is never held in memory.
	maxBoxBytes = 8 << 20
)

// Some cameras write a 3GPP or audio brand into an ordinary video.
var mimeTypes = []string{"video/mp4", "video/quicktime", "video/x-m4v", "video/3gpp", "video/3gpp2", "audio/mp4"}

// ErrUnsupported is wrapped by every error of Parse.
var ErrUnsupported = errors.New("file is not a valid MP4 or QuickTime video")

// Movie is a validated video whose source must stay open until WriteSanitized returns.
type Movie struct {
	// Width and Height are the display size after rotation.
	Width, Height   int
	DurationSeconds float64

	source *io.SectionReader
	root   *box
	chunks []byteRange
}

// IsSupportedType reports whether a file of the sniffed mimeType can hold a video that Parse accepts.
func IsSupportedType(mimeType string) bool {
	return slices.Contains(mimeTypes, mimeType)
}

// Parse validates the structure of source without reading its samples.
func Parse(source *io.SectionReader) (*Movie, error) {
	movie, err := parseMovie(source)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrUnsupported, err)
	}
	return movie, nil
}

// parser accumulates the kept tracks and their chunks, and the counts that the limits apply to.
type parser struct {
	source      *io.SectionReader
	boxCount    int
	sampleCount int64
	videoTrack  *track
	tracksByID  map[uint32]*track
	chunks      []byteRange
}

func parseMovie(source *io.SectionReader) (*Movie, error) {
	p := &parser{source: source, tracksByID: map[uint32]*track{}}
	root := &box{boxType: rootBoxType, payload: byteRange{size: source.Size()}}
	if err := p.readChildren(root); err != nil {
		return nil, err
	}
	if moovCount := len(root.listChildren("moov")); moovCount != 1 {
		return nil, fmt.Errorf("file has %d moov boxes, expected 1", moovCount)
	}
	if err := p.readTracks(root.findDescendant("moov")); err != nil {
		return nil, err
	}
	if err := p.readFragments(root); err != nil {
		return nil, err
	}
	if err := validateChunks(p.chunks, root); err != nil {
		return nil, err
	}
	durationSeconds, err := p.computeDuration(root)
	if err != nil {
		return nil, err
	}
	width, height := p.videoTrack.getDisplaySize()
	if width == 0 || height == 0 {
		return nil, fmt.Errorf("video track is %d × %d pixels", width, height)
	}
	return &Movie{
		Width: width, Height: height, DurationSeconds: durationSeconds,
		source: source, root: root, chunks: p.chunks,
	}, nil
}

func (p *parser) countSamples(sampleCount int64) error {
	p.sampleCount += sampleCount
	if p.sampleCount > maxSampleCount {
		return fmt.Errorf("file has more than %d samples", maxSampleCount)
	}
	return nil
}
