import { t, translated } from "@amrai/core/translate";
import { reckon } from "@amrai/core/bill";
import type { Offer } from "@amrai/core/contract/offers";
import { after, dateInIndia, hourMs, instantAt } from "@amrai/core/dates";
import type { Paise } from "@amrai/core/money";
import { offerHours, stayPriceOf } from "@amrai/core/own-price";
import { outlineOf } from "@amrai/core/show-change";
import { ratesOn } from "@amrai/core/tax/rates";
import { ownerGets } from "@amrai/core/tax/you-get";
import { may } from "@amrai/core/team";
import type { Db, Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, invalid, notFound } from "../../platform/errors";
import type { Member } from "../../platform/http/endpoint";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";
import { newToken } from "../../platform/vault";
import { lockUnlessDeleted } from "../accounts/lock-account";
import { asOffered, linesAtOwnPrice } from "../bookings/offered-terms";
import { enquiryFor, paymentObstacle, priceIfFree, readTerms } from "../bookings/quote-stay";
import { lockProperty } from "../listings/lock-property";
import { taxStatusOf } from "../tax/owner-status";
import { activeBlockers, blocked } from "../threads/active-blockers";
import { findThreadId } from "../threads/booking-events";
import { announceThread, postMessage } from "../threads/post-message";
import { presentOffer, selectOffers } from "./read-offers";

type Proposal = Offer["request"] & { price?: Paise };

const offering: RateLimit = translated(() => ({
  name: "offers",
  most: 50,
  minutes: 24 * 60,
  message: t("This property has made 50 offers today. Try again tomorrow."),
}));

export async function quoteOffer(deps: Deps, member: Member, proposal: Proposal) {
  const { stay, bill, listedPrice, now } = await planOffer(
    deps,
    deps.db,
    member.propertyId,
    proposal,
  );
  const { stay: price, serviceFee, total } = reckon(bill, now);
  const quote = { listedPrice, price, serviceFee, total };
  if (!may(member.role, "see_earnings")) return quote;
  return { ...quote, ...ownerGets(price, await taxOf(deps, member, now), stay.days.length) };
}

export async function makeOffer(
  deps: Deps,
  { propertyId, userId }: Member,
  { threadId, price, ...request }: Proposal & { threadId?: string },
) {
  await countAgainstLimit(deps, offering, propertyId);
  return deps.db.transaction().execute(async (tx) => {
    await lockProperty(tx, propertyId);
    const guestId = threadId && (await guestOf(tx, threadId, propertyId));
    const { stay, bill, now } = await planOffer(deps, tx, propertyId, { ...request, price });
    const outline = outlineOf({ ...stay, slotName: stay.slot?.name ?? null, lines: bill.lines });
    // Nothing can be booked on its own check-in day.
    const ends = [after(now, offerHours * hourMs), instantAt(stay.checkIn, "00:00")];
    const { id } = await tx
      .insertInto("offers")
      .values({
        token: newToken(),
        propertyId,
        madeBy: userId,
        guestId,
        request: JSON.stringify(request),
        outline: JSON.stringify(outline),
        lines: JSON.stringify(bill.lines),
        expiresAt: new Date(Math.min(...ends.map(Number))),
        createdAt: now,
      })
      .returning("id")
      .executeTakeFirstOrThrow();
    if (threadId)
      await postMessage(tx, threadId, { id: userId, side: "owner" }, { offerId: id }, now);
    return presentOffer(await selectOffers(tx).where("id", "=", id).executeTakeFirstOrThrow(), now);
  });
}

export function withdrawOffer({ db, clock }: Deps, { propertyId }: Member, id: string) {
  return db.transaction().execute(async (tx) => {
    await lockProperty(tx, propertyId);
    const bookings = await tx
      .selectFrom("bookings")
      .select(["soldAt", "expiresAt"])
      .where("offerId", "=", id)
      .execute();
    if (
      bookings.some(({ soldAt, expiresAt }) => soldAt ?? (!expiresAt || clock.now() < expiresAt))
    ) {
      throw conflict("offer_used", t("A guest has booked this offer, or is paying for it now."));
    }
    const { guestId } = await tx
      .updateTable("offers")
      .set({ withdrawn: true })
      .where("id", "=", id)
      .returning("guestId")
      .executeTakeFirstOrThrow(() => notFound("offer"));
    const threadId = guestId && (await findThreadId(tx, { guestId, propertyId }));
    if (threadId) await announceThread(tx, threadId);
  });
}

/** An offer's quote and the offer both come from here, so that they cannot disagree. */
async function planOffer(
  { clock, settings }: Deps,
  db: Db,
  propertyId: string,
  proposal: Proposal,
) {
  const now = clock.now();
  const [terms] = await readTerms(db, enquiryFor(propertyId, proposal, now));
  if (terms?.status !== "approved") {
    throw conflict("off_sale", t("Offers can be made only while the listing is on sale."));
  }
  const { stay, bill: listed } = priceIfFree(asOffered(terms), proposal, now);
  const listedPrice = stayPriceOf(listed.lines);
  const bill = { ...listed, lines: linesAtOwnPrice(listed, proposal.price) };
  const obstacle = proposal.price && paymentObstacle(reckon(bill, now).total, settings);
  if (obstacle) throw invalid("price", obstacle);
  return { stay, bill, listedPrice, now };
}

async function taxOf(deps: Deps, { userId, propertyId }: Member, now: Date) {
  const { isOn, gstins, bearsTds } = await taxStatusOf(deps, userId);
  if (!isOn) return null;
  const { state } = await deps.db
    .selectFrom("properties")
    .select("state")
    .where("id", "=", propertyId)
    .executeTakeFirstOrThrow();
  const ownerRegistered = gstins.some((each) => each.status === "verified" && each.state === state);
  return { rates: ratesOn(dateInIndia(now)), ownerRegistered, bearsTds };
}

async function guestOf(tx: Tx, id: string, propertyId: string) {
  const thread = await tx
    .selectFrom("threads")
    .select(["personId", activeBlockers.as("blockers")])
    .where((eb) => eb.and({ id, propertyId }))
    .executeTakeFirst();
  if (!thread || !(await lockUnlessDeleted(tx, thread.personId))) throw notFound("conversation");
  if (thread.blockers.length > 0) throw blocked();
  return thread.personId;
}
