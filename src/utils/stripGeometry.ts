import { clamp } from './numbers';

/** The width that each frame takes in the timeline. */
export const SLOT = 58;
const EDGE = 44;
const FASTEST_SCROLL = 18;

export function slotAt(position: number, count: number): number {
  return clamp(Math.floor(position / SLOT), 0, count - 1);
}

/** Points a tick that a frame dragged to `x` scrolls the strip by: more, the nearer the edge. */
export function edgeScroll(x: number, width: number): number {
  const edge = Math.min(EDGE, width / 4);
  const depth = x < edge ? x - edge : Math.max(0, x - (width - edge));
  return clamp(depth / edge, -1, 1) * FASTEST_SCROLL;
}

/** The least scrolling that shows a slot, with half of each neighbour if there is room. */
export function offsetShowing(index: number, offset: number, width: number): number {
  const margin = clamp((width - SLOT) / 2, 0, SLOT / 2);
  return Math.max(0, clamp(offset, (index + 1) * SLOT + margin - width, index * SLOT - margin));
}

/** How many slots the frame at `index` gives way by while another is dragged `from` `to`. */
export function shiftOf(index: number, from: number, to: number): number {
  if (index === from) return to - from;
  if (index > from && index <= to) return -1;
  return index < from && index >= to ? 1 : 0;
}
