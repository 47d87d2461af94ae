import { insightDays } from "../advice";
import { tripPageLimits } from "../contract/trip-pages";
import { contactDays } from "../lifecycle";
import { approximateRadiusMetres } from "../listing";
import { reversibleDays } from "../payouts";
import { caretakerDaysAhead } from "../team";
import { complaintPromise } from "./contact";
import { bullets, contact, link, titleOf } from "./page";
import type { PublicPage } from "./page";

export const privacyPage: PublicPage = {
  title: titleOf("privacy"),
  summary:
    "We keep what it takes to book a stay and to pay for it. We don't sell it, show advertisements or track you. You can download it, or delete it, from Profile.",
  agreement: "privacy",
  sections: [
    {
      heading: "What we keep, and why",
      blocks: [
        bullets(
          "To sign you in: your name, the email or mobile number that you give, and your Google or Apple account's id and email if you use one. With Apple we also keep a token, encrypted, to unlink you when you leave.",
          "To make a booking: its dates, the size of your group, the occasion, your contact phone and your note.",
          "To take and return money: each payment's amount, method and reference. Your card number, UPI PIN and bank password go only to Razorpay or your bank.",
          "To show them where you put them: your wishlist, shortlists, trip pages with any UPI ID, reviews and reports.",
          "To let you ask, agree a price and get help: your messages, their photos and which you have read; offers; problems that you report, in the app or by email or phone; whom you have blocked; and what a host records about your deposit, with any photos.",
          "For tax: your state, and any address, company name and GSTIN that you give for an invoice. From an owner, their GSTIN or their declaration, with its address.",
          "To keep you told: your language, your inbox, your notification settings, and your phone's push token if you allow notifications. We text a mobile that you have confirmed about what can't wait, unless you turn that off.",
          "To verify and pay an owner: legal name, PAN, ID photo and bank account. The last three are encrypted, and each opening of the photo is logged.",
          "To run an owner's listing: its address, map pin, photos and calendars, and the names, phones and amounts of the bookings that the owner takes elsewhere. We remove location data from photos.",
          "To check that a place is the owner's to let: a photo of a bill, deed or lease, if they give one. It is encrypted, and each opening is logged.",
          "To tell an owner how a listing is doing: how many times its page was opened each day. We don't keep who opened it.",
          "To let people run a farmhouse together: who is in its team, their role, and who answered or ticked each booking.",
          "For a friend with no account: the name, votes and head count that they give on a shared link. If they pay a share, also their email, for the receipt and any refund. The organiser sees what they paid, and never that email.",
          "To keep Amrai working: scrambled forms of your network address and of your device's random key, to tell you from a stranger and to limit abuse; crash reports that don't say who you are; and which version of our terms you accepted.",
        ),
        "The app reads your location only when a host taps “I'm here now”, to place a farmhouse's map pin. It doesn't read your contacts, texts or calendar, and opens only the photos and files that you pick. Amrai is not for anyone under 18.",
      ],
    },
    {
      heading: "Who sees it",
      blocks: [
        bullets(
          `Anyone: a listing, its owner's first name, its position to within ${approximateRadiusMetres / 1000} km, how soon its hosts usually reply, and reviews with their writers' first names.`,
          "The owner and co-hosts of a place that you have paid for: your name, booking and note, and your contact phone once it is confirmed.",
          "The owner and co-hosts of a place that you write to: your first name, your messages and their photos. If you report a problem with a booking, the other side sees its subject and our decision.",
          `Its caretaker, from ${caretakerDaysAhead} days before your stay: your name, the size of your group, the occasion, your add-ons and the deposit, and your contact phone from the day before until check-out.`,
          "The owner of a place whose team you join: your name, and the mobile or email that you sign in with. The rest of the team sees your name beside what you did.",
          `A confirmed guest: the place's address and the owner's name, and the directions and the owner's phone until ${contactDays} days after check-out. Any guest sees the first name of a co-host who writes to them.`,
          "For tax, an owner who is registered for GST gets your billing details, and their listings show their legal name and GSTIN. Any other owner's legal name is on their guests' invoices. Our returns give the tax authorities owners' PANs, and companies' and owners' GSTINs.",
          "Anyone with a link that you share: your first name, the plan and friends' answers. A trip page also shows the address, the shares and your UPI ID.",
          "Our staff: what they need to verify owners, help with bookings and look into reports. They can read your messages with a host or guest only from a report or a problem. Each reading, and each decision, is logged.",
          "If a payment for your booking is disputed through a bank, that bank and Razorpay: your name, email and contact phone, the booking, its payments and any review of yours.",
          "The authorities, when the law requires it.",
        ),
      ],
    },
    {
      heading: "Services that work for us",
      blocks: [
        bullets(
          "Razorpay gets your name, email and phone when you pay. RazorpayX gets an owner's name and bank account, to pay them.",
          "Our hosting, file storage and email providers hold or carry the data above.",
          "Expo, with Apple or Google, carries notifications and the app's updates. A notification or an email about an unread message quotes it. Twilio gets your mobile number, and carries our texts.",
          "Google learns that you use Amrai when its sign-in button loads, and Apple does if you sign in with it. When an owner pastes a short Google Maps link, our server asks Google where it leads.",
          "Our map provider sees your network address and the area that you look at.",
        ),
        "Some of them handle data outside India.",
      ],
    },
    {
      heading: "On your device",
      blocks: [
        "The app saves your sign-in and what you have yet to send. It also saves your trips, wishlist, conversations and searches, and a caretaker's list of guests, so that they open without signal. Signing out erases these, but for your language and the random key by which we know this device when it signs in or answers a shared link. We set no cookies for advertising or analytics.",
      ],
    },
    {
      heading: "How long we keep it",
      blocks: [
        `A shortlist is erased when its dates pass, and a trip page ${tripPageLimits.keptDays} days after the stay. The name and email of a friend who paid go with it, once their refunds are done. A day's count of a listing's views goes after ${insightDays} days. The rest stays until you delete your account. We then erase it, but for:`,
        bullets(
          "your email, encrypted, until your refunds are done;",
          `an owner's bank account, encrypted, until ${reversibleDays} days after their last payout;`,
          "the legal name and PAN of an owner who owes us money, encrypted, until that debt ends;",
          "the names, addresses, GSTINs and PANs on tax records, encrypted, until 72 months after that year's annual GST return is due;",
          "bookings' dates and amounts, problems' numbers and subjects, the stars of your reviews and the versions of our terms that you accepted, without your name.",
        ),
        "When a guest or an owner deletes their account, their conversations are erased for both sides. A co-host takes only their own messages with them.",
        "Deleting doesn't reach our backups until they are replaced, Razorpay's own records, or what someone else wrote about you.",
      ],
    },
    {
      heading: "Your rights",
      blocks: [
        bullets(
          "See it: “Download my data” in Profile.",
          "Correct it: change your name, phone and ways to sign in from Profile, or write to us.",
          "Withdraw your consent, and erase it: “Delete my account” in Profile, once no confirmed stay is ahead or under way.",
          "Name someone to use these rights if you die or can't act: write to us.",
        ),
        link("Delete my account", "/delete-account"),
        "When this policy changes, we tell you in your inbox and by email.",
      ],
    },
    {
      heading: "Questions and complaints",
      blocks: [
        `Write to our grievance officer. ${complaintPromise} After that, you can go to the Data Protection Board of India.`,
        contact("grievanceOfficer"),
      ],
    },
    { heading: "Who answers for your data", blocks: [contact("company")] },
  ],
};
