import { changeRoutes } from "@amrai/core/contract/changes";
import type { OpenChange } from "@amrai/core/contract/changes";
import type { Party } from "@amrai/core/lifecycle";
import { useState } from "react";
import { useOnline } from "../../api/online";
import { refresh, useApiMutation } from "../../api/queries";
import { toast } from "../../device/toast";
import { Button } from "../../ui/button";
import type { ButtonProps } from "../../ui/button";
import { Card } from "../../ui/card";
import { ConfirmSheet } from "../../ui/confirm-sheet";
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

const titles: Record<Party, Record<OpenChange["status"], string>> = {
  guest: {
    awaiting_payment: "Your change awaits its payment",
    awaiting_owner: "Your change is with the owner",
    awaiting_guest: "The owner proposes a change",
  },
  owner: {
    awaiting_payment: "The guest is paying for a change",
    awaiting_owner: "The guest asks for a change",
    awaiting_guest: "Your change is with the guest",
  },
};

/** A change that waits for a payment or an answer. Whoever must answer also sees its deadlines. */
export function OpenChangeCard({ change, reader }: OpenChangeProps) {
  const { status, expiresAt, proposedBy } = change;
  return (
    <Card selected gap={4}>
      <Stack gap={2}>
        {expiresAt && <Countdown until={expiresAt} onEnd={() => refresh()} />}
        <Stack>
          <Text variant="heading">{titles[reader][status]}</Text>
          <Text variant="small" color="muted">
            Until it is settled, the booking stands as it is.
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
                ? "If you cancel after this change"
                : "If the guest cancels after this change"}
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
  const [isAsking, setAsking] = useState(false);
  const withdrawing = useApiMutation(changeRoutes[reader].withdraw);
  const stands = "The booking stays as it is.";
  const mayHavePaid = reader === "guest" && change.payNow > 0;
  return (
    <>
      <Button
        variant="secondary"
        label="Withdraw change"
        disabled={!useOnline()}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={isAsking}
        onClose={() => setAsking(false)}
        title="Withdraw this change?"
        message={mayHavePaid ? `${stands} Whatever you paid for the change comes back.` : stands}
        confirmLabel="Yes, withdraw it"
        onConfirm={() => withdrawing.mutateAsync({ params: { id: change.id } })}
      />
    </>
  );
}

const commonReasons = {
  guest: ["That isn't what we agreed", "It doesn't suit us"],
  owner: ["Those dates don't suit", "The group is too large", "It is too late to arrange"],
};

/** Decline, beside the reader's own way to accept. */
export function ChangeAnswers({
  change,
  reader,
  accept,
}: OpenChangeProps & { accept: ButtonProps }) {
  const [isDeclining, setDeclining] = useState(false);
  const rejecting = useApiMutation(changeRoutes[reader].reject);
  const offline = !useOnline();
  async function decline(reason: string) {
    await rejecting.mutateAsync({ params: { id: change.id }, body: { reason } });
    toast.success("Change declined");
  }
  return (
    <Row gap={3}>
      <Button
        variant="secondary"
        label="Decline"
        disabled={offline || accept.busy}
        onPress={() => setDeclining(true)}
      />
      <Button flex {...accept} disabled={offline || accept.disabled} />
      <ReasonSheet
        danger
        open={isDeclining}
        onClose={() => setDeclining(false)}
        title="Decline this change?"
        message="The booking stays as it is."
        hint={reader === "guest" ? "The owner will read this." : "The guest will read this."}
        suggestions={commonReasons[reader]}
        draft={`change-rejection:${change.id}`}
        confirmLabel="Decline change"
        onConfirm={decline}
      />
    </Row>
  );
}
