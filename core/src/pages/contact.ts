import type { Company } from "../contract/agreements";
import { bullets, contact, link } from "./page";
import type { Contact, Fact, PublicPage } from "./page";

/** The Consumer Protection (E-Commerce) Rules set both periods. */
export const complaintPromise =
  "We acknowledge a complaint within 48 hours, with a ticket number and a copy of what we recorded, and resolve it within a month.";

export const contactPage: PublicPage = {
  title: "Contact us",
  summary:
    "Write or call for help. If it is about a booking, give its reference from your trip's page.",
  sections: [
    {
      heading: "Help",
      blocks: [
        contact("support"),
        "Use “Report a problem” on your booking, or “Write to us” in Profile. You get a ticket number and a copy at once.",
        "For directions or anything at the farmhouse, call or message the owner from your trip's page. In an emergency, call 112.",
      ],
    },
    {
      heading: "Grievance officer",
      blocks: [
        `Write here with a complaint about a booking, something published on Amrai, or your data. ${complaintPromise}`,
        contact("grievanceOfficer"),
      ],
    },
    {
      heading: "If we don't put it right",
      blocks: [
        bullets(
          "For a booking, call the National Consumer Helpline on 1915, or go to a consumer commission.",
          "For your data, complain to the Data Protection Board of India.",
        ),
        link("Cancellations and refunds", "/policy"),
      ],
    },
    { heading: "The company", blocks: [contact("company")] },
  ],
};

/** Leaves out whatever the deployment has not set. */
export function contactFacts(company: Company, of: Contact): Fact[] {
  if (of === "company") {
    return [
      ...fact("Legal name", company.name),
      ...fact("Registered office", company.address),
      ...fact("CIN", company.cin),
      ...fact("Website", company.website),
    ];
  }
  const { name, designation } = company.grievanceOfficer;
  const { email, landline, mobile } = company[of];
  const dial = (number: string) => `tel:${number.replace(/[^+\d]/g, "")}`;
  return [
    ...(of === "grievanceOfficer" ? fact(designation ?? "Name", name) : []),
    ...fact("Email", email, (address) => `mailto:${address}`),
    ...fact("Landline", landline, dial),
    ...fact("Mobile", mobile, dial),
  ];
}

function fact(label: string, value: string | null, hrefOf?: (value: string) => string): Fact[] {
  return value === null ? [] : [{ label, value, href: hrefOf?.(value) }];
}
