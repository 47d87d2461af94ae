import type { getStatement } from "@amrai/core/contract/earnings";
import type { getLedger } from "@amrai/core/contract/staff";
import { addDays, monthStart } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { formatMonth } from "@amrai/core/wording";
import { useState } from "react";
import { useDownload } from "../api/download";
import { useToday } from "../api/server-clock";
import { Button } from "../ui/button";
import { Sheet } from "../ui/sheet";
import { Text } from "../ui/text";
import { RadioChoices } from "../ui/toggles";

interface StatementSheetProps {
  name: string;
  route: typeof getStatement | typeof getLedger;
  open: boolean;
  onClose: () => void;
}

export function StatementSheet({ name, route, open, onClose }: StatementSheetProps) {
  const periods = periodsUpTo(useToday());
  const [chosen, setChosen] = useState(2);
  const { download, isPending } = useDownload(route);
  const save = () => {
    const { from, to } = periods[chosen] ?? {};
    download(
      { query: { from, to }, fileName: `amrai-${name}-${from ?? "all"}.csv` },
      { onSuccess: onClose },
    );
  };
  return (
    <Sheet
      {...{ open, onClose }}
      title={`Download the ${name}`}
      footer={<Button label="Download" busy={isPending} onPress={save} />}
    >
      <Text color="muted">A CSV file, which opens in Excel.</Text>
      <RadioChoices
        label="Period"
        options={periods.map(({ label }, value) => ({ label, value }))}
        value={chosen}
        onChange={setChosen}
      />
    </Sheet>
  );
}

function periodsUpTo(today: IsoDate): { label: string; from?: IsoDate; to?: IsoDate }[] {
  const span = (label: string, from: IsoDate, months: number) => ({
    label,
    from,
    to: addDays(monthStart(from, months), -1),
  });
  const april = `${monthStart(today, -3).slice(0, 4)}-04-01`;
  return [
    ...[monthStart(today), monthStart(today, -1)].map((month) =>
      span(formatMonth(month), month, 1),
    ),
    span("This financial year", april, 12),
    span("Last financial year", monthStart(april, -12), 12),
    { label: "Everything" },
  ];
}
