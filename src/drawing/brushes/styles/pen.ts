import { ROUND_NIB, widthBetween } from '../Brush';
import type { Brush } from '../Brush';

/** Clean, solid and even, with round ends. */
export const pen: Brush = { nib: ROUND_NIB, widthAt: widthBetween(0.58, 1.33) };
