import { getIdDocument, getKycCase, listKycQueue } from "@amrai/core/contract/kyc";
import { getListingCase, listListingQueue } from "@amrai/core/contract/listings";
import { findListings, getLedger, listAttention } from "@amrai/core/contract/staff";
import type { AttentionItem } from "@amrai/core/contract/staff";
import { staffActions } from "@amrai/core/contract/staff-actions";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderScreen } from "../../../test/render-screen";
import { kycCase, listing } from "../../../test/sample-listing";
import { refusal, reply } from "../../../test/stand-in-api";
import type { Reply } from "../../../test/stand-in-api";
import { useToast } from "../../device/toast";

const now = "2027-02-12T04:30:00.000Z";

const openDesk = (address: string, ...replies: Reply[]) =>
  renderScreen(`/staff${address}`, { now, replies, user: { roles: ["guest", "reviewer"] } });

const press = async (name: string | RegExp, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }));

const pageOf = <T,>(...items: T[]) => ({ items, nextCursor: null });

const owner = { id: "meera", name: "Meera", email: null, legalName: null, kycStatus: null };
const listingCase = { listing, owner, changes: null, actions: [] };
const found = { ...listing, ownerName: owner.name, actions: [] };

it("marks the words that changed since approval, in the rules, phone, rooms and price too", async () => {
  const edited = { rules: "रात 12 बजे के बाद संगीत नहीं।", contactPhone: "+919000022222" };
  const changes = {
    fields: [{ field: "name" as const, before: "Neem Grove Farm", after: listing.name }],
    formerTerms: {
      rules: "रात 12 बजे के बाद शराब नहीं।",
      contactPhone: "+919000011111",
      bedrooms: 17,
      weekdayPrice: 777_00,
    },
    addedPhotoIds: [],
    photosRemoved: 0,
    photosReordered: false,
  };
  await openDesk(
    "/reviews?open=grove",
    reply(getListingCase, { ...listingCase, listing: { ...listing, ...edited }, changes }),
  );

  for (const gone of ["Neem", "शराब", "11111", "17", "₹777.00"]) {
    expect(await screen.findByText(gone)).toHaveStyle({ textDecorationLine: "line-through" });
  }
  for (const added of ["Mango", "संगीत", "22222"]) {
    expect(screen.getByText(added)).toHaveStyle({ textDecorationLine: "underline" });
  }
  expect(screen.getAllByText(/^Was: /)).toHaveLength(5);
});

it("opens a suspended listing from a search, and enlarges its photos", async () => {
  const suspended = { status: "suspended", suspensionReason: "Another farm's photos" } as const;
  await openDesk(
    "?part=search&tab=listings",
    reply(findListings, pageOf({ ...found, ...suspended })),
    reply(getListingCase, { ...listingCase, listing: { ...listing, ...suspended } }),
  );
  await press("Open the listing");
  await press("Open photo 3 of 5");
  expect(screen.getByText("3 of 5")).toBeOnTheScreen();
});

it("warns that a listing may stay off sale when its suspension is lifted", async () => {
  const actions = [{ name: "liftSuspension" as const, id: listing.id }];
  await openDesk(
    "?part=search&tab=listings",
    reply(findListings, pageOf({ ...found, status: "suspended" as const, actions })),
  );
  await press("Lift suspension");
  expect(
    await screen.findByText(/unless its owner has paused it or it needs a review/),
  ).toBeOnTheScreen();
});

it("enlarges an ID", async () => {
  await openDesk("/reviews?tab=kyc&open=meera", reply(getKycCase, kycCase), reply(getIdDocument));
  await press("Show ID photo");
  await press("Enlarge the ID");
  expect(screen.getByRole("button", { name: "Close photos" })).toBeOnTheScreen();
});

it("asks again when the same search is repeated", async () => {
  const answers = [pageOf<typeof found>(), pageOf(found)];
  await openDesk(
    "?part=search&tab=listings",
    reply(findListings, () => answers.shift()!),
  );
  await screen.findByText("No listing is suspended");
  await press("Search");
  expect(await screen.findByText(listing.name)).toBeOnTheScreen();
});

it("shows a new submission in a queue that was left open", async () => {
  const submission = { ...found, approvedBefore: false, submittedAt: now } as const;
  const waiting = pageOf<typeof submission>();
  const owners = pageOf<typeof kycCase>();
  await openDesk("/reviews", reply(listListingQueue, waiting), reply(listKycQueue, owners));
  await screen.findByText("No listings are waiting");

  waiting.items.push(submission);
  owners.items.push(kycCase);
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  expect(await screen.findByText(listing.name)).toBeOnTheScreen();
  expect(await screen.findByText("KYC · 1")).toBeOnTheScreen();
});

it("says that nothing was logged when a colleague explained a difference first", async () => {
  const difference: AttentionItem = {
    ...{ id: "gap", kind: "difference", title: "A refund", amount: 1100_00, since: now },
    ...{ subject: null, details: [], bookingId: null, propertyId: null, deadline: null },
    actions: [{ name: "closeDifference", id: "gap" }],
  };
  const closed = refusal(staffActions.closeDifference, 404);
  await openDesk("", reply(listAttention, pageOf(difference)), closed);
  await press("Mark as explained");
  fireEvent.changeText(await screen.findByLabelText("Reason"), "Made by the accountant");
  await press(/^Mark ₹/);
  await waitFor(() => expect(useToast.getState().latest?.text).toMatch(/no longer open/));
});

it("downloads the ledger of any month", async () => {
  const { requests } = await openDesk("/ledger");
  await press("Download the ledger");
  await press("Month", "tab");
  for (let back = 0; back < 5; back++) await press("Earlier");
  expect(screen.getByText("September 2026")).toBeOnTheScreen();
  await press("Download");
  await waitFor(() =>
    expect(requests.find(({ path }) => path === getLedger.path)?.query).toEqual({
      from: "2026-09-01",
      to: "2026-09-30",
    }),
  );
});
