import { TOLERANCE } from '../Picture';
import type { Picture } from '../Picture';
import type { Bridge } from './bridges';
import { BRIDGE_MIDDLE, MARK_BITS, numberOf } from './marks';

/** The integrals of 1, x, y, x², xy and y² over an area, which is negative around an island. */
const MOMENTS = ['area', 'x', 'y', 'xx', 'xy', 'yy'] as const;
type Moments = Record<(typeof MOMENTS)[number], number>;

/** A stretch of paper that ink and bridges enclose, known only by its area and moments. */
export interface Room {
  moments: Moments;
  /** The narrow way: a circle's diameter, about a square's side or a band's width. */
  width: number;
  mergedInto?: Room;
}

/** The rooms on the two sides of each bridge. Walking their outlines spares visiting their areas. */
export function findRooms(ink: Picture, bridges: Bridge[]): Room[][] {
  const rooms = bridges.map((): Room[] => []);
  bridges.forEach(({ crossing }, number) => {
    crossing?.sides.forEach((start, side) => {
      if (rooms[number][side]) return;
      const met: { other: number; otherSide: number }[] = [];
      const moments = walkOutline(ink, start, crossing.middle, (other, beside) => {
        met.push({ other, otherSide: bridges[other].crossing?.sides.indexOf(beside) ?? -1 });
      });
      const room = { moments, width: widthOf(moments) };
      for (const { other, otherSide } of met) if (otherSide >= 0) rooms[other][otherSide] = room;
    });
  });
  return rooms;
}

/** Once around with the wall on the left hand, summing moments by Green's theorem. */
function walkOutline(
  { pixels, width }: Picture,
  start: number,
  firstWall: number,
  onBridge: (number: number, beside: number) => void,
): Moments {
  const [tolerance, markBits, middle] = [TOLERANCE, MARK_BITS, BRIDGE_MIDDLE];
  const startLeft = firstWall - start;
  let left = startLeft;
  let ahead = left === 1 ? width : left === width ? -1 : left === -1 ? -width : 1;
  let index = start;
  let wall = pixels[firstWall];
  let area = 0;
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  do {
    if ((wall & markBits) === middle) onBridge(numberOf(wall), index);
    if (left === 1 || left === -1) {
      const y = (index / width) | 0;
      const x = index - y * width + (left === 1 ? 1 : 0);
      const strip = left * x;
      const byX = strip * x;
      const byY = strip * y;
      area += strip;
      sumX += byX;
      sumY += byY;
      sumXX += byX * x;
      sumXY += byX * y;
      sumYY += byY * y;
    }
    const wasLeft = left;
    wall = pixels[index + ahead];
    if (wall >>> 24 > tolerance) {
      left = ahead;
      ahead = -wasLeft;
      continue;
    }
    index += ahead;
    wall = pixels[index + left];
    if (wall >>> 24 <= tolerance) {
      index += left;
      left = -ahead;
      ahead = wasLeft;
      wall = pixels[index + left];
    }
  } while (index !== start || left !== startLeft);
  return { area, x: sumX / 2, y: sumY, xx: sumXX / 3, xy: sumXY / 2, yy: sumYY };
}

function widthOf({ area, x, y, xx, xy, yy }: Moments): number {
  if (area < 0) return Infinity;
  const varianceX = xx / area - (x / area) ** 2;
  const varianceY = yy / area - (y / area) ** 2;
  const covariance = xy / area - (x * y) / area ** 2;
  const mean = (varianceX + varianceY) / 2;
  const spread = Math.hypot((varianceX - varianceY) / 2, covariance);
  const breadth = 4 * Math.sqrt(Math.max(0, mean - spread));
  const length = 4 * Math.sqrt(mean + spread);
  // A bent band is broad from end to end, and only its area gives it away.
  return Math.min(breadth, (1.6 * area) / length);
}

export function wholeRoom(part: Room): Room {
  let room = part;
  while (room.mergedInto) room = room.mergedInto;
  if (room !== part) part.mergedInto = room;
  return room;
}

export function mergeRooms(first: Room, second: Room): void {
  if (second.width === Infinity) {
    first.mergedInto = second;
    return;
  }
  second.mergedInto = first;
  if (first.width === Infinity) return;
  MOMENTS.forEach((name) => (first.moments[name] += second.moments[name]));
  first.width = widthOf(first.moments);
}
