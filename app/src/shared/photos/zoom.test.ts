import { enlarged, moved, whole } from "./zoom";

const frame = { width: 400, height: 600 };

test("a photo grows around the fingers, and never leaves its frame part empty", () => {
  const doubled = enlarged(whole, 2, { x: 300, y: 300 }, frame);
  expect(doubled).toEqual({ scale: 2, x: -100, y: 0 });
  expect(enlarged(doubled, 9, { x: 300, y: 300 }, frame)).toEqual({ scale: 5, x: -400, y: 0 });
  expect(moved(doubled, { x: -999, y: 40 }, frame)).toEqual({ scale: 2, x: -200, y: 40 });
  expect(enlarged(doubled, 0.1, { x: 400, y: 600 }, frame)).toEqual(whole);
});
