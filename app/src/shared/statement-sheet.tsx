import type { getStatement } from "@amrai/core/contract/earnings";
import type { getLedger } from "@amrai/core/contract/staff";
import { addDays, monthStart } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { financialYearOf, firstDayOf, formatFinancialYear } from "@amrai/core/tax/financial-year";
import { t, translated } from "@amrai/core/translate";
import { formatMonth } from "@amrai/core/wording";
import { useState } from "react";
import { useDownload } from "../api/download";
import { useToday } from "../api/server-clock";
import { Button } from "../ui/button";
import { choicesOf } from "../ui/choice";
import { PeriodStepper } from "../ui/period-stepper";
import { Segments } from "../ui/segments";
import { Sheet } from "../ui/sheet";
import { Text } from "../ui/text";

interface StatementSheetProps {
  name: "statement" | "ledger";
  route: typeof getStatement | typeof getLedger;
  open: boolean;
  onClose: () => void;
}

const spanNames = translated(() => ({
  month: t("Month"),
  year: t("Financial year"),
  all: t("Everything"),
}));
type Span = keyof typeof spanNames;

export function StatementSheet({ name, route, open, onClose }: StatementSheetProps) {
  const [{ span, ago }, choose] = useState<{ span: Span; ago: number }>({ span: "year", ago: 0 });
  const { label, from, to } = periodOf(span, ago, useToday());
  const { download, isPending } = useDownload(route);
  const save = () =>
    download(
      { query: { from, to }, fileName: `amrai-${name}-${from ?? "all"}.csv` },
      { onSuccess: onClose },
    );
  return (
    <Sheet
      {...{ open, onClose }}
      title={name === "ledger" ? t("Download the ledger") : t("Download the statement")}
      footer={<Button label={t("Download")} busy={isPending} onPress={save} />}
    >
      <Text color="muted">{t("A CSV file, which opens in Excel.")}</Text>
      <Segments
        label={t("Period")}
        options={choicesOf(spanNames)}
        value={span}
        onChange={(chosen) => choose({ span: chosen, ago: 0 })}
      />
      <PeriodStepper
        {...{ label, ago }}
        mostAgo={span === "all" ? 0 : undefined}
        onChange={(chosen) => choose({ span, ago: chosen })}
      />
    </Sheet>
  );
}

/** The month or financial year that lies `ago` before today's. */
function periodOf(
  span: Span,
  ago: number,
  today: IsoDate,
): { label: string; from?: IsoDate; to?: IsoDate } {
  if (span === "all") return { label: t("From the start") };
  const months = (from: IsoDate, count: number) => ({
    from,
    to: addDays(monthStart(from, count), -1),
  });
  if (span === "month") {
    const month = monthStart(today, -ago);
    return { label: formatMonth(month), ...months(month, 1) };
  }
  const year = financialYearOf(today) - ago;
  return { label: formatFinancialYear(year), ...months(firstDayOf(year), 12) };
}
