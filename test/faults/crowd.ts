import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import { acceptRequest, cancelAsOwner, rejectRequest } from "@amrai/core/contract/booking-answers";
import * as api from "@amrai/core/contract/bookings";
import { recordOwnBooking } from "@amrai/core/contract/own-bookings";
import { reason, someListing } from "../simulation/actions/action";
import { hour, keptOf, priceOf, spanOf } from "../simulation/model/arithmetic";
import { ensureFree } from "../simulation/model/model";
import type { Member } from "../simulation/model/model";
import { ensure } from "../simulation/model/violation";
import { datesBody, holdBody, someDates, someWantedStay } from "../simulation/offers";
import type { World } from "../simulation/world";
import { createClient } from "../support/client";
import type { Client } from "../support/client";
import type { Fleet } from "./fleet";

type Request<Reply> = (call: Client["call"]) => Promise<Reply>;

const patienceMs = 50_000;
const droppedConnection = /^(ECONNREFUSED|ECONNRESET|EPIPE|UND_ERR_\w+)$/;

/** Guests and owners who use both processes at once, and remember what they were told. */
export class Crowd {
  /** The time that was granted, in the order of the replies. `enter` puts it into the model. */
  readonly granted: { at: number; id: string; enter: () => unknown }[] = [];
  /** Moves, as "id move". */
  readonly asked = new Set<string>();
  readonly acknowledged = new Set<string>();
  readonly paid = new Set<string>();

  constructor(
    private readonly world: World,
    private readonly fleet: Fleet,
  ) {}

  async visit() {
    const { dice } = this.world;
    if (dice.chance(0.08)) return this.#recordOwnBooking();
    const stay = await this.hold();
    if (!stay) return;
    const { id, guest, owner } = stay;
    const params = { id };
    const move = (name: string, who: Member, request: Request<unknown>) =>
      this.#move(`${id} ${name}`, who, request);
    const release: Request<boolean> = async (call) =>
      (await call(api.releaseHold, { params })).status === "expired";
    if (dice.chance(0.2)) return move("release", guest, release);

    const { paymentId, signature } = await this.pay(stay);
    if (dice.chance(0.2)) return;
    await move(stay.instantBook ? "payInstant" : "payRequest", guest, (call) =>
      call(api.reportPayment, { params, body: { paymentId, signature } }),
    );

    const cancel = (name: string, expectedRefund: number) =>
      move(name, guest, (call) => call(api.cancelBooking, { params, body: { expectedRefund } }));
    const turnAway = (name: string, route: typeof rejectRequest | typeof cancelAsOwner) =>
      move(name, owner, (call) => call(route, { params, body: { reason } }));
    // Both parties may act at the same moment, through different processes.
    if (!stay.instantBook) {
      await Promise.all([
        dice.chance(0.7) &&
          move("accept", owner, (call) => call(acceptRequest, { params, body: {} })),
        dice.chance(0.2) && turnAway("reject", rejectRequest),
      ]);
    }
    // A cancellation is a withdrawal if it finds the request still unanswered.
    const trip = await this.send(guest, (call) => call(api.getBooking, { params }));
    ensure("survives", trip, "A booking that was acknowledged can't be found.");
    const isRequest = trip.status === "requested";
    await Promise.all([
      dice.chance(0.5) &&
        (isRequest
          ? cancel("withdraw", stay.total)
          : cancel("guestCancel", stay.total - keptOf(stay, Date.now()).all)),
      dice.chance(0.15) && turnAway("ownerCancel", cancelAsOwner),
    ]);
  }

  async hold() {
    const { world } = this;
    const guest = world.any(world.guests)!;
    const listing = someListing(world);
    const wanted = someWantedStay(world.dice, this.#someDates());
    const price = priceOf(listing.terms, listing.nightPrices, wanted);
    const body = holdBody(listing.id, wanted, price.total);
    const headers = { "idempotency-key": randomUUID() };
    const held = await this.send(guest, (call) => call(api.createBooking, { body, headers }));
    if (!held) return;

    const { id, orderId, createdAt } = held;
    const enter = () =>
      world.model.addHold(
        { id, orderId, listing, guest, payNow: price.total },
        wanted,
        Date.parse(createdAt),
      );
    this.granted.push({ at: Date.now(), id, enter });
    return {
      ...listing.terms,
      ...price,
      ...spanOf(wanted),
      id,
      orderId,
      guest,
      owner: listing.owner,
    };
  }

  pay({ id, orderId }: { id: string; orderId: string }) {
    this.paid.add(id);
    return this.world.market.razorpay.pay(orderId);
  }

  /** Tries either process until one answers for certain, as the app would. A refusal gives nothing. */
  async send<Reply>(who: Member, request: Request<Reply>): Promise<Reply | undefined> {
    const { world } = this;
    for (const began = Date.now(); ; await setTimeout(50)) {
      ensure("survives", Date.now() < began + patienceMs, "No process gave a certain answer.");
      try {
        const url = world.any([...this.fleet.urls])!;
        const reply = await request(createClient(url, world.as(who).token).call);
        world.tally.add("reply: success");
        return reply;
      } catch (error: any) {
        const { status, code, message } = error;
        const wasDropped = droppedConnection.test(code);
        world.tally.add(`reply: ${wasDropped ? "dropped connection" : `${status} ${code}`}`);
        if (status < 500 && code && message) return undefined;
        ensure("answers", wasDropped || status === 503, `A client saw ${status}: ${message}`);
      }
    }
  }

  async #move(name: string, who: Member, request: Request<unknown>) {
    this.asked.add(name);
    if (await this.send(who, request)) this.acknowledged.add(name);
  }

  async #recordOwnBooking() {
    const listing = someListing(this.world);
    const dates = this.#someDates();
    const body = { ...datesBody(dates), guestName: "Kiran Shah", amount: 2_000_000 };
    const own = await this.send(listing.owner, (call) =>
      call(recordOwnBooking, { params: { id: listing.id }, body }),
    );
    if (!own) return;
    const at = Date.now();
    const enter = () => {
      ensureFree(listing, spanOf(dates), at, "An owner's own booking");
      listing.ownBookings.push({ id: own.id, ...spanOf(dates) });
    };
    this.granted.push({ at, id: own.id, enter });
  }

  /** The weeks in demand move on as they fill, so that there is always something to compete for. */
  #someDates() {
    return someDates(this.world.dice, Date.now() + Math.min(this.granted.length * 3, 8000) * hour);
  }
}
