// Package faulttest runs the production server as child processes, with dependencies that a test can interrupt.
// Outages happen in proxies on loopback, so the machine's PostgreSQL and Redis are never stopped.
package faulttest

import (
	"cmp"
	"maps"
	"net"
	"net/http"
	"net/http/httputil"
	"net/url"
	"os"
	"sync/atomic"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/dev/localenv"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 50 * time.Millisecond
)

// Deployment holds the services behind one test's instances. Its Server arranges data and sends the requests.
type Deployment struct {
	*apptest.Server
	// Environment holds the settings of the instances that start next.
	Environment                   map[string]string
	PostgreSQL, Redis, SMTP, Push *Proxy
	MailCount, PushCount          atomic.Int64
	IsStorageFull                 atomic.Bool
}

// NewDeployment starts the services, but no instance.
func NewDeployment(t *testing.T) *Deployment {
	t.Helper()
	d := &Deployment{Server: apptest.NewServer(t), Environment: localenv.NewDefaults()}
	d.Redis = startProxy(t, startRedis(t))
	d.SMTP = startProxy(t, startMailSink(t, &d.MailCount))
	d.Push = startProxy(t, startPushSink(t, &d.PushCount))
	smtpHost, smtpPort, err := net.SplitHostPort(d.SMTP.getAddress())
	require.NoError(t, err)
	maps.Copy(d.Environment, map[string]string{
		"HOST": "127.0.0.1", "PORT": "0",
		"DATABASE_URL": d.startDatabaseProxy(t),
		"REDIS_URL":    "redis://" + d.Redis.getAddress(), "REDIS_PREFIX": d.Settings.RedisPrefix,
		"SMTP_HOST": smtpHost, "SMTP_PORT": smtpPort, "SMTP_SECURITY": "none", "SMTP_FROM": "hello@sepal.example",
		"EXPO_PUSH_URL": "http://" + d.Push.getAddress(), "EXPO_ACCESS_TOKEN": "test-token",
		"MEDIA_STORAGE": "s3", "S3_ENDPOINT": startObjectStore(t, &d.IsStorageFull), "S3_BUCKET": bucketName,
		"S3_REGION": "eu-central-1", "S3_ACCESS_KEY_ID": "test-key", "S3_SECRET_ACCESS_KEY": "test-secret",
	})
	// The instances check the expiry of this Server's tokens against the real time.
	d.SetTime(t, time.Now().Format(time.RFC3339))
	return d
}

// startDatabaseProxy returns the URL of the test's database behind the PostgreSQL proxy.
func (d *Deployment) startDatabaseProxy(t *testing.T) string {
	cluster, err := pgconn.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), localenv.DefaultDatabaseURL))
	require.NoError(t, err)
	network, address := pgconn.NetworkAddress(cluster.Host, cluster.Port)
	d.PostgreSQL = startProxy(t, endpoint{network, address})
	proxyURL := url.URL{
		Scheme: "postgres", User: url.UserPassword(cluster.User, cluster.Password),
		Host: d.PostgreSQL.getAddress(), Path: d.DB.Migrator().CurrentDatabase(),
	}
	return proxyURL.String()
}

// StartInstance starts an instance and routes the following requests to it.
func (d *Deployment) StartInstance(t *testing.T) *Instance {
	t.Helper()
	instance := d.StartInstances(t, 1)[0]
	d.RouteRequests(instance)
	return instance
}

// StartInstances starts instanceCount instances at once and waits until all of them listen.
func (d *Deployment) StartInstances(t *testing.T, instanceCount int) []*Instance {
	t.Helper()
	var environment []string
	for name, value := range d.Environment {
		environment = append(environment, name+"="+value)
	}
	instances := make([]*Instance, instanceCount)
	for index := range instances {
		instances[index] = launchInstance(t, environment)
	}
	for _, instance := range instances {
		instance.waitUntilListening(t)
	}
	return instances
}

// RouteRequests sends the following requests to instance. They get 502 while it is unreachable.
func (d *Deployment) RouteRequests(instance *Instance) {
	proxy := httputil.NewSingleHostReverseProxy(instance.apiURL)
	// The default transport is unsuitable, because closing any httptest.Server closes its idle connections.
	proxy.Transport = &http.Transport{}
	proxy.ErrorHandler = func(writer http.ResponseWriter, _ *http.Request, _ error) { writer.WriteHeader(http.StatusBadGateway) }
	d.App.Handler = proxy
}

// PauseJobQueue makes dispatched jobs wait in Redis.
func (d *Deployment) PauseJobQueue(t *testing.T) {
	t.Helper()
	inspector := asynq.NewInspector(asynq.RedisClientOpt{Addr: d.Redis.getAddress()})
	defer inspector.Close()
	require.NoError(t, inspector.PauseQueue(d.Settings.RedisPrefix))
}

// ReplaceRedis drops the connections to Redis and puts an empty server at its address.
func (d *Deployment) ReplaceRedis(t *testing.T) {
	t.Helper()
	d.Redis.StartOutage()
	d.Redis.setTarget(startRedis(t))
	d.Redis.EndOutage()
}

// WaitForJobs skips the delays of all jobs and waits until the instances have finished them.
func (d *Deployment) WaitForJobs(t *testing.T) {
	t.Helper()
	WaitUntil(t, "no job is pending", func() bool {
		result := d.DB.Exec("UPDATE pending_jobs SET run_at = ?, attempt_count = 0", d.Clock.Now())
		return assert.NoError(t, result.Error) && result.RowsAffected == 0
	})
}

// WaitUntil polls until isMet returns true, and stops the test after waitTimeout.
func WaitUntil(t *testing.T, condition string, isMet func() bool) {
	t.Helper()
	require.Eventually(t, isMet, waitTimeout, pollInterval, "timed out waiting until %s", condition)
}
