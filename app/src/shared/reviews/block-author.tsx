import { listBlockedReviews, setReviewBlock } from "@amrai/core/contract/messages";
import { minuteMs } from "@amrai/core/dates";
import { t } from "@amrai/core/translate";
import Ban from "lucide-react-native/icons/ban";
import { useState } from "react";
import { useApiMutation, useApiQuery } from "../../api/queries";
import { useIsSignedIn } from "../../api/session";
import { Button, IconButton } from "../../ui/button";
import { ConfirmSheet } from "../../ui/confirm-sheet";

export function useIsBlocked(reviewId: string): boolean {
  const options = { enabled: useIsSignedIn(), keepOffline: true, staleTime: minuteMs };
  return useApiQuery(listBlockedReviews, {}, options).data?.ids.includes(reviewId) ?? false;
}

export function BlockAuthor({ reviewId }: { reviewId: string }) {
  const [isAsking, setAsking] = useState(false);
  const isBlocked = useIsBlocked(reviewId);
  const save = useApiMutation(setReviewBlock, { refreshes: [listBlockedReviews] });
  const input = { params: { id: reviewId }, body: { blocked: !isBlocked } };
  if (!useIsSignedIn()) return null;
  if (isBlocked) {
    return (
      <Button
        small
        variant="quiet"
        label={t("Unblock")}
        busy={save.isPending}
        onPress={() => save.mutate(input)}
      />
    );
  }
  return (
    <>
      <IconButton
        icon={Ban}
        color="muted"
        label={t("Block this guest")}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        danger
        open={isAsking}
        onClose={() => setAsking(false)}
        title={t("Block this guest?")}
        message={t("You won't see their reviews, and they can't write to you. They aren't told.")}
        confirmLabel={t("Block|a person")}
        onConfirm={() => save.mutateAsync(input)}
      />
    </>
  );
}
