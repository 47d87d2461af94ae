import { getOffer } from "@amrai/core/contract/offers";
import type { Offer } from "@amrai/core/contract/offers";
import type { ReplyOf } from "@amrai/core/contract/route";
import { t, translated } from "@amrai/core/translate";
import { useApiQuery } from "../../api/queries";
import { useNav } from "../../navigation/use-nav";
import { checkoutOf, OfferCard } from "../../shared/offers/offer-card";
import { PlaceCard } from "../../shared/property/place-summary";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { QueryScreen } from "../../ui/query-screen";
import { Screen } from "../../ui/screen";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";

const frame = translated(() => ({ title: t("Your offer"), width: "narrow" }) as const);

/** Where an offer's link leads. It opens without an account. */
export function OfferScreen({ token }: { token: string }) {
  const nav = useNav();
  const query = useApiQuery(getOffer, { params: { token } });
  if (query.error?.status === 404) {
    return (
      <Screen {...frame}>
        <EmptyState
          drawing="farmhouse"
          title={t("This offer has ended")}
          message={t("Ask the owner for a new link.")}
          action={{ label: t("Explore farmhouses"), onPress: () => nav.go("Explore") }}
        />
      </Screen>
    );
  }
  return (
    <QueryScreen {...frame} query={query}>
      {(offer) => <OfferPage offer={offer} />}
    </QueryScreen>
  );
}

function OfferPage({ offer }: { offer: ReplyOf<typeof getOffer> }) {
  const { propertyId: id, status } = offer;
  const nav = useNav();
  const footer =
    status === "open" ? (
      <Button label={t("Book this offer")} onPress={() => nav.go("Checkout", checkoutOf(offer))} />
    ) : status === "used" ? (
      <Button label={t("See your trips")} onPress={() => nav.go("Trips")} />
    ) : (
      <Button label={t("See the farmhouse")} onPress={() => nav.go("Property", { id })} />
    );
  return (
    <Screen {...frame} footer={footer}>
      <Stack gap={3}>
        <PlaceCard id={id} photo={offer.cover} name={offer.propertyName} detail={offer.town} />
        <OfferCard offer={offer} title={t("The owner's offer")} />
        <Text variant="small" color="muted">
          {explain(offer)}
        </Text>
      </Stack>
    </Screen>
  );
}

function explain({ status }: Offer) {
  if (status === "open") {
    return t("The dates aren't held until you book. Your booking is confirmed as soon as you pay.");
  }
  return status === "used"
    ? t("This offer has been used. If that was you, the booking is in Trips.")
    : t("This offer can no longer be booked. You can ask the owner for a new one.");
}
