import type { HostCalendar } from "@amrai/core/contract/calendar";
import { formatRupees } from "@amrai/core/money";
import type { Nights } from "@amrai/core/nights";
import { RupeeField } from "../../ui/forms/rupee-field";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";
import { nightsLabel } from "./date-labels";
import { PriceActions } from "./price-actions";
import { usePriceForm } from "./use-price-form";

interface PriceSheetProps {
  id: string;
  calendar: HostCalendar;
  nights: Nights;
  onClose: () => void;
  onDone: () => void;
}

export function PriceSheet({ id, calendar, nights, onClose, onDone }: PriceSheetProps) {
  const draft = `night-price:${id}:${nights.from}:${nights.to}`;
  const pricing = usePriceForm(id, { defaults: nights, draft, onDone });
  const chosen = calendar.nights.filter(({ date }) => nights.from <= date && date <= nights.to);
  const prices = chosen.map(({ price }) => price);
  const span = [...new Set([Math.min(...prices), Math.max(...prices)])].map(formatRupees);
  return (
    <Sheet
      open
      onClose={onClose}
      title="Set price"
      footer={<PriceActions {...pricing} canClear={chosen.some((night) => night.customPrice)} />}
    >
      <Text>{nightsLabel(nights)}</Text>
      <RupeeField
        form={pricing.form}
        name="price"
        label="Price per night"
        hint={chosen.length > 0 ? `Now ${span.join(" to ")}` : undefined}
        onSubmitEditing={pricing.form.submit}
      />
    </Sheet>
  );
}
