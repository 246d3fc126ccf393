package contentref

import (
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ExcludeHiddenTargets drops the rows of query whose kindColumn and idColumn refer to content
// that readerID may not see. Rows whose kind is no content kind stay.
func (r *Resolver) ExcludeHiddenTargets(query *gorm.DB, readerID uuid.UUID, kindColumn, idColumn string) *gorm.DB {
	db := query.Session(&gorm.Session{NewDB: true})
	for _, kind := range slices.Sorted(maps.Keys(previewQueries)) {
		visible := previewQueries[kind](db, r.buildReader(readerID))
		// A scalar subquery always looks up one row. For EXISTS, PostgreSQL may hash the whole table instead.
		isVisible := db.Table("(?) AS previews", visible).Select("true").Where("previews.id = " + idColumn)
		query = query.Where(kindColumn+" <> ? OR (?)", kind, isVisible.Limit(1))
	}
	return query
}
