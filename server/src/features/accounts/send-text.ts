import { dateInIndia } from "@amrai/core/dates";
import { fillText } from "@amrai/core/texts";
import type { Text } from "@amrai/core/texts";
import type { Deps } from "../../platform/deps";

/**
 * Every text leaves through here, and counts against the operator's ceiling for the day. False if
 * it was not sent because `share` of the ceiling is used up, or because texts are not set up.
 */
export async function sendText(
  { db, clock, sms, settings, log }: Deps,
  to: string,
  text: Text,
  share = 1,
): Promise<boolean> {
  if (!sms) return false;
  const day = dateInIndia(clock.now());
  const count = (column: "sent" | "refused", by: number) =>
    db
      .updateTable("textCounts")
      .set(column, (eb) => eb(column, "+", by))
      .where("day", "=", day);

  await db
    .insertInto("textCounts")
    .values({ day })
    .onConflict((clash) => clash.doNothing())
    .execute();
  const isAllowed = await count("sent", 1)
    .where("sent", "<", Math.ceil(settings.SMS_DAILY_LIMIT * share))
    .returning("sent")
    .executeTakeFirst();
  if (!isAllowed) {
    await count("refused", 1).execute();
    log.error({ template: text.template }, "A text was not sent: raise SMS_DAILY_LIMIT");
    return false;
  }
  try {
    await sms.send({ to, text: fillText(text, settings.PUBLIC_URL) });
    return true;
  } catch (error) {
    // Otherwise the retries during an outage would use up the day's texts.
    await count("sent", -1).execute();
    throw error;
  }
}
