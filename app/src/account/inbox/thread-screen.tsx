import { reportThread, setThreadBlock } from "@amrai/core/contract/messages";
import type { Thread } from "@amrai/core/contract/messages";
import type { Problem } from "@amrai/core/contract/problems";
import { t, translated } from "@amrai/core/translate";
import Ban from "lucide-react-native/icons/ban";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Flag from "lucide-react-native/icons/flag";
import House from "lucide-react-native/icons/house";
import Phone from "lucide-react-native/icons/phone";
import Tag from "lucide-react-native/icons/tag";
import { useState } from "react";
import { ScrollView } from "react-native";
import { useApiMutation } from "../../api/queries";
import { toast } from "../../device/toast";
import { useNav } from "../../navigation/use-nav";
import { StatusPill } from "../../shared/booking/status-pill";
import { Conversation } from "../../shared/messages/conversation";
import { useThread } from "../../shared/messages/queries";
import { bookingInView } from "../../shared/messages/wording";
import { useSupportPhone } from "../../shared/problems/booking-help";
import { ProblemStanding } from "../../shared/problems/problem-card";
import { describeDates, describeParty } from "../../shared/stay/describe-stay";
import { Button, IconButton } from "../../ui/button";
import { Card } from "../../ui/card";
import { ConfirmSheet } from "../../ui/confirm-sheet";
import { Divided } from "../../ui/divider";
import { ListRow } from "../../ui/list-row";
import { Photo } from "../../ui/photo";
import { QueryScreen } from "../../ui/query-screen";
import { ReasonSheet } from "../../ui/reason-sheet";
import { Sheet } from "../../ui/sheet";
import { RowsSkeleton } from "../../ui/skeleton";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { radius } from "../../ui/theme";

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
            actions={property && <Menu thread={{ ...thread, property }} />}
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
            <ProblemStanding problem={problem} />
          </Card>
        )
      }
      closed={
        <ScrollView tabIndex={0} style={{ maxHeight: 240 }}>
          <Stack gap={1}>
            <Text variant="strong">{t("We have closed this problem")}</Text>
            <ProblemStanding problem={problem} />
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

const commonReasons = translated(() => [
  t("They are abusive"),
  t("I was asked to pay outside Amrai"),
  t("It is spam"),
]);

function Menu({ thread }: { thread: StayThread }) {
  const nav = useNav();
  const { id, property, withName, actions } = thread;
  const [shown, show] = useState<"menu" | "report" | "block">();
  const close = () => show(undefined);
  const block = useApiMutation(setThreadBlock);
  const report = useApiMutation(reportThread, {
    refreshes: [],
    onSuccess: () => toast.success(t("Thank you. Our staff will look into it.")),
  });
  const leaveFor = ({
    screen,
    threadId,
  }: {
    screen: "Property" | "MakeOffer";
    threadId?: string;
  }) => {
    close();
    nav.go(screen, { id: property.id, ...(threadId && { threadId }) });
  };
  return (
    <>
      <IconButton icon={Ellipsis} label={t("More")} onPress={() => show("menu")} />
      <Sheet title={t("This conversation")} open={shown === "menu"} onClose={close}>
        <Divided>
          <ListRow
            icon={House}
            title={t("See the farmhouse")}
            onPress={() => leaveFor({ screen: "Property" })}
          />
          {actions.includes("offer") && (
            <ListRow
              icon={Tag}
              title={t("Make an offer")}
              onPress={() => leaveFor({ screen: "MakeOffer", threadId: id })}
            />
          )}
          <ListRow icon={Flag} title={t("Report|an action")} onPress={() => show("report")} />
          {actions.includes("block") && (
            <ListRow
              icon={Ban}
              color="danger"
              title={t("Block {name}", { name: withName })}
              onPress={() => show("block")}
            />
          )}
        </Divided>
      </Sheet>
      {shown === "report" && (
        <ReasonSheet
          open
          onClose={close}
          title={t("Report this conversation")}
          hint={t("Our staff will read the conversation. {name} isn't told.", { name: withName })}
          suggestions={commonReasons}
          draft={`report:${id}`}
          confirmLabel={t("Send report")}
          onConfirm={(reason) => report.mutateAsync({ params: { id }, body: { reason } })}
        />
      )}
      <ConfirmSheet
        danger
        open={shown === "block"}
        onClose={close}
        title={t("Block {name}?", { name: withName })}
        message={t(
          "Neither of you can write to the other until you unblock them, or a booking is confirmed.",
        )}
        confirmLabel={t("Block|a person")}
        onConfirm={() => block.mutateAsync({ params: { id }, body: { blocked: true } })}
      />
    </>
  );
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
