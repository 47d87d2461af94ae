import { AwsV4Signer } from "aws4fetch";
import got from "got";
import type { FileStore } from "../ports/files";
import { withDeadline } from "./deadline";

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

  const urlOf = (key: string) =>
    [endpoint, bucket, ...key.split("/").map(encodeURIComponent)].join("/");

  /** The reply's body, or null when the key holds nothing. */
  async function call(
    method: "GET" | "PUT" | "DELETE",
    url: string,
    content?: { body: Buffer; headers: Record<string, string> },
  ) {
    const { headers } = await new AwsV4Signer({ ...signing, ...content, method, url }).sign();
    const response = await withDeadline("File storage", deadlineMs, (signal) =>
      got(url, {
        method,
        headers: Object.fromEntries(headers),
        body: content?.body,
        signal,
        responseType: "buffer",
        followRedirect: false,
        throwHttpErrors: false,
        retry: { limit: 2, backoffLimit: 100 },
      }),
    );
    if (response.statusCode < 300) return response.body;

    // A missing bucket is a 404 too, and must not pass for a missing file.
    const [, code = "no code"] = /<Code>(\w+)<\/Code>/.exec(response.body.toString()) ?? [];
    if (code === "NoSuchKey" && method !== "PUT") return null;
    throw new Error(`File storage answered ${response.statusCode} (${code})`);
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
