import { setThreadBlock } from "@amrai/core/contract/messages";
import type { Thread } from "@amrai/core/contract/messages";
import type { Problem } from "@amrai/core/contract/problems";
import { t } from "@amrai/core/translate";
import Phone from "lucide-react-native/icons/phone";
import { ScrollView } from "react-native";
import { useApiMutation } from "../../api/queries";
import { useNav } from "../../navigation/use-nav";
import { StatusPill } from "../../shared/booking/status-pill";
import { Conversation } from "../../shared/messages/conversation";
import { useThread } from "../../shared/messages/queries";
import { bookingInView } from "../../shared/messages/wording";
import { useSupportPhone } from "../../shared/problems/booking-help";
import { ProblemProgress } from "../../shared/problems/problem-card";
import { describeDates, describeParty } from "../../shared/stay/describe-stay";
import { Button, IconButton } from "../../ui/button";
import { Card } from "../../ui/card";
import { Photo } from "../../ui/photo";
import { QueryScreen } from "../../ui/query-screen";
import { RowsSkeleton } from "../../ui/skeleton";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { radius } from "../../ui/theme";
import { ThreadMenu } from "./thread-menu";

type StayThread = Thread & { property: NonNullable<Thread["property"]> };

export function ThreadScreen({ id }: { id: string }) {
  return (
    <QueryScreen title={t("Messages")} query={useThread({ id })} skeleton={<RowsSkeleton />}>
      {(thread) => {
        const { problem, property } = thread;
        if (problem) return <WithSupport {...{ thread, problem }} />;
        return (
          <Conversation
            thread={thread}
            top={property && <Subject thread={{ ...thread, property }} />}
            actions={property && <ThreadMenu thread={thread} propertyId={property.id} />}
            closed={<Blocked thread={thread} />}
          />
        );
      }}
    </QueryScreen>
  );
}

function WithSupport({ thread, problem }: { thread: Thread; problem: Problem }) {
  const phone = useSupportPhone();
  return (
    <Conversation
      thread={thread}
      actions={phone && <IconButton icon={Phone} label={t("Call Amrai")} onPress={phone.call} />}
      top={
        !problem.closedAt && (
          <Card tone="info" padding={3} style={{ borderRadius: radius.medium }}>
            <ProblemProgress problem={problem} />
          </Card>
        )
      }
      closed={
        <ScrollView tabIndex={0} style={{ maxHeight: 240 }}>
          <Stack gap={1}>
            <Text variant="strong">{t("We have closed this problem")}</Text>
            <ProblemProgress problem={problem} />
          </Stack>
        </ScrollView>
      }
    />
  );
}

/** The booking that the two have, or else what was asked about, with the reader's next step. */
function Subject({ thread }: { thread: StayThread }) {
  const nav = useNav();
  const { id: threadId, side, property, stay } = thread;
  const booking = bookingInView(thread);
  const { checkIn, checkOut } = booking ?? stay ?? {};
  const asked = { id: property.id, ...choiceOf(thread) };
  const step = booking
    ? {
        label: t("Details"),
        onPress: () => nav.go(side === "guest" ? "Trip" : "HostBooking", { id: booking.id }),
      }
    : side === "guest"
      ? { label: t("View"), onPress: () => nav.go("Property", asked) }
      : thread.actions.includes("offer") && {
          label: t("Make an offer"),
          onPress: () => nav.go("MakeOffer", { ...asked, threadId }),
        };
  return (
    <Card padding={2}>
      <Row gap={2.5}>
        <Photo
          photo={property.cover}
          size="thumb"
          style={{ width: 48, height: 48, borderRadius: radius.medium }}
        />
        <Stack flex gap={0.5}>
          <Text variant="small" weight="bold">
            {checkIn ? describeDates({ checkIn, checkOut }) : t("No dates yet")}
          </Text>
          {booking ? (
            <StatusPill status={booking.status} />
          ) : (
            stay && (
              <Text variant="small" color="muted">
                {describeParty(stay)}
              </Text>
            )
          )}
        </Stack>
        {step && <Button small variant="soft" {...step} />}
      </Row>
    </Card>
  );
}

function choiceOf({ stay }: Thread) {
  const { addOnIds: _, ...choice } = stay ?? {};
  return choice;
}

function Blocked({ thread: { id, blockedBy, withName } }: { thread: Thread }) {
  const unblock = useApiMutation(setThreadBlock);
  return (
    <Row gap={3}>
      <Text flex color="muted">
        {blockedBy === "you"
          ? t("You have blocked {name}.", { name: withName })
          : t("You can't write in this conversation.")}
      </Text>
      {blockedBy === "you" && (
        <Button
          small
          variant="secondary"
          label={t("Unblock")}
          busy={unblock.isPending}
          onPress={() => unblock.mutate({ params: { id }, body: { blocked: false } })}
        />
      )}
    </Row>
  );
}
