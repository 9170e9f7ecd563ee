package devdb_test

import (
	"fmt"
	"testing"

	"doseday/server/internal/dev/devdb"
	"doseday/server/internal/dev/testutil"
)

func TestCreateAcceptsExistingDatabase(t *testing.T) {
	existing := testutil.CreateDatabase(t)

	database, err := devdb.Create(t.Context(), existing.Name)

	testutil.RequireNoError(t, err)
	testutil.RequireEqual(t, database, existing)
}

func TestUnreachableServerErrorNamesVariableAndFix(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres:///postgres?host="+t.TempDir())

	_, err := devdb.CreateTemporary(t.Context())

	testutil.RequireContains(t, fmt.Sprint(err), "Start PostgreSQL")
	testutil.RequireContains(t, fmt.Sprint(err), "set DATABASE_URL")
}

func TestDropTemporaryRefusesOtherNames(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres:///postgres?host="+t.TempDir())

	testutil.RequireContains(t, fmt.Sprint(devdb.DropTemporary(t.Context(), "doseday_dev")), "refusing to drop")
}
