import type { StrokePoint } from '../../types/frame';

const { round, sqrt } = Math;

const PRESSURE_TOLERANCE = 0.015;

/** Stored points in the making. A shallow copy can carry on without harming the original. */
export interface Polyline {
  points: StrokePoint[];
  /** How far the stored line may stray from the curve, in paper pixels. */
  tolerance: number;
  /** Even a straight run stores a point this often, which keeps the tip short. */
  longestStep: number;
  /** Positions are rounded to one part in this many of a paper pixel. */
  precision: number;
  kept: StrokePoint | null;
  /** The newest point, which is stored only if the line can't do without it. */
  held: StrokePoint | null;
  /** The share of the tolerances used up by the points dropped since `kept`. */
  spent: number;
}

export function keepPoint(line: Polyline, point: StrokePoint): void {
  const { precision, points } = line;
  points[points.length] = {
    x: round(point.x * precision) / precision,
    y: round(point.y * precision) / precision,
    pressure: round(point.pressure * 100) / 100,
  };
  line.kept = point;
  line.spent = 0;
}

/** The share of the tolerances that going straight from `kept` to `next`, past `held`, uses up. */
function shortcutCost(
  line: Polyline,
  kept: StrokePoint,
  held: StrokePoint,
  next: StrokePoint,
): number {
  const x = next.x - kept.x;
  const y = next.y - kept.y;
  const squared = x * x + y * y;
  const heldX = held.x - kept.x;
  const heldY = held.y - kept.y;
  const along = (heldX * x + heldY * y) / squared;
  if (!(along >= 0 && along <= 1) || squared > line.longestStep * line.longestStep) return Infinity;
  const aside = (heldX * y - heldY * x) / line.tolerance;
  const swell =
    (held.pressure - kept.pressure - (next.pressure - kept.pressure) * along) / PRESSURE_TOLERANCE;
  return sqrt((aside * aside) / squared + swell * swell);
}

export function extendPolyline(line: Polyline, next: StrokePoint): void {
  const { kept, held } = line;
  line.held = next;
  if (!held) return;
  line.spent += kept ? shortcutCost(line, kept, held, next) : Infinity;
  if (line.spent > 1) keepPoint(line, held);
}
