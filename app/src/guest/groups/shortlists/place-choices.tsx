import { getSharedShortlist, shortlistLimits } from "@amrai/core/contract/shortlists";
import { t } from "@amrai/core/translate";
import { StyleSheet } from "react-native";
import { useApiQuery } from "../../../api/queries";
import { useNav } from "../../../navigation/use-nav";
import { useWishlist } from "../../../shared/wishlist/use-wishlist";
import { Button } from "../../../ui/button";
import { ListRow } from "../../../ui/list-row";
import { Notice } from "../../../ui/notice";
import { Photo } from "../../../ui/photo";
import { QueryView } from "../../../ui/query-view";
import { Section } from "../../../ui/section";
import { RowsSkeleton } from "../../../ui/skeleton";
import { radius } from "../../../ui/theme";
import { TickBox } from "../../../ui/toggles";

interface PlaceChoicesProps {
  /** Of the shortlist being changed, whose places may have left the wishlist since. */
  token?: string;
  value: string[];
  onChange: (propertyIds: string[]) => void;
}

export function PlaceChoices({ token, value, onChange }: PlaceChoicesProps) {
  const wishlist = useWishlist();
  const listed =
    useApiQuery(getSharedShortlist, token ? { params: { token }, headers: {} } : null).data
      ?.places ?? [];
  const isFull = value.length >= shortlistLimits.places;
  return (
    <Section
      title={t("Places")}
      hint={t("Choose up to {most} from your wishlist", { most: shortlistLimits.places })}
      gap={1}
    >
      <QueryView query={wishlist} skeleton={<RowsSkeleton />}>
        {({ items }) => {
          const places = [
            ...listed,
            ...items.filter((saved) => !listed.some(({ id }) => id === saved.id)),
          ];
          if (places.length === 0) return <NothingSaved />;
          return places.map(({ id, name, town, cover }) => {
            const isChosen = value.includes(id);
            return (
              <ListRow
                key={id}
                role="checkbox"
                aria-checked={isChosen}
                disabled={isFull && !isChosen}
                leading={<Photo photo={cover} size="thumb" style={styles.cover} />}
                title={name}
                subtitle={town}
                trailing={<TickBox ticked={isChosen} />}
                onPress={() =>
                  onChange(isChosen ? value.filter((each) => each !== id) : [...value, id])
                }
              />
            );
          });
        }}
      </QueryView>
      {wishlist.hasNextPage && (
        <Button
          small
          variant="quiet"
          label={t("Show more")}
          busy={wishlist.isFetchingNextPage}
          onPress={() => wishlist.fetchNextPage()}
        />
      )}
    </Section>
  );
}

function NothingSaved() {
  const nav = useNav();
  return (
    <Notice
      message={t("Your wishlist is empty. Tap the heart on a few farmhouses, then come back.")}
    >
      <Button
        small
        variant="link"
        label={t("Explore farmhouses")}
        onPress={() => nav.go("Explore")}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({ cover: { width: 56, height: 56, borderRadius: radius.small } });
