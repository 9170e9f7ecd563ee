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

const shutdownTimeout = 20 * time.Second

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
	server := &http.Server{
		Handler:           api,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       60 * time.Second,
		WriteTimeout:      120 * time.Second,
		IdleTimeout:       120 * time.Second,
		MaxHeaderBytes:    16 << 10,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelError),
	}
	defer server.Close()
	serveErr := make(chan error, 1)
	go func() { serveErr <- server.Serve(netutil.LimitListener(listener, settings.Limits.MaxConnections)) }()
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
