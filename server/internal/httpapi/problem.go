package httpapi

import (
	"errors"
	"fmt"
	"math"
	"net/http"
	"strconv"
	"time"

	"doseday/server/internal/storage"
)

// problem is an RFC 9457 error response.
type problem struct {
	Title  string `json:"title"`
	Status int    `json:"status"`
	Code   string `json:"code"`
	Detail string `json:"detail"`
	Field  string `json:"field,omitempty"`

	retryAfter time.Duration
}

func (p *problem) Error() string {
	return p.Detail
}

func newProblem(status int, code, detailFormat string, args ...any) *problem {
	return &problem{Title: http.StatusText(status), Status: status, Code: code, Detail: fmt.Sprintf(detailFormat, args...)}
}

// newFieldProblem returns a problem whose detail is field followed by requirement.
func newFieldProblem(status int, code, field, requirement string) *problem {
	p := newProblem(status, code, "%s %s", field, requirement)
	p.Field = field
	return p
}

func newInvalidFieldProblem(field, requirement string) *problem {
	return newFieldProblem(http.StatusBadRequest, "invalid_request", field, requirement)
}

func newRateLimitProblem(retryAfter time.Duration, limit int, unit string) *problem {
	p := newProblem(http.StatusTooManyRequests, "rate_limited", "the limit of %d %s is reached", limit, unit)
	p.retryAfter = retryAfter
	return p
}

// convertToProblem is the one mapping from errors to statuses. An unrecognized error comes from the
// database; every operation is atomic and idempotent, so the client is told to retry.
func convertToProblem(err error) *problem {
	if p, ok := errors.AsType[*problem](err); ok {
		return p
	}
	if quotaErr, ok := errors.AsType[*storage.QuotaError](err); ok {
		return newProblem(http.StatusRequestEntityTooLarge, "quota_exceeded", "%v", quotaErr)
	}
	switch {
	case errors.Is(err, storage.ErrMalformedKey):
		return newProblem(http.StatusUnauthorized, "invalid_store_key", "%v", err)
	case errors.Is(err, storage.ErrUnknownCursor):
		return newFieldProblem(http.StatusConflict, "unknown_cursor", "since", "is not a cursor that this store issued")
	case errors.Is(err, storage.ErrStoreDeleted):
		return newProblem(http.StatusGone, "store_deleted", "%v", storage.ErrStoreDeleted)
	default:
		p := newProblem(http.StatusServiceUnavailable, "unavailable", "the database is unavailable")
		p.retryAfter = time.Second
		return p
	}
}

func writeProblem(w http.ResponseWriter, p *problem) {
	if p.retryAfter > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(p.retryAfter.Seconds()))))
	}
	if p.Status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	writeJSON(w, p.Status, "application/problem+json", p)
}
