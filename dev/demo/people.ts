import { agreementKinds, presentEdition } from "@amrai/core/agreements";
import { updateMe } from "@amrai/core/contract/accounts";
import { acceptAgreements } from "@amrai/core/contract/agreements";
import { addressOf } from "@amrai/core/contract/route";
import type { ReplyOf, RequestOf, Route } from "@amrai/core/contract/route";
import type { Server } from "@amrai/server/create-server";
import { grantRole } from "@amrai/server/features/accounts/roles";
import { startSession } from "@amrai/server/features/accounts/sessions";
import { accountFor, wayAt } from "@amrai/server/features/accounts/ways";

export const demoPhone = "+919876543210";

const hostNames = [
  "Srinivas Goud",
  "Harpreet Ahluwalia",
  "Farida Mistry",
  "Anand Kulkarni",
  "Kavya Gowda",
];
const travellerNames = [
  "Rohan Mehta",
  "Sneha Iyer",
  "Imran Qureshi",
  "Divya Nair",
  "Karthik Varma",
  "Pooja Bansal",
  "Neil D'Souza",
  "Ananya Ghosh",
  "Gurpreet Gill",
  "Tanvi Joshi",
];

export type Person = Awaited<ReturnType<typeof signUp>>;
export type People = Awaited<ReturnType<typeof signUpEveryone>>;

export async function signUpEveryone(server: Server) {
  const reviewer = await signUp(server, "Ravi Menon", "reviewer@example.com");
  await grantRole(server.deps.db, reviewer.id, "reviewer");
  return {
    reviewer,
    guest: await signUp(server, "Asha Rao", "guest@example.com"),
    owner: await signUp(server, "Meera Reddy", "owner@example.com"),
    coHost: await signUp(server, "Arjun Reddy", "cohost@example.com"),
    caretaker: await signUp(server, "Ramu Yadav", "+919876500000"),
    applicant: await signUp(server, "Vikram Rathore"),
    hosts: await Promise.all(hostNames.map((name) => signUp(server, name))),
    travellers: await Promise.all(travellerNames.map((name) => signUp(server, name))),
  };
}

/** A person who acts through the real API, so that the demo holds nothing that users could not make. */
async function signUp(
  { http, deps }: Server,
  name: string,
  signsInAs = `${name.toLowerCase().replace(/\W+/g, ".")}@example.com`,
) {
  const way = wayAt(signsInAs);
  const { token, user } = await deps.db.transaction().execute(async (tx) => {
    const userId = await accountFor(tx, way, deps.clock.now());
    return startSession(tx, deps, { userId, way, caller: { client: "127.0.0.1" } });
  });

  async function call<R extends Route>(route: R, input: Partial<RequestOf<R>>, file?: Buffer) {
    const { body, headers, ...address } = input as Partial<
      Record<"params" | "query" | "headers" | "body", object>
    >;
    const reply = await http.inject({
      method: route.method,
      url: addressOf(route, address),
      headers: { ...headers, authorization: `Bearer ${token}` },
      payload: file ? formOf(file, body) : body,
    });
    if (reply.statusCode >= 400) throw new Error(`${route.method} ${route.path}: ${reply.body}`);
    return (route.reply && reply.json<unknown>()) as ReplyOf<R>;
  }

  await call(updateMe, { body: { name, phone: user.phone ?? demoPhone } });
  await call(acceptAgreements, { body: { shown: agreementKinds.map(presentEdition) } });
  return { id: user.id, name, call };
}

function formOf(file: Buffer, fields = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  form.append("file", new Blob([file]), "photo.jpg");
  return form;
}
