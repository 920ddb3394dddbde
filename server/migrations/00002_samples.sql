-- +goose Up
-- A row per snapshot. A row per charger and snapshot would need about 4 GB for 8 weeks.
CREATE TABLE sample_sets (
    taken_at timestamptz PRIMARY KEY,
    -- Encoded by internal/sample and compressed by TOAST.
    samples  bytea NOT NULL
);

-- +goose Down
DROP TABLE sample_sets;
