import type { Point } from '../../../types/geometry';
import { clamp } from '../../../utils/numbers';
import { indexAt, pointAt } from '../Picture';
import type { Picture } from '../Picture';
import type { LineEnd, Piece } from './lineEnds';
import { BORDER } from './marks';
import { march, outlookOf } from './rays';
import type { Ray } from './rays';

const WIDEST_GAP = 80;
// Antialiasing, and rays that miss the nearest point, each add a little.
const SEARCH_RANGE = WIDEST_GAP + 3;
/** A line that stops this near the paper's edge was meant to reach it. */
const WIDEST_GAP_AT_EDGE = 24;
/** A break this small closes even where neither side looks like a loose end. */
export const SMALL_BREAK = 12;

/** No line closes a gap wider than itself, and one that touches nothing only this share of that. */
const WHISKER_RANGE = 0.4;

const STRAIGHT_AHEAD = Math.cos(Math.PI / 3);
const SAME_WAY = Math.cos(Math.PI / 6);

/** A straight way from the end of a line over bare paper to other ink. */
export interface Opening {
  from: Point;
  to: Point;
  /** How much bare paper it crosses. */
  width: number;
  /** It joins two ends that point at each other. */
  continuesLine: boolean;
  /** It runs from one end to another, as at a corner, and not into the side of a line. */
  joinsEnds: boolean;
}

interface Searcher extends LineEnd {
  rays: Ray[];
  /** The widest opening that it may close. */
  range: number;
  /** The ways to the ends it is paired with, and how far off their ink begins at the least. */
  partners: { way: Point; distance: number }[];
}

/** Every place where a line may have been meant to meet other ink. */
export function findOpenings(ink: Picture, pieces: Piece[]): Opening[] {
  const ends = pieces
    .flatMap((piece) => searchersOf(ink, piece))
    .sort((first, second) => first.y - second.y);
  const farthest =
    SEARCH_RANGE + 2 * ends.reduce((longest, { reach }) => Math.max(longest, reach), 0);
  const openings: Opening[] = [];

  // Rays would pass either side of another end, so ends are paired directly.
  ends.forEach((end, index) => {
    for (let other = index + 1; other < ends.length && ends[other].y - end.y <= farthest; other++) {
      const across = ends[other].x - end.x;
      if (across <= farthest && across >= -farthest) pairUp(ink, end, ends[other], openings);
    }
  });
  for (const end of ends) reachNearestInk(ink, end, openings);
  return openings;
}

function searchersOf(ink: Picture, { ends, extent }: Piece): Searcher[] {
  const outlooks = ends.map((end) => outlookOf(ink, end));
  const isAdrift = outlooks.length === 2 && outlooks.every((rays) => rays.length > 0);
  const looseRange = clamp(extent * (isAdrift ? WHISKER_RANGE : 1), SMALL_BREAK, SEARCH_RANGE);
  return ends.map(({ x, y, heading, reach }, index) => {
    const rays = outlooks[index];
    return {
      x,
      y,
      heading,
      reach,
      rays,
      range: rays.length > 0 ? looseRange : SMALL_BREAK,
      partners: [],
    };
  });
}

function pairUp(ink: Picture, from: Searcher, to: Searcher, openings: Opening[]): void {
  const range = Math.max(from.range, to.range);
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const distance = Math.sqrt(dx * dx + dy * dy);
  if (distance <= 1 || distance > range + from.reach + to.reach) return;
  const way = { x: dx / distance, y: dy / distance };
  const back = { x: -way.x, y: -way.y };
  const fromAim = cosine(way, from.heading);
  const toAim = cosine(back, to.heading);
  // Ends that have passed each other each meet the other's side, which rays find.
  if (distance > SMALL_BREAK && fromAim + toAim < -0.5) return;
  const exit = march(ink, from, way, 1, distance, true);
  const hit = march(ink, from, way, exit, distance, false);
  if (exit >= distance || hit - exit > range) return;
  const crossesOtherInk = march(ink, from, way, hit, distance, true) < distance - 1;
  if (crossesOtherInk) return;
  const continuesLine = Math.min(fromAim, toAim) > STRAIGHT_AHEAD;
  openings.push({ from, to, width: hit - exit, continuesLine, joinsEnds: true });
  from.partners.push({ way, distance: distance - 2 * to.reach - 4 });
  to.partners.push({ way: back, distance: distance - 2 * from.reach - 4 });
}

/** Adds an opening for each ray that meets ink sooner than the rays beside it. */
function reachNearestInk(ink: Picture, end: Searcher, openings: Opening[]): void {
  const { rays, range, partners, heading } = end;
  const hits = rays.map(({ way, exit }) => march(ink, end, way, exit, exit + range, false));
  rays.forEach(({ way, exit }, ray) => {
    const hit = hits[ray];
    const width = hit - exit;
    if (width >= range || hits[ray - 1] <= hit || hits[ray + 1] < hit) return;
    if (partners.some((partner) => hit > partner.distance && cosine(way, partner.way) > SAME_WAY))
      return;
    const index = indexAt(ink, { x: end.x + way.x * hit, y: end.y + way.y * hit });
    const isAhead = cosine(way, heading) > STRAIGHT_AHEAD;
    if (ink.pixels[index] === BORDER && !(isAhead && width <= WIDEST_GAP_AT_EDGE)) return;
    openings.push({
      from: end,
      to: pointAt(ink, index),
      width,
      continuesLine: false,
      joinsEnds: false,
    });
  });
}

function cosine(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}
