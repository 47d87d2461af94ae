import type { DepositRecord } from "@amrai/core/contract/deposits";
import { formatRupees } from "@amrai/core/money";
import { orElse } from "@amrai/core/or-else";
import { t, translated } from "@amrai/core/translate";
import type { ReactNode } from "react";
import { Card } from "../../ui/card";
import { formatInstant } from "../../ui/dates";
import { DetailRow } from "../../ui/list-row";
import { Pill } from "../../ui/pill";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { Attachments } from "../attachments/attachments";

const names = translated(() =>
  orElse(t("Recorded"), {
    taken: t("Taken|of a deposit"),
    returned: t("Returned"),
    kept: t("Partly kept"),
  }),
);
const tones = { taken: "info", returned: "success", kept: "warning" } as const;

/** A deposit and what became of it. Before there is a booking, it has only its amount. */
export function DepositCard(props: {
  record: Partial<DepositRecord> | undefined;
  children?: ReactNode;
}) {
  const {
    deposit,
    status,
    recordedAt,
    kept = 0,
    returned = 0,
    reason,
    photos = [],
  } = props.record ?? {};
  if (!deposit) return null;
  return (
    <Card gap={2}>
      <Stack>
        <Row gap={2} wrap justify="space-between">
          <Text variant="strong">
            {t("Deposit of {amount}", { amount: formatRupees(deposit) })}
          </Text>
          {status && (
            <Pill tone={tones[status]} label={kept === deposit ? t("Kept") : names[status]} />
          )}
        </Row>
        <Text variant="small" color="muted">
          {recordedAt
            ? t("Recorded at the property on {time}", { time: formatInstant(recordedAt) })
            : t("It is taken and returned at the property, and is no part of the total.")}
        </Text>
      </Stack>
      {kept > 0 && <DetailRow label={t("Kept")} value={formatRupees(kept)} />}
      {kept > 0 && <DetailRow label={t("Returned")} value={formatRupees(returned)} />}
      {reason ? <Text selectable>{`“${reason}”`}</Text> : null}
      <Attachments photos={photos} />
      {props.children}
    </Card>
  );
}
