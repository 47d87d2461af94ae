import type { Listing, ListingEdit } from "@amrai/core/contract/listings";
import { changedReviewedFields, holdsApproval } from "@amrai/core/listing";
import type { WizardStep } from "@amrai/core/listing-fields";
import type { Schema } from "@amrai/core/schema";
import { validate } from "@amrai/core/validate";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import type { ReactNode } from "react";
import type { DefaultValues } from "react-hook-form";
import { messageOf } from "../../../api/api-error";
import { toast } from "../../../device/toast";
import { Button } from "../../../ui/button";
import { ConfirmSheet } from "../../../ui/confirm-sheet";
import { readDraft, writeDraft } from "../../../ui/forms/drafts";
import { SubmitButton } from "../../../ui/forms/submit-button";
import { useForm } from "../../../ui/forms/use-form";
import type { Form } from "../../../ui/forms/use-form";
import { Notice } from "../../../ui/notice";
import { useSaveListing } from "../queries";
import { reviewWarning } from "./review-warning";
import { StepScreen } from "./step-screen";
import type { StepWords } from "./step-screen";
import { useWizard } from "./use-wizard";

interface FormStepProps<Values extends ListingEdit> extends StepWords {
  step: WizardStep;
  /** Absent until the first step has been saved. */
  listing: Listing | undefined;
  schema: Schema<Values>;
  defaults: NoInfer<DefaultValues<Values>>;
  children: (form: Form<Values>) => ReactNode;
}

/** A step that is a form. What is typed stays on the device until the server has it. */
export function FormStep<Values extends ListingEdit>(props: FormStepProps<Values>) {
  const { step, listing, schema, defaults, children, ...words } = props;
  const wizard = useWizard(step, listing);
  const save = useSaveListing(listing?.id);
  const draft = draftName(step, listing);
  const [isResumed, setResumed] = useState(() => !wizard.isGuided && Boolean(readDraft(draft)));
  const [isWarning, setWarning] = useState(false);
  const form = useForm(schema, {
    defaults,
    draft,
    onSubmit: (values) => save(values).then(wizard.forward),
  });

  function warnOrSubmit() {
    if (listing && losesApproval(listing, schema, form.getValues())) setWarning(true);
    else void form.submit();
  }
  // The server takes what it can of a half-filled step, and the rest stays on the device.
  const leaving = useMutation({
    async mutationFn() {
      const { fields: wrong = {} } = validate(schema, form.getValues());
      const typed = readDraft(draft);
      const unfinished = fieldsOf(typed ?? {}, (name) => name in wrong);
      const saved = await save(fieldsOf(form.getValues(), (name) => !(name in wrong)));
      // Back doesn't wait for the reply, so the step may have been opened and changed again.
      if (readDraft(draft) !== typed) return saved;
      writeDraft(draft, undefined);
      if (Object.keys(unfinished).length > 0) writeDraft(draftName(step, saved), unfinished);
      return saved;
    },
    onError: (error) => toast.error(messageOf(error)),
  });
  const exit = {
    busy: leaving.isPending,
    onPress: () => leaving.mutate(undefined, { onSuccess: wizard.exit }),
  };
  function back() {
    if (listing && wizard.isGuided && readDraft(draft)) leaving.mutate();
    wizard.back();
  }
  function discard() {
    form.reset(defaults);
    writeDraft(draft, undefined);
    setResumed(false);
  }

  const footer = <SubmitButton form={form} label={wizard.forwardLabel} onPress={warnOrSubmit} />;
  return (
    <StepScreen {...words} {...{ footer, exit }} wizard={{ ...wizard, back }}>
      {isResumed && (
        <Notice tone="warning" message="These changes from earlier aren't saved yet.">
          <Button variant="link" label="Discard them" onPress={discard} />
        </Notice>
      )}
      {children(form)}
      <ConfirmSheet
        open={isWarning}
        onClose={() => setWarning(false)}
        title="This change needs a review"
        message={reviewWarning}
        confirmLabel="Save and send for review"
        onConfirm={form.submit}
      />
    </StepScreen>
  );
}

function losesApproval<Values extends ListingEdit>(
  listing: Listing,
  schema: Schema<Values>,
  typed: Values,
) {
  const checked = validate(schema, typed);
  return (
    holdsApproval(listing.status) &&
    !checked.fields &&
    changedReviewedFields(listing, checked.value).length > 0
  );
}

function fieldsOf(values: object, isWanted: (name: string) => boolean): ListingEdit {
  return Object.fromEntries(Object.entries(values).filter(([name]) => isWanted(name)));
}

function draftName(step: WizardStep, listing: Listing | undefined) {
  return `listing.${listing?.id ?? "new"}.${step}`;
}
