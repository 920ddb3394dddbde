// Package ltafake serves feed files on loopback through LTA's two-step download.
package ltafake

import (
	"encoding/json"
	"fmt"
	"net"
	"net/http"
	"time"

	"github.com/jonboulle/clockwork"

	"kosong/internal/lta"
)

// AccountKey is the only key that the server accepts.
const AccountKey = "dev-account-key"

const (
	batchPath = "/ltaodataservice/EVCBatch"
	filePath  = "/ev-batch.json"
)

// Source returns the file for the given time. The server modifies the result.
type Source func(at time.Time) lta.File

// Server dates each file at the current second, where LTA uses the five-minute mark, so that a poll on demand
// gets a newer file.
type Server struct {
	Overrides Overrides

	source     Source
	clock      clockwork.Clock
	baseURL    string
	httpServer *http.Server
}

// StartServer listens on a free loopback port until Close is called.
func StartServer(source Source, clock clockwork.Clock) (*Server, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("start the fake LTA server: %w", err)
	}
	s := &Server{source: source, clock: clock, baseURL: "http://" + listener.Addr().String()}
	router := http.NewServeMux()
	router.HandleFunc("GET "+batchPath, s.sendLink)
	router.HandleFunc("GET "+filePath, s.sendFile)
	s.httpServer = &http.Server{Handler: router}
	// A failure of Serve surfaces as a failed poll.
	go func() { _ = s.httpServer.Serve(listener) }()
	return s, nil
}

// GetBatchURL returns the endpoint for lta.NewClient.
func (s *Server) GetBatchURL() string {
	return s.baseURL + batchPath
}

// Close stops the server.
func (s *Server) Close() error {
	return s.httpServer.Close()
}

func (s *Server) sendLink(writer http.ResponseWriter, request *http.Request) {
	if request.Header.Get("AccountKey") != AccountKey {
		writer.WriteHeader(http.StatusUnauthorized)
		return
	}
	sendJSON(writer, lta.BatchResponse{Value: []lta.BatchLink{{Link: s.baseURL + filePath}}})
}

func (s *Server) sendFile(writer http.ResponseWriter, _ *http.Request) {
	file := s.source(s.clock.Now().Truncate(time.Second))
	s.Overrides.applyToFile(file)
	sendJSON(writer, file)
}

func sendJSON(writer http.ResponseWriter, value any) {
	writer.Header().Set("Content-Type", "application/json")
	// Encoding fails only when the client has disconnected.
	_ = json.NewEncoder(writer).Encode(value)
}
