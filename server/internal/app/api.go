package app

import (
	"context"
	"fmt"
	"net"
	"time"

	"golang.org/x/sync/errgroup"

	"kosong/internal/device"
	"kosong/internal/digest"
	"kosong/internal/httpapi"
	"kosong/internal/push"
)

// Shorter than the 30 s after which container platforms usually kill a process.
const drainTimeout = 20 * time.Second

// apiService is the api role.
type apiService struct {
	server   *httpapi.Server
	hub      *push.Hub
	listener net.Listener
}

func (a *App) newAPIService(ctx context.Context, digests *digest.Service) (*apiService, error) {
	listener, err := net.Listen("tcp", a.settings.HTTPAddr)
	if err != nil {
		return nil, fmt.Errorf("open HTTP_ADDR: %w", err)
	}
	snapshots := httpapi.NewSnapshotCache(a.db, a.options.Clock, a.options.Logger)
	hub := push.StartHub(ctx, push.HubDependencies{
		Redis:          a.redis,
		RedisNamespace: a.settings.RedisNamespace,
		Clock:          a.options.Clock,
		Logger:         a.options.Logger,
		MaxSocketCount: a.settings.MaxSocketCount,
		OnSnapshot:     snapshots.Refresh,
	})
	service := &apiService{hub: hub, listener: listener}
	service.server, err = httpapi.NewServer(httpapi.Dependencies{
		DB:                   a.db,
		Clock:                a.options.Clock,
		Logger:               a.options.Logger,
		Metrics:              a.metrics,
		Snapshots:            snapshots,
		Tokens:               device.NewTokenIssuer(a.settings.JWTSecret, a.options.Clock),
		Hub:                  hub,
		Digests:              digests,
		TrustedProxies:       a.settings.TrustedProxies,
		MaxSocketsPerAddress: a.settings.MaxSocketsPerAddress,
		Middleware:           a.options.Middleware,
	})
	if err != nil {
		service.close()
		return nil, err
	}
	return service, nil
}

func (s *apiService) run(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return s.server.Serve(s.listener) })
	group.Go(func() error {
		s.server.Snapshots.Watch(ctx)
		return s.drain(ctx)
	})
	return group.Wait()
}

func (s *apiService) drain(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), drainTimeout)
	defer cancel()
	s.hub.Close()
	// Shutdown does not stop a Serve call that starts after it; closing the listener does.
	defer s.listener.Close()
	if err := s.server.Shutdown(ctx); err != nil {
		return fmt.Errorf("drain HTTP requests: %w", err)
	}
	return nil
}

func (s *apiService) close() {
	s.hub.Close()
	// The listener is already closed if the service has run.
	_ = s.listener.Close()
}
