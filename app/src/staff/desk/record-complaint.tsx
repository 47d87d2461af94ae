import { recordComplaint } from "@amrai/core/contract/problems";
import { problemTopicNames, problemTopics } from "@amrai/core/problems";
import { useState } from "react";
import { useApiMutation } from "../../api/queries";
import { toast } from "../../device/toast";
import { Button } from "../../ui/button";
import { Field } from "../../ui/forms/field";
import { Select } from "../../ui/forms/select";
import { SubmitButton } from "../../ui/forms/submit-button";
import { TextField } from "../../ui/forms/text-field";
import { useForm } from "../../ui/forms/use-form";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";

const title = "Record a complaint";

export function RecordComplaint() {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button small variant="secondary" label={title} onPress={() => setOpen(true)} />
      {isOpen && <ComplaintSheet onClose={() => setOpen(false)} />}
    </>
  );
}

function ComplaintSheet({ onClose }: { onClose: () => void }) {
  const recording = useApiMutation(recordComplaint);
  const form = useForm(recordComplaint.body, {
    defaults: { address: "", reference: "", text: "" },
    draft: "recorded-complaint",
    async onSubmit(body) {
      const { number } = await recording.mutateAsync({ body });
      toast.success(`Recorded as ${number}`);
      onClose();
    },
  });
  const topics = problemTopics.map((value) => ({ value, label: problemTopicNames[value] }));
  return (
    <Sheet open {...{ title, onClose }} footer={<SubmitButton form={form} label="Record it" />}>
      <Text color="muted">
        For one that came by email or phone. Amrai emails them its number and a copy. If they have
        no email, read the number out.
      </Text>
      <TextField form={form} name="address" kind="email" label="Their email or mobile" />
      <TextField
        form={form}
        name="reference"
        kind="capitals"
        label="Booking reference (optional)"
      />
      <Field form={form} name="topic">
        {(control) => <Select {...control} label="What it is about" options={topics} />}
      </Field>
      <TextField form={form} name="text" label="The complaint, in their words" multiline />
    </Sheet>
  );
}
