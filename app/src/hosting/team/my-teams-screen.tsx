import { leaveTeam, listMemberships } from "@amrai/core/contract/teams";
import type { Membership } from "@amrai/core/contract/teams";
import { teamRoleNames } from "@amrai/core/team";
import { t } from "@amrai/core/translate";
import { useState } from "react";
import { useApiMutation, useApiQuery } from "../../api/queries";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { ConfirmSheet } from "../../ui/confirm-sheet";
import { EmptyState } from "../../ui/empty-state";
import { QueryList } from "../../ui/query-list";
import { Screen } from "../../ui/screen";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";

export function MyTeamsScreen() {
  const nav = useNav();
  const [leaving, setLeaving] = useState<Membership>();
  const leave = useApiMutation(leaveTeam);
  const empty = (
    <EmptyState
      drawing="door"
      title={t("You are in no team")}
      message={t("To help run a farmhouse, ask its owner to send you an invitation.")}
    />
  );
  return (
    <Screen title={t("Your teams")} width="narrow" scroll={false}>
      <QueryList
        query={useApiQuery(listMemberships)}
        keyOf={({ propertyId }) => propertyId}
        empty={empty}
      >
        {(team) => (
          <Card role="group" aria-label={team.propertyName}>
            <Stack>
              <Text variant="strong">{team.propertyName}</Text>
              <Text variant="small" color="muted">
                {t("{role} · owned by {name}", {
                  role: teamRoleNames[team.role],
                  name: team.ownerName,
                })}
              </Text>
            </Stack>
            <Row gap={2}>
              <Button
                flex
                small
                variant="soft"
                label={t("Open|a button")}
                onPress={() =>
                  team.role === "caretaker"
                    ? nav.go("Gate")
                    : nav.go("Listing", { id: team.propertyId })
                }
              />
              <Button
                flex
                small
                variant="quietDanger"
                label={t("Leave|a team")}
                onPress={() => setLeaving(team)}
              />
            </Row>
          </Card>
        )}
      </QueryList>
      {leaving && (
        <ConfirmSheet
          open
          danger
          onClose={() => setLeaving(undefined)}
          title={t("Leave {place}?", { place: leaving.propertyName })}
          message={t("We tell the owner. To come back, you need a new invitation.")}
          confirmLabel={t("Leave the team")}
          onConfirm={() => leave.mutateAsync({ params: { id: leaving.propertyId } })}
        />
      )}
    </Screen>
  );
}
