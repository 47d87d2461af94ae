import type { Listing } from "@amrai/core/contract/listings";
import { maxPartySize } from "@amrai/core/contract/terms";
import { visitorFields } from "@amrai/core/listing-fields";
import { object } from "@amrai/core/schema";
import { t } from "@amrai/core/translate";
import { useNav } from "../../../navigation/use-nav";
import { RupeeField } from "../../../ui/forms/rupee-field";
import { SubmitButton } from "../../../ui/forms/submit-button";
import { useForm } from "../../../ui/forms/use-form";
import { QueryScreen } from "../../../ui/query-screen";
import { Screen } from "../../../ui/screen";
import { Text } from "../../../ui/text";
import { CountField } from "../count-field";
import { useListing, useSaveListing } from "../queries";

const schema = object(visitorFields);

export function VisitorsScreen({ id }: { id: string }) {
  return (
    <QueryScreen fresh query={useListing(id)} title={t("Day visitors")} width="narrow">
      {(listing) => <VisitorsForm listing={listing} />}
    </QueryScreen>
  );
}

function VisitorsForm({ listing: { id, name, maxVisitors, visitorFee } }: { listing: Listing }) {
  const nav = useNav();
  const save = useSaveListing(id);
  const form = useForm(schema, {
    defaults: { maxVisitors, visitorFee },
    draft: `listing.${id}.visitors`,
    onSubmit: (_, edits) => save(edits).then(() => nav.backTo("Listing", { id })),
  });
  return (
    <Screen
      title={t("Day visitors")}
      subtitle={name || undefined}
      width="narrow"
      footer={<SubmitButton form={form} label={t("Save")} />}
    >
      <Text color="muted">
        {t(
          "Visitors join an overnight group for the day and don't sleep over. Guests count them when they book.",
        )}
      </Text>
      <CountField
        form={form}
        name="maxVisitors"
        label={t("Most visitors")}
        hint={t("0 if you take none")}
        max={maxPartySize}
      />
      <RupeeField
        form={form}
        name="visitorFee"
        whenEmpty={0}
        label={t("Fee per visitor")}
        hint={t("Charged once a stay.")}
      />
    </Screen>
  );
}
