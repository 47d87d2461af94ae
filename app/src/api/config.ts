import { getConfig } from "@amrai/core/contract/config";
import type { ReplyOf } from "@amrai/core/contract/route";
import { hourMs } from "@amrai/core/dates";
import { useState } from "react";
import { onApi } from "./address";
import { keyOf, useApiQuery } from "./queries";
import { queryClient } from "./query-client";

export const useConfig = () => useApiQuery(getConfig, {}, { keepOffline: true, staleTime: hourMs });

/** What goes before a photo's path. A photo on show keeps its address, or it would load twice. */
export const usePhotoHost = (): string => useState(photoHost)[0];

function photoHost() {
  const config = queryClient.getQueryData<ReplyOf<typeof getConfig>>(keyOf(getConfig));
  return config?.photoCdnUrl ?? onApi("");
}
