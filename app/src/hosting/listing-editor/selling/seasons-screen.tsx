import { maxSeasons, season } from "@amrai/core/contract/calendar";
import type { Listing } from "@amrai/core/contract/listings";
import { formatRupees } from "@amrai/core/money";
import type { Season } from "@amrai/core/seasons";
import { t, translated } from "@amrai/core/translate";
import { serverToday } from "../../../api/server-clock";
import { nightsLabel } from "../../../ui/dates";
import { ItemListScreen } from "../item-list";
import type { ItemKind } from "../item-list";
import { SeasonFields } from "./season-fields";

const kind: ItemKind<Season> = translated(() => ({
  title: t("Seasons"),
  code: "season",
  words: {
    none: t("No seasons yet"),
    add: t("New season"),
    edit: t("Edit season"),
    remove: t("Remove this season"),
    askToRemove: t("Remove this season?"),
  },
  drawing: "calendar",
  explanation: t(
    "Price or close your nights and slots together, and ask for a longer stay. Bookings already made stand.",
  ),
  afterRemoval: t("Its dates go back to your usual prices and rules."),
  most: maxSeasons,
  blank: { minNights: 1, closed: false },
  suggestions: [
    { name: t("Diwali"), minNights: 2 },
    { name: t("New Year"), minNights: 2 },
    { name: t("Summer holidays") },
    { name: t("Monsoon break"), closed: true },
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
}));

export const SeasonsScreen = ({ id }: { id: string }) => <ItemListScreen {...{ id, kind }} />;

function describe(item: Season, listing: Listing) {
  const { price, weekendPrice, minNights, closed } = item;
  const nights = closed
    ? [t("Nights closed")]
    : [
        price && t("{amount} a night", { amount: formatRupees(price) }),
        weekendPrice && t("{amount} at weekends", { amount: formatRupees(weekendPrice) }),
        minNights > 1 && t("At least {count} nights", { count: minNights }),
      ];
  const slots = listing.slots.map(({ id, name }) => {
    const terms = item.slots.find((slot) => slot.id === id);
    if (terms?.closed ?? closed) return t("{name} closed", { name });
    return terms?.price && `${name} ${formatRupees(terms.price)}`;
  });
  const dates = [nightsLabel(item), item.to < serverToday() && t("Ended")];
  return [dates, nights, slots]
    .map((parts) => parts.filter(Boolean).join(" · "))
    .filter(Boolean)
    .join("\n");
}
