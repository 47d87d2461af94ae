import { afterAll, beforeAll, beforeEach } from "vitest";
import { setStage } from "./stage";
import type { Stage } from "./stage";

/** One stage for a file's tests. Each finds it as new. */
export function useStage() {
  const stage = {} as Stage;
  beforeAll(async () => void Object.assign(stage, await setStage()));
  beforeEach(async () => void (await stage.snapshot.restore()));
  afterAll(() => stage.close());
  return stage;
}
