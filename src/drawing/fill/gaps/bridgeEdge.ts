import { clamp } from '../../../utils/numbers';
import { isInk, pointAt } from '../Picture';
import type { Mask, Picture } from '../Picture';
import { sideOf } from './bridges';
import type { Bridge } from './bridges';
import { isBridge } from './marks';

/** Fills from both sides overlap by twice this, so that no paper shows along their seam. */
const OVERLAP = 0.8;
/** Coverage falls over this many pixels. A narrower ramp would come out wavy when enlarged. */
const RAMP = 1.8;
/** How far to either side of a bridge the mask is asked which side is filled. */
const PROBE = 2.5;

/** Replaces the stair steps that a bridge left in a mask with a straight antialiased edge. */
export function smoothBridgeEdge(ink: Picture, mask: Mask, bridge: Bridge): void {
  const { from, to, span } = bridge;
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const normal = { x: (from.y - to.y) / length, y: (to.x - from.x) / length };
  const step = Math.abs(normal.x) > Math.abs(normal.y) ? 1 : ink.width;
  const probe = Math.round(normal.y * PROBE) * ink.width + Math.round(normal.x * PROBE);
  const covers = new Map<number, number>();
  for (const middle of span) {
    const isAhead = mask.alpha[middle + probe] === 255;
    const isBehind = mask.alpha[middle - probe] === 255;
    if (isAhead === isBehind) continue;
    for (let index = middle - 2 * step; index <= middle + 2 * step; index += step) {
      const pixel = ink.pixels[index];
      if (isInk(pixel) && !isBridge(pixel)) continue;
      const inward = (sideOf(bridge, pointAt(ink, index)) / length) * (isAhead ? 1 : -1);
      covers.set(index, 255 * clamp((inward + OVERLAP) / RAMP + 0.5, 0, 1));
    }
  }
  covers.forEach((cover, index) => (mask.alpha[index] = cover));
}
