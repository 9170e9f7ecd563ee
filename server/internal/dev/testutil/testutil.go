// Package testutil holds the fixtures and assertions that the server's tests share.
package testutil

import (
	"context"
	"errors"
	"reflect"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5"

	"doseday/server/internal/dev/devdb"
	"doseday/server/internal/dev/syncclient"
)

// Timeout bounds waits that end promptly unless the test is failing.
const Timeout = time.Minute

// CreateDatabase returns an empty database that is dropped after the test. Without PostgreSQL the
// test fails.
func CreateDatabase(t testing.TB) devdb.Database {
	t.Helper()
	database, err := devdb.CreateTemporary(context.Background())
	RequireNoError(t, err)
	t.Cleanup(func() { RequireNoError(t, devdb.DropTemporary(context.Background(), database.Name)) })
	return database
}

// ConnectDatabase returns a connection that is closed after the test.
func ConnectDatabase(t testing.TB, database devdb.Database) *pgx.Conn {
	t.Helper()
	conn, err := devdb.Connect(context.Background(), database.URL)
	RequireNoError(t, err)
	t.Cleanup(func() { conn.Close(context.Background()) })
	return conn
}

// TerminateConnections ends every connection to database, and to no other, and waits for their exit.
func TerminateConnections(t testing.TB, database devdb.Database) {
	t.Helper()
	RequireNoError(t, devdb.ExecOnServer(context.Background(), `
		SELECT pg_terminate_backend(pid, $2) FROM pg_stat_activity
		WHERE datname = $1 AND backend_type = 'client backend'`, database.Name, Timeout.Milliseconds()))
}

// NewRecord returns a valid record with a random id.
func NewRecord(payload string) syncclient.Record {
	return syncclient.Record{ID: uuid.NewString(), Type: "doseEvent", UpdatedAt: "2027-06-10T07:00:00.500Z", Payload: []byte(payload)}
}

// NewRecords returns count valid records with random ids.
func NewRecords(count int) []syncclient.Record {
	records := make([]syncclient.Record, count)
	for index := range records {
		records[index] = NewRecord(uuid.NewString())
	}
	return records
}

// PushRecords pushes one batch that must succeed.
func PushRecords(t testing.TB, client syncclient.Client, records ...syncclient.Record) {
	t.Helper()
	_, err := client.Push(records...)
	RequireNoError(t, err)
}

// PullRecords returns all pages after the cursor since, which must succeed.
func PullRecords(t testing.TB, client syncclient.Client, since string) syncclient.Page {
	t.Helper()
	page, err := client.PullAll(since)
	RequireNoError(t, err)
	return page
}

// RequireStored fails unless the client's store holds exactly expected, in that order.
func RequireStored(t testing.TB, client syncclient.Client, expected ...syncclient.Record) {
	t.Helper()
	RequireEqual(t, PullRecords(t, client, "").Records, expected)
}

// RequireNoError fails if err is not nil.
func RequireNoError(t testing.TB, err error) {
	t.Helper()
	if err != nil {
		t.Fatal(err)
	}
}

// RequireEqual fails unless actual and expected are deeply equal.
func RequireEqual[T any](t testing.TB, actual, expected T) {
	t.Helper()
	if !reflect.DeepEqual(actual, expected) {
		t.Fatalf("got %+v, expected %+v", actual, expected)
	}
}

// RequireContains fails unless text contains substring.
func RequireContains(t testing.TB, text, substring string) {
	t.Helper()
	if !strings.Contains(text, substring) {
		t.Fatalf("got %q, expected it to contain %q", text, substring)
	}
}

// RequireProblem fails unless err is a response with status and code, and returns that response.
func RequireProblem(t testing.TB, err error, status int, code string) *syncclient.ResponseError {
	t.Helper()
	problem, ok := errors.AsType[*syncclient.ResponseError](err)
	if !ok || problem.Status != status || problem.Code != code {
		t.Fatalf("got error %v, expected status %d with code %q", err, status, code)
	}
	return problem
}

// WaitUntil polls condition until it returns true, and fails after Timeout.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(Timeout); !condition(); time.Sleep(10 * time.Millisecond) {
		if time.Now().After(deadline) {
			t.Fatalf("timeout waiting until %s", description)
		}
	}
}

// FormatEventsURL returns the WebSocket URL of the server at baseURL.
func FormatEventsURL(baseURL string) string {
	return "ws" + strings.TrimPrefix(baseURL, "http") + "/sync/events"
}

// OpenSocket connects to the change feed and sends the client's key.
func OpenSocket(t testing.TB, client syncclient.Client) *websocket.Conn {
	t.Helper()
	conn, _, err := websocket.DefaultDialer.Dial(FormatEventsURL(client.BaseURL), nil)
	RequireNoError(t, err)
	t.Cleanup(func() { conn.Close() })
	RequireNoError(t, conn.SetReadDeadline(time.Now().Add(Timeout)))
	RequireNoError(t, conn.WriteMessage(websocket.TextMessage, []byte(client.Key)))
	return conn
}

// SubscribeSocket returns a socket whose subscription is active.
func SubscribeSocket(t testing.TB, client syncclient.Client) *websocket.Conn {
	t.Helper()
	conn := OpenSocket(t, client)
	RequireEvent(t, conn, "ready")
	return conn
}

// RequireEvent fails unless the next frame is an event of eventType.
func RequireEvent(t testing.TB, conn *websocket.Conn, eventType string) {
	t.Helper()
	var event map[string]string
	RequireNoError(t, conn.ReadJSON(&event))
	RequireEqual(t, event, map[string]string{"type": eventType})
}

// RequireCloseCode fails unless the next frame closes the socket with code.
func RequireCloseCode(t testing.TB, conn *websocket.Conn, code int) {
	t.Helper()
	if _, frame, err := conn.ReadMessage(); !websocket.IsCloseError(err, code) {
		t.Fatalf("got frame %q and error %v, expected close code %d", frame, err, code)
	}
}
