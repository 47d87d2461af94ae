import { getTaxYear } from "@amrai/core/contract/owner-tax";
import { formatRupees } from "@amrai/core/money";
import { ratesOn } from "@amrai/core/tax/rates";
import { withheldLines } from "@amrai/core/tax/withholding";
import { howOwnersAreTaxed } from "@amrai/core/tax/you-get";
import { t } from "@amrai/core/translate";
import { refresh, useApiQuery } from "../../api/queries";
import { useToday } from "../../api/server-clock";
import { useFinancialYear } from "../../shared/tax/use-financial-year";
import { AmountLines } from "../../ui/amount-lines";
import { Card } from "../../ui/card";
import { Divided } from "../../ui/divider";
import { EmptyState } from "../../ui/empty-state";
import { Fold } from "../../ui/fold";
import { ListRow } from "../../ui/list-row";
import { PeriodStepper } from "../../ui/period-stepper";
import { QueryView } from "../../ui/query-view";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { Skeleton } from "../../ui/skeleton";
import { Text } from "../../ui/text";
import { useTaxStatus } from "./queries";
import { Registration } from "./registration";

export function TaxScreen() {
  return (
    <Screen title={t("GST and tax")} onRefresh={() => refresh()}>
      <QueryView query={useTaxStatus()}>
        {(status) =>
          status.isOn ? (
            <>
              <Registration status={status} />
              <YearSummary />
              <HowItWorks />
            </>
          ) : (
            <EmptyState
              drawing="money"
              title={t("We withhold no tax")}
              message={t("Your whole share goes to your bank.")}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function YearSummary() {
  const { year, stepper } = useFinancialYear();
  return (
    <Section
      title={t("Your financial year")}
      hint={t("Each taxed stay counts from its check-out.")}
    >
      <PeriodStepper {...stepper} />
      <QueryView
        query={useApiQuery(getTaxYear, { query: { year } })}
        skeleton={<Skeleton height={180} />}
      >
        {({ gross, commission, commissionGst, transfer, ...withheld }) =>
          gross === 0 && transfer === 0 ? (
            <Text color="muted">{t("No stay has earned in this year.")}</Text>
          ) : (
            <Card>
              <AmountLines
                lines={[
                  { label: t("Your prices, less refunds"), amount: gross },
                  {
                    label: t("Amrai's commission"),
                    amount: -commission,
                    hint: t("Includes {amount} of GST", { amount: formatRupees(commissionGst) }),
                  },
                  ...withheldLines(withheld),
                ]}
                total={{ label: t("For your bank"), amount: transfer }}
              />
            </Card>
          )
        }
      </QueryView>
    </Section>
  );
}

function HowItWorks() {
  const rates = ratesOn(useToday());
  return (
    <Fold title={t("How it works")} gist={t("What we withhold, and why")}>
      <Divided>
        {howOwnersAreTaxed(rates).map(({ title, detail }) => (
          <ListRow key={title} title={title} subtitle={detail} />
        ))}
      </Divided>
    </Fold>
  );
}
