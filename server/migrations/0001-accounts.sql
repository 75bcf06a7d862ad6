create table users (
  id uuid primary key,
  email text,
  password_hash text,
  full_name text,
  profession text check (profession in ('doctor', 'nurse', 'responder', 'volunteer')),
  licence_no text,
  role text check (role in ('operator', 'coordinator', 'admin', 'auditor')),
  status text not null check (status in ('pending', 'approved', 'rejected', 'suspended', 'erased')),
  reject_reason text,
  locale text not null check (locale in ('it', 'en')),
  created_at timestamptz not null,
  constraint users_have_a_role_once_approved check (role is not null or status not in ('approved', 'suspended')),
  constraint users_are_named_until_erased check (
    case
      when status = 'erased' then num_nonnulls(email, password_hash, full_name, licence_no, reject_reason) = 0
      else num_nulls(email, password_hash, full_name) = 0
    end
  )
);

-- Being partial, it is no key, so clearing an address does not wait for transactions that refer to its user.
create unique index users_by_email on users (email) where email is not null;

-- One for each phone that is signed in.
create table sessions (
  id uuid primary key,
  user_id uuid not null references users,
  device_name text,
  created_at timestamptz not null,
  refreshed_at timestamptz not null,
  -- A suspension ends a session for good, but keeps its row so that the phone can be told why.
  is_suspended boolean not null default false
);

create index sessions_by_user on sessions (user_id);

create table refresh_tokens (
  hash text primary key,
  session_id uuid not null references sessions on delete cascade,
  generation integer not null
);

create index refresh_tokens_by_session on refresh_tokens (session_id);

create table reset_codes (
  user_id uuid primary key references users,
  digest text not null,
  expires_at timestamptz not null
);

create table erasure_requests (
  id uuid primary key,
  user_id uuid not null references users,
  requested_at timestamptz not null,
  status text not null check (status in ('open', 'done', 'refused')),
  note text,
  decided_by uuid references users,
  decided_at timestamptz,
  constraint erasure_decisions_are_explained check (
    num_nulls(note, decided_by, decided_at) = case when status = 'open' then 3 else 0 end
  )
);

create unique index erasure_requests_one_open on erasure_requests (user_id) where status = 'open';

-- The columns, in this order, are those of rate-limiter-flexible.
create table throttles (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

-- The id of each key that a server has sealed with, never the key itself.
create table data_keys (
  id text primary key
);

-- For searching names: "nicolo d'amico" finds "Nicolò D’Amico". Unlike unaccent, it needs no extension.
create function folded(value text) returns text language sql immutable strict parallel safe
return lower(translate(regexp_replace(normalize(value, nfd), '[\u0300-\u036f]', '', 'g'), '’', ''''));
