import { depositClaimHours } from "../deposits";
import { requestCutOffHours, requestHours } from "../lifecycle";
import { offerHours } from "../own-price";
import { payoutDelayHours } from "../payouts";
import { ownerSharePercent, serviceFeePercent } from "../pricing";
import { problemTimes } from "../problems";
import { complaintPromise } from "./contact";
import { ownersTax } from "./owners-tax";
import { bullets, contact, link, titleOf } from "./page";
import type { PublicPage } from "./page";
import { howRankingWorks } from "./ranking";

export const hostTermsPage: PublicPage = {
  title: titleOf("hostTerms"),
  summary: `You set the prices and the rules, and host the guests. We take their payment, and send you ${ownerSharePercent}% of your price, less tax, after each stay.`,
  agreement: "hostTerms",
  sections: [
    {
      heading: "You and Amrai",
      blocks: [
        "These terms add to our Terms of use, whose rules on content also cover your listing, your messages and your replies. You host as an independent owner, and appoint us to collect guests' payments and to refund them as set out here. You are free to list elsewhere too. Every owner has the same terms.",
        link("Terms of use", "/terms"),
      ],
    },
    {
      heading: "Before you list",
      blocks: [
        bullets(
          "You must own the place, or have the right to let it. If you give us proof of that, it must be genuine, and its page tells guests that we have checked it.",
          "You get the licences and permissions that it needs, keep any register of guests that the law asks for, and declare your own income and taxes.",
          "You complete KYC with your own PAN, ID and bank account. A new bank account is checked again, and payouts wait until it has been.",
          "You give us your GSTIN, or declare each year that you need not register, and tell us if that changes.",
          "A co-host or caretaker whom you invite acts for you. What they accept, cancel or change binds you as if you had done it.",
        ),
        link("Privacy policy", "/privacy"),
      ],
    },
    {
      heading: "Your listing",
      blocks: [
        bullets(
          "Its words and photos must be true, and yours to use. You allow us to show them on Amrai and in links to it.",
          "State every fee, rule and deposit in it. Don't ask a guest for anything more, or to pay outside Amrai.",
          "Our staff read it before it goes on sale. Changing its name, description, location, photos or proof takes it off sale until they have read it again.",
          "Keep its calendar right, also for bookings that you take elsewhere. Imported calendars can lag.",
          "You can pause it at any time. Bookings already made still stand.",
        ),
      ],
    },
    {
      heading: "Bookings",
      blocks: [
        bullets(
          `Answer a request within ${requestHours} hours, and at least ${requestCutOffHours} hours before check-in. Otherwise it ends, and the guest gets everything back.`,
          "Don't refuse anyone for their religion, caste, race, gender or disability.",
          "Hand the place over clean, safe and as listed, at the price that it was booked for.",
          "If you cancel, you give a reason, the guest gets everything back, you earn nothing, and those dates are blocked.",
          "Unless you turn advances off, a guest who books early can pay in parts. If the balance isn't paid by your policy's first deadline, the booking is cancelled under that policy.",
          "With instant booking, a guest can add nights, guests and add-ons at your prices, except add-ons within a day of check-in. Any other change needs your acceptance, and yours needs theirs.",
          `An offer binds you for up to ${offerHours} hours, unless you withdraw it before a guest starts to pay.`,
          `Return any deposit at check-out, less the cost of damage that you can show. Record what you keep, with a reason and photos, within ${depositClaimHours} hours.`,
          "You and your team use a guest's name, phone and billing details only for their stay and its tax. Record the name and phone of a guest who booked elsewhere only with their knowledge.",
        ),
      ],
    },
    {
      heading: "Your money",
      blocks: [
        bullets(
          `You earn ${ownerSharePercent}% of whatever part of the stay the guest doesn't get back, also when they cancel late. The rest is our commission. The guest pays our ${serviceFeePercent}% service fee on top of your price.`,
          `We send it, less tax, to your bank ${payoutDelayHours} hours after the check-out day ends, or after the check-in day for a cancelled stay.`,
          `When a guest reports a problem, a payout that has not left waits for our decision, for up to ${problemTimes.holdDays} days unless we tell you that we need longer.`,
          "Our staff can hold a payout while they look into a complaint, and can refund a guest, which lowers your share. If you were already paid, we take the difference from your next payouts.",
          "While a guest disputes a payment with their bank, that booking's payout waits. If the bank takes the money back, our staff decide whether that lowers your share, as a refund would.",
        ),
        link("Pricing and fees", "/pricing"),
      ],
    },
    ownersTax,
    howRankingWorks,
    {
      heading: "Suspension and leaving",
      blocks: [
        "Our staff can suspend a listing that is unsafe, untrue or against these terms, and tell you why. While it is suspended it is off sale, its requests can't be accepted, and its payouts are held.",
        "You can delete your account once no confirmed stay is ahead or under way. We still pay what you have earned, and you still owe us any debt.",
        "When these terms change, we tell you in your inbox and by email, and ask you to accept the new version. A booking keeps the share that it was sold with.",
      ],
    },
    {
      heading: "Complaints",
      blocks: [`Write to our grievance officer. ${complaintPromise}`, contact("grievanceOfficer")],
    },
  ],
};
