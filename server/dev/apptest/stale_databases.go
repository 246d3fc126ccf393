package apptest

import (
	"context"
	"fmt"
	"time"

	"sepal/server/dev/localenv"
)

const nameDateLayout = "20060102"

// buildDatabaseName returns a name that holds today's date, as PostgreSQL records no creation time.
func buildDatabaseName(kind, suffix string) string {
	return fmt.Sprintf("sepal_%s_%s_%s", kind, time.Now().UTC().Format(nameDateLayout), suffix)
}

// dropStaleDatabases drops the templates of earlier days and their copies.
// Yesterday's stay, because a run in another checkout may have started before midnight.
func dropStaleDatabases(ctx context.Context, cluster *localenv.Cluster) error {
	yesterday := time.Now().UTC().AddDate(0, 0, -1).Format(nameDateLayout)
	var names []string
	err := cluster.DB.WithContext(ctx).Table("pg_database").
		Where("(regexp_match(datname, ?))[1] < ?", `^sepal_template_(\d{8})_`, yesterday).
		Where("pg_get_userbyid(datdba) = current_user").
		Where("NOT EXISTS (SELECT FROM pg_stat_activity WHERE datid = pg_database.oid AND usename IS NOT NULL)").
		Pluck("datname", &names).Error
	if err != nil {
		return fmt.Errorf("list databases older than %s: %w", yesterday, err)
	}
	for _, name := range names {
		if err := cluster.DropDatabase(ctx, name); err != nil {
			return err
		}
	}
	return nil
}
