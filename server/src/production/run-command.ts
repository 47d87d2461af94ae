import { email } from "@amrai/core/fields";
import { object } from "@amrai/core/schema";
import { validate } from "@amrai/core/validate";
import type { Server } from "../create-server";
import { features } from "../features";
import { replaceLostEmail } from "../features/accounts/change-ways";
import { grantRole, withdrawRole } from "../features/accounts/roles";
import { openDatabase } from "../platform/database";
import { StartupError } from "../platform/errors";
import { createLog } from "../platform/log";
import { explainUnreachable } from "../platform/migrate";
import { databaseSettings, readEnvironment } from "../platform/settings";

const usage = `With no command, the server starts. The commands are:
  grant-reviewer <email>      Let an account use the staff desk
  withdraw-reviewer <email>   Take that away
  change-email <old> <new>    Move an account whose mailbox is lost to another
  rotate-key                  Encrypt everything again with the first of ENCRYPTION_KEYS`;

/** Does what an operator asked for on the command line, and gives the line to print. */
export async function runCommand(
  [name, address, another]: string[],
  openServer: () => Promise<Server>,
) {
  if (name === "grant-reviewer") {
    return `${await changeReviewer(grantRole, address)} is a reviewer.`;
  }
  if (name === "withdraw-reviewer") {
    return `${await changeReviewer(withdrawRole, address)} is not a reviewer.`;
  }
  if (name === "change-email") {
    const [lost, next] = [emailIn(address), emailIn(another)];
    const server = await openServer();
    await replaceLostEmail(server.deps, lost, next).finally(() => server.close());
    return `The account now opens with ${next}, and its devices are signed out.`;
  }
  if (name === "rotate-key") {
    await resealEverything(await openServer());
    return "Everything is encrypted with the first key. Keep the others only for older backups.";
  }
  throw new StartupError(usage);
}

function emailIn(typed: string | undefined) {
  const address = validate(email, typed);
  if (address.fields) throw new StartupError(usage);
  return address.value;
}

/** Needs no setting but the database's address. */
async function changeReviewer(change: typeof grantRole, typed: string | undefined) {
  const address = emailIn(typed);
  const settings = readEnvironment(object(databaseSettings), process.env);
  const { db } = openDatabase(settings, createLog("warn"));
  try {
    const user = await db
      .selectFrom("users")
      .select("id")
      .where("email", "=", address)
      .executeTakeFirst()
      .catch(explainUnreachable);
    if (!user) throw new StartupError(`${address} has no account. They must sign in once first.`);
    await change(db, user.id, "reviewer");
    return address;
  } finally {
    await db.destroy();
  }
}

async function resealEverything(server: Server) {
  try {
    for (const feature of features) await feature.reseal?.(server.deps);
  } finally {
    await server.close();
  }
}
