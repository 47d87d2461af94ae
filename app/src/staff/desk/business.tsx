import { getBusiness } from "@amrai/core/contract/business";
import type { BusinessMonth } from "@amrai/core/contract/business";
import { counted, formatMonth } from "@amrai/core/wording";
import { useState } from "react";
import { useApiQuery } from "../../api/queries";
import { useFinancialYear } from "../../shared/tax/use-financial-year";
import { AmountLines } from "../../ui/amount-lines";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { Divider } from "../../ui/divider";
import { EmptyState } from "../../ui/empty-state";
import { PeriodStepper } from "../../ui/period-stepper";
import { QueryList } from "../../ui/query-list";
import { Text } from "../../ui/text";
import { MonthsTax } from "./months-tax";

export function Business() {
  const { year, stepper } = useFinancialYear();
  const query = useApiQuery(getBusiness, { query: { year } });
  const [opened, open] = useState<string>();
  const month = query.data?.items.find((each) => each.month === opened);
  return (
    <>
      <QueryList
        query={query}
        columnWidth={340}
        header={<PeriodStepper {...stepper} />}
        empty={<EmptyState drawing="money" title="No money moved in this year" />}
      >
        {(each) => <MonthCard month={each} onOpen={() => open(each.month)} />}
      </QueryList>
      {month && <MonthsTax month={month} onClose={() => open(undefined)} />}
    </>
  );
}

function MonthCard({ month, onOpen }: { month: BusinessMonth; onOpen: () => void }) {
  const name = formatMonth(month.month);
  return (
    <Card>
      <Text variant="heading">{name}</Text>
      <AmountLines
        lines={[
          { label: counted(month.bookings, "booking"), amount: month.value },
          { label: "Refunds", amount: month.refunds },
          {
            label: "Revenue",
            hint: "After tax and fees",
            amount: month.revenue,
            color: month.revenue < 0 ? "danger" : "primary",
          },
        ]}
      />
      <Divider />
      <AmountLines
        lines={[
          { label: "Owed to owners", amount: month.owedToOwners },
          { label: "Owed in tax", amount: month.owedToGovernment },
        ]}
      />
      <Button
        small
        variant="secondary"
        label="Tax and returns"
        aria-label={`Tax and returns for ${name}`}
        onPress={onOpen}
      />
    </Card>
  );
}
