// Package app is the composition root: it builds the server's parts from the settings, runs them and stops them.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/gofiber/fiber/v2"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"kosong/internal/config"
	"kosong/internal/database"
	"kosong/internal/digest"
	"kosong/internal/jobs"
	"kosong/internal/mail"
	"kosong/internal/metrics"
	"kosong/internal/push"
)

// Options holds what an entry point provides besides the settings.
type Options struct {
	Logger *slog.Logger
	Clock  clockwork.Clock
	// Middleware, if not nil, runs before every API route.
	Middleware fiber.Handler
	// WrapPushSender, if not nil, decorates the production sender.
	WrapPushSender func(push.Sender) push.Sender
}

// App is one replica.
type App struct {
	settings config.Config
	options  Options
	db       *gorm.DB
	redis    *redis.Client
	metrics  *metrics.Metrics

	// Each of these is nil unless the role or the settings enable it.
	api           *apiService
	worker        *jobs.Worker
	metricsServer *metricsServer
}

// New connects to the database, which must be migrated, and opens the listeners. Redis may be down.
// The caller must call Close.
func New(ctx context.Context, settings config.Config, options Options) (*App, error) {
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	db, err := database.Open(settings.DatabaseURL)
	if err != nil {
		return nil, err
	}
	a := &App{settings: settings, options: options, db: db, redis: redis.NewClient(redisOptions), metrics: metrics.New()}
	if err := a.buildServices(ctx); err != nil {
		return nil, errors.Join(err, a.Close())
	}
	return a, nil
}

func (a *App) buildServices(ctx context.Context) error {
	if err := database.CheckSchema(ctx, a.db); err != nil {
		return err
	}
	digests, err := a.newDigestService()
	if err != nil {
		return err
	}
	if a.settings.Role.HasWorker() {
		if a.worker, err = a.newWorker(digests); err != nil {
			return err
		}
	}
	if a.settings.Role.HasAPI() {
		if a.api, err = a.newAPIService(ctx, digests); err != nil {
			return err
		}
	}
	if a.settings.MetricsAddr != "" {
		a.metricsServer, err = a.newMetricsServer()
	}
	return err
}

func (a *App) newDigestService() (*digest.Service, error) {
	var mailSender *mail.Sender
	if a.settings.SMTPURL != "" {
		var err error
		if mailSender, err = mail.NewSender(a.settings.SMTPURL, a.settings.MailFrom); err != nil {
			return nil, fmt.Errorf("check SMTP_URL and MAIL_FROM: %w", err)
		}
	}
	return digest.NewService(a.db, a.options.Clock, mailSender, a.settings.PublicURL), nil
}

// Run serves until ctx ends or a part fails. It returns once requests, sockets and tasks have drained.
func (a *App) Run(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	logger := a.options.Logger.With("role", a.settings.Role)
	if a.api != nil {
		logger = logger.With("http_addr", a.GetHTTPAddress())
		group.Go(func() error { return a.api.run(ctx) })
	}
	if a.worker != nil {
		group.Go(func() error { return a.worker.Run(ctx) })
	}
	if a.metricsServer != nil {
		group.Go(func() error { return a.metricsServer.run(ctx) })
	}
	logger.Info("server started")
	<-ctx.Done()
	logger.Info("server draining")
	return group.Wait()
}

// Close releases the listeners and the connections.
func (a *App) Close() error {
	if a.api != nil {
		a.api.close()
	}
	if a.metricsServer != nil {
		a.metricsServer.close()
	}
	return errors.Join(a.redis.Close(), database.Close(a.db))
}

// GetHTTPAddress returns the API's host:port, which differs from HTTP_ADDR if that has port 0. It needs the api role.
func (a *App) GetHTTPAddress() string {
	return a.api.listener.Addr().String()
}

// Poll applies the current feed file outside the schedule. It needs the worker role.
// When it returns, this replica's API shows the snapshot.
func (a *App) Poll(ctx context.Context) error {
	err := a.worker.Poll(ctx)
	if a.api != nil {
		a.api.server.Snapshots.Refresh(ctx)
	}
	return err
}

// SendDigest sends and delivers a digest outside the schedule. It needs the worker role.
func (a *App) SendDigest(ctx context.Context) error {
	return errors.Join(a.worker.Alerts.Digests.SendNow(ctx), a.worker.Alerts.DeliverNotifications(ctx))
}
