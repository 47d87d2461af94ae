import { balanceNoticeHours } from "../balance";
import { inLanguage } from "../language";
import { holdMinutes, requestCutOffHours, requestHours, revivalMinutes } from "../lifecycle";
import { serviceFeePercent } from "../pricing";
import { policies, policyNames, policyText } from "../refunds";
import { usualTimes } from "../stay";
import { link, timeInEnglish } from "./page";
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
        ...policies.map((policy) =>
          inLanguage("en", (): Block => ({
            kind: "card",
            title: policyNames[policy],
            paragraphs: policyText(policy),
          })),
        ),
        `Deadlines count back from ${timeInEnglish(usualTimes.checkInTime)} India time on the day of check-in, whatever the place's own check-in time, or from the start of a slot. The stay is everything that you pay except the ${serviceFeePercent}% service fee.`,
      ],
    },
    {
      heading: "If your request isn't accepted",
      blocks: [
        `An owner has ${requestHours} hours to answer, or until ${requestCutOffHours} hours before check-in if that is sooner.`,
        "If they reject it or don't answer, or you withdraw first, you get everything back under any policy.",
      ],
    },
    {
      heading: "If you pay an advance",
      blocks: [
        `Where the owner allows it and the policy's first deadline is at least ${balanceNoticeHours} hours off, you can pay a quarter of the total, or what the policy would keep if that is more.`,
        "The balance is due at that deadline. If it isn't paid, the booking is cancelled as if you had cancelled just in time. You get back what was paid, less what the policy keeps, and owe nothing more.",
      ],
    },
    {
      heading: "If you change your booking",
      blocks: [
        "You pay the difference, or get back what was paid beyond the new total. If the change doesn't go ahead, whatever you paid for it is refunded in full.",
        "Whatever was non-refundable when you agreed to a change stays so, however far the dates move. You see the new deadlines and amounts first.",
      ],
    },
    { heading: "If the owner cancels", blocks: ["You get everything back, service fee included."] },
    {
      heading: "After check-in",
      blocks: [
        "Only Amrai's staff can cancel or refund a stay that has begun. Use “Report a problem” on your trip, and they can refund part of it without cancelling it.",
      ],
    },
    {
      heading: "If a payment goes wrong",
      blocks: [
        `We hold your dates for ${holdMinutes} minutes while you pay. A payment that reaches us up to ${revivalMinutes} minutes after that still books them if it can. Otherwise it is refunded in full.`,
        "If you pay twice, the second payment is refunded in full.",
        "If you dispute a payment with your bank, any refund of it waits for the bank's decision. What the bank returns counts towards that refund.",
      ],
    },
    {
      heading: "How refunds reach you",
      blocks: [
        "A refund goes back the way that you paid, and banks take 5 to 10 working days to show it. Your trip's page follows it, and gives the bank's reference.",
        "If friends paid shares, each of you gets a part in proportion to what you paid.",
        link("Contact us", "/contact"),
      ],
    },
  ],
};
