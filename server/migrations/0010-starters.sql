-- Up Migration

-- NULL until the coordinator enters it; the report then divides by entrants.
ALTER TABLE events ADD starters integer CHECK (starters > 0);
