package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/internal/database"
)

func TestOrAfterLineBreakDoesNotBypassOtherConditions(t *testing.T) {
	numbers := apptest.NewServer(t).DB.Table("generate_series(1, 3) AS number").Select("number")

	matches, err := database.FindRows[int](numbers.Where("number < 3").Where("number = 1\nOR number = 3"))

	require.NoError(t, err)
	assert.Equal(t, []int{1}, matches)
}
