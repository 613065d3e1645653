import type { StrokePoint } from '../../types/frame';

// In view pixels: how far a skipped point may be from the line, and how long a skip may be.
const TOLERANCE = 0.08;
const LONGEST_SKIP = 20;
const MOST_POINTS_SKIPPED = 24;
// Pressure also sets a textured brush's tone, so it counts even when the brush is thin.
const LEAST_PRESSURE_WEIGHT = 6;

/** The furthest of the first `count` points that a straight sweep from `from` can reach. */
export type NextBend = (points: StrokePoint[], from: number, count: number) => number;

/** Slow strokes hold many points to a pixel, and sweeping each would only cost time. */
export function nextBendFor(size: number, scale: number): NextBend {
  const weight = Math.max(LEAST_PRESSURE_WEIGHT, (size * scale) / 4) / scale;
  const allowed = (TOLERANCE / scale) ** 2;
  const longest = (LONGEST_SKIP / scale) ** 2;
  return (points, from, count) => {
    const start = points[from];
    const last = from + MOST_POINTS_SKIPPED < count ? from + MOST_POINTS_SKIPPED : count - 1;
    for (let index = from + 2; index <= last; index++) {
      const end = points[index];
      const dx = end.x - start.x;
      const dy = end.y - start.y;
      const middle = (from + index) >> 1;
      if (
        dx * dx + dy * dy > longest ||
        squaredError(start, end, points[index - 1], weight) > allowed ||
        (middle < index - 1 && squaredError(start, end, points[middle], weight) > allowed)
      ) {
        return index - 1;
      }
    }
    return last;
  };
}

/** From a point to a segment, with weighted pressure as a third axis. */
function squaredError(start: StrokePoint, end: StrokePoint, point: StrokePoint, weight: number) {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const dz = (end.pressure - start.pressure) * weight;
  const x = point.x - start.x;
  const y = point.y - start.y;
  const z = (point.pressure - start.pressure) * weight;
  const nearest = (x * dx + y * dy + z * dz) / (dx * dx + dy * dy + dz * dz);
  const share = nearest > 1 ? 1 : nearest > 0 ? nearest : 0;
  const errorX = x - dx * share;
  const errorY = y - dy * share;
  const errorZ = z - dz * share;
  return errorX * errorX + errorY * errorY + errorZ * errorZ;
}
