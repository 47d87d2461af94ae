import type { Listing } from "@amrai/core/contract/listings";
import type { Schema } from "@amrai/core/schema";
import { t } from "@amrai/core/translate";
import { useState } from "react";
import type { ComponentType } from "react";
import type { DefaultValues } from "react-hook-form";
import { Button } from "../../ui/button";
import { ConfirmSheet } from "../../ui/confirm-sheet";
import { SubmitButton } from "../../ui/forms/submit-button";
import { useForm } from "../../ui/forms/use-form";
import type { Form } from "../../ui/forms/use-form";
import { Sheet } from "../../ui/sheet";

/** A slot, an add-on or a season. */
export interface Item {
  id: string;
  name: string;
}

export interface ItemFieldsProps<T extends Item> {
  form: Form<T>;
  listing: Listing;
}

export interface ItemForm<T extends Item> {
  /** Names the kind in the keys of its drafts. */
  code: string;
  words: Record<"none" | "add" | "edit" | "remove" | "askToRemove", string>;
  schema: Schema<T>;
  Fields: ComponentType<ItemFieldsProps<T>>;
  afterRemoval?: string;
}

interface ItemSheetProps<T extends Item> {
  listing: Listing;
  kind: ItemForm<T>;
  editing: Partial<T> & Pick<Item, "id">;
  items: T[];
  onSave: (change: (latest: T[]) => T[]) => Promise<unknown>;
  onClose: () => void;
}

export function ItemSheet<T extends Item>({
  listing,
  kind,
  editing,
  items,
  onSave,
  onClose,
}: ItemSheetProps<T>) {
  const isThis = ({ id }: T) => id === editing.id;
  const isNew = !items.some(isThis);
  const [isRemoving, setRemoving] = useState(false);
  // Set once, since a save whose reply is lost turns a new item into an old one.
  const [subject] = useState(isNew ? (editing.name ?? "new") : editing.id);
  const form = useForm(kind.schema, {
    defaults: editing as DefaultValues<T>,
    draft: `listing.${listing.id}.${kind.code}.${subject}`,
    async onSubmit(item, edits) {
      await onSave((latest) =>
        latest.some(isThis)
          ? latest.map((old) => (isThis(old) ? { ...old, ...edits } : old))
          : [...latest, item],
      );
      onClose();
    },
  });
  const footer = (
    <>
      <SubmitButton form={form} label={t("Save")} />
      {!isNew && (
        <Button
          small
          variant="quietDanger"
          label={kind.words.remove}
          onPress={() => setRemoving(true)}
        />
      )}
    </>
  );
  return (
    <Sheet open {...{ onClose, footer }} title={isNew ? kind.words.add : kind.words.edit}>
      <kind.Fields {...{ form, listing }} />
      <ConfirmSheet
        danger
        open={isRemoving}
        onClose={() => setRemoving(false)}
        title={kind.words.askToRemove}
        message={
          kind.afterRemoval ?? t("Guests can no longer choose it. Bookings that have it keep it.")
        }
        confirmLabel={t("Remove")}
        onConfirm={() => onSave((latest) => latest.filter((old) => !isThis(old))).then(onClose)}
      />
    </Sheet>
  );
}
