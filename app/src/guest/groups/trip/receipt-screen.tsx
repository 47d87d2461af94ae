import { getFriendsReceipt } from "@amrai/core/contract/invoices";
import { t } from "@amrai/core/translate";
import Download from "lucide-react-native/icons/download";
import { useDownload } from "../../../api/download";
import { EmptyState } from "../../../ui/empty-state";
import { Screen } from "../../../ui/screen";

/** Where the link in a friend's email leads. */
export function ReceiptScreen({ token }: { token: string }) {
  const { download, isPending } = useDownload(getFriendsReceipt);
  const onPress = () => download({ params: { token }, fileName: "amrai-receipt.pdf" });
  return (
    <Screen title={t("Your receipt")}>
      <EmptyState
        drawing="money"
        title={t("The receipt for your share")}
        message={t("Save a copy now, since this link stops working some time after the trip.")}
        action={{ label: t("Save as PDF"), icon: Download, busy: isPending, onPress }}
      />
    </Screen>
  );
}
