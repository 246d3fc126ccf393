package apptest

import (
	"crypto/rand"
	"testing"

	"github.com/stretchr/testify/require"

	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

// UploadImage stores the row of a small image that the member owns.
func (m Member) UploadImage(t *testing.T) openapi.Media {
	t.Helper()
	row := model.Media{Key: rand.Text(), OwnerID: &m.ID, Type: openapi.MediaTypeImage, Width: 8, Height: 8, CreatedAt: m.server.Clock.Now()}
	require.NoError(t, m.server.DB.Create(&row).Error)
	return openapi.Media{Key: row.Key}
}
