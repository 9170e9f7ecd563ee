package httpapi_test

import (
	"crypto/sha256"
	"encoding/hex"
	"strings"
	"testing"

	"doseday/server/internal/dev/syncclient"
	"doseday/server/internal/dev/testutil"
)

func TestPushKeepsLatestVersion(t *testing.T) {
	t.Parallel()
	server := startServer(t, nil)
	original := testutil.NewRecord("original")
	later := reviseRecord(original, laterTimestamp, "later")
	later.Type = "tombstone"
	for name, testCase := range map[string]struct{ pushed, expected syncclient.Record }{
		"later":   {later, later},
		"equal":   {reviseRecord(original, original.UpdatedAt, "equal"), original},
		"earlier": {reviseRecord(original, earlierTimestamp, "earlier"), original},
	} {
		t.Run(name+" timestamp in a separate batch", func(t *testing.T) {
			client := server.newClient()
			testutil.PushRecords(t, client, original)
			testutil.PushRecords(t, client, testCase.pushed)
			testutil.RequireStored(t, client, testCase.expected)
		})
		t.Run(name+" timestamp in the same batch", func(t *testing.T) {
			client := server.newClient()
			testutil.PushRecords(t, client, original, testCase.pushed)
			testutil.RequireStored(t, client, testCase.expected)
		})
	}
}

func TestPushAcknowledgesStaleAndDuplicateRecords(t *testing.T) {
	t.Parallel()
	client := startServer(t, nil).newClient()
	stored, added := testutil.NewRecord("stored"), testutil.NewRecord("added")
	testutil.PushRecords(t, client, stored)

	acceptedIDs, err := client.Push(added, reviseRecord(stored, earlierTimestamp, "stale"), added)

	testutil.RequireNoError(t, err)
	testutil.RequireEqual(t, acceptedIDs, []string{added.ID, stored.ID, added.ID})
}

func TestPushAcceptsEmptyBatch(t *testing.T) {
	t.Parallel()
	acceptedIDs, err := startServer(t, nil).newClient().Push()

	testutil.RequireNoError(t, err)
	testutil.RequireEqual(t, acceptedIDs, []string{})
}

func TestPushedRecordsAreReturnedUnchanged(t *testing.T) {
	t.Parallel()
	client := startServer(t, nil).newClient()
	records := testutil.NewRecords(8)
	records[0].UpdatedAt = "0000-01-01T00:00:00.000Z"
	records[1].UpdatedAt = "1970-01-01T00:00:00.001Z"
	records[2].UpdatedAt = "9999-12-31T23:59:59.999Z"
	records[3].Type = `'); DROP TABLE records; -- "\<`
	records[4].Type = strings.Repeat("💊", 64)
	records[5].Payload = []byte{}
	records[6].Payload = []byte(strings.Repeat("\x00\xff", 8<<10))
	records[7].ID = "00000000-0000-0000-0000-000000000000"

	testutil.PushRecords(t, client, records...)

	testutil.RequireStored(t, client, records...)
}

func TestStoresWithEqualRecordIDsAreIsolated(t *testing.T) {
	t.Parallel()
	server := startServer(t, nil)
	first, second := server.newClient(), server.newClient()
	firstRecord, unsharedRecord := testutil.NewRecord("first"), testutil.NewRecord("only in first")
	secondRecord := reviseRecord(firstRecord, laterTimestamp, "second, replaced")

	testutil.PushRecords(t, first, firstRecord, unsharedRecord)
	testutil.PushRecords(t, second, reviseRecord(firstRecord, earlierTimestamp, "second"))
	testutil.PushRecords(t, second, secondRecord)

	testutil.RequireStored(t, first, firstRecord, unsharedRecord)
	testutil.RequireStored(t, second, secondRecord)
}

func TestDatabaseHoldsOnlyKeyHash(t *testing.T) {
	t.Parallel()
	server := startServer(t, nil)
	client := server.newClient()
	testutil.PushRecords(t, client, testutil.NewRecord("payload"))
	key, err := hex.DecodeString(client.Key)
	testutil.RequireNoError(t, err)
	keyHash := sha256.Sum256(key)

	var rowText string
	row := testutil.ConnectDatabase(t, server.database).QueryRow(t.Context(), `SELECT (stores.*, records.*)::text FROM stores, records`)
	testutil.RequireNoError(t, row.Scan(&rowText))

	testutil.RequireContains(t, rowText, hex.EncodeToString(keyHash[:]))
	testutil.RequireEqual(t, strings.Contains(rowText, client.Key), false)
}
