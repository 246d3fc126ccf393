package s3_test

import (
	"net/http/httptest"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"sepal/server/internal/adapter/s3"
	"sepal/server/internal/adapter/storagetest"
)

func TestStorageContract(t *testing.T) {
	storagetest.RunContract(t, func(t *testing.T) storagetest.Storage {
		backend := s3mem.New()
		require.NoError(t, backend.CreateBucket("media"))
		server := httptest.NewServer(gofakes3.New(backend).Server())
		t.Cleanup(server.Close)
		return s3.NewStorage(s3.Options{
			Endpoint: server.URL, Region: "eu-central-1", Bucket: "media",
			AccessKeyID: "test-key", SecretAccessKey: "test-secret",
		})
	})
}
