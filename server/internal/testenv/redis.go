package testenv

import (
	"net"
	"os/exec"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// Redis is a redis-server process that belongs to one test, which may flush or stop it.
type Redis struct {
	URL    string
	Client *redis.Client

	t       testing.TB
	address string
	process *exec.Cmd
}

// StartRedis starts redis-server on a free loopback port and stops it when the test ends.
func StartRedis(t testing.TB) *Redis {
	t.Helper()
	address := FindFreeAddress(t)
	server := &Redis{URL: "redis://" + address, Client: redis.NewClient(&redis.Options{Addr: address}), t: t, address: address}
	t.Cleanup(func() {
		_ = server.Client.Close()
		server.Stop()
	})
	server.Start()
	return server
}

// Start starts a stopped server on the same port, with no data.
func (r *Redis) Start() {
	r.t.Helper()
	host, port, err := net.SplitHostPort(r.address)
	require.NoError(r.t, err)
	process := exec.Command("redis-server", "--bind", host, "--port", port, "--save", "", "--dir", r.t.TempDir())
	require.NoError(r.t, process.Start(), "redis-server must be on PATH")
	r.process = process
	WaitUntil(r.t, "redis-server accepts connections", func() bool { return IsListening(r.address) })
}

// Stop kills the server. It does nothing if the server is stopped.
func (r *Redis) Stop() {
	if r.process == nil {
		return
	}
	_ = r.process.Process.Kill()
	_ = r.process.Wait()
	r.process = nil
}
