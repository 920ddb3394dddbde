package main

import (
	"bufio"
	"encoding/json"
	"fmt"
	"net"
	"net/http"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kosong/internal/charger"
	"kosong/internal/collector"
	"kosong/internal/config"
	"kosong/internal/lta/ltatest"
	"kosong/internal/testenv"
	"kosong/internal/testenv/feedtest"
)

var (
	fullSite = ltatest.Site{PostalCode: "100001", AC: "00", ACPrice: "0.60"}
	freeSite = ltatest.Site{PostalCode: "100001", AC: "11", ACPrice: "0.65"}
)

// prepareDeployment returns a database that holds fullSite, and the settings of a feed that has a newer file with freeSite.
func prepareDeployment(t *testing.T) (*gorm.DB, map[string]string) {
	t.Helper()
	databaseURL := testenv.CreateDatabase(t)
	db := testenv.MigrateDatabase(t, databaseURL)
	now := time.Now()
	require.NoError(t, collector.ApplySnapshot(t.Context(), db, ltatest.BuildSnapshot(t, now.Add(-config.SlotDuration), fullSite), now))
	feed := feedtest.Start(t)
	feed.PublishSites(now, freeSite)
	return db, map[string]string{"DATABASE_URL": databaseURL, "LTA_BATCH_URL": feed.BatchURL, "LTA_ACCOUNT_KEY": ltatest.AccountKey}
}

// lockTable blocks every write to table until the returned function is called.
func lockTable(t *testing.T, db *gorm.DB, table string) (unlockTable func()) {
	t.Helper()
	tx := db.WithContext(t.Context()).Begin()
	require.NoError(t, tx.Exec("LOCK TABLE "+table+" IN EXCLUSIVE MODE").Error)
	return func() { require.NoError(t, tx.Rollback().Error) }
}

func waitForBlockedWrite(t *testing.T, db *gorm.DB) {
	t.Helper()
	testenv.WaitUntil(t, "a write waits for the table lock", func() bool {
		const waitingSessions = "(SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation') AS waiting"
		return testenv.CountRows(t, db, waitingSessions) > 0
	})
}

func (p *process) beginDrain(t *testing.T) {
	t.Helper()
	require.NoError(t, p.Process.Signal(syscall.SIGTERM))
	testenv.WaitUntil(t, "the server logs its drain", func() bool { return strings.Contains(p.output.String(), "server draining") })
}

func TestServeListsMissingSettingsAndFails(t *testing.T) {
	output, err := runProcess(t, nil, "serve", "--role", "api")

	require.Error(t, err)
	assert.Equal(t, "kosong: DATABASE_URL is required\nJWT_SECRET must have at least 32 bytes, got 0\n", output)
}

func TestMigratePreparesAnEmptyDatabaseForServe(t *testing.T) {
	environment := map[string]string{"DATABASE_URL": testenv.CreateDatabase(t)}

	_, err := runProcess(t, environment, "migrate")

	require.NoError(t, err)
	_, client := startServer(t, environment, "--role", "api")
	assert.Equal(t, http.StatusNoContent, client.Get("/readyz").StatusCode)
}

func TestSIGTERMCompletesARequestInProgress(t *testing.T) {
	db, environment := prepareDeployment(t)
	server, client := startServer(t, environment, "--role", "api")
	address := strings.TrimPrefix(client.BaseURL, "http://")
	unlockTable := lockTable(t, db, "devices")
	body, err := json.Marshal(testenv.NewRegistration())
	require.NoError(t, err)
	connection, err := net.Dial("tcp", address)
	require.NoError(t, err)
	defer connection.Close()
	_, err = fmt.Fprintf(connection, "POST /devices HTTP/1.1\r\nHost: kosong\r\nContent-Length: %d\r\n\r\n%s", len(body), body)
	require.NoError(t, err)
	waitForBlockedWrite(t, db)

	server.beginDrain(t)
	testenv.WaitUntil(t, "the server stops listening", func() bool { return !testenv.IsListening(address) })
	unlockTable()

	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusOK, response.StatusCode)
	assert.NoError(t, server.Wait())
}

func TestSIGTERMCompletesAPollInProgress(t *testing.T) {
	db, environment := prepareDeployment(t)
	unlockTable := lockTable(t, db, "price_changes")
	server, _ := startServer(t, environment)
	waitForBlockedWrite(t, db)

	server.beginDrain(t)
	unlockTable()

	require.NoError(t, server.Wait())
	assert.Equal(t, 2, testenv.CountRows(t, db, "snapshots"))
}

func TestSIGTERMClosesSocketsAsGoingAway(t *testing.T) {
	_, environment := prepareDeployment(t)
	server, client := startServer(t, environment, "--role", "api")
	socket := client.OpenSocket(client.RegisterInstall(testenv.NewRegistration()))

	server.beginDrain(t)

	assert.Equal(t, websocket.CloseGoingAway, socket.WaitForClose())
	assert.NoError(t, server.Wait())
}

// killDuringPoll kills a server whose poll has written its chargers and samples, but not its price changes.
func killDuringPoll(t *testing.T, db *gorm.DB, environment map[string]string) {
	t.Helper()
	unlockTable := lockTable(t, db, "price_changes")
	server, _ := startServer(t, environment)
	waitForBlockedWrite(t, db)
	require.NoError(t, server.Process.Kill())
	require.Error(t, server.Wait())
	unlockTable()
}

func TestKillDuringAPollLeavesNoPartialSnapshot(t *testing.T) {
	db, environment := prepareDeployment(t)
	expectedList, err := charger.ListChargers(t.Context(), db)
	require.NoError(t, err)

	killDuringPoll(t, db, environment)

	list, err := charger.ListChargers(t.Context(), db)
	require.NoError(t, err)
	assert.Equal(t, expectedList, list)
	assert.Equal(t, 1, testenv.CountRows(t, db, "sample_sets"))
	assert.Zero(t, testenv.CountRows(t, db, "price_changes"))
}

func TestRestartAfterAKillAppliesTheSnapshotOnce(t *testing.T) {
	db, environment := prepareDeployment(t)
	environment["REDIS_URL"] = testenv.StartRedis(t).URL
	killDuringPoll(t, db, environment)

	startServer(t, environment)

	testenv.WaitUntil(t, "the snapshot is stored", func() bool { return testenv.CountRows(t, db, "snapshots") == 2 })
	assert.Equal(t, 2, testenv.CountRows(t, db, "sample_sets"))
	assert.Equal(t, 1, testenv.CountRows(t, db, "price_changes"))
}

func TestEveryLogLineIsJSONWhileRedisIsDown(t *testing.T) {
	_, environment := prepareDeployment(t)
	redis := testenv.StartRedis(t)
	environment["REDIS_URL"] = redis.URL
	server, _ := startServer(t, environment)
	testenv.WaitUntil(t, "the start-up poll ends", func() bool { return strings.Contains(server.output.String(), "snapshot accepted") })

	redis.Stop()
	server.beginDrain(t)

	require.NoError(t, server.Wait())
	for line := range strings.Lines(server.output.String()) {
		assert.True(t, json.Valid([]byte(line)), line)
	}
}
