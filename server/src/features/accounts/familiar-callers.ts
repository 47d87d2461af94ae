import { linkKeyMark } from "@amrai/core/contract/accounts";
import { after, dateInIndia, dayMs } from "@amrai/core/dates";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import type { Claimant } from "./allowances";

/** All that tells one person from another before they have signed in. */
export interface Caller {
  /** The network address, which a mobile carrier shares among many people. */
  client: string;
  deviceKey?: string;
  retryKey?: string;
}

const networkDays = 30;
const deviceDays = 400;

export const idOf = ({ client, deviceKey }: Caller) =>
  deviceKey ? `device:${deviceKey}` : `network:${client}`;

/** Anyone can make up device keys, so one stands apart from its network only once it has signed in here. */
export async function claimantOf(deps: Deps, address: string, caller: Caller): Promise<Claimant> {
  const id = idOf(caller);
  if (hasEmailedKey(deps, address, caller)) return { id, isFamiliar: true };
  for (const mark of marksOf(deps, address, caller)) {
    const known = deps.db.selectFrom("familiarCallers").select("key").where("key", "=", mark.key);
    if (await known.executeTakeFirst()) return { id, network: mark.network, isFamiliar: true };
  }
  // One IPv6 subscriber can hold a /48, which is 65,536 clients.
  const network = caller.client.replace(/^((?:\w+:){3})\w+$/, "$1");
  return { id: idOf({ ...caller, client: network }), network, isFamiliar: false };
}

export async function isFamiliarDevice(deps: Deps, address: string, caller: Caller) {
  const { isFamiliar, network } = await claimantOf(deps, address, caller);
  return isFamiliar && network === undefined;
}

/**
 * A device key that only the mailbox's reader knows. Whoever uses up a network's allowance has
 * caused an email that links to it, so the person can still be told from their neighbours.
 */
export const emailedKey = ({ vault }: Deps, email: string, sentAt: Date) =>
  vault.fingerprint(`emailed-key:${email}:${dateInIndia(sentAt)}`);

function hasEmailedKey(deps: Deps, address: string, { deviceKey }: Caller) {
  const now = deps.clock.now();
  return [now, after(now, -dayMs)].some(
    (day) => deviceKey === linkKeyMark + emailedKey(deps, address, day),
  );
}

export async function rememberCaller(
  tx: Tx,
  deps: Deps,
  userId: string,
  address: string,
  caller: Caller,
) {
  const lasting = caller.deviceKey?.startsWith(linkKeyMark) ? { client: caller.client } : caller;
  const rows = marksOf(deps, address, lasting).map(({ key, days }) => ({
    key,
    userId,
    expiresAt: after(deps.clock.now(), days * dayMs),
  }));
  await tx
    .insertInto("familiarCallers")
    .values(rows)
    .onConflict((clash) =>
      clash
        .column("key")
        .doUpdateSet((eb) => ({ userId, expiresAt: eb.ref("excluded.expiresAt") })),
    )
    .execute();
}

export const forgetOldCallers = ({ db, clock }: Deps) =>
  db.deleteFrom("familiarCallers").where("expiresAt", "<=", clock.now()).execute();

function marksOf({ vault }: Deps, address: string, caller: Caller) {
  const network = {
    id: idOf({ client: caller.client }),
    network: caller.client,
    days: networkDays,
  };
  const device = { id: idOf(caller), network: undefined, days: deviceDays };
  const marks = caller.deviceKey ? [device, network] : [network];
  return marks.map((mark) => ({ ...mark, key: vault.fingerprint(`caller:${address}:${mark.id}`) }));
}
