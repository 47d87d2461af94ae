import { recordDeposit } from "@amrai/core/contract/deposits";
import { setReviewBlock } from "@amrai/core/contract/messages";
import { makeOffer } from "@amrai/core/contract/offers";
import { rupees } from "@amrai/core/money";
import { longWeekend } from "../support/bookings";
import { ask, reportProblem, say, uploadPhoto } from "../support/messages";
import type { Marketplace } from "../support/start-marketplace";
import { privateWords } from "./details";
import type { People } from "./details";

type Records = Record<"property" | "shared" | "unreviewed" | "review", string>;

/** A thread with a photo and an offer, an open problem, a deposit's record and a block. */
export async function converse(market: Marketplace, people: People, records: Records) {
  const { guest, owner, applicant } = people;
  const [property, stay] = [{ id: records.property }, longWeekend(market, 200)];
  const thread = await ask(guest, property, privateWords, stay);
  const { photos } = await say(owner, thread, "Here is the ramp.", {
    photoIds: [await uploadPhoto(owner)],
  });
  const offer = await owner.call(makeOffer, {
    params: property,
    body: { ...stay, price: rupees(30_000), threadId: thread.id },
  });
  const problem = await reportProblem(guest, { id: records.shared }, { text: privateWords });
  await owner.call(recordDeposit, {
    params: { id: records.unreviewed },
    body: { status: "returned" },
  });
  await applicant.call(setReviewBlock, { params: { id: records.review }, body: { blocked: true } });
  await market.settle();
  return {
    thread: thread.id,
    attachmentLink: photos[0]!.url.split("/").at(-1)!,
    offer: offer.id,
    offerLink: offer.token,
    problem: problem.id,
    problemThread: problem.threadId!,
  };
}
