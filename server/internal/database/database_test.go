package database_test

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/database"
	"kosong/internal/testenv"
)

func TestOpenFailsOnAnUnresponsiveServer(t *testing.T) {
	t.Parallel()
	proxy := testenv.StartProxy(t, testenv.CreateDatabase(t))
	proxy.Stall()

	_, err := database.Open(proxy.URL)

	assert.ErrorContains(t, err, "timeout")
}

func TestPoolRecoversAfterTheServerWasUnresponsive(t *testing.T) {
	t.Parallel()
	proxy := testenv.StartProxy(t, testenv.CreateDatabase(t))
	db := testenv.MigrateDatabase(t, proxy.URL)
	proxy.Stall()
	// More calls than connections, with different deadlines, so that the pool connects in the background for those that wait.
	var calls sync.WaitGroup
	for index := range 40 {
		calls.Go(func() {
			ctx, cancel := context.WithTimeout(t.Context(), time.Duration(index+1)*20*time.Millisecond)
			defer cancel()
			assert.Error(t, database.Ping(ctx, db))
		})
	}
	calls.Wait()

	proxy.Enable()

	pool, err := db.DB()
	require.NoError(t, err)
	testenv.WaitUntil(t, "no connection attempt occupies the pool", func() bool { return pool.Stats().InUse == 0 })
	assert.NoError(t, database.Ping(t.Context(), db))
}

func TestErrorOmitsThePasswordOfAnInvalidURL(t *testing.T) {
	for _, url := range []string{
		"postgres://kosong:secret%zz@127.0.0.1/kosong",
		"postgres://kosong:secret/x@127.0.0.1/kosong",
		"postgres//kosong:secret@127.0.0.1/kosong",
	} {
		_, err := database.Open(url)

		require.ErrorContains(t, err, "DATABASE_URL")
		assert.NotContains(t, err.Error(), "secret")
	}
}
