import { clamp } from '../../../utils/numbers';
import { ROUND_NIB, widthBetween } from '../Brush';
import type { Brush } from '../Brush';

/** A brush pen: from hairline to swell, with pointed ends. */
export const ink: Brush = {
  nib: ROUND_NIB,
  widthAt: widthBetween(0.08, 2),
  taperLength: (size) => clamp(size * 3.5, 12, 160),
};
