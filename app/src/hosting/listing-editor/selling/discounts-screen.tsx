import type { Listing } from "@amrai/core/contract/listings";
import { maxDiscountPercent } from "@amrai/core/contract/terms";
import type { Discount } from "@amrai/core/discounts";
import { discounts, maxDiscounts } from "@amrai/core/listing-fields";
import { object } from "@amrai/core/schema";
import { maxNights } from "@amrai/core/stay";
import { t } from "@amrai/core/translate";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useNav } from "../../../navigation/use-nav";
import { describeDiscounts } from "../../../shared/stay/describe-stay";
import { Button, IconButton } from "../../../ui/button";
import { Card } from "../../../ui/card";
import { Field } from "../../../ui/forms/field";
import { SubmitButton } from "../../../ui/forms/submit-button";
import { useForm } from "../../../ui/forms/use-form";
import { QueryScreen } from "../../../ui/query-screen";
import { Screen } from "../../../ui/screen";
import { Row, Stack } from "../../../ui/stack";
import { Stepper } from "../../../ui/stepper";
import { Text } from "../../../ui/text";
import { useListing, useSaveListing } from "../queries";

const title = () => t("Long-stay discounts");
const schema = object({ discounts });
const suggestions: Discount[] = [
  { minNights: 3, percent: 10 },
  { minNights: 7, percent: 20 },
  { minNights: 14, percent: 30 },
];

export function DiscountsScreen({ id }: { id: string }) {
  return (
    <QueryScreen fresh query={useListing(id)} title={title()} width="narrow">
      {(listing) => <DiscountsForm listing={listing} />}
    </QueryScreen>
  );
}

function DiscountsForm({ listing }: { listing: Listing }) {
  const { id, name } = listing;
  const nav = useNav();
  const save = useSaveListing(id);
  const form = useForm(schema, {
    defaults: { discounts: listing.discounts },
    draft: `listing.${id}.discounts`,
    onSubmit: (_, edits) => save(edits).then(() => nav.backTo("Listing", { id })),
  });
  return (
    <Screen
      title={title()}
      subtitle={name || undefined}
      width="narrow"
      footer={<SubmitButton form={form} label={t("Save")} />}
    >
      <Text color="muted">
        {t(
          "A discount comes off the nights, and not off your fees or add-ons. A guest gets the largest that their stay earns.",
        )}
      </Text>
      <Field form={form} name="discounts">
        {(control) => <DiscountList {...control} />}
      </Field>
    </Screen>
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
