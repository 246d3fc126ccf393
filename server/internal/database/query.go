package database

import (
	"errors"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sepal/server/internal/apperror"
)

const uniqueViolationCode = "23505"

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// FindRows returns every row of query.
func FindRows[Row any](query *gorm.DB) ([]Row, error) {
	rows := []Row{}
	if err := query.Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("select %T: %w", rows, err)
	}
	return rows, nil
}

// FindRow returns the first row of query, or apperror.ErrNotFound.
func FindRow[Row any](query *gorm.DB) (row Row, err error) {
	rows, err := FindRows[Row](query.Limit(1))
	if err != nil {
		return row, err
	}
	if len(rows) == 0 {
		return row, apperror.ErrNotFound
	}
	return rows[0], nil
}

// RequireRow returns apperror.ErrNotFound unless query matches a row.
func RequireRow(query *gorm.DB) error {
	_, err := FindRow[int](query.Select("1"))
	return err
}

// HasRow reports whether query matches a row.
func HasRow(query *gorm.DB) (bool, error) {
	err := RequireRow(query)
	return err == nil, apperror.IgnoreNotFound(err)
}

// InsertOnce inserts row unless it conflicts with a unique constraint, and reports whether it did.
func InsertOnce(tx *gorm.DB, row any) (bool, error) {
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(row)
	if result.Error != nil {
		return false, fmt.Errorf("insert %T: %w", row, result.Error)
	}
	return result.RowsAffected > 0, nil
}

// LockRows makes query lock the rows that it reads from table until the transaction ends.
// Unlike FOR UPDATE, the lock lets other transactions insert rows that refer to them.
func LockRows(query *gorm.DB, table string) *gorm.DB {
	return query.Clauses(clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: table}})
}

// IsUniqueViolation reports whether err comes from the named unique constraint.
func IsUniqueViolation(err error, constraint string) bool {
	cause, isPostgresError := errors.AsType[*pgconn.PgError](err)
	return isPostgresError && cause.Code == uniqueViolationCode && cause.ConstraintName == constraint
}

// EscapeLike makes value match literally inside a LIKE pattern.
func EscapeLike(value string) string {
	return likeEscaper.Replace(value)
}

// BuildContainsPattern returns the LIKE pattern of the values that contain phrase.
func BuildContainsPattern(phrase string) string {
	return "%" + EscapeLike(phrase) + "%"
}
