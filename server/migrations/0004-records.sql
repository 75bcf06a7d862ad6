-- Up Migration

-- A record's clinical content is in its revisions alone, sealed.
CREATE TABLE interventions (
  id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events,
  author_id uuid NOT NULL REFERENCES users,
  station_id uuid REFERENCES stations,
  participant_id uuid REFERENCES participants,
  status text NOT NULL CHECK (status IN ('draft', 'closed', 'amended', 'discarded')),
  version integer NOT NULL CHECK (version > 0),
  revision uuid NOT NULL
);

CREATE INDEX ON interventions (event_id, participant_id);

-- The id is that of the outbox item.
CREATE TABLE revisions (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  intervention_id uuid NOT NULL REFERENCES interventions,
  event_id uuid NOT NULL,
  saved_by uuid NOT NULL,
  received_at timestamptz NOT NULL,
  conflict boolean NOT NULL,
  sealed bytea NOT NULL
);

CREATE INDEX ON revisions (intervention_id);

-- Ciphertext does not compress.
ALTER TABLE revisions ALTER sealed SET STORAGE EXTERNAL, SET (toast_tuple_target = 8160);

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON revisions
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

CREATE VIEW current_interventions AS
  SELECT interventions.*, revisions.sealed FROM interventions JOIN revisions ON revisions.id = interventions.revision;
