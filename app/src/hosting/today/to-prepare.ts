import type { DiaryStay } from "@amrai/core/contract/diary";

/** Each add-on that the guests paid for: "Lunch buffet for 25". */
export const toPrepare = ({ addOns = [] }: DiaryStay): string[] =>
  addOns.map(({ name, heads }) => (heads === null ? name : `${name} for\u00a0${heads}`));
