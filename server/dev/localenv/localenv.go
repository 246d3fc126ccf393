// Package localenv holds what the dev entry and the tests share: default settings and local databases.
package localenv

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"sepal/server/internal/database"
)

// DefaultDatabaseURL connects through the local socket as the system user, and honours PGHOST and its siblings.
const DefaultDatabaseURL = "postgres:///sepal_dev"

const draftPoolSize = 4

// NewDefaults returns a value for every required setting except REDIS_URL.
func NewDefaults() map[string]string {
	return map[string]string{
		"DATABASE_URL":      DefaultDatabaseURL,
		"PUBLIC_URL":        "http://localhost:8080",
		"SIGNING_SECRET":    "signing secret for development only",
		"ENCRYPTION_SECRET": "encryption secret for development only",
		"METRICS_ADDRESS":   "127.0.0.1:0",
		"SHUTDOWN_DELAY":    "0s",
		"RATE_LIMIT_FACTOR": "1000",
		"PASSWORD_COST":     "4",
		"OPERATOR_NAME":     "Example Operator GmbH",
		"OPERATOR_ADDRESS":  "Beispielstraße 1, 10115 Berlin, Germany",
		"OPERATOR_EMAIL":    "hello@sepal.example",
	}
}

// Cluster creates and drops databases on one PostgreSQL server.
type Cluster struct {
	// DB is one connection to the maintenance database.
	DB *gorm.DB
	// DatabaseName is the database that the address names.
	DatabaseName string
	address      url.URL
}

// ConnectCluster connects to the server of databaseURL, whether or not that database exists.
func ConnectCluster(databaseURL string) (*Cluster, error) {
	address, err := url.Parse(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	cluster := &Cluster{DatabaseName: strings.TrimPrefix(address.Path, "/"), address: *address}
	if cluster.DB, err = database.Open(cluster.BuildURL("postgres"), 1); err != nil {
		return nil, fmt.Errorf("%w\nStart PostgreSQL and create a role with `createuser --createdb $USER`, "+
			"or set DATABASE_URL to postgres://user:password@host:5432/sepal_dev", err)
	}
	return cluster, nil
}

// BuildURL returns the address of a database on this server.
func (c *Cluster) BuildURL(name string) string {
	address := c.address
	address.Path = "/" + name
	return address.String()
}

// HasDatabase reports whether a database exists.
func (c *Cluster) HasDatabase(ctx context.Context, name string) (bool, error) {
	return database.HasRow(c.DB.WithContext(ctx).Table("pg_database").Where("datname = ?", name))
}

// CreateDatabase creates a database as a copy of template.
func (c *Cluster) CreateDatabase(ctx context.Context, name, template string) error {
	return c.executeStatement(ctx, "CREATE DATABASE "+quoteName(name)+" ENCODING 'UTF8' TEMPLATE "+quoteName(template))
}

// DropDatabase drops a database if it exists.
func (c *Cluster) DropDatabase(ctx context.Context, name string) error {
	return c.executeStatement(ctx, "DROP DATABASE IF EXISTS "+quoteName(name))
}

// EnsureDatabase creates a missing database and fills it through prepare. The database gets its name
// only afterwards, so that an interrupted run never leaves it half filled.
func (c *Cluster) EnsureDatabase(ctx context.Context, name string, prepare func(db *gorm.DB) error) (err error) {
	if err := c.executeStatement(ctx, "SELECT pg_advisory_lock(hashtext(?))", name); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, c.executeStatement(ctx, "SELECT pg_advisory_unlock_all()")) }()

	if exists, err := c.HasDatabase(ctx, name); err != nil || exists {
		return err
	}
	draftName := name + "_draft"
	if err := c.DropDatabase(ctx, draftName); err != nil {
		return err
	}
	if err := c.CreateDatabase(ctx, draftName, "template0"); err != nil {
		return err
	}
	draft, err := database.Open(c.BuildURL(draftName), draftPoolSize)
	if err != nil {
		return err
	}
	if err := errors.Join(prepare(draft), database.Close(draft)); err != nil {
		return err
	}
	return c.executeStatement(ctx, "ALTER DATABASE "+quoteName(draftName)+" RENAME TO "+quoteName(name))
}

func (c *Cluster) executeStatement(ctx context.Context, statement string, values ...any) error {
	if err := c.DB.WithContext(ctx).Exec(statement, values...).Error; err != nil {
		return fmt.Errorf("%s: %w", statement, err)
	}
	return nil
}

func quoteName(name string) string {
	return pgx.Identifier{name}.Sanitize()
}
