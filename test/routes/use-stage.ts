import { afterAll, beforeAll, beforeEach } from "vitest";
import type { Reply } from "../support/client";
import type { Input, Sample } from "./samples/sample";
import { setStage } from "./stage";
import type { Stage } from "./stage";

/** One stage for a file's tests. Each finds it as new. */
export function useStage() {
  const stage = Object.assign({} as Stage, { trySample });
  let prepared: { sample: Sample; input: Input } | undefined;
  beforeAll(async () => void Object.assign(stage, await setStage()));
  beforeEach(async () => {
    prepared = undefined;
    await stage.snapshot.restore();
  });
  afterAll(() => stage.close());
  return stage;

  /** Most tries are refused and write nothing, so the sample stays prepared for the next. */
  async function trySample(sample: Sample, send: (input: Input) => Promise<Reply>) {
    const { tryOut, tryNext } = stage.snapshot;
    const kept = prepared?.sample === sample ? prepared.input : undefined;
    const input = kept ?? (await sample.prepare(stage));
    const outcome = await (kept ? tryNext : tryOut)(() => send(input));
    prepared = outcome.wasUndone ? undefined : { sample, input };
    return outcome;
  }
}
