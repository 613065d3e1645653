import { clamp } from './numbers';

/** The length that each frame takes in the timeline. */
export const SLOT = 58;
const EDGE = 44;
const FASTEST_SCROLL = 18;

export function slotAt(position: number, count: number): number {
  return clamp(Math.floor(position / SLOT), 0, count - 1);
}

/** Points a tick that a frame dragged to `position` scrolls the strip by: more, the nearer the edge. */
export function edgeScroll(position: number, length: number): number {
  const edge = Math.min(EDGE, length / 4);
  const depth = position < edge ? position - edge : Math.max(0, position - (length - edge));
  return clamp(depth / edge, -1, 1) * FASTEST_SCROLL;
}

/** The least scrolling that shows a slot, with half of each neighbour if there is room. */
export function offsetShowing(index: number, offset: number, length: number): number {
  const margin = clamp((length - SLOT) / 2, 0, SLOT / 2);
  return Math.max(0, clamp(offset, (index + 1) * SLOT + margin - length, index * SLOT - margin));
}

/** How many slots the frame at `index` gives way by while another is dragged `from` `to`. */
export function shiftOf(index: number, from: number, to: number): number {
  if (index === from) return to - from;
  if (index > from && index <= to) return -1;
  return index < from && index >= to ? 1 : 0;
}
