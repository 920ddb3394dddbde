-- +goose Up
CREATE TABLE snapshots (
    taken_at timestamptz PRIMARY KEY
);

CREATE TABLE chargers (
    id                    text PRIMARY KEY,
    -- A dense integer that history arrays use in place of the text id.
    number                integer NOT NULL UNIQUE,
    -- The feed's current key for this charger. It can change, unlike the id.
    postal_code           text NOT NULL,
    operator_slug         text NOT NULL,
    name                  text NOT NULL,
    aliases               jsonb NOT NULL,
    operator              text NOT NULL,
    address               text NOT NULL,
    lat                   double precision NOT NULL,
    lng                   double precision NOT NULL,
    district              text NOT NULL,
    region                text NOT NULL,
    is_location_confirmed boolean NOT NULL,
    -- A published address and coordinates that replace the stored ones after 24 hours.
    pending_location      jsonb,
    connector_count       integer NOT NULL,
    stall_count           integer NOT NULL,
    first_seen_at         timestamptz NOT NULL,
    is_baseline           boolean NOT NULL,
    -- NULL while the newest snapshot lists the charger, so that a poll need not write every row.
    absent_since          timestamptz,
    removed_at            timestamptz,
    UNIQUE (postal_code, operator_slug)
);

-- The fill factor leaves room for heap-only updates of status, which every poll makes.
CREATE TABLE connectors (
    id               text PRIMARY KEY,
    charger_id       text NOT NULL REFERENCES chargers,
    plug_type        text NOT NULL,
    current          text NOT NULL CHECK (current IN ('AC', 'DC')),
    power_kw         double precision NOT NULL,
    price            numeric CHECK (price > 0),
    last_known_price numeric,
    position         text NOT NULL,
    status           text NOT NULL CHECK (status IN ('available', 'occupied', 'unknown')),
    status_since     timestamptz,
    -- False once the feed lists the charger without this connector. The row keeps last_known_price for its return.
    is_listed        boolean NOT NULL
) WITH (fillfactor = 70);

CREATE INDEX ON connectors (charger_id);

CREATE VIEW live_statuses AS
SELECT chargers.id AS charger_id,
       count(*) FILTER (WHERE status = 'available')                    AS free,
       count(*) FILTER (WHERE status <> 'unknown')                     AS total,
       count(*) FILTER (WHERE status = 'available' AND current = 'DC') AS dc_free,
       count(*) FILTER (WHERE status <> 'unknown' AND current = 'DC')  AS dc_total
FROM chargers
LEFT JOIN connectors ON connectors.charger_id = chargers.id
GROUP BY chargers.id;

-- +goose Down
DROP VIEW live_statuses;
DROP TABLE connectors, chargers, snapshots;
