// Command dev runs the real server with stand-ins for outside services, and with demo data.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"hash/crc32"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/alicebob/miniredis/v2"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"sepal/server/dev/demo"
	"sepal/server/dev/localenv"
	"sepal/server/dev/standin"
	"sepal/server/internal/adapter/disk"
	"sepal/server/internal/app"
	"sepal/server/internal/config"
	"sepal/server/internal/database"
	"sepal/server/migrations"
)

var (
	shouldReset  = flag.Bool("reset", false, "drop the database first")
	shouldSeed   = flag.Bool("seed", true, "fill a new database with demo data")
	redisAddress = flag.String(
		"redis-address",
		"127.0.0.1:0",
		"where the in-memory Redis listens, so that a second instance can share it",
	)
)

func main() {
	flag.Parse()
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := loadSettings()
	if err != nil {
		return err
	}
	mailer := standin.NewMailer(os.Stdout)
	dependencies, err := createDependencies(settings, mailer)
	if err != nil {
		return err
	}
	if dependencies.DB, err = openDatabase(ctx, settings, dependencies); err != nil {
		return err
	}
	server, err := app.New(settings, dependencies)
	if err != nil {
		return err
	}
	server.Handler = addDevRoutes(server.Handler, dependencies.DB, mailer)

	fmt.Printf("\nSepal's server: http://localhost:%d\n", settings.Port)
	for _, login := range listLogins() {
		fmt.Printf("  %-10s %-28s %s\n", login.Role, login.Email, login.Password)
	}
	return server.Serve(ctx)
}

func listLogins() []demo.Login {
	if !*shouldSeed {
		return []demo.Login{}
	}
	return demo.ListLogins()
}

func loadSettings() (config.Config, error) {
	interfaceAddresses, err := net.InterfaceAddrs()
	if err != nil {
		return config.Config{}, fmt.Errorf("list interface addresses: %w", err)
	}
	defaults := localenv.NewDefaults()
	// Invite links start with PUBLIC_URL, and a phone cannot open localhost.
	host := localenv.SelectLANHost(interfaceAddresses)
	defaults["PUBLIC_URL"] = "http://" + host + ":" + cmp.Or(os.Getenv("PORT"), "8080")
	// Instances share jobs and events exactly when they share a database.
	defaults["REDIS_PREFIX"] = fmt.Sprintf("sepal_%x", crc32.ChecksumIEEE([]byte(os.Getenv("DATABASE_URL"))))
	if os.Getenv("REDIS_URL") == "" {
		redis := miniredis.NewMiniRedis()
		if err := redis.StartAddr(*redisAddress); err != nil {
			return config.Config{}, fmt.Errorf("start miniredis: %w", err)
		}
		defaults["REDIS_URL"] = "redis://" + redis.Addr()
	}
	return config.Load(defaults)
}

func createDependencies(settings config.Config, mailer *standin.Mailer) (app.Dependencies, error) {
	redis, err := database.OpenRedis(settings.RedisURL)
	if err != nil {
		return app.Dependencies{}, err
	}
	storage, err := disk.NewStorage(cmp.Or(os.Getenv("MEDIA_DIRECTORY"), ".data/media"))
	if err != nil {
		return app.Dependencies{}, err
	}
	return app.Dependencies{
		Redis:   redis,
		Clock:   clockwork.NewRealClock(),
		Logger:  slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Storage: storage,
		Mailer:  mailer,
		Pusher:  standin.NewPusher(os.Stdout),
		Google:  &standin.IdentityProvider{},
		Apple:   &standin.IdentityProvider{},
	}, nil
}

// openDatabase creates the database if it is absent, migrates it, and seeds it while it has no members.
func openDatabase(ctx context.Context, settings config.Config, dependencies app.Dependencies) (*gorm.DB, error) {
	prepare := func(db *gorm.DB) error {
		if err := migrations.Apply(ctx, db); err != nil || !*shouldSeed {
			return err
		}
		dependencies.DB = db
		return demo.SeedOnce(ctx, settings, dependencies)
	}
	if err := ensureDatabase(ctx, settings.DatabaseURL, prepare); err != nil {
		return nil, err
	}
	db, err := database.Open(settings.DatabaseURL, settings.DatabasePoolSize)
	if err != nil {
		return nil, err
	}
	return db, prepare(db)
}

func ensureDatabase(ctx context.Context, databaseURL string, prepare func(db *gorm.DB) error) (err error) {
	cluster, err := localenv.ConnectCluster(databaseURL)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(cluster.DB)) }()
	if *shouldReset {
		if err := cluster.DropDatabase(ctx, cluster.DatabaseName); err != nil {
			return err
		}
	}
	return cluster.EnsureDatabase(ctx, cluster.DatabaseName, prepare)
}
