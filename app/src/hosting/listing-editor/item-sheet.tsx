import type { Listing } from "@amrai/core/contract/listings";
import type { Schema } from "@amrai/core/schema";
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
  noun: string;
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
    draft: `listing.${listing.id}.${kind.noun}.${subject}`,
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
      <SubmitButton form={form} label="Save" />
      {!isNew && (
        <Button
          small
          variant="quietDanger"
          label={`Remove this ${kind.noun}`}
          onPress={() => setRemoving(true)}
        />
      )}
    </>
  );
  return (
    <Sheet open {...{ onClose, footer }} title={`${isNew ? "New" : "Edit"} ${kind.noun}`}>
      <kind.Fields {...{ form, listing }} />
      <ConfirmSheet
        danger
        open={isRemoving}
        onClose={() => setRemoving(false)}
        title={`Remove this ${kind.noun}?`}
        message={
          kind.afterRemoval ?? "Guests can no longer choose it. Bookings that have it keep it."
        }
        confirmLabel="Remove"
        onConfirm={() => onSave((latest) => latest.filter((old) => !isThis(old))).then(onClose)}
      />
    </Sheet>
  );
}
