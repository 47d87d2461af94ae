import { maxSeasons, season } from "@amrai/core/contract/calendar";
import type { Listing } from "@amrai/core/contract/listings";
import { formatRupees } from "@amrai/core/money";
import type { Season } from "@amrai/core/seasons";
import { serverToday } from "../../../api/server-clock";
import { nightsLabel } from "../../../ui/dates";
import { ItemListScreen } from "../item-list";
import type { ItemKind } from "../item-list";
import { SeasonFields } from "./season-fields";

const kind: ItemKind<Season> = {
  title: "Seasons",
  noun: "season",
  drawing: "calendar",
  explanation:
    "Price or close your nights and slots together, and ask for a longer stay. Bookings already made stand.",
  afterRemoval: "Its dates go back to your usual prices and rules.",
  most: maxSeasons,
  blank: { minNights: 1, closed: false },
  suggestions: [
    { name: "Diwali", minNights: 2 },
    { name: "New Year", minNights: 2 },
    { name: "Summer holidays" },
    { name: "Monsoon break", closed: true },
  ],
  describe,
  toForm: (item, { slots }) => ({
    ...item,
    slots: slots.map(
      ({ id }) =>
        item.slots?.find((slot) => slot.id === id) ?? { id, closed: item.closed ?? false },
    ),
  }),
  itemsOf: ({ seasons }) => seasons,
  asEdit: (seasons) => ({ seasons }),
  schema: season,
  Fields: SeasonFields,
};

export const SeasonsScreen = ({ id }: { id: string }) => <ItemListScreen {...{ id, kind }} />;

function describe(item: Season, listing: Listing) {
  const { price, weekendPrice, minNights, closed } = item;
  const nights = closed
    ? ["Nights closed"]
    : [
        price && `${formatRupees(price)} a night`,
        weekendPrice && `${formatRupees(weekendPrice)} at weekends`,
        minNights > 1 && `At least ${minNights} nights`,
      ];
  const slots = listing.slots.map(({ id, name }) => {
    const terms = item.slots.find((slot) => slot.id === id);
    if (terms?.closed ?? closed) return `${name} closed`;
    return terms?.price && `${name} ${formatRupees(terms.price)}`;
  });
  const dates = [nightsLabel(item), item.to < serverToday() && "Ended"];
  return [dates, nights, slots]
    .map((parts) => parts.filter(Boolean).join(" · "))
    .filter(Boolean)
    .join("\n");
}
