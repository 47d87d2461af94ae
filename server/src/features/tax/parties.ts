import type { Billing } from "@amrai/core/contract/invoices";
import type { Db, Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import type { Vault } from "../../platform/vault";

export type TaxParty = Billing & {
  name: string;
  pan?: string;
  /** When the address was given, if that was after checkout. */
  addressSince?: string;
};

export const sealedParty = sealedAs<TaxParty>();
export const sealedGstin = sealedAs<Record<"gstin" | "address", string>>();
export const sealedAddress = sealedAs<Record<"state" | "address", string>>();

export const keyOfPan = (vault: Vault, pan: string | undefined) =>
  pan ? vault.fingerprint(`pan:${pan}`) : null;

/** Keeps what a guest gave at checkout. Their payment adds their name. */
export async function noteBilling(
  { vault }: Deps,
  tx: Tx,
  { billing, ...guest }: { bookingId: string; userId: string; billing: Billing },
  now: Date,
) {
  const sealed = sealedParty.seal(vault, { ...billing, name: "" });
  await tx
    .insertInto("taxParties")
    .values({ ...guest, role: "guest", sealed, createdAt: now })
    .execute();
}

export async function addGuestsAddress(
  { vault }: Deps,
  tx: Tx,
  { bookingId, address }: Record<"bookingId" | "address", string>,
  now: Date,
) {
  const { guest } = await partiesOf({ db: tx, vault }, bookingId);
  if (!guest || guest.address) return;
  await tx
    .updateTable("taxParties")
    .set({
      sealed: sealedParty.seal(vault, { ...guest, address, addressSince: now.toISOString() }),
    })
    .where((eb) => eb.and({ bookingId, role: "guest" }))
    .execute();
}

/** A document never changes, so it doesn't gain an address that was given after it. */
export const partyAt = (party: TaxParty, issuedAt: Date): TaxParty =>
  party.addressSince && issuedAt < new Date(party.addressSince)
    ? { ...party, address: undefined }
    : party;

export async function lastBilling({ db, vault }: Deps, userId: string) {
  const last = await db
    .selectFrom("taxParties")
    .select("sealed")
    .where((eb) => eb.and({ userId, role: "guest" }))
    .orderBy("createdAt", "desc")
    .limit(1)
    .executeTakeFirst();
  return { billing: last ? sealedParty.open(vault, last.sealed) : null };
}

/** Either is missing once they have left and the time for keeping tax records has passed. */
export async function partiesOf({ db, vault }: { db: Db; vault: Vault }, bookingId: string) {
  const rows = await db
    .selectFrom("taxParties")
    .select(["role", "sealed"])
    .where("bookingId", "=", bookingId)
    .execute();
  const [guest, owner] = (["guest", "owner"] as const).map((wanted) => {
    const row = rows.find(({ role }) => role === wanted);
    return row && sealedParty.open(vault, row.sealed);
  });
  return { guest, owner };
}

function sealedAs<Value>() {
  return {
    seal: (vault: Vault, value: Value) => vault.seal(JSON.stringify(value)),
    open: (vault: Vault, sealed: Buffer) => JSON.parse(vault.open(sealed).toString()) as Value,
  };
}
