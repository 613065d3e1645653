/** A number in [0, 1) that depends only on three integers. */
export function latticeRandom(x: number, y: number, seed: number): number {
  let hash = Math.imul(x, 0x27d4eb2d) ^ Math.imul(y, 0x165667b1) ^ Math.imul(seed, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 0x100000000;
}

/** Noise in [0, 1) that changes smoothly over about one unit. */
export function smoothNoise(x: number, y: number, seed: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const across = ease(x - column);
  const upper = mix(latticeRandom(column, row, seed), latticeRandom(column + 1, row, seed), across);
  const lower = mix(
    latticeRandom(column, row + 1, seed),
    latticeRandom(column + 1, row + 1, seed),
    across,
  );
  return mix(upper, lower, ease(y - row));
}

const ease = (t: number): number => t * t * (3 - 2 * t);
const mix = (from: number, to: number, t: number): number => from + (to - from) * t;
