// Package config reads and validates the settings in the environment. Its errors never contain a secret.
package config

import (
	"errors"
	"fmt"
	"time"
)

// SlotDuration is the interval at which LTA publishes a feed file. It is not a setting.
const SlotDuration = 5 * time.Minute

// Role selects the parts of the server that a process runs.
type Role string

// The values of `kosong serve --role`.
const (
	RoleAll    Role = "all"
	RoleAPI    Role = "api"
	RoleWorker Role = "worker"
)

// HasAPI reports whether the role serves HTTP and WebSocket clients.
func (r Role) HasAPI() bool { return r == RoleAll || r == RoleAPI }

// HasWorker reports whether the role polls the feed and runs the other tasks.
func (r Role) HasWorker() bool { return r == RoleAll || r == RoleWorker }

// Config holds the settings of `kosong serve`.
type Config struct {
	Role Role
	Database

	RedisURL       string `env:"REDIS_URL" envDefault:"redis://127.0.0.1:6379"`
	RedisNamespace string `env:"REDIS_NAMESPACE" envDefault:"kosong"`
	// MetricsAddr is empty when metrics are not served.
	MetricsAddr string `env:"METRICS_ADDR"`

	HTTPAddr       string    `env:"HTTP_ADDR" envDefault:"127.0.0.1:8080"`
	JWTSecret      string    `env:"JWT_SECRET"`
	TrustedProxies ProxyList `env:"TRUSTED_PROXIES"`
	MaxSocketCount int       `env:"MAX_SOCKET_COUNT" envDefault:"10000"`
	// A phone opens up to two sockets, and hundreds of phones can share a carrier's address.
	MaxSocketsPerAddress int `env:"MAX_SOCKETS_PER_ADDRESS" envDefault:"1000"`

	LTAAccountKey string `env:"LTA_ACCOUNT_KEY"`
	// LTABatchURL is empty for DataMall's own endpoint.
	LTABatchURL string `env:"LTA_BATCH_URL"`

	// SMTPURL is empty when the digest is not sent by email.
	SMTPURL   string `env:"SMTP_URL"`
	MailFrom  string `env:"MAIL_FROM"`
	PublicURL string `env:"PUBLIC_URL"`

	// ArchiveURL is s3://bucket/prefix, or empty when feed files are not archived.
	ArchiveURL string `env:"ARCHIVE_URL"`
	S3
}

// Database holds the one setting that every command needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL"`
}

// S3 holds the connection settings of the archive's storage.
type S3 struct {
	// Endpoint is empty for Amazon S3.
	Endpoint        string `env:"S3_ENDPOINT"`
	Region          string `env:"S3_REGION" envDefault:"ap-southeast-1"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY"`
}

// Load returns the settings for role, or an error that lists every invalid one. An empty value counts as unset.
func Load(environment map[string]string, role Role) (Config, error) {
	if !role.HasAPI() && !role.HasWorker() {
		return Config{}, fmt.Errorf("role must be all, api or worker, got %q", role)
	}
	settings, err := parseEnvironment[Config](environment)
	settings.Role = role
	return settings, errors.Join(err, settings.validate())
}

// LoadDatabase returns only the database settings.
func LoadDatabase(environment map[string]string) (Database, error) {
	settings, err := parseEnvironment[Database](environment)
	return settings, errors.Join(err, settings.validate())
}

// LoadS3 returns only the storage settings.
func LoadS3(environment map[string]string) (S3, error) {
	settings, err := parseEnvironment[S3](environment)
	return settings, errors.Join(err, settings.validate())
}
