import { getOfferQuote, makeOffer } from "@amrai/core/contract/offers";
import { getAvailability, getProperty } from "@amrai/core/contract/property-page";
import type { Availability, Property } from "@amrai/core/contract/property-page";
import { offerHours } from "@amrai/core/own-price";
import { t } from "@amrai/core/translate";
import { messageOf } from "../../api/api-error";
import { useApiMutation, useApiQuery } from "../../api/queries";
import type { ScreenParams } from "../../navigation/params";
import { useNav } from "../../navigation/use-nav";
import { addOnsFor, ChangePickers } from "../../shared/changes/change-pickers";
import type { WantedStay } from "../../shared/changes/change-pickers";
import { OwnPriceField } from "../../shared/offers/own-price-field";
import { readChoice, requestOf } from "../../shared/stay/stay-choice";
import { AmountLine } from "../../ui/amount-lines";
import { Button } from "../../ui/button";
import { Notice } from "../../ui/notice";
import { QueryScreen } from "../../ui/query-screen";
import { Screen } from "../../ui/screen";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";

type Params = ScreenParams["MakeOffer"];

const title = () => t("Make an offer");

export function MakeOfferScreen(params: Params) {
  const input = { params: { id: params.id } };
  const [listing, calendar] = [
    useApiQuery(getProperty, input),
    useApiQuery(getAvailability, input),
  ];
  return (
    <QueryScreen title={title()} query={listing}>
      {(property) => (
        <QueryScreen title={title()} query={calendar}>
          {(availability) => <OfferForm {...{ property, availability, params }} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

function OfferForm(props: { property: Property; availability: Availability; params: Params }) {
  const { property, availability, params } = props;
  const { id, threadId, price } = params;
  const nav = useNav();
  const options = { terms: { ...property, stayRules: null }, availability, canOnlyAdd: false };
  const dates = readChoice(property, params);
  const addOnIds = addOnsFor(options, dates)
    .map((addOn) => addOn.id)
    .filter((each) => params.addOns?.includes(each));
  const onChange = ({ addOnIds: chosen = addOnIds, ...rest }: Partial<WantedStay>) =>
    nav.setParams({ ...rest, addOns: chosen.join() || undefined });

  const stay = requestOf(dates);
  const asked = useApiQuery(
    getOfferQuote,
    stay ? { params: { id }, query: { ...stay, addOnIds, price } } : null,
    { keepPrevious: stay !== undefined, gcTime: 0 },
  );
  const quote = asked.error ? undefined : asked.data;
  const making = useApiMutation(makeOffer, {
    onSuccess: () =>
      threadId ? nav.backTo("Thread", { id: threadId }) : nav.backTo("Offers", { id }),
  });
  function send() {
    if (!stay || !quote) return;
    const body = { ...stay, addOnIds, price: quote.price, threadId };
    making.mutate({ params: { id }, body }, { onError: undefined });
  }
  const problem = asked.error?.fields.price ? null : (asked.error ?? making.error);
  const footer = (
    <>
      {problem && <Notice tone="danger" message={messageOf(problem)} />}
      {quote && (
        <Stack gap={0.5} aria-live="polite">
          <AmountLine label={t("The guest pays, with our fee")} amount={quote.total} />
          {quote.transfer !== undefined && (
            <AmountLine strong color="primary" label={t("You get")} amount={quote.transfer} />
          )}
        </Stack>
      )}
      <Button
        label={threadId ? t("Send the offer") : t("Make the link")}
        disabled={!quote}
        busy={making.isPending || asked.isPlaceholderData}
        onPress={send}
      />
      <Text variant="caption" weight="regular" color="muted" align="center">
        {t("It lasts up to {hours} hours, and holds no dates", { hours: offerHours })}
      </Text>
    </>
  );
  return (
    <Screen title={title()} subtitle={property.name} footer={footer}>
      <ChangePickers options={options} choice={{ ...dates, addOnIds }} onChange={onChange} />
      <OwnPriceField
        listedPrice={quote?.listedPrice}
        error={asked.error?.fields.price}
        initial={price}
        onChange={(typed) => nav.setParams({ price: typed })}
      />
    </Screen>
  );
}
