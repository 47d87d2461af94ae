import type { User } from "@amrai/core/contract/accounts";

/** What a browser holds once this person has signed in on it. */
export function savedSession(person: User & { token: string }) {
  const { token, id, name, email, phone, phoneConfirmed, roles, createdAt } = person;
  const user = { id, name, email, phone, phoneConfirmed, roles, createdAt };
  return [
    { name: "amrai.token", value: token },
    { name: "amrai.session", value: JSON.stringify({ user, mode: "guest" }) },
  ];
}
