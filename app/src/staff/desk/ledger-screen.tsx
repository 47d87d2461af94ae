import { getLedger } from "@amrai/core/contract/staff";
import { getBalances } from "@amrai/core/contract/staff-money";
import type { Account } from "@amrai/core/ledger";
import { noop } from "@tanstack/react-query";
import Download from "lucide-react-native/icons/download";
import PencilLine from "lucide-react-native/icons/pencil-line";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useApiQuery } from "../../api/queries";
import { useToday } from "../../api/server-clock";
import { StatementSheet } from "../../shared/statement-sheet";
import { AmountLines } from "../../ui/amount-lines";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { DateField } from "../../ui/forms/date-field";
import { useForm } from "../../ui/forms/use-form";
import { QueryView } from "../../ui/query-view";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { RowsSkeleton } from "../../ui/skeleton";
import { Row } from "../../ui/stack";
import { CorrectionSheet } from "./correction-sheet";

const hints: Partial<Record<Account, string>> = {
  gateway: "Match it with Razorpay's dashboard",
  bank: "Match it with the bank's statement",
};

export function LedgerScreen() {
  const today = useToday();
  const [sheet, setSheet] = useState<"download" | "correction">();
  const close = () => setSheet(undefined);
  const form = useForm(getBalances.query, { defaults: {}, onSubmit: noop });
  const on = useWatch({ control: form.control, name: "on" });
  const balances = useApiQuery(getBalances, { query: { on } });
  return (
    <Screen
      title="Ledger"
      onRefresh={balances.refetch}
      footer={
        <Button icon={Download} label="Download the ledger" onPress={() => setSheet("download")} />
      }
    >
      <Section title="Balances">
        <DateField form={form} name="on" label="At the end of" placeholder="Today" max={today} />
        <QueryView query={balances} skeleton={<RowsSkeleton />}>
          {({ accounts }) => (
            <Card>
              <AmountLines
                lines={accounts.map(({ account, name, balance }) => ({
                  label: name,
                  amount: balance,
                  hint: hints[account],
                }))}
              />
            </Card>
          )}
        </QueryView>
      </Section>
      <Section
        title="Corrections"
        hint="For what a statement shows and the ledger lacks, such as a bank's charge. Each shows in the log."
      >
        <Row>
          <Button
            small
            variant="secondary"
            icon={PencilLine}
            label="Post a correction"
            onPress={() => setSheet("correction")}
          />
        </Row>
      </Section>
      <StatementSheet name="ledger" route={getLedger} open={sheet === "download"} onClose={close} />
      {sheet === "correction" && <CorrectionSheet onClose={close} />}
    </Screen>
  );
}
