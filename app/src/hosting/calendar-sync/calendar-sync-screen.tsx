import { syncMinutes } from "@amrai/core/contract/calendar-sync";
import { t } from "@amrai/core/translate";
import Link from "lucide-react-native/icons/link";
import Upload from "lucide-react-native/icons/upload";
import { useState } from "react";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { Notice } from "../../ui/notice";
import { QueryView } from "../../ui/query-view";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { Row } from "../../ui/stack";
import { AddFeedSheet } from "./add-feed-sheet";
import { ExportSection } from "./export-section";
import { useCalendarSync } from "./queries";
import { SourceCard } from "./source-card";
import { useFileImport } from "./use-file-import";

export function CalendarSyncScreen({ id }: { id: string }) {
  const sync = useCalendarSync(id);
  const file = useFileImport(id);
  const [isAdding, setAdding] = useState(false);
  const footer = (
    <>
      {file.problem !== undefined && <Notice tone="danger" message={file.problem} />}
      <Row gap={2}>
        <Button
          flex
          variant="secondary"
          icon={Upload}
          label={t("Upload a file")}
          busy={file.busy}
          onPress={file.start}
        />
        <Button flex icon={Link} label={t("Add a link")} onPress={() => setAdding(true)} />
      </Row>
    </>
  );
  return (
    <Screen
      title={t("Sync calendars")}
      subtitle={sync.data?.name}
      footer={sync.data && footer}
      onRefresh={sync.refetch}
    >
      <QueryView query={sync}>
        {({ sources, exportPath }) => (
          <>
            {sources.length === 0 ? (
              <EmptyState
                drawing="calendar"
                title={t("Also on Airbnb or Booking.com?")}
                message={t(
                  "Add that calendar's link, and nights sold there close here by themselves.",
                )}
              />
            ) : (
              <Section
                title={t("Coming into Amrai")}
                hint={
                  sources.some(({ site }) => site !== null)
                    ? t("Links are checked every {minutes} minutes.", { minutes: syncMinutes })
                    : t(
                        "A file doesn't update by itself. Upload it again when it changes, or add a link.",
                      )
                }
              >
                {sources.map((source) => (
                  <SourceCard key={source.id} source={source} />
                ))}
              </Section>
            )}
            <ExportSection {...{ id, exportPath }} />
          </>
        )}
      </QueryView>
      {isAdding && <AddFeedSheet id={id} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
