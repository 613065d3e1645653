// Gap closing writes these into the picture of the ink. No drawn pixel can equal one, since a
// premultiplied red is never above its alpha.

/** The edge of the picture, which counts as ink. */
export const BORDER = 0xfe0000ff | 0;

/** Bare paper beside a bridge's middle, which no other bridge may cover. */
export const BESIDE_BRIDGE = 0x000000ff;

/** A bridge's pixels count as ink, and carry its number where green and blue would be. */
export const BRIDGE = 0x800000ff | 0;
/** The one pixel of a bridge at which its two sides are told apart. */
export const BRIDGE_MIDDLE = 0x800000fe | 0;
/** `pixel & MARK_BITS` is one of those two. */
export const MARK_BITS = 0xff0000ff | 0;

export function numbered(mark: number, number: number): number {
  return mark | (number << 8);
}

export function numberOf(pixel: number): number {
  return (pixel >> 8) & 0xffff;
}

export function isBridge(pixel: number): boolean {
  return ((pixel & MARK_BITS) | 1) === BRIDGE;
}
