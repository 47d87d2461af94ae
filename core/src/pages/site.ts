export const welcome = {
  title: "A whole farmhouse,\njust for your people",
  text: "Verified stays for weekends and celebrations. Sign in, or join in a minute.",
};

/** The search whose results the first screen shows. */
export const firstScreenSearch = { limit: 6 };

export interface LinkGroup {
  heading: string;
  links: { name: string; path: string }[];
}

export const footerLinks = (cities: LinkGroup["links"]): LinkGroup[] => [
  { heading: "Find a farmhouse", links: [...cities, { name: "All of India", path: "/explore" }] },
  {
    heading: "For owners",
    links: [
      { name: "List your farmhouse", path: "/host/listings/new" },
      { name: "Pricing and fees", path: "/pricing" },
      { name: "Host terms", path: "/host-terms" },
    ],
  },
  {
    heading: "Amrai",
    links: [
      { name: "About", path: "/about" },
      { name: "Contact us", path: "/contact" },
      { name: "Cancellations and refunds", path: "/policy" },
      { name: "Terms", path: "/terms" },
      { name: "Privacy", path: "/privacy" },
    ],
  },
];
