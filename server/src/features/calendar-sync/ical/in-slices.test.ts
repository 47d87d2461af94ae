import { expect, test } from "vitest";
import { inSlices } from "./in-slices";

test("a step that never returns is interrupted", async () => {
  function* endless() {
    yield undefined;
    for (;;);
  }
  await expect(inSlices(endless())).rejects.toThrow("takes too long to read");
});
