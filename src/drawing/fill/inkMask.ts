import { widenBox } from './boxes';
import type { Region } from './flood';
import { colorDistance, cropMask, indexAt, isInk, TOLERANCE } from './Picture';
import type { Mask, Picture } from './Picture';

/** Steps beyond the solid ink that hold its antialiased edge, also while it wiggles. */
export const INK_RIM = 3;

const OPAQUE = 0xff000000 | 0;
const COVERED = 255;

/**
 * The mask that recolours a region of solid ink, with `rim` steps of soft edge and grain around
 * it. `colors` has straight alpha, and only solid ink is opaque there. Uses up `region`.
 */
export function inkMask(colors: Picture, region: Region, color: number, rim: number): Mask {
  const { pixels, x, y, width, height } = colors;
  const inside = widenBox(colors, -1);
  const mask = { x, y, width, height, alpha: new Uint8Array(width * height) };
  const { alpha } = mask;
  const around = [-1, 1, -width, width];
  const difference = (index: number): number =>
    colorDistance(pixels[index] | OPAQUE, color | OPAQUE);
  const isSolid = (index: number): boolean => pixels[index] >>> 24 === 255;

  let ring = coverRegion(region, mask);
  // From here on the region's array holds each pixel's steps from the solid ink.
  const stepsOut = region.runEnds.fill(0);
  let rivals: number[] = [];
  for (let steps = 1; steps <= rim; steps++) {
    const nextRing: number[] = [];
    for (const from of ring) {
      for (const step of around) {
        const index = from + step;
        if (alpha[index] !== 0 || isBorder(colors, index)) continue;
        if (isSolid(index) && difference(index) <= TOLERANCE) {
          rivals.push(index);
        } else if (isSolid(index)) {
          // Where two colours meet, a pixel holds some of each.
          const beyond = isSolid(index + step) ? difference(index + step) : 0;
          if (steps === 1 && beyond > difference(index))
            alpha[index] = COVERED * (1 - difference(index) / beyond);
        } else if (
          steps <= INK_RIM ||
          !isInk(pixels[index]) ||
          difference(index) <= 3 * TOLERANCE
        ) {
          alpha[index] = COVERED;
          stepsOut[index] = steps;
          nextRing.push(index);
        }
      }
    }
    ring = nextRing;
  }

  // A separate line of the same colour keeps the rim that is nearer to it.
  for (let steps = 1; rivals.length > 0; steps++) {
    const nearer: number[] = [];
    for (const from of rivals) {
      for (const step of around) {
        if (stepsOut[from + step] <= steps) continue;
        alpha[from + step] = stepsOut[from + step] = 0;
        nearer.push(from + step);
      }
    }
    rivals = nearer;
  }
  return cropMask(mask, widenBox(region.bounds, rim + 1, inside));
}

function isBorder({ width, pixels }: Picture, index: number): boolean {
  return index < width || index >= pixels.length - width || (index + 1) % width < 2;
}

/** Covers the region in the mask, and returns the pixels along its edge. */
function coverRegion({ runEnds, bounds }: Region, mask: Mask): number[] {
  const { alpha, width } = mask;
  const edge: number[] = [];
  let rowStart = indexAt(mask, bounds);
  for (let rows = bounds.height; rows > 0; rows--, rowStart += width) {
    for (let index = rowStart; index < rowStart + bounds.width; index++) {
      if (runEnds[index] === 0) continue;
      alpha[index] = COVERED;
      const isWithin =
        runEnds[index - 1] &&
        runEnds[index + 1] &&
        runEnds[index - width] &&
        runEnds[index + width];
      if (!isWithin) edge.push(index);
    }
  }
  return edge;
}
