package storage

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// storedVersion is what a push needs to know about the record that it may replace.
type storedVersion struct {
	updatedAt    time.Time
	payloadBytes int64
}

// changeSet holds the records of a push that are not stale, and their effect on the store's size.
type changeSet struct {
	inserts      []Record
	replacements []Record
	byteDelta    int64
}

// Push applies records to key's store in one transaction, creating the store on first use. A record
// replaces the stored one only if its UpdatedAt is later; a stale record is ignored.
func (d *Database) Push(ctx context.Context, key KeyHash, records []Record, guard CreationGuard) error {
	records = selectLatestPerID(records)
	err := pgx.BeginFunc(ctx, d.pool, func(tx pgx.Tx) error {
		locked, err := lockStore(ctx, tx, key, guard)
		if err != nil {
			return err
		}
		versions, err := loadStoredVersions(ctx, tx, locked.id, records)
		if err != nil {
			return err
		}
		changes := computeChanges(records, versions)
		if len(changes.inserts) == 0 && len(changes.replacements) == 0 {
			return nil
		}
		if err := d.quota.checkGrowth(locked, changes); err != nil {
			return err
		}
		return writeChanges(ctx, tx, key, locked, changes)
	})
	if err != nil {
		return fmt.Errorf("push records: %w", err)
	}
	return nil
}

func loadStoredVersions(ctx context.Context, tx pgx.Tx, storeID int64, records []Record) (map[uuid.UUID]storedVersion, error) {
	ids := make(pgtype.FlatArray[pgtype.UUID], len(records))
	for index, record := range records {
		ids[index] = encodeUUID(record.ID)
	}
	// LIMIT keeps the subquery from being flattened into a join, which could scan the whole store.
	rows, _ := tx.Query(ctx, `
		SELECT pushed.id, stored.updated_at, stored.payload_bytes
		FROM unnest($2::uuid[]) AS pushed (id),
		LATERAL (
			SELECT updated_at, length(payload) AS payload_bytes
			FROM records WHERE store_id = $1 AND id = pushed.id LIMIT 1
		) AS stored`, storeID, ids)
	versions := make(map[uuid.UUID]storedVersion)
	var id pgtype.UUID
	var version storedVersion
	_, err := pgx.ForEachRow(rows, []any{&id, &version.updatedAt, &version.payloadBytes}, func() error {
		versions[id.Bytes] = version
		return nil
	})
	return versions, err
}

func computeChanges(records []Record, versions map[uuid.UUID]storedVersion) changeSet {
	changes := changeSet{inserts: make([]Record, 0, len(records)-len(versions))}
	for _, record := range records {
		stored, found := versions[record.ID]
		switch {
		case !found:
			changes.inserts = append(changes.inserts, record)
		case record.UpdatedAt.After(stored.updatedAt):
			changes.replacements = append(changes.replacements, record)
		default:
			continue
		}
		changes.byteDelta += int64(len(record.Payload)) - stored.payloadBytes
	}
	return changes
}

// writeChanges needs no conflict handling, because tx holds the store's lock. New records can
// therefore use COPY, which is faster than an upsert.
func writeChanges(ctx context.Context, tx pgx.Tx, key KeyHash, locked store, changes changeSet) error {
	revision := locked.revision
	if len(changes.inserts) > 0 {
		columns := []string{"store_id", "id", "revision", "updated_at", "type", "payload"}
		rows := pgx.CopyFromSlice(len(changes.inserts), func(index int) ([]any, error) {
			record := changes.inserts[index]
			rowRevision := locked.revision + int64(index) + 1
			return []any{locked.id, encodeUUID(record.ID), rowRevision, record.UpdatedAt, record.Type, record.Payload}, nil
		})
		if _, err := tx.CopyFrom(ctx, pgx.Identifier{"records"}, columns, rows); err != nil {
			return err
		}
		revision += int64(len(changes.inserts))
	}

	var batch pgx.Batch
	for _, record := range changes.replacements {
		revision++
		batch.Queue(`
			UPDATE records SET revision = $3, updated_at = $4, type = $5, payload = $6
			WHERE store_id = $1 AND id = $2`,
			locked.id, encodeUUID(record.ID), revision, record.UpdatedAt, record.Type, record.Payload)
	}
	batch.Queue(`
		UPDATE stores SET revision = $2, record_count = record_count + $3, byte_count = byte_count + $4
		WHERE id = $1`, locked.id, revision, len(changes.inserts), changes.byteDelta)
	queueChangeNotification(&batch, key)
	return tx.SendBatch(ctx, &batch).Close()
}

// encodeUUID selects pgx's binary encoding; uuid.UUID would be encoded through its text form.
func encodeUUID(id uuid.UUID) pgtype.UUID {
	return pgtype.UUID{Bytes: id, Valid: true}
}
