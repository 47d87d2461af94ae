import { maxSeasons } from "@amrai/core/contract/calendar";
import type { StayRules } from "@amrai/core/stay-rules";
import { t } from "@amrai/core/translate";
import type { Tx } from "../../platform/database";
import { invalid } from "../../platform/errors";
import { seasonsWithBusyDates } from "./busy-dates";
import type { LockedProperty } from "./lock-property";

/** Without `seasons`, the busy dates stay as they are. */
export type NewStayRules = Omit<StayRules, "seasons"> & Partial<StayRules>;

export async function saveStayRules(tx: Tx, property: LockedProperty, rules: NewStayRules) {
  const seasons = rules.seasons
    ? seasonsWithBusyDates(property.seasons, rules.seasons)
    : property.seasons;
  if (seasons.length > maxSeasons) {
    throw invalid(
      "seasons",
      t("A listing has at most {count} seasons and busy dates in all.", { count: maxSeasons }),
    );
  }
  const stayRules = { ...rules, seasons: rules.seasons ?? property.stayRules?.seasons ?? [] };
  await tx
    .updateTable("properties")
    .set({ stayRules: JSON.stringify(stayRules), seasons: JSON.stringify(seasons) })
    .where("id", "=", property.id)
    .execute();
}
