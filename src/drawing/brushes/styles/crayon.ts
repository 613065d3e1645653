import { ROUND_NIB, widthBetween } from '../Brush';
import type { Brush } from '../Brush';
import { dryRecipe } from '../pigment/dryRecipe';

/** Wax on rough paper: a light hand catches the peaks, and a hard one fills the valleys. */
export const crayon: Brush = {
  nib: ROUND_NIB,
  widthAt: widthBetween(0.82, 1.14),
  pigment: {
    spread: 1.14,
    core: 0.78,
    loadAt: (pressure) => 0.3 + pressure * 1.05 - pressure * pressure * 0.3,
    recipe: dryRecipe({
      tooth: 1.05,
      crumbs: 0.53,
      crumbShare: 0.36,
      hardness: 5,
      fleck: [0.66, 0.42],
      smear: [0.02, 0.14],
      fray: [0.2, 8],
      edgeLoss: 0.42,
      streaks: 0.6,
      streakWidth: 2.4,
    }),
  },
};
