import { renewTripLink, withdrawTripLink } from "@amrai/core/contract/trip-pages";
import type { TripGroup } from "@amrai/core/contract/trip-pages";
import { formatRupees } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import Eye from "lucide-react-native/icons/eye";
import LinkOff from "lucide-react-native/icons/link-2-off";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share-2";
import { useState } from "react";
import { useApiMutation } from "../../../api/queries";
import { useNav } from "../../../navigation/use-nav";
import { BalanceCard } from "../../../shared/booking/balance-card";
import { Button } from "../../../ui/button";
import { ConfirmSheet } from "../../../ui/confirm-sheet";
import { formatDays, formatInstant } from "../../../ui/dates";
import { Divided } from "../../../ui/divider";
import { ListRow } from "../../../ui/list-row";
import { Notice } from "../../../ui/notice";
import { QueryScreen } from "../../../ui/query-screen";
import { Screen } from "../../../ui/screen";
import { Section } from "../../../ui/section";
import { shareLink, shareOnWhatsApp } from "../../../ui/share";
import { showsNewGroup, useGroup } from "../queries";
import { FriendRow } from "./friend-row";
import { GuestList } from "./guest-list";
import { PageSettings } from "./page-settings";

interface GroupProps {
  id: string;
  group: TripGroup;
}

export function GroupScreen({ id }: { id: string }) {
  const [isEditing, setEditing] = useState(false);
  return (
    <QueryScreen title={t("Your group")} width="narrow" query={useGroup(id)}>
      {({ group }) =>
        group && !isEditing ? (
          <Group {...{ id, group }} onEdit={() => setEditing(true)} />
        ) : (
          <PageSettings {...{ id, group }} onClose={() => setEditing(false)} />
        )
      }
    </QueryScreen>
  );
}

function Group({ id, group, onEdit }: GroupProps & { onEdit: () => void }) {
  const nav = useNav();
  const { token, shareable, friends, cost } = group;
  const extraHeads = group.comingHeads - group.bookedHeads;
  return (
    <Screen
      title={t("Your group")}
      subtitle={group.propertyName}
      width="narrow"
      footer={shareable && <ShareButton {...{ id, group }} />}
    >
      {token === null && (
        <Notice
          message={
            shareable
              ? t("The link is withdrawn. Only you can see this list.")
              : t("The link has ended. Only you can see this list.")
          }
        />
      )}
      {shareable && extraHeads > 0 && (
        <Notice
          tone="warning"
          message={t(
            "That is {count, plural, one {# person} other {# people}} more than you booked for.",
            { count: extraHeads },
          )}
        >
          <Button
            small
            variant="link"
            label={t("Change the booking")}
            onPress={() => nav.go("ChangeTrip", { id })}
          />
        </Notice>
      )}
      {cost?.balance && (
        <BalanceCard
          {...cost.balance}
          total={cost.total}
          note={t(
            "Friends pay their shares from the link. Whatever is left by then is yours to pay.",
          )}
        />
      )}
      <GuestList group={group} organiser={t("You")}>
        {friends.map((friend) => (
          <FriendRow key={friend.id} bookingId={id} {...{ token, friend }} />
        ))}
      </GuestList>
      <Reminder group={group} />
      {token !== null && friends.length === 0 && (
        <Notice
          tone="success"
          title={t("Your trip page is ready")}
          message={
            cost?.balance
              ? t("Share its link. Answers and payments will show here.")
              : t("Share its link, and answers will show here. Tick people off as they repay you.")
          }
        />
      )}
      <Section title={t("The trip page")} gap={1}>
        <Divided>
          {token !== null && (
            <ListRow
              icon={Eye}
              title={t("See what friends see")}
              onPress={() => nav.go("TripPage", { token })}
            />
          )}
          <ListRow icon={Pencil} title={t("Edit the message, split or UPI ID")} onPress={onEdit} />
          {token !== null && <WithdrawLink id={id} />}
        </Divided>
      </Section>
    </Screen>
  );
}

/** Writes a message that names who has yet to pay, for the organiser to send to their group. */
function Reminder({ group }: { group: TripGroup }) {
  const { token, propertyName, cost } = group;
  const owing = group.friends.filter(({ due }) => due > 0);
  if (token === null || owing.length === 0) return null;
  const message = [
    cost?.balance
      ? t("Please pay your share for {place} by {time}, so that we keep the booking.", {
          place: propertyName,
          time: formatInstant(cost.balance.dueAt),
        })
      : t("Please pay your share for {place}.", { place: propertyName }),
    ...owing.map(({ name, due }) => `${name}: ${formatRupees(due)}`),
  ].join("\n");
  return (
    <Button
      variant="secondary"
      icon={MessageCircle}
      label={t("Remind them on WhatsApp")}
      onPress={() => shareOnWhatsApp({ message, path: `/trip-pages/${token}` })}
    />
  );
}

function ShareButton({ id, group: { token, propertyName, checkIn, checkOut } }: GroupProps) {
  const renew = useApiMutation(renewTripLink, showsNewGroup(id));
  if (token === null) {
    return (
      <Button
        label={t("Make a new link")}
        busy={renew.isPending}
        onPress={() => renew.mutate({ params: { id } })}
      />
    );
  }
  const message = t("We're going to {place}, {dates}. Are you in?", {
    place: propertyName,
    dates: formatDays(checkIn, checkOut),
  });
  return (
    <Button
      label={t("Share the link")}
      icon={Share}
      onPress={() => shareLink({ message, path: `/trip-pages/${token}` })}
    />
  );
}

function WithdrawLink({ id }: { id: string }) {
  const [isAsking, setAsking] = useState(false);
  const withdraw = useApiMutation(withdrawTripLink, showsNewGroup(id));
  return (
    <>
      <ListRow
        icon={LinkOff}
        color="danger"
        title={t("Withdraw the link")}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={isAsking}
        onClose={() => setAsking(false)}
        title={t("Withdraw the link?")}
        message={t("It stops working for everyone. The answers stay, and you can make a new link.")}
        confirmLabel={t("Withdraw")}
        danger
        onConfirm={() => withdraw.mutateAsync({ params: { id } })}
      />
    </>
  );
}
