import { randomUUID } from "node:crypto";
import * as api from "@amrai/core/contract/accounts";
import { grantRole } from "@amrai/server/features/accounts/roles";
import type { Marketplace } from "./start-marketplace";

export type Person = Awaited<ReturnType<typeof signIn>>;

interface Details {
  name?: string;
  email?: string;
  phone?: string;
}

/** A new account with its profile filled in, made as the app makes one. */
export async function signUp(market: Marketplace, details: Details = {}): Promise<Person> {
  const { name = "Asha Rao", email = `${randomUUID()}@example.com`, phone } = details;
  const person = await signIn(market, email);
  return { ...person, ...(await person.call(api.updateMe, { body: { name, phone } })) };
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
  return { ...user, ...market.as(token), token };
}

/** The emailed code that a change of bank details needs. */
export async function freshCode(market: Marketplace, person: Person) {
  await person.call(api.sendFreshCode);
  return newestCode(market.mail.sent(person.email));
}

export const newestCode = (messages: { text: string }[]) => /\d{6}/.exec(messages[0]!.text)![0];
