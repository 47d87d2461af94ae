import { removeVote, withdrawShortlist } from "@amrai/core/contract/shortlists";
import type { SharedShortlist } from "@amrai/core/contract/shortlists";
import { t } from "@amrai/core/translate";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useApiMutation } from "../../../api/queries";
import { useNav } from "../../../navigation/use-nav";
import { Avatar } from "../../../ui/avatar";
import { IconButton } from "../../../ui/button";
import { ConfirmSheet } from "../../../ui/confirm-sheet";
import { Divided } from "../../../ui/divider";
import { ListRow } from "../../../ui/list-row";
import { Section } from "../../../ui/section";
import { Sheet } from "../../../ui/sheet";

export function ManageShortlist({ id, voters }: { id: string } & Pick<SharedShortlist, "voters">) {
  const nav = useNav();
  const [shown, show] = useState<"menu" | "deletion">();
  const close = () => show(undefined);
  const remove = useApiMutation(removeVote);
  const withdraw = useApiMutation(withdrawShortlist, { onSuccess: () => nav.backTo("Shortlists") });

  function edit() {
    close();
    nav.go("PlanShortlist", { id });
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t("Manage shortlist")} onPress={() => show("menu")} />
      <Sheet open={shown === "menu"} onClose={close} title={t("Manage shortlist")}>
        <Divided>
          <ListRow icon={Pencil} title={t("Change dates, guests or places")} onPress={edit} />
          <ListRow
            icon={Trash}
            color="danger"
            title={t("Delete and end the link")}
            onPress={() => show("deletion")}
          />
        </Divided>
        {voters.length > 0 && (
          <Section title={t("Who has voted")} gap={0}>
            {voters.map(({ id: voteId, name }) => (
              <ListRow
                key={voteId}
                leading={<Avatar name={name} />}
                title={name}
                trailing={
                  <IconButton
                    icon={X}
                    label={t("Remove {name}'s vote", { name })}
                    onPress={() => remove.mutate({ params: { id, voteId } })}
                  />
                }
              />
            ))}
          </Section>
        )}
      </Sheet>
      <ConfirmSheet
        open={shown === "deletion"}
        onClose={close}
        title={t("Delete this shortlist?")}
        message={t("Its link stops working for everyone, and the votes are erased.")}
        confirmLabel={t("Delete")}
        danger
        onConfirm={() => withdraw.mutateAsync({ params: { id } })}
      />
    </>
  );
}
