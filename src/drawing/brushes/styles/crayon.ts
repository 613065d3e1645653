import { smoothNoise } from '../../../utils/noise';
import { clamp } from '../../../utils/numbers';
import { ROUND_NIB, widthBetween } from '../Brush';
import type { Brush } from '../Brush';
import type { Recipe } from '../pigment/Pigment';
import { Texture } from '../pigment/Texture';

const SPREAD = 1.14;
const ROUGH_TOOTH = new Texture(2, [
  { across: 118, down: 104, weight: 0.7 },
  { across: 58, down: 44, weight: 1 },
  { across: 21, down: 25, weight: 0.45 },
]);

function recipe(size: number, scale: number, seed: number): Recipe {
  // Grain fades to its average when it is too small to see, and on a line too thin to carry it.
  const grain = clamp(scale * 2.2, 0, 1) * clamp(size / 6, 0.45, 1);
  const fray = Math.min(7, size * 0.16) * scale;
  const soften = clamp((size * scale) / 8, 0, 1);
  // Wax is there or not, so a fleck's edge stays about a pixel wide at any zoom.
  const crispness = 4 * Math.max(1, scale);
  return {
    // Ridges worn into the tip drag streaks along the stroke.
    profile: (across) =>
      (1 - soften * 0.6 * Math.abs(across) ** 4) *
      (1 - soften * 0.28 * smoothNoise(across * (1.5 + size / 9), 0, seed)),
    textures: [{ texture: ROUGH_TOOTH, texel: 1 }],
    shade({ start, end, depth, load, textures, alpha }) {
      const tooth = textures[0];
      for (let index = start; index < end; index++) {
        const valley = tooth[index];
        const edge = depth[index] - valley * fray;
        if (edge <= 0) {
          alpha[index] = 0;
          continue;
        }
        const pressed = load[index];
        const wax = pressed - valley;
        let caught = wax * crispness + 0.5;
        caught = caught < 0 ? 0 : caught > 1 ? 1 : caught;
        const thickness = wax > 0.5 ? 1 : 0.72 + wax * 0.56;
        const average = pressed > 1 ? 0.95 : pressed * 0.95;
        const tone = average + (caught * thickness - average) * grain;
        alpha[index] = 255 * tone * (edge < 1 ? edge : 1);
      }
    },
  };
}

/** Wax on rough paper: a light hand catches the peaks, and a hard one fills the valleys. */
export const crayon: Brush = {
  nib: ROUND_NIB,
  widthAt: widthBetween(0.82, 1.14),
  pigment: { spread: SPREAD, core: 0.78, loadAt: (pressure) => 0.26 + pressure * 1.02, recipe },
};
