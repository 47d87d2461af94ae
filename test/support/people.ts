import { randomUUID } from "node:crypto";
import * as api from "@amrai/core/contract/accounts";
import { addAddress, sendAddressCode } from "@amrai/core/contract/sign-in-ways";
import { instantOf } from "@amrai/core/dates";
import { saveProfile } from "@amrai/server/features/accounts/profile";
import { grantRole } from "@amrai/server/features/accounts/roles";
import { startSession } from "@amrai/server/features/accounts/sessions";
import { accountFor, wayAt } from "@amrai/server/features/accounts/ways";
import type { Marketplace } from "./start-marketplace";

export type Person = Awaited<ReturnType<typeof signIn>>;

interface Details {
  name?: string;
  email?: string;
  phone?: string;
}

/** A new account with its profile filled in. One with a given email or phone is made as the app makes it. */
export async function signUp(market: Marketplace, details: Details = {}): Promise<Person> {
  const { name = "Asha Rao", email = `${randomUUID()}@example.com`, phone } = details;
  if (!details.email && !phone) return openAccount(market, email, name);
  const person = await signIn(market, email);
  const profile = await person.call(api.updateMe, { body: { name, phone } });
  return { ...person, ...profile, email: person.email };
}

/** Tests need thousands of people, and sending and checking a code is most of a sign-in's work. */
async function openAccount(market: Marketplace, email: string, name: string): Promise<Person> {
  const { deps } = market;
  const way = wayAt(email);
  const { token, user } = await deps.db.transaction().execute(async (tx) => {
    const userId = await accountFor(tx, way, deps.clock.now());
    await saveProfile(tx, userId, { name });
    return startSession(tx, deps, { userId, way, caller: { client: "127.0.0.1" } });
  });
  return { ...user, email, createdAt: instantOf(user.createdAt), ...market.as(token), token };
}

export async function signUpReviewer(market: Marketplace, details: Details = {}) {
  const person = await signUp(market, { name: "Ravi Menon", ...details });
  await grantRole(market.deps.db, person.id, "reviewer");
  return person;
}

/** Each call is another device. */
export async function signIn(market: Marketplace, email: string) {
  await market.anyone.call(api.sendEmailCode, { body: { email } });
  const body = { email, code: newestCode(market.mail.sent(email)) };
  const { token, user } = await market.anyone.call(api.createSession, { body });
  return { ...user, email: user.email!, ...market.as(token), token };
}

let mobilesMade = 0;
export const newMobile = () => `+917${String(++mobilesMade).padStart(9, "0")}`;

/** Opens an account that has no email, unless the number signs in to one already. */
export async function signInByText(market: Marketplace, mobile = newMobile(), name = "Ramu Yadav") {
  await market.anyone.call(api.sendMobileCode, { body: { mobile } });
  const body = { mobile, code: newestCode(market.sms.sent(mobile)) };
  const { token, user } = await market.anyone.call(api.createMobileSession, { body });
  const named = user.name ? user : await market.as(token).call(api.updateMe, { body: { name } });
  return { ...named, mobile, ...market.as(token), token };
}

/** The code that is sent to an address when a person asks to add it, or to give it up. */
export async function addressCode(
  market: Marketplace,
  person: Pick<Person, "call">,
  address: string,
) {
  await person.call(sendAddressCode, { body: { address } });
  return newestCode((address.includes("@") ? market.mail : market.sms).sent(address));
}

export async function addMobile(
  market: Marketplace,
  person: Pick<Person, "call">,
  address = newMobile(),
) {
  await person.call(addAddress, {
    body: { address, code: await addressCode(market, person, address) },
  });
  return address;
}

/** The emailed code that a change of bank details needs. */
export async function freshCode(market: Marketplace, person: Person) {
  await person.call(api.sendFreshCode);
  return newestCode(market.mail.sent(person.email));
}

export const newestCode = (messages: { text: string }[]) => /\d{6}/.exec(messages[0]!.text)![0];
