import { bookingSubject, ownCaseMessage } from "@amrai/core/contract/staff";
import type { AttentionItem } from "@amrai/core/contract/staff";
import type { Deps } from "../../platform/deps";
import { pageStart, toPage } from "../../platform/paging";
import type { PageQuery } from "../../platform/paging";
import { statement } from "../../platform/statement";
import { ownSubjects } from "../audit/log-staff-action";
import { slowCatchUp } from "./catch-up";
import { deadJobs } from "./dead-jobs";
import { openDifferences } from "./differences";
import { openDisputes, ownersDebts, undecidedLosses } from "./lost-money";
import { openProblems } from "./open-problems";
import { ownersOverLimit, waitingGstins } from "./owners-tax";
import { openReports } from "./reports";
import { setupFault } from "./setup-fault";
import { stuckPayouts, stuckRefunds, unmatchedPayments, unpaidStays } from "./stuck-money";
import { staysAtSuspendedListings, suspendedListings } from "./suspensions";

const sources = {
  refund: [stuckRefunds],
  payout: [stuckPayouts],
  payment: [unmatchedPayments, unpaidStays],
  dispute: [openDisputes],
  loss: [undecidedLosses],
  debt: [ownersDebts],
  suspension: [suspendedListings, staysAtSuspendedListings],
  job: [setupFault, slowCatchUp, deadJobs],
  difference: [openDifferences],
  tax: [waitingGstins, ownersOverLimit],
  report: [openReports],
  problem: [openProblems],
};

/** Read from the records themselves, so that an item leaves the list exactly when it is mended. */
export async function needsAttention(
  deps: Deps,
  staffId: string,
  { kind, ...page }: PageQuery & { kind?: AttentionItem["kind"][] },
) {
  const start = pageStart(page, "asc");
  const wanted = kind?.map((name) => sources[name]) ?? Object.values(sources);
  const found = await Promise.all(wanted.flat().map((source) => source.page(deps, start)));
  const items = found
    .flat()
    .sort((a, b) => a.since.getTime() - b.since.getTime() || (a.id < b.id ? -1 : 1));
  const bookings = await readBookings(deps.db, {
    ids: items.flatMap((item) => item.bookingId ?? []),
  });
  const own = await ownSubjects(deps.db, staffId, items.flatMap(subjectsOf));
  return toPage(items, start, "since", ({ concerns = [], ...item }) => {
    const booking = bookings.find(({ id }) => id === item.bookingId);
    const isOwnCase =
      [...concerns, booking?.guestId, booking?.ownerId].includes(staffId) ||
      subjectsOf(item).some((id) => own.includes(id));
    return {
      ...item,
      subject: booking ? bookingSubject(booking) : item.subject,
      ...(isOwnCase && { isOwnCase, actions: [], details: [...item.details, ownCaseMessage] }),
    };
  });
}

function subjectsOf({ bookingId, actions }: Pick<AttentionItem, "bookingId" | "actions">) {
  return actions.map(({ id }) => id).concat(bookingId ?? []);
}

const readBookings = statement<{ ids: string[] }>()((db, arg) =>
  db
    .selectFrom("bookings")
    .select(["id", "reference", "propertyName", "guestId", "ownerId"])
    .where((eb) => eb("id", "=", eb.fn.any(arg("ids")))),
);
