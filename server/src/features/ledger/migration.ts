export const ledgerMigration = `
  create table ledger_entries (
    id bigint generated always as identity primary key,
    kind text not null,
    debit text not null,
    credit text not null check (credit <> debit),
    amount bigint not null check (amount > 0),
    booking_id uuid,
    owner_id uuid,
    source_id text,
    posted_at timestamptz not null,
    constraint posted_once unique (source_id, kind)
  );
  create index on ledger_entries (booking_id);
  create index on ledger_entries (owner_id) where owner_id is not null;
  create index on ledger_entries (posted_at, id);

  create function refuse_change() returns trigger language plpgsql as $$
    begin raise exception '% is append-only', tg_table_name; end
  $$;
  create trigger append_only before update or delete or truncate on ledger_entries
    execute function refuse_change();

  create table differences (
    id uuid primary key default gen_random_uuid(),
    kind text not null,
    gateway_id text not null,
    booking_id uuid,
    amount bigint not null,
    found_at timestamptz not null,
    closed_at timestamptz,
    unique (gateway_id, kind)
  );
`;
