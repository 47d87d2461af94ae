import type { Listing } from "@amrai/core/contract/listings";
import { partyRules } from "@amrai/core/contract/terms";
import type { PartyRules } from "@amrai/core/contract/terms";
import { occasionNames } from "@amrai/core/occasions";
import { t, translated } from "@amrai/core/translate";
import { useState } from "react";
import { useNav } from "../../../navigation/use-nav";
import { Button } from "../../../ui/button";
import { ChipChoices } from "../../../ui/chips";
import { choicesOf } from "../../../ui/choice";
import { ConfirmSheet } from "../../../ui/confirm-sheet";
import { Divided } from "../../../ui/divider";
import { writeDraft } from "../../../ui/forms/drafts";
import { Field } from "../../../ui/forms/field";
import { RupeeField } from "../../../ui/forms/rupee-field";
import { SubmitButton } from "../../../ui/forms/submit-button";
import { TimeField } from "../../../ui/forms/time-field";
import { useField } from "../../../ui/forms/use-field";
import { useForm } from "../../../ui/forms/use-form";
import type { Form } from "../../../ui/forms/use-form";
import { QueryScreen } from "../../../ui/query-screen";
import { Screen } from "../../../ui/screen";
import { Section } from "../../../ui/section";
import { Text } from "../../../ui/text";
import { Switch } from "../../../ui/toggles";
import { useAmendListing, useListing } from "../queries";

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

export function PartyRulesScreen({ id }: { id: string }) {
  return (
    <QueryScreen fresh query={useListing(id)} title={t("Party rules")} width="narrow">
      {(listing) => <PartyRulesForm listing={listing} />}
    </QueryScreen>
  );
}

function PartyRulesForm({ listing: { id, name, partyRules: saved } }: { listing: Listing }) {
  const nav = useNav();
  const amend = useAmendListing(id);
  const save = (change: (latest: PartyRules | null) => PartyRules | null) =>
    amend((latest) => ({ partyRules: change(latest.partyRules) })).then(() =>
      nav.backTo("Listing", { id }),
    );
  const draft = `listing.${id}.party-rules`;
  const form = useForm(partyRules, {
    defaults: saved ?? startingRules,
    draft,
    onSubmit: (rules, edits) => save((latest) => ({ ...(latest ?? rules), ...edits })),
  });
  const [isRemoving, setRemoving] = useState(false);
  return (
    <Screen
      title={t("Party rules")}
      subtitle={name || undefined}
      width="narrow"
      footer={<SubmitButton form={form} label={t("Save")} />}
    >
      <Text color="muted">
        {t("Guests filter by these rules, and accept them before they pay.")}
      </Text>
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
      {saved && (
        <Button
          variant="quietDanger"
          label={t("Remove party rules")}
          onPress={() => setRemoving(true)}
        />
      )}
      <ConfirmSheet
        danger
        open={isRemoving}
        onClose={() => setRemoving(false)}
        title={t("Remove your party rules?")}
        message={t(
          "Guests who search for a celebration won't find you. Existing bookings keep their rules.",
        )}
        confirmLabel={t("Remove")}
        onConfirm={() => save(() => null).then(() => writeDraft(draft, undefined))}
      />
    </Screen>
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
