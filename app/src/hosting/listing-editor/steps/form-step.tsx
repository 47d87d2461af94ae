import type { Listing, ListingEdit } from "@amrai/core/contract/listings";
import { changedReviewedFields, holdsApproval } from "@amrai/core/listing";
import type { WizardStep } from "@amrai/core/listing-fields";
import type { Schema } from "@amrai/core/schema";
import { t } from "@amrai/core/translate";
import { validate } from "@amrai/core/validate";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { ReactNode } from "react";
import type { DefaultValues, Path } from "react-hook-form";
import { messageOf } from "../../../api/api-error";
import { toast } from "../../../device/toast";
import { ConfirmSheet } from "../../../ui/confirm-sheet";
import { readDraft, writeDraft } from "../../../ui/forms/drafts";
import { SubmitButton } from "../../../ui/forms/submit-button";
import { fieldsOf, useForm } from "../../../ui/forms/use-form";
import type { Form } from "../../../ui/forms/use-form";
import { useSaveListing } from "../queries";
import { stepDraft } from "../use-progress";
import { needsReview, reviewWarning } from "./review-warning";
import { StepScreen } from "./step-screen";
import type { StepWords } from "./step-screen";
import { useWizard } from "./use-wizard";

interface FormStepProps<Values extends ListingEdit> extends StepWords {
  step: WizardStep;
  /** Absent until the first step has been saved. */
  listing: Listing | undefined;
  schema: Schema<Values>;
  defaults: NoInfer<DefaultValues<Values>>;
  together?: NoInfer<keyof Values & string>[];
  children: (form: Form<Values>) => ReactNode;
}

/** A step that is a form. What is typed stays on the device until the server has it. */
export function FormStep<Values extends ListingEdit>(props: FormStepProps<Values>) {
  const { step, listing, schema, defaults, together, children, ...words } = props;
  const wizard = useWizard(step, listing);
  const save = useSaveListing(listing?.id);
  const draft = stepDraft(step, listing);
  const [isWarning, setWarning] = useState(false);
  const [prefilled] = useState(() => prefilledFields(defaults, listing));
  const form = useForm(schema, {
    ...{ defaults, draft, together },
    async onSubmit(_, edits) {
      try {
        wizard.forward(await save({ ...prefilled, ...edits }, { keepApproval: !isWarning }));
      } catch (error) {
        if (needsReview(error)) setWarning(true);
        throw error;
      }
    },
  });

  // A draft holds what could not be saved last time, so its errors show as soon as the step opens.
  const { trigger } = form;
  useEffect(() => {
    const unsaved = Object.keys(readDraft(draft) ?? {});
    if (unsaved.length > 0) void trigger(unsaved as Path<Values>[]);
  }, [draft, trigger]);

  function warnOrSubmit() {
    const checked = validate(schema, form.getValues());
    const edits = checked.fields ? {} : fieldsOf(checked.value, form.isEdited);
    if (listing && losesApproval(listing, edits)) setWarning(true);
    else void form.submit();
  }
  // The server takes what it can of a half-filled step, and the rest stays on the device.
  const leaving = useMutation({
    async mutationFn() {
      const { fields: wrong = {} } = validate(schema, form.getValues());
      const typed = readDraft(draft);
      const linked: string[] = together ?? [];
      const isWrong = (name: string) =>
        (linked.includes(name) ? linked : [name]).some((each) => each in wrong);
      const unfinished = fieldsOf(typed ?? {}, isWrong);
      const edit = { ...prefilled, ...fieldsOf(form.getValues(), form.isEdited) };
      const saved = await save(fieldsOf<ListingEdit>(edit, (name) => !isWrong(name)));
      // Back doesn't wait for the reply, so the step may have been opened and changed again.
      if (readDraft(draft) !== typed) return saved;
      writeDraft(draft, undefined);
      if (Object.keys(unfinished).length > 0) writeDraft(stepDraft(step, saved), unfinished);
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

  const footer = <SubmitButton form={form} label={wizard.forwardLabel} onPress={warnOrSubmit} />;
  return (
    <StepScreen {...words} {...{ footer, exit }} wizard={{ ...wizard, back }}>
      {children(form)}
      <ConfirmSheet
        open={isWarning}
        onClose={() => setWarning(false)}
        title={t("This change needs a review")}
        message={reviewWarning()}
        confirmLabel={t("Save and send for review")}
        onConfirm={form.submit}
      />
    </StepScreen>
  );
}

function losesApproval(listing: Listing, edits: ListingEdit) {
  return holdsApproval(listing.status) && changedReviewedFields(listing, edits).length > 0;
}

/** The defaults that a step shows for empty fields. Nobody edits them, yet they must be saved. */
function prefilledFields(defaults: object, listing: Listing | undefined): ListingEdit {
  const filled = Object.entries(defaults).filter(
    ([name, value]) => Boolean(value) && !listing?.[name as keyof Listing],
  );
  return Object.fromEntries(filled);
}
