import type { Deps } from "../../platform/deps";
import { lockProperty } from "../listings/lock-property";
import { saveStayRules } from "../listings/save-stay-rules";
import type { NewStayRules } from "../listings/save-stay-rules";

export const changeStayRules = ({ db }: Deps, propertyId: string, rules: NewStayRules) =>
  db.transaction().execute(async (tx) => {
    await saveStayRules(tx, await lockProperty(tx, propertyId), rules);
  });
