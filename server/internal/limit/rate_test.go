package limit

import (
	"testing"
	"time"

	"doseday/server/internal/dev/testutil"
)

var startInstant = time.Date(2027, time.June, 10, 7, 0, 0, 0, time.UTC)

func TestRateAllowsBurstThenReportsDelay(t *testing.T) {
	limiter := NewRate[string](2, time.Second, 2)

	var delays []time.Duration
	for range 3 {
		delays = append(delays, limiter.TakeToken("key", startInstant))
	}

	testutil.RequireEqual(t, delays, []time.Duration{0, 0, 500 * time.Millisecond})
}

func TestRefusedRequestsConsumeNoTokens(t *testing.T) {
	limiter := NewRate[string](1, time.Second, 1)
	for range 10 {
		limiter.TakeToken("key", startInstant)
	}

	testutil.RequireEqual(t, limiter.TakeToken("key", startInstant.Add(time.Second)), 0)
}

func TestRateTracksBoundedNumberOfKeys(t *testing.T) {
	limiter := NewRate[int](1, time.Second, 1)
	for key := range maxTrackedKeys + 1 {
		limiter.TakeToken(key, startInstant)
	}

	testutil.RequireEqual(t, limiter.buckets.Len(), maxTrackedKeys)
}
