package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"

	"doseday/server/internal/dev/testutil"
)

func TestPushNotifiesEverySocketOfStore(t *testing.T) {
	t.Parallel()
	client := startServer(t, nil).newClient()
	sockets := []*websocket.Conn{testutil.SubscribeSocket(t, client), testutil.SubscribeSocket(t, client)}

	for range 2 {
		testutil.PushRecords(t, client, testutil.NewRecords(1)...)
		for _, socket := range sockets {
			testutil.RequireEvent(t, socket, "changed")
		}
	}
}

func TestDeletionNotifiesSocket(t *testing.T) {
	t.Parallel()
	client := startServer(t, nil).newClient()
	socket := testutil.SubscribeSocket(t, client)

	testutil.RequireNoError(t, client.DeleteStore())

	testutil.RequireEvent(t, socket, "changed")
}

func TestSocketIgnoresOtherStoresAndStalePushes(t *testing.T) {
	t.Parallel()
	server := startServer(t, nil)
	client, other := server.newClient(), server.newClient()
	socket, otherSocket := testutil.SubscribeSocket(t, client), testutil.SubscribeSocket(t, other)
	record := testutil.NewRecord("stored")
	testutil.PushRecords(t, client, record)
	testutil.RequireEvent(t, socket, "changed")

	testutil.PushRecords(t, client, record)
	testutil.PushRecords(t, other, record)
	// Notifications arrive in commit order, so both pushes have been dispatched after this one.
	testutil.RequireEvent(t, otherSocket, "changed")

	testutil.RequireNoError(t, socket.SetReadDeadline(time.Now().Add(200*time.Millisecond)))
	if _, frame, err := socket.ReadMessage(); err == nil {
		t.Fatalf("got frame %q, expected none", frame)
	}
}

func TestSocketWithMalformedKeyIsClosed(t *testing.T) {
	t.Parallel()
	client := startServer(t, nil).newClient()
	client.Key = "not a key"

	testutil.RequireCloseCode(t, testutil.OpenSocket(t, client), 4401)
}

func TestSocketOfDeletedStoreIsClosed(t *testing.T) {
	t.Parallel()
	client := startServer(t, nil).newClient()
	testutil.RequireNoError(t, client.DeleteStore())

	testutil.RequireCloseCode(t, testutil.OpenSocket(t, client), 4410)
}

func TestSocketAcceptsOriginOtherThanHost(t *testing.T) {
	t.Parallel()
	eventsURL := testutil.FormatEventsURL(startServer(t, nil).url)

	conn, _, err := websocket.DefaultDialer.Dial(eventsURL, http.Header{"Origin": {"https://sync.example"}})

	testutil.RequireNoError(t, err)
	conn.Close()
}

func TestEventsRequestWithoutUpgradeGets400(t *testing.T) {
	t.Parallel()
	err := startServer(t, nil).newClient().SendRequest(http.MethodGet, "/sync/events", nil, nil)

	testutil.RequireProblem(t, err, http.StatusBadRequest, "invalid_request")
}

func TestSocketsAreLimitedPerKey(t *testing.T) {
	t.Parallel()
	server := startServer(t, settings{"MAX_SOCKETS_PER_KEY": "1"})
	client := server.newClient()
	testutil.SubscribeSocket(t, client)

	testutil.RequireCloseCode(t, testutil.OpenSocket(t, client), 4429)
	testutil.SubscribeSocket(t, server.newClient())
}

func TestSocketLimitAppliesUntilDisconnect(t *testing.T) {
	t.Parallel()
	for _, limitName := range []string{"MAX_SOCKETS", "MAX_SOCKETS_PER_ADDRESS"} {
		t.Run(limitName, func(t *testing.T) {
			server := startServer(t, settings{limitName: "1"})
			socket := testutil.SubscribeSocket(t, server.newClient())

			err := server.newClient().SendRequest(http.MethodGet, "/sync/events", nil, nil)
			testutil.RequireProblem(t, err, http.StatusTooManyRequests, "rate_limited")

			socket.Close()
			testutil.WaitUntil(t, "a new socket is accepted", func() bool {
				conn, _, err := websocket.DefaultDialer.Dial(testutil.FormatEventsURL(server.url), nil)
				return err == nil && conn.Close() == nil
			})
		})
	}
}
