-- Up Migration

CREATE TABLE shifts (
  id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events,
  user_id uuid NOT NULL REFERENCES users,
  station_id uuid REFERENCES stations,
  kind text NOT NULL CHECK (kind IN ('in', 'out')),
  at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  seq integer NOT NULL,
  out_of_zone boolean NOT NULL,
  location_missing boolean NOT NULL,
  -- The place, its distance from the station, and the note.
  sealed bytea
);

CREATE INDEX ON shifts (user_id, event_id);

CREATE TABLE checklist_runs (
  id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events,
  user_id uuid NOT NULL REFERENCES users,
  template_id uuid NOT NULL REFERENCES checklist_templates,
  station_id uuid NOT NULL REFERENCES stations,
  at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  status text NOT NULL CHECK (status IN ('complete', 'incomplete')),
  -- The results, with their notes.
  sealed bytea NOT NULL
);
