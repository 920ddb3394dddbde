package testenv

import (
	"net"
	"testing"

	"github.com/stretchr/testify/require"
)

// Listen opens a free loopback port until the test ends.
func Listen(t testing.TB) net.Listener {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}

// FindFreeAddress returns a loopback host:port for a server that opens its own listener.
func FindFreeAddress(t testing.TB) string {
	t.Helper()
	listener := Listen(t)
	require.NoError(t, listener.Close())
	return listener.Addr().String()
}

// IsListening reports whether a server accepts TCP connections at address.
func IsListening(address string) bool {
	connection, err := net.Dial("tcp", address)
	return err == nil && connection.Close() == nil
}
