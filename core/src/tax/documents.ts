import { sum } from "../money";
import { orElse } from "../or-else";
import { t, translated } from "../translate";
import { canReduceTax, financialYearAt } from "./financial-year";
import type { Figures, Taxed } from "./gst";
import { localTaxName } from "./gstin";
import type { Supply } from "./reckon-tax";

export const documentNames = translated(() =>
  orElse(t("Document"), {
    receipt: t("Receipt"),
    invoice: t("Tax invoice"),
    credit_note: t("Credit note"),
  } as const),
);
export type DocumentKind = keyof typeof documentNames;

export const supplyNames = translated(() =>
  orElse(t("Booking"), {
    stay: t("Stay"),
    service_fee: t("Service fee"),
    commission: t("Commission"),
  } satisfies Record<Supply, string>),
);

/** A supply's taxable value and each head of its tax, in words. */
export const headsOf = ({ percent, taxable, cgst, sgst, igst }: Taxed, placeOfSupply: string) =>
  [
    { label: t("Taxable value"), amount: taxable },
    { label: atRate("CGST", percent / 2), amount: cgst },
    { label: atRate(localTaxName(placeOfSupply), percent / 2), amount: sgst },
    { label: atRate("IGST", percent), amount: igst },
  ].filter(({ amount }) => amount !== 0);

const atRate = (tax: string, percent: number) => t("{tax} at {percent}%", { tax, percent });

interface Draft extends Taxed {
  kind: DocumentKind;
  /** The invoices that a credit note lowers. */
  against: string[];
  /** A credit note came too late to lower our tax. */
  isLate: boolean;
}

type Issued = Taxed & { id: string; kind: DocumentKind; issuedAt: Date };

/** What brings one supply's documents, given oldest first, to the figures that are now wanted. */
export function documentsToIssue(issued: Issued[], wanted: Taxed, now: Date): Draft[] {
  const open = sinceLastCreditedWhole(issued);
  const [first] = open;
  const invoice = (figures: Figures): Draft[] =>
    figures.total > 0
      ? [{ ...figures, percent: wanted.percent, kind: "invoice", against: [], isLate: false }]
      : [];
  if (!first) return invoice(wanted);

  const creditNote = (figures: Figures): Draft => ({
    ...figures,
    percent: first.percent,
    kind: "credit_note",
    against: open.filter(({ kind }) => kind === "invoice").map(({ id }) => id),
    isLate: !canReduceTax(first.issuedAt, now),
  });
  const net = netOf(open);
  if (first.percent !== wanted.percent) return [creditNote(net), ...invoice(wanted)];
  return wanted.total < net.total
    ? [creditNote(figuresOf((part) => net[part] - wanted[part]))]
    : invoice(figuresOf((part) => wanted[part] - net[part]));
}

/** 36T/2627: the registration's state, a letter for the kind, and the financial year. */
export function seriesOf(kind: DocumentKind, supply: Supply | null, gstin: string, at: Date) {
  const letter = { receipt: "R", invoice: supply === "commission" ? "H" : "T", credit_note: "C" };
  const year = financialYearAt(at) % 100;
  return `${gstin.slice(0, 2)}${letter[kind]}/${year}${year + 1}`;
}

const sinceLastCreditedWhole = (issued: Issued[]) =>
  issued.reduce<Issued[]>(
    (open, next) => (netOf([...open, next]).total === 0 ? [] : [...open, next]),
    [],
  );

const netOf = (issued: Issued[]) =>
  figuresOf((part) => sum(issued.map((it) => (it.kind === "invoice" ? it[part] : -it[part]))));

const figuresOf = (figure: (part: keyof Figures) => number): Figures => ({
  total: figure("total"),
  taxable: figure("taxable"),
  cgst: figure("cgst"),
  sgst: figure("sgst"),
  igst: figure("igst"),
});
