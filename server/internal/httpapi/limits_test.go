package httpapi_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"doseday/server/internal/dev/testutil"
)

func TestPushRefusesMoreThan500Records(t *testing.T) {
	t.Parallel()
	client := startServer(t, nil).newClient()

	_, err := client.Push(testutil.NewRecords(501)...)

	problem := testutil.RequireProblem(t, err, http.StatusRequestEntityTooLarge, "too_many_records")
	testutil.RequireContains(t, problem.Detail, "500")
	testutil.RequireStored(t, client)
}

func TestPushRefusesPayloadOver16KiB(t *testing.T) {
	t.Parallel()
	client := startServer(t, nil).newClient()

	_, err := client.Push(testutil.NewRecord("valid"), testutil.NewRecord(strings.Repeat("x", 16<<10+1)))

	problem := testutil.RequireProblem(t, err, http.StatusRequestEntityTooLarge, "payload_too_large")
	testutil.RequireEqual(t, problem.Field, "records[1].payload")
	testutil.RequireStored(t, client)
}

func TestPushAcceptsLargestValidBatch(t *testing.T) {
	t.Parallel()
	client := startServer(t, nil).newClient()
	records := testutil.NewRecords(500)
	for index := range records {
		records[index].Payload = make([]byte, 16<<10)
	}

	acceptedIDs, err := client.Push(records...)

	testutil.RequireNoError(t, err)
	testutil.RequireEqual(t, len(acceptedIDs), 500)
}

func TestPushRefusesOversizedBody(t *testing.T) {
	t.Parallel()
	client := startServer(t, settings{"MAX_REQUEST_BYTES": "1000"}).newClient()
	padding := strings.Repeat(" ", 1000)
	for name, body := range map[string]io.Reader{
		"with Content-Length":      strings.NewReader("[" + padding + "]"),
		"chunked, in the array":    io.MultiReader(strings.NewReader("[" + validRecord + padding + "]")),
		"chunked, in a string":     io.MultiReader(strings.NewReader(`[{"type":"` + padding + `"}]`)),
		"chunked, after the array": io.MultiReader(strings.NewReader("[" + validRecord + "]" + padding)),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := client.PushBody(body)

			problem := testutil.RequireProblem(t, err, http.StatusRequestEntityTooLarge, "request_too_large")
			testutil.RequireContains(t, problem.Detail, "1000 bytes")
			testutil.RequireStored(t, client)
		})
	}
}

func TestRecordQuotaRefusesWholeBatch(t *testing.T) {
	t.Parallel()
	client := startServer(t, settings{"MAX_STORE_RECORDS": "2"}).newClient()
	stored := testutil.NewRecord("stored")
	testutil.PushRecords(t, client, stored)

	_, err := client.Push(append(testutil.NewRecords(2), reviseRecord(stored, laterTimestamp, "replaced"))...)

	testutil.RequireContains(t, testutil.RequireProblem(t, err, http.StatusRequestEntityTooLarge, "quota_exceeded").Detail, "2 records")
	testutil.RequireStored(t, client, stored)
}

func TestByteQuotaCountsCurrentPayloadsOnly(t *testing.T) {
	t.Parallel()
	client := startServer(t, settings{"MAX_STORE_BYTES": "10"}).newClient()
	stored := testutil.NewRecord("1234567890")
	testutil.PushRecords(t, client, stored)
	testutil.PushRecords(t, client, reviseRecord(stored, laterTimestamp, "1234"))
	testutil.PushRecords(t, client, testutil.NewRecord("123456"))

	_, err := client.Push(testutil.NewRecord("1"))

	testutil.RequireContains(t, testutil.RequireProblem(t, err, http.StatusRequestEntityTooLarge, "quota_exceeded").Detail, "10 payload bytes")
}

func TestFullStoreAcceptsReplacement(t *testing.T) {
	t.Parallel()
	client := startServer(t, settings{"MAX_STORE_RECORDS": "1", "MAX_STORE_BYTES": "3"}).newClient()
	stored := testutil.NewRecord("old")
	testutil.PushRecords(t, client, stored)
	replacement := reviseRecord(stored, laterTimestamp, "new")

	testutil.PushRecords(t, client, replacement)

	testutil.RequireStored(t, client, replacement)
}

func TestRequestRateIsLimitedPerKey(t *testing.T) {
	t.Parallel()
	server := startServer(t, settings{"REQUESTS_PER_SECOND": "1", "REQUEST_BURST": "1"})
	client := server.newClient()

	var err error
	testutil.WaitUntil(t, "a request is refused", func() bool {
		_, err = client.Pull("")
		return err != nil
	})

	testutil.RequireEqual(t, testutil.RequireProblem(t, err, http.StatusTooManyRequests, "rate_limited").Header.Get("Retry-After"), "1")
	testutil.RequireStored(t, server.newClient())
}

func TestStoreCreationIsLimitedPerAddress(t *testing.T) {
	t.Parallel()
	server := startServer(t, settings{"NEW_STORES_PER_HOUR": "1"})
	existing, refused := server.newClient(), server.newClient()
	testutil.PushRecords(t, existing, testutil.NewRecords(1)...)

	_, err := refused.Push(testutil.NewRecords(1)...)

	testutil.RequireProblem(t, err, http.StatusTooManyRequests, "rate_limited")
	testutil.RequireProblem(t, refused.DeleteStore(), http.StatusTooManyRequests, "rate_limited")
	testutil.RequireEqual(t, testutil.PullRecords(t, refused, "").Cursor, "")
	testutil.PushRecords(t, existing, testutil.NewRecords(1)...)
}

func TestClientsBehindTrustedProxyAreLimitedSeparately(t *testing.T) {
	t.Parallel()
	server := startServer(t, settings{"NEW_STORES_PER_HOUR": "1", "TRUSTED_PROXIES": "127.0.0.1"})
	createStore := func(forwardedFor string) error {
		_, err := server.newClientWithHeader(http.Header{"X-Forwarded-For": {forwardedFor}}).Push()
		return err
	}

	testutil.RequireNoError(t, createStore("192.0.2.1"))
	testutil.RequireNoError(t, createStore("192.0.2.2"))
	testutil.RequireProblem(t, createStore("192.0.2.1"), http.StatusTooManyRequests, "rate_limited")
}
