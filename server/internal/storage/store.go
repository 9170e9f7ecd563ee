package storage

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// CreationGuard is called before the creation of a store commits. An error cancels the creation and
// is returned, wrapped, to the caller.
type CreationGuard func() error

// store is a row of the stores table.
type store struct {
	id          int64
	epoch       uuid.UUID
	revision    int64
	recordCount int64
	byteCount   int64
}

const selectStoreSQL = `
	SELECT id, epoch, revision, record_count, byte_count, deleted FROM stores WHERE key_hash = $1`

// scanStore returns pgx.ErrNoRows for an unknown store and ErrStoreDeleted for a deleted one.
func scanStore(row pgx.Row) (store, error) {
	var s store
	var deleted bool
	if err := row.Scan(&s.id, &s.epoch, &s.revision, &s.recordCount, &s.byteCount, &deleted); err != nil {
		return store{}, err
	}
	if deleted {
		return store{}, ErrStoreDeleted
	}
	return s, nil
}

// lockStore locks the row of key's store until tx ends, and creates the row if there is none.
// Writers take this lock before they allocate revisions, so revision order is commit order and a
// reader's cursor never passes an uncommitted record.
func lockStore(ctx context.Context, tx pgx.Tx, key KeyHash, guard CreationGuard) (store, error) {
	const lockSQL = selectStoreSQL + ` FOR UPDATE`
	locked, err := scanStore(tx.QueryRow(ctx, lockSQL, key[:]))
	if !errors.Is(err, pgx.ErrNoRows) {
		return locked, err
	}
	tag, err := tx.Exec(ctx, `INSERT INTO stores (key_hash) VALUES ($1) ON CONFLICT DO NOTHING`, key[:])
	if err != nil {
		return store{}, err
	}
	if tag.RowsAffected() == 1 {
		if err := guard(); err != nil {
			return store{}, err
		}
	}
	return scanStore(tx.QueryRow(ctx, lockSQL, key[:]))
}

// CheckStore returns ErrStoreDeleted if key's store was erased. An unknown key is not an error.
func (d *Database) CheckStore(ctx context.Context, key KeyHash) error {
	_, err := scanStore(d.pool.QueryRow(ctx, selectStoreSQL, key[:]))
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("check store: %w", err)
	}
	return nil
}

// DeleteStore erases the records of key's store and invalidates key permanently, also if it had no
// store: a first push may still be in flight.
func (d *Database) DeleteStore(ctx context.Context, key KeyHash, guard CreationGuard) error {
	err := pgx.BeginFunc(ctx, d.pool, func(tx pgx.Tx) error {
		locked, err := lockStore(ctx, tx, key, guard)
		if err != nil {
			return err
		}
		var batch pgx.Batch
		batch.Queue(`DELETE FROM records WHERE store_id = $1`, locked.id)
		batch.Queue(`
			UPDATE stores SET deleted = true, revision = 0, record_count = 0, byte_count = 0
			WHERE id = $1`, locked.id)
		queueChangeNotification(&batch, key)
		return tx.SendBatch(ctx, &batch).Close()
	})
	if err != nil {
		return fmt.Errorf("delete store: %w", err)
	}
	return nil
}

// RotateEpochs invalidates every issued cursor and returns the number of stores affected.
func (d *Database) RotateEpochs(ctx context.Context) (int64, error) {
	tag, err := d.pool.Exec(ctx, `UPDATE stores SET epoch = gen_random_uuid() WHERE NOT deleted`)
	if err != nil {
		return 0, fmt.Errorf("rotate epochs: %w", err)
	}
	return tag.RowsAffected(), nil
}
