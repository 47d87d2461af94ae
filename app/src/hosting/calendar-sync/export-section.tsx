import { renewCalendarExport } from "@amrai/core/contract/calendar-sync";
import { t } from "@amrai/core/translate";
import Copy from "lucide-react-native/icons/copy";
import { onApi } from "../../api/address";
import { useApiMutation } from "../../api/queries";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { ConfirmButton } from "../../ui/confirm-sheet";
import { Section } from "../../ui/section";
import { copyText } from "../../ui/share";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";

export function ExportSection({ id, exportPath }: { id: string; exportPath: string | null }) {
  const renew = useApiMutation(renewCalendarExport);
  const params = { id };
  return (
    <Section
      title={t("Going out to other sites")}
      hint={t(
        "Give them a secret link, and they close the nights that are booked or blocked here. It shows no guest's details.",
      )}
    >
      {exportPath === null ? (
        <Button
          variant="soft"
          label={t("Make my link")}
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
              label={t("Copy link")}
              onPress={() => copyText(onApi(exportPath), t("Link copied"))}
            />
            <ConfirmButton
              button={{ small: true, flex: true, variant: "quiet", label: t("Renew link") }}
              title={t("Renew the link?")}
              message={t(
                "The old link stops working at once. Paste the new one into every site that uses it.",
              )}
              confirmLabel={t("Make a new link")}
              onConfirm={() => renew.mutateAsync({ params })}
            />
          </Row>
        </Card>
      )}
    </Section>
  );
}
