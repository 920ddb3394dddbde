// Command kosong is the Kosong server.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"kosong/internal/config"
	"kosong/internal/database"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal starts the drain, a second one ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := newRootCommand().ExecuteContext(ctx); err != nil {
		fmt.Fprintln(os.Stderr, "kosong:", err)
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	command := &cobra.Command{
		Use:               "kosong",
		Short:             "Availability, patterns and prices of Singapore's public EV chargers",
		Long:              "The Kosong server. Settings come from the environment; every command needs DATABASE_URL.",
		SilenceErrors:     true,
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	command.AddCommand(newMigrateCommand(), newServeCommand(), newReplayCommand(), newBacktestCommand())
	return command
}

func getEnvironment() map[string]string {
	return env.ToMap(os.Environ())
}

// openDatabase connects to DATABASE_URL.
func openDatabase() (*gorm.DB, error) {
	settings, err := config.LoadDatabase(getEnvironment())
	if err != nil {
		return nil, err
	}
	return database.Open(settings.DatabaseURL)
}
