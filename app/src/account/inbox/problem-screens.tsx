import { problemFields, problemRoutes, sendComplaint } from "@amrai/core/contract/problems";
import type { Problem } from "@amrai/core/contract/problems";
import type { RequestOf } from "@amrai/core/contract/route";
import { problemTimes, problemTopicNames } from "@amrai/core/problems";
import type { ProblemTopic } from "@amrai/core/problems";
import { object } from "@amrai/core/schema";
import { t } from "@amrai/core/translate";
import Phone from "lucide-react-native/icons/phone";
import { useApiMutation } from "../../api/queries";
import type { ScreenParams } from "../../navigation/params";
import { useNav } from "../../navigation/use-nav";
import { PhotoField, useNewPhotos } from "../../shared/attachments/photo-field";
import { useOpenProblem, useSupportPhone } from "../../shared/problems/booking-help";
import { Button } from "../../ui/button";
import { ChipChoice } from "../../ui/chips";
import { EmptyState } from "../../ui/empty-state";
import { Field } from "../../ui/forms/field";
import { SubmitButton } from "../../ui/forms/submit-button";
import { TextField } from "../../ui/forms/text-field";
import { useForm } from "../../ui/forms/use-form";
import { Notice } from "../../ui/notice";
import { Screen } from "../../ui/screen";
import { Text } from "../../ui/text";

export function TripProblemScreen({ id, topic }: ScreenParams["TripProblem"]) {
  const report = useApiMutation(problemRoutes.guest.report);
  const open = useOpenProblem(id, "guest");
  if (open) return <AlreadyReported problem={open} />;
  return (
    <ProblemForm
      title={t("Report a problem")}
      topics={[
        "cant_get_in",
        "not_clean",
        "not_as_listed",
        "safety",
        "deposit",
        "payment",
        "other",
      ]}
      note={t("If the owner hasn't been paid yet, their payout waits while we look into it.")}
      {...{ id, topic }}
      onSend={(body) => report.mutateAsync({ params: { id }, body })}
    />
  );
}

export function BookingProblemScreen({ id, topic }: ScreenParams["BookingProblem"]) {
  const report = useApiMutation(problemRoutes.owner.report);
  const open = useOpenProblem(id, "owner");
  if (open) return <AlreadyReported problem={open} />;
  return (
    <ProblemForm
      title={t("Report a problem")}
      topics={["damage", "rules_broken", "safety", "deposit", "payment", "other"]}
      note={t("The guest sees its subject and our decision, but not what you write.")}
      {...{ id, topic }}
      onSend={(body) => report.mutateAsync({ params: { id }, body })}
    />
  );
}

export function ComplaintScreen() {
  const complain = useApiMutation(sendComplaint);
  return (
    <ProblemForm
      title={t("Write to Amrai")}
      topics={["payment", "account", "safety", "other"]}
      note={t("If it is about a booking, report it from that booking's page.")}
      onSend={(body) => complain.mutateAsync({ body })}
    />
  );
}

/** A person has one open problem for a booking. A lost reply or another device may have opened it. */
function AlreadyReported({ problem: { number, threadId } }: { problem: Problem }) {
  const nav = useNav();
  const onPress = () => threadId && nav.replace("Thread", { id: threadId });
  return (
    <Screen title={t("Report a problem")}>
      <EmptyState
        drawing="inbox"
        title={t("We have your report")}
        message={t("Your problem {number} is still open. Add to that one.", { number })}
        action={{ label: t("Messages with Amrai"), onPress }}
      />
    </Screen>
  );
}

interface ProblemFormProps {
  title: string;
  topics: ProblemTopic[];
  note: string;
  /** The booking's, if there is one. */
  id?: string;
  topic?: string;
  onSend: (body: RequestOf<typeof sendComplaint>["body"]) => Promise<Problem>;
}

const schema = object(problemFields);

function ProblemForm({ title, topics, note, id = "complaint", topic, onSend }: ProblemFormProps) {
  const nav = useNav();
  const phone = useSupportPhone();
  const photos = useNewPhotos();
  const form = useForm(schema, {
    defaults: { topic: topics.find((each) => each === topic), text: "" },
    draft: `problem:${id}`,
    resumesSilently: true,
    async onSubmit(values) {
      const { threadId } = await onSend({ ...values, photoIds: photos.ids });
      if (threadId) nav.replace("Thread", { id: threadId });
    },
  });
  const options = topics.map((value) => ({ value, label: problemTopicNames[value] }));
  return (
    <Screen
      title={title}
      footer={<SubmitButton form={form} label={t("Send to Amrai")} disabled={photos.isUploading} />}
    >
      {phone && (
        <Notice
          icon={Phone}
          message={t("If it can't wait, call us. In an emergency, call 112 first.")}
        >
          <Button
            small
            variant="link"
            label={t("Call {number}", { number: phone.number })}
            onPress={phone.call}
          />
        </Notice>
      )}
      <Field form={form} name="topic" label={t("What is it about?")}>
        {(control) => <ChipChoice label={t("What is it about?")} options={options} {...control} />}
      </Field>
      <TextField form={form} name="text" multiline label={t("What happened?")} hint={note} />
      <PhotoField photos={photos} />
      <Text variant="small" color="muted">
        {t("You get a number and a copy at once, and we reply within {hours} hours.", {
          hours: problemTimes.replyHours,
        })}
      </Text>
    </Screen>
  );
}
