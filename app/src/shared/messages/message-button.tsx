import { openBookingThread } from "@amrai/core/contract/messages";
import type { Party } from "@amrai/core/lifecycle";
import { t, translated } from "@amrai/core/translate";
import MessageSquare from "lucide-react-native/icons/message-square";
import { useApiMutation } from "../../api/queries";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import type { ButtonProps } from "../../ui/button";
import { useDraft } from "../../ui/forms/drafts";

const labels = translated(() => ({ guest: t("Message the owner"), owner: t("Message the guest") }));

interface MessageButtonProps extends Pick<ButtonProps, "variant"> {
  bookingId: string;
  reader: Party;
}

export function MessageButton({ bookingId, reader, variant = "secondary" }: MessageButtonProps) {
  const nav = useNav();
  // Remembered, so that a thread that has been opened once opens with no signal too.
  const [known, remember] = useDraft(`thread-of:${bookingId}`, "");
  const opening = useApiMutation(openBookingThread[reader], {
    refreshes: [],
    onSuccess({ threadId }) {
      remember(threadId);
      nav.go("Thread", { id: threadId });
    },
  });
  return (
    <Button
      variant={variant}
      icon={MessageSquare}
      label={labels[reader]}
      busy={opening.isPending}
      onPress={() =>
        known ? nav.go("Thread", { id: known }) : opening.mutate({ params: { id: bookingId } })
      }
    />
  );
}
