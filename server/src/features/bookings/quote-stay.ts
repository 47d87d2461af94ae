import { advanceOn, upiLimit } from "@amrai/core/balance";
import { newBill } from "@amrai/core/bill";
import type { Bill } from "@amrai/core/bill";
import type { Line } from "@amrai/core/bill-lines";
import { addDays, dateInIndia, instantAt } from "@amrai/core/dates";
import { isTooLateToHold } from "@amrai/core/lifecycle";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { planStay } from "@amrai/core/plan-stay";
import type { StayRequest } from "@amrai/core/plan-stay";
import { priceStay } from "@amrai/core/pricing";
import { isClosed } from "@amrai/core/seasons";
import { showBill } from "@amrai/core/show-bill";
import { ratesOn } from "@amrai/core/tax/rates";
import { needsAddress } from "@amrai/core/tax/reckon-tax";
import type { DatedBill } from "@amrai/core/tax/reckon-tax";
import { t } from "@amrai/core/translate";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, invalid, notFound } from "../../platform/errors";
import type { Settings } from "../../platform/settings";
import { statement } from "../../platform/statement";
import type { Arg } from "../../platform/statement";
import { overlapsAny, takenPeriods } from "../calendar/occupancy";
import { termColumns } from "../listings/lock-property";
import { withoutContacts } from "../listings/without-contacts";
import { customPrices } from "../calendar/custom-prices";
import { isTaxOn } from "../tax/registrations";
import { asOffered, offerFor } from "./offered-terms";

function upiAdvice(advance: { amount: Paise } | null) {
  const amount = formatRupees(upiLimit);
  return advance && advance.amount <= upiLimit
    ? t(
        "UPI may not carry more than {amount}. To use it, pay the advance now and the rest in parts.",
        { amount },
      )
    : t("UPI may not carry more than {amount}. Have a card or net banking ready.", { amount });
}

export type Enquiry = ReturnType<typeof enquiryFor>;
export type DatedTerms = Awaited<ReturnType<typeof readTerms>>[number];

export async function quoteStay(
  { db, clock, settings }: Deps,
  id: string,
  request: StayRequest & { offer?: string },
) {
  const now = clock.now();
  const [listed] = await readTerms(db, enquiryFor(id, request, now));
  if (!listed) throw notFound("property");
  const offer = await offerFor(db, id, request, now);
  const terms = offer ? asOffered(listed) : listed;
  const { stay, bill } = priceIfFree(terms, request, now, offer?.lines);
  const price = showBill(bill, stay, now);
  const advance = advanceFor(terms, bill, now);
  return {
    ...stay,
    ...price,
    slotName: stay.slot?.name ?? null,
    policy: terms.policy,
    instantBook: terms.instantBook,
    advice: price.total > upiLimit ? upiAdvice(advance) : null,
    obstacle: paymentObstacle(price.total, settings),
    invoice: invoiceFor({ ...stay, ...bill }, settings, now),
    advance,
  };
}

/** A quote and a hold both come from here, so that they cannot disagree. */
export function priceIfFree(listed: DatedTerms, request: StayRequest, now: Date, offered?: Line[]) {
  const terms = withoutContacts(listed);
  if (terms.status !== "approved") throw notFound("property");
  const stay = planStay(terms, request, dateInIndia(now));
  if ("field" in stay) throw invalid(stay.field, stay.message);

  if (isTooLateToHold({ instantBook: terms.instantBook, startsAt: stay.startsAt }, now)) {
    throw invalid("checkIn", t("This starts too soon to be booked. Choose a later date."));
  }
  if (overlapsAny(stay, terms.taken) || isClosed(terms.seasons, stay)) {
    throw conflict("taken", t("These dates are no longer free."));
  }
  const lines = offered ?? priceStay(terms, stay, new Map(terms.prices));
  return { stay, bill: newBill(lines, terms.policy, stay.startsAt) };
}

export const advanceFor = ({ takesAdvance }: DatedTerms, bill: Bill, now: Date) =>
  takesAdvance ? advanceOn(bill, now) : null;

export const invoiceFor = (bill: DatedBill, settings: Settings, now: Date) =>
  isTaxOn(settings) ? { needsAddress: needsAddress(bill, ratesOn(dateInIndia(now)), now) } : null;

export function paymentObstacle(total: Paise, { PAYMENT_LIMIT_PAISE }: Settings): string | null {
  if (total <= PAYMENT_LIMIT_PAISE) return null;
  return t("One payment can be at most {amount}, so this stay must be booked in parts.", {
    amount: formatRupees(PAYMENT_LIMIT_PAISE),
  });
}

/** Asks about whole days, because a slot's hours are not known until the listing has been read. */
export function enquiryFor(
  propertyId: string,
  { checkIn, checkOut, slotId }: StayRequest,
  now: Date,
) {
  const lastDay = slotId || !checkOut ? addDays(checkIn, 1) : checkOut;
  return {
    propertyId,
    now,
    checkIn,
    lastDay,
    startsAt: instantAt(checkIn, "00:00"),
    endsAt: instantAt(lastDay, "23:59"),
  };
}

/** A listing's terms, with what is taken and specially priced on the days asked about. */
export function selectTerms(db: Db, arg: Arg<Enquiry>) {
  const propertyId = arg("propertyId");
  const days = { propertyId, startsAt: arg("startsAt"), endsAt: arg("endsAt"), now: arg("now") };
  return db
    .selectFrom("properties")
    .select(termColumns)
    .select([
      takenPeriods(days).as("taken"),
      customPrices(propertyId, arg("checkIn"), arg("lastDay")).as("prices"),
    ])
    .where("id", "=", propertyId);
}

export const readTerms = statement<Enquiry>()(selectTerms);
