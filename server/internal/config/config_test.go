package config

import (
	"maps"
	"net/netip"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func buildEnvironment(overrides map[string]string) map[string]string {
	environment := map[string]string{
		"DATABASE_URL":    "postgres://127.0.0.1/kosong",
		"JWT_SECRET":      strings.Repeat("s", minJWTSecretLength),
		"LTA_ACCOUNT_KEY": "account-key",
	}
	maps.Copy(environment, overrides)
	return environment
}

func TestEmptyValueTakesTheDefault(t *testing.T) {
	settings, err := Load(buildEnvironment(map[string]string{"HTTP_ADDR": ""}), RoleAll)

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", settings.HTTPAddr)
}

func TestRoleDoesNotNeedTheSecretOfTheOtherRole(t *testing.T) {
	for role, unsetName := range map[Role]string{RoleAPI: "LTA_ACCOUNT_KEY", RoleWorker: "JWT_SECRET"} {
		_, err := Load(buildEnvironment(map[string]string{unsetName: ""}), role)

		assert.NoError(t, err, "role %s", role)
	}
}

func TestUnknownRoleIsRejected(t *testing.T) {
	_, err := Load(buildEnvironment(nil), "both")

	assert.EqualError(t, err, `role must be all, api or worker, got "both"`)
}

func TestErrorListsEveryMissingSetting(t *testing.T) {
	_, err := Load(map[string]string{"HTTP_ADDR": ":80"}, RoleAll)

	assert.EqualError(t, err, "DATABASE_URL is required\nJWT_SECRET must have at least 32 bytes, got 0\nLTA_ACCOUNT_KEY is required")
}

func TestUnparsableSettingDoesNotHideOtherErrors(t *testing.T) {
	_, err := Load(buildEnvironment(map[string]string{"TRUSTED_PROXIES": "nginx", "LTA_ACCOUNT_KEY": ""}), RoleAll)

	assert.EqualError(t, err, "TRUSTED_PROXIES must list IP addresses or CIDR ranges, got \"nginx\"\nLTA_ACCOUNT_KEY is required")
}

func TestInvalidSettingIsNamed(t *testing.T) {
	tests := []struct{ name, value, expectedMessage string }{
		{"HTTP_ADDR", "8080", `HTTP_ADDR must be host:port, got "8080"`},
		{"DATABASE_URL", "kosong:secret@127.0.0.1/kosong?sslmode=disable", "DATABASE_URL must start with postgres://"},
		{"METRICS_ADDR", "localhost", "METRICS_ADDR must be host:port"},
		{"REDIS_URL", "127.0.0.1:6379", "REDIS_URL must be a URL"},
		{"MAX_SOCKETS_PER_ADDRESS", "0", "MAX_SOCKETS_PER_ADDRESS must be positive"},
		{"MAX_SOCKET_COUNT", "0", "MAX_SOCKET_COUNT must be positive"},
		{"MAX_SOCKET_COUNT", "10k", `MAX_SOCKET_COUNT must be an integer`},
		{"TRUSTED_PROXIES", "10.0.0.0/8,nginx", `TRUSTED_PROXIES must list IP addresses or CIDR ranges, got "nginx"`},
		{"LTA_BATCH_URL", "EVCBatch", "LTA_BATCH_URL must be a URL"},
		{"SMTP_URL", "smtp://127.0.0.1:25", "MAIL_FROM is required\nPUBLIC_URL must be a URL"},
		{"ARCHIVE_URL", "bucket/prefix", "ARCHIVE_URL must be a URL with a host and the scheme s3"},
		{"ARCHIVE_URL", "s3://bucket", "S3_ACCESS_KEY_ID is required"},
	}
	for _, test := range tests {
		t.Run(test.name+"="+test.value, func(t *testing.T) {
			_, err := Load(buildEnvironment(map[string]string{test.name: test.value}), RoleAll)

			assert.ErrorContains(t, err, test.expectedMessage)
		})
	}
}

func TestErrorOmitsThePasswordOfAnInvalidURL(t *testing.T) {
	_, err := Load(buildEnvironment(map[string]string{"REDIS_URL": "redis://:top%secret@127.0.0.1"}), RoleAll)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "secret")
}

func TestTrustedProxiesAcceptAddressesAndRanges(t *testing.T) {
	settings, err := Load(buildEnvironment(map[string]string{"TRUSTED_PROXIES": "10.0.0.0/8, ::1"}), RoleAll)

	require.NoError(t, err)
	assert.Equal(t, ProxyList{netip.MustParsePrefix("10.0.0.0/8"), netip.MustParsePrefix("::1/128")}, settings.TrustedProxies)
}
