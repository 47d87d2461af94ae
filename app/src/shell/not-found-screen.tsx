import { t } from "@amrai/core/translate";
import { useLanguage } from "../api/language";
import { useNav } from "../navigation/use-nav";
import { EmptyState } from "../ui/empty-state";
import { Screen } from "../ui/screen";

export function NotFoundScreen() {
  // The navigator memoises a screen that it is given as a component.
  useLanguage();
  const nav = useNav();
  return (
    <Screen title={t("Page not found")}>
      <EmptyState
        drawing="signpost"
        title={t("This path leads nowhere")}
        message={t("The link may be old, or meant for another account.")}
        action={{ label: t("Explore farmhouses"), onPress: () => nav.go("Explore") }}
      />
    </Screen>
  );
}
