// Package devdb creates and drops databases for development, tests and benchmarks, on the
// PostgreSQL server of DATABASE_URL or, when that is unset, on the local default.
package devdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	// defaultURL omits host and user, so it connects as psql does: through the local socket, as the
	// operating system user, with PGHOST, PGPORT, PGUSER and PGPASSWORD applied.
	defaultURL = "postgres:///postgres"

	temporaryPrefix = "doseday_test_"
	connectTimeout  = 10 * time.Second

	setupAdvice = `Start PostgreSQL and give your user a role that can create databases (on Linux: ` +
		`sudo -u postgres createuser --createdb "$USER"), or set DATABASE_URL, for example to ` +
		`postgres://USER:PASSWORD@127.0.0.1:5432/postgres.`
)

// Database is a database on the development server.
type Database struct {
	Name string
	URL  string
}

// Create creates the database name unless it exists.
func Create(ctx context.Context, name string) (Database, error) {
	databaseURL, err := url.Parse(getServerURL())
	if err != nil || !strings.HasPrefix(databaseURL.Scheme, "postgres") {
		return Database{}, errors.New("DATABASE_URL must be a URL such as postgres://USER:PASSWORD@127.0.0.1:5432/postgres")
	}
	databaseURL.Path = "/" + name

	err = ExecOnServer(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+" TEMPLATE template0 ENCODING 'UTF8'")
	pgErr, isPgErr := errors.AsType[*pgconn.PgError](err)
	if err != nil && (!isPgErr || pgErr.Code != pgerrcode.DuplicateDatabase) {
		return Database{}, fmt.Errorf("cannot create a database on the PostgreSQL server at DATABASE_URL (default %s).\n%s\nCause: %w",
			defaultURL, setupAdvice, err)
	}
	return Database{Name: name, URL: databaseURL.String()}, nil
}

// CreateTemporary creates an empty database with a unique name.
func CreateTemporary(ctx context.Context) (Database, error) {
	return Create(ctx, temporaryPrefix+strings.ToLower(rand.Text()))
}

// DropTemporary drops a database of CreateTemporary, terminating its connections.
func DropTemporary(ctx context.Context, name string) error {
	if !strings.HasPrefix(name, temporaryPrefix) {
		return fmt.Errorf("refusing to drop %q: the name does not start with %q", name, temporaryPrefix)
	}
	return ExecOnServer(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
}

// ExecOnServer runs one statement from outside the databases that this package creates.
func ExecOnServer(ctx context.Context, sql string, args ...any) error {
	conn, err := Connect(ctx, getServerURL())
	if err != nil {
		return err
	}
	defer conn.Close(ctx)
	_, err = conn.Exec(ctx, sql, args...)
	return err
}

// Connect opens one connection. Unlike pgx.Connect, it accepts pool parameters in databaseURL.
func Connect(ctx context.Context, databaseURL string) (*pgx.Conn, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, err
	}
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	return pgx.ConnectConfig(ctx, poolConfig.ConnConfig)
}

func getServerURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}
