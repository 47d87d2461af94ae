import { getOffer } from "@amrai/core/contract/offers";
import { t, translated } from "@amrai/core/translate";
import { useApiQuery } from "../../api/queries";
import { useNav } from "../../navigation/use-nav";
import { checkoutOf, OfferCard } from "../../shared/offers/offer-card";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { EmptyState } from "../../ui/empty-state";
import { ListRow } from "../../ui/list-row";
import { Photo } from "../../ui/photo";
import { QueryScreen } from "../../ui/query-screen";
import { Screen } from "../../ui/screen";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";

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
      {(offer) => {
        const isOpen = offer.status === "open";
        const seePlace = () => nav.go("Property", { id: offer.propertyId });
        const footer = isOpen ? (
          <Button
            label={t("Book this offer")}
            onPress={() => nav.go("Checkout", checkoutOf(offer))}
          />
        ) : (
          <Button label={t("See the farmhouse")} onPress={seePlace} />
        );
        return (
          <Screen {...frame} footer={footer}>
            <Stack gap={3}>
              <Card gap={0} padding={0} onPress={seePlace}>
                <Photo photo={offer.cover} size="card" style={{ aspectRatio: 3 / 2 }} />
                <Stack style={{ paddingHorizontal: space(4), paddingVertical: space(1) }}>
                  <ListRow title={offer.propertyName} subtitle={offer.town} />
                </Stack>
              </Card>
              <OfferCard offer={offer} title={t("The owner's offer")} />
              <Text variant="small" color="muted">
                {isOpen
                  ? t(
                      "The dates aren't held until you book. Your booking is confirmed as soon as you pay.",
                    )
                  : t("This offer can no longer be booked. You can ask the owner for a new one.")}
              </Text>
            </Stack>
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
