import { AwsV4Signer } from "aws4fetch";
import { Agent, RetryAgent } from "undici";
import type { FileStore } from "../ports/files";
import { callService } from "./call-service";

interface S3Access {
  /** Such as `https://s3.ap-south-1.amazonaws.com`. The bucket follows it in the path. */
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3Files(access: S3Access, deadlineMs = 20_000): FileStore {
  const { endpoint, bucket, ...credentials } = access;
  const signing = { ...credentials, service: "s3", cache: new Map<string, ArrayBuffer>() };
  // S3 answers 500 or 503 now and then, and asks its clients to try again.
  const dispatcher = new RetryAgent(new Agent(), {
    maxRetries: 2,
    minTimeout: 100,
    throwOnError: false,
  });

  const urlOf = (key: string) =>
    [endpoint, bucket, ...key.split("/").map(encodeURIComponent)].join("/");

  /** The reply's body, or null when the key holds nothing. */
  async function call(
    method: "GET" | "PUT" | "DELETE",
    url: string,
    content?: { body: Buffer; headers: Record<string, string> },
  ) {
    const { headers } = await new AwsV4Signer({ ...signing, ...content, method, url }).sign();
    const response = await callService("File storage", deadlineMs, {
      method,
      url,
      headers: Object.fromEntries(headers),
      body: content?.body,
      dispatcher,
    });
    if (response.ok) return response.body;

    // A missing bucket is a 404 too, and must not pass for a missing file.
    const [, code = "no code"] = /<Code>(\w+)<\/Code>/.exec(response.body.toString()) ?? [];
    if (code === "NoSuchKey" && method !== "PUT") return null;
    throw new Error(`File storage answered ${response.status} (${code})`);
  }

  return {
    async put(key, body, contentType) {
      await call("PUT", urlOf(key), { body, headers: { "content-type": contentType } });
    },
    get: (key) => call("GET", urlOf(key)),
    async list(prefix, after) {
      const query = new URLSearchParams({ "list-type": "2", prefix, "start-after": after });
      const keys: string[] = [];
      for (;;) {
        const reply = String(await call("GET", `${endpoint}/${bucket}?${query.toString()}`));
        // Neither our keys nor a page's token has a character that XML escapes.
        keys.push(...(reply.match(/(?<=<Key>)[^<]+/g) ?? []));
        const [nextPage] = /(?<=<NextContinuationToken>)[^<]+/.exec(reply) ?? [];
        // Some stores, such as rclone's, keep no order and start from the first key.
        if (!nextPage) return keys.filter((key) => key > after).sort();
        query.set("continuation-token", nextPage);
      }
    },
    async remove(key) {
      await call("DELETE", urlOf(key));
    },
  };
}
