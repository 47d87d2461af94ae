import { parseCoordinates, shortMapLinkIn } from "@amrai/core/coordinates";
import type { Deps } from "../../platform/deps";
import { invalid } from "../../platform/errors";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";

const shortLinks: RateLimit = {
  name: "map-links",
  most: 60,
  minutes: 60,
  message: "You have tried many links. Tap your gate on the map instead.",
};

const instead = "Hold your gate in Google Maps and paste its numbers, or tap it on the map here.";

export async function readMapLink(deps: Deps, userId: string, link: string) {
  const short = shortMapLinkIn(link);
  const position = parseCoordinates(short ? await lengthen(deps, userId, short) : link);
  if (!position) throw invalid("link", `This link holds no position. ${instead}`);
  return position;
}

/** Only the shortener is asked. The address that it gives is read, and never fetched. */
async function lengthen(deps: Deps, userId: string, short: string) {
  await countAgainstLimit(deps, shortLinks, userId);
  const long = await deps.feeds.redirectOf(short);
  if (!long) throw invalid("link", `We couldn't open this link. ${instead}`);
  return long;
}
