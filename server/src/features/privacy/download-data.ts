import { dateInIndia } from "@amrai/core/dates";
import { t, translated } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import type { Download } from "../../platform/http/endpoint";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";
import { holders } from "./holders";
import { nameIds } from "./name-ids";

const perAccount: RateLimit = translated(() => ({
  name: "data-downloads",
  most: 10,
  minutes: 60,
  message: t("You have downloaded your data several times. Try again in an hour."),
}));

export async function downloadData(deps: Deps, userId: string): Promise<Download> {
  await countAgainstLimit(deps, perAccount, userId);
  const collectedAt = deps.clock.now();
  const data = { about: t("What Amrai holds about you. Amounts are in paise."), collectedAt };
  for (const holder of holders) Object.assign(data, await holder.collect(deps, userId));
  await nameIds(deps.db, data);
  return {
    body: JSON.stringify(data, null, 2),
    filename: `amrai-data-${dateInIndia(collectedAt)}.json`,
  };
}
