import { smoothNoise } from '../../../utils/noise';
import { clamp } from '../../../utils/numbers';
import { ROUND_NIB, widthBetween } from '../Brush';
import type { Brush } from '../Brush';
import type { Recipe } from '../pigment/Pigment';
import { Texture } from '../pigment/Texture';

const SPREAD = 1.12;
const FINE_TOOTH = new Texture(1, [
  { across: 150, down: 120, weight: 1 },
  { across: 70, down: 84, weight: 0.6 },
]);

function recipe(size: number, scale: number, seed: number): Recipe {
  // Grain fades to its average when it is too small to see, and on a line too thin to carry it.
  const grain = clamp(scale * 1.4, 0, 1) * clamp(size / 4, 0.4, 1);
  const fray = Math.min(2.5, size * 0.14) * scale;
  const soften = clamp((size * scale) / 6, 0, 1);
  return {
    profile: (across) =>
      (1 - soften * 0.62 * Math.abs(across) ** 2.5) *
      (1 - soften * 0.2 * smoothNoise(across * (1 + size / 7), 0, seed)),
    textures: [{ texture: FINE_TOOTH, texel: 1 }],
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
        let caught = (pressed - valley) * 1.7 + 0.5;
        caught = caught < 0 ? 0 : caught > 1 ? 1 : caught;
        caught = pressed + (caught - pressed) * grain;
        // Peaks take most of the graphite, and valleys a little, so that strokes build up.
        const tone = pressed * 0.3 + caught * (0.36 + pressed * 0.3);
        alpha[index] = 255 * tone * (edge < 1 ? edge : 1);
      }
    },
  };
}

/** Fine graphite grain. Pressure mostly darkens it. */
export const pencil: Brush = {
  nib: ROUND_NIB,
  widthAt: widthBetween(0.8, 1.18),
  pigment: { spread: SPREAD, core: 0.8, loadAt: (pressure) => 0.16 + pressure * 0.92, recipe },
};
