/** Some of the table's rows, kept in order. A `Set` would take four times the memory. */
export class Rows {
  readonly all: number[] = [];

  has(row: number) {
    return this.all[this.positionOf(row)] === row;
  }

  note(row: number, present: boolean) {
    const position = this.positionOf(row);
    if ((this.all[position] === row) === present) return;
    if (present) this.all.splice(position, 0, row);
    else this.all.splice(position, 1);
  }

  private positionOf(row: number) {
    return countWhile(this.all.length, (position) => (this.all[position] ?? row) < row);
  }
}

/** The column itself, or a longer copy. */
export function withRoomFor(row: number, column: Int32Array): Int32Array {
  if (row < column.length) return column;
  const longer = new Int32Array(2 * row + 1);
  longer.set(column);
  return longer;
}

/** How many positions pass a test, where all that pass come before all that fail. */
export function countWhile(length: number, passes: (position: number) => boolean) {
  let [low, high] = [0, length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (passes(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}
