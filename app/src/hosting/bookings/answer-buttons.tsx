import { acceptRequest, rejectRequest } from "@amrai/core/contract/booking-answers";
import type { HostRequest } from "@amrai/core/contract/earnings";
import { t, translated } from "@amrai/core/translate";
import { useState } from "react";
import { ApiError, messageOf } from "../../api/api-error";
import { useOnline } from "../../api/online";
import { useApiMutation } from "../../api/queries";
import { toast } from "../../device/toast";
import { Button } from "../../ui/button";
import { ConfirmSheet } from "../../ui/confirm-sheet";
import { ReasonSheet } from "../../ui/reason-sheet";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { ClashNotice } from "./clash-notice";

const commonReasons = translated(() => [
  t("The dates are taken"),
  t("The group is too large"),
  t("Repairs are under way"),
]);

export type Answer = "accepted" | "rejected";

interface AnswerButtonsProps {
  request: HostRequest;
  onAnswered?: (answer: Answer) => void;
}

export function AnswerButtons({ request, onAnswered }: AnswerButtonsProps) {
  const { id } = request;
  const [sheet, setSheet] = useState<"reject" | "clash">();
  const accepting = useApiMutation(acceptRequest, { onSuccess: () => onAnswered?.("accepted") });
  const rejecting = useApiMutation(rejectRequest, { onSuccess: () => onAnswered?.("rejected") });
  const offline = !useOnline();
  const close = () => setSheet(undefined);

  async function accept(despiteClash: boolean) {
    await accepting.mutateAsync({ params: { id }, body: { despiteClash } });
    toast.success(t("Booking confirmed"));
  }
  async function reject(reason: string) {
    await rejecting.mutateAsync({ params: { id }, body: { reason } });
    toast.success(t("Request rejected. We're refunding the guest"));
  }
  function explain(error: unknown) {
    if (error instanceof ApiError && error.code === "calendar_clash") setSheet("clash");
    else toast.error(messageOf(error));
  }

  return (
    <Row gap={3}>
      <Button
        flex
        variant="secondary"
        label={t("Reject")}
        disabled={offline}
        onPress={() => setSheet("reject")}
      />
      {request.listingSuspended ? (
        <Text flex variant="small" color="muted">
          {t("You can't accept while this listing is suspended.")}
        </Text>
      ) : (
        <Button
          flex
          label={t("Accept")}
          disabled={offline}
          busy={accepting.isPending}
          onPress={() => accept(false).catch(explain)}
        />
      )}
      <ReasonSheet
        danger
        open={sheet === "reject"}
        onClose={close}
        title={t("Reject this request?")}
        message={
          request.takenElsewhere
            ? t("The guest gets a full refund. Nights taken elsewhere stay closed.")
            : t("The guest gets a full refund. The dates are free again.")
        }
        hint={t("The guest will read this.")}
        suggestions={commonReasons}
        draft={`request-rejection:${id}`}
        confirmLabel={t("Reject request")}
        onConfirm={reject}
      />
      <ConfirmSheet
        danger
        open={sheet === "clash"}
        onClose={close}
        title={t("Accept this request?")}
        confirmLabel={t("Accept anyway")}
        onConfirm={() => accept(true)}
      >
        <ClashNotice request={request} />
      </ConfirmSheet>
    </Row>
  );
}
