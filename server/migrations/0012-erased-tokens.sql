-- Erasure deletes a person's sessions. These digests name no account or phone, and let each phone be told what happened.
CREATE TABLE erased_tokens (hash text PRIMARY KEY);
