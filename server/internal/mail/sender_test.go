package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/mail"
	"kosong/internal/mail/mailfake"
	"kosong/internal/testenv"
)

const from = "Kosong <digest@kosong.example>"

var message = mail.Message{
	To:             "driver@example.com",
	Subject:        "$0.600 → $0.650",
	Text:           "Text → part",
	HTML:           "<p>HTML → part</p>",
	UnsubscribeURL: "https://api.kosong.example/digest/unsubscribe?token=7d9c2f0e-3b1a-4c5d-8e6f-0a1b2c3d4e5f",
}

func startSender(t *testing.T) (*mail.Sender, *mailfake.Server) {
	t.Helper()
	server := testenv.StartSMTPServer(t)
	sender, err := mail.NewSender(server.GetURL(), from)
	require.NoError(t, err)
	return sender, server
}

func TestSendDeliversTextAndHTML(t *testing.T) {
	sender, server := startSender(t)

	require.NoError(t, sender.Send(t.Context(), message))

	received := server.GetMessages()
	require.Len(t, received, 1)
	received[0].Header = nil
	assert.Equal(t, mailfake.Message{To: message.To, Subject: message.Subject, Text: message.Text, HTML: message.HTML}, received[0])
}

func TestSendSetsTheOneClickUnsubscribeHeaders(t *testing.T) {
	sender, server := startSender(t)

	require.NoError(t, sender.Send(t.Context(), message))

	header := server.GetMessages()[0].Header
	assert.Equal(t, "<"+message.UnsubscribeURL+">", header.Get("List-Unsubscribe"))
	assert.Equal(t, "List-Unsubscribe=One-Click", header.Get("List-Unsubscribe-Post"))
}

func TestLineBreakInTheSubjectAddsNoHeader(t *testing.T) {
	sender, server := startSender(t)
	multiline := message
	multiline.Subject = "Digest\r\nBcc: other@example.com"

	require.NoError(t, sender.Send(t.Context(), multiline))

	assert.Empty(t, server.GetMessages()[0].Header.Get("Bcc"))
}

func TestPermanentRejectionIsErrRejected(t *testing.T) {
	sender, server := startSender(t)
	server.SetRejectionCode(550)

	require.ErrorIs(t, sender.Send(t.Context(), message), mail.ErrRejected)
}

func TestTemporaryFailureIsRetryableAndOmitsTheAddress(t *testing.T) {
	sender, server := startSender(t)
	server.SetRejectionCode(451)

	err := sender.Send(t.Context(), message)

	require.ErrorContains(t, err, "reply code 451")
	require.NotErrorIs(t, err, mail.ErrRejected)
	assert.NotContains(t, err.Error(), message.To)
}

func TestNewSenderRefusesAnInvalidURLWithoutRevealingThePassword(t *testing.T) {
	for _, smtpURL := range []string{"", "http://user:hunter2@mail.example", "smtp://user:hunter2@", "smtp://user:hunter2@mail.example:port", "smtp://user:hunter2@mail.example:70000"} {
		_, err := mail.NewSender(smtpURL, from)

		require.Error(t, err, smtpURL)
		assert.NotContains(t, err.Error(), "hunter2")
	}
}

func TestNewSenderRefusesAnInvalidSenderAddress(t *testing.T) {
	_, err := mail.NewSender("smtps://mail.example", "Kosong")

	require.ErrorContains(t, err, `sender address "Kosong"`)
}
