package main

import (
	"net/http"
	"os"
	"sync"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"doseday/server/internal/dev/devdb"
	"doseday/server/internal/dev/syncclient"
	"doseday/server/internal/dev/testutil"
)

// attempt is one pushed batch and whether the server acknowledged it.
type attempt struct {
	records        []syncclient.Record
	isAcknowledged bool
}

// pushDuringFault pushes from several writers, and calls injectFault while they are pushing.
func pushDuringFault(t *testing.T, client syncclient.Client, injectFault func()) []attempt {
	const writerCount, batchSize = 4, 20
	var acknowledgedCount atomic.Int64
	var isStopped atomic.Bool
	var mutex sync.Mutex
	var attempts []attempt
	var writers sync.WaitGroup
	stopWriters := func() {
		isStopped.Store(true)
		writers.Wait()
	}
	defer stopWriters()
	for range writerCount {
		writers.Go(func() {
			for !isStopped.Load() {
				records := testutil.NewRecords(batchSize)
				_, err := client.Push(records...)
				mutex.Lock()
				attempts = append(attempts, attempt{records: records, isAcknowledged: err == nil})
				mutex.Unlock()
				if err == nil {
					acknowledgedCount.Add(1)
				} else {
					time.Sleep(10 * time.Millisecond)
				}
			}
		})
	}
	testutil.WaitUntil(t, "20 batches are acknowledged", func() bool { return acknowledgedCount.Load() >= 20 })
	injectFault()
	stopWriters()
	return attempts
}

// requireDurableAndAtomic fails if an acknowledged batch is incomplete or any batch is partial.
func requireDurableAndAtomic(t *testing.T, client syncclient.Client, attempts []attempt) {
	t.Helper()
	isStored := make(map[string]bool)
	for _, record := range testutil.PullRecords(t, client, "").Records {
		isStored[record.ID] = true
	}
	for _, batch := range attempts {
		storedCount := 0
		for _, record := range batch.records {
			if isStored[record.ID] {
				storedCount++
			}
		}
		if storedCount != len(batch.records) && (batch.isAcknowledged || storedCount > 0) {
			t.Errorf("%d of %d records are stored of a batch with isAcknowledged=%t", storedCount, len(batch.records), batch.isAcknowledged)
		}
	}
}

func TestKillDuringPushesLosesNoAcknowledgedRecord(t *testing.T) {
	t.Parallel()
	database := testutil.CreateDatabase(t)
	instance := startInstance(t, database)
	client := syncclient.New(instance.URL)

	attempts := pushDuringFault(t, client, func() { instance.Stop(os.Kill) })

	client = switchInstance(client, startInstance(t, database))
	testutil.PushRecords(t, client, testutil.NewRecords(1)...)
	requireDurableAndAtomic(t, client, attempts)
}

func TestConnectionLossDuringPushesLosesNoAcknowledgedRecord(t *testing.T) {
	t.Parallel()
	database := testutil.CreateDatabase(t)
	client := syncclient.New(startInstance(t, database).URL)

	attempts := pushDuringFault(t, client, func() {
		testutil.TerminateConnections(t, database)
		testutil.WaitUntil(t, "a push succeeds", func() bool {
			_, err := client.Push(testutil.NewRecords(1)...)
			return err == nil
		})
	})

	requireDurableAndAtomic(t, client, attempts)
}

// startBlockedPush returns once a push has written its records and is blocked before its commit.
// finishPush unblocks it and returns its result.
func startBlockedPush(t *testing.T, database devdb.Database, client syncclient.Client, records []syncclient.Record) (finishPush func() error) {
	t.Helper()
	testutil.PushRecords(t, client)
	// SHARE mode admits the push's row lock and blocks its final UPDATE of the stores row.
	tx, err := testutil.ConnectDatabase(t, database).Begin(t.Context())
	testutil.RequireNoError(t, err)
	_, err = tx.Exec(t.Context(), `LOCK TABLE stores IN SHARE MODE`)
	testutil.RequireNoError(t, err)

	pushErr := make(chan error, 1)
	go func() {
		_, err := client.Push(records...)
		pushErr <- err
	}()
	testutil.WaitUntil(t, "the push is blocked", func() (isBlocked bool) {
		row := tx.QueryRow(t.Context(), `SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid)))`)
		testutil.RequireNoError(t, row.Scan(&isBlocked))
		return isBlocked
	})
	return func() error {
		testutil.RequireNoError(t, tx.Rollback(t.Context()))
		return <-pushErr
	}
}

func TestKillBeforeCommitStoresNothing(t *testing.T) {
	t.Parallel()
	database := testutil.CreateDatabase(t)
	instance := startInstance(t, database)
	client := syncclient.New(instance.URL)
	finishPush := startBlockedPush(t, database, client, testutil.NewRecords(3))

	instance.Stop(os.Kill)

	if finishPush() == nil {
		t.Fatal("the push was acknowledged before its commit")
	}
	client = switchInstance(client, startInstance(t, database))
	record := testutil.NewRecord("after restart")
	testutil.PushRecords(t, client, record)
	testutil.RequireStored(t, client, record)
}

func TestShutdownCompletesPushInProgress(t *testing.T) {
	t.Parallel()
	database := testutil.CreateDatabase(t)
	instance := startInstance(t, database)
	client := syncclient.New(instance.URL)
	records := testutil.NewRecords(3)
	finishPush := startBlockedPush(t, database, client, records)

	go instance.Stop(syscall.SIGTERM)
	testutil.WaitUntil(t, "the server refuses new requests", func() bool {
		return client.SendRequest(http.MethodGet, "/healthz", nil, nil) != nil
	})

	testutil.RequireNoError(t, finishPush())
	testutil.RequireStored(t, switchInstance(client, startInstance(t, database)), records...)
}
