import { t } from "@amrai/core/translate";
import type { ServerResponse } from "node:http";
import { finished } from "node:stream/promises";
import type { FastifyReply } from "fastify";
import pLimit from "p-limit";
import { invalid, Refusal, tooLarge, unavailable } from "../errors";
import { openSpool } from "./spool";
import type { Spool } from "./spool";

/** The disk left for uploads. A slow sender takes only as much as has arrived. */
export interface Room {
  freeBytes: number;
}

const maxFormFields = 20;
/** The other uploads wait on disk, so that a burst of them takes no more memory than this many. */
const inMemory = pLimit(2);

const busy = () => unavailable(t("Many photos are arriving just now. Try again."), "busy");

/** A multipart request's one file, and the fields beside it, once its turn to be handled has come. */
export async function readForm(reply: FastifyReply, maxBytes: number, room: Room) {
  const spool = await openSpool();
  try {
    const fields = await receive(reply, maxBytes, room, spool);
    await takeTurnUntilSent(reply.raw);
    return { file: await spool.read(), fields };
  } finally {
    room.freeBytes += spool.length;
    await spool.close();
  }
}

async function receive({ request }: FastifyReply, maxBytes: number, room: Room, spool: Spool) {
  const fields = new Map<string, unknown>();
  let hasFitted: boolean | undefined;
  try {
    const limits = { fileSize: maxBytes, files: 1, fields: maxFormFields, fieldSize: 10_000 };
    for await (const part of request.parts({ limits })) {
      if (part.type === "file") hasFitted = await keep(part.file, room, spool);
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    if (error instanceof Refusal) throw error;
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw tooLarge(maxBytes);
    }
    throw invalid("file", t("The upload was incomplete. Send one file as multipart/form-data."));
  }
  if (hasFitted === undefined) throw invalid("file", t("Choose a file to upload."));
  if (!hasFitted) throw busy();
  return Object.fromEntries(fields);
}

/** A file that doesn't fit is still read to its end, or its sender would never see the refusal. */
async function keep(chunks: AsyncIterable<Buffer>, room: Room, spool: Spool) {
  let fits = true;
  for await (const chunk of chunks) {
    fits &&= chunk.length <= room.freeBytes;
    if (!fits) continue;
    room.freeBytes -= chunk.length;
    await spool.append(chunk).catch(() => Promise.reject(busy()));
  }
  return fits;
}

function takeTurnUntilSent(response: ServerResponse) {
  return new Promise<void>((begin) => {
    void inMemory(() => {
      begin();
      return Promise.allSettled([finished(response)]);
    });
  });
}
