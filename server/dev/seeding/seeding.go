// Package seeding fills a dev database with history. Each step is one transaction and each run begins from what is
// stored, so the next run completes an interrupted one.
package seeding

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/schollz/progressbar/v3"
	"gorm.io/gorm"

	"kosong/internal/charger"
)

// getLatestSnapshotTime returns the zero time for an empty database.
func getLatestSnapshotTime(ctx context.Context, db *gorm.DB) (time.Time, error) {
	takenAt, err := charger.GetLatestSnapshotTime(ctx, db)
	if errors.Is(err, charger.ErrNoSnapshot) {
		return time.Time{}, nil
	}
	return takenAt, err
}

// runSteps calls runStep for each of steps in order, and shows progress on output if there are any.
func runSteps[T any](output io.Writer, description string, steps []T, runStep func(T) error) error {
	if len(steps) == 0 {
		return nil
	}
	bar := progressbar.NewOptions(len(steps),
		progressbar.OptionSetWriter(output),
		progressbar.OptionSetDescription(description),
		progressbar.OptionSetWidth(24),
		progressbar.OptionSetRenderBlankState(true),
		progressbar.OptionThrottle(500*time.Millisecond),
	)
	defer fmt.Fprintln(output)
	for _, step := range steps {
		if err := runStep(step); err != nil {
			return err
		}
		// A failure to draw must not stop the seeding.
		_ = bar.Add(1)
	}
	return nil
}
