export const kycMigration = `
  create table kyc (
    user_id uuid primary key references users,
    status text not null check (status in ('pending', 'verified', 'rejected')),
    reason text,
    version integer not null default 1,
    identity_verified boolean not null default false,
    legal_name text not null,
    sealed_pan bytea,
    id_kind text not null,
    id_document_key text,
    sealed_bank bytea not null,
    sealed_former_bank bytea,
    submitted_at timestamptz not null,
    reviewed_at timestamptz
  );
  create index on kyc (submitted_at, user_id) where status = 'pending';
`;
