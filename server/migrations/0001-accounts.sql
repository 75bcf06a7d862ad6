-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text,
  password_hash text,
  full_name text,
  profession text CHECK (profession IN ('doctor', 'nurse', 'responder', 'volunteer')),
  licence_no text,
  role text CHECK (role IN ('operator', 'coordinator', 'admin', 'auditor')),
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'suspended', 'erased')),
  reject_reason text,
  locale text NOT NULL CHECK (locale IN ('it', 'en')),
  created_at timestamptz NOT NULL,
  CONSTRAINT users_have_a_role_once_approved CHECK (role IS NOT NULL OR status NOT IN ('approved', 'suspended')),
  CONSTRAINT users_are_named_until_erased CHECK (
    CASE
      WHEN status = 'erased' THEN num_nonnulls(email, password_hash, full_name, licence_no, reject_reason) = 0
      ELSE num_nulls(email, password_hash, full_name) = 0
    END
  )
);

-- Being partial, it is no key, so clearing an address does not wait for transactions that refer to its user.
CREATE UNIQUE INDEX users_by_email ON users (email) WHERE email IS NOT NULL;

-- One for each phone that is signed in.
CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  device_name text,
  created_at timestamptz NOT NULL,
  refreshed_at timestamptz NOT NULL,
  -- A suspension ends a session for good, but keeps its row so that the phone can be told why.
  is_suspended boolean NOT NULL DEFAULT false
);

CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE refresh_tokens (
  hash text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  generation integer NOT NULL
);

CREATE INDEX refresh_tokens_by_session ON refresh_tokens (session_id);

CREATE TABLE reset_codes (
  user_id uuid PRIMARY KEY REFERENCES users,
  digest text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE erasure_requests (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  requested_at timestamptz NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'done', 'refused')),
  -- Sealed, since an admin may well write the person's name in it.
  sealed_note bytea,
  decided_by uuid REFERENCES users,
  decided_at timestamptz,
  CONSTRAINT erasure_decisions_are_explained CHECK (
    num_nulls(sealed_note, decided_by, decided_at) = CASE WHEN status = 'open' THEN 3 ELSE 0 END
  )
);

CREATE UNIQUE INDEX erasure_requests_one_open ON erasure_requests (user_id) WHERE status = 'open';

-- The columns, in this order, are those of rate-limiter-flexible.
CREATE TABLE throttles (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- The id of each key that a server has sealed with, never the key itself.
CREATE TABLE data_keys (
  id text PRIMARY KEY
);
