package config

import (
	"net/netip"
	"strings"
	"testing"

	"doseday/server/internal/dev/testutil"
)

// loadWith loads a configuration in which only DATABASE_URL and name are set.
func loadWith(name, value string) (Config, error) {
	environment := map[string]string{"DATABASE_URL": "postgres:///doseday"}
	environment[name] = value
	return Load(func(name string) string { return environment[name] })
}

func TestDefaultAddressIsLoopback(t *testing.T) {
	loaded, err := loadWith("LISTEN_ADDR", "")

	testutil.RequireNoError(t, err)
	testutil.RequireEqual(t, loaded.ListenAddr, "127.0.0.1:8080")
}

func TestTrustedProxiesAcceptAddressesAndRanges(t *testing.T) {
	loaded, err := loadWith("TRUSTED_PROXIES", "10.0.0.0/8, ::1,")

	testutil.RequireNoError(t, err)
	testutil.RequireEqual(t, loaded.TrustedProxies, []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8"), netip.MustParsePrefix("::1/128")})
}

func TestInvalidSettingIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"DATABASE_URL":      "",
		"LOG_LEVEL":         "verbose",
		"TRUSTED_PROXIES":   "proxy.example",
		"MAX_PAYLOAD_BYTES": "16KiB",
		"REQUEST_BURST":     "0",
		"MAX_CONNECTIONS":   "8000",
	} {
		if _, err := loadWith(name, value); err == nil || !strings.Contains(err.Error(), name) {
			t.Errorf("%s=%q: got error %v, expected one that names the variable", name, value, err)
		}
	}
}
