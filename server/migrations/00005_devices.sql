-- +goose Up
CREATE TABLE devices (
    install_id   uuid PRIMARY KEY,
    secret_hash  text NOT NULL,
    push_token   text NOT NULL UNIQUE,
    platform     text NOT NULL,
    version      text NOT NULL,
    last_seen_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE devices;
