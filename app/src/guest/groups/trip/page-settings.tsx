import { getTripGroup, saveTripPage, tripPageLimits } from "@amrai/core/contract/trip-pages";
import type { TripGroup } from "@amrai/core/contract/trip-pages";
import { t, translated } from "@amrai/core/translate";
import { useWatch } from "react-hook-form";
import { api } from "../../../api/client";
import { useApiMutation } from "../../../api/queries";
import { Field } from "../../../ui/forms/field";
import { SubmitButton } from "../../../ui/forms/submit-button";
import { TextField } from "../../../ui/forms/text-field";
import { useForm } from "../../../ui/forms/use-form";
import { Screen } from "../../../ui/screen";
import { Stepper } from "../../../ui/stepper";
import { Text } from "../../../ui/text";
import { RadioChoices } from "../../../ui/toggles";
import { showsNewGroup } from "../queries";

const splitChoices = translated(
  () =>
    [
      {
        value: "booked",
        label: t("Split by the number I booked for"),
        hint: t("Each share is known from the start"),
      },
      {
        value: "coming",
        label: t("Split among those who say yes"),
        hint: t("Shares fall as more people answer"),
      },
      { value: "nobody", label: t("It's my treat"), hint: t("The page shows no amounts") },
    ] as const,
);

interface PageSettingsProps {
  id: string;
  /** Null until the page is made. */
  group: TripGroup | null;
  onClose: () => void;
}

export function PageSettings({ id, group, onClose }: PageSettingsProps) {
  const save = useApiMutation(saveTripPage, showsNewGroup(id));
  const form = useForm(saveTripPage.body, {
    defaults: settingsOf(group),
    draft: `trip-page:${id}`,
    async onSubmit(_, edits) {
      const latest = await api(getTripGroup, { params: { id } });
      const body = { ...settingsOf(latest.group), ...edits };
      await save.mutateAsync({ params: { id }, body });
      onClose();
    },
  });
  const isSplit = useWatch({ control: form.control, name: "splitAmong" }) !== "nobody";
  return (
    <Screen
      title={group ? t("Edit the trip page") : t("Invite your group")}
      width="narrow"
      onBack={group ? onClose : undefined}
      footer={<SubmitButton form={form} label={group ? t("Save") : t("Make the trip page")} />}
    >
      <Text color="muted">
        {t(
          "Anyone with the link sees the address, times and rules, and can say if they're coming. They need no account.",
        )}
      </Text>
      <TextField form={form} name="message" label={t("Message (optional)")} multiline />
      <Field form={form} name="organiserHeads">
        {(field) => (
          <Stepper
            label={t("Your own party")}
            hint={t("Count yourself too")}
            min={1}
            max={tripPageLimits.headsEach}
            {...field}
          />
        )}
      </Field>
      <Field form={form} name="splitAmong" label={t("The cost")}>
        {(field) => <RadioChoices label={t("The cost")} options={splitChoices} {...field} />}
      </Field>
      {(isSplit || form.formState.errors.upiId) && (
        <TextField
          form={form}
          name="upiId"
          label={t("Your UPI ID (optional)")}
          kind="email"
          hint={t("For whatever you have paid already, friends repay you directly.")}
        />
      )}
    </Screen>
  );
}

function settingsOf(group: TripGroup | null) {
  return {
    message: group?.message ?? "",
    organiserHeads: group?.organiserHeads ?? 1,
    splitAmong: group?.splitAmong ?? "booked",
    upiId: group?.upiId ?? "",
  };
}
