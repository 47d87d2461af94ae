import { kycStatusNames } from "@amrai/core/contract/kyc";
import type { ListingCase } from "@amrai/core/contract/listings";
import { propertyTypeNames } from "@amrai/core/listing";
import { useState } from "react";
import type { ReactNode } from "react";
import { PhotoGrid } from "../../shared/photos/photo-grid";
import { PhotoViewer } from "../../shared/photos/photo-viewer";
import { ListingStatusPill } from "../../shared/property/status-pill";
import { Card } from "../../ui/card";
import { DetailRow } from "../../ui/list-row";
import { MapView } from "../../ui/map/map";
import { Notice } from "../../ui/notice";
import { Pill } from "../../ui/pill";
import { Section } from "../../ui/section";
import { Text } from "../../ui/text";
import { EmailRow } from "./email-row";
import { ListingChanges } from "./listing-changes";
import { ListingProof } from "./listing-proof";
import type { ProofVerdict } from "./listing-proof";
import { ListingTerms } from "./listing-terms";

/** A whole listing as staff read it, whatever its status. `children` sit under its name. */
export function ListingDetails(
  props: ListingCase & { children?: ReactNode; verdict?: ProofVerdict },
) {
  const { listing, owner, changes, children, verdict } = props;
  const photos = [...listing.photos, ...listing.addOnPhotos.map(({ photo }) => photo)];
  const { status, address, town, district, state, pin, lat, lng } = listing;
  const [enlarged, setEnlarged] = useState<number>();
  return (
    <>
      <Section
        title={listing.name}
        hint={`${propertyTypeNames[listing.type]} in ${town}`}
        action={<ListingStatusPill status={status} />}
      >
        {listing.suspensionReason !== null && (
          <Notice tone="warning" title="Why it is suspended" message={listing.suspensionReason} />
        )}
        {listing.rejectReason !== null && (
          <Notice
            tone="warning"
            title={status === "rejected" ? "Rejected" : "Rejected last time"}
            message={listing.rejectReason}
          />
        )}
        {children}
      </Section>
      {changes && <ListingChanges {...{ listing, changes }} />}
      <Section title="Photos and description">
        <PhotoGrid
          photos={photos}
          corner={({ id }) =>
            changes?.addedPhotoIds.includes(id) && <Pill tone="accent" label="New" />
          }
          onOpen={setEnlarged}
        />
        {enlarged !== undefined && (
          <PhotoViewer photos={photos} first={enlarged} onClose={() => setEnlarged(undefined)} />
        )}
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
        </Card>
      </Section>
      <Section title="Location">
        <Text selectable>{`${address}, ${town}, ${district}, ${state} ${pin}`}</Text>
        <MapView label="The owner's pin" pin={{ lat, lng }} style={{ height: 240 }} />
      </Section>
      <ListingProof {...{ listing, verdict }} />
      <ListingTerms listing={listing} />
    </>
  );
}
