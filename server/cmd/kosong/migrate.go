package main

import (
	"github.com/spf13/cobra"

	"kosong/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending database migrations",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			db, err := openDatabase()
			if err != nil {
				return err
			}
			defer database.Close(db)
			if err := database.Migrate(command.Context(), db); err != nil {
				return err
			}
			command.Println("The database schema is current.")
			return nil
		},
	}
}
