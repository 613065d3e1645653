import type { Point } from '../../../types/geometry';
import { TOLERANCE } from '../Picture';
import type { Picture } from '../Picture';
import type { LineEnd } from './lineEnds';
import { BORDER } from './marks';

const RAYS = 24;
/** More of them running into ink than this make a corner or a junction, not a loose end. */
const MOST_ATTACHED_RAYS = 6;
/** On either side of its own line, an end ignores this many rays. */
const BLIND_RAYS = 3;

const DIRECTIONS: Point[] = Array.from({ length: RAYS }, (_, ray) => ({
  x: Math.cos((2 * Math.PI * ray) / RAYS),
  y: Math.sin((2 * Math.PI * ray) / RAYS),
}));

/** How far a ray gets from `start` before ink (or bare paper) stops it, up to `limit`. */
export function march(
  ink: Picture,
  from: Point,
  way: Point,
  start: number,
  limit: number,
  overInk: boolean,
): number {
  const { pixels, width } = ink;
  const x = from.x - ink.x;
  const y = from.y - ink.y;
  const dx = way.x;
  const dy = way.y;
  const tolerance = TOLERANCE;
  const border = BORDER;
  let distance = start;
  for (; distance < limit; distance++) {
    const pixel = pixels[((y + dy * distance) | 0) * width + ((x + dx * distance) | 0)];
    if (pixel >>> 24 > tolerance !== overInk) break;
    if (pixel === border) return limit;
  }
  return distance;
}

export interface Ray {
  way: Point;
  /** Where it leaves the end's own ink. */
  exit: number;
}

/** The rays that lead away from a loose end, in turning order; none if the end is not loose. */
export function outlookOf(ink: Picture, end: LineEnd): Ray[] {
  const cap = Math.ceil(2 * end.reach + 3);
  const attached: number[] = [];
  const exits: number[] = [];
  for (let ray = 0; ray < RAYS; ray++) {
    exits.push(march(ink, end, DIRECTIONS[ray], 1, cap, true));
    if (exits[ray] >= cap && attached.push(ray) > MOST_ATTACHED_RAYS) return [];
  }
  if (attached.length === 0) {
    const behind = Math.atan2(-end.heading.y, -end.heading.x) / (2 * Math.PI);
    attached.push((Math.round(behind * RAYS) + RAYS) % RAYS);
  }
  for (let index = 0; index < attached.length; index++) {
    const first = attached[index] + 1;
    const last = (attached[index + 1] ?? attached[0] + RAYS) - 1;
    if (last - first + 1 < RAYS - MOST_ATTACHED_RAYS) continue;
    const rays: Ray[] = [];
    for (let ray = first + BLIND_RAYS; ray <= last - BLIND_RAYS; ray++) {
      rays.push({ way: DIRECTIONS[ray % RAYS], exit: exits[ray % RAYS] });
    }
    return rays;
  }
  return [];
}
