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
	acquired, err := source.acquireCopy(t.Context())
	require.NoError(t, err)

	deleteAllRows(t, acquired.db)
	initialSchema := listSchemaObjects(t, acquired.db)
	t.Cleanup(func() {
		if slices.Equal(initialSchema, listSchemaObjects(t, acquired.db)) {
			source.releaseCopy(acquired)
			return
		}
		assert.NoError(t, database.Close(acquired.db))
		assert.NoError(t, source.cluster.DropDatabase(context.Background(), acquired.name))
	})
	return acquired.db
}

// deleteAllRows empties the tables in one statement, so that foreign keys are checked only at its end.
func deleteAllRows(t *testing.T, db *gorm.DB) {
	// Spots go first, because their trigger writes to spot_cells at the end of the statement.
	require.NoError(t, db.Exec("DELETE FROM spots").Error)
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
