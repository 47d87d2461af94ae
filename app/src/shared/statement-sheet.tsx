import type { getStatement } from "@amrai/core/contract/earnings";
import type { getLedger } from "@amrai/core/contract/staff";
import { addDays, monthStart } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { formatMonth } from "@amrai/core/wording";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { useDownload } from "../api/download";
import { useToday } from "../api/server-clock";
import { Button, IconButton } from "../ui/button";
import { Card } from "../ui/card";
import { choicesOf } from "../ui/choice";
import { Segments } from "../ui/segments";
import { Sheet } from "../ui/sheet";
import { Row } from "../ui/stack";
import { Text } from "../ui/text";

interface StatementSheetProps {
  name: string;
  route: typeof getStatement | typeof getLedger;
  open: boolean;
  onClose: () => void;
}

const spanNames = { month: "Month", year: "Financial year", all: "Everything" };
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
      title={`Download the ${name}`}
      footer={<Button label="Download" busy={isPending} onPress={save} />}
    >
      <Text color="muted">A CSV file, which opens in Excel.</Text>
      <Segments
        label="Period"
        options={choicesOf(spanNames)}
        value={span}
        onChange={(chosen) => choose({ span: chosen, ago: 0 })}
      />
      <Card padding={2}>
        <Row>
          <IconButton
            icon={ChevronLeft}
            label="Earlier"
            disabled={span === "all"}
            onPress={() => choose({ span, ago: ago + 1 })}
          />
          <Text flex variant="strong" align="center" aria-live="polite">
            {label}
          </Text>
          <IconButton
            icon={ChevronRight}
            label="Later"
            disabled={ago === 0}
            onPress={() => choose({ span, ago: ago - 1 })}
          />
        </Row>
      </Card>
    </Sheet>
  );
}

/** The month or financial year that lies `ago` before today's. */
function periodOf(
  span: Span,
  ago: number,
  today: IsoDate,
): { label: string; from?: IsoDate; to?: IsoDate } {
  if (span === "all") return { label: "From the start" };
  const months = (from: IsoDate, count: number) => ({
    from,
    to: addDays(monthStart(from, count), -1),
  });
  if (span === "month") {
    const month = monthStart(today, -ago);
    return { label: formatMonth(month), ...months(month, 1) };
  }
  const year = Number(monthStart(today, -3).slice(0, 4)) - ago;
  return { label: `Apr ${year} – Mar ${year + 1}`, ...months(`${year}-04-01`, 12) };
}
