/** Some of the table's rows, kept in order. A `Set` would take four times the memory. */
export class Rows {
  private rows: number[] = [];
  private isBeingRead = false;

  get count() {
    return this.rows.length;
  }

  /** What this gives never changes, so a search can go through it over several turns. */
  read(): readonly number[] {
    this.isBeingRead = true;
    return this.rows;
  }

  has(row: number) {
    return this.rows[this.positionOf(row)] === row;
  }

  note(row: number, present: boolean) {
    const position = this.positionOf(row);
    if ((this.rows[position] === row) === present) return;
    if (this.isBeingRead) [this.rows, this.isBeingRead] = [this.rows.slice(), false];
    if (present) this.rows.splice(position, 0, row);
    else this.rows.splice(position, 1);
  }

  private positionOf(row: number) {
    return countWhile(this.rows.length, (position) => (this.rows[position] ?? row) < row);
  }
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
