import type { Recipe } from './Pigment';
import type { Sweep } from './sweeps';

export const PATCH = 48;
const PROFILE_STEPS = 128;

/** A recipe's falloff and streaks as tables. */
export interface Profile {
  falloff: Float32Array;
  streak: Float32Array;
}

export function tabulate({ falloff, streak }: Recipe): Profile {
  const table = (steps: number, valueAt: (share: number) => number): Float32Array => {
    const values = new Float32Array(steps + 1);
    for (let step = 0; step <= steps; step++) values[step] = valueAt(step / steps);
    return values;
  };
  return {
    falloff: table(PROFILE_STEPS, falloff),
    streak: table(PROFILE_STEPS * 2, (share) => streak?.(share * 2 - 1) ?? 1),
  };
}

/** A square of view pixels that holds the most any sweep gave each, so overlaps never darken. */
export class Patch {
  readonly depth = new Float32Array(PATCH * PATCH);
  readonly load = new Float32Array(PATCH * PATCH);
  /** The span of each row that was touched. */
  readonly rowStart = new Uint8Array(PATCH).fill(PATCH);
  readonly rowEnd = new Uint8Array(PATCH);

  /** Pixels to a value, each way. Above 1, the values are those of each block's first pixel. */
  stride = 1;

  copy(other: Patch, stride = 1): void {
    const { depth, load, rowStart, rowEnd } = this;
    this.stride = stride;
    if (stride === 1) {
      depth.set(other.depth);
      load.set(other.load);
      rowStart.set(other.rowStart);
      rowEnd.set(other.rowEnd);
      return;
    }
    depth.fill(0);
    load.fill(0);
    rowEnd.fill(0);
    for (let row = 0; row < PATCH / stride; row++) {
      rowStart[row] = other.rowStart[row * stride] / stride;
      rowEnd[row] = (other.rowEnd[row * stride] + stride - 1) / stride;
      const end = row * PATCH + rowEnd[row];
      for (let index = row * PATCH + rowStart[row]; index < end; index++) {
        depth[index] = other.depth[index * stride];
        load[index] = other.load[index * stride];
      }
    }
  }

  /** (left, top) is where the patch lies in the view. */
  press(sweep: Sweep, left: number, top: number, { falloff, streak }: Profile): void {
    const { depth, load, rowStart, rowEnd, stride } = this;
    const { from, to, fromLoad, length, dx, dy, behind, lean } = sweep;
    const sqrt = Math.sqrt;
    // Half a pixel more, for antialiasing.
    const fromRadius = from.radius + 0.5;
    const growth = to.radius - from.radius;
    const loadGrowth = sweep.toLoad - fromLoad;
    const widest = fromRadius + Math.max(0, growth);
    const far = length + sweep.ahead;
    const steps = PROFILE_STEPS;
    const originX = left + 0.5 - from.x;
    const originY = top + 0.5 - from.y;
    const sideways = widest * Math.abs(dx);
    const side = PATCH / stride;
    const highest = Math.min(-behind * dy, far * dy) - sideways - originY;
    const lowest = Math.max(-behind * dy, far * dy) + sideways - originY;
    const lastRow = Math.min(side - 1, lowest / stride);
    const alongStep = dx * stride;
    const acrossStep = -dy * stride;
    // Where a row enters and leaves the sweep's rectangle. A level or upright one never does.
    const perAlong = 1 / (alongStep || 1e-12);
    const perAcross = 1 / (acrossStep || 1e-12);
    const alongIn = (perAlong > 0 ? -behind : far) * perAlong;
    const alongOut = (perAlong > 0 ? far : -behind) * perAlong;
    const acrossSpan = Math.abs(widest * perAcross);

    for (let row = Math.max(0, Math.ceil(highest / stride)); row <= lastRow; row++) {
      const rowAlong = originX * dx + (originY + row * stride) * dy;
      const rowAcross = (originY + row * stride) * dx - originX * dy;
      let enter = alongIn - rowAlong * perAlong;
      let leave = alongOut - rowAlong * perAlong;
      const axis = -rowAcross * perAcross;
      if (axis - acrossSpan > enter) enter = axis - acrossSpan;
      if (axis + acrossSpan < leave) leave = axis + acrossSpan;
      if (enter >= side || leave < 0 || enter > leave) continue;
      const start = enter < 0 ? 0 : (enter + 1) | 0;
      const end = leave >= side ? side : (leave + 1) | 0;
      if (start < rowStart[row]) rowStart[row] = start;
      if (end > rowEnd[row]) rowEnd[row] = end;

      for (let column = start, index = row * PATCH + start; column < end; column++, index++) {
        const along = rowAlong + column * alongStep;
        const across = rowAcross + column * acrossStep;
        let distance = across < 0 ? -across : across;
        let share;
        if (lean === 0 && along > 0 && along < length) {
          share = along / length;
        } else {
          const best = along + (distance + 0.01) * lean;
          share = best <= 0 ? 0 : best >= length ? 1 : best / length;
          const past = along - share * length;
          distance = sqrt(past * past + across * across);
        }
        const radius = fromRadius + growth * share;
        if (distance >= radius) continue;
        if (radius - distance > depth[index]) depth[index] = radius - distance;
        const toStep = steps / radius;
        const pressed =
          (fromLoad + loadGrowth * share) *
          falloff[(distance * toStep) | 0] *
          streak[(steps + across * toStep) | 0];
        if (pressed > load[index]) load[index] = pressed;
      }
    }
  }
}
