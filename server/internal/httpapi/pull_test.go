package httpapi_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"doseday/server/internal/dev/syncclient"
	"doseday/server/internal/dev/testutil"
)

func TestPullOfUnknownStoreIsEmpty(t *testing.T) {
	t.Parallel()
	page, err := startServer(t, nil).newClient().Pull("")

	testutil.RequireNoError(t, err)
	testutil.RequireEqual(t, page, syncclient.Page{Records: []syncclient.Record{}})
}

func TestPullPaginatesAt500Records(t *testing.T) {
	t.Parallel()
	client := startServer(t, nil).newClient()
	records := testutil.NewRecords(1000)
	testutil.PushRecords(t, client, records[:300]...)
	testutil.PushRecords(t, client, records[300:800]...)
	testutil.PushRecords(t, client, records[800:]...)

	first, err := client.Pull("")
	testutil.RequireNoError(t, err)
	second, err := client.Pull(first.Cursor)
	testutil.RequireNoError(t, err)

	testutil.RequireEqual(t, first.Records, records[:500])
	testutil.RequireEqual(t, second.Records, records[500:])
	testutil.RequireEqual(t, []bool{first.HasMore, second.HasMore}, []bool{true, false})
}

func TestPullReturnsOnlyChangesAfterCursor(t *testing.T) {
	t.Parallel()
	client := startServer(t, nil).newClient()
	records := testutil.NewRecords(3)
	testutil.PushRecords(t, client, records...)
	cursor := testutil.PullRecords(t, client, "").Cursor
	added, replaced := testutil.NewRecord("added"), reviseRecord(records[0], laterTimestamp, "replaced")

	testutil.PushRecords(t, client, added, replaced, records[1])

	testutil.RequireEqual(t, testutil.PullRecords(t, client, cursor).Records, []syncclient.Record{added, replaced})
}

func TestRetriedPushLeavesCursorUnchanged(t *testing.T) {
	t.Parallel()
	client := startServer(t, nil).newClient()
	records := testutil.NewRecords(3)
	testutil.PushRecords(t, client, records...)
	cursor := testutil.PullRecords(t, client, "").Cursor

	testutil.PushRecords(t, client, records...)

	testutil.RequireEqual(t, testutil.PullRecords(t, client, cursor), syncclient.Page{Cursor: cursor})
}

func TestPullRefusesCursorThatStoreDidNotIssue(t *testing.T) {
	t.Parallel()
	server := startServer(t, nil)
	client, other := server.newClient(), server.newClient()
	testutil.PushRecords(t, client, testutil.NewRecords(1)...)
	testutil.PushRecords(t, other, testutil.NewRecords(1)...)
	epoch, _, _ := strings.Cut(testutil.PullRecords(t, client, "").Cursor, ".")

	for name, cursor := range map[string]string{
		"other store":       testutil.PullRecords(t, other, "").Cursor,
		"future revision":   epoch + ".2",
		"negative revision": epoch + ".-1",
		"overflow":          epoch + ".99999999999999999999",
		"no revision":       epoch,
		"number":            "0",
		"NUL":               epoch + ".1\x00",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := client.Pull(cursor)
			testutil.RequireEqual(t, testutil.RequireProblem(t, err, http.StatusConflict, "unknown_cursor").Field, "since")
		})
	}
}

func TestPullRefusesCursorAfterDatabaseWipe(t *testing.T) {
	t.Parallel()
	client := startServer(t, nil).newClient()
	testutil.PushRecords(t, client, testutil.NewRecords(1)...)
	cursor := testutil.PullRecords(t, client, "").Cursor
	client.BaseURL = startServer(t, nil).url

	_, errBeforePush := client.Pull(cursor)
	testutil.PushRecords(t, client, testutil.NewRecords(2)...)
	_, errAfterPush := client.Pull(cursor)

	testutil.RequireProblem(t, errBeforePush, http.StatusConflict, "unknown_cursor")
	testutil.RequireProblem(t, errAfterPush, http.StatusConflict, "unknown_cursor")
}

func TestPullRefusesMalformedQuery(t *testing.T) {
	t.Parallel()
	client := startServer(t, nil).newClient()
	for _, query := range []string{"since=%zz", "since=&since="} {
		err := client.SendRequest(http.MethodGet, "/sync/pull?"+query, nil, nil)
		testutil.RequireEqual(t, testutil.RequireProblem(t, err, http.StatusBadRequest, "invalid_request").Field, "since")
	}
}

func TestPollingReaderSkipsNoRecordOfConcurrentWriters(t *testing.T) {
	t.Parallel()
	const writerCount, batchCount, batchSize = 8, 50, 5
	client := startServer(t, unlimitedRates).newClient()
	var writers sync.WaitGroup
	for range writerCount {
		writers.Go(func() {
			for range batchCount {
				if _, err := client.Push(testutil.NewRecords(batchSize)...); err != nil {
					t.Error(err)
				}
			}
		})
	}
	writersDone := make(chan struct{})
	go func() {
		writers.Wait()
		close(writersDone)
	}()
	defer writers.Wait()

	var pulled []syncclient.Record
	for cursor, isLastPull := "", false; !isLastPull; {
		select {
		case <-writersDone:
			isLastPull = true
		default:
		}
		page := testutil.PullRecords(t, client, cursor)
		pulled, cursor = append(pulled, page.Records...), page.Cursor
	}

	testutil.RequireEqual(t, len(pulled), writerCount*batchCount*batchSize)
	testutil.RequireStored(t, client, pulled...)
}
