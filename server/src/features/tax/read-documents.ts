import { inLanguage } from "@amrai/core/language";
import { reckonTax, sacCodes } from "@amrai/core/tax/reckon-tax";
import { t, translated } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import type { Download } from "../../platform/http/endpoint";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";
import { statement } from "../../platform/statement";
import { numberDocuments } from "./issue-documents";
import { partiesOf, partyAt } from "./parties";
import { drawPdf } from "./pdf/draw-pdf";
import { wordDocument } from "./pdf/word-document";
import { collectorIn } from "./registrations";
import type { TaxedBooking } from "./tables";

type Reader = "guest" | "owner" | "friend" | "staff";

const downloads: RateLimit = translated(() => ({
  name: "document-downloads",
  most: 120,
  minutes: 10,
  message: t("You have saved many documents just now. Try again in ten minutes."),
}));

export async function guestsDocuments(deps: Deps, guestId: string, bookingId: string) {
  const { tax } = await ownBooking(deps, guestId, bookingId);
  const documents = await documentsFor(deps, "guest", bookingId);
  return {
    items: documents.filter(({ kind }) => kind !== "receipt"),
    nextCursor: null,
    receipts: documents.filter(({ kind }) => kind === "receipt"),
    ownerInvoices: tax?.ownerRegistered ?? false,
  };
}

/** What a registered owner needs to write their own invoice for the stay. */
export async function figuresForOwner(deps: Deps, booking: TaxedBooking) {
  const { ownersInvoice } = reckonTax(booking, booking.tax, deps.clock.now());
  const { guest } = await partiesOf(deps, booking.id);
  if (!ownersInvoice?.total || !guest) return null;
  const state = booking.tax.states.property;
  return {
    ...ownersInvoice,
    sac: sacCodes.stay,
    state,
    billTo: guest,
    collectorGstin: collectorIn(deps.settings, state),
  };
}

interface Wanted {
  id: string;
  documentId: string;
}

export async function guestsPdf(deps: Deps, guestId: string, wanted: Wanted) {
  await ownBooking(deps, guestId, wanted.id);
  return readersPdf(deps, "guest", guestId, wanted);
}

/** For someone whose right to the booking has been checked. */
export async function readersPdf(deps: Deps, reader: Reader, userId: string, wanted: Wanted) {
  await countAgainstLimit(deps, downloads, userId);
  return pdfFor(deps, reader, wanted);
}

/** The link works for as long as we know the friend's name. */
export async function friendsPdf(deps: Deps, documentId: string) {
  const friend = await deps.db
    .selectFrom("taxDocuments")
    .innerJoin("payingFriends", "payingFriends.id", "friendId")
    .select(["name", "taxDocuments.bookingId"])
    .where("taxDocuments.id", "=", documentId)
    .executeTakeFirst();
  if (!friend?.name) throw notFound("receipt");
  await countAgainstLimit(deps, downloads, documentId);
  return pdfFor(deps, "friend", { id: friend.bookingId, documentId }, friend.name);
}

/** Oldest first. */
export async function documentsFor(deps: Deps, reader: Reader, bookingId: string) {
  let rows = await selectDocuments(deps.db, { bookingId });
  if (rows.some(({ number }) => number === null)) {
    await numberDocuments(deps);
    rows = await selectDocuments(deps.db, { bookingId });
  }
  return rows
    .filter((row) => (reader === "staff" ? !row.friendId : readerOf(row) === reader))
    .flatMap(({ number, ...row }) => (number ? [{ ...row, number }] : []));
}

function readerOf({
  friendId,
  supply,
}: {
  friendId: string | null;
  supply: string | null;
}): Reader {
  if (friendId) return "friend";
  return supply === "commission" ? "owner" : "guest";
}

async function pdfFor(
  deps: Deps,
  reader: Reader,
  wanted: Wanted,
  friendName?: string,
): Promise<Download> {
  const documents = await documentsFor(deps, reader, wanted.id);
  const document = documents.find(({ id }) => id === wanted.documentId);
  if (!document) throw notFound("document");
  const { guest, owner } = await partiesOf(deps, wanted.id);
  const context = {
    guest: guest && partyAt(guest, document.issuedAt),
    owner,
    friendName,
    invoices: documents.filter(({ id }) => document.against.includes(id)),
  };
  const page = inLanguage("en", () => wordDocument(document, context));
  return {
    body: await drawPdf(page),
    filename: `amrai-${document.number.replaceAll("/", "-")}.pdf`,
  };
}

const ownBooking = ({ db }: Deps, guestId: string, id: string) =>
  db
    .selectFrom("bookings")
    .select("tax")
    .where((eb) => eb.and({ id, guestId }))
    .executeTakeFirstOrThrow(() => notFound("booking"));

const selectDocuments = statement<{ bookingId: string }>()((db, arg) =>
  db
    .selectFrom("taxDocuments")
    .select(["id", "number", "kind", "supply", "friendId", "against", "isLate", "details"])
    .select(["percent", "total", "taxable", "cgst", "sgst", "igst", "issuedAt"])
    .where("bookingId", "=", arg("bookingId"))
    .orderBy("position"),
);
