package httpapi_test

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"

	"doseday/server/internal/changefeed"
	"doseday/server/internal/config"
	"doseday/server/internal/dev/devdb"
	"doseday/server/internal/dev/syncclient"
	"doseday/server/internal/dev/testutil"
	"doseday/server/internal/httpapi"
	"doseday/server/internal/storage"
)

// settings maps environment variable names to values.
type settings map[string]string

var unlimitedRates = settings{"REQUEST_BURST": "1000000000", "NEW_STORES_PER_HOUR": "1000000000"}

// testServer is the API on a loopback port and a database of its own.
type testServer struct {
	url      string
	database devdb.Database
}

func startServer(t testing.TB, environment settings) testServer {
	t.Helper()
	server := testServer{database: testutil.CreateDatabase(t)}
	loaded, err := config.Load(func(name string) string {
		if name == "DATABASE_URL" {
			return server.database.URL
		}
		return environment[name]
	})
	testutil.RequireNoError(t, err)
	database, err := storage.Open(context.Background(), loaded.DatabaseURL, loaded.Limits.StoreQuota)
	testutil.RequireNoError(t, err)
	t.Cleanup(database.Close)
	logger := slog.New(slog.DiscardHandler)
	feed, err := changefeed.Start(context.Background(), database, logger)
	testutil.RequireNoError(t, err)
	t.Cleanup(feed.Close)
	api := httpapi.New(database, feed, loaded, logger)
	t.Cleanup(api.CloseSockets)
	httpServer := httptest.NewServer(api)
	t.Cleanup(httpServer.Close)
	server.url = httpServer.URL
	return server
}

// newClient returns a client with a new key, whose requests fail if a response violates the contract.
func (s testServer) newClient() syncclient.Client {
	return s.newClientWithHeader(nil)
}

func (s testServer) newClientWithHeader(header http.Header) syncclient.Client {
	client := syncclient.New(s.url)
	client.HTTPClient = &http.Client{Transport: contractTransport{header: header}}
	return client
}

var loadContract = sync.OnceValues(func() (*openapi3.T, error) {
	contract, err := openapi3.NewLoader().LoadFromFile("../../api/openapi.yaml")
	if err != nil {
		return nil, err
	}
	return contract, contract.Validate(context.Background())
})

// contractTransport adds header to each request and validates each response against openapi.yaml.
type contractTransport struct {
	header http.Header
}

func (c contractTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	request = request.Clone(request.Context())
	for name, values := range c.header {
		request.Header[name] = values
	}
	response, err := http.DefaultTransport.RoundTrip(request)
	if err != nil {
		return nil, err
	}
	if err := validateResponse(request, response); err != nil {
		return nil, fmt.Errorf("response with status %d violates openapi.yaml: %w", response.StatusCode, err)
	}
	return response, nil
}

func validateResponse(request *http.Request, response *http.Response) error {
	contract, err := loadContract()
	if err != nil {
		return err
	}
	body, err := io.ReadAll(response.Body)
	response.Body.Close()
	if err != nil {
		return err
	}
	response.Body = io.NopCloser(bytes.NewReader(body))
	pathItem := contract.Paths.Find(request.URL.Path)
	route := &routers.Route{Spec: contract, PathItem: pathItem, Operation: pathItem.GetOperation(request.Method)}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	})
}

// reviseRecord returns a version of record with another timestamp and payload.
func reviseRecord(record syncclient.Record, updatedAt, payload string) syncclient.Record {
	record.UpdatedAt = updatedAt
	record.Payload = []byte(payload)
	return record
}

// These are 1 ms either side of the timestamp of testutil.NewRecord.
const (
	earlierTimestamp = "2027-06-10T07:00:00.499Z"
	laterTimestamp   = "2027-06-10T07:00:00.501Z"
)
