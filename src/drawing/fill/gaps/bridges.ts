import type { Point } from '../../../types/geometry';
import { isInk, pointAt } from '../Picture';
import type { Picture } from '../Picture';
import {
  BESIDE_BRIDGE,
  BRIDGE,
  BRIDGE_MIDDLE,
  isBridge,
  MARK_BITS,
  numbered,
  numberOf,
} from './marks';
import type { Opening } from './openings';

/** An unseen line, one pixel thin, across an opening. */
export interface Bridge extends Opening {
  /** The pixels it covers that are not ink. */
  span: number[];
  /** One pixel of the span, and a bare neighbour of it on each side. Absent in a mere pinhole. */
  crossing?: { middle: number; sides: [number, number] };
}

const PINHOLE = 3;

/** Positive on one side of the opening's line and negative on the other. */
export function sideOf({ from, to }: Opening, { x, y }: Point): number {
  return (to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x);
}

/** Marks a bridge in `ink` for each opening, likeliest first, unless it would cross another. */
export function layBridges(ink: Picture, openings: Opening[]): Bridge[] {
  const { pixels } = ink;
  const bridges: Bridge[] = [];
  const likeliestFirst = [...openings].sort(
    (first, second) =>
      Number(second.continuesLine) - Number(first.continuesLine) || first.width - second.width,
  );
  for (const opening of likeliestFirst) {
    const span = spanOf(ink, opening, bridges);
    if (!span) continue;
    const crossing = crossingOf(ink, opening, span);
    if (!crossing && span.length > PINHOLE) continue;
    const mark = numbered(BRIDGE, bridges.length);
    for (let at = 0; at < span.length; at++) pixels[span[at]] = mark;
    if (crossing) {
      pixels[crossing.middle] = numbered(BRIDGE_MIDDLE, bridges.length);
      pixels[crossing.sides[0]] = pixels[crossing.sides[1]] = BESIDE_BRIDGE;
    }
    const { from, to, width, continuesLine, joinsEnds } = opening;
    bridges.push({ from, to, width, continuesLine, joinsEnds, span, crossing });
  }
  return bridges;
}

function spanOf(ink: Picture, opening: Opening, bridges: Bridge[]): number[] | null {
  const { pixels, width } = ink;
  const x = Math.floor(opening.from.x) - ink.x;
  const y = Math.floor(opening.from.y) - ink.y;
  const across = Math.floor(opening.to.x) - ink.x - x;
  const down = Math.floor(opening.to.y) - ink.y - y;
  const steps = Math.max(Math.abs(across), Math.abs(down));
  const isCrossed = (pixel: number): boolean =>
    isBridge(pixel) &&
    straddles(opening, bridges[numberOf(pixel)]) &&
    straddles(bridges[numberOf(pixel)], opening);
  const span: number[] = [];
  for (let step = 1; step < steps; step++) {
    const share = step / steps;
    const index = ((y + down * share + 0.5) | 0) * width + ((x + across * share + 0.5) | 0);
    const pixel = pixels[index];
    // Two diagonals can cross without sharing a pixel.
    const beside = pixels[index + 1];
    if (beside !== 0 && isCrossed(beside)) return null;
    if (pixel !== 0) {
      if (pixel === BESIDE_BRIDGE || (pixel & MARK_BITS) === BRIDGE_MIDDLE || isCrossed(pixel))
        return null;
      if (isInk(pixel) && !isBridge(pixel)) continue;
    }
    span.push(index);
  }
  return span.length > 0 ? span : null;
}

function straddles(line: Opening, { from, to }: Opening): boolean {
  return sideOf(line, from) * sideOf(line, to) < 0;
}

function crossingOf(ink: Picture, opening: Opening, span: number[]): Bridge['crossing'] {
  const { pixels, width } = ink;
  const { from, to } = opening;
  for (let tried = 0; tried < span.length; tried++) {
    const at = (tried + (span.length >> 1)) % span.length;
    const middle = span[at];
    if (isInk(pixels[middle])) continue;
    const side = sideOf(opening, pointAt(ink, middle));
    const sides: [number, number] = [-1, -1];
    for (const step of [-1, 1, -width, width]) {
      const index = middle + step;
      if (isInk(pixels[index]) || index === span[at - 1] || index === span[at + 1]) continue;
      const shift =
        step === 1 || step === -1 ? step * (from.y - to.y) : (step / width) * (to.x - from.x);
      sides[side + shift < 0 ? 0 : 1] = index;
    }
    if (sides[0] >= 0 && sides[1] >= 0) return { middle, sides };
  }
  return undefined;
}
