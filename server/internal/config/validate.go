package config

import (
	"errors"
	"fmt"
	"net"
	"net/url"
	"slices"
	"strings"
)

// RFC 7518 requires an HS256 key to be as long as the hash.
const minJWTSecretLength = 32

func (c Config) validate() error {
	problems := []error{c.Database.validate(), validateURL("REDIS_URL", c.RedisURL, "redis", "rediss")}
	if c.MetricsAddr != "" {
		problems = append(problems, validateAddress("METRICS_ADDR", c.MetricsAddr))
	}
	if c.Role.HasAPI() {
		problems = append(problems, c.validateAPI())
	}
	if c.Role.HasWorker() {
		problems = append(problems, c.validateWorker())
	}
	if c.SMTPURL != "" {
		problems = append(problems,
			validateURL("SMTP_URL", c.SMTPURL, "smtp", "smtps"),
			requireValue("MAIL_FROM", c.MailFrom),
			validateURL("PUBLIC_URL", c.PublicURL, "https", "http"))
	}
	return errors.Join(problems...)
}

func (c Config) validateAPI() error {
	problems := []error{validateAddress("HTTP_ADDR", c.HTTPAddr)}
	if len(c.JWTSecret) < minJWTSecretLength {
		problems = append(problems, fmt.Errorf("JWT_SECRET must have at least %d bytes, got %d", minJWTSecretLength, len(c.JWTSecret)))
	}
	return errors.Join(problems...)
}

func (c Config) validateWorker() error {
	problems := []error{requireValue("LTA_ACCOUNT_KEY", c.LTAAccountKey)}
	if c.LTABatchURL != "" {
		problems = append(problems, validateURL("LTA_BATCH_URL", c.LTABatchURL, "https", "http"))
	}
	if c.ArchiveURL != "" {
		problems = append(problems, validateURL("ARCHIVE_URL", c.ArchiveURL, "s3"), c.S3.validate())
	}
	return errors.Join(problems...)
}

func (d Database) validate() error {
	// pgx reads other text as keyword=value pairs, and the server's error would then quote the password.
	scheme, _, _ := strings.Cut(d.DatabaseURL, "://")
	if d.DatabaseURL != "" && scheme != "postgres" && scheme != "postgresql" {
		return errors.New("DATABASE_URL must start with postgres:// or postgresql://")
	}
	return requireValue("DATABASE_URL", d.DatabaseURL)
}

func (s S3) validate() error {
	problems := []error{requireValue("S3_ACCESS_KEY_ID", s.AccessKeyID), requireValue("S3_SECRET_ACCESS_KEY", s.SecretAccessKey)}
	if s.Endpoint != "" {
		problems = append(problems, validateURL("S3_ENDPOINT", s.Endpoint, "https", "http"))
	}
	return errors.Join(problems...)
}

func requireValue(name, value string) error {
	if value == "" {
		return fmt.Errorf("%s is required", name)
	}
	return nil
}

// validateURL omits value and the parser's error from its own, because a URL can hold a password.
func validateURL(name, value string, schemes ...string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || !slices.Contains(schemes, parsed.Scheme) {
		return fmt.Errorf("%s must be a URL with a host and the scheme %s", name, strings.Join(schemes, " or "))
	}
	return nil
}

func validateAddress(name, value string) error {
	if _, _, err := net.SplitHostPort(value); err != nil {
		return fmt.Errorf("%s must be host:port, got %q", name, value)
	}
	return nil
}
