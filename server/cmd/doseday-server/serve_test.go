package main

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"net/url"
	"os"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gorilla/websocket"

	"doseday/server/internal/config"
	"doseday/server/internal/dev/syncclient"
	"doseday/server/internal/dev/testutil"
	"doseday/server/internal/httpapi"
)

const unknownPathRequest = "GET /unknown HTTP/1.1\r\nHost: localhost\r\n\r\n"

var incompletePushRequest = "POST /sync/push HTTP/1.1\r\nHost: localhost\r\nContent-Length: 100\r\n" +
	"Authorization: Bearer " + strings.Repeat("0", 64) + "\r\n\r\n" + `[{"id":"`

// startPipeServer serves the API without a database, on the virtual clock of a synctest bubble.
// stopServer returns the result of serveHTTP.
func startPipeServer(t *testing.T) (listener *testutil.PipeListener, stopServer func() error) {
	t.Helper()
	settings, err := config.Load(func(name string) string { return map[string]string{"DATABASE_URL": "unused"}[name] })
	testutil.RequireNoError(t, err)
	logger := slog.New(slog.DiscardHandler)
	listener = testutil.NewPipeListener()
	ctx, cancel := context.WithCancel(t.Context())
	serveErr := make(chan error, 1)
	go func() { serveErr <- serveHTTP(ctx, listener, httpapi.New(nil, nil, settings, logger), logger) }()
	return listener, func() error {
		cancel()
		return <-serveErr
	}
}

func writeRequest(t *testing.T, conn net.Conn, request string) net.Conn {
	t.Helper()
	t.Cleanup(func() { conn.Close() })
	_, err := io.WriteString(conn, request)
	testutil.RequireNoError(t, err)
	return conn
}

func TestStalledConnectionIsClosed(t *testing.T) {
	for name, testCase := range map[string]struct {
		request          string
		expectedTimeout  time.Duration
		expectedResponse string
	}{
		"incomplete headers": {"GET /healthz HTTP/1.1\r\n", readHeaderTimeout, ""},
		"incomplete body":    {incompletePushRequest, readTimeout, `"status":408,"code":"request_timeout"`},
		"no further request": {unknownPathRequest, idleTimeout, `"status":404`},
	} {
		t.Run(name, func(t *testing.T) {
			synctest.Test(t, func(t *testing.T) {
				listener, _ := startPipeServer(t)
				startedAt := time.Now()

				response, err := io.ReadAll(writeRequest(t, listener.Dial(), testCase.request))

				testutil.RequireNoError(t, err)
				testutil.RequireContains(t, string(response), testCase.expectedResponse)
				testutil.RequireEqual(t, time.Since(startedAt), testCase.expectedTimeout)
			})
		})
	}
}

func TestUnreadResponseIsDiscarded(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		listener, _ := startPipeServer(t)
		conn := writeRequest(t, listener.Dial(), unknownPathRequest)

		time.Sleep(writeTimeout + time.Second)

		_, err := conn.Read(make([]byte, 1))
		testutil.RequireEqual(t, err, io.EOF)
	})
}

func TestShutdownStopsWaitingForStalledRequest(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		listener, stopServer := startPipeServer(t)
		writeRequest(t, listener.Dial(), incompletePushRequest)
		synctest.Wait()

		testutil.RequireContains(t, fmt.Sprint(stopServer()), "still in progress after 20s")
	})
}

func TestSocketWithoutKeyIsClosed(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		listener, _ := startPipeServer(t)
		conn, err := listener.DialSocket()
		testutil.RequireNoError(t, err)
		defer conn.Close()
		startedAt := time.Now()

		testutil.RequireCloseCode(t, conn, 4401)

		testutil.RequireEqual(t, time.Since(startedAt), 10*time.Second)
	})
}

func TestConnectionBeyondLimitWaitsUntilOneCloses(t *testing.T) {
	t.Parallel()
	instance := startInstance(t, testutil.CreateDatabase(t), "MAX_CONNECTIONS=2", "MAX_SOCKETS=1")
	sendRequest := func() net.Conn {
		conn, err := net.Dial("tcp", strings.TrimPrefix(instance.URL, "http://"))
		testutil.RequireNoError(t, err)
		return writeRequest(t, conn, unknownPathRequest)
	}
	readResponse := func(conn net.Conn, timeout time.Duration) error {
		testutil.RequireNoError(t, conn.SetReadDeadline(time.Now().Add(timeout)))
		_, err := bufio.NewReader(conn).ReadString('\n')
		return err
	}
	socket := testutil.SubscribeSocket(t, syncclient.New(instance.URL))
	testutil.RequireNoError(t, readResponse(sendRequest(), testutil.Timeout))
	excessConn := sendRequest()

	testutil.RequireEqual(t, errors.Is(readResponse(excessConn, 500*time.Millisecond), os.ErrDeadlineExceeded), true)
	testutil.RequireNoError(t, socket.WriteMessage(websocket.CloseMessage, nil))
	testutil.RequireNoError(t, readResponse(excessConn, testutil.Timeout))
}

func TestPushThatExceedsDatabaseTimeoutGets503AndStoresNothing(t *testing.T) {
	t.Parallel()
	database := testutil.CreateDatabase(t)
	client := syncclient.New(startInstance(t, database).URL)
	testutil.PushRecords(t, client)
	tx, err := testutil.ConnectDatabase(t, database).Begin(t.Context())
	testutil.RequireNoError(t, err)
	_, err = tx.Exec(t.Context(), `LOCK TABLE stores IN SHARE MODE`)
	testutil.RequireNoError(t, err)

	_, err = switchInstance(client, startInstance(t, database, "DATABASE_TIMEOUT_SECONDS=1")).Push(testutil.NewRecords(3)...)

	testutil.RequireProblem(t, err, http.StatusServiceUnavailable, "unavailable")
	testutil.RequireNoError(t, tx.Rollback(t.Context()))
	record := testutil.NewRecord("after the timeout")
	testutil.PushRecords(t, client, record)
	testutil.RequireStored(t, client, record)
}

func TestHealthCheckGets503WhilePoolIsBlocked(t *testing.T) {
	t.Parallel()
	database := testutil.CreateDatabase(t)
	singleConnection := database
	databaseURL, err := url.Parse(database.URL)
	testutil.RequireNoError(t, err)
	query := databaseURL.Query()
	query.Set("pool_max_conns", "1")
	databaseURL.RawQuery = query.Encode()
	singleConnection.URL = databaseURL.String()
	client := syncclient.New(startInstance(t, singleConnection).URL)
	finishPush := startBlockedPush(t, database, client, testutil.NewRecords(1))

	err = client.SendRequest(http.MethodGet, "/healthz", nil, nil)

	testutil.RequireProblem(t, err, http.StatusServiceUnavailable, "unavailable")
	testutil.RequireNoError(t, finishPush())
}
