import type { Schema } from "@amrai/core/schema";
import { useMutation } from "@tanstack/react-query";
import type { ComponentType } from "react";
import type { DefaultValues } from "react-hook-form";
import { messageOf } from "../../../api/api-error";
import { Button } from "../../../ui/button";
import { SubmitButton } from "../../../ui/forms/submit-button";
import { useForm } from "../../../ui/forms/use-form";
import type { Form } from "../../../ui/forms/use-form";
import { Notice } from "../../../ui/notice";
import { Sheet } from "../../../ui/sheet";

export interface Offer {
  id: string;
  name: string;
}

export interface OfferForm<T extends Offer> {
  noun: string;
  schema: Schema<T>;
  Fields: ComponentType<{ form: Form<T> }>;
}

interface OfferSheetProps<T extends Offer> {
  kind: OfferForm<T>;
  editing: Partial<T> & Pick<Offer, "id">;
  offers: T[];
  onSave: (offers: T[]) => Promise<unknown>;
  onClose: () => void;
}

export function OfferSheet<T extends Offer>({
  kind,
  editing,
  offers,
  onSave,
  onClose,
}: OfferSheetProps<T>) {
  const others = offers.filter(({ id }) => id !== editing.id);
  const isNew = others.length === offers.length;
  const remove = useMutation({ mutationFn: () => onSave(others), onSuccess: onClose });
  const form = useForm(kind.schema, {
    defaults: editing as DefaultValues<T>,
    draft: `${kind.noun}.${isNew ? (editing.name ?? "new") : editing.id}`,
    async onSubmit(offer) {
      await onSave(
        isNew ? [...offers, offer] : offers.map((old) => (old.id === offer.id ? offer : old)),
      );
      onClose();
    },
  });
  const footer = (
    <>
      {remove.error && <Notice tone="danger" message={messageOf(remove.error)} />}
      <SubmitButton form={form} label="Save" />
      {!isNew && (
        <Button
          small
          variant="quietDanger"
          label={`Remove this ${kind.noun}`}
          busy={remove.isPending}
          onPress={remove.mutate}
        />
      )}
    </>
  );
  return (
    <Sheet open {...{ onClose, footer }} title={`${isNew ? "New" : "Edit"} ${kind.noun}`}>
      <kind.Fields form={form} />
    </Sheet>
  );
}
