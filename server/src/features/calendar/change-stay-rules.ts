import type { StayRules } from "@amrai/core/stay-rules";
import type { Deps } from "../../platform/deps";
import { lockProperty } from "../listings/lock-property";
import { saveStayRules } from "../listings/save-stay-rules";

export const changeStayRules = ({ db }: Deps, propertyId: string, rules: StayRules) =>
  db.transaction().execute(async (tx) => {
    await lockProperty(tx, propertyId);
    await saveStayRules(tx, propertyId, rules);
  });
