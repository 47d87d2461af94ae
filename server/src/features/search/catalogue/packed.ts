import { sum } from "@amrai/core/money";

/** A list of whole numbers that lies between two positions of an array which others share. */
export interface Packed {
  numbers: Int32Array;
  start: number;
  end: number;
}

export const largestPacked = 2 ** 31 - 1;

/** Side by side in memory, many short lists take half the room, and are read several times faster. */
export function packTogether(lists: readonly number[][]): Packed[] {
  const numbers = new Int32Array(sum(lists.map(({ length }) => length)));
  let end = 0;
  return lists.map((list) => {
    if (list.length === 0) return empty;
    const start = end;
    numbers.set(list, start);
    end += list.length;
    return { numbers, start, end };
  });
}

export const packAlone = (list: number[]): Packed => ({
  numbers: new Int32Array(list),
  start: 0,
  end: list.length,
});

export const empty = packAlone([]);
