package video_test

import (
	"bytes"
	"io"
	"math"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/internal/media/mediatest"
	"sepal/server/internal/media/video"
)

var (
	plainFile      = mediatest.BuildVideo(mediatest.VideoOptions{})
	fragmentedFile = mediatest.BuildVideo(mediatest.VideoOptions{IsFragmented: true})

	filesByLayout = map[string][]byte{
		"plain":       plainFile,
		"fragmented":  fragmentedFile,
		"no ftyp":     bytes.Replace(plainFile, []byte("ftyp"), []byte("wide"), 1),
		"second mdat": slices.Concat(plainFile, mediatest.BuildBox("mdat", mediatest.Location)),
		"64-bit size": mediatest.EncodeFields(plainFile, 1, "mdat", uint64(16+len(mediatest.Location)), mediatest.Location),
		"stale free":  slices.Concat(plainFile, mediatest.BuildBox("free", mediatest.Location), mediatest.BuildBox("mdat")),
		"trailer":     mediatest.EncodeFields(plainFile, mediatest.Location),
		"PCM sound":   buildPCMFile(),
	}
)

// buildPCMFile declares the sound sample as 16-bit mono frames of size 1, as QuickTime cameras do.
func buildPCMFile() []byte {
	frameCount := len(mediatest.SoundSample) / 2
	content := overwriteLastBox(plainFile, "stsc", 0, 1, 1, frameCount)
	return overwriteLastBox(content, "stsz", 0, 1, frameCount)
}

// overwriteLastBox returns a copy of content in which the last box of boxType starts with fields.
func overwriteLastBox(content []byte, boxType string, fields ...any) []byte {
	modified := slices.Clone(content)
	copy(modified[bytes.LastIndex(content, []byte(boxType))+len(boxType):], mediatest.EncodeFields(fields...))
	return modified
}

func parseContent(content []byte) (*video.Movie, error) {
	return video.Parse(io.NewSectionReader(bytes.NewReader(content), 0, int64(len(content))))
}

func requireMovie(t *testing.T, content []byte) *video.Movie {
	t.Helper()
	movie, err := parseContent(content)
	require.NoError(t, err)
	return movie
}

func sanitizeContent(t *testing.T, content []byte) string {
	t.Helper()
	file, err := os.Create(filepath.Join(t.TempDir(), "output.mp4"))
	require.NoError(t, err)
	defer file.Close()
	require.NoError(t, requireMovie(t, content).WriteSanitized(file))
	output, err := io.ReadAll(file)
	require.NoError(t, err)
	return string(output)
}

func TestOutputHasNoLocation(t *testing.T) {
	for layout, content := range filesByLayout {
		assert.NotContains(t, sanitizeContent(t, content), mediatest.Location, layout)
	}
}

func TestOutputKeepsSamplesAtTheirOffsets(t *testing.T) {
	for layout, content := range filesByLayout {
		output := []byte(sanitizeContent(t, content))

		for _, sample := range [][]byte{[]byte(mediatest.VideoSample), []byte(mediatest.SoundSample)} {
			assert.Equal(t, bytes.Index(content, sample), bytes.Index(output, sample), layout)
		}
	}
}

func TestOutputHasNoDeviceName(t *testing.T) {
	assert.NotContains(t, sanitizeContent(t, plainFile), mediatest.DeviceName)
}

func TestOutputHasNoCreationTime(t *testing.T) {
	assert.NotContains(t, sanitizeContent(t, plainFile), mediatest.CreationTime)
}

func TestOutputKeepsRotation(t *testing.T) {
	output := sanitizeContent(t, mediatest.BuildVideo(mediatest.VideoOptions{IsRotated: true}))

	assert.Contains(t, output, string(mediatest.EncodeFields(mediatest.RotatedMatrix)))
}

func TestParseReturnsSizeAfterRotation(t *testing.T) {
	for isRotated, expected := range map[bool][]int{false: {64, 48}, true: {48, 64}} {
		movie := requireMovie(t, mediatest.BuildVideo(mediatest.VideoOptions{IsRotated: isRotated}))

		assert.Equal(t, expected, []int{movie.Width, movie.Height})
	}
}

func TestParseReturnsPlaybackDuration(t *testing.T) {
	for name, options := range map[string]mediatest.VideoOptions{
		"plain":      {DurationSeconds: 7},
		"fragmented": {DurationSeconds: 7, IsFragmented: true},
		"trimmed":    {DurationSeconds: 9, EditSeconds: 7},
	} {
		assert.InDelta(t, 7, requireMovie(t, mediatest.BuildVideo(options)).DurationSeconds, 0.001, name)
	}
}

func TestParseRefusesInvalidFile(t *testing.T) {
	moov := plainFile[bytes.Index(plainFile, []byte("moov"))-4:]
	for name, test := range map[string]struct {
		content       []byte
		expectedError string
	}{
		"empty":             {nil, "0 moov boxes"},
		"truncated moov":    {plainFile[:len(plainFile)-1], "0 moov boxes"},
		"truncated mdat":    {fragmentedFile[:len(fragmentedFile)-1], "outside mdat"},
		"two moov boxes":    {slices.Concat(plainFile, moov), "2 moov boxes"},
		"sound only":        {bytes.ReplaceAll(plainFile, []byte("vide"), []byte("text")), "no video track"},
		"Motion JPEG":       {mediatest.BuildVideo(mediatest.VideoOptions{Codec: "jpeg"}), "not allowed"},
		"chunk inside moov": {overwriteLastBox(plainFile, "stco", 0, 1, len(plainFile)-20), "outside mdat"},
		"wrapping size":     {mediatest.BuildBox("moov", 1, "trak", uint64(math.MaxUint64)), "bytes left"},
		"oversized moov":    {mediatest.BuildBox("moov", make([]byte, 8<<20+1)), "limit is"},
		"too many boxes":    {bytes.Repeat(mediatest.BuildBox("free"), 100_001), "100000 boxes"},
		"false entry count": {overwriteLastBox(plainFile, "stsz", 0, 0, math.MaxInt32), "unmarshal box"},
		"too many samples":  {overwriteLastBox(fragmentedFile, "trun", 0, 1_000_001), "1000000 samples"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := parseContent(test.content)

			require.ErrorIs(t, err, video.ErrUnsupported)
			assert.ErrorContains(t, err, test.expectedError)
		})
	}
}

func FuzzSanitizingIsIdempotent(f *testing.F) {
	for _, content := range filesByLayout {
		f.Add(content)
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		if _, err := parseContent(content); err != nil {
			return
		}
		output := sanitizeContent(t, content)

		assert.Equal(t, output, sanitizeContent(t, []byte(output)))
	})
}
