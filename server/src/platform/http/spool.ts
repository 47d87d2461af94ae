import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from "node:crypto";
import { open, unlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import pLimit from "p-limit";

/** Senders wait for these, so however many there are, little is read between other requests. */
const writers = pLimit(2);

export type Spool = Awaited<ReturnType<typeof openSpool>>;

/**
 * A temporary file for one upload. It has no name, so it goes even if the process is killed. An
 * upload may be an ID, so it is encrypted, with a key that is kept nowhere.
 */
export async function openSpool() {
  const name = path.join(tmpdir(), `amrai-upload-${randomUUID()}`);
  const file = await open(name, "wx+", 0o600);
  await unlink(name);
  const secret = ["aes-256-ctr", randomBytes(32), randomBytes(16)] as const;
  const cipher = createCipheriv(...secret);
  let length = 0;

  return {
    get length() {
      return length;
    },
    async append(chunk: Buffer) {
      length += chunk.length;
      await writers(() => file.appendFile(cipher.update(chunk)));
    },
    async read() {
      const [whole, decipher] = [Buffer.allocUnsafe(length), createDecipheriv(...secret)];
      let filled = 0;
      for await (const chunk of file.createReadStream({ start: 0 })) {
        filled += decipher.update(chunk as Buffer).copy(whole, filled);
      }
      return whole.subarray(0, filled);
    },
    close: () => file.close(),
  };
}
