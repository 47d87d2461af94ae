import type { Locator } from "@playwright/test";

/**
 * Moves a finger from one thing to another, after resting it for as long as `hold` takes.
 * Playwright can only tap, so this speaks to the browser itself.
 */
export async function dragByTouch(start: Locator, end: Locator, hold?: () => Promise<void>) {
  const browser = await start.page().context().newCDPSession(start.page());
  await start.scrollIntoViewIfNeeded();
  const [from, to] = [await centreOf(start), await centreOf(end)];
  const send = (type: "touchStart" | "touchMove" | "touchEnd", ...shares: number[]) =>
    browser.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: shares.map((share) => ({
        x: from.x + (to.x - from.x) * share,
        y: from.y + (to.y - from.y) * share,
      })),
    });

  // Without a hold, the first move waits for no answer, or a slow machine would make one of it.
  const touching = send("touchStart", 0);
  if (hold) await touching.then(hold);
  await Promise.all([touching, send("touchMove", 0.5)]);
  await send("touchMove", 1);
  await send("touchEnd");
}

async function centreOf(target: Locator) {
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}
