import { listReviews } from "@amrai/core/contract/reviews";
import { t } from "@amrai/core/translate";
import { usePagedQuery } from "../../api/queries";
import { ReportButton } from "../../shared/report-button";
import { Average } from "../../shared/reviews/average";
import { BlockAuthor } from "../../shared/reviews/block-author";
import { ReviewCard } from "../../shared/reviews/review-card";
import { EmptyState } from "../../ui/empty-state";
import { QueryList } from "../../ui/query-list";
import { Screen } from "../../ui/screen";
import { Row } from "../../ui/stack";
import { WithProperty } from "../property/with-property";

export function ReviewsScreen({ id }: { id: string }) {
  const reviews = usePagedQuery(listReviews, { params: { id } });
  return (
    <WithProperty id={id} title={t("Reviews")}>
      {(property) => (
        <Screen title={t("Reviews")} subtitle={property.name} scroll={false}>
          <QueryList
            query={reviews}
            header={property.ratingCount > 0 && <Average property={property} />}
            empty={
              <EmptyState
                drawing="reviews"
                title={t("No reviews yet")}
                message={t("Stay here, and yours can be the first.")}
              />
            }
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
