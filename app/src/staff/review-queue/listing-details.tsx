import { kycStatusNames } from "@amrai/core/contract/kyc";
import { getProof } from "@amrai/core/contract/listings";
import type { Listing, ListingCase } from "@amrai/core/contract/listings";
import { ownCaseMessage } from "@amrai/core/contract/staff";
import { proofKindNames, propertyTypeNames } from "@amrai/core/listing";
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
import { Checkbox } from "../../ui/toggles";
import type { ToggleProps } from "../../ui/toggles";
import { describeTerms } from "./describe-terms";
import { EmailRow } from "./email-row";
import { ListingChanges } from "./listing-changes";
import { PrivateDocument } from "./private-document";

/** A whole listing as staff read it, whatever its status. `children` sit under its name. */
export function ListingDetails(
  props: ListingCase & { children?: ReactNode; verdict?: ProofVerdict },
) {
  const { listing, owner, changes, isOwnCase, children, verdict } = props;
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
        {isOwnCase && <Notice message={ownCaseMessage} />}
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
      {!isOwnCase && <ListingProof {...{ listing, verdict }} />}
      <ListingTerms listing={listing} />
    </>
  );
}

type ProofVerdict = Pick<ToggleProps, "value" | "onChange">;

/** With a `verdict`, the reviewer can vouch for the proof once they have opened it. */
function ListingProof({ listing, verdict }: { listing: Listing; verdict?: ProofVerdict }) {
  const { id, version, proofKind, proofChecked } = listing;
  return (
    <Section
      title="Proof of possession"
      hint={proofKind ? proofKindNames[proofKind] : undefined}
      action={proofChecked && <Pill tone="success" label="Checked" />}
    >
      {proofKind ? (
        <PrivateDocument key={version} route={getProof} id={id} label="Show the proof" noun="proof">
          {verdict && (
            <Checkbox
              label="It names this owner and this place"
              hint="The page will tell guests that we checked it."
              {...verdict}
            />
          )}
        </PrivateDocument>
      ) : (
        <Notice
          tone="warning"
          message="None was given. The page will say only that we reviewed the owner's ID and the listing."
        />
      )}
    </Section>
  );
}

function ListingTerms({ listing }: { listing: Listing }) {
  const { facts, passages } = describeTerms(listing);
  return (
    <>
      <Section title="Rooms and prices">
        <Card>
          {Object.entries(facts).map(([label, value]) => (
            <DetailRow key={label} {...{ label, value }} />
          ))}
        </Card>
      </Section>
      {Object.entries(passages)
        .filter(([, text]) => text !== "")
        .map(([title, text]) => (
          <Section key={title} title={title} gap={1.5}>
            {text.split(/\n+/).map((line, index) => (
              <Text key={index} selectable>
                {line}
              </Text>
            ))}
          </Section>
        ))}
    </>
  );
}
