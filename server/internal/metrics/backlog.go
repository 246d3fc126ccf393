package metrics

import (
	"context"
	"time"

	"github.com/prometheus/client_golang/prometheus"

	"sepal/server/internal/jobs"
)

const backlogQueryTimeout = 5 * time.Second

var (
	pendingJobsDescription = prometheus.NewDesc(
		"sepal_jobs_pending",
		"Unfinished jobs, including delayed ones.",
		nil,
		nil,
	)
	retryingJobsDescription = prometheus.NewDesc(
		"sepal_jobs_retrying",
		"Unfinished jobs past their first attempt.",
		nil,
		nil,
	)
	dispatchLagDescription = prometheus.NewDesc(
		"sepal_jobs_dispatch_lag_seconds",
		"Time since the oldest undispatched job was due.",
		nil,
		nil,
	)
)

// backlogCollector queries the job backlog, which all instances share, once per scrape.
type backlogCollector struct {
	queue *jobs.Queue
}

func (backlogCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- pendingJobsDescription
	descriptions <- retryingJobsDescription
	descriptions <- dispatchLagDescription
}

func (c backlogCollector) Collect(metrics chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), backlogQueryTimeout)
	defer cancel()
	backlog, err := c.queue.MeasureBacklog(ctx)
	if err != nil {
		metrics <- prometheus.NewInvalidMetric(pendingJobsDescription, err)
		return
	}
	metrics <- prometheus.MustNewConstMetric(pendingJobsDescription, prometheus.GaugeValue, float64(backlog.PendingCount))
	metrics <- prometheus.MustNewConstMetric(retryingJobsDescription, prometheus.GaugeValue, float64(backlog.RetryingCount))
	metrics <- prometheus.MustNewConstMetric(dispatchLagDescription, prometheus.GaugeValue, backlog.DispatchLagSeconds)
}
