import { newBill } from "@amrai/core/bill";
import { ownerSharePercent, priceStay } from "@amrai/core/pricing";
import type { Rates } from "@amrai/core/pricing";
import { showBill } from "@amrai/core/show-bill";
import { counted } from "@amrai/core/wording";
import { useState } from "react";
import { AmountLine, AmountLines } from "../../../ui/amount-lines";
import { Card } from "../../../ui/card";
import { choicesOf } from "../../../ui/choice";
import { Segments } from "../../../ui/segments";

const nights = { weekday: "Weekday", weekend: "Weekend" };

/** One night, priced by the same function as a real booking. */
export function ExampleNight({ rates }: { rates: Rates }) {
  const [night, setNight] = useState<keyof typeof nights>("weekday");
  const days = [{ date: "", weekend: night === "weekend" }];
  const stay = { days, slot: null, guests: rates.baseGuests, visitors: 0, addOns: [] };
  // Neither the policy nor the time affects the figures that are shown here.
  const anyTime = new Date(0);
  const price = showBill(newBill(priceStay(rates, stay), "flexible", anyTime), stay, anyTime);
  return (
    <Card>
      <Segments
        label="Example night"
        options={choicesOf(nights)}
        value={night}
        onChange={setNight}
      />
      <AmountLines
        lines={price.lines}
        total={{
          label: "A guest pays",
          hint: `For ${counted(rates.baseGuests, "guest")}`,
          amount: price.total,
        }}
      />
      <AmountLine
        strong
        color="primary"
        label="You get"
        hint={`${ownerSharePercent}% of night and cleaning`}
        amount={price.ownerPayout}
      />
    </Card>
  );
}
