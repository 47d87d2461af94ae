import type { Quote } from "@amrai/core/contract/bookings";
import { formatRupees } from "@amrai/core/money";
import { formatDay } from "@amrai/core/wording";
import { useState } from "react";
import { AmountLines } from "../../../ui/amount-lines";
import { Button } from "../../../ui/button";
import { Notice } from "../../../ui/notice";
import { Sheet } from "../../../ui/sheet";
import { Skeleton } from "../../../ui/skeleton";
import { Stack } from "../../../ui/stack";
import type { QuoteQuery } from "../queries";

/** The itemised price of a quote or of a booking. */
export function Bill({ price }: { price: Pick<Quote, "lines" | "nights" | "total" | "perHead"> }) {
  const [showsNights, setShowsNights] = useState(false);
  const hint = `${formatRupees(price.perHead)} a head`;
  const nights = price.nights.map((night) => ({
    label: formatDay(night.date),
    amount: night.price,
  }));
  return (
    <Stack>
      <AmountLines lines={price.lines} total={{ label: "Total", amount: price.total, hint }} />
      {nights.length > 1 && (
        <Button small variant="link" label="See each night" onPress={() => setShowsNights(true)} />
      )}
      <Sheet title="Each night" open={showsNights} onClose={() => setShowsNights(false)}>
        <AmountLines lines={nights} />
      </Sheet>
    </Stack>
  );
}

/** The bill for what is chosen, or why it can't be had. */
export function QuoteBill({ quote }: { quote: QuoteQuery }) {
  const { data, error } = quote;
  if (data) {
    const warning = data.obstacle ?? data.advice;
    return (
      <Stack gap={3}>
        <Bill price={data} />
        {warning !== null && <Notice tone={data.obstacle ? "danger" : "info"} message={warning} />}
      </Stack>
    );
  }
  if (!error) return <Skeleton height={170} corner="medium" />;
  return (
    <Notice tone="danger" message={error.message}>
      {error.isTemporary && (
        <Button small variant="link" label="Try again" onPress={quote.refetch} />
      )}
    </Notice>
  );
}
