import * as api from "@amrai/core/contract/accounts";
import { getConfig } from "@amrai/core/contract/config";
import { describe, expect, it, onTestFinished } from "vitest";
import { useMarketplace } from "../../../../test/support/marketplace";
import { newestCode, signIn, signUp, signUpReviewer } from "../../../../test/support/people";
import type { Person } from "../../../../test/support/people";
import { createAuthenticator } from "./authenticate";
import { grantRole, withdrawRole } from "./roles";

const market = useMarketplace();
const setPhone = (person: Person, phone?: string | null) =>
  person.call(api.updateMe, { body: { name: person.name, phone } });
const confirm = (person: Person, code: string) => person.call(api.confirmPhone, { body: { code } });

async function textedCode(person: Person) {
  await person.call(api.sendPhoneCode);
  return newestCode(market.sms.sent());
}

describe("a session", () => {
  it("ends on the device that signs out, and on no other", async () => {
    const phone = await signUp(market);
    const laptop = await signIn(market, phone.email);
    await phone.call(api.endSession);

    await expect(phone.call(api.getMe)).rejects.toMatchObject({ status: 401 });
    expect((await laptop.call(api.getMe)).id).toBe(phone.id);
  });

  it("loses a withdrawn role on its next request", async () => {
    const reviewer = await signUpReviewer(market);
    const authenticate = createAuthenticator(market.deps);
    await grantRole(market.db, reviewer.id, "reviewer");
    expect((await authenticate(reviewer.token))?.roles).toEqual(["guest", "reviewer"]);

    await withdrawRole(market.db, reviewer.id, "reviewer");
    expect((await authenticate(reviewer.token))?.roles).toEqual(["guest"]);
  });

  it("expires", async () => {
    const asha = await signUp(market);
    market.clock.advanceMinutes(400 * 24 * 60);

    await expect(asha.call(api.getMe)).rejects.toMatchObject({ status: 401 });
  });
});

describe("a profile", () => {
  it("stores a phone in one form, keeps it when left out, and removes it when emptied", async () => {
    const asha = await signUp(market);
    for (const typed of ["9876543210", "098765 43210", "+91 98765-43210", " 91 9876543210 "]) {
      expect((await setPhone(asha, typed)).phone).toBe("+919876543210");
    }

    await expect(setPhone(asha, "12345")).rejects.toMatchObject({
      fields: { phone: expect.any(String) },
    });
    expect((await setPhone(asha)).phone).toBe("+919876543210");
    expect((await setPhone(asha, "")).phone).toBeNull();
    expect((await setPhone(asha, null)).phone).toBeNull();
  });

  it("can't grant itself a role", async () => {
    const asha = await signUp(market);
    const body = { name: "Asha", roles: ["reviewer"] };

    await expect(asha.call(api.updateMe, { body })).rejects.toMatchObject({ status: 400 });
  });
});

describe("phone confirmation", () => {
  it("holds until the number changes", async () => {
    const asha = await signUp(market, { phone: "9800000001" });
    expect((await confirm(asha, await textedCode(asha))).phoneConfirmed).toBe(true);

    expect(market.sms.sent("+919800000001")).toHaveLength(1);
    expect((await setPhone(asha, "098000 00001")).phoneConfirmed).toBe(true);
    expect((await setPhone(asha, "9800000002")).phoneConfirmed).toBe(false);
  });

  it("refuses a code that was sent to an earlier number", async () => {
    const asha = await signUp(market, { phone: "9800000003" });
    const code = await textedCode(asha);
    await setPhone(asha, "9800000004");

    await expect(confirm(asha, code)).rejects.toMatchObject({ status: 400 });
  });

  it("texts only Indian mobiles", async () => {
    const visitor = await signUp(market, { phone: "+971 50 123 4567" });

    await expect(textedCode(visitor)).rejects.toThrow("We can only confirm Indian mobiles.");
    expect(market.sms.sent(visitor.phone!)).toEqual([]);
  });

  it("texts a number four times an hour for one account, and leaves another its own", async () => {
    const stranger = await signUp(market, { phone: "9800000005" });
    const asha = await signUp(market, { phone: "9800000005" });
    for (let sent = 0; sent < 4; sent++) await textedCode(stranger);

    await expect(textedCode(stranger)).rejects.toMatchObject({ status: 429 });
    expect((await confirm(asha, await textedCode(asha))).phoneConfirmed).toBe(true);
  });

  it("isn't offered without an SMS sender", async () => {
    const asha = await signUp(market, { phone: "9800000006" });
    market.deps.sms = undefined;
    onTestFinished(() => void (market.deps.sms = market.sms));

    expect((await market.anyone.call(getConfig)).phoneConfirmation).toBe(false);
    await expect(textedCode(asha)).rejects.toMatchObject({ code: "not_offered" });
  });
});
