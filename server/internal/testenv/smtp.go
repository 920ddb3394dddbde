package testenv

import (
	"testing"

	"github.com/stretchr/testify/require"

	"kosong/internal/mail/mailfake"
)

// StartSMTPServer starts a recording SMTP server on loopback that stops when the test ends.
func StartSMTPServer(t testing.TB) *mailfake.Server {
	t.Helper()
	server, err := mailfake.StartServer()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, server.Close()) })
	return server
}
