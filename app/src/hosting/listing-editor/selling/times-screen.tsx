import type { Listing } from "@amrai/core/contract/listings";
import { timeFields } from "@amrai/core/listing-fields";
import { object } from "@amrai/core/schema";
import { longestNight, shortestNight } from "@amrai/core/stay";
import { t } from "@amrai/core/translate";
import { useNav } from "../../../navigation/use-nav";
import { SubmitButton } from "../../../ui/forms/submit-button";
import { TimeField } from "../../../ui/forms/time-field";
import { useForm } from "../../../ui/forms/use-form";
import { QueryScreen } from "../../../ui/query-screen";
import { Screen } from "../../../ui/screen";
import { Row } from "../../../ui/stack";
import { Text } from "../../../ui/text";
import { useListing, useSaveListing } from "../queries";

const title = () => t("Check-in and check-out");
const schema = object(timeFields);

export function TimesScreen({ id }: { id: string }) {
  return (
    <QueryScreen fresh query={useListing(id)} title={title()} width="narrow">
      {(listing) => <TimesForm listing={listing} />}
    </QueryScreen>
  );
}

function TimesForm({ listing: { id, name, checkInTime, checkOutTime } }: { listing: Listing }) {
  const nav = useNav();
  const save = useSaveListing(id);
  const form = useForm(schema, {
    defaults: { checkInTime, checkOutTime },
    draft: `listing.${id}.times`,
    onSubmit: (_, edits) => save(edits).then(() => nav.backTo("Listing", { id })),
  });
  return (
    <Screen
      title={title()}
      subtitle={name || undefined}
      width="narrow"
      footer={<SubmitButton form={form} label={t("Save")} />}
    >
      <Text color="muted">
        {t(
          "Leave yourself time to clean between groups. Bookings already made keep their times, and refund deadlines always count from 12 noon.",
        )}
      </Text>
      <Row gap={3}>
        <TimeField
          flex
          form={form}
          name="checkInTime"
          label={t("Check-in from")}
          min={longestNight.checkInTime}
          max={shortestNight.checkInTime}
        />
        <TimeField
          flex
          form={form}
          name="checkOutTime"
          label={t("Check-out by")}
          min={shortestNight.checkOutTime}
          max={longestNight.checkOutTime}
        />
      </Row>
    </Screen>
  );
}
