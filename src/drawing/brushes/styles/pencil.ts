import { ROUND_NIB, widthBetween } from '../Brush';
import type { Brush } from '../Brush';
import { dryRecipe } from '../pigment/dryRecipe';

/** Fine graphite grain. Pressure mostly darkens it, and no one stroke is quite black. */
export const pencil: Brush = {
  nib: ROUND_NIB,
  widthAt: widthBetween(0.8, 1.18),
  pigment: {
    spread: 1.12,
    core: 0.8,
    loadAt: (pressure) => 0.2 + pressure * 0.8,
    recipe: dryRecipe({
      tooth: 0.55,
      crumbs: 0.29,
      crumbShare: 0.45,
      hardness: 1.6,
      fleck: [0.46, 0.54],
      smear: [0, 0.4],
      fray: [0.14, 3],
      edgeLoss: 0.6,
      streaks: 0.4,
      streakWidth: 1.5,
    }),
  },
};
