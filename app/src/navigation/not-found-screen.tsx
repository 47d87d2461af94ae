import { EmptyState } from "../ui/empty-state";
import { Screen } from "../ui/screen";
import { useNav } from "./use-nav";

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
