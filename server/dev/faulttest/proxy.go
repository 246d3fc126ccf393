package faulttest

import (
	"io"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards loopback connections to a service, and can simulate that service's outage.
type Proxy struct {
	listener net.Listener

	mutex       sync.Mutex
	target      endpoint
	isDown      bool
	connections []net.Conn
}

// endpoint holds the arguments of net.Dial.
type endpoint struct{ network, address string }

func startProxy(t *testing.T, target endpoint) *Proxy {
	proxy := &Proxy{listener: listenOnLoopback(t), target: target}
	t.Cleanup(proxy.StartOutage)
	go proxy.acceptConnections()
	return proxy
}

func listenOnLoopback(t *testing.T) net.Listener {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}

// StartOutage drops the open connections, and every new one until EndOutage.
func (p *Proxy) StartOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.isDown, p.connections = true, nil
}

// EndOutage forwards new connections again.
func (p *Proxy) EndOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = false
}

func (p *Proxy) setTarget(target endpoint) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.target = target
}

func (p *Proxy) getAddress() string {
	return p.listener.Addr().String()
}

func (p *Proxy) acceptConnections() {
	for {
		client, err := p.listener.Accept()
		if err != nil {
			return
		}
		if err := p.forwardConnection(client); err != nil {
			_ = client.Close()
		}
	}
}

func (p *Proxy) forwardConnection(client net.Conn) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isDown {
		return net.ErrClosed
	}
	upstream, err := net.Dial(p.target.network, p.target.address)
	if err != nil {
		return err
	}
	p.connections = append(p.connections, client, upstream)
	go copyAndClose(client, upstream)
	go copyAndClose(upstream, client)
	return nil
}

func copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	_ = destination.Close()
}
