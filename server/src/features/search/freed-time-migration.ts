// Search remembers what it has found taken, so it must hear when any of that is freed.
export const freedTimeMigration = `
  create trigger note_freed_time after update or delete on occupancy
  for each row when (old.expires_at is null) execute function note_listing_change();
`;
