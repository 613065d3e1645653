import type { Dab } from '../dabs';

// Past this change of radius per pixel, a step's round ends stick out of its neighbours' sides.
const STEEP = 0.25;

/** The nib's way from one dab to the next. */
export interface Sweep {
  from: Dab;
  to: Dab;
  fromLoad: number;
  toLoad: number;
  length: number;
  /** The unit direction. */
  dx: number;
  dy: number;
  /** How far behind the start, and past the end, no neighbouring sweep covers. */
  behind: number;
  ahead: number;
  /** In a steep sweep, the dab that best covers a pixel is this far on for each pixel across. */
  lean: number;
}

/** `before` is the dab that leads up to `from`, if there is one. */
export function sweepBetween(
  before: Dab | undefined,
  from: Dab,
  to: Dab,
  isLast: boolean,
  loadAt: (pressure: number) => number,
): Sweep {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const dx = length > 0 ? (to.x - from.x) / length : 1;
  const dy = length > 0 ? (to.y - from.y) / length : 0;
  const growth = to.radius - from.radius;
  const isSteep = Math.abs(growth) >= length * STEEP;
  const widest = Math.max(from.radius, to.radius) + 0.5;
  // The outside of a turn is all that the last sweep left open: redoing the whole round end on
  // every step would visit each pixel of a wide stroke many times.
  let open = 1;
  if (before && !isSteep) {
    const lastX = from.x - before.x;
    const lastY = from.y - before.y;
    if (lastX * dx + lastY * dy > 0) {
      open = Math.abs(lastX * dy - lastY * dx) / Math.hypot(lastX, lastY);
    }
  }
  return {
    from,
    to,
    fromLoad: loadAt(from.pressure),
    toLoad: loadAt(to.pressure),
    length,
    dx,
    dy,
    behind: widest * open + 0.01,
    ahead: isLast || isSteep ? widest : 0.01,
    lean: isSteep ? growth / Math.sqrt(Math.max(1e-12, length * length - growth * growth)) : 0,
  };
}

/** Whether a sweep comes near the square of this side whose corner is at (x, y). */
export function mayTouch(sweep: Sweep, x: number, y: number, side: number): boolean {
  const { from, to, dx, dy, length, behind, ahead } = sweep;
  const half = side / 2;
  const margin = half * (Math.abs(dx) + Math.abs(dy)) + 1;
  const along = (x + half - from.x) * dx + (y + half - from.y) * dy;
  const across = (y + half - from.y) * dx - (x + half - from.x) * dy;
  return (
    along > -behind - margin &&
    along < length + ahead + margin &&
    Math.abs(across) < Math.max(from.radius, to.radius) + margin
  );
}
