import type { Trip } from "@amrai/core/contract/bookings";
import type { Property } from "@amrai/core/contract/property-page";
import { formatRupees } from "@amrai/core/money";
import { bookingLabel } from "@amrai/core/pages/farmhouse";
import { fromPrice } from "@amrai/core/search";
import { t } from "@amrai/core/translate";
import { useOnline } from "../../api/online";
import type { StayChoice } from "../../navigation/params";
import { describeDates } from "../../shared/stay/describe-stay";
import { requestOf, slotOf } from "../../shared/stay/stay-choice";
import { Button } from "../../ui/button";
import { rich } from "../../ui/rich";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { touchSize } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { QuoteBill, QuoteProblem } from "./bill";
import { OwnTripButton, OwnTripNotice, ownTripWords } from "./own-trip";
import { isRefused } from "./queries";
import type { QuoteQuery } from "./queries";
import { StayRows } from "./stay-rows";

interface BookingProps {
  property: Property;
  choice: StayChoice;
  quote: QuoteQuery;
  ownTrip?: Trip;
  /** Opens the sheet of dates. The bar inside that sheet has none. */
  onChoose?: () => void;
  onBook: () => void;
  onLeave: () => void;
}

/** On a phone: the price beside the page's one action. */
export function BookingBar(props: BookingProps) {
  const { quote, ownTrip, onChoose } = props;
  const [title, detail] = barLines(props, useOnline());
  const isProblem = isRefused(quote) && !ownTrip;
  return (
    <Row gap={3}>
      <Touchable
        disabled={!onChoose}
        onPress={onChoose}
        style={{ flex: 1, minHeight: touchSize, justifyContent: "center" }}
      >
        <Text
          variant={isProblem ? "label" : "strong"}
          color={isProblem ? "danger" : "text"}
          aria-live="polite"
        >
          {title}
        </Text>
        <Text
          variant="caption"
          color="muted"
          style={onChoose && { textDecorationLine: "underline" }}
        >
          {detail}
        </Text>
      </Touchable>
      <BookButton {...props} />
    </Row>
  );
}

/** On a desktop: the price, what is chosen and the bill, beside the page. */
export function BookingPanel(props: BookingProps & { onChoose: () => void }) {
  const { property, choice, quote, ownTrip, onChoose } = props;
  return (
    <>
      <Text color="muted" aria-live="polite">
        {panelPrice(props)}
      </Text>
      <StayRows {...{ property, choice }} onPress={onChoose} />
      {ownTrip ? <OwnTripNotice trip={ownTrip} /> : <QuoteProblem quote={quote} />}
      <BookButton {...props} />
      {requestOf(choice) && <QuoteBill quote={quote} />}
    </>
  );
}

function panelPrice({ property, choice, quote }: BookingProps) {
  const slot = slotOf(property, choice);
  const amount = (
    <Text variant="figure">{formatRupees(quote.data?.total ?? fromPrice(slot ?? property))}</Text>
  );
  if (quote.data) return rich("{amount} total", { amount });
  return slot
    ? rich("From {amount} for {slot}", { amount, slot: slot.name })
    : rich("From {amount} a night", { amount });
}

/** Asks for dates first where it needs them. */
function BookButton({ property, choice, quote, ownTrip, onChoose, onBook, onLeave }: BookingProps) {
  const online = useOnline();
  if (ownTrip) return <OwnTripButton trip={ownTrip} onLeave={onLeave} />;
  const onPress = requestOf(choice) && !isRefused(quote) ? onBook : onChoose;
  return (
    <Button
      label={isRefused(quote) && onChoose ? t("Change stay") : bookingLabel(property)}
      disabled={!online || !onPress}
      onPress={onPress}
    />
  );
}

function barLines({ property, choice, quote, ownTrip }: BookingProps, online: boolean) {
  if (ownTrip) return [ownTripWords(ownTrip).title, describeDates(ownTrip)];
  const request = requestOf(choice);
  const slot = slotOf(property, choice);
  return request
    ? [headline(quote, online), describeDates({ ...request, slotName: slot?.name })]
    : [
        t("From {amount}", { amount: formatRupees(fromPrice(slot ?? property)) }),
        `${slot?.name ?? t("Per night")} · ${t("Add dates")}`,
      ];
}

function headline({ data, error }: QuoteQuery, online: boolean) {
  if (data) return t("{amount} total", { amount: formatRupees(data.total) });
  if (!online) return t("Go online to book");
  if (!error) return t("Finding the price…");
  return error.isTemporary ? t("The price didn't load") : error.message;
}
