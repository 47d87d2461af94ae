import { sendReport } from "@amrai/core/contract/reports";
import { t, translated } from "@amrai/core/translate";
import Flag from "lucide-react-native/icons/flag";
import { useState } from "react";
import { useApiMutation } from "../api/queries";
import { useIsSignedIn } from "../api/session";
import { toast } from "../device/toast";
import { useNav } from "../navigation/use-nav";
import { IconButton } from "../ui/button";
import { ListRow } from "../ui/list-row";
import { ReasonSheet } from "../ui/reason-sheet";

const commonReasons = translated(() => ({
  listing: [
    t("The photos are not of this place"),
    t("I was asked to pay outside Amrai"),
    t("It is unsafe"),
  ],
  review: [t("It is abusive"), t("It is not about a stay here"), t("It shows personal details")],
}));

/** Reports a listing to staff, or, given `reviewId`, one of its reviews. */
export function ReportButton(subject: { propertyId: string; reviewId?: string }) {
  const nav = useNav();
  const signedIn = useIsSignedIn();
  const [open, setOpen] = useState(false);
  const report = useApiMutation(sendReport, {
    refreshes: [],
    onSuccess: () => toast.success(t("Thank you. Our staff will look into it.")),
  });
  const kind = subject.reviewId ? "review" : "listing";
  const title = kind === "review" ? t("Report this review") : t("Report this listing");
  const onPress = () => (signedIn ? setOpen(true) : nav.go("SignIn"));
  return (
    <>
      {kind === "review" ? (
        <IconButton icon={Flag} color="muted" label={title} onPress={onPress} />
      ) : (
        <ListRow icon={Flag} title={title} onPress={onPress} />
      )}
      {open && (
        <ReasonSheet
          open
          onClose={() => setOpen(false)}
          title={title}
          hint={t("Only our staff read this.")}
          suggestions={commonReasons[kind]}
          draft={`report:${subject.reviewId ?? subject.propertyId}`}
          confirmLabel={t("Send report")}
          onConfirm={(reason) => report.mutateAsync({ body: { ...subject, reason } })}
        />
      )}
    </>
  );
}
