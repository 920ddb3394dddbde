package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"time"

	"kosong/internal/alert"
	"kosong/internal/charger"
)

const metricsReadTimeout = 10 * time.Second

// metricsServer has its own address so that the public one never exposes metrics.
type metricsServer struct {
	server   *http.Server
	listener net.Listener
}

func (a *App) newMetricsServer() (*metricsServer, error) {
	listener, err := net.Listen("tcp", a.settings.MetricsAddr)
	if err != nil {
		return nil, fmt.Errorf("open METRICS_ADDR: %w", err)
	}
	a.registerGauges()
	return &metricsServer{server: &http.Server{Handler: a.metrics.NewHandler(), ReadTimeout: metricsReadTimeout}, listener: listener}, nil
}

func (a *App) registerGauges() {
	a.metrics.RegisterGauge("kosong_snapshot_age_seconds", "Age of the newest snapshot; NaN without one or without the database.",
		func(ctx context.Context) (float64, error) {
			takenAt, err := charger.GetLatestSnapshotTime(ctx, a.db)
			return a.options.Clock.Since(takenAt).Seconds(), err
		})
	a.metrics.RegisterGauge("kosong_outbox_depth", "Notifications that have not been sent; NaN without the database.",
		func(ctx context.Context) (float64, error) {
			count, err := alert.CountUnsentNotifications(ctx, a.db, a.options.Clock.Now())
			return float64(count), err
		})
	if a.api != nil {
		a.metrics.RegisterGauge("kosong_open_sockets", "WebSockets open on this replica.",
			func(context.Context) (float64, error) { return float64(a.api.hub.GetSocketCount()), nil })
	}
}

func (s *metricsServer) run(ctx context.Context) error {
	stop := context.AfterFunc(ctx, s.close)
	defer stop()
	if err := s.server.Serve(s.listener); !errors.Is(err, http.ErrServerClosed) {
		return fmt.Errorf("serve metrics: %w", err)
	}
	return nil
}

func (s *metricsServer) close() {
	// Both fail only if the listener is already closed.
	_ = s.server.Close()
	_ = s.listener.Close()
}
