import { addCalendarFeed } from "@amrai/core/contract/calendar-sync";
import { t } from "@amrai/core/translate";
import { useApiMutation } from "../../api/queries";
import { SubmitButton } from "../../ui/forms/submit-button";
import { TextField } from "../../ui/forms/text-field";
import { useForm } from "../../ui/forms/use-form";
import { Sheet } from "../../ui/sheet";

export function AddFeedSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const add = useApiMutation(addCalendarFeed, { onSuccess: onClose });
  const form = useForm(addCalendarFeed.body, {
    defaults: { name: "", address: "" },
    draft: `calendar-feed:${id}`,
    sensitive: ["address"],
    onSubmit: (body) => add.mutateAsync({ params: { id }, body }),
  });
  return (
    <Sheet
      open
      onClose={onClose}
      title={t("Add a calendar")}
      footer={<SubmitButton form={form} label={t("Import calendar")} />}
    >
      <TextField
        form={form}
        name="name"
        label={t("Name")}
        // Not translated: a brand.
        placeholder="Airbnb"
      />
      <TextField
        form={form}
        name="address"
        kind="link"
        label={t("Calendar link")}
        // Not translated: an address.
        placeholder="https://…/calendar.ics"
        hint={t("On the other site, open the calendar's settings and look for “Export” or “iCal”.")}
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
