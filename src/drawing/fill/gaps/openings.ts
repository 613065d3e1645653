import type { Point } from '../../../types/geometry';
import { indexAt, pointAt, TOLERANCE } from '../Picture';
import type { Picture } from '../Picture';
import type { LineEnd } from './lineEnds';
import { BORDER } from './marks';

export const WIDEST_GAP = 80;
// Antialiasing, and rays that miss the nearest point, each add a little.
const SEARCH_RANGE = WIDEST_GAP + 3;
/** A line that stops this near the paper's edge was meant to reach it. */
const WIDEST_GAP_AT_EDGE = 24;
/** A break this small closes even where neither side looks like a loose end. */
const SMALL_BREAK = 12;

const RAYS = 24;
/** More of them running into ink than this make a corner or a junction, not a loose end. */
const MOST_ATTACHED_RAYS = 6;
/** On either side of its own line, an end ignores this many rays. */
const BLIND_RAYS = 3;
const STRAIGHT_AHEAD = Math.cos(Math.PI / 3);

/** A straight way from the end of a line over bare paper to other ink. */
export interface Opening {
  from: Point;
  to: Point;
  /** How much bare paper it crosses. */
  width: number;
  /** It joins two ends that point at each other. */
  continuesLine: boolean;
}

const DIRECTIONS: Point[] = Array.from({ length: RAYS }, (_, ray) => ({
  x: Math.cos((2 * Math.PI * ray) / RAYS),
  y: Math.sin((2 * Math.PI * ray) / RAYS),
}));

/** Every place where a line may have been meant to meet other ink. */
export function findOpenings(ink: Picture, lineEnds: LineEnd[]): Opening[] {
  const ends = [...lineEnds].sort((first, second) => first.y - second.y);
  const outlooks = ends.map((end) => outlookOf(ink, end));
  const partners = ends.map((): LineEnd[] => []);
  const longestReach = ends.reduce((longest, { reach }) => Math.max(longest, reach), 0);
  const range = SEARCH_RANGE + 2 * longestReach;
  const openings: Opening[] = [];

  // Rays would pass either side of another end, so ends are paired directly.
  ends.forEach((end, index) => {
    for (let other = index + 1; other < ends.length && ends[other].y - end.y <= range; other++) {
      if (Math.abs(ends[other].x - end.x) > range) continue;
      const isLoose = outlooks[index].length > 0 || outlooks[other].length > 0;
      const opening = openingBetween(ink, end, ends[other], isLoose ? SEARCH_RANGE : SMALL_BREAK);
      if (!opening) continue;
      openings.push(opening);
      partners[index].push(ends[other]);
      partners[other].push(end);
    }
  });

  ends.forEach((end, index) => {
    for (const opening of nearestInk(ink, end, outlooks[index])) {
      const { x, y } = opening.to;
      const isPaired = partners[index].some(
        (partner) => Math.hypot(partner.x - x, partner.y - y) < 2 * partner.reach + 4,
      );
      if (!isPaired) openings.push(opening);
    }
  });
  return openings;
}

/** How far a ray gets from `start` before ink (or bare paper) stops it, up to `limit`. */
function march(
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

interface Ray {
  way: Point;
  /** Where it leaves the end's own ink. */
  exit: number;
}

/** The rays that lead away from a loose end, in turning order; none if the end is not loose. */
function outlookOf(ink: Picture, end: LineEnd): Ray[] {
  const cap = Math.ceil(2 * end.reach + 3);
  const exits = DIRECTIONS.map((way) => march(ink, end, way, 1, cap, true));
  const attached: number[] = [];
  for (let ray = 0; ray < RAYS; ray++) if (exits[ray] >= cap) attached.push(ray);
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

/** An opening for each ray that meets ink sooner than the rays beside it. */
function nearestInk(ink: Picture, end: LineEnd, rays: Ray[]): Opening[] {
  const hits = rays.map(({ way, exit }) => march(ink, end, way, exit, exit + SEARCH_RANGE, false));
  const openings: Opening[] = [];
  rays.forEach(({ way, exit }, ray) => {
    const hit = hits[ray];
    const width = hit - exit;
    if (width >= SEARCH_RANGE || hits[ray - 1] <= hit || hits[ray + 1] < hit) return;
    const index = indexAt(ink, { x: end.x + way.x * hit, y: end.y + way.y * hit });
    const isAhead = way.x * end.heading.x + way.y * end.heading.y > STRAIGHT_AHEAD;
    if (ink.pixels[index] === BORDER && !(isAhead && width <= WIDEST_GAP_AT_EDGE)) return;
    openings.push({ from: end, to: pointAt(ink, index), width, continuesLine: false });
  });
  return openings;
}

function openingBetween(ink: Picture, from: LineEnd, to: LineEnd, widest: number): Opening | null {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  if (length > widest + from.reach + to.reach) return null;
  const way = { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
  const exit = march(ink, from, way, 1, length, true);
  const hit = march(ink, from, way, exit, length, false);
  if (exit >= length || hit - exit > widest) return null;
  const crossesOtherInk = march(ink, from, way, hit, length, true) < length - 1;
  if (crossesOtherInk) return null;
  const continuesLine =
    way.x * from.heading.x + way.y * from.heading.y > STRAIGHT_AHEAD &&
    way.x * to.heading.x + way.y * to.heading.y < -STRAIGHT_AHEAD;
  return { from, to, width: hit - exit, continuesLine };
}
