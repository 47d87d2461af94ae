import { getSeller } from "@amrai/core/contract/owner-tax";
import type { Property } from "@amrai/core/contract/property-page";
import { t } from "@amrai/core/translate";
import Share from "lucide-react-native/icons/share-2";
import { useState } from "react";
import { useApiQuery } from "../../api/queries";
import type { StayChoice, StayParams } from "../../navigation/params";
import { useNav, usePageTitle } from "../../navigation/use-nav";
import { PropertyDetails } from "../../shared/property/property-details";
import { ReportButton } from "../../shared/report-button";
import { readChoice, requestOf, slotOf, withSlot } from "../../shared/stay/stay-choice";
import { Heart } from "../../shared/wishlist/heart";
import { IconButton } from "../../ui/button";
import { Section } from "../../ui/section";
import { shareLink } from "../../ui/share";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { useIsWide } from "../../ui/theme";
import { AskOwnerButton } from "./ask-owner";
import { QuoteBill, QuoteProblem } from "./bill";
import { BookingBar, BookingPanel } from "./booking-bar";
import { LatestReviews } from "./latest-reviews";
import { OwnTripNotice, useOwnTrip } from "./own-trip";
import { PhoneLayout, WideLayout } from "./page-layouts";
import { useQuote, useViewCounted } from "./queries";
import { StayPicker, StaySheet } from "./stay-picker";
import { useCheckoutVisit } from "./use-checkout-visit";
import { WithProperty } from "./with-property";

export function PropertyScreen(params: StayParams) {
  return (
    <WithProperty id={params.id} title={t("Farmhouse")} width="wide">
      {(property) => <PropertyPage {...{ property, params }} />}
    </WithProperty>
  );
}

function PropertyPage({ property, params }: { property: Property; params: StayParams }) {
  usePageTitle(property.name);
  useViewCounted(property.id);
  const nav = useNav();
  const isWide = useIsWide();
  const [isChoosing, setChoosing] = useState(false);
  const choice = readChoice(property, params);
  const request = requestOf(choice);
  const quote = useQuote(property.id, request);
  const ownTrip = useOwnTrip(property.id, request, quote);
  const openCheckout = useCheckoutVisit();
  const picker = { property, choice, onChange: nav.setParams };

  const onChoose = () => setChoosing(true);
  const onLeave = () => setChoosing(false);
  function onChooseSlot(slotId: string) {
    nav.setParams(withSlot(property, choice, slotId));
    onChoose();
  }
  function onBook() {
    onLeave();
    openCheckout({ ...params, ...choice });
  }

  const booking = { property, choice, quote, ownTrip, onBook, onLeave };
  const [Layout, Booking] = isWide ? [WideLayout, BookingPanel] : [PhoneLayout, BookingBar];
  return (
    <Layout
      property={property}
      actions={<Actions {...picker} />}
      booking={<Booking {...booking} onChoose={onChoose} />}
    >
      <PropertyDetails
        property={property}
        slot={slotOf(property, choice)}
        refundSteps={quote.data?.refundSteps}
        onChooseSlot={onChooseSlot}
        contact={<AskOwnerButton {...{ property, choice }} />}
        footer={
          <Stack gap={2}>
            <Seller id={property.id} />
            <ReportButton propertyId={property.id} />
          </Stack>
        }
      >
        <Section title={t("Dates and guests")}>
          <StayPicker {...picker} />
          {ownTrip && !isWide && <OwnTripNotice trip={ownTrip} />}
        </Section>
        {request && !ownTrip && !isWide && (
          <Section title={t("Price details")}>
            <QuoteBill quote={quote} />
            <QuoteProblem quote={quote} />
          </Section>
        )}
        <LatestReviews property={property} />
      </PropertyDetails>
      <StaySheet
        {...picker}
        open={isChoosing}
        onClose={onLeave}
        footer={<BookingBar {...booking} />}
      />
    </Layout>
  );
}

function Actions({ property, choice }: { property: Property; choice: StayChoice }) {
  const { id, name, town } = property;
  function share() {
    const chosen = Object.entries(requestOf(choice) ?? {}).filter(([, value]) => value);
    const query = chosen.map((pair) => pair.join("=")).join("&");
    return shareLink({ message: `${name}, ${town}`, path: `/stays/${id}${query && `?${query}`}` });
  }
  return (
    <>
      <IconButton variant="floating" icon={Share} label={t("Share|an action")} onPress={share} />
      <Heart propertyId={id} name={name} />
    </>
  );
}

function Seller({ id }: { id: string }) {
  const seller = useApiQuery(getSeller, { params: { id } }).data?.seller;
  return (
    seller && (
      <Text selectable variant="small" color="muted">
        {t("Sold by {name}, GSTIN {gstin}", { name: seller.name, gstin: seller.gstin })}
      </Text>
    )
  );
}
