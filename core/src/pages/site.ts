import { t, translated } from "../translate";

export const welcome = translated(() => ({
  title: t("A whole farmhouse,\njust for your people"),
  text: t("Verified stays for weekends and celebrations. Sign in, or join in a minute."),
}));

/** The search whose results the first screen shows. */
export const firstScreenSearch = { limit: 6 };

export interface LinkGroup {
  heading: string;
  links: { name: string; path: string }[];
}

export const footerLinks = (cities: LinkGroup["links"]): LinkGroup[] => [
  {
    heading: t("Find a farmhouse"),
    links: [...cities, { name: t("All of India"), path: "/explore" }],
  },
  {
    heading: t("For owners"),
    links: [
      { name: t("List your farmhouse"), path: "/host/listings/new" },
      { name: t("Pricing and fees"), path: "/pricing" },
      { name: t("Host terms"), path: "/host-terms" },
    ],
  },
  {
    heading: "Amrai",
    links: [
      { name: t("About"), path: "/about" },
      { name: t("Contact us"), path: "/contact" },
      { name: t("Cancellations and refunds"), path: "/policy" },
      { name: t("Terms"), path: "/terms" },
      { name: t("Privacy"), path: "/privacy" },
    ],
  },
];
