package storage

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// PageSize is the maximum number of records in a Page.
const PageSize = 500

// Page is one response of Pull.
type Page struct {
	Records []Record
	Cursor  string
	HasMore bool
}

// Pull returns the records of key's store that changed after the cursor since, in commit order. An
// empty since starts from the beginning; an unknown store then yields an empty Page.
func (d *Database) Pull(ctx context.Context, key KeyHash, since string) (Page, error) {
	current, err := scanStore(d.pool.QueryRow(ctx, selectStoreSQL, key[:]))
	switch {
	case errors.Is(err, pgx.ErrNoRows) && since == "":
		return Page{}, nil
	case errors.Is(err, pgx.ErrNoRows):
		return Page{}, ErrUnknownCursor
	case err != nil:
		return Page{}, fmt.Errorf("read store: %w", err)
	}

	position := cursor{epoch: current.epoch}
	if since != "" {
		position, err = parseCursor(since)
		if err != nil || position.epoch != current.epoch || position.revision > current.revision {
			return Page{}, ErrUnknownCursor
		}
	}
	if position.revision == current.revision {
		return Page{Cursor: position.String()}, nil
	}
	page, err := d.readPage(ctx, current.id, position)
	if err != nil {
		return Page{}, fmt.Errorf("read records: %w", err)
	}
	return page, nil
}

func (d *Database) readPage(ctx context.Context, storeID int64, position cursor) (Page, error) {
	// "revision > 0" is the predicate of the revision index. The extra row determines HasMore.
	rows, _ := d.pool.Query(ctx, `
		SELECT id, type, updated_at, payload, revision FROM records
		WHERE store_id = $1 AND revision > $2 AND revision > 0
		ORDER BY revision LIMIT $3`, storeID, position.revision, PageSize+1)
	var page Page
	var id pgtype.UUID
	var record Record
	var revision int64
	_, err := pgx.ForEachRow(rows, []any{&id, &record.Type, &record.UpdatedAt, &record.Payload, &revision}, func() error {
		if len(page.Records) == PageSize {
			page.HasMore = true
			return nil
		}
		record.ID = id.Bytes
		page.Records = append(page.Records, record)
		position.revision = revision
		return nil
	})
	page.Cursor = position.String()
	return page, err
}
