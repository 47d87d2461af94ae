import { getReplyTime } from "@amrai/core/contract/messages";
import type { Property } from "@amrai/core/contract/property-page";
import { paragraphs } from "@amrai/core/fields";
import { messageLimits } from "@amrai/core/messages";
import { object } from "@amrai/core/schema";
import { t } from "@amrai/core/translate";
import Clock from "lucide-react-native/icons/clock";
import MessageSquare from "lucide-react-native/icons/message-square";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useEffect, useState } from "react";
import { useOnline } from "../../api/online";
import { useApiQuery } from "../../api/queries";
import { useIsShown } from "../../api/shown";
import type { StayChoice, StayParams } from "../../navigation/params";
import { useNav } from "../../navigation/use-nav";
import {
  discardUnsent,
  queueMessage,
  useOutbox,
  useThreadsStarted,
} from "../../shared/messages/outbox";
import { whyGuarded } from "../../shared/messages/wording";
import { PlaceSummary } from "../../shared/property/place-summary";
import { readChoice } from "../../shared/stay/stay-choice";
import { Button } from "../../ui/button";
import { SubmitButton } from "../../ui/forms/submit-button";
import { TextField } from "../../ui/forms/text-field";
import { useForm } from "../../ui/forms/use-form";
import { Notice } from "../../ui/notice";
import { Screen } from "../../ui/screen";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { StaySheet } from "./stay-picker";
import { StayRows } from "./stay-rows";
import { WithProperty } from "./with-property";

interface AskProps {
  property: Property;
  choice: StayChoice;
}

export function AskOwnerButton({ property, choice }: AskProps) {
  const nav = useNav();
  const replyTime = useReplyTime(property);
  return (
    <Stack gap={2}>
      <Button
        variant="secondary"
        icon={MessageSquare}
        label={t("Ask the owner")}
        onPress={() => nav.go("AskOwner", { id: property.id, ...choice })}
      />
      {replyTime && (
        <Text variant="small" color="muted" align="center">
          {replyTime}
        </Text>
      )}
    </Stack>
  );
}

export function AskOwnerScreen(params: StayParams) {
  return (
    <WithProperty id={params.id} title={t("Ask the owner")}>
      {(property) => <Question property={property} choice={readChoice(property, params)} />}
    </WithProperty>
  );
}

const question = object({ text: paragraphs(1, messageLimits.characters) });

function Question({ property, choice }: AskProps) {
  const { id: propertyId, photos, name, town, hostName } = property;
  const nav = useNav();
  const isOnline = useOnline();
  const replyTime = useReplyTime(property);
  const [isChanging, setChanging] = useState(false);
  const unsent = useUnsentQuestion(propertyId);
  const isWaiting = unsent !== undefined && !unsent.refusal;
  const form = useForm(question, {
    defaults: { text: unsent?.text ?? "" },
    draft: `question:${propertyId}`,
    resumesSilently: true,
    onSubmit({ text }) {
      if (unsent) discardUnsent(unsent);
      queueMessage({ to: { propertyId, stay: choice }, text, photos: [] });
    },
  });
  const footer =
    isWaiting && !isOnline ? (
      <Notice
        icon={Clock}
        message={t("Your question is saved, and will be sent when you have signal.")}
      />
    ) : (
      <>
        {unsent?.refusal && <Notice tone="danger" message={unsent.refusal} />}
        <SubmitButton form={form} label={t("Send")} busy={isWaiting} />
      </>
    );
  return (
    <Screen title={t("Ask {name}", { name: hostName })} footer={footer}>
      <Stack gap={3}>
        <PlaceSummary photo={photos[0]} name={name} detail={replyTime ?? town} />
        <StayRows {...{ property, choice }} onPress={() => setChanging(true)} />
      </Stack>
      <TextField
        form={form}
        name="text"
        multiline
        readOnly={isWaiting}
        label={t("Your question")}
        placeholder={t("What you are planning, and what you'd like to know")}
      />
      <Notice tone="neutral" icon={ShieldCheck} message={whyGuarded()} />
      <StaySheet
        {...{ property, choice }}
        open={isChanging}
        onChange={nav.setParams}
        onClose={() => setChanging(false)}
        footer={<Button label={t("Done")} onPress={() => setChanging(false)} />}
      />
    </Screen>
  );
}

/** The question to this property that is in the outbox. Once it has gone, its thread opens. */
function useUnsentQuestion(propertyId: string) {
  const nav = useNav();
  const isShown = useIsShown();
  const unsent = useOutbox().find(({ to }) => "propertyId" in to && to.propertyId === propertyId);
  const [awaited, setAwaited] = useState("");
  if (unsent && unsent.key !== awaited) setAwaited(unsent.key);
  const threadId = useThreadsStarted((threads) => threads[awaited]);
  useEffect(() => {
    if (threadId && isShown) nav.replace("Thread", { id: threadId });
  }, [threadId, isShown, nav]);
  return unsent;
}

function useReplyTime({ id, hostName: name }: Property) {
  const minutes = useApiQuery(getReplyTime, { params: { id } }).data?.minutes ?? undefined;
  if (minutes === undefined) return undefined;
  if (minutes <= 10) return t("{name} usually replies within minutes", { name });
  if (minutes <= 60) return t("{name} usually replies within an hour", { name });
  if (minutes <= 6 * 60) return t("{name} usually replies within a few hours", { name });
  if (minutes <= 24 * 60) return t("{name} usually replies within a day", { name });
  return t("{name} usually takes more than a day to reply", { name });
}
