import { t, translated } from "@amrai/core/translate";
import { createHash } from "node:crypto";
import type { Deps } from "../../platform/deps";
import { conflict, invalid, Refusal } from "../../platform/errors";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";

/** Someone who has opened a link, and the key that their browser holds. */
export interface Visit {
  token: string;
  key?: string;
}

export type AnsweringVisit = Required<Visit> & { client: string };

const answersByClient: RateLimit = translated(() => ({
  name: "answers-by-client",
  most: 120,
  minutes: 10,
  perClient: true,
  message: t("That was a lot of answers at once. Try again in ten minutes."),
}));
const answersByLink: RateLimit = translated(() => ({
  name: "answers-by-link",
  most: 600,
  minutes: 10,
  message: answersByClient.message,
}));

/** The same whether the link never existed, was withdrawn or is over. */
export const linkEnded = () =>
  new Refusal(404, "not_found", t("This link has ended. Ask whoever sent it for a new one."));

/** Differs from one shortlist or page to the next, so that a friend can't be followed across them. */
export const friendOn = ({ id }: { id: string }, key = "") =>
  createHash("sha256").update(`${id}:${key}`).digest("base64url");

/** A second key to a friend's answer, which the organiser can send them. It ends with the link. */
export const spareKeyOf = ({ friend }: { friend: string }, token: string) =>
  createHash("sha256")
    .update(`${token}:${friend}`)
    .digest("hex")
    .replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, "$1-$2-$3-$4-$5");

/** The answer that this visitor gave, or holds the spare key to. */
export function answerOf<Answer extends { friend: string }>(
  { token, key }: Visit,
  page: { id: string },
  answers: Answer[],
) {
  const visitor = friendOn(page, key);
  return answers.find((each) => each.friend === visitor || spareKeyOf(each, token) === key);
}

export async function countAnswer(deps: Deps, { token, client }: AnsweringVisit) {
  await countAgainstLimit(deps, answersByClient, client);
  await countAgainstLimit(deps, answersByLink, token);
}

export const isSameName = (one: string, other: string) => one.toLowerCase() === other.toLowerCase();

/** The caller holds the lock of the shortlist or page that `others` have answered. */
export function ensureRoomFor(
  name: string,
  others: { name: string }[],
  most: number,
  ifTaken: string,
) {
  if (others.length >= most) {
    throw conflict(
      "group_full",
      t("{count} people have answered, which is all that a link takes.", { count: most }),
    );
  }
  if (others.some((other) => isSameName(other.name, name))) throw invalid("name", ifTaken);
}
