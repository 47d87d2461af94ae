import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { expect, onTestFinished, test } from "vitest";

const script = path.join(import.meta.dirname, "../../app/scripts/add-service-worker.mts");

test("a script too large for the service worker fails the build", async () => {
  const folder = await mkdtemp(path.join(tmpdir(), "amrai-web-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(path.join(folder, "index.html"), "<body></body>");
  await writeFile(path.join(folder, "large.js"), ";".repeat(7 * 2 ** 20));

  await expect(
    promisify(execFile)(process.execPath, ["--import", "tsx", script, folder]),
  ).rejects.toThrow(/large\.js is .* won't be precached/);
});
