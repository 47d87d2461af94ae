import { agreementKinds, agreements } from "@amrai/core/agreements";
import type { Agreement } from "@amrai/core/agreements";
import { t } from "@amrai/core/translate";
import { useMutation } from "@tanstack/react-query";
import ScrollText from "lucide-react-native/icons/scroll-text";
import { messageOf } from "../../api/api-error";
import { toast } from "../../device/toast";
import { Button } from "../../ui/button";
import { Notice } from "../../ui/notice";
import { PageLinks } from "./agreement-line";
import { accept, useDueAgreements } from "./use-agreements";

/** Asks without standing in the way: a guest on the road must still reach their directions. */
export function AgreementPrompt({ about = agreementKinds }: { about?: Agreement[] }) {
  const due = useDueAgreements(about);
  const accepting = useMutation({
    mutationFn: accept,
    onSuccess: () => toast.success(t("Thank you. That is recorded")),
    onError: (error) => toast.error(messageOf(error)),
  });
  if (due.length === 0) return null;
  return (
    <Notice
      icon={ScrollText}
      title={t("Please read and accept")}
      message={t("Bookings already made keep their prices and policy.")}
    >
      <PageLinks pages={due.map((kind) => agreements[kind])} />
      <Button
        small
        variant="secondary"
        label={t("I agree")}
        busy={accepting.isPending}
        onPress={() => accepting.mutate(due)}
      />
    </Notice>
  );
}
