-- Up Migration

-- Deleting only hides a row, so that whatever refers to it stays valid.
CREATE TABLE events (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL CHECK (end_at >= start_at),
  time_zone text NOT NULL,
  status text NOT NULL CHECK (status IN ('planned', 'active', 'suspended', 'closed')),
  emergency_phone text,
  deleted boolean NOT NULL
);

CREATE TABLE stations (
  id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events,
  name text NOT NULL,
  type text NOT NULL CHECK (type IN ('medical_point', 'base', 'backpack', 'aed', 'ambulance')),
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  radius_m integer NOT NULL CHECK (radius_m > 0),
  active boolean NOT NULL,
  deleted boolean NOT NULL
);

CREATE INDEX ON stations (event_id);

CREATE TABLE vehicles (
  id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events,
  call_sign text NOT NULL,
  type text NOT NULL,
  deleted boolean NOT NULL
);

CREATE TABLE assignments (
  id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events,
  user_id uuid NOT NULL REFERENCES users,
  station_id uuid REFERENCES stations,
  vehicle_id uuid REFERENCES vehicles,
  deleted boolean NOT NULL,
  -- NULL once deleted, which frees the unique values. A partial index would too, but cannot wait for a statement's end.
  live boolean GENERATED ALWAYS AS (NULLIF(NOT deleted, false)) STORED,
  UNIQUE (event_id, user_id, live) DEFERRABLE
);

CREATE INDEX ON assignments (user_id);

CREATE TABLE participants (
  id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events,
  bib text NOT NULL,
  name text NOT NULL,
  birth_year integer,
  sex text CHECK (sex IN ('M', 'F', 'X')),
  nfc_uid text,
  deleted boolean NOT NULL,
  live boolean GENERATED ALWAYS AS (NULLIF(NOT deleted, false)) STORED,
  UNIQUE (event_id, bib, live) DEFERRABLE,
  UNIQUE (event_id, nfc_uid, live) DEFERRABLE
);

CREATE TABLE participant_histories (
  id uuid PRIMARY KEY REFERENCES participants,
  -- The participant's own, whose key is checked there.
  event_id uuid NOT NULL,
  -- NULL: not collected.
  sealed bytea
);

CREATE INDEX ON participant_histories (event_id);
