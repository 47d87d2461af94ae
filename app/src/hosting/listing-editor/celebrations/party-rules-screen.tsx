import { partyRules } from "@amrai/core/contract/terms";
import type { PartyRules } from "@amrai/core/contract/terms";
import { occasionNames } from "@amrai/core/occasions";
import { t, translated } from "@amrai/core/translate";
import { useNav } from "../../../navigation/use-nav";
import { ChipChoices } from "../../../ui/chips";
import { choicesOf } from "../../../ui/choice";
import { ConfirmButton } from "../../../ui/confirm-sheet";
import { Divided } from "../../../ui/divider";
import { writeDraft } from "../../../ui/forms/drafts";
import { Field } from "../../../ui/forms/field";
import { RupeeField } from "../../../ui/forms/rupee-field";
import { TimeField } from "../../../ui/forms/time-field";
import { useField } from "../../../ui/forms/use-field";
import type { Form } from "../../../ui/forms/use-form";
import { Section } from "../../../ui/section";
import { Switch } from "../../../ui/toggles";
import { useSaveListing } from "../queries";
import { SettingsScreen } from "../settings-screen";
import type { FieldsProps, Settings } from "../settings-screen";

const startingRules: PartyRules = {
  occasions: [],
  musicUntil: "22:00",
  alcohol: false,
  nonVegetarian: false,
  outsideCaterers: false,
  pets: false,
  deposit: 0,
};

const permissions = translated(() =>
  choicesOf({
    alcohol: t("Alcohol"),
    nonVegetarian: t("Non-vegetarian food"),
    outsideCaterers: t("Outside caterers"),
    pets: t("Pets"),
  }),
);

const settings: Settings<PartyRules> = translated(() => ({
  title: t("Party rules"),
  code: "party-rules",
  explanation: t("Guests filter by these rules, and accept them before they pay."),
  schema: partyRules,
  Fields: PartyRuleFields,
  valuesOf: (listing) => listing.partyRules ?? startingRules,
  asEdit: (edits, { opened, latest }) => ({
    partyRules: { ...(latest.partyRules ?? opened.partyRules ?? startingRules), ...edits },
  }),
}));

export const PartyRulesScreen = ({ id }: { id: string }) => (
  <SettingsScreen {...{ id, settings }} />
);

function PartyRuleFields({ form, listing }: FieldsProps<PartyRules>) {
  return (
    <>
      <Section title={t("Occasions you welcome")} gap={2}>
        <Field form={form} name="occasions">
          {(control) => (
            <ChipChoices label={t("Occasions")} options={choicesOf(occasionNames)} {...control} />
          )}
        </Field>
      </Section>
      <Permissions form={form} />
      <RupeeField
        form={form}
        name="deposit"
        whenEmpty={0}
        label={t("Deposit")}
        hint={t("You take and return it at the property. It never passes through us.")}
      />
      {listing.partyRules && <RemoveRules id={listing.id} />}
    </>
  );
}

function Permissions({ form }: { form: Form<PartyRules> }) {
  const music = useField({ form, name: "musicUntil" });
  return (
    <Section title={t("What you allow")} gap={1}>
      <Divided>
        {permissions.map(({ value, label }) => (
          <Field key={value} form={form} name={value}>
            {(control) => <Switch label={label} {...control} />}
          </Field>
        ))}
        <Switch
          label={t("Music")}
          value={music.value !== null}
          onChange={(isAllowed) => music.onChange(isAllowed ? startingRules.musicUntil : null)}
        />
      </Divided>
      {music.value !== null && (
        <TimeField form={form} name="musicUntil" label={t("Music stops at")} />
      )}
    </Section>
  );
}

function RemoveRules({ id }: { id: string }) {
  const nav = useNav();
  const save = useSaveListing(id);
  async function remove() {
    await save({ partyRules: null });
    writeDraft(`listing.${id}.${settings.code}`, undefined);
    nav.backTo("Listing", { id });
  }
  return (
    <ConfirmButton
      danger
      button={{ variant: "quietDanger", label: t("Remove party rules") }}
      title={t("Remove your party rules?")}
      message={t(
        "Guests who search for a celebration won't find you. Existing bookings keep their rules.",
      )}
      confirmLabel={t("Remove")}
      onConfirm={remove}
    />
  );
}
