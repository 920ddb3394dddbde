package testenv

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards TCP connections, so that a test can make a shared server unreachable without stopping it.
type Proxy struct {
	// URL is the target's URL with the proxy's address.
	URL string

	targetAddress string
	// ctx ends with the test.
	ctx   context.Context
	group atomic.Pointer[connectionGroup]
}

// connectionGroup holds the state of the connections accepted since one call of Enable.
type connectionGroup struct {
	ctx              context.Context
	closeConnections context.CancelFunc
	isStalled        atomic.Bool
}

// StartProxy starts a proxy on loopback for the host and port of targetURL.
func StartProxy(t testing.TB, targetURL string) *Proxy {
	t.Helper()
	location, err := url.Parse(targetURL)
	require.NoError(t, err)
	require.NotEmpty(t, location.Port(), "targetURL must have a host and a port")
	listener := Listen(t)
	ctx, cancel := context.WithCancel(context.Background())
	t.Cleanup(cancel)
	proxy := &Proxy{targetAddress: location.Host, ctx: ctx}
	location.Host = listener.Addr().String()
	proxy.URL = location.String()
	proxy.Enable()

	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(client)
		}
	}()
	return proxy
}

// Disable closes the open connections, and closes new ones until Enable is called.
func (p *Proxy) Disable() {
	p.group.Load().closeConnections()
}

// Stall discards the data of the open connections, and of new ones until Enable is called, without closing them.
func (p *Proxy) Stall() {
	p.group.Load().isStalled.Store(true)
}

// Enable makes the proxy forward new connections. Stalled connections stay stalled, as after a failover.
func (p *Proxy) Enable() {
	group := &connectionGroup{}
	group.ctx, group.closeConnections = context.WithCancel(p.ctx)
	p.group.Store(group)
}

func (p *Proxy) forwardConnection(client net.Conn) {
	defer client.Close()
	group := p.group.Load()
	ctx, cancel := context.WithCancel(group.ctx)
	defer cancel()

	target, err := new(net.Dialer).DialContext(ctx, "tcp", p.targetAddress)
	if err != nil {
		return
	}
	defer target.Close()
	copyStream := func(destination, source net.Conn) {
		defer cancel()
		_, _ = io.Copy(groupWriter{group, destination}, source)
	}
	go copyStream(target, client)
	go copyStream(client, target)
	<-ctx.Done()
}

// groupWriter checks the group at each write, so that no byte passes after Disable or Stall returns.
type groupWriter struct {
	group  *connectionGroup
	writer io.Writer
}

func (w groupWriter) Write(data []byte) (int, error) {
	if err := w.group.ctx.Err(); err != nil {
		return 0, err
	}
	if w.group.isStalled.Load() {
		return len(data), nil
	}
	return w.writer.Write(data)
}
