import { maxFeeds } from "@amrai/core/contract/calendar-sync";
import type {
  addCalendarFeed,
  getCalendarSync,
  importCalendarFile,
} from "@amrai/core/contract/calendar-sync";
import { dateInIndia } from "@amrai/core/dates";
import { t } from "@amrai/core/translate";
import { plainly, unwrapped } from "@amrai/core/typing";
import type { Deps } from "../../platform/deps";
import { conflict, invalid } from "../../platform/errors";
import type { Call } from "../../platform/http/endpoint";
import { countAgainstLimit } from "../../platform/rate-limits";
import { stockWords } from "../../platform/stock-words";
import { FeedFailure } from "../../ports/feeds";
import { lockProperty } from "../listings/lock-property";
import { readFeed } from "./ical/read-feed";
import { readSource, readSync } from "./sources";
import { storeReading } from "./store-reading";
import { fetchFeed, readsByClient } from "./sync-feeds";

/** A feed is kept only if it can be read now, so that a wrong link is caught as it is typed. */
export async function addFeed(deps: Deps, call: Call<typeof addCalendarFeed>) {
  const { db, clock, vault } = deps;
  const { name, address } = call.body;
  const { propertyId, exportPath } = await admit(deps, call);
  const url = URL.parse(unwrapped(plainly(address)).replace(/^webcals?:/i, "https:"));
  if (!url)
    throw invalid("address", t("Paste the whole link. It starts with https:// or webcal://."));
  if (url.pathname === exportPath) {
    throw invalid("address", t("This is this property's own link. Paste it into the other site."));
  }
  const reading = await fetchFeed(deps, url.href).catch(refuseAs("address"));

  return db.transaction().execute(async (tx) => {
    const property = await lockProperty(tx, propertyId);
    const now = clock.now();
    const others = await tx
      .selectFrom("calendarSources")
      .select("sealedAddress")
      .where("propertyId", "=", propertyId)
      .execute();
    const addresses = others.flatMap(({ sealedAddress }) =>
      sealedAddress ? vault.open(sealedAddress).toString() : [],
    );
    if (addresses.includes(url.href))
      throw invalid("address", t("You already import this calendar."));
    if (addresses.length >= maxFeeds) {
      throw conflict(
        "too_many_feeds",
        t("A property imports at most {count} calendars.", { count: maxFeeds }),
      );
    }
    const sealedAddress = vault.seal(url.href);
    const source = await tx
      .insertInto("calendarSources")
      .values({ propertyId, name, site: url.hostname, sealedAddress, triedAt: now, createdAt: now })
      .returning("id")
      .executeTakeFirstOrThrow();
    await storeReading(tx, property, source.id, reading, now);
    return readSource(tx, source.id);
  });
}

export async function importFile(deps: Deps, call: Call<typeof importCalendarFile>) {
  const { db, clock } = deps;
  const { propertyId } = await admit(deps, call);
  const text = call.rawBody.toString();
  const reading = await readFeed(text, dateInIndia(clock.now())).catch(refuseAs("file"));

  return db.transaction().execute(async (tx) => {
    const property = await lockProperty(tx, propertyId);
    const now = clock.now();
    const source = await tx
      .insertInto("calendarSources")
      .values({ propertyId, name: stockWords.uploadedFile, triedAt: now, createdAt: now })
      .onConflict((clash) =>
        clash.column("propertyId").where("site", "is", null).doUpdateSet({ triedAt: now }),
      )
      .returning("id")
      .executeTakeFirstOrThrow();
    await storeReading(tx, property, source.id, reading, now);
    return readSource(tx, source.id);
  });
}

/** Fetching and reading are costly, so a flood is turned away before either. */
async function admit(deps: Deps, { params, client }: Call<typeof getCalendarSync>) {
  const { exportPath } = await readSync(deps.db, params.id);
  await countAgainstLimit(deps, readsByClient, client);
  return { propertyId: params.id, exportPath };
}

function refuseAs(field: string) {
  return (error: unknown): never => {
    throw error instanceof FeedFailure ? invalid(field, error.message) : error;
  };
}
