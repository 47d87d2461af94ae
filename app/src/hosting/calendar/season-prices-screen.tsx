import { weekdayNames } from "@amrai/core/wording";
import { toast } from "../../device/toast";
import { useNav } from "../../navigation/use-nav";
import { ChipChoices } from "../../ui/chips";
import { Field } from "../../ui/forms/field";
import { RupeeField } from "../../ui/forms/rupee-field";
import { Screen } from "../../ui/screen";
import { Text } from "../../ui/text";
import { NightRangeFields } from "./night-range-fields";
import { PriceActions } from "./price-actions";
import { useHostCalendar } from "./queries";
import { usePriceForm } from "./use-price-form";

const weekdays = weekdayNames.map((label, value) => ({ label, value }));

export function SeasonPricesScreen({ id }: { id: string }) {
  const nav = useNav();
  const pricing = usePriceForm(id, {
    defaults: { weekdays: weekdays.map(({ value }) => value) },
    draft: `season-prices:${id}`,
    onDone() {
      toast.success("Prices updated");
      nav.back();
    },
  });
  const { form } = pricing;
  return (
    <Screen
      title="Season prices"
      subtitle={useHostCalendar(id).data?.name}
      width="narrow"
      footer={<PriceActions {...pricing} canClear />}
    >
      <Text color="muted">
        Price a whole season at once, such as every weekend of the monsoon. Bookings already made
        keep their price.
      </Text>
      <NightRangeFields form={form} />
      <Field form={form} name="weekdays" label="On these nights">
        {(control) => <ChipChoices label="On these nights" options={weekdays} {...control} />}
      </Field>
      <RupeeField form={form} name="price" label="Price per night" />
    </Screen>
  );
}
