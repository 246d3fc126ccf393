package apptest

import (
	"cmp"
	"context"
	"fmt"
	"os"
	"sync"

	"gorm.io/gorm"

	"sepal/server/dev/localenv"
	"sepal/server/internal/database"
	"sepal/server/migrations"
)

// template is a migrated database, and the copies of it that this process holds.
type template struct {
	cluster *localenv.Cluster
	name    string

	mutex         sync.Mutex
	idleCopies    []databaseCopy
	nextCopyIndex int
}

// prepareTemplate returns a migrated database to clone. Its name depends on the migrations' content.
var prepareTemplate = sync.OnceValues(func() (*template, error) {
	ctx := context.Background()
	cluster, err := localenv.ConnectCluster(cmp.Or(os.Getenv("DATABASE_URL"), localenv.DefaultDatabaseURL))
	if err != nil {
		return nil, err
	}
	digest, err := localenv.HashSchema("")
	if err != nil {
		return nil, err
	}
	if err := dropStaleDatabases(ctx, cluster); err != nil {
		return nil, err
	}
	name := buildDatabaseName("template", digest)
	err = cluster.EnsureDatabase(ctx, name, func(db *gorm.DB) error { return migrations.Apply(ctx, db) })
	return &template{cluster: cluster, name: name}, err
})

// databaseCopy is a copy of the template. Its connections and their prepared statements outlive each test.
type databaseCopy struct {
	name string
	db   *gorm.DB
}

// acquireCopy returns a copy that nobody else uses until releaseCopy.
func (t *template) acquireCopy(ctx context.Context) (databaseCopy, error) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if len(t.idleCopies) == 0 {
		return t.openCopy(ctx)
	}
	idleCopy := t.idleCopies[0]
	t.idleCopies = t.idleCopies[1:]
	return idleCopy, nil
}

func (t *template) releaseCopy(idleCopy databaseCopy) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.idleCopies = append(t.idleCopies, idleCopy)
}

// openCopy connects to a copy that an earlier run left, or creates one.
func (t *template) openCopy(ctx context.Context) (databaseCopy, error) {
	name, err := t.reserveCopyName(ctx)
	if err != nil {
		return databaseCopy{}, err
	}
	exists, err := t.cluster.HasDatabase(ctx, name)
	if err != nil {
		return databaseCopy{}, err
	}
	if !exists {
		if err := t.cluster.CreateDatabase(ctx, name, t.name); err != nil {
			return databaseCopy{}, err
		}
	}
	db, err := database.Open(t.cluster.BuildURL(name), poolSize)
	return databaseCopy{name: name, db: db}, err
}

// reserveCopyName keeps other test processes from a name through an advisory lock, which lasts until this one exits.
func (t *template) reserveCopyName(ctx context.Context) (string, error) {
	for {
		name := fmt.Sprintf("%s_%d", t.name, t.nextCopyIndex)
		t.nextCopyIndex++
		lock := t.cluster.DB.WithContext(ctx).Raw("SELECT pg_try_advisory_lock(hashtext(?))", name)
		if isLocked, err := database.FindRow[bool](lock); err != nil || isLocked {
			return name, err
		}
	}
}
