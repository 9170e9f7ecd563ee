package httpapi

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"doseday/server/internal/storage"
)

const (
	socketAuthTimeout  = 10 * time.Second
	socketWriteTimeout = 10 * time.Second
	socketPingInterval = 30 * time.Second
	socketPongTimeout  = 75 * time.Second
	socketRetryAfter   = 30 * time.Second
	maxFrameBytes      = 256
	// closeCodeBase plus an HTTP status is the close code for that status.
	closeCodeBase = 4000

	readyFrame   = `{"type":"ready"}`
	changedFrame = `{"type":"changed"}`
)

var upgrader = websocket.Upgrader{
	HandshakeTimeout: socketWriteTimeout,
	// The store key authenticates a socket and no cookie does, so the origin grants nothing.
	CheckOrigin: func(*http.Request) bool { return true },
	// handleEvents returns the error, which is then written as a problem.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

func (a *API) handleEvents(w http.ResponseWriter, r *http.Request) (int, error) {
	if !a.totalSockets.TryAcquire(struct{}{}) {
		return 0, newRateLimitProblem(socketRetryAfter, a.limits.MaxSockets, "sockets")
	}
	defer a.totalSockets.Release(struct{}{})
	network := resolveClientNetwork(r, a.trustedProxies)
	if !a.socketsByAddress.TryAcquire(network) {
		return 0, newRateLimitProblem(socketRetryAfter, a.limits.MaxSocketsPerAddress, "sockets per address")
	}
	defer a.socketsByAddress.Release(network)

	a.openSockets.Add(1)
	defer a.openSockets.Done()
	conn, err := upgrader.Upgrade(w, r, nil)
	if handshakeErr, ok := errors.AsType[websocket.HandshakeError](err); ok {
		return 0, newProblem(http.StatusBadRequest, "invalid_request", "%v", handshakeErr)
	}
	if err == nil {
		a.serveSocket(conn)
	}
	return http.StatusSwitchingProtocols, nil
}

func (a *API) serveSocket(conn *websocket.Conn) {
	defer conn.Close()
	// At shutdown, closing conn unblocks whichever read or write is in progress.
	stop := context.AfterFunc(a.socketCtx, func() { closeSocket(conn, websocket.CloseGoingAway, "shutdown") })
	defer stop()

	conn.SetReadLimit(maxFrameBytes)
	if err := a.subscribeSocket(conn); err != nil {
		problem := convertToProblem(err)
		closeCode := closeCodeBase + problem.Status
		if problem.Status == http.StatusServiceUnavailable {
			closeCode = websocket.CloseTryAgainLater
			a.logger.Error("socket subscription failed", "error", err)
		}
		closeSocket(conn, closeCode, problem.Code)
	}
}

// subscribeSocket returns an error if it refuses the subscription, and nil once the connection ends.
func (a *API) subscribeSocket(conn *websocket.Conn) error {
	_ = conn.SetReadDeadline(time.Now().Add(socketAuthTimeout)) // On a closed conn the read fails too.
	_, frame, err := conn.ReadMessage()
	if err != nil {
		return storage.ErrMalformedKey
	}
	key, err := a.authenticateKey(string(frame))
	if err != nil {
		return err
	}
	if !a.socketsByKey.TryAcquire(key) {
		return newRateLimitProblem(socketRetryAfter, a.limits.MaxSocketsPerKey, "sockets per key")
	}
	defer a.socketsByKey.Release(key)

	// Subscribing precedes the check, so a deletion between the two is not missed.
	changes, unsubscribe := a.feed.Subscribe(key)
	defer unsubscribe()
	ctx, cancel := context.WithTimeout(a.socketCtx, a.databaseTimeout)
	defer cancel()
	if err := a.database.CheckStore(ctx, key); err != nil {
		return err
	}
	streamChanges(conn, changes)
	return nil
}

// streamChanges writes a frame for each value of changes until the connection ends.
func streamChanges(conn *websocket.Conn, changes <-chan struct{}) {
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		discardFrames(conn)
	}()
	pingTicker := time.NewTicker(socketPingInterval)
	defer pingTicker.Stop()

	for err := writeFrame(conn, websocket.TextMessage, readyFrame); err == nil; {
		select {
		case <-changes:
			err = writeFrame(conn, websocket.TextMessage, changedFrame)
		case <-pingTicker.C:
			err = writeFrame(conn, websocket.PingMessage, "")
		case <-disconnected:
			return
		}
	}
}

// discardFrames reads, which processes control frames, until the peer closes or stops answering pings.
func discardFrames(conn *websocket.Conn) {
	extendDeadline := func(string) error { return conn.SetReadDeadline(time.Now().Add(socketPongTimeout)) }
	conn.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = conn.ReadMessage()
	}
}

func writeFrame(conn *websocket.Conn, messageType int, text string) error {
	if err := conn.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return conn.WriteMessage(messageType, []byte(text))
}

// closeSocket sends a close frame if the peer is still connected, and closes conn.
func closeSocket(conn *websocket.Conn, code int, reason string) {
	_ = conn.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, reason), time.Now().Add(time.Second))
	conn.Close()
}
