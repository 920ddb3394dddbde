// Package mailfake provides an SMTP server that records mail, for tests and the dev server.
// The production binary does not import it.
package mailfake

import (
	"errors"
	"fmt"
	"io"
	"mime"
	"mime/multipart"
	"net"
	"net/mail"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
)

// Message is a received email with its subject and parts decoded.
type Message struct {
	To      string      `json:"to"`
	Subject string      `json:"subject"`
	Text    string      `json:"text"`
	HTML    string      `json:"html"`
	Header  mail.Header `json:"-"`
}

// Server accepts multipart mail on a loopback port and forwards none.
type Server struct {
	listener net.Listener

	mutex         sync.Mutex
	messages      []Message
	rejectionCode int
}

// StartServer listens on a free loopback port until Close.
func StartServer() (*Server, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	server := &Server{listener: listener}
	backend := smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{server: server}, nil })
	// Serve fails only when Close closes the listener.
	go func() { _ = smtp.NewServer(backend).Serve(listener) }()
	return server, nil
}

// GetURL returns the address in the form that mail.NewSender takes.
func (s *Server) GetURL() string {
	return "smtp://" + s.listener.Addr().String()
}

// GetMessages returns the received messages in order. The result is never nil.
func (s *Server) GetMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return append([]Message{}, s.messages...)
}

// SetRejectionCode makes the server answer each recipient with that SMTP reply code; 0 accepts again.
func (s *Server) SetRejectionCode(code int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.rejectionCode = code
}

// Close stops accepting connections.
func (s *Server) Close() error {
	return s.listener.Close()
}

type session struct {
	server    *Server
	recipient string
}

func (*session) Reset()                               {}
func (*session) Logout() error                        { return nil }
func (*session) Mail(string, *smtp.MailOptions) error { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	if s.server.rejectionCode != 0 {
		return &smtp.SMTPError{Code: s.server.rejectionCode, Message: "cannot deliver to " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(content io.Reader) error {
	message, err := parseMessage(content)
	if err != nil {
		return fmt.Errorf("parse message: %w", err)
	}
	message.To = s.recipient
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages, message)
	return nil
}

func parseMessage(content io.Reader) (Message, error) {
	email, err := mail.ReadMessage(content)
	if err != nil {
		return Message{}, err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(email.Header.Get("Subject"))
	if err != nil {
		return Message{}, err
	}
	_, parameters, err := mime.ParseMediaType(email.Header.Get("Content-Type"))
	if err != nil {
		return Message{}, err
	}
	message := Message{Subject: subject, Header: email.Header}
	parts := multipart.NewReader(email.Body, parameters["boundary"])
	for {
		part, err := parts.NextPart()
		if errors.Is(err, io.EOF) {
			return message, nil
		}
		if err != nil {
			return Message{}, err
		}
		body, err := io.ReadAll(part)
		if err != nil {
			return Message{}, err
		}
		if strings.HasPrefix(part.Header.Get("Content-Type"), "text/html") {
			message.HTML = string(body)
		} else {
			message.Text = string(body)
		}
	}
}
