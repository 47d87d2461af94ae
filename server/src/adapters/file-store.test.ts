import { randomBytes, randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, describe, expect, it } from "vitest";
import { createDiskFiles } from "../../../dev/stand-ins/disk-files";
import { serveOnLoopback, startBucket } from "../../../test/support/loopback";
import { createS3Files } from "./s3-files";

const folder = await mkdtemp(path.join(tmpdir(), "amrai-files-"));
const bucket = await startBucket();
afterAll(async () => {
  bucket.close();
  await rm(folder, { recursive: true });
});

// TEST_S3_URL names a real server, as http://key:secret@host:port/bucket.
const realServer = process.env.TEST_S3_URL;
const s3 = new URL(realServer ?? `http://key:secret@127.0.0.1:${bucket.port}/amrai`);
const access = {
  endpoint: s3.origin,
  region: "ap-south-1",
  bucket: s3.pathname.slice(1),
  accessKeyId: s3.username,
  secretAccessKey: decodeURIComponent(s3.password),
};

describe.each([
  ["on disk", createDiskFiles(folder)],
  [realServer ? "on a real S3 server" : "on an imitation of S3", createS3Files(access)],
])("file storage %s", (_name, files) => {
  it.each([
    ["full.jpg", 3_000_000],
    ["आम बाग़ #1 + 50%?.jpg", 10],
  ])("gives back the bytes stored as %s", async (name, size) => {
    const [key, bytes] = [`photos/${randomUUID()}/${name}`, randomBytes(size)];
    await files.put(key, bytes, "image/jpeg");
    expect((await files.get(key))?.equals(bytes)).toBe(true);
    await files.remove(key);
  });

  it("replaces and removes one key, however often, and leaves its neighbour", async () => {
    const key = `documents/${randomUUID()}`;
    await files.put(key, Buffer.from("first"), "text/plain");
    await files.put(key, Buffer.from("second"), "text/plain");
    await files.put(`${key}-2`, Buffer.from("neighbour"), "text/plain");
    expect(String(await files.get(key))).toBe("second");

    await files.remove(key);
    await files.remove(key);
    expect(await files.get(key)).toBeNull();
    expect(String(await files.get(`${key}-2`))).toBe("neighbour");
    await files.remove(`${key}-2`);
  });

  it("lists a folder's later keys in order, over several pages", async () => {
    const root = randomUUID();
    const names = ["a/5", "a/3", "a/1", "a/4", "b/6"];
    expect(await files.list(`${root}/a/`, `${root}/a/`)).toEqual([]);
    for (const name of names) await files.put(`${root}/${name}`, Buffer.from("{}"), "text/plain");

    expect(await files.list(`${root}/a/`, `${root}/a/2`)).toEqual(
      [3, 4, 5].map((name) => `${root}/a/${name}`),
    );
    for (const name of names) await files.remove(`${root}/${name}`);
  });
});

it("doesn't take a missing bucket for a missing file", async () => {
  const files = createS3Files({ ...access, bucket: "misspelt" });
  await expect(files.get("photos/any.jpg")).rejects.toThrow("NoSuchBucket");
});

it("tries a busy server three times, with the same bytes, and then gives its answer", async () => {
  const busy = await serveOnLoopback((_, reply) =>
    reply.writeHead(503).end("<Code>SlowDown</Code>"),
  );
  const files = createS3Files({ ...access, endpoint: busy.url });
  const storing = files.put("any", Buffer.from("photo"), "image/jpeg").finally(busy.close);
  await expect(storing).rejects.toThrow("503 (SlowDown)");
  expect(busy.requests.map(({ body }) => String(body))).toEqual(["photo", "photo", "photo"]);
});

it.runIf(realServer)("is refused with the wrong secret", async () => {
  const files = createS3Files({ ...access, secretAccessKey: "wrong" });
  await expect(files.get("photos/any.jpg")).rejects.toThrow("403");
});
