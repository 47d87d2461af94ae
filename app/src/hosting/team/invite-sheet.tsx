import { createInvitation, getTeam } from "@amrai/core/contract/teams";
import { invitationDays, invitedRoles, teamRoleNames } from "@amrai/core/team";
import type { InvitedRole } from "@amrai/core/team";
import { t, translated } from "@amrai/core/translate";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useState } from "react";
import { messageOf } from "../../api/api-error";
import { useApiMutation } from "../../api/queries";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { Notice } from "../../ui/notice";
import { shareLink, shareOnWhatsApp, webAddress } from "../../ui/share";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";
import { RadioChoices } from "../../ui/toggles";
import { roleWords } from "./roles";

const roles = translated(() =>
  invitedRoles.map((value) => ({
    value,
    label: teamRoleNames[value],
    hint: roleWords[value].forOwner,
  })),
);

interface InviteSheetProps {
  propertyId: string;
  propertyName: string;
  onClose: () => void;
}

export function InviteSheet({ propertyId, propertyName, onClose }: InviteSheetProps) {
  const [role, setRole] = useState<InvitedRole>("caretaker");
  const create = useApiMutation(createInvitation, { refreshes: [getTeam] });

  if (!create.data) {
    const request = { params: { id: propertyId }, body: { role } };
    const footer = (
      <>
        {create.error && <Notice tone="danger" message={messageOf(create.error)} />}
        <Button
          label={t("Make the link")}
          busy={create.isPending}
          onPress={() => create.mutate(request, { onError: undefined })}
        />
      </>
    );
    return (
      <Sheet open title={t("Invite someone")} {...{ onClose, footer }}>
        <RadioChoices label={t("Role")} options={roles} value={role} onChange={setRole} />
      </Sheet>
    );
  }

  const link = {
    message: t("Please join the team of {place} on Amrai. This link is only for you.", {
      place: propertyName,
    }),
    path: `/invitations/${create.data.token}`,
  };
  const footer = (
    <>
      <Button
        icon={MessageCircle}
        label={t("Send on WhatsApp")}
        onPress={() => shareOnWhatsApp(link)}
      />
      <Button
        small
        variant="quiet"
        label={t("Share another way")}
        onPress={() => void shareLink(link)}
      />
    </>
  );
  return (
    <Sheet open title={t("Your link is ready")} {...{ onClose, footer }}>
      <Text color="muted">
        {t(
          "It works once, for {days} days, and for whoever opens it first. Send it to one person, not to a group. We can't show it again.",
          { days: invitationDays },
        )}
      </Text>
      <Card padding={3}>
        <Text selectable variant="small">
          {webAddress(link.path)}
        </Text>
      </Card>
    </Sheet>
  );
}
