import { currentLanguage, languageTag } from "@amrai/core/language";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import escape from "escape-html";
import type { Settings } from "../../platform/settings";
import type { Mail } from "../../ports/mail";

export interface BillRow {
  label: string;
  amount: Paise;
  isTotal?: boolean;
}

export type SideLink = Record<"label" | "link", string>;

interface Letter {
  to: string;
  subject: string;
  headline: string;
  paragraphs: string[];
  bill?: BillRow[] | null;
  /** A path in the app, offered as a button. */
  link?: string | null;
  /** A path in the app that few readers need, offered as plain text. */
  sideLink?: SideLink | null;
}

// Not translated: this is CSS.
const styles = {
  page: "background:#faf6ef;padding:32px 16px;font:16px/1.5 Poppins,Arial,sans-serif;color:#1e2921",
  card: "max-width:480px;margin:auto;padding:32px;border-radius:20px;background:#fff",
  brand: "margin:0;font-size:20px;font-weight:700;color:#1f5a3d",
  button:
    "display:inline-block;padding:12px 24px;border-radius:12px;background:#1f5a3d;color:#fff;text-decoration:none",
  bill: "width:100%;margin:16px 0 24px;border-collapse:collapse",
  row: "padding:4px 0",
  total: "padding:8px 0;border-top:1px solid #e6decf;font-weight:700",
  footer: "margin:24px 0 0;font-size:13px;color:#5c645a",
};

/** Every email that we send has this one layout, as plain text and as HTML. */
export function composeMail(settings: Settings, letter: Letter): Mail {
  const { to, subject, headline, paragraphs, link } = letter;
  const bills = letter.bill ? [letter.bill] : [];
  const addresses = link ? [settings.PUBLIC_URL + link] : [];
  const sideLinks = (letter.sideLink ? [letter.sideLink] : []).map(({ label, link }) => ({
    label,
    url: settings.PUBLIC_URL + link,
  }));
  const footer = t("Questions? Write to {email}.", { email: settings.SUPPORT_EMAIL });
  const card = [
    `<p style="${styles.brand}">Amrai</p>`,
    `<h1 style="font-size:26px">${escape(headline)}</h1>`,
    ...paragraphs.map((text) => `<p style="white-space:pre-line">${escape(text)}</p>`),
    ...bills.map(billAsTable),
    ...addresses.map(
      (url) => `<a style="${styles.button}" href="${escape(url)}">${t("Open in Amrai")}</a>`,
    ),
    ...sideLinks.map(
      ({ label, url }) =>
        `<p><a style="color:#1f5a3d" href="${escape(url)}">${escape(label)}</a></p>`,
    ),
    `<p style="${styles.footer}">${escape(footer)}</p>`,
  ];
  return {
    to,
    subject,
    text: [
      headline,
      ...paragraphs,
      ...bills.map(billAsText),
      ...addresses,
      ...sideLinks.map(({ label, url }) => `${label}: ${url}`),
      footer,
    ].join("\n\n"),
    html: `<div lang="${languageTag(currentLanguage())}" style="${styles.page}"><div style="${styles.card}">${card.join("")}</div></div>`,
  };
}

const billAsText = (rows: BillRow[]) =>
  rows.map(({ label, amount }) => `${label}: ${formatRupees(amount)}`).join("\n");

function billAsTable(rows: BillRow[]) {
  const cells = rows.map(({ label, amount, isTotal }) => {
    const cell = `<td style="${isTotal ? styles.total : styles.row}"`;
    return `<tr>${cell}>${escape(label)}</td>${cell} align="right">${formatRupees(amount)}</td></tr>`;
  });
  return `<table style="${styles.bill}">${cells.join("")}</table>`;
}
