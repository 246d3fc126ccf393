package photo

import (
	"bytes"
	"io"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/internal/media/mediatest"
)

func TestProcessWaitsWhileLargestImageDecodes(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		content := bytes.NewReader(mediatest.EncodeJPEG(t, mediatest.NewMarkedImage(8, 8)))
		processor := NewProcessor()
		require.True(t, processor.pixelSemaphore.TryAcquire(MaxPixels))
		results := make(chan error, 1)

		go func() {
			_, err := processor.Process(t.Context(), io.NewSectionReader(content, 0, content.Size()))
			results <- err
		}()
		synctest.Wait()

		assert.Empty(t, results)
		processor.pixelSemaphore.Release(MaxPixels)
		assert.NoError(t, <-results)
	})
}
