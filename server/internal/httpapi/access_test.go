package httpapi

import (
	"net/http"
	"net/netip"
	"testing"

	"doseday/server/internal/dev/testutil"
)

func TestResolveClientNetwork(t *testing.T) {
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8")}
	for name, testCase := range map[string]struct {
		remoteAddr   string
		forwardedFor []string
		expected     string
	}{
		"direct client":             {"192.0.2.1:5000", nil, "192.0.2.1/32"},
		"header of untrusted peer":  {"192.0.2.1:5000", []string{"192.0.2.9"}, "192.0.2.1/32"},
		"trusted proxy":             {"10.0.0.1:5000", []string{"192.0.2.1"}, "192.0.2.1/32"},
		"entry supplied by client":  {"10.0.0.1:5000", []string{"192.0.2.9, 192.0.2.1"}, "192.0.2.1/32"},
		"two proxies, two headers":  {"10.0.0.1:5000", []string{"192.0.2.1", "10.0.0.2"}, "192.0.2.1/32"},
		"forwarded port":            {"10.0.0.1:5000", []string{"192.0.2.1:443"}, "192.0.2.1/32"},
		"malformed entry":           {"10.0.0.1:5000", []string{"192.0.2.9, unknown"}, "10.0.0.1/32"},
		"IPv4-mapped proxy address": {"[::ffff:10.0.0.1]:5000", []string{"192.0.2.1"}, "192.0.2.1/32"},
		"IPv6 client":               {"[2001:db8:0:1::7]:5000", nil, "2001:db8:0:1::/64"},
	} {
		t.Run(name, func(t *testing.T) {
			request := &http.Request{RemoteAddr: testCase.remoteAddr, Header: http.Header{"X-Forwarded-For": testCase.forwardedFor}}
			testutil.RequireEqual(t, resolveClientNetwork(request, trustedProxies).String(), testCase.expected)
		})
	}
}
