-- Up Migration

CREATE TABLE alerts (
  id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events,
  sender_id uuid NOT NULL REFERENCES users,
  type text NOT NULL CHECK (type IN ('emergency', 'suspend', 'resume')),
  -- When it was raised: by the server's clock as far as that can be known, and as the sender's phone had it.
  at timestamptz NOT NULL,
  phone_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  suspension_id uuid REFERENCES alerts CHECK ((suspension_id IS NOT NULL) = (type = 'resume')),
  seq integer,
  ended_at timestamptz,
  ended_by uuid REFERENCES users,
  -- The message and the place.
  sealed bytea
);

CREATE INDEX ON alerts (event_id, type);

-- A change of mind is another row, with a higher seq.
CREATE TABLE alert_answers (
  id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events,
  alert_id uuid NOT NULL REFERENCES alerts,
  user_id uuid NOT NULL REFERENCES users,
  answer text NOT NULL CHECK (answer IN ('going', 'seen')),
  at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  seq integer NOT NULL
);

CREATE INDEX ON alert_answers (event_id, user_id);

ALTER TABLE events
  ADD suspension_id uuid,
  ADD suspended_at timestamptz,
  ADD status_on_resume text CHECK (status_on_resume IN ('planned', 'active', 'closed')),
  ADD suspension_seq integer,
  -- The reason for the suspension.
  ADD sealed bytea;

-- The latest position of each person, never a track.
CREATE TABLE positions (
  event_id uuid NOT NULL REFERENCES events,
  user_id uuid NOT NULL REFERENCES users,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (event_id, user_id)
);

-- A push token lasts as long as the session that registered it.
CREATE TABLE devices (
  token text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);

CREATE INDEX ON devices (session_id);

-- Whatever changes what a user may hear tells every server process to look at that user's sockets again. Being
-- triggers, these cover each route that ends a session or edits a team, and an edit made by hand too.
CREATE FUNCTION announce_access() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('realtime', json_build_object('kind', 'access', TG_ARGV[0], to_jsonb(coalesce(NEW, OLD)) -> TG_ARGV[1])::text);
  RETURN NULL;
END
$$;

CREATE TRIGGER announce_access AFTER DELETE OR UPDATE OF is_suspended ON sessions
  FOR EACH ROW EXECUTE FUNCTION announce_access('userId', 'user_id');

CREATE TRIGGER announce_access AFTER UPDATE OF role, status ON users
  FOR EACH ROW EXECUTE FUNCTION announce_access('userId', 'id');

CREATE TRIGGER announce_access AFTER INSERT OR UPDATE ON assignments
  FOR EACH ROW EXECUTE FUNCTION announce_access('userId', 'user_id');

CREATE TRIGGER announce_access AFTER UPDATE ON events
  FOR EACH ROW WHEN (OLD.deleted <> NEW.deleted) EXECUTE FUNCTION announce_access('eventId', 'id');
