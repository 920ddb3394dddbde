package main

import (
	"errors"
	"fmt"
	"io"
	"strings"
	"time"

	"github.com/schollz/progressbar/v3"
	"github.com/spf13/cobra"

	"kosong/internal/archive"
	"kosong/internal/collector"
	"kosong/internal/config"
	"kosong/internal/database"
)

func newReplayCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "replay <directory | s3://bucket/prefix>",
		Short: "Apply recorded feed files in time order",
		Long: "Migrate the database, then apply the .json and .json.gz feed files in time order, without alerts.\n" +
			"Files that are not newer than the stored snapshot change nothing, so an interrupted replay can be run again.\n" +
			"An s3:// source needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY, and reads S3_ENDPOINT and S3_REGION.",
		Args: cobra.ExactArgs(1),
		RunE: runReplay,
	}
}

func runReplay(command *cobra.Command, args []string) error {
	source, err := openSource(args[0])
	if err != nil {
		return err
	}
	db, err := openDatabase()
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := database.Migrate(command.Context(), db); err != nil {
		return err
	}

	summary, err := collector.Replay(command.Context(), db, source, time.Now(), newProgressReporter(command.ErrOrStderr()))
	if err != nil {
		return err
	}
	fmt.Fprintf(command.OutOrStdout(), "Files: %d applied, %d not newer, %d rejected. Invalid records skipped: %d.\n",
		summary.AppliedCount, summary.NotNewerCount, summary.RejectedCount, summary.SkippedRecordCount)
	if summary.AppliedCount+summary.NotNewerCount == 0 {
		return fmt.Errorf("%s has no valid .json or .json.gz feed file", args[0])
	}
	return nil
}

func openSource(location string) (collector.Source, error) {
	if !strings.HasPrefix(location, "s3://") {
		return collector.DirectorySource(location), nil
	}
	settings, err := config.LoadS3(getEnvironment())
	if err != nil {
		return nil, err
	}
	return archive.New(location, settings)
}

// newProgressReporter draws a progress bar, and prints a line for each rejected file.
func newProgressReporter(output io.Writer) func(collector.ReplayProgress) {
	var bar *progressbar.ProgressBar
	return func(progress collector.ReplayProgress) {
		if bar == nil {
			bar = progressbar.NewOptions(progress.FileCount,
				progressbar.OptionSetWriter(output),
				progressbar.OptionSetDescription("Replaying"),
				progressbar.OptionShowCount(),
				progressbar.OptionThrottle(time.Second),
				progressbar.OptionClearOnFinish())
		}
		// A failure to draw the bar must not stop the replay.
		if progress.Err != nil && !errors.Is(progress.Err, collector.ErrNotNewer) {
			_ = bar.Clear()
			fmt.Fprintf(output, "Rejected %s: %v\n", progress.FileName, progress.Err)
		}
		_ = bar.Set(progress.DoneCount)
	}
}
