import type { Quote } from "@amrai/core/contract/bookings";
import { formatRupees } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import { memo, useState } from "react";
import { useLanguage } from "../../api/language";
import { AmountLines } from "../../ui/amount-lines";
import { Button } from "../../ui/button";
import { formatDay } from "../../ui/dates";
import { Notice } from "../../ui/notice";
import { Sheet } from "../../ui/sheet";
import { Skeleton } from "../../ui/skeleton";
import { Stack } from "../../ui/stack";
import type { QuoteQuery } from "./queries";

/** The itemised price of a quote or of a booking. */
export const Bill = memo(function Bill({
  price,
}: {
  price: Pick<Quote, "lines" | "nights" | "total" | "perHead">;
}) {
  useLanguage();
  const [showsNights, setShowsNights] = useState(false);
  const hint = t("{amount} a head", { amount: formatRupees(price.perHead) });
  const nights = price.nights.map((night) => ({
    label: formatDay(night.date),
    amount: night.price,
  }));
  return (
    <Stack>
      <AmountLines lines={price.lines} total={{ label: t("Total"), amount: price.total, hint }} />
      {nights.length > 1 && (
        <Button
          small
          variant="link"
          label={t("See each night")}
          onPress={() => setShowsNights(true)}
        />
      )}
      <Sheet title={t("Each night")} open={showsNights} onClose={() => setShowsNights(false)}>
        <AmountLines lines={nights} />
      </Sheet>
    </Stack>
  );
});

/** The bill for what is chosen. */
export function QuoteBill({ quote: { data, error } }: { quote: QuoteQuery }) {
  if (!data) return !error && <Skeleton height={170} corner="medium" />;
  return (
    <Stack gap={3}>
      <Bill price={data} />
      {data.advice !== null && data.obstacle === null && <Notice message={data.advice} />}
    </Stack>
  );
}

/** Why what is chosen can't be paid for, if it can't. */
export function QuoteProblem({ quote: { data, error, refetch } }: { quote: QuoteQuery }) {
  const message = data ? data.obstacle : error?.message;
  if (!message) return null;
  return (
    <Notice tone="danger" message={message}>
      {error?.isTemporary && (
        <Button small variant="link" label={t("Try again")} onPress={refetch} />
      )}
    </Notice>
  );
}
