// Package database opens PostgreSQL and Redis, and holds the query helpers that every feature uses.
package database

import (
	"fmt"
	"strconv"
	"time"

	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"
)

const maxConnectionIdleTime = 10 * time.Minute

// Open connects to the PostgreSQL database at url with at most poolSize connections.
func Open(url string, poolSize int) (*gorm.DB, error) {
	// GORM's logger prints bound values, which are members' data.
	db, err := gorm.Open(postgres.Open(url), &gorm.Config{Logger: logger.Discard, SkipDefaultTransaction: true})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	db.ClauseBuilders["LIMIT"] = writeLiteralLimit
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)
	return db, nil
}

// Close releases the connections of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	return pool.Close()
}

// writeLiteralLimit replaces GORM's bound LIMIT, with which PostgreSQL would plan every execution anew.
func writeLiteralLimit(limitClause clause.Clause, builder clause.Builder) {
	limit := limitClause.Expression.(clause.Limit)
	if limit.Limit == nil || limit.Offset > 0 {
		limitClause.Build(builder)
		return
	}
	_, _ = builder.WriteString("LIMIT " + strconv.Itoa(*limit.Limit))
}
