import { agreementKinds } from "../agreements";
import { instant } from "../fields";
import { integer, list, nullable, object, oneOf, string } from "../schema";
import type { Infer } from "../schema";
import { route } from "./route";

const known = nullable(string());
const contact = { email: string(), landline: known, mobile: known };

/** Whatever the deployment has not set is null. */
const company = object({
  name: known,
  address: known,
  cin: known,
  website: string(),
  support: object(contact),
  grievanceOfficer: object({ name: known, designation: known, ...contact }),
});
export type Company = Infer<typeof company>;

export const getCompany = route({
  method: "GET",
  path: "/v1/company",
  summary: "Who runs Amrai, and how to reach its support and its grievance officer",
  access: "anyone",
  reply: company,
});

const edition = { agreement: oneOf(agreementKinds), version: integer(1) };

const standing = object({
  /** Every version that you have accepted, oldest first. */
  accepted: list(object({ ...edition, acceptedAt: instant })),
  /** The present versions that apply to you, and that you have not accepted. */
  due: list(object(edition)),
});

export const getAgreements = route({
  method: "GET",
  path: "/v1/me/agreements",
  summary: "Read which terms you have accepted, and which are due",
  access: "account",
  reply: standing,
});

export const acceptAgreements = route({
  method: "POST",
  path: "/v1/me/agreements",
  summary: "Accept the versions that you were shown. Accepting one again changes nothing",
  access: "account",
  body: object({ shown: list(object(edition), { min: 1, max: agreementKinds.length }) }),
  reply: standing,
});
