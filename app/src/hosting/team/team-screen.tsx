import { getTeam, removeMember, withdrawInvitation } from "@amrai/core/contract/teams";
import type { Team, TeamMember } from "@amrai/core/contract/teams";
import { dateInIndia } from "@amrai/core/dates";
import { formatPhone } from "@amrai/core/phone";
import { teamRoleNames } from "@amrai/core/team";
import { t } from "@amrai/core/translate";
import Link from "lucide-react-native/icons/link";
import UserRoundMinus from "lucide-react-native/icons/user-round-minus";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { useState } from "react";
import { useApiMutation, useApiQuery } from "../../api/queries";
import { Avatar } from "../../ui/avatar";
import { Button, IconButton } from "../../ui/button";
import { ConfirmButton, ConfirmSheet } from "../../ui/confirm-sheet";
import { formatDay } from "../../ui/dates";
import { Divided } from "../../ui/divider";
import { EmptyState } from "../../ui/empty-state";
import { IconBadge } from "../../ui/icon";
import { ListRow } from "../../ui/list-row";
import { QueryScreen } from "../../ui/query-screen";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { InviteSheet } from "./invite-sheet";

const dayOf = (instant: string) => formatDay(dateInIndia(new Date(instant)));

export function TeamScreen({ id }: { id: string }) {
  const query = useApiQuery(getTeam, { params: { id } });
  const [isInviting, setInviting] = useState(false);
  return (
    <QueryScreen query={query} title={t("Team")} width="narrow">
      {({ propertyName, members, invitations }) => (
        <Screen
          title={t("Team")}
          subtitle={propertyName}
          width="narrow"
          onRefresh={query.refetch}
          footer={
            <Button
              icon={UserRoundPlus}
              label={t("Invite someone")}
              onPress={() => setInviting(true)}
            />
          }
        >
          {members.length + invitations.length === 0 && (
            <EmptyState
              drawing="door"
              title={t("Run it together")}
              message={t(
                "Invite a relative to answer requests, or the caretaker who opens the gate. Each signs in on their own phone.",
              )}
            />
          )}
          {members.length > 0 && (
            <Section title={t("In your team")} gap={1}>
              <Divided>
                {members.map((member) => (
                  <MemberRow key={member.id} propertyId={id} member={member} />
                ))}
              </Divided>
            </Section>
          )}
          {invitations.length > 0 && (
            <Section title={t("Invited")} hint={t("Nobody has used these links yet.")} gap={1}>
              <Divided>
                {invitations.map((invitation) => (
                  <InvitationRow key={invitation.id} propertyId={id} {...invitation} />
                ))}
              </Divided>
            </Section>
          )}
          {isInviting && (
            <InviteSheet
              propertyId={id}
              propertyName={propertyName}
              onClose={() => setInviting(false)}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}

function MemberRow({ propertyId, member }: { propertyId: string; member: TeamMember }) {
  const { id: memberId, name, address, role, joinedAt } = member;
  const [isAsking, setAsking] = useState(false);
  const remove = useApiMutation(removeMember, { refreshes: [getTeam] });
  const joined = t("{role} · joined {date}", {
    role: teamRoleNames[role],
    date: dayOf(joinedAt),
  });
  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={address ? `${joined}\n${formatPhone(address)}` : joined}
        trailing={
          <IconButton
            icon={UserRoundMinus}
            color="danger"
            label={t("Remove {name}", { name })}
            onPress={() => setAsking(true)}
          />
        }
      />
      <ConfirmSheet
        danger
        open={isAsking}
        onClose={() => setAsking(false)}
        title={t("Remove {name}?", { name })}
        message={t(
          "They lose access at once, and we tell them. To bring them back, send a new invitation.",
        )}
        confirmLabel={t("Remove")}
        onConfirm={() => remove.mutateAsync({ params: { id: propertyId, memberId } })}
      />
    </>
  );
}

function InvitationRow({
  propertyId,
  id,
  role,
  expiresAt,
}: Team["invitations"][number] & { propertyId: string }) {
  const withdraw = useApiMutation(withdrawInvitation, { refreshes: [getTeam] });
  return (
    <ListRow
      leading={<IconBadge icon={Link} tone="warning" />}
      title={teamRoleNames[role]}
      subtitle={t("Works until {date}", { date: dayOf(expiresAt) })}
      trailing={
        <ConfirmButton
          danger
          button={{ small: true, variant: "quietDanger", label: t("Withdraw") }}
          title={t("Withdraw this invitation?")}
          message={t("Its link stops working at once.")}
          confirmLabel={t("Yes, withdraw it")}
          onConfirm={() => withdraw.mutateAsync({ params: { id: propertyId, invitationId: id } })}
        />
      }
    />
  );
}
