import { reportThread, setThreadBlock } from "@amrai/core/contract/messages";
import type { Thread } from "@amrai/core/contract/messages";
import { t, translated } from "@amrai/core/translate";
import Ban from "lucide-react-native/icons/ban";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Flag from "lucide-react-native/icons/flag";
import House from "lucide-react-native/icons/house";
import Tag from "lucide-react-native/icons/tag";
import { useState } from "react";
import { useApiMutation } from "../../api/queries";
import { toast } from "../../device/toast";
import { useNav } from "../../navigation/use-nav";
import { IconButton } from "../../ui/button";
import { ConfirmSheet } from "../../ui/confirm-sheet";
import { Divided } from "../../ui/divider";
import { ListRow } from "../../ui/list-row";
import { ReasonSheet } from "../../ui/reason-sheet";
import { Sheet } from "../../ui/sheet";

const commonReasons = translated(() => [
  t("They are abusive"),
  t("I was asked to pay outside Amrai"),
  t("It is spam"),
]);

export function ThreadMenu({ thread, propertyId }: { thread: Thread; propertyId: string }) {
  const nav = useNav();
  const { id, withName, actions } = thread;
  const [shown, show] = useState<"menu" | "report" | "block">();
  const close = () => show(undefined);
  const block = useApiMutation(setThreadBlock);
  const report = useApiMutation(reportThread, {
    refreshes: [],
    onSuccess: () => toast.success(t("Thank you. Our staff will look into it.")),
  });
  const closeAnd = (next: () => void) => () => {
    close();
    next();
  };

  return (
    <>
      <IconButton icon={Ellipsis} label={t("More")} onPress={() => show("menu")} />
      <Sheet title={t("This conversation")} open={shown === "menu"} onClose={close}>
        <Divided>
          <ListRow
            icon={House}
            title={t("See the farmhouse")}
            onPress={closeAnd(() => nav.go("Property", { id: propertyId }))}
          />
          {actions.includes("offer") && (
            <ListRow
              icon={Tag}
              title={t("Make an offer")}
              onPress={closeAnd(() => nav.go("MakeOffer", { id: propertyId, threadId: id }))}
            />
          )}
          <ListRow icon={Flag} title={t("Report|an action")} onPress={() => show("report")} />
          {actions.includes("block") && (
            <ListRow
              icon={Ban}
              color="danger"
              title={t("Block {name}", { name: withName })}
              onPress={() => show("block")}
            />
          )}
        </Divided>
      </Sheet>
      {shown === "report" && (
        <ReasonSheet
          open
          onClose={close}
          title={t("Report this conversation")}
          hint={t("Our staff will read the conversation. {name} isn't told.", { name: withName })}
          suggestions={commonReasons}
          draft={`report:${id}`}
          confirmLabel={t("Send report")}
          onConfirm={(reason) => report.mutateAsync({ params: { id }, body: { reason } })}
        />
      )}
      <ConfirmSheet
        danger
        open={shown === "block"}
        isDone={thread.blockedBy === "you"}
        onClose={close}
        title={t("Block {name}?", { name: withName })}
        message={t(
          "Neither of you can write to the other until you unblock them, or a booking is confirmed.",
        )}
        confirmLabel={t("Block|a person")}
        onConfirm={() => block.mutateAsync({ params: { id }, body: { blocked: true } })}
      />
    </>
  );
}
