import type { PropertyCard as Found, Search } from "@amrai/core/contract/search";
import type { SavedProperty } from "@amrai/core/contract/wishlist";
import { daysBetween } from "@amrai/core/dates";
import { propertyTypeNames } from "@amrai/core/listing";
import { formatRupees } from "@amrai/core/money";
import { counted } from "@amrai/core/wording";
import { formatDay, formatDays } from "../../ui/dates";
import { Row, Stack } from "../../ui/stack";
import { Rating } from "../../ui/stars";
import { Text } from "../../ui/text";

export type Shown = Omit<SavedProperty, "onSale"> & Partial<SavedProperty & Found>;

interface FactsProps {
  property: Shown;
  search?: Search;
}

export function CardFacts({ property, search }: FactsProps) {
  const { name, town, state, distance, ratingAvg, ratingCount } = property;
  return (
    <Stack gap={1}>
      <Stack>
        <Row gap={3}>
          <Text flex variant="strong" numberOfLines={1}>
            {name}
          </Text>
          <Rating average={ratingAvg} count={ratingCount} />
        </Row>
        <Text variant="small" color="muted" numberOfLines={1}>
          {distance && distance.from !== town
            ? `${town} · ${distance.km} km from ${distance.from}`
            : `${town}, ${state}`}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          {whatIsOffered(property, search).join(" · ")}
        </Text>
      </Stack>
      <Price {...{ property, search }} />
    </Stack>
  );
}

/** Names the slot and the dates where the search left them open. */
function whatIsOffered({ type, bedrooms, maxGuests, stay }: Shown, search?: Search) {
  const room = `up to ${counted(maxGuests, "guest")}`;
  if (stay?.slotName) return [stay.slotName, formatDay(stay.checkIn), room];
  if (stay && search?.weekendsIn) return [formatDays(stay.checkIn, stay.checkOut), room];
  return [propertyTypeNames[type], counted(bedrooms, "bedroom"), room];
}

function Price({ property: { stay, fromPrice }, search }: FactsProps) {
  if (!stay) {
    return (
      <Text variant="small">
        From <Text variant="strong">{formatRupees(fromPrice)}</Text>{" "}
        {search?.kind === "day" ? "a slot" : "a night"}
      </Text>
    );
  }
  const nights = stay.slotId ? 0 : daysBetween(stay.checkIn, stay.checkOut);
  const shares = [
    nights > 1 && `${formatRupees(stay.perNight)} a night`,
    stay.perHead < stay.total && `${formatRupees(stay.perHead)} a head`,
  ].filter(Boolean);
  return (
    <Stack>
      <Text variant="small">
        <Text variant="strong">{formatRupees(stay.total)}</Text>{" "}
        {nights > 0 ? `for ${counted(nights, "night")}` : "total"}, fees included
      </Text>
      {shares.length > 0 && (
        <Text variant="small" color="muted">
          {shares.join(" · ")}
        </Text>
      )}
    </Stack>
  );
}
