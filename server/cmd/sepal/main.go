// Command sepal runs the production server and its maintenance tasks.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"strings"
	"syscall"
)

// command is a subcommand. Each is declared in a file of its own.
type command struct {
	name       string
	parameters []string
	summary    string
	// run receives one argument for each of parameters.
	run func(ctx context.Context, arguments []string) error
}

var commands = []command{
	serveCommand,
	migrateCommand,
	grantModeratorCommand,
	deleteAccountCommand,
	importContentCommand,
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal ends the process without waiting for the graceful shutdown.
	context.AfterFunc(ctx, stop)
	if err := runCommand(ctx, os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string) error {
	for _, candidate := range commands {
		if len(arguments) == 1+len(candidate.parameters) && arguments[0] == candidate.name {
			return candidate.run(ctx, arguments[1:])
		}
	}
	return errors.New(formatUsage())
}

func formatUsage() string {
	lines := []string{"Usage:"}
	for _, entry := range commands {
		syntax := entry.name + " " + strings.Join(entry.parameters, " ")
		lines = append(lines, fmt.Sprintf("  sepal %-28s%s", syntax, entry.summary))
	}
	return strings.Join(lines, "\n")
}
