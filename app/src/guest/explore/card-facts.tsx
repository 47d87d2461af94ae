import type { PropertyCard as Found, Search } from "@amrai/core/contract/search";
import type { SavedProperty } from "@amrai/core/contract/wishlist";
import { daysBetween } from "@amrai/core/dates";
import { formatRupees } from "@amrai/core/money";
import { describeLocation, describeOffer } from "@amrai/core/pages/places";
import { t } from "@amrai/core/translate";
import { formatDay, formatDays } from "../../ui/dates";
import { rich } from "../../ui/rich";
import { Row, Stack } from "../../ui/stack";
import { Rating } from "../../ui/stars";
import { Text } from "../../ui/text";

export type CardProperty = Omit<SavedProperty, "onSale"> & Partial<SavedProperty & Found>;

interface FactsProps {
  property: CardProperty;
  search?: Search;
}

export function CardFacts({ property, search }: FactsProps) {
  const { name, ratingAvg, ratingCount } = property;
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
          {describeLocation(property)}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          {describeOffer(property, stayFound(property, search))}
        </Text>
      </Stack>
      <Price {...{ property, search }} />
    </Stack>
  );
}

/** Names the slot and the dates where the search left them open. */
function stayFound({ stay }: CardProperty, search?: Search) {
  if (stay?.slotName) return [stay.slotName, formatDay(stay.checkIn)];
  return stay && search?.weekendsIn ? [formatDays(stay.checkIn, stay.checkOut)] : undefined;
}

function Price({ property: { stay, fromPrice }, search }: FactsProps) {
  const amount = <Text variant="strong">{formatRupees(stay?.total ?? fromPrice)}</Text>;
  if (!stay) {
    return (
      <Text variant="small">
        {search?.kind === "day"
          ? rich("From {amount} a slot", { amount })
          : rich("From {amount} a night", { amount })}
      </Text>
    );
  }
  const nights = stay.slotId ? 0 : daysBetween(stay.checkIn, stay.checkOut);
  const shares = [
    nights > 1 && t("{amount} a night", { amount: formatRupees(stay.perNight) }),
    stay.perHead < stay.total && t("{amount} a head", { amount: formatRupees(stay.perHead) }),
  ].filter(Boolean);
  return (
    <Stack>
      <Text variant="small">
        {nights > 0
          ? rich("{amount} for {nights, plural, one {# night} other {# nights}}, fees included", {
              amount,
              nights,
            })
          : rich("{amount} total, fees included", { amount })}
      </Text>
      {shares.length > 0 && (
        <Text variant="small" color="muted">
          {shares.join(" · ")}
        </Text>
      )}
    </Stack>
  );
}
