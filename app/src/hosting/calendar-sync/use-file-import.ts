import { importCalendarFile } from "@amrai/core/contract/calendar-sync";
import { t } from "@amrai/core/translate";
import { useState } from "react";
import { messageOf } from "../../api/api-error";
import { useApiMutation } from "../../api/queries";
import { pickTextFile } from "../../device/pick-text-file";

export function useFileImport(id: string) {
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
