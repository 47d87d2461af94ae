import { approveListing, rejectListing } from "@amrai/core/contract/listings";
import { useState } from "react";
import { QueryView } from "../../ui/query-view";
import { ScrollBody } from "../../ui/screen";
import { DecisionBar } from "./decision-bar";
import type { CaseProps } from "./decision-bar";
import { ListingDetails } from "./listing-details";
import { useListingCase } from "./queries";

const routes = { approve: approveListing, reject: rejectListing };
const commonReasons = [
  "Add clear photos of each room.",
  "The pin doesn't match the address.",
  "Remove phone numbers and links.",
];

export function ListingCase(props: CaseProps) {
  const query = useListingCase(props.id);
  const listing = query.data?.listing;
  // A tick holds only for the version that was on screen, since the proof may have been replaced.
  const [ticks, setTicks] = useState<Record<number, boolean>>({});
  const { version = 0, status } = listing ?? {};
  const proofChecked = ticks[version] ?? listing?.proofChecked ?? false;
  const onChange = (isTicked: boolean) => setTicks({ [version]: isTicked });
  const verdict = status === "in_review" ? { value: proofChecked, onChange } : undefined;
  return (
    <>
      <ScrollBody>
        <QueryView query={query}>
          {(loaded) => <ListingDetails {...loaded} verdict={verdict} />}
        </QueryView>
      </ScrollBody>
      {listing && !query.data?.isOwnCase && (
        <DecisionBar
          {...props}
          {...{ routes, commonReasons, version }}
          findings={listing.proofKind ? { proofChecked } : undefined}
          isWaiting={status === "in_review"}
        />
      )}
    </>
  );
}
