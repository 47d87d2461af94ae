import type { Property } from "@amrai/core/contract/property-page";
import { formatRupees } from "@amrai/core/money";
import { fromPrice } from "@amrai/core/search";
import { useOnline } from "../../api/online";
import type { StayChoice } from "../../navigation/params";
import { describeDates } from "../../shared/stay/describe-stay";
import { requestOf, slotOf } from "../../shared/stay/stay-choice";
import { Button } from "../../ui/button";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { touchSize } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { isRefused } from "./queries";
import type { QuoteQuery } from "./queries";
import { QuoteBill, QuoteProblem } from "./stay/bill";
import { StayRows } from "./stay/stay-rows";

interface BookingProps {
  property: Property;
  choice: StayChoice;
  quote: QuoteQuery;
  /** Absent under the calendar itself. */
  onChoose?: () => void;
  onBook: () => void;
}

/** On a phone: the price beside the page's one action. */
export function BookingBar(props: BookingProps) {
  const { property, choice, quote, onChoose } = props;
  const online = useOnline();
  const request = requestOf(choice);
  const slot = slotOf(property, choice);
  return (
    <Row gap={3}>
      <Touchable
        disabled={!onChoose}
        onPress={onChoose}
        style={{ flex: 1, minHeight: touchSize, justifyContent: "center" }}
      >
        <Text
          variant={isRefused(quote) ? "label" : "strong"}
          color={isRefused(quote) ? "danger" : "text"}
          aria-live="polite"
        >
          {request ? headline(quote, online) : `From ${formatRupees(fromPrice(slot ?? property))}`}
        </Text>
        <Text
          variant="caption"
          color="muted"
          style={onChoose && { textDecorationLine: "underline" }}
        >
          {request
            ? describeDates({ ...request, slotName: slot?.name })
            : `${slot?.name ?? "Per night"} · Add dates`}
        </Text>
      </Touchable>
      <BookButton {...props} />
    </Row>
  );
}

/** On a desktop: the price, what is chosen and the bill, beside the page. */
export function BookingPanel(props: Required<BookingProps>) {
  const { property, choice, quote, onChoose } = props;
  const slot = slotOf(property, choice);
  const unit = quote.data ? "total" : slot ? `for ${slot.name}` : "a night";
  return (
    <>
      <Text color="muted" aria-live="polite">
        {!quote.data && "From "}
        <Text variant="figure">
          {formatRupees(quote.data?.total ?? fromPrice(slot ?? property))}
        </Text>
        {` ${unit}`}
      </Text>
      <StayRows {...{ property, choice }} onPress={onChoose} />
      <QuoteProblem quote={quote} />
      <BookButton {...props} />
      {requestOf(choice) && <QuoteBill quote={quote} />}
    </>
  );
}

/** Asks for dates first where it needs them. */
function BookButton({ property, choice, quote, onChoose, onBook }: BookingProps) {
  const online = useOnline();
  const onPress = requestOf(choice) && !isRefused(quote) ? onBook : onChoose;
  const book = property.instantBook ? "Book now" : "Request to book";
  return (
    <Button
      label={isRefused(quote) && onChoose ? "Change stay" : book}
      disabled={!online || !onPress}
      onPress={onPress}
    />
  );
}

function headline({ data, error }: QuoteQuery, online: boolean) {
  if (data) return `${formatRupees(data.total)} total`;
  if (!online) return "Go online to book";
  if (!error) return "Finding the price…";
  return error.isTemporary ? "The price didn't load" : error.message;
}
