package storage

import (
	"time"

	"github.com/google/uuid"
)

// Record is one synced value. Type and Payload are opaque to the server.
type Record struct {
	ID        uuid.UUID
	Type      string
	UpdatedAt time.Time
	Payload   []byte
}

// selectLatestPerID keeps, for each id, the record that applying the batch in order would leave:
// the first one with the latest UpdatedAt.
func selectLatestPerID(records []Record) []Record {
	latest := make([]Record, 0, len(records))
	indexByID := make(map[uuid.UUID]int, len(records))
	for _, record := range records {
		index, found := indexByID[record.ID]
		if !found {
			indexByID[record.ID] = len(latest)
			latest = append(latest, record)
		} else if record.UpdatedAt.After(latest[index].UpdatedAt) {
			latest[index] = record
		}
	}
	return latest
}
