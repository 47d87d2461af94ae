import { agreements } from "../agreements";
import type { Agreement } from "../agreements";
import type { ClockTime } from "../dates";
import { inLanguage } from "../language";
import { formatTime } from "../wording";

/** A public page as plain data, so that the app and the server can each draw the same words. */
export interface PublicPage {
  title: string;
  /** What the page comes to, in a sentence or two. */
  summary: string;
  /** Gives the page its version and date. */
  agreement?: Agreement;
  sections: { heading: string; blocks: Block[] }[];
}

/** A string is a paragraph. */
export type Block =
  | string
  | { kind: "list"; items: string[]; numbered?: true }
  | { kind: "card"; title: string; paragraphs: string[] }
  | { kind: "figures"; rows: Fact[] }
  | { kind: "link"; label: string; path: string }
  | { kind: "contact"; of: Contact };

/** Details that come from the deployment's settings. `contactFacts` lists them. */
export type Contact = "company" | "support" | "grievanceOfficer";

export interface Fact {
  label: string;
  value: string;
  /** A `mailto:` or `tel:` address. */
  href?: string;
}

export const bullets = (...items: string[]): Block => ({ kind: "list", items });

export const link = (label: string, path: string): Block => ({ kind: "link", label, path });

export const contact = (of: Contact): Block => ({ kind: "contact", of });

/** These pages are in English for every reader. */
export const timeInEnglish = (time: ClockTime): string => inLanguage("en", () => formatTime(time));

export const titleOf = (agreement: Agreement): string =>
  inLanguage("en", () => agreements[agreement].name);
