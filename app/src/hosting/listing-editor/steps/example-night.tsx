import { newBill, reckon } from "@amrai/core/bill";
import { priceStay } from "@amrai/core/pricing";
import type { Rates } from "@amrai/core/pricing";
import { showBill } from "@amrai/core/show-bill";
import { t, translated } from "@amrai/core/translate";
import { useState } from "react";
import { AmountLines } from "../../../ui/amount-lines";
import { Card } from "../../../ui/card";
import { choicesOf } from "../../../ui/choice";
import { Divider } from "../../../ui/divider";
import { Segments } from "../../../ui/segments";
import { RateStepWarning, YouGet } from "../../tax/you-get";

const nights = translated(() => ({ weekday: t("Weekday"), weekend: t("Weekend") }));

/** One night, priced by the same function as a real booking. */
export function ExampleNight({ id, rates }: { id: string; rates: Rates }) {
  const [night, setNight] = useState<keyof typeof nights>("weekday");
  const stayOf = (kind: string) => ({
    days: [{ date: "", weekend: kind === "weekend" }],
    slot: null,
    guests: rates.baseGuests,
    visitors: 0,
    addOns: [],
  });
  // Neither the policy nor the time affects the figures that are shown here.
  const anyTime = new Date(0);
  const billFor = (kind: string) => newBill(priceStay(rates, stayOf(kind)), "flexible", anyTime);
  const price = showBill(billFor(night), stayOf(night), anyTime);
  return (
    <Card>
      <Segments
        label={t("Example night")}
        options={choicesOf(nights)}
        value={night}
        onChange={setNight}
      />
      <AmountLines
        lines={price.lines}
        total={{
          label: t("A guest pays"),
          hint: t("For {count, plural, one {# guest} other {# guests}}", {
            count: rates.baseGuests,
          }),
          amount: price.total,
        }}
      />
      <Divider />
      <YouGet id={id} stay={reckon(billFor(night), anyTime).stay} hint={t("In your bank")} />
      <RateStepWarning
        stays={[night, "weekday", "weekend"].map((each) => reckon(billFor(each), anyTime).stay)}
      />
    </Card>
  );
}
