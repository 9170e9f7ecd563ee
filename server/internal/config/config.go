// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"strconv"
	"strings"

	"doseday/server/internal/storage"
)

// Config is the complete, validated configuration.
type Config struct {
	DatabaseURL    string
	ListenAddr     string
	LogLevel       slog.Level
	TrustedProxies []netip.Prefix
	Limits         Limits
}

// Limits holds the size, rate, connection and time limits. All values are positive.
type Limits struct {
	MaxBatchRecords      int
	MaxPayloadBytes      int
	MaxRequestBytes      int
	StoreQuota           storage.Quota
	RequestsPerSecond    int
	RequestBurst         int
	NewStoresPerHour     int
	MaxConnections       int
	MaxSockets           int
	MaxSocketsPerAddress int
	MaxSocketsPerKey     int

	DatabaseTimeoutSeconds int
}

// Load reads the configuration through getenv. An empty variable takes its default.
func Load(getenv func(name string) string) (Config, error) {
	config := Config{DatabaseURL: getenv("DATABASE_URL"), ListenAddr: "127.0.0.1:8080"}
	if config.DatabaseURL == "" {
		return Config{}, errors.New("DATABASE_URL is required, for example postgres://USER:PASSWORD@HOST:5432/doseday")
	}
	if address := getenv("LISTEN_ADDR"); address != "" {
		config.ListenAddr = address
	}
	if level := getenv("LOG_LEVEL"); level != "" {
		if err := config.LogLevel.UnmarshalText([]byte(level)); err != nil {
			return Config{}, fmt.Errorf("LOG_LEVEL must be debug, info, warn or error, got %q", level)
		}
	}
	var err error
	if config.TrustedProxies, err = parseTrustedProxies(getenv("TRUSTED_PROXIES")); err != nil {
		return Config{}, err
	}
	if config.Limits, err = loadLimits(getenv); err != nil {
		return Config{}, err
	}
	return config, nil
}

func loadLimits(getenv func(name string) string) (Limits, error) {
	var limits Limits
	for _, setting := range []struct {
		name         string
		target       *int
		defaultValue int
	}{
		{"MAX_BATCH_RECORDS", &limits.MaxBatchRecords, 500},
		{"MAX_PAYLOAD_BYTES", &limits.MaxPayloadBytes, 16 << 10},
		{"MAX_REQUEST_BYTES", &limits.MaxRequestBytes, 12 << 20},
		{"MAX_STORE_RECORDS", &limits.StoreQuota.MaxRecords, 1_000_000},
		{"MAX_STORE_BYTES", &limits.StoreQuota.MaxBytes, 1 << 30},
		{"REQUESTS_PER_SECOND", &limits.RequestsPerSecond, 50},
		{"REQUEST_BURST", &limits.RequestBurst, 500},
		{"NEW_STORES_PER_HOUR", &limits.NewStoresPerHour, 60},
		{"MAX_CONNECTIONS", &limits.MaxConnections, 10_000},
		{"MAX_SOCKETS", &limits.MaxSockets, 8_000},
		{"MAX_SOCKETS_PER_ADDRESS", &limits.MaxSocketsPerAddress, 256},
		{"MAX_SOCKETS_PER_KEY", &limits.MaxSocketsPerKey, 16},
		{"DATABASE_TIMEOUT_SECONDS", &limits.DatabaseTimeoutSeconds, 30},
	} {
		*setting.target = setting.defaultValue
		if text := getenv(setting.name); text != "" {
			value, err := strconv.Atoi(strings.TrimSpace(text))
			if err != nil || value < 1 {
				return Limits{}, fmt.Errorf("%s must be a positive integer, got %q", setting.name, text)
			}
			*setting.target = value
		}
	}
	// Sockets are long-lived: if they could take every connection, no request would be accepted.
	if limits.MaxSockets >= limits.MaxConnections {
		return Limits{}, fmt.Errorf("MAX_SOCKETS (%d) must be below MAX_CONNECTIONS (%d)", limits.MaxSockets, limits.MaxConnections)
	}
	return limits, nil
}

func parseTrustedProxies(list string) ([]netip.Prefix, error) {
	var prefixes []netip.Prefix
	for _, entry := range strings.Fields(strings.ReplaceAll(list, ",", " ")) {
		if address, err := netip.ParseAddr(entry); err == nil {
			prefixes = append(prefixes, netip.PrefixFrom(address, address.BitLen()))
			continue
		}
		prefix, err := netip.ParsePrefix(entry)
		if err != nil {
			return nil, fmt.Errorf("TRUSTED_PROXIES must list IP addresses or CIDR ranges, got %q", entry)
		}
		prefixes = append(prefixes, prefix)
	}
	return prefixes, nil
}
