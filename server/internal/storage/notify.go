package storage

import (
	"context"
	"encoding/hex"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	changeChannel = "store_changes"
	// listenerPingInterval bounds the time for which a half-open connection goes unnoticed.
	listenerPingInterval = 30 * time.Second
	listenerTimeout      = 5 * time.Second
)

// queueChangeNotification makes PostgreSQL notify every ChangeListener when the transaction commits.
func queueChangeNotification(batch *pgx.Batch, key KeyHash) {
	batch.Queue(`SELECT pg_notify($1, $2)`, changeChannel, hex.EncodeToString(key[:]))
}

// ChangeListener receives the commits of all server instances on a connection of its own.
type ChangeListener struct {
	conn *pgx.Conn
}

// OpenChangeListener returns a listener that receives every change committed after the call.
func (d *Database) OpenChangeListener(ctx context.Context) (*ChangeListener, error) {
	ctx, cancel := context.WithTimeout(ctx, listenerTimeout)
	defer cancel()
	conn, err := pgx.ConnectConfig(ctx, d.pool.Config().ConnConfig)
	if err != nil {
		return nil, fmt.Errorf("connect change listener: %w", err)
	}
	listener := &ChangeListener{conn: conn}
	if _, err := conn.Exec(ctx, "LISTEN "+changeChannel); err != nil {
		listener.Close()
		return nil, fmt.Errorf("listen for changes: %w", err)
	}
	return listener, nil
}

// WaitForChange blocks until a store changes and returns its key hash. After an error the listener
// is unusable.
func (l *ChangeListener) WaitForChange(ctx context.Context) (KeyHash, error) {
	for {
		waitCtx, cancel := context.WithTimeout(ctx, listenerPingInterval)
		notification, err := l.conn.WaitForNotification(waitCtx)
		cancel()
		if err == nil {
			if hash, err := hex.DecodeString(notification.Payload); err == nil && len(hash) == len(KeyHash{}) {
				return KeyHash(hash), nil
			}
			continue
		}
		if ctx.Err() != nil || !pgconn.Timeout(err) {
			return KeyHash{}, fmt.Errorf("wait for change: %w", err)
		}
		if err := l.ping(ctx); err != nil {
			return KeyHash{}, fmt.Errorf("ping change listener: %w", err)
		}
	}
}

func (l *ChangeListener) ping(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, listenerTimeout)
	defer cancel()
	return l.conn.Ping(ctx)
}

// Close closes the listener's connection.
func (l *ChangeListener) Close() {
	ctx, cancel := context.WithTimeout(context.Background(), listenerTimeout)
	defer cancel()
	_ = l.conn.Close(ctx) // The socket is closed even if the termination message cannot be sent.
}
