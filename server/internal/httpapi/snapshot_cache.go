package httpapi

import (
	"context"
	"database/sql"
	"errors"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"kosong/internal/charger"
	"kosong/internal/config"
	"kosong/internal/network"
)

const (
	// snapshotCheckInterval bounds how late a replica notices a snapshot that Redis did not announce.
	snapshotCheckInterval = 5 * time.Second
	refreshTimeout        = 30 * time.Second
)

// snapshotResponses holds the responses that change only with a snapshot.
type snapshotResponses struct {
	takenAt    time.Time
	chargers   publicResponse
	liveStatus publicResponse
	network    publicResponse
}

// SnapshotCache keeps the newest snapshot's responses in memory, also while the database is down.
type SnapshotCache struct {
	db        *gorm.DB
	clock     clockwork.Clock
	logger    *slog.Logger
	responses atomic.Pointer[snapshotResponses]
	// Unlike a mutex, loadLock can be abandoned when a request times out.
	loadLock *semaphore.Weighted
}

// NewSnapshotCache returns an empty cache.
func NewSnapshotCache(db *gorm.DB, clock clockwork.Clock, logger *slog.Logger) *SnapshotCache {
	return &SnapshotCache{db: db, clock: clock, logger: logger, loadLock: semaphore.NewWeighted(1)}
}

// Refresh loads the newest stored snapshot unless it is cached. On failure it logs, and the previous responses remain.
func (s *SnapshotCache) Refresh(ctx context.Context) {
	ctx, cancel := context.WithTimeout(ctx, refreshTimeout)
	defer cancel()
	err := s.loadResponses(ctx)
	if err != nil && !errors.Is(err, charger.ErrNoSnapshot) && !errors.Is(err, context.Canceled) {
		s.logger.Error("snapshot cache was not refreshed", "error", err)
	}
}

// Watch calls Refresh now and at intervals, until ctx ends.
func (s *SnapshotCache) Watch(ctx context.Context) {
	ticker := s.clock.NewTicker(snapshotCheckInterval)
	defer ticker.Stop()
	for {
		s.Refresh(ctx)
		select {
		case <-ctx.Done():
			return
		case <-ticker.Chan():
		}
	}
}

// sendCachedResponse sends the response that selectResponse picks. It reads the database only while the cache is empty.
func (s *SnapshotCache) sendCachedResponse(c *fiber.Ctx, selectResponse func(*snapshotResponses) publicResponse) error {
	if s.responses.Load() == nil {
		if err := s.loadResponses(c.UserContext()); err != nil {
			return err
		}
	}
	responses := s.responses.Load()
	return selectResponse(responses).send(c, s.getSharedMaxAge(responses))
}

// sendSnapshotJSON sends a body that is read for each request, but cannot change before the next snapshot.
func (s *SnapshotCache) sendSnapshotJSON(c *fiber.Ctx, body any) error {
	return sendCacheableJSON(c, body, s.getSharedMaxAge(s.responses.Load()))
}

// getSharedMaxAge returns the time until the next snapshot can exist. A CDN that expires its copy then
// never answers an announcement with the previous snapshot.
func (s *SnapshotCache) getSharedMaxAge(responses *snapshotResponses) time.Duration {
	if responses == nil {
		return 0
	}
	return max(0, s.clock.Until(responses.takenAt.Add(config.SlotDuration)))
}

func (s *SnapshotCache) loadResponses(ctx context.Context) error {
	if err := s.loadLock.Acquire(ctx, 1); err != nil {
		return err
	}
	defer s.loadLock.Release(1)

	takenAt, err := charger.GetLatestSnapshotTime(ctx, s.db)
	if err != nil {
		return err
	}
	if cached := s.responses.Load(); cached != nil && cached.takenAt.Equal(takenAt) {
		return nil
	}
	responses, err := buildSnapshotResponses(ctx, s.db)
	if err != nil {
		return err
	}
	s.responses.Store(responses)
	return nil
}

func buildSnapshotResponses(ctx context.Context, db *gorm.DB) (*snapshotResponses, error) {
	var list charger.List
	var summary network.Network
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if list, err = charger.ListChargers(ctx, tx); err != nil {
			return err
		}
		summary, err = network.Compute(ctx, tx)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	if err != nil {
		return nil, err
	}

	chargers, chargersErr := precompressPublicResponse(convertChargerList(list))
	liveStatus, liveStatusErr := precompressPublicResponse(convertLiveStatusList(list))
	networkResponse, networkErr := precompressPublicResponse(convertNetwork(summary))
	responses := &snapshotResponses{takenAt: list.TakenAt, chargers: chargers, liveStatus: liveStatus, network: networkResponse}
	return responses, errors.Join(chargersErr, liveStatusErr, networkErr)
}
