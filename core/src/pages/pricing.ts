import { newBill, reckon } from "../bill";
import { formatRupees, rupees } from "../money";
import { payoutDelayHours } from "../payouts";
import { ownerSharePercent, priceStay, serviceFeePercent } from "../pricing";
import { overnightDates } from "../stay";
import { ownersTax } from "./owners-tax";
import { bullets, link } from "./page";
import type { Block, PublicPage } from "./page";

export const pricingPage: PublicPage = {
  title: "Pricing and fees",
  summary: `Owners set their own prices. Guests pay a ${serviceFeePercent}% service fee on top, and owners keep ${ownerSharePercent}% of their price. Browsing and listing are free.`,
  sections: [
    {
      heading: "What a guest pays",
      blocks: [
        "The stay is the sum of the owner's prices for:",
        bullets(
          "each night, or the slot of a day out. Friday and Saturday nights have the weekend price, and an owner can price a season, or any night by itself. On a dearer night a slot rises in proportion;",
          "each guest above the number that the price includes;",
          "any day visitors, and the add-ons that you tick;",
          "cleaning, once.",
        ),
        "An owner's long-stay discount takes a percentage off the nights.",
        `Our service fee is ${serviceFeePercent}% of the stay, rounded to the rupee. Once you choose dates you see the whole total, and we add nothing to it. You pay in rupees through Razorpay, by UPI, card or net banking.`,
        "Every price includes GST. Your receipts and invoices are on your trip, and you can give a company's GSTIN at checkout.",
        "Some owners take a deposit at the property. The listing says how much, and it doesn't pass through Amrai.",
        link("Cancellations and refunds", "/policy"),
      ],
    },
    {
      heading: "What an owner earns",
      blocks: [
        `${ownerSharePercent}% of whatever part of the stay the guest doesn't get back. The other ${100 - ownerSharePercent}% is our commission, and there is no other charge. We send it, less tax, to the owner's bank ${payoutDelayHours} hours after the check-out day ends.`,
        link("Host terms", "/host-terms"),
      ],
    },
    ownersTax,
    { heading: "An example", blocks: [example()] },
  ],
};

/** Worked out by the functions that price a real booking. */
function example(): Block {
  const rates = {
    weekdayPrice: rupees(8000),
    weekendPrice: rupees(12_000),
    cleaningFee: rupees(1000),
    extraGuestFee: 0,
    visitorFee: 0,
    baseGuests: 10,
  };
  const thursdayToSunday = overnightDates("2027-02-11", "2027-02-14");
  const { startsAt } = thursdayToSunday;
  const lines = priceStay(rates, { ...thursdayToSunday, guests: 10, visitors: 0, addOns: [] });
  const bill = reckon(newBill(lines, "moderate", startsAt), startsAt);
  const rows = Object.entries({
    "Three nights and cleaning": bill.stay,
    "Service fee": bill.serviceFee,
    "The guest pays": bill.total,
    "The owner earns, before tax": bill.ownerPayout,
  });
  return {
    kind: "figures",
    rows: rows.map(([label, amount]) => ({ label, value: formatRupees(amount) })),
  };
}
