import { useNav } from "../navigation/use-nav";
import { EmptyState } from "../ui/empty-state";
import { Screen } from "../ui/screen";

export function NotFoundScreen() {
  const nav = useNav();
  return (
    <Screen title="Page not found">
      <EmptyState
        drawing="signpost"
        title="This path leads nowhere"
        message="The link may be old, or meant for another account."
        action={{ label: "Explore farmhouses", onPress: () => nav.go("Explore") }}
      />
    </Screen>
  );
}
