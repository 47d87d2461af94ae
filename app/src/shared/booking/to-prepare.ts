import type { DiaryStay } from "@amrai/core/contract/diary";
import { t } from "@amrai/core/translate";

/** Each add-on that the guests paid for: "Lunch buffet for 25". */
export const toPrepare = ({ addOns = [] }: Pick<DiaryStay, "addOns">): string[] =>
  addOns.map(({ name, heads }) =>
    heads === null ? name : t("{name} for\u00a0{count}", { name, count: heads }),
  );
