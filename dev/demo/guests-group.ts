import { randomUUID } from "node:crypto";
import { castVote, createShortlist } from "@amrai/core/contract/shortlists";
import { saveTripPage, sendRsvp } from "@amrai/core/contract/trip-pages";
import type { Story } from "./story";

/** Gives guest@example.com a coming trip with RSVPs, and a shortlist with votes. */
export function planGuestsGroup(story: Story) {
  void story.on(-2, () => gatherTheFamily(story));
  void story.on(-1, () => askFriendsWhere(story));
}

async function gatherTheFamily({ guest, book, place, nights, friday }: Story) {
  const params = await book(guest, place("Mango Grove Farm"), {
    ...nights(friday(9), 2),
    guests: 10,
    visitors: 6,
    occasion: "family_gathering",
    note: "We will reach by 1 pm. My parents need a room on the ground floor.",
  });
  const message = "Cars leave from our place at 11. Bring swimsuits, and someone bring the cards!";
  const { group } = await guest.call(saveTripPage, {
    params,
    body: { message, organiserHeads: 4, splitAmong: "booked", upiId: "asha@example" },
  });
  for (const [name, heads] of Object.entries({ Kiran: 4, "Padma Pinni": 3, Arjun: 0, Swathi: 2 })) {
    await guest.call(sendRsvp, { ...newVisitTo(group?.token ?? ""), body: { name, heads } });
  }
}

async function askFriendsWhere({ guest, place, nights, friday }: Story) {
  const propertyIds = ["Vennela Farms", "Osman Sagar Lake House", "Gulmohar Bagh"].map(
    (name) => place(name).id,
  );
  const { token } = await guest.call(createShortlist, {
    body: { title: "College reunion", ...nights(friday(50), 2), guests: 12, propertyIds },
  });
  for (const [index, name] of ["Nikhil", "Zoya", "Harsha"].entries()) {
    const body = { name, propertyIds: propertyIds.slice(0, 1 + (index % 2)) };
    await guest.call(castVote, { ...newVisitTo(token), body });
  }
}

function newVisitTo(token: string) {
  return { params: { token }, headers: { "friend-key": randomUUID() } };
}
