import { sealBank } from "@amrai/server/features/kyc/bank-details";
import { seededDice } from "../../dev/pictures/dice";
import type { Dice } from "../../dev/pictures/dice";
import { kycForm, publishListing, verifiedOwner } from "../support/listings";
import { signUp, signUpReviewer } from "../support/people";
import type { Person } from "../support/people";
import type { Marketplace } from "../support/start-marketplace";
import { givePan, gstinOf, register } from "../support/tax";
import { Model } from "./model/model";
import type { Member } from "./model/model";
import { accountEndingOf, Sums } from "./model/money";
import { isFirm } from "./model/tax";
import { commonOffer, someTerms } from "./offers";

/** The marketplace, its people, the model of it and the dice. */
export class World {
  readonly model = new Model();
  readonly tally = new Sums();
  readonly guests: Member[] = [];
  readonly dice: Dice;
  /** The faults that last, beside the gateway's own. */
  readonly weather = { webhooks: "prompt", worker: "sound" } as {
    webhooks: "prompt" | "erratic" | "lost";
    worker: "sound" | "erratic" | "stopped";
  };
  now: number;
  dump?: Record<"restore" | "close", () => Promise<unknown>>;
  restores = 0;
  staff!: Person;
  readonly #people = new Map<Member, Person>();

  constructor(
    readonly market: Marketplace,
    seed: number,
  ) {
    this.dice = seededDice(String(seed));
    this.now = market.clock.now().getTime();
    // The stand-in saves every move of its clock to disk, which would slow each step.
    market.clock.now = () => new Date(this.now);
  }

  as(member: Member) {
    return this.#people.get(member)!;
  }

  any<Item>(items: readonly Item[]): Item | undefined {
    return items[this.dice.whole(0, items.length - 1)];
  }

  async populate({ guests, owners }: { guests: number; owners: number }) {
    this.staff = await signUpReviewer(this.market);
    for (let count = 0; count < guests; count++) await this.addGuest();
    for (let count = 0; count < owners; count++) await this.addOwner();
  }

  async addGuest() {
    this.guests.push(this.#admit("guest", await signUp(this.market)));
  }

  /** With two listings, and a bank account like nobody else's. */
  async addOwner() {
    const { market } = this;
    const owner = this.#admit("owner", await verifiedOwner(market));
    const bank = { ...kycForm, bankAccount: `5010023456${accountEndingOf(owner)}` };
    await market.db
      .updateTable("kyc")
      .set({ sealedBank: sealBank(market.deps.vault, bank) })
      .where("userId", "=", owner.id)
      .execute();
    const pan = `ABC${isFirm(owner) ? "F" : "P"}R${accountEndingOf(owner)}F`;
    await givePan(market, owner, pan);
    if (isFirm(owner)) await register(this.as(owner), this.staff, gstinOf(pan));
    for (const terms of [someTerms(this.dice, this.now), someTerms(this.dice, this.now)]) {
      const { id } = await publishListing(market, owner, {
        state: this.model.listings.length % 2 === 0 ? "Telangana" : "Goa",
        ...commonOffer,
        ...terms,
      });
      this.model.addListing(id, owner, terms);
    }
  }

  #admit(role: string, person: Person) {
    const member: Member = { id: person.id, label: `${role}${this.#people.size + 1}` };
    this.#people.set(member, person);
    return member;
  }
}
