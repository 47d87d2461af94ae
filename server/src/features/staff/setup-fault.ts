import { attentionSource } from "./attention-source";

/** Nobody can pay while Razorpay refuses our keys, and no booking or refund would show it. */
export const setupFault = attentionSource({
  select: (db) =>
    db
      .selectFrom("paymentPoll")
      .select("setupFault")
      .where("setupFault", "is not", null)
      .$narrowType<{ setupFault: string }>(),
  orderBy: ["readFrom", "id"],
  present: (poll) => ({
    kind: "job",
    title: "Razorpay refuses Amrai's keys or account, so guests may be unable to pay",
    details: [
      "Tell whoever runs the server at once. This leaves the list a minute after it is mended:",
      `“${poll.setupFault}”`,
    ],
    actions: [],
  }),
});
