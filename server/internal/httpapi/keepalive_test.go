package httpapi

import (
	"net/http"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gorilla/websocket"

	"doseday/server/internal/dev/testutil"
)

// openStream returns the client end of streamChanges, on the virtual clock of a synctest bubble.
func openStream(t *testing.T, changes <-chan struct{}) *websocket.Conn {
	t.Helper()
	server := &http.Server{Handler: http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if conn, err := upgrader.Upgrade(w, r, nil); err == nil {
			defer conn.Close()
			streamChanges(conn, changes)
		}
	})}
	listener := testutil.NewPipeListener()
	go server.Serve(listener)
	t.Cleanup(func() { server.Close() })
	conn, err := listener.DialSocket()
	testutil.RequireNoError(t, err)
	t.Cleanup(func() { conn.Close() })
	testutil.RequireEvent(t, conn, "ready")
	return conn
}

func TestSocketThatAnswersPingsStaysOpen(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		changes := make(chan struct{}, 1)
		conn := openStream(t, changes)

		time.AfterFunc(time.Hour+time.Second, func() { changes <- struct{}{} })

		testutil.RequireEvent(t, conn, "changed")
	})
}

func TestSocketThatAnswersNoPingIsClosed(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		conn := openStream(t, nil)
		conn.SetPingHandler(func(string) error { return nil })
		startedAt := time.Now()

		testutil.RequireCloseCode(t, conn, websocket.CloseAbnormalClosure)

		testutil.RequireEqual(t, time.Since(startedAt), socketPongTimeout)
	})
}

func TestSocketThatReadsNoFrameIsClosed(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		changes := make(chan struct{}, 1)
		conn := openStream(t, changes)

		changes <- struct{}{}
		time.Sleep(socketWriteTimeout + time.Second)

		testutil.RequireCloseCode(t, conn, websocket.CloseAbnormalClosure)
	})
}
