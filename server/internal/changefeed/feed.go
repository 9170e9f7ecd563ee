// Package changefeed delivers the database's change notifications to this instance's subscribers.
package changefeed

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"doseday/server/internal/storage"
)

const (
	minReconnectDelay = 100 * time.Millisecond
	maxReconnectDelay = 5 * time.Second
)

// Feed signals subscribers after each commit to their store.
type Feed struct {
	database *storage.Database
	logger   *slog.Logger
	cancel   context.CancelFunc
	done     chan struct{}

	mutex       sync.Mutex
	subscribers map[storage.KeyHash]map[chan struct{}]struct{}
}

// Start returns a Feed that is already listening. It reconnects by itself until Close is called.
func Start(ctx context.Context, database *storage.Database, logger *slog.Logger) (*Feed, error) {
	listener, err := database.OpenChangeListener(ctx)
	if err != nil {
		return nil, err
	}
	runCtx, cancel := context.WithCancel(context.Background())
	feed := &Feed{
		database:    database,
		logger:      logger,
		cancel:      cancel,
		done:        make(chan struct{}),
		subscribers: make(map[storage.KeyHash]map[chan struct{}]struct{}),
	}
	go feed.run(runCtx, listener)
	return feed, nil
}

// Close stops the feed and closes its database connection.
func (f *Feed) Close() {
	f.cancel()
	<-f.done
}

// Subscribe returns a channel that receives a value after a commit to key's store. Commits that
// occur while a value is pending are coalesced, so a slow subscriber delays no other.
func (f *Feed) Subscribe(key storage.KeyHash) (changes <-chan struct{}, unsubscribe func()) {
	channel := make(chan struct{}, 1)
	f.mutex.Lock()
	defer f.mutex.Unlock()
	if f.subscribers[key] == nil {
		f.subscribers[key] = make(map[chan struct{}]struct{})
	}
	f.subscribers[key][channel] = struct{}{}
	return channel, func() {
		f.mutex.Lock()
		defer f.mutex.Unlock()
		delete(f.subscribers[key], channel)
		if len(f.subscribers[key]) == 0 {
			delete(f.subscribers, key)
		}
	}
}

func (f *Feed) run(ctx context.Context, listener *storage.ChangeListener) {
	defer close(f.done)
	for {
		err := f.forwardChanges(ctx, listener)
		listener.Close()
		if ctx.Err() != nil {
			return
		}
		f.logger.Warn("change feed disconnected", "error", err)
		if listener, err = f.reconnect(ctx); err != nil {
			return
		}
		f.logger.Info("change feed reconnected")
		// Notifications sent while disconnected are lost, so any store may have changed.
		f.signalAllStores()
	}
}

func (f *Feed) forwardChanges(ctx context.Context, listener *storage.ChangeListener) error {
	for {
		key, err := listener.WaitForChange(ctx)
		if err != nil {
			return err
		}
		f.mutex.Lock()
		signalChannels(f.subscribers[key])
		f.mutex.Unlock()
	}
}

// reconnect retries with exponential backoff and fails only when ctx is done.
func (f *Feed) reconnect(ctx context.Context) (*storage.ChangeListener, error) {
	for delay := minReconnectDelay; ; delay = min(2*delay, maxReconnectDelay) {
		select {
		case <-ctx.Done():
			return nil, ctx.Err()
		case <-time.After(delay):
		}
		listener, err := f.database.OpenChangeListener(ctx)
		if err == nil {
			return listener, nil
		}
		f.logger.Warn("change feed reconnection failed", "error", err)
	}
}

func (f *Feed) signalAllStores() {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	for _, channels := range f.subscribers {
		signalChannels(channels)
	}
}

func signalChannels(channels map[chan struct{}]struct{}) {
	for channel := range channels {
		select {
		case channel <- struct{}{}:
		default:
		}
	}
}
