package httpapi_test

import (
	"errors"
	"net/http"
	"strings"
	"testing"

	"github.com/go-json-experiment/json"

	"doseday/server/internal/dev/syncclient"
	"doseday/server/internal/dev/testutil"
)

const (
	validID        = `"9f8b6c1e-3c1d-5a7e-8f00-0123456789ab"`
	validType      = `"doseEvent"`
	validTimestamp = `"2027-06-10T07:00:00.000Z"`
	validPayload   = `"c2VjcmV0"`
	validRecord    = `{"id":` + validID + `,"type":` + validType + `,"updatedAt":` + validTimestamp + `,"payload":` + validPayload + `}`
)

// invalidBody is a push body and the field that its error must name.
type invalidBody struct {
	body  string
	field string
}

// listInvalidBodies puts a valid record before each invalid one, to expose a partial write.
func listInvalidBodies() []invalidBody {
	bodies := []invalidBody{
		{``, "records"},
		{`null`, "records"},
		{`<html>`, "records"},
		{validRecord, "records"},
		{`[`, "records[0]"},
		{`[` + validRecord, "records[1]"},
		{`[` + validRecord + `][]`, "records"},
		{`[` + validRecord + `]x`, "records"},
		{`[` + validRecord + `,]`, "records[1]"},
		{`[` + validRecord + `,7]`, "records[1]"},
		{`[` + validRecord + `,null]`, "records[1].id"},
		{`[` + validRecord + `,{}]`, "records[1].id"},
		{`[` + validRecord + `,{"extra":1}]`, "records[1]"},
		{`[` + validRecord + `,{"id":` + validID + `,"id":` + validID + `}]`, "records[1].id"},
		{`[` + strings.Replace(validRecord, `,"payload":`+validPayload, "", 1) + `]`, "records[0].payload"},
		{strings.Repeat("[", 20_000), "records[0]"},
	}
	for _, member := range []struct {
		name, validValue string
		invalidValues    []string
	}{
		{"id", validID, []string{`""`, `"abc"`, strings.ToUpper(validID), strings.ReplaceAll(validID, "-", "")}},
		{"type", validType, []string{`""`, `"a\nb"`, `"` + strings.Repeat("a", 65) + `"`}},
		{"updatedAt", validTimestamp, []string{
			`""`, `"2027-06-10"`, `"2027-02-30T07:00:00.000Z"`, `"2027-06-10T07:00:00Z"`,
			`"2027-06-10T07:00:00.0001Z"`, `"2027-06-10T07:00:00.000+02:00"`, `"+012027-06-10T07:00:00.000Z"`,
		}},
		{"payload", validPayload, []string{`"!!!!"`, `"YQ"`, `"-_-_"`, `"YQ==\n"`}},
	} {
		invalidForAll := []string{`null`, `7`, `true`, `[1]`, `{}`, `"a\u0000"`, "\"a\x00\"", "\"\xff\"", `"\ud800"`}
		for _, value := range append(member.invalidValues, invalidForAll...) {
			record := strings.Replace(validRecord, member.validValue, value, 1)
			bodies = append(bodies, invalidBody{`[` + validRecord + `,` + record + `]`, "records[1]." + member.name})
		}
	}
	return bodies
}

func TestInvalidPushNamesFieldAndStoresNothing(t *testing.T) {
	t.Parallel()
	client := startServer(t, nil).newClient()
	for _, invalid := range listInvalidBodies() {
		t.Run(invalid.field, func(t *testing.T) {
			t.Logf("body: %.400q", invalid.body)
			_, err := client.PushBody(strings.NewReader(invalid.body))

			problem := testutil.RequireProblem(t, err, http.StatusBadRequest, "invalid_request")
			testutil.RequireEqual(t, problem.Field, invalid.field)
			testutil.RequireContains(t, problem.Detail, invalid.field)
			testutil.RequireStored(t, client)
		})
	}
}

