-- Up Migration

CREATE TABLE checklist_templates (
  id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events,
  station_type text NOT NULL CHECK (station_type IN ('medical_point', 'base', 'backpack', 'aed', 'ambulance')),
  items json NOT NULL,
  deleted boolean NOT NULL,
  live boolean GENERATED ALWAYS AS (NULLIF(NOT deleted, false)) STORED,
  UNIQUE (event_id, station_type, live) DEFERRABLE
);
