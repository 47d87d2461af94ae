import { addressOf } from "@amrai/core/contract/route";
import type { ReplyOf, Route } from "@amrai/core/contract/route";
import { minuteMs } from "@amrai/core/dates";
import { appendFile } from "../device/append-file";
import type { PickedFile } from "../device/services";
import { onApi } from "./address";
import { unreachable } from "./api-error";
import { authorize, parseReply } from "./client";
import type { AnyInput, InputOf } from "./client";
import { noteSilence } from "./online";
import { withRetryKey } from "./retry-keys";

interface Upload {
  file: PickedFile;
  /** From 0 to 1. */
  onProgress?: (sent: number) => void;
}

/** Long enough for the largest photo over a village's signal. */
const timeoutMs = 10 * minuteMs;

/** Sends a file as multipart, through XMLHttpRequest because `fetch` reports no progress. */
export function upload<R extends Route & { upload: object }>(
  route: R,
  input: InputOf<R> & Upload,
): Promise<ReplyOf<R>> {
  const request = input as AnyInput & Upload;
  return withRetryKey(route, request, (retryKey) => send(route, request, retryKey));
}

async function send<R extends Route>(
  route: R,
  { file, onProgress, ...parts }: AnyInput & Upload,
  retryKey: Record<string, string>,
) {
  const { headers, refused } = authorize(route);

  const form = new FormData();
  for (const [name, value] of Object.entries(parts.body ?? {})) {
    if (value !== undefined) form.append(name, String(value));
  }
  appendFile(form, "file", file);

  const request = new XMLHttpRequest();
  request.open(route.method, onApi(addressOf(route, parts)));
  request.timeout = timeoutMs;
  for (const [name, value] of Object.entries({ ...headers, ...retryKey })) {
    request.setRequestHeader(name, value);
  }
  request.upload.onprogress = ({ loaded, total }) => onProgress?.(total > 0 ? loaded / total : 0);
  await new Promise((resolve) => {
    request.onloadend = resolve;
    request.send(form);
  });

  if (request.status === 0) {
    noteSilence();
    throw unreachable();
  }
  if (request.status >= 300) throw refused(request.status, request.responseText);
  return parseReply(route, request.responseText);
}
