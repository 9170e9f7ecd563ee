// Command doseday-devdb manages development and test databases for the scripts in scripts/server.
// It is not part of a deployment.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"

	"github.com/go-json-experiment/json"

	"doseday/server/internal/dev/devdb"
)

const usage = "usage: doseday-devdb create NAME | create-temporary | drop-temporary NAME"

func main() {
	if err := runCommand(context.Background(), os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "doseday-devdb:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string) error {
	switch {
	case len(args) == 2 && args[0] == "create":
		return printDatabase(devdb.Create(ctx, args[1]))
	case len(args) == 1 && args[0] == "create-temporary":
		return printDatabase(devdb.CreateTemporary(ctx))
	case len(args) == 2 && args[0] == "drop-temporary":
		return devdb.DropTemporary(ctx, args[1])
	default:
		return errors.New(usage)
	}
}

func printDatabase(database devdb.Database, err error) error {
	if err != nil {
		return err
	}
	return json.MarshalWrite(os.Stdout, map[string]string{"name": database.Name, "url": database.URL})
}
