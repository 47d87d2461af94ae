import { counted } from "@amrai/core/wording";

/** Every column is null where a join found no review. */
interface JoinedReview {
  guestName: string | null;
  stars: number | null;
  text: string | null;
  hidden: boolean | null;
  reply: string | null;
  hiddenReply: string | null;
}

/** A review and its reply, as lines for staff, who read what is hidden too. */
export function quoteReview({ guestName, stars, text, hidden, reply, hiddenReply }: JoinedReview) {
  if (stars === null) return [];
  const facts = [guestName && `by ${guestName}`, counted(stars, "star"), hidden && "hidden"];
  return [
    `The review (${facts.filter(Boolean).join(", ")}): ${text || "Erased with its guest's account."}`,
    ...(reply === null ? [] : [`The host's reply: ${reply}`]),
    ...(hiddenReply === null ? [] : [`The host's reply (hidden): ${hiddenReply}`]),
  ];
}
