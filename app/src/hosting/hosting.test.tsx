import { acceptRequest, cancelAsOwner, rejectRequest } from "@amrai/core/contract/booking-answers";
import * as hosting from "@amrai/core/contract/earnings";
import { getKyc } from "@amrai/core/contract/kyc";
import { listOwnListings } from "@amrai/core/contract/listings";
import * as desk from "@amrai/core/contract/staff";
import { staffActions } from "@amrai/core/contract/staff-actions";
import { getTeam, withdrawInvitation } from "@amrai/core/contract/teams";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { renderScreen } from "../../test/render-screen";
import { refusal, reply } from "../../test/stand-in-api";
import { useToast } from "../device/toast";

const pageOf = (...items: any[]) => ({ items, nextCursor: null });
const nothing = { thisMonth: 0, allTime: 0 };
const booking: any = {
  id: "stay",
  reference: "K7M2P9QRS",
  propertyName: "Mango Grove Farm",
  guestName: "Dev Malhotra",
  cover: null,
  status: "requested",
  policy: "moderate",
  checkIn: "2027-02-11",
  checkOut: "2027-02-14",
  startsAt: "2027-02-11T06:30:00.000Z",
  endsAt: "2027-02-14T04:30:00.000Z",
  createdAt: "2027-01-04T06:30:00.000Z",
  guests: 10,
  note: null,
  contactPhone: null,
  phoneConfirmed: true,
  total: 34_650_00,
  ownerPayout: 29_700_00,
  lines: [],
  earningLines: [],
  timeline: [],
  actions: ["accept", "reject"],
};

it("tells a new owner the first step", async () => {
  await renderScreen("/host", {
    replies: [reply(listOwnListings, pageOf()), reply(getKyc, { kyc: null })],
  });
  expect(await screen.findByRole("button", { name: "Start KYC" })).toBeOnTheScreen();
});

it("charts an owner's earnings", async () => {
  const dashboard: any = {
    earnings: { thisMonth: 0, allTime: 1_20_000_00 },
    months: [{ month: "2026-12-01", amount: 1_20_000_00 }],
    ...{ cancellations: nothing, ownBookings: nothing, upcoming: 0, pendingPayouts: 0, debt: 0 },
    stalledCalendars: [{ id: "s", name: "Airbnb", propertyId: "grove", propertyName: "Mango" }],
  };
  const listings = pageOf({ id: "grove", name: "Mango Grove Farm", status: "approved" });
  await renderScreen("/host", {
    replies: [
      reply(listOwnListings, listings),
      reply(getKyc, { kyc: null }),
      reply(hosting.getDashboard, dashboard),
    ],
  });
  expect(
    await screen.findByLabelText("Earnings by month: December 2026 ₹1,20,000.00"),
  ).toBeOnTheScreen();
  expect(screen.getByText("Airbnb has stopped syncing")).toBeOnTheScreen();
});

it("warns before accepting a request that clashes with another calendar", async () => {
  await renderScreen("/host/requests", {
    replies: [
      reply(hosting.listRequests, pageOf(booking)),
      refusal(acceptRequest, 409, { code: "calendar_clash" }),
    ],
  });
  await fireEventAsync.press(await screen.findByRole("button", { name: "Accept" }));
  expect(await screen.findByRole("button", { name: "Accept anyway" })).toBeOnTheScreen();
});

it("keeps an accepted request in its place, so that a second tap can't reach the next", async () => {
  let waiting = [booking, { ...booking, id: "next", guestName: "Riya Sen" }];
  await renderScreen("/host/requests", {
    replies: [
      reply(hosting.listRequests, () => pageOf(...waiting)),
      reply(acceptRequest, () => {
        waiting = [waiting[1], { ...booking, id: "newest", guestName: "Om Puri" }];
        return { id: booking.id, status: "confirmed" as const };
      }),
    ],
  });
  await fireEventAsync.press((await screen.findAllByRole("button", { name: "Accept" }))[0]!);
  await screen.findByText("Om Puri");

  const shown = screen.getAllByText(/^(Accepted|Accept|Dev Malhotra|Riya Sen)$/);
  expect(shown.map(({ props }) => props.children)).toEqual([
    ...["Accepted", "Dev Malhotra"],
    ...["Riya Sen", "Accept", "Accept"],
  ]);
});

