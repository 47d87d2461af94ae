import { dateInIndia } from "@amrai/core/dates";
import { formatRupees } from "@amrai/core/money";
import { documentNames, headsOf } from "@amrai/core/tax/documents";
import type { DocumentKind } from "@amrai/core/tax/documents";
import type { Taxed } from "@amrai/core/tax/gst";
import { withStateCode } from "@amrai/core/tax/gstin";
import { sacCodes } from "@amrai/core/tax/reckon-tax";
import type { Supply } from "@amrai/core/tax/reckon-tax";
import { counted, formatDate } from "@amrai/core/wording";
import type { TaxParty } from "../parties";
import type { DocumentDetails } from "../tables";
import type { Block, Page, Pair } from "./draw-pdf";

interface Document extends Taxed {
  number: string;
  kind: DocumentKind;
  supply: Supply | null;
  isLate: boolean;
  details: DocumentDetails;
  issuedAt: Date;
}

interface Context {
  guest?: TaxParty;
  owner?: TaxParty;
  friendName?: string;
  /** Those that a credit note lowers. */
  invoices: Document[];
}

const descriptions: Record<Supply, string> = {
  stay: "Accommodation",
  service_fee: "Service fee for a reservation",
  commission: "Commission on a reservation",
};

const methodNames: Record<string, string> = {
  upi: "UPI",
  card: "Card",
  netbanking: "Net banking",
  emi: "EMI",
  wallet: "Wallet",
};

export function wordDocument(document: Document, context: Context): Page {
  const { kind, number, supply, details } = document;
  const { supplier } = details;
  const recipient = supply === "commission" ? context.owner : context.guest;
  return {
    title: documentNames[kind],
    number,
    facts: [["Date", dayOf(document)], ["Booking", details.reference], ...factsOf(details)],
    parties: [
      {
        label: supply ? "From" : "Received by",
        title: supplier.name,
        lines: [supplier.address, `GSTIN ${supplier.gstin}`],
      },
      context.friendName
        ? { label: "Received from", title: context.friendName, lines: [] }
        : partyBlock(supply ? "To" : "Received from", recipient),
      ...(supply === "stay"
        ? [{ ...partyBlock("Stay provided by", context.owner), lines: [] }]
        : []),
    ],
    item: {
      label: supply ? `SAC ${sacCodes[supply]}` : "For",
      title: supply ? descriptions[supply] : "Payment towards a booking",
      lines: [details.propertyName, stayInWords(details)],
    },
    amounts: supply
      ? headsOf(document, details.placeOfSupply ?? "").map(({ label, amount }) => [
          label,
          formatRupees(amount),
        ])
      : [],
    total: [
      { receipt: "Amount received", invoice: "Total", credit_note: "Total credited" }[kind],
      formatRupees(document.total),
    ],
    notes: notesOn(document, context),
    signature:
      kind === "credit_note"
        ? {
            label: `For ${supplier.name}`,
            title: `Sd/- ${supplier.signatory}`,
            lines: ["Authorised signatory"],
          }
        : undefined,
  };
}

function factsOf({ payment, placeOfSupply = "" }: DocumentDetails): Pair[] {
  return payment
    ? [
        ["Paid by", methodNames[payment.method] ?? payment.method],
        ["Payment", payment.id],
      ]
    : [
        ["Reverse charge", "No"],
        ["Place of supply", withStateCode(placeOfSupply)],
      ];
}

function partyBlock(label: string, party: TaxParty | undefined): Block {
  if (!party) return { label, title: "No longer on record", lines: [] };
  const { name, companyName, address, state, gstin } = party;
  const lines = [
    address,
    withStateCode(state),
    gstin && `GSTIN ${gstin}`,
    companyName && `Booked by ${name}`,
  ];
  return { label, title: companyName ?? name, lines: lines.flatMap((line) => line ?? []) };
}

function stayInWords({ checkIn, checkOut, slotName, guests }: DocumentDetails) {
  const when = slotName
    ? `${formatDate(checkIn)} · ${slotName}`
    : `${formatDate(checkIn)} – ${formatDate(checkOut)}`;
  return `${when} · ${counted(guests, "guest")}`;
}

function notesOn({ kind, supply, isLate, details }: Document, { invoices }: Context) {
  if (kind === "receipt")
    return ["This receipt is not a tax invoice. The amount includes any GST."];
  const isCredit = kind === "credit_note";
  return [
    isCredit &&
      `Against invoice ${invoices.map((it) => `${it.number} of ${dayOf(it)}`).join(", ")}.`,
    supply === "stay" &&
      `${details.supplier.name} pays this tax as an electronic commerce operator, under section 9(5) of the CGST Act or section 5(5) of the IGST Act.`,
    isLate &&
      "Issued after the time limit in section 34(2) of the CGST Act. It changes no tax liability or input tax credit.",
    isCredit &&
      !isLate &&
      details.toBusiness &&
      "Reverse any input tax credit that you took on this amount.",
    !isCredit && "Original for recipient. Issued electronically, and valid without a signature.",
  ].filter((note) => typeof note === "string");
}

const dayOf = ({ issuedAt }: Document) => formatDate(dateInIndia(issuedAt));
