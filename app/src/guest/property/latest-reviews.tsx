import type { Property } from "@amrai/core/contract/property-page";
import { t } from "@amrai/core/translate";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useLanguage } from "../../api/language";
import { useNav } from "../../navigation/use-nav";
import { Average } from "../../shared/reviews/average";
import { ReviewCard } from "../../shared/reviews/review-card";
import { Button } from "../../ui/button";
import { Rail } from "../../ui/chips";
import { Section } from "../../ui/section";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { useIsWide } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";

export const LatestReviews = memo(function LatestReviews({ property }: { property: Property }) {
  useLanguage();
  const nav = useNav();
  const isWide = useIsWide();
  const seeAll = nav.link("Reviews", { id: property.id });
  if (property.reviews.length === 0) {
    return (
      <Section title={t("Reviews")}>
        <Text color="muted">{t("No reviews yet. Stay here, and yours can be the first.")}</Text>
      </Section>
    );
  }
  const cards = property.reviews.map((review) => (
    <Touchable key={review.id} {...seeAll} style={isWide ? styles.inGrid : styles.inRail}>
      <ReviewCard brief review={review} />
    </Touchable>
  ));
  return (
    <Section title={t("Reviews")} gap={4}>
      <Average property={property} />
      {isWide ? (
        <Row wrap gap={3} align="stretch">
          {cards}
        </Row>
      ) : (
        <Rail gap={3}>{cards}</Rail>
      )}
      <Button variant="secondary" label={t("See all reviews")} {...seeAll} />
    </Section>
  );
});

const styles = StyleSheet.create({
  inRail: { flexDirection: "row", width: 290 },
  inGrid: { flexDirection: "row", flexGrow: 1, flexBasis: 290 },
});
