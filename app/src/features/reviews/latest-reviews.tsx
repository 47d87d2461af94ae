import type { Property } from "@amrai/core/contract/property-page";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { Rail } from "../../ui/chips";
import { Section } from "../../ui/section";
import { Text } from "../../ui/text";
import { Touchable } from "../../ui/touchable";
import { Average } from "./average";
import { ReviewCard } from "./review-card";

export function LatestReviews({ property }: { property: Property }) {
  const nav = useNav();
  const seeAll = () => nav.go("Reviews", { id: property.id });
  if (property.reviews.length === 0) {
    return (
      <Section title="Reviews">
        <Text color="muted">No reviews yet. Stay here, and yours can be the first.</Text>
      </Section>
    );
  }
  return (
    <Section title="Reviews" gap={4}>
      <Average property={property} />
      <Rail gap={3}>
        {property.reviews.map((review) => (
          <Touchable key={review.id} onPress={seeAll} style={{ flexDirection: "row" }}>
            <ReviewCard brief review={review} />
          </Touchable>
        ))}
      </Rail>
      <Button variant="secondary" label="See all reviews" onPress={seeAll} />
    </Section>
  );
}
