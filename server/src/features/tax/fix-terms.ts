import { dateInIndia } from "@amrai/core/dates";
import { stateOfGstin } from "@amrai/core/tax/gstin";
import { ratesOn } from "@amrai/core/tax/rates";
import type { TaxTerms } from "@amrai/core/tax/reckon-tax";
import { panKindOf } from "@amrai/core/tax/withholding";
import { sql } from "kysely";
import type { Tables, Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { command, statement } from "../../platform/statement";
import type { Vault } from "../../platform/vault";
import { keyOfPan, sealedAddress, sealedGstin, sealedParty } from "./parties";
import type { TaxParty } from "./parties";
import { isTaxOn, suppliersFor } from "./registrations";

type Facts = Awaited<ReturnType<typeof selectFacts>>[number];

/** At a booking's first payment, records who its parties are, and gives the terms of its tax. */
export async function fixTaxTerms(
  { settings, vault }: Deps,
  tx: Tx,
  bookingId: string,
  now: Date,
): Promise<TaxTerms | null> {
  const [facts] = isTaxOn(settings) ? await selectFacts(tx, { bookingId }) : [];
  if (!facts) return null;
  const suppliers = suppliersFor(settings, facts.state);
  const owner = ownerOf(vault, facts);
  const guest: TaxParty = {
    state: stateOfGstin(suppliers.home.gstin),
    ...(facts.billing && sealedParty.open(vault, facts.billing)),
    name: facts.guestName,
  };

  const row = (party: TaxParty) => ({
    bookingId,
    sealed: sealedParty.seal(vault, party),
    panKey: keyOfPan(vault, party.pan),
    createdAt: now,
  });
  await saveParty(tx, { role: "guest", userId: facts.guestId, ...row(guest) });
  await saveParty(tx, { role: "owner", userId: facts.ownerId, ...row(owner) });
  return {
    ...suppliers,
    rates: ratesOn(dateInIndia(now)),
    states: { property: facts.state, guest: guest.state, owner: owner.state },
    ownerRegistered: owner.gstin !== undefined && owner.state === facts.state,
    ownerHasGstin: owner.gstin !== undefined,
    guestHasGstin: guest.gstin !== undefined,
    guestHasAddress: guest.address !== undefined,
    pan: panKindOf(owner.pan),
  };
}

function ownerOf(vault: Vault, facts: Facts): TaxParty {
  const registration = facts.gstin && sealedGstin.open(vault, facts.gstin);
  return {
    name: facts.legalName ?? facts.ownerName,
    pan: facts.sealedPan ? vault.open(facts.sealedPan).toString() : undefined,
    state: facts.state,
    ...(facts.declared && sealedAddress.open(vault, facts.declared)),
    ...(registration && { ...registration, state: stateOfGstin(registration.gstin) }),
  };
}

const saveParty = command<Omit<Tables["taxParties"], "hasLeft">>((db, arg) =>
  db
    .insertInto("taxParties")
    .values({
      bookingId: arg("bookingId"),
      role: arg("role"),
      userId: arg("userId"),
      sealed: arg("sealed"),
      panKey: arg("panKey"),
      createdAt: arg("createdAt"),
    })
    .onConflict((noted) =>
      noted.columns(["bookingId", "role"]).doUpdateSet({ sealed: sql`excluded.sealed` }),
    ),
);

const selectFacts = statement<{ bookingId: string }>()((db, arg) =>
  db
    .selectFrom("bookings")
    .innerJoin("properties", "properties.id", "bookings.propertyId")
    .innerJoin("users as guest", "guest.id", "bookings.guestId")
    .innerJoin("users as owner", "owner.id", "bookings.ownerId")
    .leftJoin("kyc", "kyc.userId", "owner.id")
    .leftJoin("ownerDeclarations as declaration", "declaration.ownerId", "owner.id")
    .leftJoin("taxParties as noted", (join) =>
      join.onRef("noted.bookingId", "=", "bookings.id").on("noted.role", "=", "guest"),
    )
    .leftJoin("ownerGstins as g", (join) =>
      join.onRef("g.ownerId", "=", "owner.id").on("g.status", "=", "verified"),
    )
    .select(["guestId", "guest.name as guestName", "noted.sealed as billing", "properties.state"])
    .select(["bookings.ownerId", "owner.name as ownerName", "legalName", "sealedPan"])
    .select(["declaration.sealed as declared", "g.sealed as gstin"])
    .where("bookings.id", "=", arg("bookingId"))
    // Of several GSTINs, the one in the property's state counts, or else the oldest.
    .orderBy(sql`g.state <> properties.state`)
    .orderBy("g.submittedAt")
    .limit(1),
);