it("leaves no Accept for a second tap while the list is still reloading", async () => {
  const loading = jest
    .fn()
    .mockReturnValueOnce(pageOf(booking))
    .mockReturnValue(new Promise(() => {}));
  await renderScreen("/host/requests", {
    replies: [
      reply(hosting.listRequests, loading),
      reply(acceptRequest, { id: booking.id, status: "confirmed" }),
    ],
  });
  await fireEventAsync.press(await screen.findByRole("button", { name: "Accept" }));
  expect(await screen.findByText("Accepted")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Accept" })).toBeNull();
});

it("doesn't take an owner whose listing is back in review for a newcomer", async () => {
  const listing = {
    id: "grove",
    name: "Mango Grove Farm",
    status: "in_review",
    approvedBefore: true,
  };
  await renderScreen("/host", {
    replies: [
      reply(listOwnListings, pageOf(listing)),
      reply(getKyc, { kyc: { status: "verified" } as any }),
      refusal(hosting.getDashboard, 503),
    ],
  });
  await screen.findByRole("button", { name: "Try again" });
  expect(screen.queryByText("Step 3 of 3")).toBeNull();
});

it.each(["/host/requests", "/host/bookings/stay"])(
  "%s offers a suspended listing only Reject",
  async (path) => {
    const request = { ...booking, listingSuspended: true, actions: ["reject"] };
    await renderScreen(path, {
      replies: [
        reply(hosting.listRequests, pageOf(request)),
        reply(hosting.getHostBooking, request),
      ],
    });
    await screen.findByRole("button", { name: "Reject" });
    expect(screen.getByText(/this listing is suspended/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Accept" })).toBeNull();
  },
);

it("shows a request's clash before the owner answers", async () => {
  await renderScreen("/host/requests", {
    replies: [reply(hosting.listRequests, pageOf({ ...booking, takenElsewhere: true }))],
  });
  expect(await screen.findByText("These dates are taken elsewhere")).toBeOnTheScreen();
});

it.each([
  ["pending", "Refund pending"],
  ["failed", "Refund delayed"],
])("doesn't tell an owner that a %s refund is done", async (refundStatus, words) => {
  const rejected = { ...booking, actions: [], refundAmount: booking.total, refundStatus };
  await renderScreen("/host/bookings/stay", { replies: [reply(hosting.getHostBooking, rejected)] });
  expect(await screen.findByText(words, { exact: false })).toBeOnTheScreen();
  expect(screen.queryByText(/refunded/i)).toBeNull();
});

it.each([
  ["Reject", "Reject request", "Request rejected. We're refunding the guest"],
  ["Cancel this booking", "Cancel and refund", "Booking cancelled. We're refunding the guest"],
])("says after %s that the refund is still on its way", async (action, confirmation, text) => {
  await renderScreen("/host/bookings/stay", {
    replies: [
      reply(hosting.getHostBooking, { ...booking, actions: ["reject", "ownerCancel"] }),
      reply(rejectRequest, { id: booking.id, status: "rejected" }),
      reply(cancelAsOwner, { id: booking.id, status: "cancelled_by_owner" }),
    ],
  });
  await fireEventAsync.press(await screen.findByText(action));
  await fireEventAsync.changeText(screen.getByLabelText("Reason"), "The well has run dry");
  await fireEventAsync.press(screen.getByText(confirmation));
  await waitFor(() => expect(useToast.getState().latest).toEqual({ kind: "success", text }));
});

it("doesn't tell an owner that a guest who paid an advance gets the total back", async () => {
  const partPaid = { ...booking, status: "confirmed", paid: 8_663_00, actions: ["ownerCancel"] };
  await renderScreen("/host/bookings/stay", { replies: [reply(hosting.getHostBooking, partPaid)] });
  await fireEventAsync.press(await screen.findByRole("button", { name: "Cancel this booking" }));
  expect(screen.getByText(/you earn nothing from it/)).not.toHaveTextContent(/34,650/);
});

it("asks before withdrawing an invitation, so that a second tap can't reach the next", async () => {
  const invitations = [{ id: "link", role: "caretaker" as const, expiresAt: booking.endsAt }];
  const { requests } = await renderScreen("/host/listings/grove/team", {
    replies: [reply(getTeam, { propertyName: "Mango Grove Farm", members: [], invitations })],
  });
  await fireEventAsync.press(await screen.findByRole("button", { name: "Withdraw" }));
  expect(screen.getByRole("button", { name: "Yes, withdraw it" })).toBeOnTheScreen();
  expect(requests.map(({ route }) => route)).not.toContain(withdrawInvitation);
});

it("dates a completed stay by its check-out", async () => {
  const timeline = [{ move: "complete", status: "completed", at: "2027-02-14T18:30:00.000Z" }];
  await renderScreen("/host/bookings/stay", {
    replies: [reply(hosting.getHostBooking, { ...booking, timeline })],
  });
  expect(await screen.findByText(/^Sun.14.Feb,.10.am$/)).toBeOnTheScreen();
});

const person = { name: "Dev Malhotra", email: null, phone: null };
const bookingCase = {
  ...booking,
  guest: person,
  owner: person,
  payments: [],
  refunds: [],
  disputes: [],
  decisions: [],
  ledger: [],
  log: [],
};
const emptied = { status: "paid", amount: 0, attempts: [], details: [], actions: [] };
const trouble = {
  id: "job",
  kind: "job",
  title: "Amrai gave up sending an email",
  subject: null,
  details: [],
  amount: null,
  since: booking.startsAt,
  actions: [],
};

const logged = {
  id: "entry",
  action: "Hid a review",
  staffName: "Ravi Menon",
  reason: null,
  details: [],
  concerning: [],
  createdAt: booking.startsAt,
};
const suspended = {
  id: "grove",
  name: "Mango Grove Farm",
  status: "suspended",
  suspensionReason: "It is unsafe",
  actions: [{ name: "liftSuspension", id: "grove" }],
};

it("tells staff that a colleague was first, though the card has gone", async () => {
  const waiting = pageOf({ ...trouble, actions: [{ name: "retryJob", id: "job" }] });
  const message = "A colleague has dropped it.";
  await renderScreen("/staff", {
    replies: [reply(desk.listAttention, waiting), refusal(staffActions.retryJob, 409, { message })],
    user: { roles: ["reviewer"] },
  });
  await fireEventAsync.press(await screen.findByRole("button", { name: "Run again" }));
  await fireEventAsync.changeText(screen.getByLabelText("Reason"), "Mail is back");
  waiting.items = [];
  await fireEventAsync.press(screen.getByRole("button", { name: "Run it now" }));
  await screen.findByText("Nothing needs attention");
  expect(useToast.getState().latest).toEqual({ kind: "error", text: message });
});

it.each([true, false])("offers a refund unless the case is one's own: %s", async (isOwnCase) => {
  const answer = reply(desk.getBookingCase, { ...bookingCase, refundable: 100_00, isOwnCase });
  await renderScreen("/staff?open=stay", { replies: [answer], user: { roles: ["reviewer"] } });
  await screen.findByText(isOwnCase ? desk.ownCaseMessage : "Guest");
  expect(screen.queryAllByText("Refund the guest")).toHaveLength(isOwnCase ? 0 : 1);
});

it.each([
  [
    "/host/bookings?tab=past",
    "Payout scheduled",
    reply(hosting.listHostBookings, pageOf({ ...booking, payoutStatus: "scheduled" })),
  ],
  ["/host/bookings/stay", "Phone confirmed", reply(hosting.getHostBooking, booking)],
  ["/staff?part=log", "Hid a review", reply(desk.listStaffLog, pageOf(logged))],
  [
    "/staff?part=search&tab=listings",
    "Lift suspension",
    reply(desk.findListings, pageOf(suspended)),
  ],
  ["/staff", trouble.title, reply(desk.listAttention, pageOf(trouble))],

  [
    "/staff?open=refunded",
    "No payout to send",
    reply(desk.getBookingCase, { ...bookingCase, payout: emptied }),
  ],
])("draws %s", async (path, text, answer) => {
  await renderScreen(path, { replies: [answer], user: { roles: ["reviewer"] } });
  expect(await screen.findByText(text)).toBeOnTheScreen();
});
