package httpapi

import (
	"context"
	"net/http"
	"net/url"
	"time"
)

const healthTimeout = 2 * time.Second

type pushResponse struct {
	AcceptedIDs []string `json:"acceptedIds"`
}

type pullResponse struct {
	Records []wireRecord `json:"records"`
	Cursor  string       `json:"cursor"`
	HasMore bool         `json:"hasMore"`
}

func (a *API) handlePush(w http.ResponseWriter, r *http.Request) (int, error) {
	key, err := a.authenticateRequest(r)
	if err != nil {
		return 0, err
	}
	maxBytes := int64(a.limits.MaxRequestBytes)
	if r.ContentLength > maxBytes {
		return 0, newRequestTooLargeProblem(maxBytes)
	}
	records, err := decodeRecords(http.MaxBytesReader(w, r.Body, maxBytes), a.limits)
	if err != nil {
		return 0, err
	}

	ctx, cancel := context.WithTimeout(r.Context(), a.databaseTimeout)
	defer cancel()
	if err := a.database.Push(ctx, key, records, a.newCreationGuard(r)); err != nil {
		return 0, err
	}
	response := pushResponse{AcceptedIDs: make([]string, len(records))}
	for index, record := range records {
		response.AcceptedIDs[index] = record.ID.String()
	}
	return writeSuccess(w, response)
}

func (a *API) handlePull(w http.ResponseWriter, r *http.Request) (int, error) {
	key, err := a.authenticateRequest(r)
	if err != nil {
		return 0, err
	}
	// r.URL.Query would drop a malformed since, and the pull would restart from the beginning.
	query, err := url.ParseQuery(r.URL.RawQuery)
	if err != nil || len(query["since"]) > 1 {
		return 0, newInvalidFieldProblem("since", "must occur at most once, in a URL-encoded query")
	}

	ctx, cancel := context.WithTimeout(r.Context(), a.databaseTimeout)
	defer cancel()
	page, err := a.database.Pull(ctx, key, query.Get("since"))
	if err != nil {
		return 0, err
	}
	return writeSuccess(w, pullResponse{Records: encodeRecords(page.Records), Cursor: page.Cursor, HasMore: page.HasMore})
}

func (a *API) handleDeleteStore(w http.ResponseWriter, r *http.Request) (int, error) {
	key, err := a.authenticateRequest(r)
	if err != nil {
		return 0, err
	}
	ctx, cancel := context.WithTimeout(r.Context(), a.databaseTimeout)
	defer cancel()
	if err := a.database.DeleteStore(ctx, key, a.newCreationGuard(r)); err != nil {
		return 0, err
	}
	w.WriteHeader(http.StatusNoContent)
	return http.StatusNoContent, nil
}

func (a *API) handleHealth(w http.ResponseWriter, r *http.Request) (int, error) {
	ctx, cancel := context.WithTimeout(r.Context(), healthTimeout)
	defer cancel()
	if err := a.database.Ping(ctx); err != nil {
		return 0, err
	}
	return writeSuccess(w, map[string]string{"status": "ok"})
}

func writeSuccess(w http.ResponseWriter, body any) (int, error) {
	writeJSON(w, http.StatusOK, "application/json", body)
	return http.StatusOK, nil
}
