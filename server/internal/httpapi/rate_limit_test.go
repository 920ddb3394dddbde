package httpapi

import (
	"net/http"
	"net/netip"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/httpapi/oapi"
	"kosong/internal/testenv"
)

func trustLoopbackProxy(dependencies *Dependencies) {
	dependencies.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
}

// buildForwardedRegistration has an invalid body, which counts against the limit but costs no bcrypt operation.
func buildForwardedRegistration(forwardedFor string) testenv.Request {
	return testenv.Request{Method: http.MethodPost, Path: "/devices", Body: "{}", Header: map[string]string{"X-Forwarded-For": forwardedFor}}
}

func buildWrite(accessToken string) testenv.Request {
	return testenv.Request{Method: http.MethodDelete, Path: "/devices/me", AccessToken: accessToken}
}

func (api *testAPI) exhaustLimit(t *testing.T, maxCount int, request testenv.Request) {
	t.Helper()
	for range maxCount {
		require.NotEqual(t, http.StatusTooManyRequests, api.Send(request).StatusCode)
	}
}

func TestRegistrationAboveTheLimitIsRefusedWithARetryTime(t *testing.T) {
	api := startAPI(t)
	api.exhaustLimit(t, maxRegistrationsPerAddress, buildForwardedRegistration(""))

	response := api.Send(buildForwardedRegistration(""))

	message := requireError(t, response, http.StatusTooManyRequests, oapi.ErrorCodeRateLimited)
	assert.Equal(t, "exceeded 120 registrations per address per minute", message)
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}

func TestLimitedAddressCanStillRead(t *testing.T) {
	api := startAPI(t)
	api.exhaustLimit(t, maxRegistrationsPerAddress, buildForwardedRegistration(""))

	assert.Equal(t, http.StatusOK, api.Get("/features").StatusCode)
}

func TestWriteLimitOfOneTokenDoesNotAffectOthersAtTheSameAddress(t *testing.T) {
	api := startAPI(t)
	api.exhaustLimit(t, maxWritesPerToken, buildWrite("first"))

	assert.Equal(t, http.StatusTooManyRequests, api.Send(buildWrite("first")).StatusCode)
	assert.Equal(t, http.StatusUnauthorized, api.Send(buildWrite("second")).StatusCode)
}

func TestWritesOfAllTokensCountAgainstTheirAddress(t *testing.T) {
	api := startAPI(t)
	for index := range maxWritesPerAddress / maxWritesPerToken {
		api.exhaustLimit(t, maxWritesPerToken, buildWrite(strconv.Itoa(index)))
	}

	assert.Equal(t, http.StatusTooManyRequests, api.Send(buildWrite("unused")).StatusCode)
}

// buildDigestWrite has no access token, so it counts against the limit but sends no mail.
func buildDigestWrite(email string) testenv.Request {
	return testenv.Request{Method: http.MethodPut, Path: "/digest", Body: oapi.DigestRequest{Topics: []oapi.DigestTopic{}, Email: &email}}
}

func TestEmailSubmissionAboveTheLimitIsRefusedForAnyMailbox(t *testing.T) {
	api := startAPI(t)
	api.exhaustLimit(t, maxEmailsPerAddressPerHour, buildDigestWrite("first@example.com"))

	response := api.Send(buildDigestWrite("second@example.com"))

	requireError(t, response, http.StatusTooManyRequests, oapi.ErrorCodeRateLimited)
}

func TestEmailLimitDoesNotBlockRemovingAnEmail(t *testing.T) {
	api := startAPI(t)
	api.exhaustLimit(t, maxEmailsPerAddressPerHour, buildDigestWrite("first@example.com"))

	assert.Equal(t, http.StatusUnauthorized, api.Send(buildDigestWrite("")).StatusCode)
}

func TestForwardedForIsIgnoredWithoutATrustedProxy(t *testing.T) {
	api := startAPI(t)
	api.exhaustLimit(t, maxRegistrationsPerAddress, buildForwardedRegistration("192.0.2.1"))

	assert.Equal(t, http.StatusTooManyRequests, api.Send(buildForwardedRegistration("192.0.2.2")).StatusCode)
}

func TestClientBehindATrustedProxyIsTheRightmostUntrustedHop(t *testing.T) {
	api := startAPI(t, trustLoopbackProxy)
	api.exhaustLimit(t, maxRegistrationsPerAddress, buildForwardedRegistration("192.0.2.1"))
	api.exhaustLimit(t, maxRegistrationsPerAddress, buildForwardedRegistration("2001:db8::1"))

	for forwardedFor, expectedStatus := range map[string]int{
		"192.0.2.2":            http.StatusBadRequest,
		"192.0.2.1, 192.0.2.2": http.StatusBadRequest,
		"2001:db8:0:1::1":      http.StatusBadRequest,
		"192.0.2.2, 192.0.2.1": http.StatusTooManyRequests,
		"192.0.2.1, 127.0.0.9": http.StatusTooManyRequests,
		"::ffff:192.0.2.1":     http.StatusTooManyRequests,
		"2001:db8::2":          http.StatusTooManyRequests,
	} {
		assert.Equal(t, expectedStatus, api.Send(buildForwardedRegistration(forwardedFor)).StatusCode, forwardedFor)
	}
}
