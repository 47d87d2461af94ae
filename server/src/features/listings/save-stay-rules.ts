import type { StayRules } from "@amrai/core/stay-rules";
import type { Db } from "../../platform/database";

export async function saveStayRules(db: Db, propertyId: string, rules: StayRules | null) {
  await db
    .updateTable("properties")
    .set({ stayRules: rules && JSON.stringify(rules) })
    .where("id", "=", propertyId)
    .execute();
}
