import { maxPartySize } from "@amrai/core/contract/terms";
import { maxSlots, slot } from "@amrai/core/listing-fields";
import { formatRupees } from "@amrai/core/money";
import type { Slot } from "@amrai/core/stay";
import { useWatch } from "react-hook-form";
import { describeRoom } from "../../../shared/stay/describe-stay";
import { slotHours } from "../../../shared/stay/stay-choice";
import { Divided } from "../../../ui/divider";
import { RupeeField } from "../../../ui/forms/rupee-field";
import { TextField } from "../../../ui/forms/text-field";
import { TimeField } from "../../../ui/forms/time-field";
import type { Form } from "../../../ui/forms/use-form";
import { Row } from "../../../ui/stack";
import { CountField } from "../count-field";
import { ItemListScreen } from "./item-list";
import type { ItemKind } from "./item-list";

const kind: ItemKind<Slot> = {
  title: "Slots",
  noun: "slot",
  drawing: "calendar",
  explanation:
    "Sell part of a day for picnics and parties. Slots share your calendar with overnight stays, so they never clash.",
  most: maxSlots,
  blank: { baseGuests: 15, maxGuests: 30 },
  suggestions: [
    { name: "Day", startTime: "10:00", endTime: "18:00" },
    { name: "Evening", startTime: "19:00", endTime: "08:00" },
  ],
  describe: (slot) =>
    `${slotHours(slot)}\n${describeRoom(slot)}\n` +
    `${formatRupees(slot.weekdayPrice)} · ${formatRupees(slot.weekendPrice)} at weekends`,
  itemsOf: ({ slots }) => slots,
  asEdit: (slots) => ({ slots }),
  schema: slot,
  Fields: SlotFields,
};

export const SlotsScreen = ({ id }: { id: string }) => <ItemListScreen {...{ id, kind }} />;

function SlotFields({ form }: { form: Form<Slot> }) {
  const [startTime, endTime] = useWatch({ control: form.control, name: ["startTime", "endTime"] });
  const isOvernight = endTime <= startTime;
  return (
    <>
      <TextField form={form} name="name" label="Name" autoCapitalize="words" />
      <Row gap={3}>
        <TimeField flex form={form} name="startTime" label="Starts" />
        <TimeField
          flex
          form={form}
          name="endTime"
          label="Ends"
          hint={isOvernight ? "The next day" : undefined}
        />
      </Row>
      <Row gap={3}>
        <RupeeField
          flex
          form={form}
          name="weekdayPrice"
          label="Weekday price"
          hint="Plus your cleaning fee"
        />
        <RupeeField
          flex
          form={form}
          name="weekendPrice"
          label="Weekend price"
          hint={isOvernight ? "Friday and Saturday" : "Saturday and Sunday"}
        />
      </Row>
      <Divided>
        <CountField
          form={form}
          name="baseGuests"
          label="Guests included"
          hint="Others pay your extra-guest fee"
          min={1}
          max={maxPartySize}
        />
        <CountField form={form} name="maxGuests" label="Most guests" min={1} max={maxPartySize} />
      </Divided>
    </>
  );
}
