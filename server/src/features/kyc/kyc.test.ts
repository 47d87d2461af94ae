import { randomBytes } from "node:crypto";
import * as api from "@amrai/core/contract/kyc";
import { saveNotificationSettings } from "@amrai/core/contract/notifications";
import { downloadMyData } from "@amrai/core/contract/privacy";
import { beforeAll, expect, test } from "vitest";
import { kycForm, plainPhoto, verifiedOwner } from "../../../../test/support/listings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { freshCode, signUp, signUpReviewer } from "../../../../test/support/people";
import type { Person } from "../../../../test/support/people";
import { eraseBankDetails, verifiedBankDetails } from "./bank-details";
import { kyc } from "./feature";
import { kycData } from "./personal-data";

const market = useMarketplace();
const firstBank = { holder: "Meera Reddy", accountNumber: "50100234567890", ifsc: "HDFC0001234" };
const newBank = { bankHolder: "Reddy Farms", bankAccount: "30012345678", ifsc: "SBIN0004321" };
let reviewer: Person;
let file: Buffer;

beforeAll(async () => {
  reviewer = await signUpReviewer(market);
  file = await plainPhoto();
});

async function applicant(person?: Person) {
  const owner = person ?? (await signUp(market));
  await owner.call(api.submitKyc, { body: kycForm, file });
  return owner;
}

async function decide({ id }: Person, reason?: string) {
  const params = { id };
  const { version } = await reviewer.call(api.getKycCase, { params });
  if (reason) await reviewer.call(api.rejectKyc, { params, body: { version, reason } });
  else await reviewer.call(api.approveKyc, { params, body: { version } });
}

const changeBank = async (owner: Person) =>
  owner.call(api.changeBankDetails, { body: { ...newBank, code: await freshCode(market, owner) } });

const rowOf = ({ id }: Person) =>
  market.db.selectFrom("kyc").selectAll().where("userId", "=", id).executeTakeFirstOrThrow();

test("KYC is pending, then rejected with a reason, and verified once it is sent again", async () => {
  const owner = await signUp(market);
  expect(await owner.call(api.getKyc)).toEqual({ kyc: null });
  await applicant(owner);
  expect(await verifiedBankDetails(market.deps, owner.id)).toBeUndefined();
  const { idDocumentKey } = await rowOf(owner);

  await decide(owner, "The photo is blurred.");
  expect((await owner.call(api.getKyc)).kyc).toMatchObject({
    status: "rejected",
    reason: "The photo is blurred.",
  });

  await applicant(owner);
  expect((await owner.call(api.getKyc)).kyc).toMatchObject({ status: "pending", reason: null });
  const download = JSON.parse(await owner.call(downloadMyData));
  expect(download.kyc).toMatchObject({ status: "pending", reason: null });
  expect(await reviewer.call(api.getKycCase, { params: { id: owner.id } })).toMatchObject({
    reason: "The photo is blurred.",
  });

  await decide(owner);
  await market.settle();
  expect((await owner.call(api.getKyc)).kyc).toMatchObject({ status: "verified", reason: null });
  expect(await verifiedBankDetails(market.deps, owner.id)).toEqual(firstBank);
  expect(await market.deps.files.get(idDocumentKey!)).toBeNull();
  expect(market.mail.sent(owner.email).map((mail) => mail.subject)).toContain(
    "Your KYC is verified",
  );
});

test("details are taken as people type them, and each wrong one is named", async () => {
  const owner = await signUp(market);
  const typed = {
    pan: " abcpr 1234 f",
    ifsc: "hdfc 0001234",
    bankAccount: "5010 0234-567890",
    bankHolder: " Meera  Reddy ",
  };
  await owner.call(api.submitKyc, { body: { ...kycForm, ...typed }, file });
  await decide(owner);
  expect(await verifiedBankDetails(market.deps, owner.id)).toEqual(firstBank);
  expect((await reviewer.call(api.getKycCase, { params: owner })).pan).toBe("ABCPR1234F");

  const wrong = { pan: "ABCP12345F", ifsc: "HDFC1001234", bankHolder: "मीरा रेड्डी" };
  const refusal = await owner
    .call(api.submitKyc, { body: { ...kycForm, ...wrong }, file })
    .catch((error) => error);
  expect(Object.keys(refusal.fields).sort()).toEqual(["bankHolder", "ifsc", "pan"]);
});

test("PAN, account number and ID photo are encrypted, and the owner gets only last digits back", async () => {
  const owner = await applicant();
  const row = await rowOf(owner);
  const readable = Object.values(row).join() + JSON.stringify(await owner.call(api.getKyc));
  expect(readable).not.toContain(kycForm.pan);
  expect(readable).not.toContain(kycForm.bankAccount);
  expect((await market.deps.files.get(row.idDocumentKey!))!.toString("hex", 0, 3)).not.toBe(
    "ffd8ff",
  );
});

