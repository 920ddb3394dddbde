package digest

import (
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"
)

const (
	maxConfirmationCount = 3
	quotaPeriod          = 24 * time.Hour
)

// ErrConfirmationLimit reports that an address has been sent its quota of confirmation mails.
var ErrConfirmationLimit = fmt.Errorf("this address has been sent %d confirmation mails in 24 hours", maxConfirmationCount)

// consumeQuota counts one confirmation mail to address, or returns ErrConfirmationLimit.
func consumeQuota(db *gorm.DB, address string, now time.Time) error {
	result := db.Exec(`
		INSERT INTO confirmation_quotas AS quota (address_hash, used_count, expires_at) VALUES ($1, 1, $2)
		ON CONFLICT (address_hash) DO UPDATE SET
			used_count = CASE WHEN quota.expires_at <= $3 THEN 1 ELSE quota.used_count + 1 END,
			expires_at = CASE WHEN quota.expires_at <= $3 THEN $2 ELSE quota.expires_at END
		WHERE quota.expires_at <= $3 OR quota.used_count < $4`,
		hashMailbox(address), now.Add(quotaPeriod), now, maxConfirmationCount)
	if result.Error != nil {
		return fmt.Errorf("consume confirmation quota: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return ErrConfirmationLimit
	}
	return nil
}

func refundQuota(db *gorm.DB, address string) error {
	err := db.Exec("UPDATE confirmation_quotas SET used_count = used_count - 1 WHERE address_hash = ?", hashMailbox(address)).Error
	if err != nil {
		return fmt.Errorf("refund confirmation quota: %w", err)
	}
	return nil
}

// hashMailbox ignores a "+tag" and the dots of the local part, with which many spellings reach one mailbox.
func hashMailbox(address string) string {
	localPart, domain, _ := strings.Cut(address, "@")
	localPart, _, _ = strings.Cut(localPart, "+")
	hash := sha256.Sum256([]byte(strings.ReplaceAll(localPart, ".", "") + "@" + domain))
	return hex.EncodeToString(hash[:])
}
