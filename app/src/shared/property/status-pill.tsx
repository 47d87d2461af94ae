import { listingStatusNames } from "@amrai/core/listing";
import type { ListingStatus } from "@amrai/core/listing";
import { Pill } from "../../ui/pill";
import type { Tone } from "../../ui/theme";

export const statusTones: Record<ListingStatus, Tone> = {
  draft: "neutral",
  in_review: "info",
  approved: "success",
  rejected: "danger",
  paused: "warning",
  suspended: "danger",
};

export function ListingStatusPill({ status }: { status: ListingStatus }) {
  return <Pill label={listingStatusNames[status]} tone={statusTones[status]} />;
}
