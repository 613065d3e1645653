import type { StrokePoint } from '../../types/frame';

// In view pixels: how far a skipped point may be from the line, and how long a skip may be.
const TOLERANCE = 0.08;
const LONGEST_SKIP = 20;
const MOST_POINTS_SKIPPED = 24;
// Pressure also sets a textured brush's tone, so it counts even when the brush is thin.
const LEAST_PRESSURE_WEIGHT = 6;

/**
 * The furthest point that a straight sweep from `from` can reach with no visible error. Slow
 * strokes hold many points to a pixel, and sweeping each would only cost time.
 */
export function nextBend(
  points: StrokePoint[],
  from: number,
  count: number,
  size: number,
  scale: number,
): number {
  const start = points[from];
  const weight = Math.max(LEAST_PRESSURE_WEIGHT, (size * scale) / 4) / scale;
  const allowed = (TOLERANCE / scale) ** 2;
  const longest = (LONGEST_SKIP / scale) ** 2;
  const last = Math.min(count - 1, from + MOST_POINTS_SKIPPED);
  for (let index = from + 2; index <= last; index++) {
    const end = points[index];
    const dx = end.x - start.x;
    const dy = end.y - start.y;
    if (
      dx * dx + dy * dy > longest ||
      squaredError(start, end, points[index - 1], weight) > allowed ||
      squaredError(start, end, points[(from + index) >> 1], weight) > allowed
    ) {
      return index - 1;
    }
  }
  return last;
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
