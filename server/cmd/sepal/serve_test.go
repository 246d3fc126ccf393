package main

import (
	"io/fs"
	"net/http"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/dev/faulttest"
	"sepal/server/migrations"
)

func TestMain(m *testing.M) {
	faulttest.RunMain(m, main)
}

func waitForReadinessStatus(t *testing.T, deployment *faulttest.Deployment, expectedStatus int) {
	faulttest.WaitUntil(t, "/readyz answers "+http.StatusText(expectedStatus), func() bool {
		return deployment.Get(t, "/readyz").Status == expectedStatus
	})
}

func TestReadinessFollowsPostgreSQL(t *testing.T) {
	deployment := faulttest.NewDeployment(t)
	deployment.StartInstance(t)

	deployment.PostgreSQL.StartOutage()
	deployment.Get(t, "/readyz").RequireRefusal(t, http.StatusServiceUnavailable)
	deployment.Get(t, "/healthz").RequireSuccess(t)

	deployment.PostgreSQL.EndOutage()
	waitForReadinessStatus(t, deployment, http.StatusOK)
}

func TestInstanceStartsAndStopsWithoutRedis(t *testing.T) {
	deployment := faulttest.NewDeployment(t)
	deployment.Redis.StartOutage()

	instance := deployment.StartInstance(t)
	deployment.Get(t, "/readyz").RequireSuccess(t)
	instance.SendSignal(t, syscall.SIGTERM)

	assert.Zero(t, instance.WaitForExit(t))
}

func TestInstanceTurnsUnreadyBeforeItStopsServing(t *testing.T) {
	deployment := faulttest.NewDeployment(t)
	deployment.Environment["SHUTDOWN_DELAY"] = "1h"

	deployment.StartInstance(t).SendSignal(t, syscall.SIGTERM)

	waitForReadinessStatus(t, deployment, http.StatusServiceUnavailable)
	deployment.CreateMember(t).Get(t, "/me").RequireSuccess(t)
}

func TestMetricsHoldRoutePatternsOnly(t *testing.T) {
	deployment := faulttest.NewDeployment(t)
	instance := deployment.StartInstance(t)

	deployment.CreateMember(t).Get(t, "/hashtags/privatetag/posts").RequireSuccess(t)
	deployment.SendJSON(t, "privatetag", "/privatetag", nil).RequireRefusal(t, http.StatusNotFound)

	metrics := instance.ScrapeMetrics(t)
	assert.Contains(t, metrics, `sepal_http_requests_total{method="GET",route="/hashtags/:tag/posts",status="200"} 1`)
	assert.NotContains(t, metrics, "privatetag")
}

func TestMetricsShowJobBacklog(t *testing.T) {
	deployment := faulttest.NewDeployment(t)
	deployment.Redis.StartOutage()
	instance := deployment.StartInstance(t)

	deployment.SignUp(t, "mia@sepal.example")

	assert.Regexp(t, `\nsepal_jobs_pending [1-9]`, instance.ScrapeMetrics(t))
}

func TestMetricsRemainAvailableWithoutPostgreSQL(t *testing.T) {
	deployment := faulttest.NewDeployment(t)
	instance := deployment.StartInstance(t)

	deployment.PostgreSQL.StartOutage()

	metrics := instance.ScrapeMetrics(t)
	assert.Contains(t, metrics, "go_sql_open_connections")
	assert.Contains(t, metrics, "sepal_sockets_open 0")
}

func TestPublicPortServesNoMetrics(t *testing.T) {
	apptest.NewServer(t).Get(t, "/metrics").RequireRefusal(t, http.StatusNotFound)
}

func TestInstancesStartTogetherOnEmptyDatabase(t *testing.T) {
	deployment := faulttest.NewDeployment(t)
	require.NoError(t, deployment.DB.Exec("DROP SCHEMA public CASCADE; CREATE SCHEMA public").Error)
	migrationNames, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)

	deployment.StartInstances(t, 2)

	assert.Equal(t, len(migrationNames), deployment.CountRows(t, "migrations"))
}

func TestInstancesShareRateLimit(t *testing.T) {
	deployment := faulttest.NewDeployment(t)
	deployment.Environment["RATE_LIMIT_FACTOR"] = "1"
	instances := deployment.StartInstances(t, 2)

	firstCount := countAcceptedPasswordResets(t, deployment, instances[0])
	secondCount := countAcceptedPasswordResets(t, deployment, instances[1])

	assert.Less(t, secondCount, firstCount)
}

// countAcceptedPasswordResets sends instance twice the requests that the rate limit allows one address.
func countAcceptedPasswordResets(
	t *testing.T,
	deployment *faulttest.Deployment,
	instance *faulttest.Instance,
) (acceptedCount int) {
	deployment.RouteRequests(instance)
	for range 10 {
		response := deployment.Post(t, "/auth/password-reset", apptest.JSON{"email": uuid.NewString() + "@sepal.example"})
		if response.Status != http.StatusTooManyRequests {
			acceptedCount++
		}
	}
	return acceptedCount
}
