-- +goose Up
-- A row holds the occupancy sums of a block of consecutive charger numbers, so a poll rewrites few rows
-- and a charger's week is one index range. The fill factor leaves room for heap-only updates,
-- which keep a row on its page and reuse that room without a vacuum.
CREATE TABLE occupancy_sums (
    block_index integer NOT NULL,
    -- 0 to 335 is weekday * 48 + bucket over 8 weeks; 336 is the last 7 days as a whole.
    period      smallint NOT NULL,
    -- Encoded by internal/pattern.
    sums        bytea NOT NULL,
    PRIMARY KEY (block_index, period)
) WITH (fillfactor = 50);

CREATE INDEX occupancy_sums_period ON occupancy_sums (period);

CREATE TABLE national_occupancy_sums (
    -- Empty for all connectors.
    current         text NOT NULL CHECK (current IN ('', 'AC', 'DC')),
    period          smallint NOT NULL,
    occupancy_units bigint NOT NULL,
    sample_count    bigint NOT NULL,
    PRIMARY KEY (current, period)
) WITH (fillfactor = 50);

-- +goose Down
DROP TABLE national_occupancy_sums, occupancy_sums;
