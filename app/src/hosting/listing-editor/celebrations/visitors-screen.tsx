import { maxPartySize } from "@amrai/core/contract/terms";
import { visitorFields } from "@amrai/core/listing-fields";
import { object } from "@amrai/core/schema";
import type { Infer } from "@amrai/core/schema";
import { t, translated } from "@amrai/core/translate";
import { RupeeField } from "../../../ui/forms/rupee-field";
import { CountField } from "../count-field";
import { SettingsScreen } from "../settings-screen";
import type { FieldsProps, Settings } from "../settings-screen";

const schema = object(visitorFields);
type Visitors = Infer<typeof schema>;

const settings: Settings<Visitors> = translated(() => ({
  title: t("Day visitors"),
  code: "visitors",
  explanation: t(
    "Visitors join an overnight group for the day and don't sleep over. Guests count them when they book.",
  ),
  schema,
  Fields: VisitorFields,
  valuesOf: ({ maxVisitors, visitorFee }) => ({ maxVisitors, visitorFee }),
  asEdit: (edits) => edits,
}));

export const VisitorsScreen = ({ id }: { id: string }) => <SettingsScreen {...{ id, settings }} />;

function VisitorFields({ form }: FieldsProps<Visitors>) {
  return (
    <>
      <CountField
        form={form}
        name="maxVisitors"
        label={t("Most visitors")}
        hint={t("0 if you take none")}
        max={maxPartySize}
      />
      <RupeeField
        form={form}
        name="visitorFee"
        whenEmpty={0}
        label={t("Fee per visitor")}
        hint={t("Charged once a stay.")}
      />
    </>
  );
}
