import type { Listing } from "@amrai/core/contract/listings";
import { holdsApproval } from "@amrai/core/listing";
import { t } from "@amrai/core/translate";
import { ApiError } from "../../../api/api-error";

export const reviewWarning = () =>
  t(
    "Guests can't find or book your listing until we have approved it again. Existing bookings stand.",
  );

/** The server refused a change, because the listing holds an approval that the owner hasn't seen. */
export const needsReview = (error: unknown) =>
  error instanceof ApiError && error.code === "needs_review";

/** Whoever changes the photos of a listing that shows as approved has already passed the warning. */
export const photoTerms = ({ status }: Listing) => ({
  keepApproval: !holdsApproval(status) && status !== "suspended",
});
