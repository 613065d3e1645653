import type { Dab } from '../dabs';

export const PATCH = 48;
export const PROFILE_STEPS = 256;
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
  const isSteep = Math.abs(to.radius - from.radius) >= length * STEEP;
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
    behind: (from.radius + 0.5) * open + 0.01,
    ahead: isLast || isSteep ? to.radius + 0.5 : 0.01,
  };
}

/** A square of view pixels that holds the most any sweep gave each, so overlaps never darken. */
export class Patch {
  readonly depth = new Float32Array(PATCH * PATCH);
  readonly load = new Float32Array(PATCH * PATCH);
  /** The span of each row that was touched. */
  readonly rowStart = new Uint8Array(PATCH).fill(PATCH);
  readonly rowEnd = new Uint8Array(PATCH);

  copy(other: Patch): void {
    this.depth.set(other.depth);
    this.load.set(other.load);
    this.rowStart.set(other.rowStart);
    this.rowEnd.set(other.rowEnd);
  }

  /** (left, top) is where the patch lies in the view. */
  press(sweep: Sweep, left: number, top: number, profile: Float32Array): void {
    const { depth, load, rowStart, rowEnd } = this;
    const { from, to, fromLoad, length, dx, dy, behind } = sweep;
    const sqrt = Math.sqrt;
    // Half a pixel more, for antialiasing.
    const fromRadius = from.radius + 0.5;
    const growth = to.radius - from.radius;
    const loadGrowth = sweep.toLoad - fromLoad;
    const widest = fromRadius + Math.max(0, growth);
    const far = length + sweep.ahead;
    const middle = PROFILE_STEPS / 2;
    const originX = left + 0.5 - from.x;
    const originY = top + 0.5 - from.y;
    const sideways = widest * Math.abs(dx);
    const firstRow = Math.max(0, Math.ceil(Math.min(-behind * dy, far * dy) - sideways - originY));
    const lastRow = Math.min(PATCH - 1, Math.max(-behind * dy, far * dy) + sideways - originY);
    // Where a row enters and leaves the sweep's rectangle. A level or upright one never does.
    const perAlong = 1 / (dx || 1e-12);
    const perAcross = 1 / (-dy || 1e-12);
    const alongIn = (perAlong > 0 ? -behind : far) * perAlong;
    const alongOut = (perAlong > 0 ? far : -behind) * perAlong;
    const acrossSpan = Math.abs(widest * perAcross);

    for (let row = firstRow; row <= lastRow; row++) {
      const rowAlong = originX * dx + (originY + row) * dy;
      const rowAcross = (originY + row) * dx - originX * dy;
      let enter = alongIn - rowAlong * perAlong;
      let leave = alongOut - rowAlong * perAlong;
      const axis = -rowAcross * perAcross;
      if (axis - acrossSpan > enter) enter = axis - acrossSpan;
      if (axis + acrossSpan < leave) leave = axis + acrossSpan;
      if (enter >= PATCH || leave < 0 || enter > leave) continue;
      const start = enter < 0 ? 0 : (enter + 1) | 0;
      const end = leave >= PATCH ? PATCH : (leave + 1) | 0;
      if (start < rowStart[row]) rowStart[row] = start;
      if (end > rowEnd[row]) rowEnd[row] = end;

      for (let column = start, index = row * PATCH + start; column < end; column++, index++) {
        const along = rowAlong + column * dx;
        const across = rowAcross - column * dy;
        let distance = across < 0 ? -across : across;
        let share;
        if (along > 0 && along < length) {
          share = along / length;
        } else {
          share = along > 0 || (length === 0 && growth > 0) ? 1 : 0;
          const past = along - share * length;
          distance = sqrt(past * past + across * across);
        }
        const radius = fromRadius + growth * share;
        if (distance >= radius) continue;
        if (radius - distance > depth[index]) depth[index] = radius - distance;
        const place = middle + ((across < 0 ? -distance : distance) / radius) * middle;
        const pressed = (fromLoad + loadGrowth * share) * profile[place | 0];
        if (pressed > load[index]) load[index] = pressed;
      }
    }
  }
}
