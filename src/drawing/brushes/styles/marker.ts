import { widthBetween } from '../Brush';
import type { Brush } from '../Brush';

/** A translucent chisel tip. One stroke is even, also where it crosses itself. */
export const marker: Brush = {
  nib: { angle: 72, thickness: 0.52, squareness: 9 },
  widthAt: widthBetween(0.86, 1.12),
  opacity: 0.66,
  stains: true,
};
