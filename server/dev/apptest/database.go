package apptest

import (
	"context"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sepal/server/internal/database"
)

// With `go test -p 4 -parallel 4`, this stays below PostgreSQL's default of 100 connections.
const poolSize = 4

// openDatabase returns an empty, migrated database that only t uses.
// Tests take turns on a few copies of the template, because dropping a database waits for a checkpoint.
func openDatabase(t *testing.T) *gorm.DB {
	t.Helper()
	source, err := prepareTemplate()
	require.NoError(t, err)
	name, err := source.acquireCopy(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { source.releaseCopy(name) })

	db, err := database.Open(source.cluster.BuildURL(name), poolSize)
	require.NoError(t, err)
	deleteAllRows(t, db)
	initialSchema := listSchemaObjects(t, db)
	t.Cleanup(func() {
		isReusable := slices.Equal(initialSchema, listSchemaObjects(t, db))
		assert.NoError(t, database.Close(db))
		if !isReusable {
			assert.NoError(t, source.cluster.DropDatabase(context.Background(), name))
		}
	})
	return db
}

// deleteAllRows empties the tables in one statement, so that foreign keys are checked only at its end.
func deleteAllRows(t *testing.T, db *gorm.DB) {
	deletions, err := database.FindRows[string](db.Raw(`
		SELECT format('%I AS (DELETE FROM %I)', 'deleted_' || tablename, tablename)
		FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`))
	require.NoError(t, err)
	require.NoError(t, db.Exec("WITH "+strings.Join(deletions, ", ")+" SELECT").Error)
}

func listSchemaObjects(t *testing.T, db *gorm.DB) []int64 {
	objectIDs, err := database.FindRows[int64](
		db.Raw("SELECT oid::bigint FROM pg_class UNION SELECT oid::bigint FROM pg_constraint ORDER BY 1"))
	require.NoError(t, err)
	return objectIDs
}
