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

const STEP = 2;
const HEADING_STEPS = 6;

/** Where the ink of each line stops now: an erased end is gone, and a cut has made two more. */
export function findLineEnds(ink: Picture, lines: Line[]): LineEnd[] {
  const inside = widenBox(ink, -1);
  const ends: LineEnd[] = [];
  // Beyond the picture a line is taken to go on.
  const isDrawn = (point: Point): boolean =>
    !holdsPoint(inside, point) || isInk(ink.pixels[indexAt(ink, point)]);

  for (const { path, reach, mayBeCut } of lines) {
    const addEnd = (tip: Point, behind: Point): void => {
      const length = Math.hypot(tip.x - behind.x, tip.y - behind.y);
      // A dot leads nowhere.
      if (length < STEP || !holdsPoint(inside, tip)) return;
      const heading = { x: (tip.x - behind.x) / length, y: (tip.y - behind.y) / length };
      ends.push({ x: tip.x, y: tip.y, heading, reach });
    };
    const addStart = (points: Point[]): void => {
      const first = points.findIndex(isDrawn);
      if (first < 0) return;
      addEnd(points[first], points[Math.min(first + HEADING_STEPS, points.length - 1)]);
    };

    if (!mayBeCut) {
      // The very tip of a pointed brush can be too faint to count.
      addStart(stepsAlong(path, 1, 2 * HEADING_STEPS));
      addStart(stepsAlong(path, -1, 2 * HEADING_STEPS));
    } else if (path.some((point) => holdsPoint(inside, point))) {
      for (const piece of drawnPieces(stepsAlong(path, 1, Infinity), isDrawn)) {
        addStart(piece);
        addStart(piece.reverse());
      }
    }
  }
  return ends;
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

function drawnPieces(points: Point[], isDrawn: (point: Point) => boolean): Point[][] {
  const pieces: Point[][] = [];
  let start = 0;
  for (let index = 0; index <= points.length; index++) {
    if (index < points.length && isDrawn(points[index])) continue;
    if (index > start) pieces.push(points.slice(start, index));
    start = index + 1;
  }
  return pieces;
}
