package httpapi

import (
	"context"
	"runtime/debug"

	"github.com/gofiber/contrib/websocket"
	"github.com/gofiber/fiber/v2"

	"kosong/internal/alert"
	"kosong/internal/httpapi/oapi"
	"kosong/internal/push"
)

// OpenWebSocket upgrades the connection and passes it to the hub.
// Any origin may connect, because the socket authenticates by a token in a message and not by a cookie.
func (s *Server) OpenWebSocket(c *fiber.Ctx) error {
	if err := s.Hub.CheckCapacity(); err != nil {
		return newError(fiber.StatusServiceUnavailable, oapi.ErrorCodeUnavailable, "%s", err)
	}
	address := s.getClientAddress(c)
	if s.socketCounter.getCount(address) >= s.MaxSocketsPerAddress {
		return newError(fiber.StatusTooManyRequests, oapi.ErrorCodeRateLimited, "the limit of %d open sockets per address is reached", s.MaxSocketsPerAddress)
	}
	// The request's context ends when this handler returns, which is before the socket starts.
	ctx := context.WithoutCancel(c.UserContext())
	serveSocket := func(connection *websocket.Conn) {
		// Counted after the upgrade, because a failed upgrade runs no code that could release the count.
		s.socketCounter.addCount(address, 1)
		defer s.socketCounter.addCount(address, -1)
		s.Hub.ServeSocket(ctx, connection.Conn, s.authenticateSocket)
	}
	return websocket.New(serveSocket, websocket.Config{RecoverHandler: s.recoverSocketPanic})(c)
}

func (s *Server) authenticateSocket(ctx context.Context, accessToken string) (push.Recipient, error) {
	install, err := s.getInstall(ctx, accessToken)
	if isUnauthorized(err) {
		return push.Recipient{}, push.ErrUnauthorized
	}
	if err != nil {
		return push.Recipient{}, err
	}
	listPending := func(ctx context.Context) ([]push.Notification, error) {
		return alert.ListPendingNotifications(ctx, s.DB, install.InstallID, s.Clock.Now())
	}
	return push.Recipient{PushToken: install.PushToken, ListPending: listPending}, nil
}

// recoverSocketPanic replaces the library's handler, which sends the panic value to the client.
func (s *Server) recoverSocketPanic(*websocket.Conn) {
	if recover() != nil {
		s.Logger.Error("socket handler panicked", "stack", string(debug.Stack()))
	}
}
