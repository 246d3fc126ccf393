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
		target := db.Table("(?) AS previews", visible).Select("1").Where("previews.id = " + idColumn)
		query = query.Where(kindColumn+" <> ? OR EXISTS (?)", kind, target)
	}
	return query
}
