import type { ServerResponse } from "node:http";
import type { FastifyReply } from "fastify";
import { invalid, tooLarge, unavailable } from "../errors";

/** The memory left for uploads. A slow sender takes only as much as has arrived. */
export interface Room {
  freeBytes: number;
}

const maxFormFields = 20;

/** A multipart request's one file, and the fields beside it. */
export async function readForm({ request, raw }: FastifyReply, maxBytes: number, room: Room) {
  const fields = new Map<string, unknown>();
  let file: Buffer | null | undefined;
  try {
    const limits = { fileSize: maxBytes, files: 1, fields: maxFormFields, fieldSize: 10_000 };
    for await (const part of request.parts({ limits })) {
      if (part.type === "file") file = await keep(part.file, maxBytes, room, raw);
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw tooLarge(maxBytes);
    }
    throw invalid("file", "The upload was incomplete. Send one file as multipart/form-data.");
  }
  if (file === null) throw unavailable("Many photos are arriving just now. Try again.", "busy");
  if (!file) throw invalid("file", "Choose a file to upload.");
  return { file, fields: Object.fromEntries(fields) };
}

/** Takes room for a file until the response has gone, or gives null if there wasn't enough. */
async function keep(
  chunks: AsyncIterable<Buffer>,
  maxBytes: number,
  room: Room,
  response: ServerResponse,
) {
  // Pages that are never written take no memory, while joining chunks would hold each byte twice.
  const file = Buffer.allocUnsafe(maxBytes);
  let length = 0;
  let fits = true;
  response.once("close", () => (room.freeBytes += length));
  for await (const chunk of chunks) {
    fits &&= !response.destroyed && chunk.length <= room.freeBytes;
    const kept = fits ? chunk.copy(file, length) : 0;
    length += kept;
    room.freeBytes -= kept;
  }
  return fits ? file.subarray(0, length) : null;
}
