create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name using errcode = 'restrict_violation';
end
$$;

-- A chain's row is also its lock.
create table chain_heads (
  chain text primary key,
  position bigint not null default 0,
  hash text not null default repeat('0', 64)
) with (fillfactor = 10);

insert into chain_heads (chain) values ('audit_entries'), ('access_logs');

-- The logs have no foreign keys: checking one would wait for a row lock while the chain is locked, and could deadlock.
create table audit_entries (
  position bigint primary key,
  id uuid not null,
  actor_id uuid,
  action text not null,
  entity text not null,
  entity_id text collate "C",
  at timestamptz(3) not null,
  payload_hash text,
  prev_hash text not null,
  hash text not null
);

create index audit_entries_by_actor on audit_entries (actor_id, position);
create index audit_entries_by_action on audit_entries (action, position);
create index audit_entries_by_entity on audit_entries (entity, position);
create index audit_entries_by_subject on audit_entries (entity_id, position);
create index audit_entries_by_time on audit_entries (at);

create trigger audit_entries_are_append_only before update or delete or truncate on audit_entries
for each statement execute function refuse_change();

create table access_logs (
  position bigint primary key,
  id uuid not null,
  user_id uuid not null,
  participant_id uuid not null,
  -- The reason's category and its justification.
  sealed_reason bytea not null,
  at timestamptz(3) not null,
  expires_at timestamptz(3) not null,
  prev_hash text not null,
  hash text not null
);

create index access_logs_by_user on access_logs (user_id, position);
create index access_logs_by_participant on access_logs (participant_id, position);

create trigger access_logs_are_append_only before update or delete or truncate on access_logs
for each statement execute function refuse_change();
