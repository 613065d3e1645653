// Gap closing writes these into the picture of the ink. No drawn pixel can equal one, since a
// premultiplied red is never above its alpha.

/** The edge of the picture, which counts as ink. */
export const BORDER = 0xfe0000ff | 0;

/** Bare paper beside a bridge, which no other bridge may cover. */
export const BESIDE_BRIDGE = 0x000000ff;

const BRIDGE = 0x800000ff | 0;
const NOT_THE_NUMBER = 0xff0000ff | 0;

/** A pixel of a bridge, which counts as ink. */
export function bridgeMark(number: number): number {
  return BRIDGE | (number << 8);
}

/** The number that `bridgeMark` was given, or -1 for any other pixel. */
export function bridgeNumber(pixel: number): number {
  return (pixel & NOT_THE_NUMBER) === BRIDGE ? (pixel >> 8) & 0xffff : -1;
}
