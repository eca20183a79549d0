/** Stands for a type of row that has never been drawn. */
const USUAL_HEIGHT = 72;

export interface RowName {
  key: string;
  type: string;
}

/** Where each row of a list lies, from the heights of those that have been drawn. */
export class RowLayout {
  private readonly heights = new Map<string, number>();
  /** The first height seen, not an average: a guess that kept changing would keep moving the scroll offset. */
  private readonly guesses = new Map<string, number>();
  private placed: readonly RowName[] = [];
  private tops = [0];

  /** Takes the heights of the rows drawn from `start` on, and places every row again if anything has changed. */
  place(rows: readonly RowName[], start: number, drawn: readonly number[]): void {
    const measured = rows.slice(start, start + drawn.length);
    if (rows === this.placed && measured.every(({ key }, index) => this.heights.get(key) === drawn[index]))
      return;
    this.placed = rows;
    measured.forEach(({ key, type }, index) => {
      const height = drawn[index] as number;
      this.heights.set(key, height);
      if (height > 0 && !this.guesses.has(type)) this.guesses.set(type, height);
    });
    let top = 0;
    this.tops = [top];
    for (const { key, type } of rows) {
      top += this.heights.get(key) ?? this.guesses.get(type) ?? USUAL_HEIGHT;
      this.tops.push(top);
    }
  }

  get height(): number {
    return this.tops.at(-1) as number;
  }

  topOf(index: number): number {
    return this.tops[index] ?? this.height;
  }

  /** The row that holds this offset, or else the nearest. */
  indexAt(offset: number): number {
    const after = this.tops.findIndex((top) => top > offset);
    return Math.max(0, after < 0 ? this.tops.length - 2 : after - 1);
  }
}
