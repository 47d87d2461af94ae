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
      const keys: string[] = [];
      for (let hasMore = true; hasMore;) {
        const page = { "list-type": "2", prefix, "start-after": keys.at(-1) ?? after };
        const query = new URLSearchParams(page).toString();
        const reply = String(await call("GET", `${endpoint}/${bucket}?${query}`));
        // Our keys have no character that XML escapes.
        keys.push(...(reply.match(/(?<=<Key>)[^<]+/g) ?? []));
        hasMore = /<IsTruncated>true/.test(reply);
      }
      return keys;
    },
    async remove(key) {
      await call("DELETE", urlOf(key));
    },
  };
}
