import { holdMinutes, requestHours, reviewDays } from "../lifecycle";
import { offerHours } from "../own-price";
import { serviceFeePercent } from "../pricing";
import { maxDaysAhead, maxNights, usualTimes } from "../stay";
import { complaintPromise } from "./contact";
import { bullets, contact, link, timeInEnglish, titleOf } from "./page";
import type { PublicPage } from "./page";

export const termsPage: PublicPage = {
  title: titleOf("terms"),
  summary:
    "You book a farmhouse from its owner, and pay through Amrai. These terms say what you can expect of us, and what we and the owner expect of you.",
  agreement: "terms",
  sections: [
    {
      heading: "Who we are",
      blocks: [
        "“Amrai” and “we” are the company below. We run the marketplace: we don't own or manage the places, and your stay is an agreement between you and the owner. We collect your payment for the owner, so paying us is paying them.",
        contact("company"),
        link("What we verify, and how we rank", "/about"),
      ],
    },
    {
      heading: "Your account",
      blocks: [
        "You must be 18 or older, and give your own name. Keep your sign-in codes to yourself: we never ask for one. Before you give up a mobile number that signs you in, remove it from your account, since it may be given to someone else. You can delete your account from Profile, unless a confirmed stay is ahead or under way.",
        link("Privacy policy", "/privacy"),
      ],
    },
    {
      heading: "Booking and paying",
      blocks: [
        bullets(
          `You can book up to ${maxNights} nights, from tomorrow to ${maxDaysAhead} days ahead. Check-in is from ${timeInEnglish(usualTimes.checkInTime)} and check-out by ${timeInEnglish(usualTimes.checkOutTime)}, unless the listing gives other times; a slot has its own hours. All times are India's.`,
          `You pay the total that checkout shows, which includes GST and our ${serviceFeePercent}% service fee. We hold the dates for ${holdMinutes} minutes while you pay.`,
          "Your invoices carry the state, address and GSTIN that you give, so give only true ones that are yours or your company's.",
          `With instant booking, your payment confirms the stay. Otherwise the owner has up to ${requestHours} hours to accept, and you get everything back if they don't.`,
          "Your booking keeps the prices, rules and cancellation policy that you saw when you paid.",
          "If you pay an advance, the balance is yours to pay by its deadline, whatever your friends pay towards it. Otherwise the booking is cancelled.",
          "A friend who pays a share pays towards your booking. Only you can change or cancel it for the group, and their part of any refund goes back to them.",
          "You or the owner can propose a change. Until it is made, the booking stands. What stays keeps its price, and what is new has the price of that day.",
          `An owner's offer lasts up to ${offerHours} hours, holds no dates and can be used once. Paying for it confirms the stay.`,
          "We can't refund money that is paid outside Amrai, such as a deposit at the property or what friends repay each other. We keep the owner's record of a deposit, and you can contest it.",
        ),
        link("Pricing and fees", "/pricing"),
      ],
    },
    {
      heading: "Cancelling",
      blocks: [
        "You can cancel until check-in, and see the exact refund first. If the owner cancels, you get everything back. Our staff can also cancel a booking, such as for safety or fraud, and tell you the reason and the refund. The cancellation policy is part of these terms.",
        link("Cancellations and refunds", "/policy"),
      ],
    },
    {
      heading: "At the farmhouse",
      blocks: [
        bullets(
          "Bring no more people than you booked for. You answer for everyone in your group.",
          "Follow the house rules, any party rules, and the law on noise, alcohol and showing ID.",
          "Watch children near pools, water and animals.",
          "Pay the owner for any damage that your group causes.",
        ),
      ],
    },
    {
      heading: "Messages",
      blocks: [
        "Until a booking is confirmed, we hide phone numbers, emails, UPI IDs and links in messages, and photos are off. We hide them in notes and house rules too, and always in names and reviews. You can report a conversation, which lets our staff read it. You can block the other side, except during a confirmed booking.",
      ],
    },
    {
      heading: "Reviews",
      blocks: [
        `You can review a completed stay once, within ${reviewDays} days. The review is public, with your first name, and the owner can reply. What you write stays yours, and you allow us to show it on Amrai. We don't hide a review for being unfavourable.`,
      ],
    },
    {
      heading: "What is not allowed",
      blocks: [
        "In a listing, a photo, a review, a reply, a message, a note or a shared page, don't put anything that:",
        bullets(
          "is false or misleading, such as a paid review or a photo of another place;",
          "belongs to someone else, or pretends to come from them;",
          "shows a person, or gives their private details, without their consent;",
          "is obscene or sexual, or harms a child;",
          "threatens or harasses anyone, or stirs hatred by religion, caste, race, gender or disability;",
          "promotes gambling, drugs, money laundering or any other offence;",
          "threatens India's unity, security or public order;",
          "advertises something else, asks for payment outside Amrai, or carries harmful software.",
        ),
        "Don't hold dates that you don't mean to book, or interfere with Amrai or with another person's account.",
        "Use “Report this listing”, the flag on a review, or “Report” in a conversation to tell our staff. They can hide a review, suspend a listing or cancel a booking that breaks these rules.",
      ],
    },
    {
      heading: "Who answers for what",
      blocks: [
        "The owner answers for the place, its safety and the truth of its listing. We answer for taking your booking correctly, for your money while we hold it, and for the refunds that these terms promise. Amrai may sometimes be unavailable. Nothing here takes away your rights as a consumer under Indian law, which governs these terms. They are written in English, whichever language you use the app in.",
      ],
    },
    {
      heading: "When these terms change",
      blocks: [
        "We tell you in your inbox and by email, and ask you to accept the new version before you next pay. A booking that you have already made keeps its prices and its policy.",
      ],
    },
    {
      heading: "Complaints",
      blocks: [
        `Report a problem from your trip, or write to our grievance officer. ${complaintPromise}`,
        contact("grievanceOfficer"),
        link("Contact us", "/contact"),
      ],
    },
  ],
};
