import type { Route } from "@amrai/core/contract/route";
import { useMutation } from "@tanstack/react-query";
import { saveFile } from "../device/save-file";
import { toast } from "../device/toast";
import { messageOf } from "./api-error";
import { fetchFile } from "./client";
import type { InputOf } from "./client";

/** Saves what a route answers: as a download in a browser, and through the share sheet on a phone. */
export function useDownload<R extends Route>(route: R) {
  const { mutate, isPending } = useMutation({
    async mutationFn(input: InputOf<R> & { fileName: string }) {
      const bytes = await fetchFile<Route>(route, input);
      await saveFile({ name: input.fileName, type: route.produces ?? "application/json", bytes });
    },
    onError: (error) => toast.error(messageOf(error)),
  });
  return { download: mutate, isPending };
}
