import type { Picture } from '../Picture';
import { layBridges } from './bridges';
import type { Bridge } from './bridges';
import { findLineEnds } from './lineEnds';
import type { Line } from './lineEnds';
import { bridgeMark } from './marks';
import { findOpenings } from './openings';
import { findRooms, mergeRooms, wholeRoom, widthOf } from './rooms';

/**
 * An opening against the narrower room beside it. A quarter of a triangle's side is about a third
 * of its width as a room. The likeliest pockets go first, so that the rooms they were cut from
 * are whole again before being judged.
 */
const POCKET_RATIOS = [4, 2, 1, 0.7, 0.5, 1 / 3];

/**
 * Bridges every opening at a loose end, then drops the bridges that only cut off a pocket, and
 * leaves the rest marked in `ink`. The tap plays no part, so both sides of a gap agree on it.
 */
export function closeGaps(ink: Picture, lines: Line[]): Bridge[] {
  const bridges = layBridges(ink, findOpenings(ink, findLineEnds(ink, lines)));
  const rooms = findRooms(ink, bridges);
  const dropped = new Set<Bridge>();

  for (const continuesLine of [false, true]) {
    for (const ratio of POCKET_RATIOS) {
      // Widest first: a sliver between two bridges then opens to one side only.
      for (let number = bridges.length - 1; number >= 0; number--) {
        const bridge = bridges[number];
        if (!bridge.crossing || bridge.continuesLine !== continuesLine || dropped.has(bridge))
          continue;
        const first = wholeRoom(rooms[number][0]);
        const second = wholeRoom(rooms[number][1]);
        if (first !== second) {
          if (bridge.width <= ratio * Math.min(widthOf(first), widthOf(second))) continue;
          mergeRooms(first, second);
        }
        dropped.add(bridge);
      }
    }
  }

  const kept = bridges.filter(
    ({ crossing }, number) =>
      !crossing || wholeRoom(rooms[number][0]) !== wholeRoom(rooms[number][1]),
  );
  for (const { span } of bridges) for (const index of span) ink.pixels[index] = 0;
  kept.forEach(({ span }, number) => {
    for (const index of span) ink.pixels[index] = bridgeMark(number);
  });
  return kept;
}
