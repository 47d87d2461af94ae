import { tripPageLimits } from "@amrai/core/contract/trip-pages";
import type { TripPageSettings } from "@amrai/core/contract/trip-pages";
import { after, dayMs } from "@amrai/core/dates";
import type { Paise } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import type { Db, Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, notFound } from "../../platform/errors";
import { statement } from "../../platform/statement";
import { newToken } from "../../platform/vault";
import { lockAccount } from "../accounts/lock-account";
import { withBooking } from "../bookings/booking-rows";
import type { Organised } from "./own-shortlists";
import { isShareable, readGroup } from "./read-trip-page";

type Trip = Awaited<ReturnType<typeof ownTrip>>;

export async function readOwnGroup(deps: Deps, own: Organised) {
  const { pageId } = await ownTrip(deps.db, own);
  return pageId ? readGroup(deps, own.id) : { group: null };
}

export const saveTripPage = (deps: Deps, own: Organised, settings: TripPageSettings) =>
  changeGroup(deps, own, (tx, trip) => {
    const columns = {
      ...settings,
      message: settings.message ?? null,
      upiId: settings.upiId ?? null,
    };
    if (trip.pageId) return tx.updateTable("tripPages").set(columns).where("id", "=", trip.pageId);

    const eraseAt = after(trip.endsAt, tripPageLimits.keptDays * dayMs);
    return tx
      .insertInto("tripPages")
      .values({ ...columns, bookingId: own.id, token: tokenFor(deps, trip), eraseAt });
  });

export const renewLink = (deps: Deps, own: Organised) =>
  changeGroup(deps, own, (tx, trip) =>
    tx
      .updateTable("tripPages")
      .set({ token: tokenFor(deps, trip) })
      .where("id", "=", trip.pageId),
  );

export const withdrawLink = (deps: Deps, own: Organised) =>
  changeGroup(deps, own, (tx, { pageId }) =>
    tx.updateTable("tripPages").set({ token: null }).where("id", "=", pageId),
  );

export const recordRepayment = (deps: Deps, own: Organised, rsvpId: string, repaid: Paise) =>
  changeGroup(deps, own, (tx, { pageId }) =>
    tx
      .updateTable("rsvps")
      .set({ repaid })
      .where("id", "=", rsvpId)
      .where("tripPageId", "=", pageId),
  );

export async function removeRsvp(deps: Deps, { id, organiserId }: Organised, rsvpId: string) {
  await withBooking(deps, { id, guestId: organiserId }, async (tx, { status }) => {
    const { group } = await readGroup({ ...deps, db: tx }, id);
    const friend = group?.friends.find((each) => each.id === rsvpId);
    if (!friend) return;
    if (friend.paid > 0 && status === "confirmed") {
      throw conflict(
        "has_paid",
        t("{name} has paid towards the booking, so they stay on the list.", { name: friend.name }),
      );
    }
    await tx.deleteFrom("rsvps").where("id", "=", rsvpId).execute();
  });
  return readGroup(deps, id);
}

/** Makes one change for the booking's own guest, and gives the group as it then stands. */
async function changeGroup(
  deps: Deps,
  own: Organised,
  change: (tx: Tx, trip: Trip) => { execute(): Promise<unknown> },
) {
  await deps.db.transaction().execute(async (tx) => {
    await lockAccount(tx, own.organiserId);
    await change(tx, await ownTrip(tx, own)).execute();
  });
  return readGroup(deps, own.id);
}

function tokenFor({ clock }: Deps, trip: Trip) {
  if (isShareable(trip, clock.now())) return newToken();
  throw conflict("not_confirmed", t("A trip can be shared only while its booking is confirmed."));
}

async function ownTrip(db: Db, own: Organised) {
  const [trip] = await selectTrip(db, own);
  if (!trip) throw notFound("booking");
  return trip;
}

const selectTrip = statement<Organised>()((db, arg) =>
  db
    .selectFrom("bookings")
    .leftJoin("tripPages", "tripPages.bookingId", "bookings.id")
    .select(["status", "checkOut", "endsAt", "tripPages.id as pageId"])
    .where("bookings.id", "=", arg("id"))
    .where("guestId", "=", arg("organiserId")),
);
