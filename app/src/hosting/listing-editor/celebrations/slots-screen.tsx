import type { Listing } from "@amrai/core/contract/listings";
import { maxPartySize } from "@amrai/core/contract/terms";
import { addDays } from "@amrai/core/dates";
import { maxSlots, slot } from "@amrai/core/listing-fields";
import { formatRupees } from "@amrai/core/money";
import { describeRoom, slotHours } from "@amrai/core/pages/farmhouse";
import { kindOf, overlaps, periodOfNights, slotDates } from "@amrai/core/stay";
import type { Slot, StayTimes } from "@amrai/core/stay";
import { t, translated } from "@amrai/core/translate";
import Moon from "lucide-react-native/icons/moon";
import { useWatch } from "react-hook-form";
import { serverToday } from "../../../api/server-clock";
import { Button } from "../../../ui/button";
import { Divided } from "../../../ui/divider";
import { RupeeField } from "../../../ui/forms/rupee-field";
import { TextField } from "../../../ui/forms/text-field";
import { TimeField } from "../../../ui/forms/time-field";
import { Notice } from "../../../ui/notice";
import { Row } from "../../../ui/stack";
import { WhatPricesGive } from "../../tax/you-get";
import { CountField } from "../count-field";
import { ItemListScreen } from "../item-list";
import type { ItemKind } from "../item-list";
import type { FieldsProps } from "../settings-screen";

const evening = translated(() => ({ name: t("Evening"), startTime: "19:00", endTime: "08:00" }));

const kind: ItemKind<Slot> = translated(() => ({
  title: t("Slots"),
  code: "slot",
  words: {
    none: t("No slots yet"),
    add: t("New slot"),
    edit: t("Edit slot"),
    remove: t("Remove this slot"),
    askToRemove: t("Remove this slot?"),
  },
  drawing: "calendar",
  explanation: t(
    "Sell part of a day for picnics and parties. Slots share your calendar with overnight stays, so they never clash.",
  ),
  most: maxSlots,
  blank: { baseGuests: 15, maxGuests: 30 },
  suggestions: [{ name: t("Day"), startTime: "10:00", endTime: "18:00" }, evening],
  describe: (slot, listing) =>
    `${slotHours(slot)}\n${describeRoom(slot)}\n` +
    `${formatRupees(slot.weekdayPrice)} · ${t("{amount} at weekends", { amount: formatRupees(slot.weekendPrice) })}\n` +
    nightsTaken(slot, listing),
  Tip: EveningTip,
  itemsOf: ({ slots }) => slots,
  asEdit: (slots) => ({ slots }),
  schema: slot,
  Fields: SlotFields,
}));

export const SlotsScreen = ({ id }: { id: string }) => <ItemListScreen {...{ id, kind }} />;

function nightsTaken(slot: Slot, times: StayTimes) {
  const today = serverToday();
  const takes = (night: number) =>
    overlaps(
      slotDates(today, slot),
      periodOfNights(addDays(today, night), addDays(today, night + 1), times),
    );
  if (takes(-1)) {
    return takes(0)
      ? t("A booking takes that night and the one before off sale")
      : t("A booking takes the night before off sale");
  }
  if (takes(1)) return t("A booking takes that night and the next off sale");
  return takes(0)
    ? t("A booking takes that night off sale")
    : t("A booking leaves every night on sale");
}

/** A booked day slot takes that night off sale, so only an evening slot can still sell those hours. */
function EveningTip({
  listing: { slots },
  onStart,
}: {
  listing: Listing;
  onStart: (from: Partial<Slot>) => void;
}) {
  const day = slots.find(
    ({ startTime, endTime }) => startTime < endTime && endTime <= evening.startTime,
  );
  if (!day || slots.some((slot) => kindOf(slot) === "evening")) return null;
  return (
    <Notice
      icon={Moon}
      title={t("Sell the evening too")}
      message={t(
        "Once {name} is booked, the rest of that date stands empty. An evening slot can fill it.",
        { name: day.name },
      )}
    >
      <Button
        small
        variant="link"
        label={t("Add an evening slot")}
        onPress={() => onStart({ ...day, ...evening })}
      />
    </Notice>
  );
}

function SlotFields({ form, listing }: FieldsProps<Slot>) {
  const [weekday, weekend] = useWatch({
    control: form.control,
    name: ["weekdayPrice", "weekendPrice"],
  });
  const [startTime, endTime] = useWatch({ control: form.control, name: ["startTime", "endTime"] });
  const isOvernight = endTime <= startTime;
  return (
    <>
      <TextField form={form} name="name" label={t("Name")} autoCapitalize="words" />
      <Row gap={3}>
        <TimeField flex form={form} name="startTime" label={t("Starts")} />
        <TimeField
          flex
          form={form}
          name="endTime"
          label={t("Ends")}
          hint={isOvernight ? t("The next day") : undefined}
        />
      </Row>
      <Row gap={3}>
        <RupeeField
          flex
          form={form}
          name="weekdayPrice"
          label={t("Weekday price")}
          hint={t("Plus your cleaning fee")}
        />
        <RupeeField
          flex
          form={form}
          name="weekendPrice"
          label={t("Weekend price")}
          hint={isOvernight ? t("Friday and Saturday") : t("Saturday and Sunday")}
        />
      </Row>
      <WhatPricesGive
        id={listing.id}
        prices={{
          [t("On a weekday, with cleaning")]: weekday,
          [t("At a weekend, with cleaning")]: weekend,
        }}
      />
      <Divided>
        <CountField
          form={form}
          name="baseGuests"
          label={t("Guests included")}
          hint={t("Others pay your extra-guest fee")}
          min={1}
          max={maxPartySize}
        />
        <CountField
          form={form}
          name="maxGuests"
          label={t("Most guests")}
          min={1}
          max={maxPartySize}
        />
      </Divided>
    </>
  );
}
