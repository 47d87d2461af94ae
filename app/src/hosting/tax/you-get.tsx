import { getListing } from "@amrai/core/contract/listings";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { ownerSharePercent } from "@amrai/core/pricing";
import { ratesOn } from "@amrai/core/tax/rates";
import { withheldLines } from "@amrai/core/tax/withholding";
import { ownerGets, rateStepAt } from "@amrai/core/tax/you-get";
import { t } from "@amrai/core/translate";
import { useApiQuery } from "../../api/queries";
import { useToday } from "../../api/server-clock";
import { useIsCoHost } from "../../shared/use-is-co-host";
import { AmountLine } from "../../ui/amount-lines";
import { Notice } from "../../ui/notice";
import { Stack } from "../../ui/stack";
import { useTaxStatus } from "./queries";

interface YouGetProps {
  /** The listing's. */
  id: string;
  /** The owner's price for one day, cleaning included. */
  stay: Paise;
  hint: string;
  /** Leaves out the steps from the price to the bank. */
  brief?: boolean;
}

export function YouGet({ id, stay, hint, brief }: YouGetProps) {
  const rates = ratesOn(useToday());
  const status = useTaxStatus().data;
  const listing = useApiQuery(getListing, { params: { id } }).data;
  // A co-host does not know how the owner is taxed.
  if (useIsCoHost(id) || !status || !listing) {
    return (
      <AmountLine
        strong
        label={t("The owner's share, before tax")}
        hint={hint}
        amount={ownerGets(stay, null).transfer}
      />
    );
  }
  const ownerRegistered = status.gstins.some(
    (each) => each.status === "verified" && each.state === listing.state,
  );
  const { ownerPayout, withheld, transfer } = ownerGets(
    stay,
    status.isOn ? { ...status, rates, ownerRegistered } : null,
  );
  const steps = [
    { label: t("Your {percent}%", { percent: ownerSharePercent }), amount: ownerPayout },
    ...withheldLines(withheld),
  ];
  return (
    <Stack gap={2.5}>
      {status.isOn && !brief && steps.map((step) => <AmountLine key={step.label} {...step} />)}
      <AmountLine strong color="primary" label={t("You get")} hint={hint} amount={transfer} />
    </Stack>
  );
}

/** Under price fields. Each key says what its price is for, and a value may still be half typed. */
export function WhatPricesGive({ id, prices }: { id: string; prices: Record<string, unknown> }) {
  const cleaningFee = useApiQuery(getListing, { params: { id } }).data?.cleaningFee;
  const days = Object.entries(prices).flatMap(([hint, price]) =>
    typeof price === "number" && cleaningFee !== undefined
      ? [{ hint, stay: price + cleaningFee }]
      : [],
  );
  return (
    <>
      {days.map((day) => (
        <YouGet brief key={day.hint} id={id} {...day} />
      ))}
      <RateStepWarning stays={days.map(({ stay }) => stay)} />
    </>
  );
}

/** Warns of the first of these prices for a day that lies just above the lower rate of GST. */
export function RateStepWarning({ stays }: { stays: Paise[] }) {
  const rates = ratesOn(useToday());
  const isOn = useTaxStatus().data?.isOn;
  const stay = stays.find((each) => rateStepAt(each, rates)) ?? 0;
  const step = rateStepAt(stay, rates);
  if (!isOn || !step) return null;
  const ceiling = formatRupees(step.ceiling);
  return (
    <Notice
      tone="warning"
      title={t("{amount} leaves you less than {ceiling} would", {
        amount: formatRupees(stay),
        ceiling,
      })}
      message={t(
        "Above {ceiling} a day, cleaning and extras included, GST rises from {low}% to {high}%. After GST you are {loss} worse off, and catch up only at {evenAt}.",
        {
          ceiling,
          low: rates.lowStayPercent,
          high: rates.highStayPercent,
          loss: formatRupees(step.loss),
          evenAt: formatRupees(step.evenAt),
        },
      )}
    />
  );
}
