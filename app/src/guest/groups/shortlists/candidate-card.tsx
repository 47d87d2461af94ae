import type { Candidate, SharedShortlist } from "@amrai/core/contract/shortlists";
import { formatRupees } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import { howMany } from "@amrai/core/wording";
import Check from "lucide-react-native/icons/check";
import ThumbsUp from "lucide-react-native/icons/thumbs-up";
import Trophy from "lucide-react-native/icons/trophy";
import { StyleSheet, View } from "react-native";
import { useNav } from "../../../navigation/use-nav";
import { Button } from "../../../ui/button";
import { Card } from "../../../ui/card";
import { Divider } from "../../../ui/divider";
import { Photo } from "../../../ui/photo";
import { Pill } from "../../../ui/pill";
import { rich } from "../../../ui/rich";
import { Row, Stack } from "../../../ui/stack";
import { Rating } from "../../../ui/stars";
import { Text } from "../../../ui/text";
import { space } from "../../../ui/theme";
import { Touchable } from "../../../ui/touchable";
import type { Voting } from "./use-voting";

interface CandidateCardProps {
  place: Candidate;
  shortlist: SharedShortlist;
  voting: Voting;
}

export function CandidateCard({
  place,
  shortlist: { checkIn, checkOut, guests },
  voting,
}: CandidateCardProps) {
  const { id, name, stay, voterNames } = place;
  const nav = useNav();
  const isLiked = voting.likedIds.includes(id);

  const dates = stay && {
    checkIn,
    checkOut: checkOut ?? undefined,
    slotId: stay.slotId ?? undefined,
    guests,
  };
  return (
    <Card gap={0} padding={0} style={styles.fill}>
      <Touchable
        disabled={!place.onSale}
        {...nav.link("Property", { id, ...dates })}
        style={styles.fill}
      >
        <Photo
          photo={place.cover}
          size="card"
          style={[styles.photo, !stay && !place.chosen && !place.held && styles.faded]}
        />
        <Facts place={place} />
        <View style={styles.badge}>
          {place.leading && <Pill tone="accent" icon={Trophy} label={t("Most votes")} />}
        </View>
      </Touchable>
      <Divider />
      <Row gap={3} padding={4}>
        <Stack flex>
          <Text variant="label">
            {voterNames.length > 0
              ? t("{count, plural, one {# vote} other {# votes}}", { count: voterNames.length })
              : t("No votes yet")}
          </Text>
          {voterNames.length > 0 && (
            <Text variant="small" color="muted" numberOfLines={3}>
              {voterNames.join(", ")}
            </Text>
          )}
        </Stack>
        <Button
          small
          variant={isLiked ? "primary" : "soft"}
          icon={isLiked ? Check : ThumbsUp}
          label={isLiked ? t("Voted") : t("Vote")}
          aria-label={isLiked ? t("Voted for {name}", { name }) : t("Vote for {name}", { name })}
          disabled={!stay && !isLiked}
          busy={voting.sendingId === id}
          onPress={() => voting.toggle(id)}
        />
      </Row>
    </Card>
  );
}

function Facts({
  place: { name, town, bedrooms, ratingAvg, ratingCount, stay, obstacle, chosen, held },
}: {
  place: Candidate;
}) {
  const decision = chosen
    ? t("Decided: this is the one.")
    : held && t("Held for you while it is paid for.");
  return (
    <Stack gap={0.5} padding={4}>
      <Row gap={3} align="flex-start">
        <Text flex variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Rating average={ratingAvg} count={ratingCount} />
      </Row>
      <Text
        variant="small"
        color="muted"
        numberOfLines={1}
      >{`${stay?.slotName ?? howMany.bedrooms(bedrooms)} · ${town}`}</Text>
      {stay ? (
        <Text variant="small">
          {rich("{total} total · {each} a head", {
            total: <Text variant="strong">{formatRupees(stay.total)}</Text>,
            each: formatRupees(stay.perHead),
          })}
        </Text>
      ) : (
        <Text variant="label" color={decision ? "primary" : "warning"}>
          {decision || obstacle}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  photo: { aspectRatio: 16 / 10 },
  faded: { opacity: 0.5 },
  badge: { position: "absolute", top: space(3), left: space(3) },
});
