// Package metrics defines the Prometheus metrics.
package metrics

import (
	"context"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

const gaugeReadTimeout = 2 * time.Second

// Metrics holds one process's metrics.
type Metrics struct {
	PollDuration    prometheus.Histogram
	PollFailures    prometheus.Counter
	SkippedRecords  prometheus.Counter
	ArchiveFailures prometheus.Counter

	requestDuration *prometheus.HistogramVec
	registry        *prometheus.Registry
}

// New returns metrics in a registry of their own, which also has the Go runtime's and the process's.
func New() *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	return &Metrics{
		registry: registry,
		PollDuration: factory.NewHistogram(prometheus.HistogramOpts{
			Name:    "kosong_poll_duration_seconds",
			Help:    "Time to download and apply a feed file.",
			Buckets: prometheus.ExponentialBuckets(0.125, 2, 11),
		}),
		PollFailures: factory.NewCounter(prometheus.CounterOpts{
			Name: "kosong_poll_failures_total",
			Help: "Polls that failed. A file that is not newer is not a failure.",
		}),
		SkippedRecords: factory.NewCounter(prometheus.CounterOpts{
			Name: "kosong_skipped_records_total",
			Help: "Invalid records in accepted feed files.",
		}),
		ArchiveFailures: factory.NewCounter(prometheus.CounterOpts{
			Name: "kosong_archive_failures_total",
			Help: "Accepted feed files that were not archived.",
		}),
		requestDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "kosong_http_request_duration_seconds",
			Help:    "Time to handle a request, by route pattern.",
			Buckets: []float64{0.001, 0.0025, 0.005, 0.01, 0.025, 0.1, 0.25, 1, 10},
		}, []string{"method", "route", "status"}),
	}
}

// ObserveRequest records one request. route must be a pattern, not a path, to bound the number of series.
func (m *Metrics) ObserveRequest(method, route string, status int, duration time.Duration) {
	m.requestDuration.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// RegisterGauge adds a gauge that is read at each scrape. It reports NaN when readValue fails.
func (m *Metrics) RegisterGauge(name, help string, readValue func(ctx context.Context) (float64, error)) {
	promauto.With(m.registry).NewGaugeFunc(prometheus.GaugeOpts{Name: name, Help: help}, func() float64 {
		ctx, cancel := context.WithTimeout(context.Background(), gaugeReadTimeout)
		defer cancel()
		value, err := readValue(ctx)
		if err != nil {
			return math.NaN()
		}
		return value
	})
}

// NewHandler returns a handler that serves GET /metrics.
func (m *Metrics) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	return mux
}
