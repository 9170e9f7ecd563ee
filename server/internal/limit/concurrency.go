package limit

import "sync"

// Concurrency is a non-blocking counting semaphore per key.
type Concurrency[K comparable] struct {
	capacity int

	mutex  sync.Mutex
	counts map[K]int
}

// NewConcurrency allows capacity simultaneous holders per key.
func NewConcurrency[K comparable](capacity int) *Concurrency[K] {
	return &Concurrency[K]{capacity: capacity, counts: make(map[K]int)}
}

// TryAcquire reports whether key was below capacity. If so, the caller must call Release.
func (c *Concurrency[K]) TryAcquire(key K) bool {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.counts[key] >= c.capacity {
		return false
	}
	c.counts[key]++
	return true
}

// Release reverses one successful TryAcquire.
func (c *Concurrency[K]) Release(key K) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.counts[key]--
	if c.counts[key] == 0 {
		delete(c.counts, key)
	}
}
