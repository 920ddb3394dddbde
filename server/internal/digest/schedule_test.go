package digest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestNextDueTimeIsMondayAt8InSingapore(t *testing.T) {
	for now, expected := range map[string]string{
		"2026-09-13T23:59:59+08:00": "2026-09-14T08:00:00+08:00",
		"2026-09-14T07:59:59+08:00": "2026-09-14T08:00:00+08:00",
		"2026-09-14T08:00:00+08:00": "2026-09-21T08:00:00+08:00",
		"2026-09-13T17:30:00-07:00": "2026-09-21T08:00:00+08:00",
		"2027-01-02T12:00:00+08:00": "2027-01-04T08:00:00+08:00",
	} {
		parsed, err := time.Parse(time.RFC3339, now)
		require.NoError(t, err)

		assert.Equal(t, expected, getNextDueTime(parsed).Format(time.RFC3339), "after %s", now)
	}
}
