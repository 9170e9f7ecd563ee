package httpapi_test

import (
	"net/http"
	"testing"

	"doseday/server/internal/dev/testutil"
)

func TestDeleteStoreErasesOnlyItsRecords(t *testing.T) {
	t.Parallel()
	server := startServer(t, nil)
	deleted, retained := server.newClient(), server.newClient()
	records := testutil.NewRecords(3)
	testutil.PushRecords(t, deleted, records...)
	testutil.PushRecords(t, retained, records[0])

	testutil.RequireNoError(t, deleted.DeleteStore())

	var rowCount int
	row := testutil.ConnectDatabase(t, server.database).QueryRow(t.Context(), `SELECT count(*) FROM records`)
	testutil.RequireNoError(t, row.Scan(&rowCount))
	testutil.RequireEqual(t, rowCount, 1)
	testutil.RequireStored(t, retained, records[0])
}

func TestDeletedKeyGets410(t *testing.T) {
	t.Parallel()
	server := startServer(t, nil)
	for name, hasStore := range map[string]bool{"with a store": true, "without a store": false} {
		t.Run(name, func(t *testing.T) {
			client := server.newClient()
			if hasStore {
				testutil.PushRecords(t, client, testutil.NewRecords(1)...)
			}
			testutil.RequireNoError(t, client.DeleteStore())

			_, pushErr := client.Push(testutil.NewRecords(1)...)
			_, pullErr := client.Pull("")
			for _, err := range []error{pushErr, pullErr, client.DeleteStore()} {
				testutil.RequireProblem(t, err, http.StatusGone, "store_deleted")
			}
		})
	}
}
