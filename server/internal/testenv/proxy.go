package testenv

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards TCP connections, so that a test can make a shared server unreachable without stopping it.
type Proxy struct {
	// URL is the target's URL with the proxy's address.
	URL string

	targetAddress string
	mutex         sync.Mutex
	// connectionsContext ends when the proxy is disabled.
	connectionsContext context.Context
	closeConnections   context.CancelFunc
}

// StartProxy starts a proxy on loopback for the host and port of targetURL.
func StartProxy(t testing.TB, targetURL string) *Proxy {
	t.Helper()
	location, err := url.Parse(targetURL)
	require.NoError(t, err)
	require.NotEmpty(t, location.Port(), "targetURL must have a host and a port")
	listener := Listen(t)
	proxy := &Proxy{targetAddress: location.Host}
	location.Host = listener.Addr().String()
	proxy.URL = location.String()
	proxy.Enable()
	t.Cleanup(proxy.Disable)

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
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.closeConnections()
}

// Enable makes a disabled proxy forward new connections.
func (p *Proxy) Enable() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connectionsContext, p.closeConnections = context.WithCancel(context.Background())
}

func (p *Proxy) forwardConnection(client net.Conn) {
	defer client.Close()
	p.mutex.Lock()
	ctx, cancel := context.WithCancel(p.connectionsContext)
	p.mutex.Unlock()
	defer cancel()

	target, err := new(net.Dialer).DialContext(ctx, "tcp", p.targetAddress)
	if err != nil {
		return
	}
	defer target.Close()
	copyStream := func(destination, source net.Conn) {
		defer cancel()
		_, _ = io.Copy(contextWriter{ctx, destination}, source)
	}
	go copyStream(target, client)
	go copyStream(client, target)
	<-ctx.Done()
}

// contextWriter fails as soon as ctx ends, so that no byte passes after Disable returns.
type contextWriter struct {
	ctx    context.Context
	writer io.Writer
}

func (w contextWriter) Write(data []byte) (int, error) {
	if err := w.ctx.Err(); err != nil {
		return 0, err
	}
	return w.writer.Write(data)
}
