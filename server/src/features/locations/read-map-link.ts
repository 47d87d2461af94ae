import { parseCoordinates, shortMapLinkIn } from "@amrai/core/coordinates";
import { t, translated } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { invalid } from "../../platform/errors";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";

const shortLinks: RateLimit = translated(() => ({
  name: "map-links",
  most: 60,
  minutes: 60,
  message: t("You have tried many links. Tap your gate on the map instead."),
}));

const refuse = (cause: string) =>
  invalid(
    "link",
    `${cause} ${t("Hold your gate in Google Maps and paste its numbers, or tap it on the map here.")}`,
  );

export async function readMapLink(deps: Deps, userId: string, link: string) {
  const short = shortMapLinkIn(link);
  const position = parseCoordinates(short ? await lengthen(deps, userId, short) : link);
  if (!position) throw refuse(t("This link holds no position."));
  return position;
}

/** Only the shortener is asked. The address that it gives is read, and never fetched. */
async function lengthen(deps: Deps, userId: string, short: string) {
  await countAgainstLimit(deps, shortLinks, userId);
  const long = await deps.feeds.redirectOf(short);
  if (!long) throw refuse(t("We couldn't open this link."));
  return long;
}
