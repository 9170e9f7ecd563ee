package httpapi

import (
	"net/http"
	"net/netip"
	"slices"
	"strings"
	"time"

	"doseday/server/internal/storage"
)

// ipv6ClientBits is the prefix length of one subscriber's IPv6 network.
const ipv6ClientBits = 64

func (a *API) authenticateRequest(r *http.Request) (storage.KeyHash, error) {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return storage.KeyHash{}, newProblem(http.StatusUnauthorized, "invalid_store_key",
			`the Authorization header must be "Bearer" followed by the store key`)
	}
	return a.authenticateKey(token)
}

// authenticateKey hashes hexKey and counts one request against its rate limit.
func (a *API) authenticateKey(hexKey string) (storage.KeyHash, error) {
	key, err := storage.HashKey(strings.TrimSpace(hexKey))
	if err != nil {
		return storage.KeyHash{}, err
	}
	if retryAfter := a.requestRate.TakeToken(key, time.Now()); retryAfter > 0 {
		return storage.KeyHash{}, newRateLimitProblem(retryAfter, a.limits.RequestsPerSecond, "requests per second per key")
	}
	return key, nil
}

func (a *API) newCreationGuard(r *http.Request) storage.CreationGuard {
	return func() error {
		network := resolveClientNetwork(r, a.trustedProxies)
		if retryAfter := a.storeCreationRate.TakeToken(network, time.Now()); retryAfter > 0 {
			return newRateLimitProblem(retryAfter, a.limits.NewStoresPerHour, "new stores per hour per address")
		}
		return nil
	}
}

// resolveClientNetwork returns the IPv4 address or IPv6 network that per-address limits apply to.
// It follows X-Forwarded-For from the right only through trustedProxies, because the entries further
// left are supplied by the client.
func resolveClientNetwork(r *http.Request, trustedProxies []netip.Prefix) netip.Prefix {
	address := parseAddress(r.RemoteAddr)
	hops := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, hop := range slices.Backward(hops) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(address) })
		forwarded := parseAddress(strings.TrimSpace(hop))
		if !isTrusted || !forwarded.IsValid() {
			break
		}
		address = forwarded
	}
	return netip.PrefixFrom(address, min(address.BitLen(), ipv6ClientBits)).Masked()
}

// parseAddress accepts an IP address with or without a port, and returns the zero Addr otherwise.
func parseAddress(text string) netip.Addr {
	if addressPort, err := netip.ParseAddrPort(text); err == nil {
		return addressPort.Addr().Unmap()
	}
	address, _ := netip.ParseAddr(text)
	return address.Unmap()
}
