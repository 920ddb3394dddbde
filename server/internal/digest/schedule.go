package digest

import (
	"time"

	"kosong/internal/charger"
	"kosong/internal/sgtime"
)

const (
	week    = 7 * 24 * time.Hour
	dueHour = 8
)

// getNextDueTime returns the first Monday 08:00 in Singapore that is after now.
func getNextDueTime(now time.Time) time.Time {
	local := now.In(sgtime.Location)
	monday := local.Day() - int(local.Weekday()) + int(time.Monday)
	dueAt := time.Date(local.Year(), local.Month(), monday, dueHour, 0, 0, 0, sgtime.Location)
	if dueAt.After(now) {
		return dueAt
	}
	return dueAt.Add(week)
}

// getLatestPeriodEnd returns the end of the week that the most recent digest covers. It precedes the due time
// because a snapshot is stored minutes after it is taken, and its changes would otherwise be in neither week.
func getLatestPeriodEnd(now time.Time) time.Time {
	return getNextDueTime(now).Add(-week - charger.MaxSnapshotAge)
}
