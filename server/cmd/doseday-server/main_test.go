package main

import (
	"encoding/base64"
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"strings"
	"sync"
	"syscall"
	"testing"

	"github.com/go-json-experiment/json/jsontext"
	"github.com/gorilla/websocket"

	"doseday/server/internal/dev/devdb"
	"doseday/server/internal/dev/serverprocess"
	"doseday/server/internal/dev/syncclient"
	"doseday/server/internal/dev/testutil"
)

// runServerVariable makes the test binary run main instead of the tests. The server processes
// thereby share the test binary's instrumentation, such as the race detector.
const runServerVariable = "DOSEDAY_TEST_RUN_SERVER"

func TestMain(m *testing.M) {
	if os.Getenv(runServerVariable) != "" {
		main()
		return
	}
	os.Exit(m.Run())
}

func startProcess(databaseURL string, settings ...string) (*serverprocess.Process, error) {
	settings = append(settings, runServerVariable+"=1", "REQUEST_BURST=1000000", "GORACE=halt_on_error=1")
	return serverprocess.Start(os.Args[0], databaseURL, settings...)
}

func startInstance(t *testing.T, database devdb.Database, settings ...string) *serverprocess.Process {
	t.Helper()
	instance, err := startProcess(database.URL, settings...)
	testutil.RequireNoError(t, err)
	t.Cleanup(func() { instance.Stop(os.Kill) })
	return instance
}

func switchInstance(client syncclient.Client, instance *serverprocess.Process) syncclient.Client {
	client.BaseURL = instance.URL
	return client
}

func TestPushToOneInstanceNotifiesSocketOnAnother(t *testing.T) {
	t.Parallel()
	database := testutil.CreateDatabase(t)
	writer := syncclient.New(startInstance(t, database).URL)
	reader := switchInstance(writer, startInstance(t, database))
	socket := testutil.SubscribeSocket(t, reader)
	record := testutil.NewRecord("payload")

	testutil.PushRecords(t, writer, record)

	testutil.RequireEvent(t, socket, "changed")
	testutil.RequireStored(t, reader, record)
}

func TestInstancesMigrateOneDatabaseConcurrently(t *testing.T) {
	t.Parallel()
	database := testutil.CreateDatabase(t)
	var starts sync.WaitGroup
	for range 3 {
		starts.Go(func() {
			instance, err := startProcess(database.URL)
			if err != nil {
				t.Error(err)
				return
			}
			instance.Stop(os.Kill)
		})
	}
	starts.Wait()
}

func TestShutdownClosesSockets(t *testing.T) {
	t.Parallel()
	instance := startInstance(t, testutil.CreateDatabase(t))
	socket := testutil.SubscribeSocket(t, syncclient.New(instance.URL))

	_, exitErr := instance.Stop(syscall.SIGTERM)

	testutil.RequireNoError(t, exitErr)
	testutil.RequireCloseCode(t, socket, websocket.CloseGoingAway)
}

func TestLogIsStructuredAndHoldsNoClientData(t *testing.T) {
	t.Parallel()
	instance := startInstance(t, testutil.CreateDatabase(t))
	client := syncclient.New(instance.URL)
	record := testutil.NewRecord("confidential")
	testutil.SubscribeSocket(t, client)
	testutil.PushRecords(t, client, record)
	_, err := client.PushBody(strings.NewReader(`[{"payload":"confidential!"}]`))
	testutil.RequireProblem(t, err, http.StatusBadRequest, "invalid_request")
	_, err = client.Pull(client.Key)
	testutil.RequireProblem(t, err, http.StatusConflict, "unknown_cursor")
	testutil.RequireProblem(t, client.SendRequest(http.MethodGet, "/"+client.Key, nil, nil), http.StatusNotFound, "not_found")

	log, _ := instance.Stop(syscall.SIGTERM)

	testutil.RequireContains(t, log, `"route":"POST /sync/push","status":200`)
	for line := range strings.Lines(log) {
		if !jsontext.Value(line).IsValid() {
			t.Errorf("log line is not JSON: %s", line)
		}
		for _, secret := range []string{client.Key, record.ID, "confidential", base64.StdEncoding.EncodeToString(record.Payload)} {
			if strings.Contains(line, secret) {
				t.Errorf("log line contains %q: %s", secret, line)
			}
		}
	}
}

func TestRotateEpochsInvalidatesCursorsAndKeepsRecords(t *testing.T) {
	t.Parallel()
	database := testutil.CreateDatabase(t)
	client := syncclient.New(startInstance(t, database).URL)
	record := testutil.NewRecord("payload")
	testutil.PushRecords(t, client, record)
	cursor := testutil.PullRecords(t, client, "").Cursor
	rotation := exec.Command(os.Args[0], "rotate-epochs")
	rotation.Env = append(os.Environ(), runServerVariable+"=1", "DATABASE_URL="+database.URL)

	testutil.RequireNoError(t, rotation.Run())

	_, err := client.Pull(cursor)
	testutil.RequireProblem(t, err, http.StatusConflict, "unknown_cursor")
	testutil.RequireStored(t, client, record)
}

func TestUnreachableDatabaseErrorNamesVariableButNotPassword(t *testing.T) {
	t.Parallel()
	_, err := startProcess("postgres://user:hidden-password@/doseday?host=" + t.TempDir())

	testutil.RequireContains(t, fmt.Sprint(err), "set DATABASE_URL")
	testutil.RequireEqual(t, strings.Contains(err.Error(), "hidden-password"), false)
}
