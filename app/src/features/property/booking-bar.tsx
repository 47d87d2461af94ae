import type { Property } from "@amrai/core/contract/property-page";
import { formatRupees } from "@amrai/core/money";
import { fromPrice } from "@amrai/core/search";
import { useOnline } from "../../api/online";
import { Button } from "../../ui/button";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { touchSize } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import type { QuoteQuery } from "./queries";
import { describeDates, requestOf, slotOf } from "./stay/stay-choice";
import type { StayChoice } from "./stay/stay-choice";

interface BookingBarProps {
  property: Property;
  choice: StayChoice;
  quote: QuoteQuery;
  /** Absent under the calendar itself. */
  onChoose?: () => void;
  onBook: () => void;
}

/** The price beside the page's one action, which asks for dates first where it needs them. */
export function BookingBar({ property, choice, quote, onChoose, onBook }: BookingBarProps) {
  const online = useOnline();
  const request = requestOf(choice);
  const isRefused = quote.error?.isTemporary === false;
  const slot = slotOf(property, choice);
  const onPress = request && !isRefused ? onBook : onChoose;
  return (
    <Row gap={3}>
      <Touchable
        disabled={!onChoose}
        onPress={onChoose}
        style={{ flex: 1, minHeight: touchSize, justifyContent: "center" }}
      >
        <Text variant="strong" color={isRefused ? "danger" : "text"} aria-live="polite">
          {request ? headline(quote) : `From ${formatRupees(fromPrice(slot ?? property))}`}
        </Text>
        <Text
          variant="caption"
          color="muted"
          style={onChoose && { textDecorationLine: "underline" }}
        >
          {request
            ? describeDates({ ...request, slotName: slot?.name })
            : `${slot?.name ?? "A night"} · choose dates`}
        </Text>
      </Touchable>
      <Button
        label={property.instantBook ? "Book now" : "Request to book"}
        disabled={!online || !onPress}
        onPress={onPress}
      />
    </Row>
  );
}

function headline({ data, error }: QuoteQuery) {
  if (data) return `${formatRupees(data.total)} total`;
  if (!error) return "Finding the price…";
  return error.isTemporary ? "No price yet" : error.message;
}
