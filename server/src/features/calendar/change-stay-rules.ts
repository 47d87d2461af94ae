import type { StayRules } from "@amrai/core/stay-rules";
import type { Deps } from "../../platform/deps";
import { lockOwnProperty } from "../listings/lock-property";
import { saveStayRules } from "../listings/save-stay-rules";

export const changeStayRules = (
  { db }: Deps,
  ownerId: string,
  propertyId: string,
  rules: StayRules,
) =>
  db.transaction().execute(async (tx) => {
    await lockOwnProperty(tx, ownerId, propertyId);
    await saveStayRules(tx, propertyId, rules);
  });
