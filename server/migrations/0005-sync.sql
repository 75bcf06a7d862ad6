-- Up Migration

-- The verdict on each outbox item. A refused item can name an event that does not exist, hence no key on event_id.
CREATE TABLE receipts (
  id uuid PRIMARY KEY,
  event_id uuid,
  author_id uuid NOT NULL,
  entity text NOT NULL,
  entity_id uuid,
  op text NOT NULL,
  base_revision uuid,
  digest text NOT NULL,
  status smallint NOT NULL,
  outcome text CHECK (outcome IN ('accepted', 'dismissed', 'settled', 'superseded')),
  sealed bytea
);

CREATE TABLE reviews (
  id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events,
  kind text NOT NULL,
  entity text NOT NULL,
  entity_id uuid,
  item_id uuid,
  author_id uuid NOT NULL REFERENCES users,
  status text NOT NULL CHECK (status IN ('open', 'accepted', 'dismissed', 'settled', 'superseded')),
  opened_at timestamptz NOT NULL,
  closed_at timestamptz,
  closed_by uuid REFERENCES users,
  sealed bytea
);

CREATE INDEX ON reviews (entity_id);
CREATE INDEX ON reviews (item_id);

-- An event's change counter. Its row stays locked until commit, so numbers become visible in order: with a sequence, a
-- pull could pass a number whose transaction had yet to commit, and never see that change.
CREATE TABLE feeds (
  event_id uuid PRIMARY KEY REFERENCES events,
  head bigint NOT NULL,
  stamp text NOT NULL
);

-- Every head that a feed has had. A cursor names one, which shows whether this database gave it.
CREATE TABLE feed_commits (
  event_id uuid NOT NULL,
  head bigint NOT NULL,
  stamp text NOT NULL,
  PRIMARY KEY (event_id, head)
);

-- The latest change to each row that phones pull.
CREATE TABLE feed_changes (
  event_id uuid NOT NULL,
  entity text NOT NULL,
  id uuid NOT NULL,
  seq bigint NOT NULL,
  readers text[] NOT NULL,
  size integer NOT NULL,
  PRIMARY KEY (id, entity, event_id)
);

CREATE INDEX ON feed_changes (event_id, seq);
