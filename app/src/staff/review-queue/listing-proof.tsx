import { getProof } from "@amrai/core/contract/listings";
import type { Listing } from "@amrai/core/contract/listings";
import { proofKindNames } from "@amrai/core/listing";
import { Notice } from "../../ui/notice";
import { Pill } from "../../ui/pill";
import { Section } from "../../ui/section";
import { Checkbox } from "../../ui/toggles";
import type { ToggleProps } from "../../ui/toggles";
import { PrivateDocument } from "./private-document";

export type ProofVerdict = Pick<ToggleProps, "value" | "onChange">;

/** With a `verdict`, the reviewer can vouch for the proof once they have opened it. */
export function ListingProof({ listing, verdict }: { listing: Listing; verdict?: ProofVerdict }) {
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
