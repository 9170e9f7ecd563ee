package testutil

import (
	"context"
	"net"
	"sync"

	"github.com/gorilla/websocket"
)

// PipeListener is an in-memory net.Listener. Its connections follow the virtual clock of
// testing/synctest, so a test of a timeout does not wait for it.
type PipeListener struct {
	connections chan net.Conn
	closed      chan struct{}
	closeOnce   sync.Once
}

// NewPipeListener must be called inside the synctest bubble that uses the listener.
func NewPipeListener() *PipeListener {
	return &PipeListener{connections: make(chan net.Conn), closed: make(chan struct{})}
}

// Dial returns the client end of a connection once it is accepted.
func (l *PipeListener) Dial() net.Conn {
	client, server := net.Pipe()
	l.connections <- server
	return client
}

// DialSocket opens a WebSocket to the events endpoint and sends nothing.
func (l *PipeListener) DialSocket() (*websocket.Conn, error) {
	dialer := websocket.Dialer{NetDialContext: func(context.Context, string, string) (net.Conn, error) { return l.Dial(), nil }}
	conn, _, err := dialer.Dial(FormatEventsURL("http://localhost"), nil)
	return conn, err
}

// Accept implements net.Listener.
func (l *PipeListener) Accept() (net.Conn, error) {
	select {
	case conn := <-l.connections:
		return conn, nil
	case <-l.closed:
		return nil, net.ErrClosed
	}
}

// Close implements net.Listener.
func (l *PipeListener) Close() error {
	l.closeOnce.Do(func() { close(l.closed) })
	return nil
}

// Addr implements net.Listener.
func (l *PipeListener) Addr() net.Addr {
	return &net.UnixAddr{Name: "pipe"}
}
