import { TOLERANCE } from '../Picture';
import type { Picture } from '../Picture';
import type { Bridge } from './bridges';
import { bridgeNumber } from './marks';

/** A stretch of paper that ink and bridges enclose, known only by its area and moments. */
export interface Room {
  /** The integrals of 1, x, y, x², xy and y² over it. The area is negative around an island. */
  moments: number[];
  mergedInto?: Room;
}

/** The rooms on the two sides of each bridge. Walking their outlines spares visiting their areas. */
export function findRooms(ink: Picture, bridges: Bridge[]): Room[][] {
  const rooms = bridges.map((): Room[] => []);
  bridges.forEach(({ crossing }, number) => {
    crossing?.sides.forEach((start, side) => {
      if (rooms[number][side]) return;
      const room: Room = { moments: [] };
      room.moments = walkOutline(ink, start, crossing.middle, (met, wall, beside) => {
        const other = bridges[met].crossing;
        if (other?.middle !== wall) return;
        if (other.sides[0] === beside) rooms[met][0] = room;
        if (other.sides[1] === beside) rooms[met][1] = room;
      });
    });
  });
  return rooms;
}

/** Once around with the wall on the left hand, summing moments by Green's theorem. */
function walkOutline(
  { pixels, width }: Picture,
  start: number,
  firstWall: number,
  onBridge: (number: number, wall: number, beside: number) => void,
): number[] {
  const tolerance = TOLERANCE;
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
    if (wall >>> 24 === 128 && bridgeNumber(wall) >= 0)
      onBridge(bridgeNumber(wall), index + left, index);
    if (left === 1 || left === -1) {
      const y = (index / width) | 0;
      const x = index - y * width + (left === 1 ? 1 : 0);
      const strip = left * x;
      area += strip;
      sumX += strip * x;
      sumY += strip * y;
      sumXX += strip * x * x;
      sumXY += strip * x * y;
      sumYY += strip * y * y;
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
  return [area, sumX / 2, sumY, sumXX / 3, sumXY / 2, sumYY];
}

/** How wide a room is the narrow way: a circle's diameter, about a square's side or a band's width. */
export function widthOf({ moments: [area, x, y, xx, xy, yy] }: Room): number {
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
  const [kept, absorbed] = second.moments[0] < 0 ? [second, first] : [first, second];
  absorbed.mergedInto = kept;
  if (kept.moments[0] < 0) return;
  kept.moments = kept.moments.map((moment, index) => moment + absorbed.moments[index]);
}
