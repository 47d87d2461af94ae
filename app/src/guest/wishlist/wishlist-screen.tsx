import { t } from "@amrai/core/translate";
import Users from "lucide-react-native/icons/users";
import { useNav } from "../../navigation/use-nav";
import { useWishlist } from "../../shared/wishlist/use-wishlist";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { QueryList } from "../../ui/query-list";
import { Screen } from "../../ui/screen";
import { space } from "../../ui/theme";
import { describeWhen, describeWho } from "../explore/describe-search";
import { useLatestSearch } from "../explore/latest-search";
import { cardGrid, PropertyCard } from "../explore/property-card";

export function WishlistScreen() {
  const nav = useNav();
  const wishlist = useWishlist();
  const search = useLatestSearch();
  const plan = [search.checkIn && describeWhen(search), search.guests && describeWho(search)];
  const empty = (
    <EmptyState
      drawing="heart"
      title={t("Nothing saved yet")}
      message={t("Tap the heart on any farmhouse to keep it here.")}
      action={{ label: t("Explore farmhouses"), onPress: () => nav.go("Explore") }}
    />
  );
  const decideTogether = (
    <Button
      small
      variant="soft"
      icon={Users}
      label={t("Decide together")}
      style={{ marginRight: space(2) }}
      onPress={() => nav.go("Shortlists")}
    />
  );
  return (
    <Screen
      title={t("Wishlist")}
      subtitle={plan.filter(Boolean).join(" · ") || undefined}
      actions={decideTogether}
      width="wide"
      scroll={false}
    >
      <QueryList query={wishlist} empty={empty} {...cardGrid}>
        {(property) => <PropertyCard {...{ property, search }} />}
      </QueryList>
    </Screen>
  );
}
