import { maxDiscountPercent } from "@amrai/core/contract/terms";
import type { Discount } from "@amrai/core/discounts";
import { discounts, maxDiscounts } from "@amrai/core/listing-fields";
import { object } from "@amrai/core/schema";
import type { Infer } from "@amrai/core/schema";
import { maxNights } from "@amrai/core/stay";
import { t, translated } from "@amrai/core/translate";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { describeDiscounts } from "../../../shared/stay/describe-stay";
import { Button, IconButton } from "../../../ui/button";
import { Card } from "../../../ui/card";
import { Field } from "../../../ui/forms/field";
import { Row, Stack } from "../../../ui/stack";
import { Stepper } from "../../../ui/stepper";
import { Text } from "../../../ui/text";
import { SettingsScreen } from "../settings-screen";
import type { FieldsProps, Settings } from "../settings-screen";

const schema = object({ discounts });
type Discounts = Infer<typeof schema>;

const settings: Settings<Discounts> = translated(() => ({
  title: t("Long-stay discounts"),
  code: "discounts",
  explanation: t(
    "A discount comes off the nights, and not off your fees or add-ons. A guest gets the largest that their stay earns.",
  ),
  schema,
  Fields: DiscountFields,
  valuesOf: (listing) => ({ discounts: listing.discounts }),
  asEdit: (edits, { opened, latest }) => ({
    discounts: merged(opened.discounts, edits.discounts ?? opened.discounts, latest.discounts),
  }),
}));

const suggestions: Discount[] = [
  { minNights: 3, percent: 10 },
  { minNights: 7, percent: 20 },
  { minNights: 14, percent: 30 },
];

export const DiscountsScreen = ({ id }: { id: string }) => <SettingsScreen {...{ id, settings }} />;

/** The list as it was edited here, and any discount that another device has added meanwhile. */
function merged(opened: Discount[], edited: Discount[], latest: Discount[]) {
  const seen = [...opened, ...edited].map(({ minNights }) => minNights);
  return [...edited, ...latest.filter(({ minNights }) => !seen.includes(minNights))];
}

function DiscountFields({ form }: FieldsProps<Discounts>) {
  return (
    <Field form={form} name="discounts">
      {(control) => <DiscountList {...control} />}
    </Field>
  );
}

function DiscountList({
  value,
  onChange,
}: {
  value: Discount[];
  onChange: (all: Discount[]) => void;
}) {
  const next = suggestions.find(
    ({ minNights }) => !value.some((each) => each.minNights === minNights),
  );
  return (
    <Stack gap={3}>
      {value.map((discount, index) => {
        const words = describeDiscounts([discount]);
        const change = (edit: Partial<Discount>) =>
          onChange(value.map((each) => (each === discount ? { ...each, ...edit } : each)));
        const remove = () => onChange(value.filter((each) => each !== discount));
        return (
          <Card key={index} gap={0}>
            <Row>
              <Text flex variant="strong">
                {words}
              </Text>
              <IconButton
                icon={Trash}
                label={t("Remove {discount}", { discount: words })}
                onPress={remove}
              />
            </Row>
            <Stepper
              label={t("Nights")}
              hint={t("At least")}
              min={2}
              max={maxNights}
              value={discount.minNights}
              onChange={(minNights) => change({ minNights })}
            />
            <Stepper
              label={t("Percent off")}
              min={1}
              max={maxDiscountPercent}
              value={discount.percent}
              onChange={(percent) => change({ percent })}
            />
          </Card>
        );
      })}
      {next && value.length < maxDiscounts && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t("Add a discount")}
          onPress={() => onChange([...value, next])}
        />
      )}
    </Stack>
  );
}
