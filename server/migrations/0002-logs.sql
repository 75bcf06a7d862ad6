-- Up Migration

CREATE FUNCTION refuse_change() RETURNS TRIGGER LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', tg_table_name USING errcode = 'restrict_violation';
END
$$;

-- A chain's row is also its lock.
CREATE TABLE chain_heads (
  chain text PRIMARY KEY,
  position bigint NOT NULL DEFAULT 0,
  hash text NOT NULL DEFAULT repeat('0', 64)
) WITH (fillfactor = 10);

INSERT INTO chain_heads (chain) VALUES ('audit_entries'), ('access_logs');

-- The logs have no foreign keys: checking one would wait for a row lock while the chain is locked, and could deadlock.
CREATE TABLE audit_entries (
  position bigint PRIMARY KEY,
  id uuid NOT NULL,
  actor_id uuid,
  action text NOT NULL,
  entity text NOT NULL,
  entity_id text collate "C",
  at timestamptz(3) NOT NULL,
  payload_hash text,
  prev_hash text NOT NULL,
  hash text NOT NULL
);

CREATE INDEX audit_entries_by_actor ON audit_entries (actor_id, at, position);
CREATE INDEX audit_entries_by_action ON audit_entries (action, at, position);
CREATE INDEX audit_entries_by_entity ON audit_entries (entity, at, position);
CREATE INDEX audit_entries_by_subject ON audit_entries (entity_id, at, position);
CREATE INDEX audit_entries_by_time ON audit_entries (at, position);

CREATE TRIGGER audit_entries_are_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

CREATE TABLE access_logs (
  position bigint PRIMARY KEY,
  id uuid NOT NULL,
  user_id uuid NOT NULL,
  participant_id uuid NOT NULL,
  -- The reason's category and its justification.
  sealed_reason bytea NOT NULL,
  at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  prev_hash text NOT NULL,
  hash text NOT NULL
);

CREATE INDEX access_logs_by_user ON access_logs (user_id, at, position);
CREATE INDEX access_logs_by_participant ON access_logs (participant_id, at, position);

CREATE TRIGGER access_logs_are_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON access_logs
FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
