import type { Picture } from '../Picture';
import { layBridges } from './bridges';
import type { Bridge } from './bridges';
import { findPieces } from './lineEnds';
import type { Line } from './lineEnds';
import { BRIDGE } from './marks';
import { findOpenings, SMALL_BREAK } from './openings';
import { findRooms, mergeRooms, wholeRoom } from './rooms';
import type { Room } from './rooms';

/**
 * A bridge's length against the narrower room beside it, down to the limit: a quarter of a
 * triangle's side is about a third of its width as a room. The plainest pockets go first, so that
 * the rooms they were cut from are whole again before being judged.
 */
const POCKET_RATIOS = [3, 1.2, 0.6, 1 / 3];
/** All of a shape's openings together, against its width. */
const MOST_OPENNESS = 0.7;
const SIDE_GAP_WEIGHT = 2;

/** A bridge and the rooms on its two sides. It falls when they become one. */
interface Divide {
  bridge: Bridge;
  first: Room;
  second: Room;
}

/**
 * Bridges every opening at a loose end, drops the bridges that close no shape, and leaves the rest
 * marked in `ink`. The tap plays no part, so fills on both sides of a gap agree on it.
 */
export function closeGaps(ink: Picture, lines: Line[]): Bridge[] {
  const bridges = layBridges(ink, findOpenings(ink, findPieces(ink, lines)));
  // Widest first: a sliver between two bridges then opens to one side only.
  const divides = findRooms(ink, bridges)
    .flatMap(([first, second], number) =>
      first ? [{ bridge: bridges[number], first, second }] : [],
    )
    .reverse();
  const guesses = openPockets(divides.filter(({ bridge }) => !bridge.continuesLine));
  const continuations = openPockets(divides.filter(({ bridge }) => bridge.continuesLine));
  const kept = standing(openClearings([...guesses, ...continuations]))
    .map(({ bridge }) => bridge)
    .concat(bridges.filter(({ crossing }) => !crossing));

  const { pixels } = ink;
  for (const { span } of bridges) {
    for (let at = 0; at < span.length; at++) pixels[span[at]] = 0;
  }
  for (const { span } of kept) span.forEach((index) => (pixels[index] = BRIDGE));
  return kept;
}

function stands(divide: Divide): boolean {
  divide.first = wholeRoom(divide.first);
  divide.second = wholeRoom(divide.second);
  return divide.first !== divide.second;
}

function standing(divides: Divide[]): Divide[] {
  return divides.filter(stands);
}

/** A pocket is a room that is hardly wider than its opening, such as the strip between two hatches. */
function openPockets(divides: Divide[]): Divide[] {
  let left = divides;
  for (const ratio of POCKET_RATIOS) {
    left = left.filter((divide) => {
      if (!stands(divide)) return false;
      const { bridge, first, second } = divide;
      if (bridge.width <= ratio * first.width && bridge.width <= ratio * second.width) return true;
      mergeRooms(first, second);
      return false;
    });
  }
  return left;
}

/** A shape drawn in several strokes is open at its corners; chance marks meet each other's sides. */
function opennessOf(bridges: Bridge[]): number {
  const sideWeight = bridges.length > 2 ? SIDE_GAP_WEIGHT : 1;
  return bridges.reduce(
    (sum, { width, continuesLine, joinsEnds }) =>
      sum + width * (continuesLine ? 0.5 : joinsEnds ? 1 : sideWeight),
    0,
  );
}

/** A clearing is a room that scattered marks happen to surround, open in too many places. */
function openClearings(divides: Divide[]): Divide[] {
  for (let hasChanged = true; hasChanged;) {
    hasChanged = false;
    const left = standing(divides).filter(({ bridge }) => bridge.width > SMALL_BREAK);
    const doors = new Map<Room, Bridge[]>();
    for (const { bridge, first, second } of left) {
      for (const room of [first, second]) {
        if (!doors.get(room)?.push(bridge)) doors.set(room, [bridge]);
      }
    }
    const openness = new Map([...doors].map(([room, bridges]) => [room, opennessOf(bridges)]));
    for (const divide of left) {
      if (!stands(divide)) continue;
      const { first, second } = divide;
      const narrower = first.width < second.width ? first : second;
      if ((openness.get(narrower) ?? 0) <= MOST_OPENNESS * narrower.width) continue;
      mergeRooms(first, second);
      // The joined room is measured afresh before it loses another bridge.
      openness.delete(wholeRoom(first));
      hasChanged = true;
    }
  }
  return divides;
}
