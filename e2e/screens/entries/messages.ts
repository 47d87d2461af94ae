import { staffThreadRoutes } from "@amrai/core/contract/messages";
import { makeOffer } from "@amrai/core/contract/offers";
import { rupees } from "@amrai/core/money";
import { book, longWeekend } from "../../../test/support/bookings";
import { ask, reportProblem, say, uploadPhoto } from "../../../test/support/messages";
import { signUp } from "../../../test/support/people";
import type { BrowserMarketplace } from "../../support/browser-marketplace";
import { listingAndGuest, stayPath } from "../../support/stays";
import type { World } from "../data/owners";
import { loaded, pressing } from "../view";
import type { Entries } from "../view";

/** These have people of their own, so that no other view gains a badge. */
export async function messageEntries(
  market: BrowserMarketplace,
  { reviewer }: World,
): Promise<Entries> {
  const { owner, property, guest } = await listingAndGuest(market);
  const stay = longWeekend(market, 40);
  const asker = await signUp(market, { name: "Venkatalakshmi Subrahmanyam" });
  const question = await ask(asker, property, "क्या हम अपना रसोइया ला सकते हैं? 98765 43210", stay);
  await say(owner, question, "Yes, the kitchen is yours.");
  const offer = (threadId?: string) =>
    owner.call(makeOffer, {
      params: { id: property.id },
      body: { ...stay, price: rupees(1_20_000), threadId },
    });
  const [{ token }] = [await offer(), await offer(question.id)];

  const booking = await book(market, guest, property, longWeekend(market));
  const booked = await ask(guest, property, "Which gate do we take?");
  await say(owner, booked, "This one.", { photoIds: [await uploadPhoto(owner)] });
  const problem = { id: (await reportProblem(guest, booking)).threadId! };
  await reviewer.call(staffThreadRoutes.send, { params: problem, body: { text: "We are on it." } });

  const asHost = { path: `/messages/${question.id}`, as: owner };
  const offers = `/host/listings/${property.id}/offers`;
  const atDesk = { path: `/staff/problems/${problem.id}`, as: reviewer };
  return {
    Inbox: {
      messages: {
        path: "/inbox",
        as: guest,
        act: (page) => page.getByRole("tab", { name: "Messages" }).click(),
      },
    },
    AskOwner: loaded({ path: stayPath(property, stay, "/ask"), as: asker }),
    Thread: {
      ...loaded({ ...asHost, as: asker }),
      host: asHost,
      menu: { ...asHost, act: pressing("More") },
      booked: { path: `/messages/${booked.id}`, as: guest },
      problem: { path: `/messages/${problem.id}`, as: guest },
    },
    Offer: { ...loaded({ path: `/offers/${token}` }), ended: { path: "/offers/0" } },
    Offers: loaded({ path: offers, as: owner }),
    MakeOffer: loaded({
      path: `${offers}/new?checkIn=${stay.checkIn}&checkOut=${stay.checkOut}`,
      as: owner,
    }),
    TripProblem: { form: { path: `/trips/${booking.id}/problem`, as: guest } },
    BookingProblem: { form: { path: `/host/bookings/${booking.id}/problem`, as: owner } },
    Complaint: { errors: { path: "/complaint", as: guest, act: pressing("Send to Amrai") } },
    StaffThread: { ...loaded(atDesk), decision: { ...atDesk, act: pressing("Decide") } },
    StaffReading: { full: { path: `/staff/threads/${booked.id}`, as: reviewer } },
  };
}
