-- +goose Up
-- The fill factor leaves room for heap-only updates of last_fired_at.
CREATE TABLE subscriptions (
    id            uuid PRIMARY KEY,
    install_id    uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    charger_id    text NOT NULL REFERENCES chargers,
    kind          text NOT NULL CHECK (kind IN ('notifyFree', 'lastFree', 'price')),
    -- The empty string selects all connectors.
    current       text NOT NULL CHECK (current IN ('', 'AC', 'DC')),
    state         text NOT NULL CHECK (state IN ('active', 'fired', 'cancelled', 'expired')),
    created_at    timestamptz NOT NULL,
    expires_at    timestamptz,
    ended_at      timestamptz CHECK ((ended_at IS NULL) = (state = 'active')),
    last_fired_at timestamptz
) WITH (fillfactor = 80);

CREATE UNIQUE INDEX subscriptions_active ON subscriptions (charger_id, kind, install_id) WHERE state = 'active';
CREATE INDEX subscriptions_install ON subscriptions (install_id);

-- The outbox. A row is deleted when the app acknowledges it, or after it expires.
CREATE TABLE notifications (
    id              uuid PRIMARY KEY,
    install_id      uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    -- Not a foreign key: a notification can outlive its subscription.
    subscription_id uuid,
    kind            text NOT NULL,
    title           text NOT NULL,
    body            text NOT NULL,
    charger_id      text NOT NULL,
    created_at      timestamptz NOT NULL,
    expires_at      timestamptz NOT NULL,
    -- NULL once the push sender has accepted the notification.
    next_attempt_at timestamptz
);

CREATE INDEX notifications_install ON notifications (install_id);
CREATE INDEX notifications_unsent ON notifications (expires_at) WHERE next_attempt_at IS NOT NULL;

-- +goose Down
DROP TABLE notifications, subscriptions;
