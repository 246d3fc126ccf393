// Package apptest runs the real router for one test, on a database of its own.
// Every response is validated against the API contract.
package apptest

import (
	"context"
	"io"
	"log/slog"
	"os"
	"sync"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sepal/server/dev/localenv"
	"sepal/server/dev/standin"
	"sepal/server/internal/adapter/disk"
	"sepal/server/internal/app"
	"sepal/server/internal/config"
	"sepal/server/internal/database"
)

// StartTime is where every test's clock starts: a Wednesday, noon in Berlin.
var StartTime = time.Date(2027, time.January, 6, 11, 0, 0, 0, time.UTC)

// Server is the application under test. Its embedded Client is signed out.
type Server struct {
	Client
	App            *app.App
	Settings       config.Config
	DB             *gorm.DB
	Clock          *clockwork.FakeClock
	Mailer         *standin.Mailer
	Logs           *LogBuffer
	MediaDirectory string

	pusher     *standin.Pusher
	statements *statementCounter
}

// NewServer marks t as parallel and returns a server with an empty database and a stopped clock.
func NewServer(t *testing.T, options ...Option) *Server {
	t.Helper()
	t.Parallel()
	s := &Server{
		Settings:       createSettings(t),
		Clock:          clockwork.NewFakeClockAt(StartTime),
		Mailer:         standin.NewMailer(io.Discard),
		Logs:           &LogBuffer{},
		MediaDirectory: t.TempDir(),
		pusher:         standin.NewPusher(io.Discard),
		statements:     newStatementCounter(),
	}
	s.Client = Client{server: s}
	s.DB = openDatabase(t).Session(&gorm.Session{Logger: s.statements})

	redis, err := database.OpenRedis(s.Settings.RedisURL)
	require.NoError(t, err)
	t.Cleanup(func() { _ = redis.Close() })
	storage, err := disk.NewStorage(s.MediaDirectory)
	require.NoError(t, err)
	setup := Setup{Settings: s.Settings, Storage: storage, Mailer: s.Mailer, Pusher: s.pusher}
	for _, apply := range options {
		apply(&setup)
	}
	s.Settings = setup.Settings
	s.App, err = app.New(s.Settings, app.Dependencies{
		DB: s.DB, Redis: redis, Clock: s.Clock, Logger: createLogger(t, s.Logs),
		Storage: setup.Storage, Mailer: setup.Mailer, Pusher: setup.Pusher, Google: setup.Google, Apple: setup.Apple,
	})
	require.NoError(t, err)
	return s
}

func createSettings(t *testing.T) config.Config {
	variables := localenv.NewDefaults()
	variables["REDIS_PREFIX"] = "sepal_test_" + uuid.NewString()
	if variables["REDIS_URL"] = os.Getenv("REDIS_URL"); variables["REDIS_URL"] == "" {
		variables["REDIS_URL"] = "redis://" + miniredis.RunT(t).Addr()
	}
	settings, err := config.Parse(variables)
	require.NoError(t, err)
	return settings
}

// createLogger writes every record to logs, and errors to the test's output too.
func createLogger(t *testing.T, logs *LogBuffer) *slog.Logger {
	return slog.New(slog.NewMultiHandler(
		slog.NewJSONHandler(logs, nil),
		slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError}),
	))
}

// SetTime moves the clock to an RFC 3339 instant, which may be in the past.
func (s *Server) SetTime(t *testing.T, instant string) {
	t.Helper()
	parsed, err := time.Parse(time.RFC3339, instant)
	require.NoError(t, err)
	s.Clock.Advance(parsed.Sub(s.Clock.Now()))
}

// RunJobs runs every queued job that is due.
func (s *Server) RunJobs(t *testing.T) {
	t.Helper()
	require.NoError(t, s.App.Jobs.RunDueJobs(context.Background()))
}

// RunScheduledJobs runs every timed job, at most once per minute of the clock, and then every due job.
func (s *Server) RunScheduledJobs(t *testing.T) {
	t.Helper()
	require.NoError(t, s.App.Jobs.EnqueueScheduledJobs(context.Background()))
	s.RunJobs(t)
}

// CountStatements returns the number of SQL statements that action causes.
func (s *Server) CountStatements(action func()) int {
	before := s.statements.count.Load()
	action()
	return int(s.statements.count.Load() - before)
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(t *testing.T, table string) int {
	t.Helper()
	var rowCount int64
	require.NoError(t, s.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// RunConcurrently calls action count times at once, each with its index, and waits for all calls.
func RunConcurrently(count int, action func(index int)) {
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { action(index) })
	}
	group.Wait()
}
