import { widthBetween } from '../Brush';
import type { Brush } from '../Brush';

/** A flat nib at 45°: thick and thin by direction. */
export const fountain: Brush = {
  nib: { angle: 45, thickness: 0.24, squareness: 5 },
  widthAt: widthBetween(0.5, 1.45),
};
