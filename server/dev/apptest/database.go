package apptest

import (
	"cmp"
	"context"
	"crypto/rand"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sepal/server/dev/localenv"
	"sepal/server/internal/database"
	"sepal/server/migrations"
)

// With `go test -p 4 -parallel 4`, this stays below PostgreSQL's default of 100 connections.
const poolSize = 4

type template struct {
	cluster *localenv.Cluster
	name    string
}

// prepareTemplate returns a migrated database to clone. Its name depends on the migrations' content.
var prepareTemplate = sync.OnceValues(func() (template, error) {
	ctx := context.Background()
	cluster, err := localenv.ConnectCluster(cmp.Or(os.Getenv("DATABASE_URL"), localenv.DefaultDatabaseURL))
	if err != nil {
		return template{}, err
	}
	digest, err := localenv.HashSchema("")
	if err != nil {
		return template{}, err
	}
	if err := dropStaleDatabases(ctx, cluster); err != nil {
		return template{}, err
	}
	name := buildDatabaseName("template", digest)
	err = cluster.EnsureDatabase(ctx, name, func(db *gorm.DB) error { return migrations.Apply(ctx, db) })
	return template{cluster: cluster, name: name}, err
})

func createDatabase(t *testing.T) *gorm.DB {
	t.Helper()
	source, err := prepareTemplate()
	require.NoError(t, err)
	name := buildDatabaseName("test", strings.ToLower(rand.Text()))
	require.NoError(t, source.cluster.CreateDatabase(t.Context(), name, source.name))
	db, err := database.Open(source.cluster.BuildURL(name), poolSize)
	require.NoError(t, err)
	t.Cleanup(func() {
		assert.NoError(t, database.Close(db))
		assert.NoError(t, source.cluster.DropDatabase(context.Background(), name))
	})
	return db
}
