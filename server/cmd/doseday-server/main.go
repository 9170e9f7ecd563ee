// Command doseday-server runs the Doseday sync server. docs/server.md lists its settings.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"

	"doseday/server/internal/config"
	"doseday/server/internal/storage"
)

const (
	connectTimeout = 10 * time.Second

	usage = `Usage:
  doseday-server                serve the sync API
  doseday-server rotate-epochs  invalidate all cursors, after restoring a backup

Settings are environment variables. DATABASE_URL is required; see docs/server.md.`
)

type command func(ctx context.Context, database *storage.Database, settings config.Config, logger *slog.Logger) error

func main() {
	var selected command
	switch strings.Join(os.Args[1:], " ") {
	case "":
		selected = serveAPI
	case "rotate-epochs":
		selected = rotateEpochs
	case "-h", "--help":
		fmt.Println(usage)
		return
	default:
		fmt.Fprintln(os.Stderr, usage)
		os.Exit(2)
	}
	if err := runCommand(selected); err != nil {
		fmt.Fprintln(os.Stderr, "doseday-server:", err)
		os.Exit(1)
	}
}

func runCommand(selected command) error {
	settings, err := config.Load(os.Getenv)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	connectCtx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	database, err := storage.Open(connectCtx, settings.DatabaseURL, settings.Limits.StoreQuota)
	if err != nil {
		return fmt.Errorf("cannot open the database at DATABASE_URL. Start PostgreSQL, or set DATABASE_URL "+
			"to an existing database, such as postgres://USER:PASSWORD@HOST:5432/doseday.\nCause: %w", err)
	}
	defer database.Close()
	return selected(ctx, database, settings, logger)
}

func rotateEpochs(ctx context.Context, database *storage.Database, _ config.Config, logger *slog.Logger) error {
	storeCount, err := database.RotateEpochs(ctx)
	if err != nil {
		return err
	}
	logger.Info("epochs rotated", "store_count", storeCount)
	return nil
}
