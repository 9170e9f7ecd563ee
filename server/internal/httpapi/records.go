package httpapi

import (
	"bufio"
	"errors"
	"fmt"
	"io"
	"net/http"
	"os"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"

	"doseday/server/internal/config"
	"doseday/server/internal/storage"
)

const (
	timestampLayout = "2006-01-02T15:04:05.000Z07:00"
	maxTypeLength   = 64
	readBufferBytes = 64 << 10
)

// wireRecord is the JSON form of a record. ID, Type and UpdatedAt are the associated data of the
// encrypted payload, so only the spelling that encodeRecords reproduces is accepted.
type wireRecord struct {
	ID        string `json:"id"`
	Type      string `json:"type"`
	UpdatedAt string `json:"updatedAt"`
	Payload   []byte `json:"payload"`
}

var requirementByMember = map[string]string{
	"id":        "must be a lowercase UUID string",
	"type":      fmt.Sprintf("must be a string of 1 to %d characters without control characters", maxTypeLength),
	"updatedAt": "must be a UTC timestamp string with milliseconds, such as 2027-06-10T07:00:00.000Z",
	"payload":   "must be a padded standard base64 string",
}

func encodeRecords(records []storage.Record) []wireRecord {
	encoded := make([]wireRecord, len(records))
	for index, record := range records {
		encoded[index] = wireRecord{
			ID:        record.ID.String(),
			Type:      record.Type,
			UpdatedAt: formatTimestamp(record.UpdatedAt),
			Payload:   record.Payload,
		}
	}
	return encoded
}

func formatTimestamp(instant time.Time) string {
	return instant.UTC().Format(timestampLayout)
}

// decodeRecords validates a push body as a stream and stops at the first fault, so limits bound its
// memory. Every error is a *problem.
func decodeRecords(body io.Reader, limits config.Limits) ([]storage.Record, error) {
	decoder := jsontext.NewDecoder(bufio.NewReaderSize(body, readBufferBytes), json.RejectUnknownMembers(true))
	token, err := decoder.ReadToken()
	if err != nil {
		return nil, convertReadError(err, "records")
	}
	if token.Kind() != '[' {
		return nil, newInvalidFieldProblem("records", "must be a JSON array")
	}
	var records []storage.Record
	for decoder.PeekKind() != ']' {
		var wire wireRecord
		if err := json.UnmarshalDecode(decoder, &wire); err != nil {
			return nil, convertDecodeError(err, len(records))
		}
		if len(records) == limits.MaxBatchRecords {
			return nil, newFieldProblem(http.StatusRequestEntityTooLarge, "too_many_records", "records",
				fmt.Sprintf("must have at most %d items", limits.MaxBatchRecords))
		}
		record, err := validateRecord(wire, len(records), limits.MaxPayloadBytes)
		if err != nil {
			return nil, err
		}
		records = append(records, record)
	}
	if _, err := decoder.ReadToken(); err != nil {
		return nil, convertReadError(err, "records")
	}
	if _, err := decoder.ReadToken(); err != io.EOF {
		return nil, convertReadError(err, "records")
	}
	return records, nil
}

func validateRecord(wire wireRecord, index, maxPayloadBytes int) (storage.Record, error) {
	id, err := uuid.Parse(wire.ID)
	if err != nil || id.String() != wire.ID {
		return storage.Record{}, newMemberProblem(index, "id")
	}
	if wire.Type == "" || utf8.RuneCountInString(wire.Type) > maxTypeLength || strings.ContainsFunc(wire.Type, unicode.IsControl) {
		return storage.Record{}, newMemberProblem(index, "type")
	}
	updatedAt, err := time.Parse(time.RFC3339, wire.UpdatedAt)
	if err != nil || formatTimestamp(updatedAt) != wire.UpdatedAt {
		return storage.Record{}, newMemberProblem(index, "updatedAt")
	}
	if wire.Payload == nil {
		return storage.Record{}, newMemberProblem(index, "payload")
	}
	if len(wire.Payload) > maxPayloadBytes {
		return storage.Record{}, newFieldProblem(http.StatusRequestEntityTooLarge, "payload_too_large",
			formatRecordPath(index)+".payload", fmt.Sprintf("must decode to at most %d bytes", maxPayloadBytes))
	}
	return storage.Record{ID: id, Type: wire.Type, UpdatedAt: updatedAt, Payload: wire.Payload}, nil
}

// convertDecodeError describes a failure to decode the record at index, without echoing its content.
func convertDecodeError(err error, index int) *problem {
	path := formatRecordPath(index)
	if semanticErr, ok := errors.AsType[*json.SemanticError](err); ok {
		if member := semanticErr.JSONPointer.LastToken(); requirementByMember[member] != "" {
			return newMemberProblem(index, member)
		}
		return newInvalidFieldProblem(path, "must be an object with only id, type, updatedAt and payload")
	}
	if syntaxErr, ok := errors.AsType[*jsontext.SyntacticError](err); ok {
		if member := syntaxErr.JSONPointer.LastToken(); requirementByMember[member] != "" {
			path += "." + member
		}
	}
	return convertReadError(err, path)
}

// convertReadError describes a body that is oversized, late, truncated or not a single JSON value.
func convertReadError(err error, field string) *problem {
	if sizeErr, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return newRequestTooLargeProblem(sizeErr.Limit)
	}
	if errors.Is(err, os.ErrDeadlineExceeded) {
		return newProblem(http.StatusRequestTimeout, "request_timeout", "the request body did not arrive within the read timeout")
	}
	if syntaxErr, ok := errors.AsType[*jsontext.SyntacticError](err); ok {
		return newInvalidFieldProblem(field, fmt.Sprintf("is not valid JSON at byte %d", syntaxErr.ByteOffset))
	}
	return newInvalidFieldProblem(field, "must be exactly one complete JSON value")
}

func newMemberProblem(index int, member string) *problem {
	return newInvalidFieldProblem(formatRecordPath(index)+"."+member, requirementByMember[member])
}

func newRequestTooLargeProblem(maxBytes int64) *problem {
	return newProblem(http.StatusRequestEntityTooLarge, "request_too_large", "the request body must be at most %d bytes", maxBytes)
}

func formatRecordPath(index int) string {
	return fmt.Sprintf("records[%d]", index)
}
