package storage

import (
	"strconv"
	"strings"

	"github.com/google/uuid"
)

// cursor is a position in one store's change sequence. The epoch is random per store and changes
// on rotation, so a cursor is valid neither in another store nor after a wipe or a restore.
type cursor struct {
	epoch    uuid.UUID
	revision int64
}

func (c cursor) String() string {
	return c.epoch.String() + "." + strconv.FormatInt(c.revision, 10)
}

// parseCursor accepts exactly the strings that cursor.String produces.
func parseCursor(text string) (cursor, error) {
	epochText, revisionText, _ := strings.Cut(text, ".")
	epoch, epochErr := uuid.Parse(epochText)
	revision, revisionErr := strconv.ParseInt(revisionText, 10, 64)
	parsed := cursor{epoch: epoch, revision: revision}
	if epochErr != nil || revisionErr != nil || revision < 0 || parsed.String() != text {
		return cursor{}, ErrUnknownCursor
	}
	return parsed, nil
}
