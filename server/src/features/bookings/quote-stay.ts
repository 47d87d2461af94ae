import { after, dateInIndia, minuteMs } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { holdMinutes, requestDeadline } from "@amrai/core/lifecycle";
import { formatRupees, rupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { planStay } from "@amrai/core/plan-stay";
import type { StayRequest } from "@amrai/core/plan-stay";
import { priceStay } from "@amrai/core/pricing";
import { refundStepsAhead } from "@amrai/core/refunds";
import type { StayDates } from "@amrai/core/stay";
import { sql } from "kysely";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, invalid, notFound } from "../../platform/errors";
import type { Settings } from "../../platform/settings";
import { statement } from "../../platform/statement";
import { taken } from "../calendar/occupancy";
import { termColumns } from "../listings/lock-property";
import type { LockedProperty } from "../listings/lock-property";

const upiLimit = rupees(1_00_000);
const upiAdvice = `UPI may not carry more than ${formatRupees(upiLimit)}. Have a card or net banking ready.`;

export async function quoteStay({ db, clock, settings }: Deps, id: string, request: StayRequest) {
  const [property] = await readTerms(db, { id });
  if (!property) throw notFound("property");
  const now = clock.now();
  const { stay, price } = await priceIfFree(db, property, request, now);
  const { policy, instantBook } = property;
  return {
    ...stay,
    ...price,
    slotName: stay.slot?.name ?? null,
    policy,
    instantBook,
    refundSteps: refundStepsAhead({ ...price, policy, startsAt: stay.startsAt }, now),
    advice: price.total > upiLimit ? upiAdvice : null,
    obstacle: paymentObstacle(price.total, settings),
  };
}

/** A quote and a hold both come from here, so that they cannot disagree. */
export async function priceIfFree(
  db: Db,
  property: LockedProperty,
  request: StayRequest,
  now: Date,
) {
  if (property.status !== "approved") throw notFound("property");
  const stay = planStay(property, request, dateInIndia(now));
  if ("field" in stay) throw invalid(stay.field, stay.message);

  const paidBy = after(now, holdMinutes * minuteMs);
  if (lastMomentToPay({ ...property, ...stay }, paidBy) <= paidBy) {
    throw invalid("checkIn", "This starts too soon to be booked. Choose a later date.");
  }
  const [calendar] = await readCalendar(db, { ...stay, propertyId: property.id, now });
  if (calendar?.taken !== false) throw conflict("taken", "These dates are no longer free.");
  return { stay, price: priceStay(property, stay, new Map(calendar.prices)) };
}

/** A request needs time left for the owner to answer. */
export const lastMomentToPay = (sale: { instantBook: boolean; startsAt: Date }, now: Date): Date =>
  sale.instantBook ? sale.startsAt : requestDeadline(sale.startsAt, now);

export function paymentObstacle(total: Paise, { PAYMENT_LIMIT_PAISE }: Settings): string | null {
  if (total <= PAYMENT_LIMIT_PAISE) return null;
  return `One payment can be at most ${formatRupees(PAYMENT_LIMIT_PAISE)}, so this stay must be booked in parts.`;
}

const readTerms = statement<{ id: string }>()((db, arg) =>
  db.selectFrom("properties").select(termColumns).where("id", "=", arg("id")),
);

const readCalendar = statement<StayDates & { propertyId: string; now: Date }>()((db, arg) => {
  const propertyId = arg("propertyId");
  const period = { startsAt: arg("startsAt"), endsAt: arg("endsAt") };
  return db.selectNoFrom([
    taken({ propertyId, ...period, now: arg("now") }).as("taken"),
    sql<[IsoDate, Paise][] | null>`(
      select json_agg(json_build_array(date, price)) from night_prices
      where property_id = ${propertyId} and date >= ${arg("checkIn")} and date < ${arg("checkOut")}
    )`.as("prices"),
  ]);
});
