// Each listing has its own row, so an edit waits for no other edit, and a booking writes none.
export const searchMigration = `
  create table listing_changes (
    property_id uuid primary key,
    changed_in xid8 not null default pg_current_xact_id()
  );
  create index on listing_changes (changed_in);

  create function note_listing_change() returns trigger language plpgsql as $$
  declare
    changed uuid;
  begin
    if tg_table_name = 'properties' then
      changed := coalesce(new.id, old.id);
    else
      changed := coalesce(new.property_id, old.property_id);
    end if;
    insert into listing_changes values (changed)
    on conflict (property_id) do update set changed_in = excluded.changed_in
    where listing_changes.changed_in <> excluded.changed_in;
    return null;
  end $$;

  create trigger note_listing_change after insert or delete on properties
  for each row execute function note_listing_change();
  create trigger note_listing_edit after update on properties
  for each row when (old *<> new) execute function note_listing_change();
  create trigger note_listing_change after insert or update or delete on night_prices
  for each row execute function note_listing_change();
`;
