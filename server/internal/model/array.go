package model

import (
	"database/sql/driver"
	"sync"

	"github.com/jackc/pgx/v5/pgtype"
)

// Array is a PostgreSQL array, for columns and for `= ANY(?)`. GORM would expand a plain slice into a list.
type Array[T any] []T

// A pgtype.Map caches scan plans and is not safe for concurrent use.
var typeMaps = sync.Pool{New: func() any { return pgtype.NewMap() }}

// Value implements driver.Valuer. A nil Array is stored as an empty one.
func (a Array[T]) Value() (driver.Value, error) {
	return append([]T{}, a...), nil
}

// Scan implements sql.Scanner.
func (a *Array[T]) Scan(source any) error {
	typeMap := typeMaps.Get().(*pgtype.Map)
	defer typeMaps.Put(typeMap)
	return typeMap.SQLScanner((*[]T)(a)).Scan(source)
}

// GormDataType tells GORM that the field is a column and not a relation.
func (Array[T]) GormDataType() string { return "array" }
