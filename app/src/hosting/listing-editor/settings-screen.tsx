import type { Listing, ListingEdit } from "@amrai/core/contract/listings";
import type { Schema } from "@amrai/core/schema";
import { t } from "@amrai/core/translate";
import { useState } from "react";
import type { ComponentType } from "react";
import type { DefaultValues, FieldValues } from "react-hook-form";
import { useNav } from "../../navigation/use-nav";
import { SubmitButton } from "../../ui/forms/submit-button";
import { useForm } from "../../ui/forms/use-form";
import type { Form } from "../../ui/forms/use-form";
import { QueryScreen } from "../../ui/query-screen";
import { Screen } from "../../ui/screen";
import { Text } from "../../ui/text";
import { useAmendListing, useListing } from "./queries";

export interface FieldsProps<Values extends FieldValues> {
  form: Form<Values>;
  listing: Listing;
}

/** A few of a listing's fields that have a screen of their own, and change without a review. */
export interface Settings<Values extends FieldValues> {
  title: string;
  /** Names the screen in the key of its draft. */
  code: string;
  explanation: string;
  schema: Schema<Values>;
  Fields: ComponentType<FieldsProps<Values>>;
  valuesOf: (listing: Listing) => Values;
  /** Lays the edits over the latest listing, which another device may have changed since `opened`. */
  asEdit: (edits: Partial<Values>, listing: Record<"opened" | "latest", Listing>) => ListingEdit;
}

export function SettingsScreen<Values extends FieldValues>(props: {
  id: string;
  settings: Settings<Values>;
}) {
  return (
    <QueryScreen fresh query={useListing(props.id)} title={props.settings.title} width="narrow">
      {(listing) => <SettingsForm listing={listing} settings={props.settings} />}
    </QueryScreen>
  );
}

function SettingsForm<Values extends FieldValues>(props: {
  listing: Listing;
  settings: Settings<Values>;
}) {
  const { listing, settings } = props;
  const { id, name } = listing;
  const nav = useNav();
  const amend = useAmendListing(id);
  const [opened] = useState(listing);
  const form = useForm(settings.schema, {
    defaults: settings.valuesOf(opened) as DefaultValues<Values>,
    draft: `listing.${id}.${settings.code}`,
    async onSubmit(_, edits) {
      await amend((latest) => settings.asEdit(edits, { opened, latest }));
      nav.backTo("Listing", { id });
    },
  });
  return (
    <Screen
      title={settings.title}
      subtitle={name || undefined}
      width="narrow"
      footer={<SubmitButton form={form} label={t("Save")} />}
    >
      <Text color="muted">{settings.explanation}</Text>
      <settings.Fields {...{ form, listing }} />
    </Screen>
  );
}
