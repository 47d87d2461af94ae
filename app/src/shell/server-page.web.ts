// A public page arrives drawn by the server, and lies over the app until that has drawn the same.
import { keepReply } from "../api/queries";

/** How long the app may take to draw as far down as the page has been read. */
const patienceMs = 2000;

/** Takes the replies that the page was drawn from, so that the first screen has its data at once. */
export function takeReplies(): void {
  const replies = document.getElementById("replies");
  for (const reply of JSON.parse(replies?.textContent ?? "[]") as Parameters<typeof keepReply>[]) {
    keepReply(...reply);
  }
  replies?.remove();
}

/** Uncovers the app, scrolled as far as the page was. */
export function takeOver(deadline = performance.now() + patienceMs): void {
  const page = document.getElementById("page");
  const read = page?.querySelector("main")?.scrollTop ?? 0;
  const scroller = read > 0 ? findScroller() : undefined;
  scroller?.scrollBy(0, read - scroller.scrollTop);
  if (scroller && read - scroller.scrollTop > 1 && performance.now() < deadline) {
    requestAnimationFrame(() => takeOver(deadline));
  } else {
    page?.remove();
  }
}

const findScroller = () =>
  [...document.querySelectorAll('#root [role="main"] *')].find(
    (view) => getComputedStyle(view).overflowY === "auto",
  );
