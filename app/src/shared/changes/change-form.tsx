import type { Trip } from "@amrai/core/contract/bookings";
import { changeRoutes } from "@amrai/core/contract/changes";
import type { ChangeOptions, ChangeQuote } from "@amrai/core/contract/changes";
import type { RequestOf } from "@amrai/core/contract/route";
import type { Party } from "@amrai/core/lifecycle";
import { formatRupees } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import { hashKey, useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { messageOf } from "../../api/api-error";
import { useOnline } from "../../api/online";
import { refresh, useApiQuery } from "../../api/queries";
import { AmountLine, AmountLines } from "../../ui/amount-lines";
import { AsideCard } from "../../ui/aside";
import { Button } from "../../ui/button";
import { Divided } from "../../ui/divider";
import { Notice } from "../../ui/notice";
import { QueryScreen } from "../../ui/query-screen";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { Sheet } from "../../ui/sheet";
import { Skeleton } from "../../ui/skeleton";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { useIsWide } from "../../ui/theme";
import { OwnPriceField } from "../offers/own-price-field";
import { PlaceSummary } from "../property/place-summary";
import { describeDates, describeParty } from "../stay/describe-stay";
import { requestOf } from "../stay/stay-choice";
import { addAddressLabel, AddressSheet } from "./address-sheet";
import { addOnsFor, ChangePickers } from "./change-pickers";
import type { WantedStay } from "./change-pickers";
import { BeforeAndAfter, ChangeMoney, NewDeadlines } from "./change-summary";

export const changeTitle = () => t("Change booking");

interface ChangeFormProps {
  booking: Trip & { visitors: number };
  side: Party;
  onPropose: (body: RequestOf<typeof changeRoutes.guest.propose>["body"]) => Promise<unknown>;
}

/** Proposes a change, for either side: the pickers, then before and after, money and deadlines. */
export function ChangeForm(props: ChangeFormProps) {
  const params = { id: props.booking.id };
  const options = useApiQuery(changeRoutes[props.side].options, { params });
  return (
    <QueryScreen fresh title={changeTitle()} width="wide" query={options}>
      {(loaded) => <Form {...props} options={loaded} />}
    </QueryScreen>
  );
}

function Form(props: ChangeFormProps & { options: ChangeOptions }) {
  const { booking, side, options } = props;
  const isWide = useIsWide();
  const change = useChange(props);
  const { choice, onChange, quote, isLoading } = change;
  const money = quote ? (
    <WhatChanges {...{ quote, side }} />
  ) : (
    isLoading && <Skeleton height={200} corner="medium" />
  );
  const deadlines = quote && !options.canOnlyAdd && (
    <Section title={t("Cancelling after this change")} hint={t("India time")}>
      <NewDeadlines change={quote} reader={side} />
    </Section>
  );
  const [isAddressing, setAddressing] = useState(false);
  const lacksAddress = side === "guest" && quote?.needsAddress;
  const send = lacksAddress ? (
    <Button label={addAddressLabel()} busy={isLoading} onPress={() => setAddressing(true)} />
  ) : (
    <SendButton {...{ change, side }} />
  );

  // On a phone the new deadlines lie below the fold, and nobody should agree to them unseen.
  const [isReviewing, setReviewing] = useState(false);
  const footer = (
    <Stack gap={2}>
      {quote && <AmountLine strong label={t("New total")} amount={quote.total} />}
      {quote && !lacksAddress && choice.checkIn !== booking.checkIn ? (
        <Button label={t("Review change")} busy={isLoading} onPress={() => setReviewing(true)} />
      ) : (
        !isReviewing && send
      )}
    </Stack>
  );
  return (
    <Screen title={changeTitle()} width={isWide ? "wide" : "readable"} footer={!isWide && footer}>
      <Row gap={16} align="flex-start">
        <Divided flex gap={5}>
          <Stack gap={3}>
            <PlaceSummary
              photo={booking.cover}
              name={booking.propertyName}
              detail={`${describeDates(booking)}\n${describeParty(booking)}`}
            />
            <ChangePickers {...{ options, choice, onChange }} />
          </Stack>
          {side === "owner" && change.isEdited && (
            <OwnPriceField
              listedPrice={quote?.listedPrice}
              error={change.priceError}
              onChange={change.setPrice}
            />
          )}
          {!isWide && money}
          {deadlines}
        </Divided>
        {isWide && (
          <AsideCard>
            {money}
            {send}
          </AsideCard>
        )}
      </Row>
      <Sheet
        title={t("Review change")}
        open={isReviewing}
        onClose={() => setReviewing(false)}
        footer={send}
      >
        <Divided gap={5}>
          {money}
          {deadlines}
        </Divided>
      </Sheet>
      {isAddressing && <AddressSheet bookingId={booking.id} onClose={() => setAddressing(false)} />}
    </Screen>
  );
}

function useChange(props: ChangeFormProps & { options: ChangeOptions }) {
  const { current } = props.options;
  const routes = changeRoutes[props.side];
  const [wanted, setWanted] = useState<WantedStay>(current);
  const choice = {
    ...wanted,
    checkOut: wanted.slotId ? undefined : wanted.checkOut,
    addOnIds: addOnsFor(props.options, wanted)
      .map(({ id }) => id)
      .filter((id) => wanted.addOnIds?.includes(id)),
  };
  const isEdited = fingerprint(choice) !== fingerprint(current);
  const [price, setPrice] = useState<number>();
  // Its field goes when the stay is put back as it was, and no unseen price may stay behind.
  if (!isEdited && price !== undefined) setPrice(undefined);
  const request = isEdited ? requestOf(choice) : undefined;
  const query = request && { ...request, price };

  const sending = useMutation({
    async mutationFn({ total, payNow, refund, kept }: ChangeQuote) {
      const expected = { payNow, refund, kept };
      if (query) await props.onPropose({ ...query, expectedTotal: total, expected });
    },
    onError: () => void refresh([routes.quote, routes.options]),
  });
  // Once it is sent, the booking may have changed, and a fresh quote would find nothing to do.
  const isSent = sending.isPending || sending.isSuccess;
  const asked = useApiQuery(
    routes.quote,
    query ? { params: { id: props.booking.id }, query } : null,
    {
      keepPrevious: query !== undefined,
      enabled: query !== undefined && !isSent,
      gcTime: 0,
    },
  );
  return {
    choice,
    onChange: (edit: Partial<WantedStay>) => {
      if (!sending.isPending) sending.reset();
      setWanted((before) => ({ ...before, ...edit }));
    },
    quote: asked.error ? undefined : asked.data,
    isLoading: asked.isLoading || asked.isPlaceholderData,
    isEdited,
    setPrice,
    priceError: asked.error?.fields.price,
    problem: asked.error?.fields.price ? null : (asked.error ?? sending.error),
    retry: asked.error?.isTemporary ? asked.refetch : undefined,
    sending,
  };
}

const fingerprint = ({ checkIn, checkOut, slotId, guests, visitors, addOnIds = [] }: WantedStay) =>
  hashKey([checkIn, checkOut, slotId, guests, visitors ?? 0, [...addOnIds].sort()]);

function WhatChanges({ quote, side }: { quote: ChangeQuote; side: Party }) {
  const [showsBill, setShowsBill] = useState(false);
  return (
    <Section title={t("What changes")} gap={4}>
      <BeforeAndAfter change={quote} />
      <Stack>
        <ChangeMoney change={quote} reader={side} />
        <Button
          small
          variant="link"
          label={t("See the new bill")}
          onPress={() => setShowsBill(true)}
        />
      </Stack>
      <Sheet title={t("The new bill")} open={showsBill} onClose={() => setShowsBill(false)}>
        <AmountLines lines={quote.lines} total={{ label: t("Total"), amount: quote.total }} />
      </Sheet>
    </Section>
  );
}

function SendButton({ change, side }: { change: ReturnType<typeof useChange>; side: Party }) {
  const { quote, problem, retry, sending, isLoading } = change;
  const online = useOnline();
  const [label, caption] = wordsFor(quote, side);
  return (
    <Stack gap={2}>
      {problem && (
        <Notice tone="danger" message={messageOf(problem)}>
          {retry && <Button small variant="link" label={t("Try again")} onPress={retry} />}
        </Notice>
      )}
      <Button
        label={label}
        disabled={!online || (!quote && !isLoading)}
        busy={isLoading || sending.isPending}
        onPress={() => quote && sending.mutate(quote)}
      />
      {!problem && (
        <Text variant="caption" weight="regular" color="muted" align="center">
          {caption}
        </Text>
      )}
    </Stack>
  );
}

function wordsFor(quote: ChangeQuote | undefined, side: Party): [label: string, caption: string] {
  if (!quote) return [t("Continue"), t("Choose what to change, and you'll see its price")];
  if (side === "owner")
    return [t("Send to the guest"), t("Nothing changes until the guest accepts")];
  const amount = formatRupees(quote.payNow);
  if (!quote.needsAnswer) {
    return [
      quote.payNow > 0 ? t("Pay {amount}", { amount }) : t("Confirm change"),
      t("Your booking changes at once"),
    ];
  }
  return quote.payNow > 0
    ? [t("Pay {amount} and ask", { amount }), t("If the owner doesn't accept, you get this back")]
    : [t("Send to the owner"), t("Nothing changes until the owner accepts")];
}
