import { maskContacts } from "@amrai/core/mask-contacts";

type Worded = readonly { name: string; description?: string }[];

/** A listing's terms as guests get them, since no reviewer reads the words of a slot or an add-on. */
export const withoutContacts = <Terms extends Record<"slots" | "addOns", Worded>>(
  terms: Terms,
): Terms => ({
  ...terms,
  slots: masked(terms.slots),
  addOns: masked(terms.addOns),
});

const masked = (items: Worded) =>
  items.map((item) => ({
    ...item,
    name: maskContacts(item.name),
    ...(item.description && { description: maskContacts(item.description) }),
  }));

/** A review as the public reads it. */
export const reviewWithoutContacts = <
  Review extends { guestName: string; text: string; reply: string | null },
>(
  review: Review,
) => ({
  ...review,
  guestName: maskContacts(review.guestName),
  text: maskContacts(review.text),
  reply: review.reply && maskContacts(review.reply),
});
