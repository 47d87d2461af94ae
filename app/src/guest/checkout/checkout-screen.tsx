import type { Property } from "@amrai/core/contract/property-page";
import { stateName } from "@amrai/core/states";
import { suits } from "@amrai/core/stay";
import { t } from "@amrai/core/translate";
import Tag from "lucide-react-native/icons/tag";
import { useState } from "react";
import type { StayChoice, StayParams } from "../../navigation/params";
import { useNav } from "../../navigation/use-nav";
import { DepositCard } from "../../shared/deposit/deposit-card";
import { PlaceSummary } from "../../shared/property/place-summary";
import { AddOnChoices } from "../../shared/stay/add-on-choices";
import { BestRefund, CancellationPolicy } from "../../shared/stay/cancellation-policy";
import type { RefundSteps } from "../../shared/stay/cancellation-policy";
import { heldFor } from "../../shared/stay/describe-stay";
import { readChoice, requestOf, slotOf } from "../../shared/stay/stay-choice";
import { AsideCard } from "../../ui/aside";
import { BelowFold } from "../../ui/below-fold";
import { Button } from "../../ui/button";
import { Countdown } from "../../ui/countdown";
import { Divided } from "../../ui/divider";
import { Fold } from "../../ui/fold";
import { ListRow } from "../../ui/list-row";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { Row, Stack } from "../../ui/stack";
import { Rating } from "../../ui/stars";
import { useIsWide } from "../../ui/theme";
import { QuoteBill } from "../property/bill";
import { StaySheet } from "../property/stay-picker";
import { StayRows } from "../property/stay-rows";
import { useChoiceKeptForBack } from "../property/use-checkout-visit";
import { WithProperty } from "../property/with-property";
import { BillingSheet, BillingSummary } from "./billing";
import { ContactFields, OccasionChoice, RulesToAccept } from "./checkout-fields";
import { PayButton } from "./pay-button";
import { PaymentPlan } from "./payment-plan";
import { useFreshCalendars } from "./queries";
import { useCheckout } from "./use-checkout";

export function CheckoutScreen(params: StayParams) {
  useChoiceKeptForBack(params);
  useFreshCalendars(params.id);
  return (
    <WithProperty id={params.id} title={t("Confirm and pay")} width="wide">
      {(property) => <Checkout {...{ property, params }} />}
    </WithProperty>
  );
}

function Checkout({ property, params }: { property: Property; params: StayParams }) {
  const { addOnPhotos, partyRules, rules } = property;
  const nav = useNav();
  const isWide = useIsWide();
  const [isChanging, setChanging] = useState(false);
  const { offer } = params;
  const choice = readChoice(property, params);
  const dates = requestOf(choice);
  const addOns = property.addOns.filter((addOn) => suits(addOn, slotOf(property, choice)));
  const addOnIds = addOns.map(({ id }) => id).filter((id) => params.addOns?.includes(id));
  const checkout = useCheckout(property, dates && { ...dates, addOnIds, offer }, params);
  const { form, quote, billing, advance, hold } = checkout;
  const refundSteps = (advance ?? quote.data)?.refundSteps;

  // Other dates are no longer the owner's offer.
  function changeStay() {
    if (offer) nav.setParams({ offer: undefined });
    setChanging(true);
  }
  const included = offer ? addOns.filter(({ id }) => addOnIds.includes(id)) : undefined;

  const payButton = <PayButton checkout={checkout} onChangeStay={changeStay} />;
  const bill = dates && (quote.data ?? !quote.error) && (
    <Section title={t("Price details")}>
      <QuoteBill quote={quote} />
      <DepositCard record={{ deposit: partyRules?.deposit }} />
    </Section>
  );
  return (
    <Screen
      title={property.instantBook || offer ? t("Confirm and pay") : t("Request and pay")}
      width={isWide ? "wide" : "readable"}
      top={hold?.expiresAt && <Countdown until={hold.expiresAt} describe={heldFor} />}
      footer={!isWide && payButton}
    >
      <Row gap={16} align="flex-start">
        <Divided flex gap={5}>
          <YourStay
            {...{ property, choice, included, isChanging, setChanging }}
            refundSteps={refundSteps}
          />
          {addOns.length > 0 && !offer && (
            <Fold
              title={t("Add-ons")}
              gist={addOns.map(({ name }) => name).join(", ")}
              startsOpen={addOnIds.length > 0}
            >
              <AddOnChoices
                {...{ addOns, addOnPhotos }}
                chosen={addOnIds}
                onChange={(ids) => nav.setParams({ addOns: ids.join() || undefined })}
              />
            </Fold>
          )}
          {!isWide && bill}
          {quote.data?.advance && (
            <PaymentPlan
              total={quote.data.total}
              advance={quote.data.advance}
              isChosen={advance !== undefined}
              onChange={(isChosen) => nav.setParams({ payNow: isChosen ? "advance" : undefined })}
            />
          )}
          <BelowFold>
            <Divided gap={5}>
              <ContactFields form={form} hostName={property.hostName} />
              {billing && <BillingSummary billing={billing} />}
              {partyRules?.occasions[0] && (
                <OccasionChoice form={form} welcome={partyRules.occasions} />
              )}
              {(rules !== "" || partyRules) && <RulesToAccept {...{ form, property, choice }} />}
              <CancellationPolicy policy={(quote.data ?? property).policy} steps={refundSteps} />
            </Divided>
          </BelowFold>
        </Divided>
        {isWide && (
          <AsideCard>
            {bill}
            {payButton}
          </AsideCard>
        )}
      </Row>
      {billing?.isEditing && <BillingSheet billing={billing} />}
    </Screen>
  );
}

interface YourStayProps {
  property: Property;
  choice: StayChoice;
  refundSteps?: RefundSteps;
  /** Given for an offer, whose stay is fixed: the add-ons that come with it. */
  included?: Property["addOns"];
  isChanging: boolean;
  setChanging: (isChanging: boolean) => void;
}

function YourStay(props: YourStayProps) {
  const { property, choice, refundSteps, included, isChanging, setChanging } = props;
  const nav = useNav();
  const close = () => setChanging(false);
  const { photos, name, town, state } = property;
  return (
    <Stack gap={3}>
      <PlaceSummary photo={photos[0]} name={name} detail={`${town}, ${stateName(state)}`}>
        <Rating average={property.ratingAvg} count={property.ratingCount} />
      </PlaceSummary>
      <Stack>
        <StayRows
          {...{ property, choice }}
          onPress={included ? undefined : () => setChanging(true)}
        />
        {included && (
          <ListRow
            icon={Tag}
            title={t("At {name}'s offered price", { name: property.hostName })}
            subtitle={included.map(({ name }) => name).join(", ") || undefined}
          />
        )}
        {refundSteps && <BestRefund steps={refundSteps} />}
      </Stack>
      <StaySheet
        {...{ property, choice }}
        open={isChanging}
        onChange={nav.setParams}
        onClose={close}
        footer={<Button label={t("Done")} disabled={!requestOf(choice)} onPress={close} />}
      />
    </Stack>
  );
}
