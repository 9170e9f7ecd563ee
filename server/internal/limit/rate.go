// Package limit provides per-key rate and concurrency limits with bounded memory.
package limit

import (
	"sync"
	"time"

	"github.com/hashicorp/golang-lru/v2/simplelru"
	"golang.org/x/time/rate"
)

// maxTrackedKeys bounds a Rate's memory. The least recently used key restarts with a full bucket.
const maxTrackedKeys = 100_000

// Rate holds one token bucket per key.
type Rate[K comparable] struct {
	refillRate rate.Limit
	burst      int

	mutex   sync.Mutex
	buckets *simplelru.LRU[K, *rate.Limiter]
}

// NewRate allows each key count events per interval, and burst events at once.
func NewRate[K comparable](count int, interval time.Duration, burst int) *Rate[K] {
	buckets, _ := simplelru.NewLRU[K, *rate.Limiter](maxTrackedKeys, nil) // Fails only for a size below 1.
	return &Rate[K]{refillRate: rate.Limit(float64(count) / interval.Seconds()), burst: burst, buckets: buckets}
}

// TakeToken consumes one of key's tokens at the instant now and returns 0. If there is none, it
// consumes nothing and returns the delay until there is.
func (r *Rate[K]) TakeToken(key K, now time.Time) (retryAfter time.Duration) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	bucket, found := r.buckets.Get(key)
	if !found {
		bucket = rate.NewLimiter(r.refillRate, r.burst)
		r.buckets.Add(key, bucket)
	}
	reservation := bucket.ReserveN(now, 1)
	retryAfter = reservation.DelayFrom(now)
	if retryAfter > 0 {
		reservation.CancelAt(now)
	}
	return retryAfter
}
