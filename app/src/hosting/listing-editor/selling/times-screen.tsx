import { timeFields } from "@amrai/core/listing-fields";
import { object } from "@amrai/core/schema";
import type { Infer } from "@amrai/core/schema";
import { longestNight, shortestNight } from "@amrai/core/stay";
import { t, translated } from "@amrai/core/translate";
import { TimeField } from "../../../ui/forms/time-field";
import { Row } from "../../../ui/stack";
import { SettingsScreen } from "../settings-screen";
import type { FieldsProps, Settings } from "../settings-screen";

const schema = object(timeFields);
type Times = Infer<typeof schema>;

const settings: Settings<Times> = translated(() => ({
  title: t("Check-in and check-out"),
  code: "times",
  explanation: t(
    "Leave yourself time to clean between groups. Bookings already made keep their times, and refund deadlines always count from 12 noon.",
  ),
  schema,
  Fields: TimeFields,
  valuesOf: ({ checkInTime, checkOutTime }) => ({ checkInTime, checkOutTime }),
  asEdit: (edits) => edits,
}));

export const TimesScreen = ({ id }: { id: string }) => <SettingsScreen {...{ id, settings }} />;

function TimeFields({ form }: FieldsProps<Times>) {
  return (
    <Row gap={3}>
      <TimeField
        flex
        form={form}
        name="checkInTime"
        label={t("Check-in from")}
        min={longestNight.checkInTime}
        max={shortestNight.checkInTime}
      />
      <TimeField
        flex
        form={form}
        name="checkOutTime"
        label={t("Check-out by")}
        min={shortestNight.checkOutTime}
        max={longestNight.checkOutTime}
      />
    </Row>
  );
}
