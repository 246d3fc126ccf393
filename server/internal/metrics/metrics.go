// Package metrics exposes the state of one instance to Prometheus. No label identifies a member or a row.
package metrics

import (
	"database/sql"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"sepal/server/internal/jobs"
)

// Sources holds what each scrape reads.
type Sources struct {
	Pool         *sql.DB
	Queue        *jobs.Queue
	CountSockets func() int
}

// Registry holds every metric, and serves them as an http.Handler.
type Registry struct {
	http.Handler
	requestCounts    *prometheus.CounterVec
	requestDurations *prometheus.HistogramVec
}

// NewRegistry returns a Registry with the metrics of the process, of requests and of sources.
func NewRegistry(sources Sources) *Registry {
	requestCounts := prometheus.NewCounterVec(prometheus.CounterOpts{
		Name: "sepal_http_requests_total", Help: "Finished HTTP requests.",
	}, []string{"method", "route", "status"})
	requestDurations := prometheus.NewHistogramVec(prometheus.HistogramOpts{
		Name: "sepal_http_request_duration_seconds", Help: "Duration of HTTP requests.",
	}, []string{"method", "route"})
	socketCount := prometheus.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "sepal_sockets_open", Help: "Authenticated sockets on this instance.",
	}, func() float64 { return float64(sources.CountSockets()) })

	registry := prometheus.NewRegistry()
	registry.MustRegister(
		requestCounts, requestDurations, socketCount, backlogCollector{queue: sources.Queue},
		collectors.NewDBStatsCollector(sources.Pool, "sepal"),
		collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
	)
	// ContinueOnError keeps the other metrics available while PostgreSQL is down.
	handler := promhttp.HandlerFor(registry, promhttp.HandlerOpts{ErrorHandling: promhttp.ContinueOnError})
	return &Registry{Handler: handler, requestCounts: requestCounts, requestDurations: requestDurations}
}

// ObserveRequest records a finished request. routePattern is empty if no route matched.
func (r *Registry) ObserveRequest(method, routePattern string, status int, duration time.Duration) {
	if routePattern == "" {
		// The method of such a request is arbitrary text, which would make the label unbounded.
		method, routePattern = "other", "unmatched"
	}
	r.requestCounts.WithLabelValues(method, routePattern, strconv.Itoa(status)).Inc()
	r.requestDurations.WithLabelValues(method, routePattern).Observe(duration.Seconds())
}
