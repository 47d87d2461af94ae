import type { setTick } from "@amrai/core/contract/diary";
import { addDays, dateInIndia } from "@amrai/core/dates";
import { t } from "@amrai/core/translate";
import { sql } from "kysely";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict } from "../../platform/errors";
import type { Call } from "../../platform/http/endpoint";
import { lockProperty } from "../listings/lock-property";
import { noticeWords } from "../notifications/wording";
import { notifyTeam } from "../teams/notify-team";

const stayTicked = noticeWords(
  "stay_ticked",
  ({ tick, place }: { tick: "arrived" | "left"; place: string }) => ({
    title: tick === "arrived" ? t("Your guests have arrived") : t("Your guests have left"),
    body: t("Your team noted it at {place}.", { place }),
  }),
);

export function tickStay({ db, clock }: Deps, { member, params, body }: Call<typeof setTick>) {
  const { id: stayId, tick } = params;
  const { userId: actorId, propertyId } = member;
  return db.transaction().execute(async (tx) => {
    const { name } = await lockProperty(tx, propertyId);
    const now = clock.now();
    const stay = await findStay(tx, stayId);
    if (!stay)
      throw conflict("wrong_status", t("This booking is not confirmed, or was cancelled."));
    const today = dateInIndia(now);
    if (today < stay.checkIn || today > addDays(stay.checkOut, 1)) {
      throw conflict(
        "not_today",
        t("A stay is ticked from its first day to the day after its last."),
      );
    }
    if (!body.done) {
      await tx
        .deleteFrom("stayTicks")
        .where((eb) => eb.and({ stayId, tick }))
        .execute();
      return;
    }

    const isNew = await tx
      .insertInto("stayTicks")
      .values({ stayId, tick, actorId, madeAt: now })
      .onConflict((clash) => clash.doNothing())
      .returning("tick")
      .executeTakeFirst();
    if (!isNew || (tick !== "arrived" && tick !== "left")) return;
    await notifyTeam(
      tx,
      {
        propertyId,
        to: "manage_bookings",
        except: actorId,
        type: `guests_${tick}`,
        topic: "reminders",
        ...stayTicked({ tick, place: name }),
        link: stay.link,
      },
      now,
    );
  });
}

function findStay(tx: Tx, id: string) {
  const stayIn = (table: "bookings" | "ownBookings", screen: string) =>
    tx
      .selectFrom(table)
      .select(["checkIn", "checkOut", sql<string>`${screen}::text || id`.as("link")])
      .where("id", "=", id)
      .where("status", "in", ["confirmed", "completed"]);
  return stayIn("bookings", "/host/bookings/")
    .unionAll(stayIn("ownBookings", "/host/own-bookings/"))
    .executeTakeFirst();
}
