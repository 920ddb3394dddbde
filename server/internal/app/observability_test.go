package app

import (
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/config"
	"kosong/internal/httpapi/oapi"
	"kosong/internal/lta/ltatest"
	"kosong/internal/testenv"
)

func startReplicaWithMetrics(t *testing.T) (*deployment, *replica) {
	t.Helper()
	d := newDeployment(t, map[string]string{"METRICS_ADDR": "127.0.0.1:0"})
	return d, d.startReplica(config.RoleAll)
}

func (r *replica) scrapeMetrics(t *testing.T) string {
	t.Helper()
	response, err := http.Get("http://" + r.metricsServer.listener.Addr().String() + "/metrics")
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return string(body)
}

func TestMetricsAreNotServedOnTheAPIAddress(t *testing.T) {
	_, r := startReplicaWithMetrics(t)

	assert.Equal(t, http.StatusNotFound, r.client.Get("/metrics").StatusCode)
}

func TestSnapshotAgeFollowsTheClock(t *testing.T) {
	d, r := startReplicaWithMetrics(t)

	d.clock.Advance(90 * time.Second)

	assert.Contains(t, r.scrapeMetrics(t), "\nkosong_snapshot_age_seconds 90\n")
}

func TestOutboxDepthCountsAnUnsentNotification(t *testing.T) {
	d, r := startReplicaWithMetrics(t)
	r.requestNotifyFree(r.client.RegisterInstall(testenv.NewRegistration()))
	r.sender.SetError(assert.AnError)
	d.publishNextSecond(freeSite)

	require.NoError(t, r.Poll(t.Context()))

	assert.Contains(t, r.scrapeMetrics(t), "\nkosong_outbox_depth 1\n")
}

func TestRequestLatencyIsLabelledByRoutePattern(t *testing.T) {
	_, r := startReplicaWithMetrics(t)

	r.client.Get("/chargers/unknown-id")
	r.client.Get("/unknown-path")

	metrics := r.scrapeMetrics(t)
	assert.Contains(t, metrics, `kosong_http_request_duration_seconds_count{method="GET",route="/chargers/:id",status="404"} 1`)
	assert.NotContains(t, metrics, "unknown-")
}

func TestMetricsAreServedWithoutPostgreSQL(t *testing.T) {
	d, r := startReplicaWithMetrics(t)

	d.databaseProxy.Disable()

	assert.Contains(t, r.scrapeMetrics(t), "\nkosong_snapshot_age_seconds NaN\n")
}

func TestLogsOfFailedRequestsHoldNoPersonalDataOrSecret(t *testing.T) {
	const clientAddress, emailAddress = "192.0.2.77", "driver@example.com"
	d := newDeployment(t, map[string]string{"TRUSTED_PROXIES": "127.0.0.1"})
	r := d.startReplica(config.RoleAll)
	registration := testenv.NewRegistration()
	accessToken := r.client.RegisterInstall(registration)
	emailToken := uuid.NewString()
	d.databaseProxy.Disable()

	for _, request := range []testenv.Request{
		{Method: http.MethodPost, Path: "/devices", Body: registration},
		{Method: http.MethodPut, Path: "/digest", Body: oapi.DigestRequest{Topics: []oapi.DigestTopic{}, Email: new(emailAddress)}},
		{Method: http.MethodPost, Path: "/digest/confirm?token=" + emailToken},
	} {
		request.AccessToken, request.Header = accessToken, map[string]string{"X-Forwarded-For": clientAddress}
		require.Equal(t, http.StatusServiceUnavailable, r.client.Send(request).StatusCode)
	}

	require.Contains(t, d.logs.String(), `"route":"/digest/confirm"`)
	for _, value := range []string{
		clientAddress, emailAddress, emailToken, accessToken, registration.InstallID.String(), registration.Secret, registration.PushToken,
		d.environment["JWT_SECRET"], ltatest.AccountKey, ltatest.LinkSignature,
	} {
		assert.NotContains(t, d.logs.String(), value)
	}
}