test("only reviewers open an ID photo, and each opening and decision is logged", async () => {
  const owner = await applicant();
  const params = { id: owner.id };
  expect((await owner.send(api.getIdDocument, { params })).status).toBe(403);

  const opened = await reviewer.send(api.getIdDocument, { params });
  expect(opened.headers.get("cache-control")).toBe("no-store");
  expect(Buffer.from(await opened.arrayBuffer()).toString("hex", 0, 3)).toBe("ffd8ff");
  await decide(owner);
  const log = await market.db
    .selectFrom("staffActions")
    .select(["staffId", "action"])
    .where("subjectId", "=", owner.id)
    .orderBy("action")
    .execute();
  expect(log).toEqual([
    { staffId: reviewer.id, action: "Opened the ID document" },
    { staffId: reviewer.id, action: "Verified the KYC" },
  ]);
});

test("the queue is oldest first, and nobody reviews their own KYC", async () => {
  const ids = [];
  for (const person of [undefined, reviewer, undefined]) {
    market.clock.advanceMinutes(1);
    ids.push((await applicant(person)).id);
  }
  const { items } = await reviewer.call(api.listKycQueue);
  expect(items.slice(-2).map(({ id }) => id)).toEqual([ids[0], ids[2]]);
  await expect(decide(reviewer)).rejects.toMatchObject({ status: 403 });
});

test("an approval is refused if the KYC has changed since it was read", async () => {
  const owner = await applicant();
  const params = { id: owner.id };
  const { version } = await reviewer.call(api.getKycCase, { params });
  await owner.call(api.submitKyc, { body: { ...kycForm, ...newBank }, file });
  await expect(reviewer.call(api.approveKyc, { params, body: { version } })).rejects.toMatchObject({
    code: "changed",
  });
});

test("new bank details need a fresh code and a new review, and payouts wait for it", async () => {
  const owner = await verifiedOwner(market);
  await expect(
    owner.call(api.changeBankDetails, { body: { ...newBank, code: "000000" } }),
  ).rejects.toMatchObject({ fields: { code: expect.any(String) } });
  expect(await verifiedBankDetails(market.deps, owner.id)).toEqual(firstBank);

  await changeBank(owner);
  expect(await verifiedBankDetails(market.deps, owner.id)).toBeUndefined();
  expect(await reviewer.call(api.getKycCase, { params: owner })).toMatchObject({
    bankAccountLast4: "5678",
    formerBank: { bankAccountLast4: "7890" },
  });

  await decide(owner, "The holder's name is not yours.");
  await expect(applicant(owner)).rejects.toMatchObject({ code: "already_verified" });
  await changeBank(owner);
  await decide(owner);
  expect(await verifiedBankDetails(market.deps, owner.id)).toMatchObject({
    accountNumber: newBank.bankAccount,
  });
});

test("a change of bank details is emailed even to an owner who has turned email off", async () => {
  const owner = await verifiedOwner(market);
  const off = { push: false, email: false };
  const body = { bookings: off, hosting: off, reminders: off };
  await owner.call(saveNotificationSettings, { body });
  await changeBank(owner);
  await market.settle();
  expect(market.mail.sent(owner.email)[0].subject).toBe("Your bank details were changed");
});

test("erasing keeps only the last verified bank account, until that is erased too", async () => {
  const owner = await applicant();
  await decide(owner);
  await changeBank(owner);
  const { idDocumentKey } = await rowOf(owner);
  await market.db.transaction().execute((tx) => kycData.erase(tx, owner.id, market.deps));
  await market.settle();

  expect(Object.values(await rowOf(owner)).join()).not.toContain("Reddy");
  expect(await market.deps.files.get(idDocumentKey!)).toBeNull();
  expect(await verifiedBankDetails(market.deps, owner.id)).toEqual(firstBank);
  await eraseBankDetails(market.db, owner.id);
  expect(await verifiedBankDetails(market.deps, owner.id)).toBeUndefined();
});

test("after resealing, everything opens without the old key, though one ID photo is lost", async () => {
  const [unlucky, owner] = [await applicant(), await applicant()];
  await market.deps.files.remove((await rowOf(unlucky)).idDocumentKey!);
  const newKey = randomBytes(32).toString("base64");
  await market.restart({ ENCRYPTION_KEYS: `${newKey},${market.env.ENCRYPTION_KEYS}` });
  await kyc.reseal!(market.deps);
  await market.restart({ ENCRYPTION_KEYS: newKey });
  await market.settle();

  const params = { id: owner.id };
  expect(await reviewer.call(api.getKycCase, { params })).toMatchObject({
    pan: kycForm.pan,
    bankAccountLast4: "7890",
  });
  expect((await reviewer.send(api.getIdDocument, { params })).status).toBe(200);
  expect((await reviewer.call(api.getKycCase, { params: unlucky })).pan).toBe(kycForm.pan);
});
