import { randomBytes } from "node:crypto";
import { request } from "node:http";
import { setTimeout } from "node:timers/promises";
import multipart from "@fastify/multipart";
import { fastify } from "fastify";
import { expect, onTestFinished, test } from "vitest";
import { readForm } from "./read-form";

const maxBytes = 300 * 1024;
const patiently = { timeout: 20_000 };

test.each([
  ["of the largest size arrives whole", maxBytes, maxBytes, 200],
  ["one byte larger is refused", maxBytes + 1, 2 * maxBytes, 413],
  ["is put off while others have the room", maxBytes, maxBytes - 1, 503],
])("a file %s, and its room is given back", async (_, size, freeBytes, status) => {
  const { url, free } = await startEcho(freeBytes);
  const file = randomBytes(size);
  const body = new FormData();
  body.append("file", new Blob([file]), "upload");

  const response = await fetch(url, { method: "POST", body });
  expect(response.status).toBe(status);
  expect(file.equals(Buffer.from(await response.arrayBuffer()))).toBe(status === 200);
  await expect.poll(free, patiently).toBe(freeBytes);
});

test("a sender who hangs up halfway gives the room back", async () => {
  const { url, free } = await startEcho(maxBytes);
  const headers = { "content-type": "multipart/form-data; boundary=x" };
  const upload = request(url, { method: "POST", headers }).on("error", () => undefined);
  upload.write('--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n');
  upload.write(Buffer.alloc(maxBytes / 2));

  await expect.poll(free, patiently).toBeLessThan(maxBytes);
  upload.destroy();
  await expect.poll(free, patiently).toBe(maxBytes);
});

test("of twenty uploads at once, two are in memory at a time, and all arrive whole", async () => {
  const inHand = { now: 0, most: 0 };
  const { url } = await startEcho(20 * maxBytes, async () => {
    inHand.most = Math.max(inHand.most, ++inHand.now);
    await setTimeout(20);
    inHand.now -= 1;
  });
  const uploads = Array.from({ length: 20 }, async () => {
    const [file, body] = [randomBytes(maxBytes), new FormData()];
    body.append("file", new Blob([file]), "upload");
    const response = await fetch(url, { method: "POST", body });
    return file.equals(Buffer.from(await response.arrayBuffer()));
  });

  expect(await Promise.all(uploads)).not.toContain(false);
  expect(inHand.most).toBeLessThanOrEqual(2);
});

async function startEcho(freeBytes: number, handle?: () => Promise<void>) {
  const room = { freeBytes };
  const http = await fastify({ forceCloseConnections: true }).register(multipart);
  onTestFinished(() => http.close());
  http.post("/", async (_, reply) => {
    const { file } = await readForm(reply, maxBytes, room);
    await handle?.();
    return file;
  });
  return { url: await http.listen({ host: "127.0.0.1", port: 0 }), free: () => room.freeBytes };
}
