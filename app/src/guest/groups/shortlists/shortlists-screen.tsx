import type { Shortlist } from "@amrai/core/contract/shortlists";
import { t } from "@amrai/core/translate";
import { howMany } from "@amrai/core/wording";
import { StyleSheet } from "react-native";
import { useNav } from "../../../navigation/use-nav";
import { Button } from "../../../ui/button";
import { Card } from "../../../ui/card";
import { EmptyState } from "../../../ui/empty-state";
import { Photo } from "../../../ui/photo";
import { QueryList } from "../../../ui/query-list";
import { Screen } from "../../../ui/screen";
import { Row, Stack } from "../../../ui/stack";
import { Text } from "../../../ui/text";
import { radius } from "../../../ui/theme";
import { useShortlists } from "../queries";
import { describePlan } from "./describe-plan";

export function ShortlistsScreen() {
  const nav = useNav();
  const empty = (
    <EmptyState
      drawing="people"
      title={t("Let your friends choose")}
      message={t(
        "Pick a few saved places and share one link. Friends see the totals for your dates and vote, with no account.",
      )}
    />
  );
  return (
    <Screen
      title={t("Decide together")}
      scroll={false}
      footer={<Button label={t("New shortlist")} onPress={() => nav.go("PlanShortlist")} />}
    >
      <QueryList query={useShortlists()} empty={empty}>
        {(shortlist) => <ShortlistCard shortlist={shortlist} />}
      </QueryList>
    </Screen>
  );
}

function ShortlistCard({ shortlist }: { shortlist: Shortlist }) {
  const { token, title, cover, propertyIds, voterCount } = shortlist;
  const voters =
    voterCount > 0
      ? t("{count, plural, one {# voter} other {# voters}}", { count: voterCount })
      : t("No votes yet");
  const nav = useNav();
  return (
    <Card padding={3} onPress={() => nav.go("Shortlist", { token })}>
      <Row gap={3}>
        <Photo photo={cover} size="thumb" style={styles.cover} />
        <Stack flex>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" color="muted">
            {describePlan(shortlist, "\n")}
          </Text>
          <Text variant="small">{`${howMany.places(propertyIds.length)} · ${voters}`}</Text>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ cover: { width: 80, height: 80, borderRadius: radius.medium } });
