import {
  addCalendarFeed,
  importCalendarFile,
  syncMinutes,
} from "@amrai/core/contract/calendar-sync";
import { t } from "@amrai/core/translate";
import Link from "lucide-react-native/icons/link";
import Upload from "lucide-react-native/icons/upload";
import { useState } from "react";
import { messageOf } from "../../api/api-error";
import { useApiMutation } from "../../api/queries";
import { pickTextFile } from "../../device/pick-text-file";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { SubmitButton } from "../../ui/forms/submit-button";
import { TextField } from "../../ui/forms/text-field";
import { useForm } from "../../ui/forms/use-form";
import { Notice } from "../../ui/notice";
import { QueryView } from "../../ui/query-view";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { Sheet } from "../../ui/sheet";
import { Row } from "../../ui/stack";
import { ExportSection } from "./export-section";
import { useCalendarSync } from "./queries";
import { SourceCard } from "./source-card";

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

function useFileImport(id: string) {
  const [problem, setProblem] = useState<string>();
  const upload = useApiMutation(importCalendarFile);
  const { maxBytes } = importCalendarFile.rawBody;

  async function pickAndSend() {
    setProblem(undefined);
    const file = await pickTextFile();
    if (!file) return;
    if (file.size > maxBytes)
      setProblem(t("A calendar file is at most {size} MB.", { size: maxBytes / 2 ** 20 }));
    else await upload.mutateAsync({ params: { id }, body: await file.read() });
  }

  const start = () => pickAndSend().catch((error: unknown) => setProblem(messageOf(error)));
  return { start, problem, busy: upload.isPending };
}

function AddFeedSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const add = useApiMutation(addCalendarFeed, { onSuccess: onClose });
  const form = useForm(addCalendarFeed.body, {
    defaults: { name: "", address: "" },
    draft: `calendar-feed:${id}`,
    sensitive: ["address"],
    onSubmit: (body) => add.mutateAsync({ params: { id }, body }),
  });
  return (
    <Sheet
      open
      onClose={onClose}
      title={t("Add a calendar")}
      footer={<SubmitButton form={form} label={t("Import calendar")} />}
    >
      <TextField
        form={form}
        name="name"
        label={t("Name")}
        // Not translated: a brand.
        placeholder="Airbnb"
      />
      <TextField
        form={form}
        name="address"
        kind="link"
        label={t("Calendar link")}
        // Not translated: an address.
        placeholder="https://…/calendar.ics"
        hint={t("On the other site, open the calendar's settings and look for “Export” or “iCal”.")}
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
