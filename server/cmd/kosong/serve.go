package main

import (
	"log/slog"

	"github.com/jonboulle/clockwork"
	"github.com/spf13/cobra"

	"kosong/internal/app"
	"kosong/internal/config"
)

func newServeCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "serve",
		Short: "Serve the API and run the background tasks",
		Long: "Serve the API and run the background tasks. Any number of replicas can share one database and one Redis.\n" +
			"The api role needs JWT_SECRET; the worker role needs LTA_ACCOUNT_KEY. SIGTERM drains.",
		Args: cobra.NoArgs,
	}
	role := command.Flags().String("role", string(config.RoleAll), "all, api or worker")
	command.RunE = func(command *cobra.Command, _ []string) error {
		settings, err := config.Load(getEnvironment(), config.Role(*role))
		if err != nil {
			return err
		}
		logger := slog.New(slog.NewJSONHandler(command.ErrOrStderr(), nil))
		app.RedirectLibraryLogs(logger)
		server, err := app.New(command.Context(), settings, app.Options{Logger: logger, Clock: clockwork.NewRealClock()})
		if err != nil {
			return err
		}
		defer server.Close()
		return server.Run(command.Context())
	}
	return command
}
