-- +goose Up
CREATE TABLE digest_preferences (
    install_id  uuid PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
    topics      jsonb NOT NULL,
    -- NULL while the digest is off. The transaction that writes a digest moves it to the next Monday.
    next_due_at timestamptz
);

CREATE INDEX digest_preferences_due ON digest_preferences (next_due_at);

CREATE TABLE digest_emails (
    install_id      uuid PRIMARY KEY REFERENCES digest_preferences ON DELETE CASCADE,
    address         text NOT NULL,
    -- The secret in the confirmation and unsubscribe links.
    token           uuid NOT NULL UNIQUE,
    created_at      timestamptz NOT NULL,
    is_confirmed    boolean NOT NULL,
    -- The mail outbox: next_attempt_at is set while the digest that ends at period_end is unsent.
    period_end      timestamptz,
    next_attempt_at timestamptz
);

CREATE INDEX digest_emails_unsent ON digest_emails (next_attempt_at) WHERE next_attempt_at IS NOT NULL;

-- Not linked to an install, so that neither another install nor a deletion resets the count.
CREATE TABLE confirmation_quotas (
    address_hash text PRIMARY KEY,
    used_count   integer NOT NULL,
    expires_at   timestamptz NOT NULL
);

-- +goose Down
DROP TABLE confirmation_quotas, digest_emails, digest_preferences;
