// Command dev runs the whole server for development, with fakes for the LTA feed and the mail server,
// seeded history and a control API. docs/development.md lists its settings.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/gofiber/fiber/v2"
	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"kosong/dev/control"
	"kosong/dev/ltafake"
	"kosong/dev/seeding"
	"kosong/internal/app"
	"kosong/internal/collector"
	"kosong/internal/config"
	"kosong/internal/database"
	"kosong/internal/mail/mailfake"
	"kosong/internal/push"
	"kosong/internal/push/pushfake"
)

const jwtSecret = "kosong-dev-only-jwt-secret-never-deploy"

func main() {
	app.RedirectLibraryLogs(createLogger(os.Stderr))
	ctx, stopSignals := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runDevServer(ctx, env.ToMap(os.Environ()), os.Stderr)
	isInterrupted := ctx.Err() != nil
	stopSignals()
	if err != nil && !isInterrupted {
		fmt.Fprintln(os.Stderr, "kosong dev:", err)
		os.Exit(1)
	}
}

// createLogger omits routine lines, which would hide the output of the preview in the same terminal.
func createLogger(output io.Writer) *slog.Logger {
	return slog.New(slog.NewTextHandler(output, &slog.HandlerOptions{Level: slog.LevelWarn}))
}

// runDevServer returns once ctx has ended and the server has drained.
func runDevServer(ctx context.Context, environment map[string]string, output io.Writer) error {
	s, err := loadSettings(environment)
	if err != nil {
		return err
	}
	if err := pingRedis(ctx, s.RedisURL); err != nil {
		return err
	}
	db, err := openDatabase(ctx, s.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Close(db)
	mailServer, err := mailfake.StartServer()
	if err != nil {
		return err
	}
	defer mailServer.Close()

	clock := clockwork.NewRealClock()
	variables := map[string]string{
		"DATABASE_URL":    s.DatabaseURL,
		"REDIS_URL":       s.RedisURL,
		"REDIS_NAMESPACE": s.RedisNamespace,
		"HTTP_ADDR":       s.HTTPAddress,
		"JWT_SECRET":      jwtSecret,
		"LTA_ACCOUNT_KEY": s.AccountKey,
		"SMTP_URL":        mailServer.GetURL(),
		"MAIL_FROM":       "Kosong <digest@kosong.test>",
		"PUBLIC_URL":      "http://" + s.HTTPAddress,
	}
	dependencies := control.Dependencies{
		DB:         db,
		Clock:      clock,
		DataSource: s.getDataSource(),
		APIFault:   &control.APIFault{},
		PushSender: &pushfake.Sender{},
		MailServer: mailServer,
	}
	if s.getDataSource() != dataSourceLive {
		source, err := seedHistory(ctx, db, s, clock.Now(), output)
		if err != nil {
			return err
		}
		feedServer, err := ltafake.StartServer(source, clock)
		if err != nil {
			return err
		}
		defer feedServer.Close()
		variables["LTA_BATCH_URL"], variables["LTA_ACCOUNT_KEY"] = feedServer.GetBatchURL(), ltafake.AccountKey
		dependencies.Overrides = &feedServer.Overrides
	}

	application, err := createApplication(ctx, variables, dependencies, output)
	if err != nil {
		return err
	}
	defer application.Close()
	dependencies.Application = application
	// The control address signals readiness, so /chargers needs a current snapshot before it listens.
	if err := application.Poll(ctx); err != nil && !errors.Is(err, collector.ErrNotNewer) {
		return fmt.Errorf("first poll: %w", err)
	}
	controlListener, err := net.Listen("tcp", s.ControlAddress)
	if err != nil {
		return fmt.Errorf("listen on DEV_CONTROL_ADDR: %w", err)
	}
	fmt.Fprintf(output, "API with %s data at http://%s, control API at http://%s\n", s.getDataSource(), application.GetHTTPAddress(), controlListener.Addr())
	return serveRequests(ctx, application, control.NewRouter(dependencies), controlListener)
}

func seedHistory(ctx context.Context, db *gorm.DB, s settings, now time.Time, output io.Writer) (ltafake.Source, error) {
	if s.getDataSource() == dataSourceRecorded {
		newestSnapshot, err := seeding.SeedRecordedHistory(ctx, db, s.SnapshotDirectory, now, output)
		if err != nil {
			return nil, fmt.Errorf("LTA_SNAPSHOT_DIR: %w", err)
		}
		return ltafake.RepeatSnapshot(newestSnapshot), nil
	}
	network, err := seeding.SeedSimulatedHistory(ctx, db, s.ChargerCount, now, output)
	if err != nil {
		return nil, err
	}
	return network.BuildFile, nil
}

func createApplication(ctx context.Context, variables map[string]string, dependencies control.Dependencies, output io.Writer) (*app.App, error) {
	appConfig, err := config.Load(variables, config.RoleAll)
	if err != nil {
		return nil, err
	}
	return app.New(ctx, appConfig, app.Options{
		Logger:     createLogger(output),
		Clock:      dependencies.Clock,
		Middleware: dependencies.APIFault.CreateMiddleware(ctx, dependencies.Clock),
		WrapPushSender: func(next push.Sender) push.Sender {
			dependencies.PushSender.Next = next
			return dependencies.PushSender
		},
	})
}

func serveRequests(ctx context.Context, application *app.App, controlRouter *fiber.App, controlListener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return application.Run(ctx) })
	group.Go(func() error { return controlRouter.Listener(controlListener) })
	// Closing the listener stops the router even if it has not begun to serve, which Shutdown would miss.
	context.AfterFunc(ctx, func() { _ = controlListener.Close() })
	return group.Wait()
}
