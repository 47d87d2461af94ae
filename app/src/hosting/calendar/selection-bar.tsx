import { blockNights, unblockNights } from "@amrai/core/contract/calendar";
import type { HostCalendar } from "@amrai/core/contract/calendar";
import { addDays } from "@amrai/core/dates";
import { eachNight } from "@amrai/core/nights";
import type { Nights } from "@amrai/core/nights";
import { t } from "@amrai/core/translate";
import { keepDatesWhole } from "@amrai/core/wording";
import X from "lucide-react-native/icons/x";
import { memo, useState } from "react";
import { useLanguage } from "../../api/language";
import { useApiMutation } from "../../api/queries";
import { useNav } from "../../navigation/use-nav";
import { Button, IconButton } from "../../ui/button";
import { nightsLabel } from "../../ui/dates";
import { Notice } from "../../ui/notice";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { entriesOn, leaveNothingOf, takesAllOf } from "./entries";
import { PriceSheet } from "./price-sheet";

/** Two buttons to a line on a phone. */
const halfWidth = { small: true, style: { flexGrow: 1, flexBasis: 140 } };

interface SelectionBarProps {
  id: string;
  calendar: HostCalendar;
  nights: Nights;
  onDone: () => void;
}

export const SelectionBar = memo(function SelectionBar({
  id,
  calendar,
  nights,
  onDone,
}: SelectionBarProps) {
  useLanguage();
  const nav = useNav();
  const [isPricing, setPricing] = useState(false);
  const [refusal, setRefusal] = useState<{ nights: Nights; message: string }>();
  const block = useApiMutation(blockNights);
  const unblock = useApiMutation(unblockNights);
  const params = { id };
  const outcome = {
    onSuccess: onDone,
    onError: ({ message }: Error) => setRefusal({ nights, message }),
  };

  const dates = eachNight(nights);
  const blocks = calendar.entries.filter(({ kind }) => kind === "blocked");
  const blocked = dates.filter((date) => entriesOn(blocks, { from: date, to: date }).length > 0);
  // A night that was blocked around a slot is partly open again once that slot is cancelled.
  const closed = blocked.filter((date) =>
    leaveNothingOf(calendar.entries, { from: date, to: date }),
  );
  const canBlock = closed.length < dates.length;
  const hasSlot = entriesOn(calendar.entries, nights).some(({ slotName }) => slotName !== null);
  const hasRoom =
    blocked.length === 0 &&
    entriesOn(calendar.entries, nights).every((entry) => !takesAllOf(entry, entry.from));
  const stay = { propertyId: id, checkIn: nights.from, checkOut: addDays(nights.to, 1) };
  return (
    <>
      <Row>
        <Stack flex aria-live="polite">
          <Text variant="strong">{nightsLabel(nights)}</Text>
          <Text variant="small" color="muted">
            {dates.length === 1
              ? t("Tap a later night to choose several.")
              : t("{count, plural, one {# night} other {# nights}} chosen", {
                  count: dates.length,
                })}
          </Text>
        </Stack>
        <IconButton icon={X} label={t("Clear selection")} onPress={onDone} />
      </Row>
      {refusal?.nights === nights && (
        <Notice tone="danger" message={keepDatesWhole(refusal.message)} />
      )}
      <Row gap={2} wrap>
        {hasRoom && (
          <Button
            {...halfWidth}
            variant="secondary"
            label={t("Add booking")}
            onPress={() => {
              onDone();
              nav.go("NewOwnBooking", stay);
            }}
          />
        )}
        {hasRoom && (
          <Button
            {...halfWidth}
            variant="secondary"
            label={t("Make an offer")}
            onPress={() => {
              onDone();
              nav.go("MakeOffer", { id, checkIn: stay.checkIn, checkOut: stay.checkOut });
            }}
          />
        )}
        <Button
          {...halfWidth}
          variant="secondary"
          label={t("Set price")}
          onPress={() => setPricing(true)}
        />
        {blocked.length > 0 && (
          <Button
            {...halfWidth}
            variant={canBlock ? "secondary" : "primary"}
            label={t("Unblock|of dates")}
            busy={unblock.isPending}
            onPress={() => unblock.mutate({ params, query: nights }, outcome)}
          />
        )}
        {canBlock && (
          <Button
            {...halfWidth}
            label={hasSlot ? t("Block the rest") : t("Block|of dates")}
            busy={block.isPending}
            onPress={() => block.mutate({ params, body: nights }, outcome)}
          />
        )}
      </Row>
      {isPricing && (
        <PriceSheet {...{ id, calendar, nights, onDone }} onClose={() => setPricing(false)} />
      )}
    </>
  );
});
