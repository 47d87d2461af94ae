import { bankAccount, id, ifsc, instant, line, oneTimeCode, pan, reason } from "../fields";
import { orElse } from "../or-else";
import { boolean, integer, nullable, object, oneOf, parsed, string } from "../schema";
import type { Infer } from "../schema";
import { t, translated } from "../translate";
import { photoLimits } from "./media";
import { byId, page, pageQuery, route } from "./route";

export const kycStatusNames = translated(() =>
  orElse(t("Update the app to see"), {
    pending: t("Pending"),
    verified: t("Verified"),
    rejected: t("Rejected"),
  } as const),
);
export type KycStatus = keyof typeof kycStatusNames;
export const kycStatus = oneOf(Object.keys(kycStatusNames) as KycStatus[]);

export const idKindNames = translated(
  () =>
    ({
      masked_aadhaar: t("Masked Aadhaar"),
      driving_licence: t("Driving licence"),
      voter_id: t("Voter ID"),
      passport: t("Passport"),
    }) as const,
);
export type IdKind = keyof typeof idKindNames;
const idKind = oneOf(Object.keys(idKindNames) as IdKind[]);

/** RazorpayX takes 4 to 120 Latin letters, digits and a few marks. An iPhone curls the one in D'Souza. */
// Not translated: banks take a name in English letters.
const readHolder = (typed: string) =>
  /^(?=.*[a-z])[a-z\d][a-z\d .'()/-]{3,119}$/i.exec(
    typed
      .normalize("NFKD")
      .replace(/[\u0300-\u036f]/g, "")
      .replace(/[\u2018\u2019]/g, "'")
      .replace(/\p{Pd}/gu, "-")
      .replace(/&/g, " and ")
      .replace(/[\s,]+/g, " ")
      .trim(),
  )?.[0];

const bankHolder = translated(() =>
  parsed(
    readHolder,
    t("Enter the full name as your bank prints it, in English letters, digits and . ' ( ) / -"),
  ),
);

export const identityFields = { legalName: line(2, 120), pan, idKind };
export const bankFields = { bankHolder, bankAccount, ifsc };

const bankSummary = { bankHolder: string(), bankAccountLast4: string(), ifsc: string() };

const kyc = object({
  status: kycStatus,
  reason: nullable(string()),
  /** Once true, only the bank account can change. */
  identityVerified: boolean,
  legalName: string(),
  panLast4: string(),
  idKind,
  ...bankSummary,
  submittedAt: instant,
  reviewedAt: nullable(instant),
});
export type Kyc = Infer<typeof kyc>;

const ownKyc = object({ kyc: nullable(kyc) });

export const getKyc = route({
  method: "GET",
  path: "/v1/host/kyc",
  summary: "Read your KYC, which is null until you submit it",
  access: "account",
  reply: ownKyc,
});

export const submitKyc = route({
  method: "POST",
  path: "/v1/host/kyc",
  summary: "Submit your KYC with a photo of your ID, or submit it again",
  access: "account",
  upload: photoLimits,
  body: object({ ...identityFields, ...bankFields }),
  reply: ownKyc,
});

export const changeBankDetails = route({
  method: "PUT",
  path: "/v1/host/kyc/bank-details",
  summary: "Change your bank details. Payouts wait until they are verified",
  access: "account",
  body: object({ ...bankFields, code: oneTimeCode }),
  reply: ownKyc,
});

/** A decision names the version that the reviewer read. */
const approval = object({ version: integer() });
export const rejection = object({ version: integer(), reason });

const queued = { id, legalName: string(), identityVerified: boolean, submittedAt: instant };

export const listKycQueue = route({
  method: "GET",
  path: "/v1/staff/kyc",
  summary: "List the KYC that awaits review, oldest first. Each id is its owner's",
  access: "reviewer",
  query: object(pageQuery),
  reply: page(object(queued)),
});

const kycCase = object({
  ...queued,
  version: integer(),
  status: kycStatus,
  /** Why it was last rejected. */
  reason: nullable(string()),
  name: string(),
  email: nullable(string()),
  phone: nullable(string()),
  pan: string(),
  idKind,
  ...bankSummary,
  /** The account that was verified before this change. */
  formerBank: nullable(object(bankSummary)),
});
export type KycCase = Infer<typeof kycCase>;

export const getKycCase = route({
  method: "GET",
  path: "/v1/staff/kyc/:id",
  summary: "Read an owner's KYC",
  access: "reviewer",
  params: byId,
  reply: kycCase,
});

export const getIdDocument = route({
  method: "GET",
  path: "/v1/staff/kyc/:id/document",
  summary: "Open an owner's ID photo. Each opening is logged",
  access: "reviewer",
  params: byId,
  produces: "image/jpeg",
});

export const approveKyc = route({
  method: "POST",
  path: "/v1/staff/kyc/:id/approval",
  summary: "Verify an owner's KYC",
  access: "reviewer",
  params: byId,
  body: approval,
});

export const rejectKyc = route({
  method: "POST",
  path: "/v1/staff/kyc/:id/rejection",
  summary: "Reject an owner's KYC",
  access: "reviewer",
  params: byId,
  body: rejection,
});
