import type { WaitingChange } from "@amrai/core/contract/changes";
import type { HostRequest } from "@amrai/core/contract/earnings";
import { requestHours } from "@amrai/core/lifecycle";
import { t, translated } from "@amrai/core/translate";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { refresh } from "../../api/queries";
import { useNav } from "../../navigation/use-nav";
import { BeforeAndAfter } from "../../shared/changes/change-summary";
import { PlaceSummary } from "../../shared/property/place-summary";
import { describeDates } from "../../shared/stay/describe-stay";
import { AmountLine } from "../../ui/amount-lines";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { Countdown } from "../../ui/countdown";
import { Divider } from "../../ui/divider";
import { EmptyState } from "../../ui/empty-state";
import { Icon } from "../../ui/icon";
import { Notice } from "../../ui/notice";
import { Pill } from "../../ui/pill";
import { QueryList } from "../../ui/query-list";
import { Screen } from "../../ui/screen";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { useSteadyItems } from "../../ui/use-steady-items";
import { AnswerButtons } from "./answer-buttons";
import type { Answer } from "./answer-buttons";
import { ClashNotice } from "./clash-notice";
import { GuestSummary } from "./guest-summary";
import { useRequests, useWaitingChanges } from "./queries";

const endings = translated(
  () =>
    ({
      accepted: { tone: "success", label: t("Accepted"), message: t("The booking is confirmed.") },
      rejected: {
        tone: "neutral",
        label: t("Rejected"),
        message: t("The guest gets a full refund."),
      },
      gone: {
        tone: "neutral",
        label: t("Closed"),
        message: t("It has been answered, or has ended. Its details say which."),
      },
    }) as const,
);

export function RequestsScreen() {
  const requests = useRequests();
  const changes = useWaitingChanges();
  const [answers, setAnswers] = useState<Record<string, Answer>>({});
  const items = useSteadyItems(requests.data?.items ?? []);
  const message = t(
    "When a guest asks to book, you have up to {hours} hours to answer here. We email you too.",
    { hours: requestHours },
  );
  return (
    <Screen title={t("Requests")} scroll={false}>
      <QueryList
        query={{ ...requests, data: requests.data && { items } }}
        gap={4}
        header={changes.length > 0 ? <WaitingChanges changes={changes} /> : undefined}
        empty={
          changes.length === 0 && (
            <EmptyState drawing="done" title={t("No requests waiting")} message={message} />
          )
        }
      >
        {(request) => (
          <RequestCard
            request={request}
            ending={answers[request.id] ?? (request.isGone ? "gone" : undefined)}
            onAnswered={(answer) => setAnswers((before) => ({ ...before, [request.id]: answer }))}
          />
        )}
      </QueryList>
    </Screen>
  );
}

interface RequestCardProps {
  request: HostRequest;
  ending: keyof typeof endings | undefined;
  onAnswered: (answer: Answer) => void;
}

function RequestCard({ request, ending, onAnswered }: RequestCardProps) {
  const ended = ending && endings[ending];
  const nav = useNav();
  return (
    <Card gap={4}>
      <PlaceSummary
        photo={request.cover}
        name={request.propertyName}
        detail={describeDates(request)}
      >
        {ended && <Pill tone={ended.tone} label={ended.label} />}
        {!ended && request.expiresAt && (
          <Countdown until={request.expiresAt} onEnd={() => refresh()} />
        )}
      </PlaceSummary>
      {request.takenElsewhere && <ClashNotice request={request} />}
      <GuestSummary booking={request} />
      <Divider />
      <Stack>
        {request.ownerPayout === undefined ? (
          <AmountLine strong label={t("Booking total")} amount={request.total} />
        ) : (
          <AmountLine
            strong
            label={t("You earn, before tax")}
            hint={
              request.balanceDueAt
                ? t("The guest has paid an advance")
                : t("The guest has already paid")
            }
            amount={request.ownerPayout}
          />
        )}
        <Button
          variant="link"
          label={t("See the details")}
          onPress={() => nav.go("HostBooking", { id: request.id })}
        />
      </Stack>
      {ended ? (
        <Notice tone={ended.tone} message={ended.message} />
      ) : (
        <AnswerButtons key={request.id} {...{ request, onAnswered }} />
      )}
    </Card>
  );
}

/** Each leads to its booking, where the owner sees all that it means before they answer. */
function WaitingChanges({ changes }: { changes: readonly WaitingChange[] }) {
  const nav = useNav();
  return (
    <Stack gap={4}>
      {changes.map((change) => (
        <Card key={change.id} onPress={() => nav.go("HostBooking", { id: change.bookingId })}>
          <Countdown until={change.expiresAt} onEnd={() => refresh()} />
          <Row gap={3}>
            <Stack flex>
              <Text variant="strong">
                {t("{name} asks for a change", { name: change.guestName })}
              </Text>
              <Text variant="small" color="muted">
                {change.propertyName}
              </Text>
            </Stack>
            <Icon icon={ChevronRight} size={18} color="muted" />
          </Row>
          <BeforeAndAfter change={change} />
        </Card>
      ))}
    </Stack>
  );
}
