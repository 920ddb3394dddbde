package push

import (
	"context"
	"errors"
	"sync/atomic"
	"time"

	"github.com/fasthttp/websocket"
)

const (
	pingInterval          = 30 * time.Second
	writeTimeout          = 10 * time.Second
	closeTimeout          = time.Second
	authenticationTimeout = 10 * time.Second
	maxMessageBytes       = 2048
	maxQueuedMessageCount = 256
	closeUnauthorized     = 4401
)

// ErrUnauthorized is what an Authenticator returns for an access token that identifies no install.
var ErrUnauthorized = errors.New("access token identifies no install")

// Authenticator returns the recipient that accessToken identifies, or ErrUnauthorized.
type Authenticator func(ctx context.Context, accessToken string) (Recipient, error)

// Recipient is an authenticated install.
type Recipient struct {
	PushToken string
	// ListPending returns the install's unacknowledged notifications.
	ListPending func(ctx context.Context) ([]Notification, error)
}

// socket is one client connection. Only the goroutine of ServeSocket writes data frames to it.
type socket struct {
	connection *websocket.Conn
	// pushToken is empty until the client has authenticated.
	pushToken      string
	messages       chan *serverMessage
	accessTokens   chan string
	closeCodes     chan int
	isAwaitingPong atomic.Bool
}

// ServeSocket runs the protocol of GET /websocket until either side closes it. It does not use connection after it returns.
func (h *Hub) ServeSocket(ctx context.Context, connection *websocket.Conn, authenticate Authenticator) {
	s := &socket{
		connection:   connection,
		messages:     make(chan *serverMessage, maxQueuedMessageCount),
		accessTokens: make(chan string, 1),
		closeCodes:   make(chan int, 1),
	}
	if !h.addSocket(s) {
		s.writeCloseFrame(websocket.CloseTryAgainLater)
		return
	}
	defer h.removeSocket(s)

	readerDone := make(chan struct{})
	go func() {
		defer close(readerDone)
		s.readMessages()
		// The code reaches only a client that is still connected, which has therefore broken the protocol.
		s.requestClose(websocket.ClosePolicyViolation)
	}()
	// Deferred so that the reader also stops after a panic: the caller returns the connection to a pool.
	defer func() {
		// Closing a hijacked fasthttp connection does nothing, so only a deadline interrupts the reader.
		_ = connection.NetConn().SetReadDeadline(time.Now().Add(closeTimeout))
		<-readerDone
	}()
	s.writeCloseFrame(h.writeMessages(ctx, s, authenticate))
}

// readMessages reads until the connection fails or the client breaks the protocol.
// The protocol allows one message from the client: authenticate.
func (s *socket) readMessages() {
	s.connection.SetReadLimit(maxMessageBytes)
	s.connection.SetPongHandler(func(string) error {
		s.isAwaitingPong.Store(false)
		return nil
	})
	var message clientMessage
	if err := s.connection.ReadJSON(&message); err != nil || message.Type != typeAuthenticate {
		return
	}
	s.accessTokens <- message.AccessToken
	// NextReader handles control frames, and returns on a second message or on a closed connection.
	_, _, _ = s.connection.NextReader()
}

// writeMessages writes until the socket has to close, and returns the close code.
func (h *Hub) writeMessages(ctx context.Context, s *socket, authenticate Authenticator) (closeCode int) {
	ticker := h.Clock.NewTicker(pingInterval)
	defer ticker.Stop()
	for {
		var err error
		select {
		case closeCode := <-s.closeCodes:
			return closeCode
		case accessToken := <-s.accessTokens:
			err = h.authenticateSocket(ctx, s, accessToken, authenticate)
		case message := <-s.messages:
			err = s.writeMessage(message)
		case <-ticker.Chan():
			err = s.writePing()
		}
		if errors.Is(err, ErrUnauthorized) {
			return closeUnauthorized
		}
		if err != nil {
			return websocket.CloseTryAgainLater
		}
	}
}

func (h *Hub) authenticateSocket(ctx context.Context, s *socket, accessToken string, authenticate Authenticator) error {
	pending, err := h.bindRecipient(ctx, s, accessToken, authenticate)
	if err != nil {
		if !errors.Is(err, ErrUnauthorized) {
			h.Logger.Error("socket authentication failed", "error", err)
		}
		return err
	}
	if err := s.writeMessage(&serverMessage{Type: typeAuthenticated}); err != nil {
		return err
	}
	for _, notification := range pending {
		if err := s.writeMessage(&serverMessage{Type: typeNotification, Notification: &notification}); err != nil {
			return err
		}
	}
	return nil
}

// bindRecipient routes the install's notifications to s, and returns those that are pending already.
func (h *Hub) bindRecipient(ctx context.Context, s *socket, accessToken string, authenticate Authenticator) ([]Notification, error) {
	ctx, cancel := context.WithTimeout(ctx, authenticationTimeout)
	defer cancel()
	recipient, err := authenticate(ctx, accessToken)
	if err != nil {
		return nil, err
	}
	// Binding precedes the read, so that a concurrent notification can arrive twice but cannot be lost.
	h.bindPushToken(s, recipient.PushToken)
	return recipient.ListPending(ctx)
}

// enqueueMessage never blocks: a client that has fallen maxQueuedMessageCount messages behind is disconnected.
func (s *socket) enqueueMessage(message *serverMessage) {
	select {
	case s.messages <- message:
	default:
		s.requestClose(websocket.CloseTryAgainLater)
	}
}

// requestClose never blocks. The first closeCode wins.
func (s *socket) requestClose(closeCode int) {
	select {
	case s.closeCodes <- closeCode:
	default:
	}
}

func (s *socket) writeMessage(message *serverMessage) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.connection.WriteJSON(message)
}

func (s *socket) writePing() error {
	if s.isAwaitingPong.Swap(true) {
		return errors.New("no pong since the previous ping")
	}
	if err := s.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.writeMessage(&serverMessage{Type: typeHeartbeat})
}

// writeCloseFrame ignores failure, because the peer may have disconnected already.
func (s *socket) writeCloseFrame(closeCode int) {
	frame := websocket.FormatCloseMessage(closeCode, "")
	_ = s.connection.WriteControl(websocket.CloseMessage, frame, time.Now().Add(closeTimeout))
}
