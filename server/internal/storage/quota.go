package storage

import "fmt"

// Quota bounds the size of one store.
type Quota struct {
	MaxRecords int
	MaxBytes   int
}

// QuotaError reports a push that would grow a store past its Quota.
type QuotaError struct {
	Limit int
	Unit  string
}

func (e *QuotaError) Error() string {
	return fmt.Sprintf("the store would exceed its quota of %d %s", e.Limit, e.Unit)
}

// checkGrowth refuses only growth, so a full store still accepts tombstones.
func (q Quota) checkGrowth(current store, changes changeSet) error {
	insertCount := int64(len(changes.inserts))
	if insertCount > 0 && current.recordCount+insertCount > int64(q.MaxRecords) {
		return &QuotaError{Limit: q.MaxRecords, Unit: "records"}
	}
	if changes.byteDelta > 0 && current.byteCount+changes.byteDelta > int64(q.MaxBytes) {
		return &QuotaError{Limit: q.MaxBytes, Unit: "payload bytes"}
	}
	return nil
}
