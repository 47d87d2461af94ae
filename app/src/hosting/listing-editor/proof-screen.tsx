import { setProof } from "@amrai/core/contract/listings";
import type { Listing } from "@amrai/core/contract/listings";
import { holdsApproval, proofKindNames } from "@amrai/core/listing";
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
import type { Tone } from "../../ui/theme";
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
  const { id, name, proofKind } = listing;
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
      {proofKind && <Notice title={proofKindNames[proofKind]} {...verdictOn(listing)} />}
      <Text color="muted">
        {t(
          "Add a document that shows the owner's name and this address. Once we have checked it, your page tells guests that the place is yours to let.",
        )}
      </Text>
      <Labelled label={proofKind ? t("Replace it with") : t("Document")}>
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
        send={(file, terms) => upload(setProof, { params: { id }, body: { kind, ...terms }, file })}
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

function verdictOn({ proofChecked, status }: Listing): { tone: Tone; message: string } {
  if (proofChecked) {
    return { tone: "success", message: t("We have checked it, and your page tells guests so.") };
  }
  return holdsApproval(status)
    ? { tone: "warning", message: t("We haven't confirmed it, so your page doesn't mention it.") }
    : { tone: "info", message: t("We have it, and will check it with your listing.") };
}
