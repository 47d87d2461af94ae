import { approveListing, rejectListing } from "@amrai/core/contract/listings";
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
  return (
    <>
      <ScrollBody>
        <QueryView query={query}>{(loaded) => <ListingDetails {...loaded} />}</QueryView>
      </ScrollBody>
      {listing && (
        <DecisionBar
          {...props}
          {...{ routes, commonReasons }}
          version={listing.version}
          isWaiting={listing.status === "in_review"}
        />
      )}
    </>
  );
}
