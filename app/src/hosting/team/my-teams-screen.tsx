import { leaveTeam, listMemberships } from "@amrai/core/contract/teams";
import type { Membership } from "@amrai/core/contract/teams";
import { teamRoleNames } from "@amrai/core/team";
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
      title="You are in no team"
      message="To help run a farmhouse, ask its owner to send you an invitation."
    />
  );
  return (
    <Screen title="Your teams" width="narrow" scroll={false}>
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
                {`${teamRoleNames[team.role]} · owned by ${team.ownerName}`}
              </Text>
            </Stack>
            <Row gap={2}>
              <Button
                flex
                small
                variant="soft"
                label="Open"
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
                label="Leave"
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
          title={`Leave ${leaving.propertyName}?`}
          message="We tell the owner. To come back, you need a new invitation."
          confirmLabel="Leave the team"
          onConfirm={() => leave.mutateAsync({ params: { id: leaving.propertyId } })}
        />
      )}
    </Screen>
  );
}