func TestMissingOrMalformedKeyGets401(t *testing.T) {
	t.Parallel()
	server := startServer(t, nil)
	key := server.newClient().Key
	for _, authorization := range []string{"", "Bearer", key, "Basic " + key, "Bearer " + key[2:], "Bearer " + key + "00", "Bearer zz" + key[2:]} {
		client := server.newClientWithHeader(http.Header{"Authorization": {authorization}})
		_, pushErr := client.Push()
		_, pullErr := client.Pull("")
		for _, err := range []error{pushErr, pullErr, client.DeleteStore()} {
			testutil.RequireProblem(t, err, http.StatusUnauthorized, "invalid_store_key")
		}
	}
}

func TestUnknownRouteGetsProblem(t *testing.T) {
	t.Parallel()
	client := syncclient.New(startServer(t, nil).url)

	testutil.RequireProblem(t, client.SendRequest(http.MethodGet, "/sync", nil, nil), http.StatusNotFound, "not_found")
	testutil.RequireProblem(t, client.SendRequest(http.MethodGet, "/sync/store", nil, nil), http.StatusMethodNotAllowed, "method_not_allowed")
}

// FuzzPushBody checks that a body is either refused whole, or stored so that it is pulled unchanged.
func FuzzPushBody(f *testing.F) {
	f.Add(`[` + validRecord + `]`)
	f.Add(`[` + validRecord + `,` + strings.Replace(validRecord, "2027", "2028", 1) + `]`)
	for _, invalid := range listInvalidBodies() {
		f.Add(invalid.body)
	}
	server := startServer(f, unlimitedRates)
	f.Fuzz(func(t *testing.T, body string) {
		client := server.newClient()
		_, err := client.PushBody(strings.NewReader(body))
		if problem, ok := errors.AsType[*syncclient.ResponseError](err); ok {
			if problem.Status != http.StatusBadRequest && problem.Status != http.StatusRequestEntityTooLarge {
				t.Fatalf("got %v, expected status 200, 400 or 413", problem)
			}
			testutil.RequireStored(t, client)
			return
		}
		testutil.RequireNoError(t, err)

		var pushed []syncclient.Record
		testutil.RequireNoError(t, json.Unmarshal([]byte(body), &pushed))
		testutil.RequireEqual(t, mergeByID(testutil.PullRecords(t, client, "").Records), mergeByID(pushed))
	})
}

func mergeByID(records []syncclient.Record) map[string]syncclient.Record {
	merged := make(map[string]syncclient.Record)
	for _, record := range records {
		if record.UpdatedAt > merged[record.ID].UpdatedAt {
			merged[record.ID] = record
		}
	}
	return merged
}

// FuzzPullCursor checks that a store accepts exactly the cursors that it can issue.
func FuzzPullCursor(f *testing.F) {
	for _, suffix := range []string{"", ".", ".0", ".1", ".2", ".3", ".01", ".+1", ".-1", ".1.1", ".1\x00", ".9223372036854775808", "%zz&since="} {
		f.Add(true, suffix)
		f.Add(false, suffix)
	}
	client := startServer(f, unlimitedRates).newClient()
	testutil.PushRecords(f, client, testutil.NewRecords(2)...)
	epoch, _, _ := strings.Cut(testutil.PullRecords(f, client, "").Cursor, ".")
	recordCountByCursor := map[string]int{"": 2, epoch + ".0": 2, epoch + ".1": 1, epoch + ".2": 0}
	f.Fuzz(func(t *testing.T, startsWithEpoch bool, cursor string) {
		if startsWithEpoch {
			cursor = epoch + cursor
		}
		page, err := client.Pull(cursor)
		if expectedCount, isValid := recordCountByCursor[cursor]; isValid {
			testutil.RequireNoError(t, err)
			testutil.RequireEqual(t, len(page.Records), expectedCount)
		} else {
			testutil.RequireProblem(t, err, http.StatusConflict, "unknown_cursor")
		}
	})
}
