package pagination_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/internal/apperror"
	"sepal/server/internal/pagination"
)

var examplePosition = pagination.Position{Time: time.Date(2027, 1, 6, 11, 0, 0, 1000, time.UTC), ID: uuid.New()}

func TestCursorKeepsMicroseconds(t *testing.T) {
	cursor, err := pagination.EncodeCursor(examplePosition)
	require.NoError(t, err)

	decoded, err := pagination.DecodeCursor[pagination.Position](cursor)

	require.NoError(t, err)
	assert.Equal(t, &examplePosition, decoded)
}

func FuzzUnreadableCursorIsInvalidInput(f *testing.F) {
	cursor, err := pagination.EncodeCursor(examplePosition)
	require.NoError(f, err)
	f.Add(*cursor)
	f.Add("not a cursor")
	f.Fuzz(func(t *testing.T, cursor string) {
		if _, err := pagination.DecodeCursor[pagination.Position](&cursor); err != nil {
			assert.Equal(t, apperror.Invalid, apperror.ConvertError(err).Kind)
		}
	})
}
