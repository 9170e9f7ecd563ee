// Package httpapi implements the HTTP and WebSocket API of api/openapi.yaml.
package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"net/netip"
	"sync"
	"time"

	"github.com/go-json-experiment/json"

	"doseday/server/internal/changefeed"
	"doseday/server/internal/config"
	"doseday/server/internal/limit"
	"doseday/server/internal/storage"
)

// API is the server's http.Handler.
type API struct {
	database        *storage.Database
	feed            *changefeed.Feed
	logger          *slog.Logger
	limits          config.Limits
	databaseTimeout time.Duration
	trustedProxies  []netip.Prefix
	mux             *http.ServeMux

	requestRate       *limit.Rate[storage.KeyHash]
	storeCreationRate *limit.Rate[netip.Prefix]
	totalSockets      *limit.Concurrency[struct{}]
	socketsByAddress  *limit.Concurrency[netip.Prefix]
	socketsByKey      *limit.Concurrency[storage.KeyHash]

	socketCtx     context.Context
	cancelSockets context.CancelFunc
	openSockets   sync.WaitGroup
}

// handlerFunc writes a success response and returns its status, or writes nothing and returns an
// error.
type handlerFunc func(w http.ResponseWriter, r *http.Request) (status int, err error)

// New returns the API. The caller retains ownership of database and feed.
func New(database *storage.Database, feed *changefeed.Feed, settings config.Config, logger *slog.Logger) *API {
	limits := settings.Limits
	api := &API{
		database:          database,
		feed:              feed,
		logger:            logger,
		limits:            limits,
		databaseTimeout:   time.Duration(limits.DatabaseTimeoutSeconds) * time.Second,
		trustedProxies:    settings.TrustedProxies,
		mux:               http.NewServeMux(),
		requestRate:       limit.NewRate[storage.KeyHash](limits.RequestsPerSecond, time.Second, limits.RequestBurst),
		storeCreationRate: limit.NewRate[netip.Prefix](limits.NewStoresPerHour, time.Hour, limits.NewStoresPerHour),
		totalSockets:      limit.NewConcurrency[struct{}](limits.MaxSockets),
		socketsByAddress:  limit.NewConcurrency[netip.Prefix](limits.MaxSocketsPerAddress),
		socketsByKey:      limit.NewConcurrency[storage.KeyHash](limits.MaxSocketsPerKey),
	}
	api.socketCtx, api.cancelSockets = context.WithCancel(context.Background())
	api.addRoute(http.MethodPost, "/sync/push", api.handlePush)
	api.addRoute(http.MethodGet, "/sync/pull", api.handlePull)
	api.addRoute(http.MethodDelete, "/sync/store", api.handleDeleteStore)
	api.addRoute(http.MethodGet, "/sync/events", api.handleEvents)
	api.addRoute(http.MethodGet, "/healthz", api.handleHealth)
	api.addHandler("/", func(http.ResponseWriter, *http.Request) (int, error) {
		return 0, newProblem(http.StatusNotFound, "not_found", "no endpoint has this path")
	})
	return api
}

func (a *API) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	a.mux.ServeHTTP(w, r)
}

// CloseSockets closes the WebSockets and waits for their handlers. Call it after
// http.Server.Shutdown, which does not track them.
func (a *API) CloseSockets() {
	a.cancelSockets()
	a.openSockets.Wait()
}

func (a *API) addRoute(method, path string, handler handlerFunc) {
	a.addHandler(method+" "+path, handler)
	a.addHandler(path, func(w http.ResponseWriter, _ *http.Request) (int, error) {
		w.Header().Set("Allow", method)
		return 0, newProblem(http.StatusMethodNotAllowed, "method_not_allowed", "%s accepts only %s", path, method)
	})
}

// addHandler adds error responses and the request log to handler. The log holds nothing that the
// client sent: no path, header, address or body.
func (a *API) addHandler(pattern string, handler handlerFunc) {
	a.mux.HandleFunc(pattern, func(w http.ResponseWriter, r *http.Request) {
		startedAt := time.Now()
		w.Header().Set("Cache-Control", "no-store")
		w.Header().Set("X-Content-Type-Options", "nosniff")
		level := slog.LevelInfo
		attributes := []any{"route", pattern}
		status, err := handler(w, r)
		if err != nil {
			problem := convertToProblem(err)
			writeProblem(w, problem)
			status = problem.Status
			attributes = append(attributes, "code", problem.Code)
			if status == http.StatusServiceUnavailable && r.Context().Err() == nil {
				level = slog.LevelError
				attributes = append(attributes, "error", err)
			}
		}
		attributes = append(attributes, "status", status, "duration_ms", time.Since(startedAt).Milliseconds())
		a.logger.Log(r.Context(), level, "request", attributes...)
	})
}

func writeJSON(w http.ResponseWriter, status int, contentType string, body any) {
	w.Header().Set("Content-Type", contentType)
	w.WriteHeader(status)
	_ = json.MarshalWrite(w, body) // Fails only when the client has disconnected.
}
