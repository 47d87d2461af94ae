import { t } from "@amrai/core/translate";
import UsersRound from "lucide-react-native/icons/users-round";
import { useNav } from "../../navigation/use-nav";
import { ListRow } from "../../ui/list-row";
import { Section } from "../../ui/section";

export function TeamLink({ id }: { id: string }) {
  const nav = useNav();
  return (
    <Section title={t("Who runs it")} gap={1}>
      <ListRow
        icon={UsersRound}
        title={t("Team")}
        subtitle={t("Co-hosts and caretakers")}
        onPress={() => nav.go("Team", { id })}
      />
    </Section>
  );
}
