// Package httpapi serves the routes of api/openapi.yaml.
package httpapi

import (
	"context"
	"log/slog"
	"net"
	"net/netip"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v2"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kosong/api"
	"kosong/internal/device"
	"kosong/internal/digest"
	"kosong/internal/forecast"
	"kosong/internal/httpapi/oapi"
	"kosong/internal/metrics"
	"kosong/internal/push"
)

const (
	maxBodySize  = 16 << 10
	readTimeout  = 10 * time.Second
	writeTimeout = 60 * time.Second
	// Longer than the 60 s of common load balancers, which would otherwise reuse a closing connection.
	idleTimeout = 75 * time.Second
	// The most frequent response, /live-status, then takes one system call instead of two.
	writeBufferSize = 32 << 10
)

// Dependencies holds what the handlers need.
type Dependencies struct {
	DB        *gorm.DB
	Clock     clockwork.Clock
	Logger    *slog.Logger
	Metrics   *metrics.Metrics
	Snapshots *SnapshotCache
	Tokens    *device.TokenIssuer
	Hub       *push.Hub
	Digests   *digest.Service
	// TrustedProxies are the only peers whose X-Forwarded-For header is read.
	TrustedProxies []netip.Prefix
	// MaxSocketsPerAddress stops one client from taking all of the hub's sockets.
	MaxSocketsPerAddress int
	// Middleware, if not nil, runs before every route.
	Middleware fiber.Handler
}

// Server implements oapi.ServerInterface.
type Server struct {
	Dependencies
	router        *fiber.App
	socketCounter socketCounter
	schemas       openapi3.Schemas
	nationalCache forecast.NationalCache
}

// NewServer builds the router.
func NewServer(dependencies Dependencies) (*Server, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	s := &Server{Dependencies: dependencies, schemas: contract.Components.Schemas}
	s.router = fiber.New(fiber.Config{
		// Without Immutable, fasthttp reuses the memory of request strings after the handler returns.
		Immutable:                    true,
		DisableStartupMessage:        true,
		DisablePreParseMultipartForm: true,
		BodyLimit:                    maxBodySize,
		ReadTimeout:                  readTimeout,
		WriteTimeout:                 writeTimeout,
		IdleTimeout:                  idleTimeout,
		WriteBufferSize:              writeBufferSize,
		ErrorHandler:                 s.sendError,
	})
	s.useMiddleware()
	oapi.RegisterHandlers(s.router, s)
	return s, nil
}

// Serve accepts connections on listener until Shutdown is called.
func (s *Server) Serve(listener net.Listener) error {
	return s.router.Listener(listener)
}

// Shutdown stops accepting connections and waits for the requests in progress, or until ctx ends.
func (s *Server) Shutdown(ctx context.Context) error {
	return s.router.ShutdownWithContext(ctx)
}
