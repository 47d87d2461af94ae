import { after, dayMs, hourMs } from "./dates";
import { orElse } from "./or-else";
import { t, translated } from "./translate";

/** The law gives a month to resolve a complaint, and four weeks is within any month. */
export const problemTimes = { replyHours: 48, resolveDays: 28, holdDays: 7 };

export const problemTopicNames = translated(() =>
  orElse(t("Something else"), {
    cant_get_in: t("We can't get in"),
    not_clean: t("It isn't clean"),
    not_as_listed: t("It isn't as listed"),
    damage: t("Something was damaged"),
    rules_broken: t("The rules were broken"),
    safety: t("Safety"),
    deposit: t("The deposit"),
    payment: t("A payment, refund or payout"),
    account: t("My account or my data"),
    other: t("Something else"),
  } as const),
);

export type ProblemTopic = keyof typeof problemTopicNames;
export const problemTopics = Object.keys(problemTopicNames) as ProblemTopic[];

/** Who bears a part refund. The owner's part is their percentage of it, as with any refund. */
export const bearers = ["owner", "amrai"] as const;
export type Bearer = (typeof bearers)[number];

export const problemNumber = (serial: number): string => `P-${serial}`;

export const problemDeadlines = (openedAt: Date) => ({
  replyBy: after(openedAt, problemTimes.replyHours * hourMs),
  resolveBy: after(openedAt, problemTimes.resolveDays * dayMs),
});

export const payoutHeldUntil = (from: Date): Date => after(from, problemTimes.holdDays * dayMs);
