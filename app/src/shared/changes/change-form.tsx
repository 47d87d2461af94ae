import { changeRoutes } from "@amrai/core/contract/changes";
import type { ChangeOptions, ChangeQuote } from "@amrai/core/contract/changes";
import type { Party } from "@amrai/core/lifecycle";
import { formatRupees } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import { useEffect, useState } from "react";
import { messageOf } from "../../api/api-error";
import { useOnline } from "../../api/online";
import { useApiQuery } from "../../api/queries";
import { forgetUnanswered } from "../../api/retry-keys";
import { useNav } from "../../navigation/use-nav";
import { AmountLine, AmountLines } from "../../ui/amount-lines";
import { AsideCard } from "../../ui/aside";
import { Button } from "../../ui/button";
import { Divided } from "../../ui/divider";
import type { DrawingName } from "../../ui/drawings/drawing";
import { EmptyState } from "../../ui/empty-state";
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
import { addAddressLabel, AddressSheet } from "./address-sheet";
import { ChangePickers } from "./change-pickers";
import { BeforeAndAfter, ChangeMoney, NewDeadlines } from "./change-summary";
import { openChangeTitles } from "./open-change";
import { useChange } from "./use-change";
import type { Change, ChangeProps } from "./use-change";

export const changeTitle = () => t("Change booking");

/** Proposes a change, for either side: the pickers, then before and after, money and deadlines. */
export function ChangeForm(props: ChangeProps) {
  const params = { id: props.booking.id };
  const options = useApiQuery(changeRoutes[props.side].options, { params });
  return (
    <QueryScreen fresh title={changeTitle()} width="wide" query={options}>
      {(loaded) => <FormOrOutcome {...props} options={loaded} />}
    </QueryScreen>
  );
}

/** After a lost reply or a reload, or from another device, a change may be open or made already. */
function FormOrOutcome(props: ChangeProps & { options: ChangeOptions }) {
  const { booking, side, options } = props;
  const change = useChange(props, options);
  if (change.wasMade) return <Outcome {...props} drawing="done" title={t("Booking changed")} />;
  if (booking.change && !change.isSent) {
    return (
      <Outcome
        {...props}
        drawing="trips"
        title={openChangeTitles[side][booking.change.status]}
        message={t("Until it is settled, the booking stands as it is.")}
      />
    );
  }
  return <Form {...props} change={change} />;
}

function Outcome(props: ChangeProps & { drawing: DrawingName; title: string; message?: string }) {
  const {
    booking: { id },
    side,
    drawing,
    title,
    message,
  } = props;
  const nav = useNav();
  // If this change is withdrawn and proposed again, the server must not take that for a retry.
  useEffect(() => forgetUnanswered(id), [id]);
  const onPress = () => nav.backTo(side === "guest" ? "Trip" : "HostBooking", { id });
  return (
    <Screen title={changeTitle()} width="wide">
      <EmptyState
        {...{ drawing, title, message }}
        action={{ label: t("See the booking"), onPress }}
      />
    </Screen>
  );
}

function Form(props: ChangeProps & { options: ChangeOptions; change: Change }) {
  const { booking, side, options, change } = props;
  const isWide = useIsWide();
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
  const startAgain = change.isEdited && !change.isSent && (
    <Button small variant="quiet" label={t("Start again")} onPress={change.startAgain} />
  );
  return (
    <Screen
      title={changeTitle()}
      width={isWide ? "wide" : "readable"}
      actions={startAgain}
      footer={!isWide && footer}
    >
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
              initial={change.price}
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

function SendButton({ change, side }: { change: Change; side: Party }) {
  const { quote, problem, retry, isLoading, isSent } = change;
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
        busy={isLoading || isSent}
        onPress={change.send}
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
