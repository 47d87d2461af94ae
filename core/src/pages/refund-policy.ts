import { holdMinutes, requestCutOffHours, requestHours, revivalMinutes } from "../lifecycle";
import { serviceFeePercent } from "../pricing";
import { policies, policyNames, policyText } from "../refunds";
import { usualTimes } from "../stay";
import { formatTime } from "../wording";
import { link } from "./page";
import type { Block, PublicPage } from "./page";

export const refundPolicyPage: PublicPage = {
  title: "Cancellations and refunds",
  summary:
    "Each place has one of three policies. You see its real deadlines and amounts before you pay, and your booking keeps the policy that it was made with.",
  agreement: "terms",
  sections: [
    {
      heading: "If you cancel",
      blocks: [
        ...policies.map((policy): Block => ({
          kind: "card",
          title: policyNames[policy],
          paragraphs: policyText(policy),
        })),
        `Deadlines count back from ${formatTime(usualTimes.checkInTime)} India time on the day of check-in, or from the start of a slot. The stay is everything that you pay except the ${serviceFeePercent}% service fee.`,
      ],
    },
    {
      heading: "If your request isn't accepted",
      blocks: [
        `An owner has ${requestHours} hours to answer, or until ${requestCutOffHours} hours before check-in if that is sooner.`,
        "If they decline or don't answer, or you withdraw first, you get everything back under any policy.",
      ],
    },
    { heading: "If the owner cancels", blocks: ["You get everything back, service fee included."] },
    {
      heading: "After check-in",
      blocks: ["Only Amrai's staff can cancel or refund a stay that has begun. Write to us."],
    },
    {
      heading: "If a payment goes wrong",
      blocks: [
        `We hold your dates for ${holdMinutes} minutes while you pay. A payment that reaches us up to ${revivalMinutes} minutes after that still books them if it can. Otherwise it is refunded in full.`,
        "If you pay twice, the second payment is refunded in full.",
      ],
    },
    {
      heading: "How refunds reach you",
      blocks: [
        "A refund goes back the way that you paid, and banks take 5 to 10 working days to show it. Your trip's page follows it, and gives the bank's reference.",
        link("Contact us", "/contact"),
      ],
    },
  ],
};
