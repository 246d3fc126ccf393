// Package pagination pages lists with keyset cursors.
package pagination

import (
	"bytes"
	"cmp"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
)

// PageSize is the number of items on a full page.
const PageSize = 20

// Page has the fields of every list response, so a handler converts it to its response type.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
}

// Position locates a row in a list that is ordered by time, then id.
type Position struct {
	Time time.Time `json:"t"`
	ID   uuid.UUID `json:"i"`
}

// Compare orders positions as PostgreSQL does, oldest first.
func (p Position) Compare(other Position) int {
	return cmp.Or(p.Time.Compare(other.Time), bytes.Compare(p.ID[:], other.ID[:]))
}

// Row is a list row that knows its position.
type Row interface {
	Position() Position
}

// Keyset names the columns that hold a list's positions.
type Keyset struct {
	TimeColumn string
	IDColumn   string
}

// Apply limits query to the page after a position, newest first, plus one row that shows whether more follow.
func (k Keyset) Apply(query *gorm.DB, after *Position) *gorm.DB {
	if after != nil {
		query = query.Where("("+k.TimeColumn+", "+k.IDColumn+") < (?, ?)", after.Time, after.ID)
	}
	return query.Order(k.TimeColumn + " DESC, " + k.IDColumn + " DESC").Limit(PageSize + 1)
}

// List returns the page of query after cursor, newest first, with present applied to each row.
func List[R Row, Item any](query *gorm.DB, keyset Keyset, cursor *string, present func(R) Item) (Page[Item], error) {
	after, err := DecodeCursor[Position](cursor)
	if err != nil {
		return Page[Item]{}, err
	}
	return FindPage(keyset.Apply(query, after), R.Position, present)
}

// FindPage runs query, which is ordered and limited to PageSize + 1 rows, and applies present to each row of the page.
// If more rows follow, the cursor holds the result of getPosition for the last one.
func FindPage[R, P, Item any](query *gorm.DB, getPosition func(R) P, present func(R) Item) (Page[Item], error) {
	rows, err := database.FindRows[R](query)
	if err != nil {
		return Page[Item]{}, err
	}
	if len(rows) <= PageSize {
		return NewPage(rows, present), nil
	}
	page := NewPage(rows[:PageSize], present)
	page.NextCursor, err = EncodeCursor(getPosition(rows[PageSize-1]))
	return page, err
}

// NewPage returns a page with no next cursor that holds present applied to each row.
func NewPage[R, Item any](rows []R, present func(R) Item) Page[Item] {
	items := make([]Item, len(rows))
	for index, row := range rows {
		items[index] = present(row)
	}
	return Page[Item]{Items: items}
}
