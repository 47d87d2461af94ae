import { setProof } from "@amrai/core/contract/listings";
import type { Listing } from "@amrai/core/contract/listings";
import { proofKindNames } from "@amrai/core/listing";
import { t } from "@amrai/core/translate";
import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { upload } from "../../api/upload";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { ChipChoice } from "../../ui/chips";
import { choicesOf } from "../../ui/choice";
import { Labelled } from "../../ui/forms/field";
import { Notice } from "../../ui/notice";
import { QueryScreen } from "../../ui/query-screen";
import { Screen } from "../../ui/screen";
import { Text } from "../../ui/text";
import { useListing } from "./queries";
import { ReviewedUpload } from "./reviewed-upload";

const title = () => t("Proof of possession");

export function ProofScreen({ id }: { id: string }) {
  return (
    <QueryScreen query={useListing(id)} title={title()} width="narrow">
      {(listing) => <Proof listing={listing} />}
    </QueryScreen>
  );
}

function Proof({ listing }: { listing: Listing }) {
  const { id, name, proofKind, proofChecked } = listing;
  const nav = useNav();
  const [kind, setKind] = useState(proofKind ?? "electricity_bill");
  return (
    <Screen
      title={title()}
      subtitle={name || undefined}
      width="narrow"
      footer={
        proofKind && <Button label={t("Done")} onPress={() => nav.backTo("Listing", { id })} />
      }
    >
      {proofKind && (
        <Notice
          tone="success"
          title={proofKindNames[proofKind]}
          message={
            proofChecked
              ? t("We have checked it, and your page tells guests so.")
              : t("We have it, and will check it with your listing.")
          }
        />
      )}
      <Text color="muted">
        {t(
          "Add a document that shows the owner's name and this address. Once we have checked it, your page tells guests that the place is yours to let.",
        )}
      </Text>
      <Labelled label={t("Document")}>
        <ChipChoice
          label={t("Document")}
          options={choicesOf(proofKindNames)}
          value={kind}
          onChange={setKind}
        />
      </Labelled>
      <ReviewedUpload
        listing={listing}
        label={proofKind ? t("Replace the photo") : t("Choose a photo of it")}
        purpose="document"
        send={(file) => upload(setProof, { params: { id }, body: { kind }, file })}
      />
      <Notice
        tone="neutral"
        icon={Lock}
        message={t(
          "It is stored encrypted. Only our reviewers can open it, and each opening is logged.",
        )}
      />
    </Screen>
  );
}
