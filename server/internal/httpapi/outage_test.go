package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"doseday/server/internal/dev/devdb"
	"doseday/server/internal/dev/testutil"
)

func (s testServer) startDatabaseOutage(t *testing.T) {
	t.Helper()
	s.allowConnections(t, false)
	testutil.TerminateConnections(t, s.database)
}

func (s testServer) allowConnections(t *testing.T, isAllowed bool) {
	t.Helper()
	testutil.RequireNoError(t, devdb.ExecOnServer(t.Context(), fmt.Sprintf("ALTER DATABASE %s ALLOW_CONNECTIONS %t", s.database.Name, isAllowed)))
}

func TestEndpointsAnswer503DuringOutage(t *testing.T) {
	t.Parallel()
	server := startServer(t, nil)
	client := server.newClient()
	server.startDatabaseOutage(t)

	_, pushErr := client.Push(testutil.NewRecords(1)...)
	_, pullErr := client.Pull("")
	healthErr := client.SendRequest(http.MethodGet, "/healthz", nil, nil)

	for _, err := range []error{pushErr, pullErr, healthErr, client.DeleteStore()} {
		testutil.RequireProblem(t, err, http.StatusServiceUnavailable, "unavailable")
	}
	testutil.RequireCloseCode(t, testutil.OpenSocket(t, client), 1013)
}

func TestHealthCheckRecoversAfterOutage(t *testing.T) {
	t.Parallel()
	server := startServer(t, nil)
	server.startDatabaseOutage(t)

	server.allowConnections(t, true)

	testutil.WaitUntil(t, "the health check succeeds", func() bool {
		return server.newClient().SendRequest(http.MethodGet, "/healthz", nil, nil) == nil
	})
}

func TestSocketIsNotifiedAfterOutage(t *testing.T) {
	t.Parallel()
	server := startServer(t, unlimitedRates)
	client := server.newClient()
	socket := testutil.SubscribeSocket(t, client)
	server.startDatabaseOutage(t)

	server.allowConnections(t, true)

	// The first event stands for any commit that was missed during the outage.
	testutil.RequireEvent(t, socket, "changed")
	testutil.WaitUntil(t, "a push succeeds", func() bool {
		_, err := client.Push(testutil.NewRecords(1)...)
		return err == nil
	})
	testutil.RequireEvent(t, socket, "changed")
}
