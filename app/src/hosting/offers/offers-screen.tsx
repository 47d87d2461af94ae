import { listOpenOffers } from "@amrai/core/contract/offers";
import type { Offer } from "@amrai/core/contract/offers";
import { formatRupees } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import Link from "lucide-react-native/icons/link";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useApiQuery } from "../../api/queries";
import { useNav } from "../../navigation/use-nav";
import { OfferCard } from "../../shared/offers/offer-card";
import { describeDates } from "../../shared/stay/describe-stay";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { QueryView } from "../../ui/query-view";
import { Screen } from "../../ui/screen";
import { copyText, shareOnWhatsApp, webAddress } from "../../ui/share";

export function OffersScreen({ id }: { id: string }) {
  const nav = useNav();
  const query = useApiQuery(listOpenOffers, { params: { id } });
  // A link that was just made has yet to be sent, and that is then the main action.
  const variant = query.data?.items[0]?.guestName === null ? "secondary" : "primary";
  return (
    <Screen
      title={t("Offers")}
      width="narrow"
      onRefresh={query.refetch}
      footer={
        <Button
          variant={variant}
          label={t("Make an offer")}
          onPress={() => nav.go("MakeOffer", { id })}
        />
      }
    >
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              drawing="money"
              title={t("Agreed a price on WhatsApp?")}
              message={t(
                "Make an offer at your own price and send its link. The guest pays, and it is booked.",
              )}
            />
          ) : (
            items.map(({ guestName, ...offer }, index) => (
              <OfferCard
                key={offer.id}
                offer={offer}
                reader="owner"
                title={guestName ? t("For {name}", { name: guestName }) : t("By link")}
              >
                {guestName === null && <Sharing offer={offer} isNewest={index === 0} />}
              </OfferCard>
            ))
          )
        }
      </QueryView>
    </Screen>
  );
}

function Sharing({ offer, isNewest }: { offer: Offer; isNewest: boolean }) {
  const path = `/offers/${offer.token}`;
  const message = t("Here is my offer for {dates}: {amount} in all. You can book it here.", {
    dates: describeDates(offer),
    amount: formatRupees(offer.total),
  });
  return (
    <>
      <Button
        variant={isNewest ? "primary" : "soft"}
        icon={MessageCircle}
        label={t("Send on WhatsApp")}
        onPress={() => shareOnWhatsApp({ message, path })}
      />
      <Button
        small
        variant="secondary"
        icon={Link}
        label={t("Copy the link")}
        onPress={() => copyText(webAddress(path), t("Link copied"))}
      />
    </>
  );
}
