import { AwsClient } from "aws4fetch";
import type { FileStore } from "../ports/files";

interface S3Access {
  /** Such as `https://s3.ap-south-1.amazonaws.com`. The bucket follows it in the path. */
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const timeoutMs = 20_000;

export function createS3Files({ endpoint, bucket, ...credentials }: S3Access): FileStore {
  const client = new AwsClient({ ...credentials, service: "s3", retries: 2 });

  /** The reply's body, or null when the key holds nothing. */
  async function call(key: string, request: RequestInit) {
    const url = [endpoint, bucket, ...key.split("/").map(encodeURIComponent)].join("/");
    const response = await client.fetch(url, {
      ...request,
      signal: AbortSignal.timeout(timeoutMs),
    });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) return body;

    // A missing bucket is a 404 too, and must not pass for a missing file.
    const [, code = "no code"] = /<Code>(\w+)<\/Code>/.exec(body.toString()) ?? [];
    if (code === "NoSuchKey" && request.method !== "PUT") return null;
    throw new Error(`File storage answered ${response.status} (${code})`);
  }

  return {
    async put(key, body, contentType) {
      await call(key, { method: "PUT", body, headers: { "content-type": contentType } });
    },
    get: (key) => call(key, { method: "GET" }),
    async remove(key) {
      await call(key, { method: "DELETE" });
    },
  };
}
