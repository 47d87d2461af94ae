import { listInvoices } from "@amrai/core/contract/invoices";
import { addGstin } from "@amrai/core/contract/owner-tax";
import { staffActions } from "@amrai/core/contract/staff-actions";
import { withCheckCharacter } from "@amrai/core/tax/gstin";
import type { Client } from "./client";
import { kycForm } from "./listings";
import type { Marketplace } from "./start-marketplace";

type Caller = Pick<Client, "call">;

export const address = "12 Example Lane, Jubilee Hills, Hyderabad 500033";

/** In Telangana, unless another state's code is given. */
export const gstinOf = (pan: string = kycForm.pan, state = "36") =>
  withCheckCharacter(`${state}${pan}1Z`);

export const company = {
  state: "Karnataka",
  companyName: "Example Software Private Limited",
  gstin: gstinOf("AAACX0000A", "29"),
  address: "5 Example Cross, Indiranagar, Bengaluru 560038",
};

export async function register(owner: Caller, reviewer: Caller, gstin = gstinOf()) {
  const { gstins } = await owner.call(addGstin, { body: { gstin, address } });
  const params = { id: gstins.find((each) => each.gstin === gstin)!.id };
  await reviewer.call(staffActions.verifyGstin, { params, body: { reason: "It is active." } });
}

/** The usual test owners all share one PAN, and so one allowance of TDS. */
export async function givePan(
  { deps }: Pick<Marketplace, "deps">,
  owner: { id: string },
  pan: string,
) {
  const kyc = deps.db.updateTable("kyc").where("userId", "=", owner.id);
  await kyc.set({ sealedPan: deps.vault.seal(pan) }).execute();
}

export const invoicesOf = (guest: Caller, { id }: { id: string }) =>
  guest.call(listInvoices, { params: { id } });
