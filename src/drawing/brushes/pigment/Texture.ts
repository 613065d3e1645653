export const SIDE = 256;
export const MASK = SIDE - 1;
const LEVELS = 1024;

/**
 * A seamless tile of noise, made on first use. Its values are spread evenly over 0–1, so the part
 * of it under a level is that level's share of the area.
 */
export class Texture {
  private texels: Float32Array | undefined;

  /** `make` gives SIDE × SIDE values between 0 and 1. */
  constructor(private readonly make: () => Float32Array) {}

  /** Fills `row` from `start` to `end`, where `start` is at texel (x, y) and a pixel is `step`. */
  readRow(row: Float32Array, start: number, end: number, x: number, y: number, step: number): void {
    const texels = (this.texels ??= evenOut(this.make()));
    if (step >= 1) {
      // Texels are no larger than pixels, so blending them would not show.
      const line = ((y + 0.5) & MASK) * SIDE;
      for (let index = start, at = x + 0.5; index < end; index++, at += step) {
        row[index] = texels[line + (at & MASK)];
      }
      return;
    }
    const top = Math.floor(y);
    const down = y - top;
    const upper = (top & MASK) * SIDE;
    const lower = ((top + 1) & MASK) * SIDE;
    let column = Math.floor(x);
    let across = x - column + 1;
    let left = 0;
    let right = texels[upper + (column & MASK)];
    right += (texels[lower + (column & MASK)] - right) * down;
    for (let index = start; index < end; index++) {
      for (; across >= 1; across--) {
        column = (column + 1) & MASK;
        left = right;
        right = texels[upper + column];
        right += (texels[lower + column] - right) * down;
      }
      row[index] = left + (right - left) * across;
      across += step;
    }
  }
}

/** Replaces each value by its rank. */
function evenOut(values: Float32Array): Float32Array {
  const count = values.length;
  const ranks = new Float32Array(LEVELS + 1);
  for (let index = 0; index < count; index++) ranks[(values[index] * LEVELS) | 0] += 1 / count;
  for (let level = 1; level <= LEVELS; level++) ranks[level] += ranks[level - 1];
  for (let index = 0; index < count; index++) values[index] = ranks[(values[index] * LEVELS) | 0];
  return values;
}
