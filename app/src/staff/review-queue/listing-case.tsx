import { kycStatusNames } from "@amrai/core/contract/kyc";
import { approveListing, getListingCase, rejectListing } from "@amrai/core/contract/listings";
import type * as api from "@amrai/core/contract/listings";
import { propertyTypeNames } from "@amrai/core/listing";
import { formatPhone } from "@amrai/core/phone";
import { useApiQuery } from "../../api/queries";
import { PhotoGrid } from "../../shared/photos/photo-grid";
import { Card } from "../../ui/card";
import { DetailRow } from "../../ui/list-row";
import { MapView } from "../../ui/map/map";
import { Notice } from "../../ui/notice";
import { Pill } from "../../ui/pill";
import { QueryView } from "../../ui/query-view";
import { ScrollBody } from "../../ui/screen";
import { Section } from "../../ui/section";
import { Text } from "../../ui/text";
import { DecisionBar } from "./decision-bar";
import type { CaseProps } from "./decision-bar";
import { EmailRow } from "./email-row";
import { ListingChanges } from "./listing-changes";
import { ListingTerms } from "./listing-terms";

const routes = { approve: approveListing, reject: rejectListing };
const commonReasons = [
  "Add clear photos of each room.",
  "The pin doesn't match the address.",
  "Remove phone numbers and links.",
];

export function ListingCase(props: CaseProps) {
  const query = useApiQuery(getListingCase, { params: { id: props.id } }, { gcTime: 0 });
  const listing = query.data?.listing;
  return (
    <>
      <ScrollBody>
        <QueryView query={query}>{(loaded) => <Details {...loaded} />}</QueryView>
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

function Details({ listing, owner, changes }: api.ListingCase) {
  const { address, town, district, state, pin, lat, lng } = listing;
  return (
    <>
      {listing.rejectReason !== null && (
        <Notice
          tone="warning"
          title={listing.status === "rejected" ? "Rejected" : "Rejected last time"}
          message={listing.rejectReason}
        />
      )}
      {changes && <ListingChanges changes={changes} pin={{ lat, lng }} />}
      <Section title={listing.name} hint={`${propertyTypeNames[listing.type]} in ${town}`}>
        <PhotoGrid
          photos={listing.photos}
          corner={({ id }) =>
            changes?.addedPhotoIds.includes(id) && <Pill tone="accent" label="New" />
          }
        />
        <Text selectable>{listing.description}</Text>
      </Section>
      <Section title="Owner">
        <Card>
          <DetailRow label="Name" value={owner.legalName ?? owner.name} />
          <DetailRow
            label="KYC"
            value={owner.kycStatus ? kycStatusNames[owner.kycStatus] : "None"}
          />
          <EmailRow email={owner.email} />
          <DetailRow label="Property phone" value={formatPhone(listing.contactPhone)} />
        </Card>
      </Section>
      <Section title="Location">
        <Text selectable>{`${address}, ${town}, ${district}, ${state} ${pin}`}</Text>
        <MapView label="The owner's pin" pin={{ lat, lng }} style={{ height: 240 }} />
        {listing.directions !== "" && <Text color="muted">{listing.directions}</Text>}
      </Section>
      <ListingTerms listing={listing} />
    </>
  );
}
