// Package migrations embeds the SQL migrations that the server applies at start.
package migrations

import "embed"

// FS holds the migrations in golang-migrate's file naming format.
//
//go:embed *.sql
var FS embed.FS
