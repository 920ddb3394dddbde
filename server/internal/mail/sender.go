// Package mail sends email over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const sendTimeout = 8 * time.Second

// ErrRejected reports that the SMTP server permanently rejected the recipient. Any other send error is retryable.
var ErrRejected = errors.New("SMTP server rejected the recipient")

// Message is one email with a text and an HTML alternative.
type Message struct {
	To      string
	Subject string
	Text    string
	HTML    string
	// UnsubscribeURL accepts the one-click POST of RFC 8058.
	UnsubscribeURL string
}

// Sender sends each message over a new SMTP connection. It is safe for concurrent use.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender validates its arguments and does not connect. smtpURL is smtp://[user:password@]host[:port], which
// requires STARTTLS unless the host is a loopback address, or smtps://... for implicit TLS.
func NewSender(smtpURL, from string) (*Sender, error) {
	if _, err := netmail.ParseAddress(from); err != nil {
		return nil, fmt.Errorf("parse sender address %q: %w", from, err)
	}
	// The parse error is dropped because it would contain the password.
	server, err := url.Parse(smtpURL)
	if err != nil || (server.Scheme != "smtp" && server.Scheme != "smtps") || server.Hostname() == "" {
		return nil, errors.New("SMTP URL must have the form smtp[s]://[user:password@]host[:port]")
	}
	options, err := buildClientOptions(server)
	if err != nil {
		return nil, err
	}
	client, err := gomail.NewClient(server.Hostname(), options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Sender{client: client, from: from}, nil
}

func buildClientOptions(server *url.URL) ([]gomail.Option, error) {
	options := []gomail.Option{gomail.WithTimeout(sendTimeout)}
	port := gomail.DefaultPortTLS
	switch {
	case server.Scheme == "smtps":
		options = append(options, gomail.WithSSL())
		port = gomail.DefaultPortSSL
	case server.Hostname() == "localhost" || net.ParseIP(server.Hostname()).IsLoopback():
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if server.Port() != "" {
		var err error
		if port, err = strconv.Atoi(server.Port()); err != nil {
			return nil, fmt.Errorf("parse SMTP port: %w", err)
		}
	}
	if password, hasPassword := server.User.Password(); hasPassword {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(server.User.Username()),
			gomail.WithPassword(password),
		)
	}
	return append(options, gomail.WithPort(port)), nil
}

// Send delivers message to the SMTP server. Its errors do not contain the recipient's address, so they can be logged.
func (s *Sender) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := email.From(s.from); err != nil {
		return fmt.Errorf("set sender address: %w", err)
	}
	if email.To(message.To) != nil {
		return ErrRejected
	}
	email.Subject(message.Subject)
	email.SetGenHeader(gomail.HeaderListUnsubscribe, "<"+message.UnsubscribeURL+">")
	email.SetGenHeader(gomail.HeaderListUnsubscribePost, "List-Unsubscribe=One-Click")
	email.SetBodyString(gomail.TypeTextPlain, message.Text)
	email.AddAlternativeString(gomail.TypeTextHTML, message.HTML)

	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	err := s.client.DialAndSendWithContext(ctx, email)
	// A failure to end the session does not undo an accepted message, and a retry would duplicate it.
	if err == nil || email.IsDelivered() {
		return nil
	}
	// The text of a SendError lists the recipients.
	if sendErr, ok := errors.AsType[*gomail.SendError](err); ok {
		if sendErr.Reason == gomail.ErrSMTPRcptTo && sendErr.ErrorCode() >= 500 {
			return ErrRejected
		}
		return fmt.Errorf("SMTP failure while %s, reply code %d", sendErr.Reason, sendErr.ErrorCode())
	}
	return fmt.Errorf("open SMTP session: %w", err)
}
