// Package syncclient is a client of the sync API for tests and benchmarks. It shares no code with
// the server's encoding, so it checks that encoding independently.
package syncclient

import (
	"bytes"
	"crypto/rand"
	"encoding/hex"
	"fmt"
	"io"
	"net/http"
	"net/url"

	"github.com/go-json-experiment/json"
)

// Record is the JSON form of a record.
type Record struct {
	ID        string `json:"id"`
	Type      string `json:"type"`
	UpdatedAt string `json:"updatedAt"`
	Payload   []byte `json:"payload"`
}

// Page is the response to a pull.
type Page struct {
	Records []Record `json:"records"`
	Cursor  string   `json:"cursor"`
	HasMore bool     `json:"hasMore"`
}

// ResponseError is a response whose status is not 2xx.
type ResponseError struct {
	Status int         `json:"-"`
	Header http.Header `json:"-"`
	Code   string      `json:"code"`
	Detail string      `json:"detail"`
	Field  string      `json:"field"`
}

func (e *ResponseError) Error() string {
	return fmt.Sprintf("status %d, code %q: %s", e.Status, e.Code, e.Detail)
}

// Client accesses one store on one server.
type Client struct {
	BaseURL    string
	Key        string
	HTTPClient *http.Client
}

// New returns a Client with a random store key.
func New(baseURL string) Client {
	key := make([]byte, 32)
	rand.Read(key)
	return Client{BaseURL: baseURL, Key: hex.EncodeToString(key), HTTPClient: http.DefaultClient}
}

// Push sends records as one batch and returns the accepted ids.
func (c Client) Push(records ...Record) ([]string, error) {
	body, err := json.Marshal(records)
	if err != nil {
		return nil, err
	}
	return c.PushBody(bytes.NewReader(body))
}

// PushBody sends an encoded batch and returns the accepted ids.
func (c Client) PushBody(body io.Reader) ([]string, error) {
	var response struct {
		AcceptedIDs []string `json:"acceptedIds"`
	}
	err := c.SendRequest(http.MethodPost, "/sync/push", body, &response)
	return response.AcceptedIDs, err
}

// Pull returns the page after the cursor since.
func (c Client) Pull(since string) (Page, error) {
	var page Page
	err := c.SendRequest(http.MethodGet, "/sync/pull?since="+url.QueryEscape(since), nil, &page)
	return page, err
}

// PullAll returns the pages after the cursor since, concatenated.
func (c Client) PullAll(since string) (Page, error) {
	combined := Page{Cursor: since}
	for {
		page, err := c.Pull(combined.Cursor)
		if err != nil {
			return Page{}, err
		}
		combined.Records = append(combined.Records, page.Records...)
		combined.Cursor = page.Cursor
		if !page.HasMore {
			return combined, nil
		}
	}
}

// DeleteStore erases the store.
func (c Client) DeleteStore() error {
	return c.SendRequest(http.MethodDelete, "/sync/store", nil, nil)
}

// SendRequest decodes a 2xx response into result, unless result is nil. Any other status is a
// *ResponseError. An empty Key sends no bearer token.
func (c Client) SendRequest(method, path string, body io.Reader, result any) error {
	request, err := http.NewRequest(method, c.BaseURL+path, body)
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	if c.Key != "" {
		request.Header.Set("Authorization", "Bearer "+c.Key)
	}
	response, err := c.HTTPClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	if err != nil {
		return err
	}
	if response.StatusCode >= http.StatusMultipleChoices {
		responseErr := &ResponseError{Status: response.StatusCode, Header: response.Header, Detail: string(responseBody)}
		_ = json.Unmarshal(responseBody, responseErr) // A body that is not a problem remains as Detail.
		return responseErr
	}
	if result == nil {
		return nil
	}
	return json.Unmarshal(responseBody, result)
}
