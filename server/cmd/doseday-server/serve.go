package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/net/netutil"

	"doseday/server/internal/changefeed"
	"doseday/server/internal/config"
	"doseday/server/internal/httpapi"
	"doseday/server/internal/storage"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 60 * time.Second
	writeTimeout      = 120 * time.Second
	idleTimeout       = 120 * time.Second
	shutdownTimeout   = 20 * time.Second
)

// serveAPI serves until ctx is done, then completes the requests in progress.
func serveAPI(ctx context.Context, database *storage.Database, settings config.Config, logger *slog.Logger) error {
	feed, err := changefeed.Start(ctx, database, logger)
	if err != nil {
		return err
	}
	defer feed.Close()
	api := httpapi.New(database, feed, settings, logger)
	defer api.CloseSockets()

	listener, err := net.Listen("tcp", settings.ListenAddr)
	if err != nil {
		return fmt.Errorf("cannot listen on LISTEN_ADDR %q; set it to a free HOST:PORT: %w", settings.ListenAddr, err)
	}
	return serveHTTP(ctx, netutil.LimitListener(listener, settings.Limits.MaxConnections), api, logger)
}

// serveHTTP serves handler on listener until ctx is done, and then for up to shutdownTimeout.
func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    16 << 10,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelError),
	}
	defer server.Close()
	serveErr := make(chan error, 1)
	go func() { serveErr <- server.Serve(listener) }()
	logger.Info("listening", "url", "http://"+listener.Addr().String())

	select {
	case err := <-serveErr:
		return fmt.Errorf("serve: %w", err)
	case <-ctx.Done():
	}
	logger.Info("shutting down")
	shutdownCtx, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return fmt.Errorf("requests were still in progress after %v: %w", shutdownTimeout, err)
	}
	return nil
}
