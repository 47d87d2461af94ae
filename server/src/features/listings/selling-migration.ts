export const sellingMigration = `
  alter table properties
    add column seasons jsonb not null default '[]',
    add column discounts jsonb not null default '[]',
    add column check_in_time text not null default '12:00',
    add column check_out_time text not null default '10:00',
    add column add_on_photos jsonb not null default '[]',
    add column proof_kind text,
    add column proof_key text,
    add column proof_checked boolean not null default false,
    add column submits_after_kyc boolean not null default false;
  create index on properties (owner_id) where submits_after_kyc;

  update properties set seasons = (
    select jsonb_agg(busy || jsonb_build_object(
      'id', gen_random_uuid(), 'name', 'Busy dates', 'closed', false, 'slots', '[]'::jsonb
    ))
    from jsonb_array_elements(stay_rules -> 'seasons') as busy
  ) where stay_rules -> 'seasons' <> '[]';
`;
