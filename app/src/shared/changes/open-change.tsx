import { changeRoutes } from "@amrai/core/contract/changes";
import type { OpenChange } from "@amrai/core/contract/changes";
import type { Party } from "@amrai/core/lifecycle";
import { t, translated } from "@amrai/core/translate";
import { useState } from "react";
import { useOnline } from "../../api/online";
import { refresh, useApiMutation } from "../../api/queries";
import { toast } from "../../device/toast";
import { Button } from "../../ui/button";
import type { ButtonProps } from "../../ui/button";
import { Card } from "../../ui/card";
import { ConfirmButton } from "../../ui/confirm-sheet";
import { Countdown } from "../../ui/countdown";
import { Divided } from "../../ui/divider";
import { ReasonSheet } from "../../ui/reason-sheet";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { BeforeAndAfter, ChangeMoney, NewDeadlines } from "./change-summary";

interface OpenChangeProps {
  change: OpenChange;
  reader: Party;
}

export const openChangeTitles: Record<Party, Record<OpenChange["status"], string>> = translated(
  () => ({
    guest: {
      awaiting_payment: t("Your change awaits its payment"),
      awaiting_owner: t("Your change is with the owner"),
      awaiting_guest: t("The owner proposes a change"),
    },
    owner: {
      awaiting_payment: t("The guest is paying for a change"),
      awaiting_owner: t("The guest asks for a change"),
      awaiting_guest: t("Your change is with the guest"),
    },
  }),
);

/** A change that waits for a payment or an answer. Whoever must answer also sees its deadlines. */
export function OpenChangeCard({ change, reader }: OpenChangeProps) {
  const { status, expiresAt, proposedBy } = change;
  return (
    <Card selected gap={4}>
      <Stack gap={2}>
        {expiresAt && <Countdown until={expiresAt} onEnd={() => refresh()} />}
        <Stack>
          <Text variant="heading">{openChangeTitles[reader][status]}</Text>
          <Text variant="small" color="muted">
            {t("Until it is settled, the booking stands as it is.")}
          </Text>
        </Stack>
      </Stack>
      <Divided gap={4}>
        <BeforeAndAfter change={change} />
        <ChangeMoney {...{ change, reader }} isPaid={status === "awaiting_owner"} />
        {status === `awaiting_${reader}` && (
          <Stack gap={2}>
            <Text variant="caption" color="muted">
              {reader === "guest"
                ? t("If you cancel after this change")
                : t("If the guest cancels after this change")}
            </Text>
            <NewDeadlines {...{ change, reader }} />
          </Stack>
        )}
      </Divided>
      {proposedBy === reader && <Withdrawal {...{ change, reader }} />}
    </Card>
  );
}

function Withdrawal({ change, reader }: OpenChangeProps) {
  const withdrawing = useApiMutation(changeRoutes[reader].withdraw);
  const stands = t("The booking stays as it is.");
  const mayHavePaid = reader === "guest" && change.payNow > 0;
  return (
    <ConfirmButton
      button={{ variant: "secondary", label: t("Withdraw change"), disabled: !useOnline() }}
      title={t("Withdraw this change?")}
      message={
        mayHavePaid ? `${stands} ${t("Whatever you paid for the change comes back.")}` : stands
      }
      confirmLabel={t("Yes, withdraw it")}
      onConfirm={() => withdrawing.mutateAsync({ params: { id: change.id } })}
    />
  );
}

const commonReasons = translated(() => ({
  guest: [t("That isn't what we agreed"), t("It doesn't suit us")],
  owner: [t("Those dates don't suit"), t("The group is too large"), t("It is too late to arrange")],
}));

/** Reject, beside the reader's own way to accept. */
export function ChangeAnswers({
  change,
  reader,
  accept,
}: OpenChangeProps & { accept: ButtonProps }) {
  const [isRejecting, setRejecting] = useState(false);
  const rejecting = useApiMutation(changeRoutes[reader].reject);
  const offline = !useOnline();
  async function reject(reason: string) {
    await rejecting.mutateAsync({ params: { id: change.id }, body: { reason } });
    toast.success(t("Change rejected"));
  }
  return (
    <Row gap={3}>
      <Button
        variant="secondary"
        label={t("Reject")}
        disabled={offline || accept.busy}
        onPress={() => setRejecting(true)}
      />
      <Button flex {...accept} disabled={offline || accept.disabled} />
      <ReasonSheet
        danger
        open={isRejecting}
        onClose={() => setRejecting(false)}
        title={t("Reject this change?")}
        message={t("The booking stays as it is.")}
        hint={reader === "guest" ? t("The owner will read this.") : t("The guest will read this.")}
        suggestions={commonReasons[reader]}
        draft={`change-rejection:${change.id}`}
        confirmLabel={t("Reject change")}
        onConfirm={reject}
      />
    </Row>
  );
}
