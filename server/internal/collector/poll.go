package collector

import (
	"bytes"
	"context"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kosong/internal/lta"
)

// PollResult describes an accepted file.
type PollResult struct {
	TakenAt      time.Time
	SkippedCount int
	// Content is the file as downloaded, for the archive.
	Content []byte
}

// Poll downloads the current file and applies it. It returns the errors of the client, of lta.Decode and of ApplySnapshot.
func Poll(ctx context.Context, db *gorm.DB, client *lta.Client, clock clockwork.Clock) (PollResult, error) {
	content, err := client.Download(ctx)
	if err != nil {
		return PollResult{}, err
	}
	snapshot, err := lta.Decode(bytes.NewReader(content))
	if err != nil {
		return PollResult{}, err
	}
	if err := ApplySnapshot(ctx, db, snapshot, clock.Now()); err != nil {
		return PollResult{}, err
	}
	return PollResult{TakenAt: snapshot.TakenAt, SkippedCount: snapshot.SkippedCount, Content: content}, nil
}
