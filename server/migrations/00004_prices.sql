-- +goose Up
CREATE TABLE price_changes (
    changed_at     timestamptz NOT NULL,
    -- For a fluctuation, null unless the rate later settled on new_price and that was announced.
    announced_at   timestamptz,
    charger_number integer NOT NULL REFERENCES chargers (number),
    current        text NOT NULL CHECK (current IN ('AC', 'DC')),
    old_price      numeric NOT NULL,
    new_price      numeric NOT NULL,
    is_fluctuation boolean NOT NULL
);

-- Nearly all rows are fluctuations, so only the deduplicated time index covers them.
CREATE INDEX price_changes_changed_at ON price_changes (changed_at);
CREATE INDEX price_changes_announced ON price_changes (charger_number) WHERE announced_at IS NOT NULL;

-- What classification and the reads need from price_changes, so that neither scans the fluctuations.
CREATE TABLE price_states (
    charger_number  integer NOT NULL REFERENCES chargers (number),
    current         text NOT NULL CHECK (current IN ('AC', 'DC')),
    changed_at      timestamptz NOT NULL,
    latest_price    numeric NOT NULL,
    announced_price numeric NOT NULL,
    is_fluctuating  boolean NOT NULL,
    min_price       numeric NOT NULL,
    max_price       numeric NOT NULL,
    recent_rates    jsonb NOT NULL,
    PRIMARY KEY (charger_number, current)
) WITH (fillfactor = 50);

-- +goose Down
DROP TABLE price_states, price_changes;
