-- Up Migration

ALTER TABLE participants
  -- These are only ever matched whole, and a language's rules of order would slow every step through their indexes.
  ALTER bib TYPE text COLLATE "C",
  ALTER nfc_uid TYPE text COLLATE "C",
  -- A participant is written together with its event's feed, whose own key checks the event once for a whole start list.
  DROP CONSTRAINT participants_event_id_fkey;
