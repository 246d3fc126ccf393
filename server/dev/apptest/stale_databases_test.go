package apptest

import (
	"context"
	"crypto/rand"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// existsAfterCleanup creates the database called name, and reports whether dropStaleDatabases keeps it.
func existsAfterCleanup(t *testing.T, name string) bool {
	t.Helper()
	source, err := prepareTemplate()
	require.NoError(t, err)
	cluster := source.cluster
	require.NoError(t, cluster.CreateDatabase(t.Context(), name, "template0"))
	t.Cleanup(func() { assert.NoError(t, cluster.DropDatabase(context.Background(), name)) })

	require.NoError(t, dropStaleDatabases(t.Context(), cluster))

	exists, err := cluster.HasDatabase(t.Context(), name)
	require.NoError(t, err)
	return exists
}

func TestCleanupDropsOldTemplate(t *testing.T) {
	assert.False(t, existsAfterCleanup(t, "sepal_template_20200101_"+rand.Text()))
}

func TestCleanupKeepsTodaysTemplateOfOtherMigrations(t *testing.T) {
	assert.True(t, existsAfterCleanup(t, buildDatabaseName("template", rand.Text())))
}

func TestCleanupKeepsDatabaseThatNoTestCreated(t *testing.T) {
	assert.True(t, existsAfterCleanup(t, "sepal_backup_20200101_"+rand.Text()))
}
