import { ReportButton } from "../../shared/report-button";
import { Average } from "../../shared/reviews/average";
import { BlockAuthor } from "../../shared/reviews/block-author";
import { useReviews } from "../../shared/reviews/queries";
import { ReviewCard } from "../../shared/reviews/review-card";
import { EmptyState } from "../../ui/empty-state";
import { QueryList } from "../../ui/query-list";
import { Screen } from "../../ui/screen";
import { Row } from "../../ui/stack";
import { WithProperty } from "../property/with-property";

const noReviews = (
  <EmptyState
    drawing="reviews"
    title="No reviews yet"
    message="Stay here, and yours can be the first."
  />
);

export function ReviewsScreen({ id }: { id: string }) {
  const reviews = useReviews(id);
  return (
    <WithProperty id={id} title="Reviews">
      {(property) => (
        <Screen title="Reviews" subtitle={property.name} scroll={false}>
          <QueryList
            query={reviews}
            header={property.ratingCount > 0 && <Average property={property} />}
            empty={noReviews}
          >
            {(review) => (
              <ReviewCard
                review={review}
                action={
                  <Row key={review.id}>
                    <BlockAuthor reviewId={review.id} />
                    <ReportButton propertyId={id} reviewId={review.id} />
                  </Row>
                }
              />
            )}
          </QueryList>
        </Screen>
      )}
    </WithProperty>
  );
}
