-- Up Migration

CREATE TABLE courses (
  id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events CHECK (event_id = id),
  geo_json json NOT NULL,
  length_km double precision NOT NULL,
  waypoints json NOT NULL
);

-- Changing a column of a UNIQUE index locks its row against foreign keys, so an import that binds tags would hold up
-- every record about those participants. An exclusion keeps the same rule without that lock.
ALTER TABLE participants
  DROP CONSTRAINT participants_event_id_nfc_uid_live_key,
  ADD CONSTRAINT one_participant_per_tag EXCLUDE (event_id WITH =, nfc_uid WITH =, live WITH =)
    WHERE (nfc_uid IS NOT NULL) DEFERRABLE;
