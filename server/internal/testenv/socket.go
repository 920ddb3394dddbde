package testenv

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"

	"kosong/internal/httpapi/oapi"
)

// Socket is a client of GET /websocket. It answers pings only while it reads.
type Socket struct {
	*websocket.Conn
	t testing.TB
}

// DialSocket opens a socket to the API at baseURL and closes it when the test ends.
func DialSocket(t testing.TB, baseURL string) *Socket {
	t.Helper()
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), "ws"+strings.TrimPrefix(baseURL, "http")+"/websocket", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	return &Socket{Conn: connection, t: t}
}

// SendAccessToken sends the authenticate message.
func (s *Socket) SendAccessToken(accessToken string) {
	s.t.Helper()
	require.NoError(s.t, s.WriteJSON(oapi.ClientMessage{Type: "authenticate", AccessToken: accessToken}))
}

// Authenticate sends accessToken and requires that the server accepts it.
func (s *Socket) Authenticate(accessToken string) {
	s.t.Helper()
	s.SendAccessToken(accessToken)
	message := s.ReadMessage()
	// Every socket gets announcements, so that of an earlier poll can precede the reply.
	for message.Type == oapi.ServerMessageTypeSnapshot {
		message = s.ReadMessage()
	}
	require.EqualValues(s.t, "authenticated", message.Type)
}

// ReadMessage returns the next message, which must match the ServerMessage schema of openapi.yaml.
func (s *Socket) ReadMessage() oapi.ServerMessage {
	s.t.Helper()
	frame, err := s.readFrame()
	require.NoError(s.t, err)
	contract, err := loadContract()
	require.NoError(s.t, err)
	var document any
	require.NoError(s.t, json.Unmarshal(frame, &document))
	require.NoError(s.t, contract.Components.Schemas["ServerMessage"].Value.VisitJSON(document))
	var message oapi.ServerMessage
	require.NoError(s.t, json.Unmarshal(frame, &message))
	return message
}

// WaitForClose discards messages until the server closes the socket, and returns the close code.
func (s *Socket) WaitForClose() int {
	s.t.Helper()
	for {
		if _, err := s.readFrame(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(s.t, err, &closeError)
			return closeError.Code
		}
	}
}

func (s *Socket) readFrame() ([]byte, error) {
	if err := s.SetReadDeadline(time.Now().Add(WaitTimeout)); err != nil {
		return nil, err
	}
	_, frame, err := s.Conn.ReadMessage()
	return frame, err
}

// OpenSocket connects and waits until the server has accepted accessToken.
func (c *APIClient) OpenSocket(accessToken string) *Socket {
	c.t.Helper()
	socket := DialSocket(c.t, c.BaseURL)
	socket.Authenticate(accessToken)
	return socket
}

// WaitForMessage returns the next message of messageType, and discards those before it.
func (s *Socket) WaitForMessage(messageType oapi.ServerMessageType) oapi.ServerMessage {
	s.t.Helper()
	for {
		if message := s.ReadMessage(); message.Type == messageType {
			return message
		}
	}
}
