import { renewCalendarExport } from "@amrai/core/contract/calendar-sync";
import Copy from "lucide-react-native/icons/copy";
import { useState } from "react";
import { onApi } from "../../api/address";
import { useApiMutation } from "../../api/queries";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { ConfirmSheet } from "../../ui/confirm-sheet";
import { Section } from "../../ui/section";
import { copyText } from "../../ui/share";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";

export function ExportSection({ id, exportPath }: { id: string; exportPath: string | null }) {
  const renew = useApiMutation(renewCalendarExport);
  const [isRenewing, setRenewing] = useState(false);
  const params = { id };
  return (
    <Section
      title="Going out to other sites"
      hint="Give them a secret link, and they close the nights that are booked or blocked here. It shows no guest's details."
    >
      {exportPath === null ? (
        <Button
          variant="soft"
          label="Make my link"
          busy={renew.isPending}
          onPress={() => renew.mutate({ params })}
        />
      ) : (
        <Card>
          <Text selectable variant="small">
            {onApi(exportPath)}
          </Text>
          <Row gap={2}>
            <Button
              small
              flex
              variant="soft"
              icon={Copy}
              label="Copy link"
              onPress={() => copyText(onApi(exportPath), "Link copied")}
            />
            <Button
              small
              flex
              variant="quiet"
              label="Renew link"
              onPress={() => setRenewing(true)}
            />
          </Row>
        </Card>
      )}
      <ConfirmSheet
        open={isRenewing}
        onClose={() => setRenewing(false)}
        title="Renew the link?"
        message="The old link stops working at once. Paste the new one into every site that uses it."
        confirmLabel="Make a new link"
        onConfirm={() => renew.mutateAsync({ params })}
      />
    </Section>
  );
}
