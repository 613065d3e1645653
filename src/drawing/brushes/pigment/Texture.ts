import { latticeRandom } from '../../../utils/noise';

const SIDE = 256;
const MASK = SIDE - 1;
const LEVELS = 1024;

/** Smooth noise with this many cells across and down the tile. */
export interface Octave {
  across: number;
  down: number;
  weight: number;
}

/**
 * A seamless tile of noise, made on first use. Its values are spread evenly over 0–1, so the part
 * of it under a level is that level's share of the area.
 */
export class Texture {
  private texels: Float32Array | undefined;

  constructor(
    private readonly seed: number,
    private readonly octaves: Octave[],
  ) {}

  /** Fills `row` from `start` to `end`, where `start` is at texel (x, y) and a pixel is `step`. */
  readRow(row: Float32Array, start: number, end: number, x: number, y: number, step: number): void {
    const texels = (this.texels ??= evenOut(this.sumOctaves()));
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

  private sumOctaves(): Float32Array {
    const sum = new Float32Array(SIDE * SIDE);
    const total = this.octaves.reduce((weights, { weight }) => weights + weight, 0);
    this.octaves.forEach((octave, index) =>
      addOctave(sum, { ...octave, weight: octave.weight / total }, this.seed * 16 + index),
    );
    return sum;
  }
}

const ease = (share: number): number => share * share * (3 - 2 * share);

/** Stretches each lattice row once and then blends rows, as a call per texel is slow on a phone. */
function addOctave(sum: Float32Array, { across, down, weight }: Octave, seed: number): void {
  const columns = Array.from({ length: SIDE }, (_, x) => (x * across) / SIDE);
  const shares = columns.map((column) => ease(column % 1));
  const rows = Array.from({ length: down }, (_, row) => {
    const knots = new Float32Array(across + 1);
    for (let knot = 0; knot < across; knot++) knots[knot] = latticeRandom(knot, row, seed) * weight;
    knots[across] = knots[0];
    // Sliding each row along keeps the lattice from showing as a grid.
    const slide = Math.floor(latticeRandom(-1, row, seed) * SIDE);
    const values = new Float32Array(SIDE);
    for (let x = 0; x < SIDE; x++) {
      const knot = columns[x] | 0;
      values[(x + slide) & MASK] = knots[knot] + (knots[knot + 1] - knots[knot]) * shares[x];
    }
    return values;
  });
  for (let y = 0, index = 0; y < SIDE; y++) {
    const row = (y * down) / SIDE;
    const upper = rows[Math.floor(row)];
    const lower = rows[(Math.floor(row) + 1) % down];
    const share = ease(row % 1);
    for (let x = 0; x < SIDE; x++) sum[index++] += upper[x] + (lower[x] - upper[x]) * share;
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
