export const wishlistMigration = `
  create table wishlist_items (
    user_id uuid not null references users,
    property_id uuid not null references properties on delete cascade,
    created_at timestamptz not null,
    primary key (property_id, user_id)
  );
  create index on wishlist_items (user_id, created_at, property_id);
`;
