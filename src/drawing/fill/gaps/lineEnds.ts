import type { Point } from '../../../types/geometry';
import { holdsPoint, widenBox } from '../boxes';
import { indexAt, isInk } from '../Picture';
import type { Picture } from '../Picture';

/** The centre line of a stroke. */
export interface Line {
  path: Point[];
  /** How far its ink can lie from the path. */
  reach: number;
  /** An eraser came after it, so it may be in pieces. */
  mayBeCut: boolean;
}

export interface LineEnd extends Point {
  /** The way the line was going, as a unit vector. */
  heading: Point;
  reach: number;
}

/** A line, or what an eraser left of one, with those of its ends that lie in the picture. */
export interface Piece {
  ends: LineEnd[];
  /** The diagonal of its bounds, which is small for a scribbled dot however long its path. */
  extent: number;
}

const STEP = 2;
const HEADING_STEPS = 6;

/** Where the ink of each line stops now: an erased end is gone, and a cut has made two more. */
export function findPieces(ink: Picture, lines: Line[]): Piece[] {
  const inside = widenBox(ink, -1);
  const isInside = (point: Point): boolean => holdsPoint(inside, point);
  // Beyond the picture a line is taken to go on.
  const isDrawn = (point: Point): boolean =>
    !isInside(point) || isInk(ink.pixels[indexAt(ink, point)]);

  const endOf = (path: Point[], direction: 1 | -1, reach: number): LineEnd[] => {
    const points = stepsAlong(path, direction, 2 * HEADING_STEPS);
    // The very tip of a pointed brush can be too faint to count.
    const first = points.findIndex(isDrawn);
    if (first < 0 || !isInside(points[first])) return [];
    const { x, y } = points[first];
    const behind = points[Math.min(first + HEADING_STEPS, points.length - 1)];
    const length = Math.hypot(x - behind.x, y - behind.y);
    // A dot leads nowhere.
    if (length < STEP) return [];
    return [{ x, y, reach, heading: { x: (x - behind.x) / length, y: (y - behind.y) / length } }];
  };

  return lines.flatMap(({ path, reach, mayBeCut }) => {
    if (!(mayBeCut ? path : [path[0], path[path.length - 1]]).some(isInside)) return [];
    const paths = mayBeCut ? drawnStretches(stepsAlong(path, 1, Infinity), isDrawn) : [path];
    return paths.map((piece) => ({
      ends: [...endOf(piece, 1, reach), ...endOf(piece, -1, reach)],
      extent: extentOf(piece),
    }));
  });
}

function extentOf(path: Point[]): number {
  let { x: left, y: top } = path[0];
  let [right, bottom] = [left, top];
  for (let index = 1; index < path.length; index++) {
    const { x, y } = path[index];
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return Math.hypot(right - left, bottom - top);
}

/** Up to `count` evenly spaced points, from the path's start (1) or back from its end (-1). */
function stepsAlong(path: Point[], direction: 1 | -1, count: number): Point[] {
  let index = direction === 1 ? 0 : path.length - 1;
  let last = path[index];
  const points = [last];
  while (points.length < count && index >= 0 && index < path.length) {
    const dx = path[index].x - last.x;
    const dy = path[index].y - last.y;
    const share = STEP / Math.sqrt(dx * dx + dy * dy);
    if (share <= 1) points.push((last = { x: last.x + dx * share, y: last.y + dy * share }));
    else index += direction;
  }
  return points;
}

function drawnStretches(points: Point[], isDrawn: (point: Point) => boolean): Point[][] {
  const stretches: Point[][] = [];
  let start = 0;
  for (let index = 0; index <= points.length; index++) {
    if (index < points.length && isDrawn(points[index])) continue;
    if (index > start) stretches.push(points.slice(start, index));
    start = index + 1;
  }
  return stretches;
}
