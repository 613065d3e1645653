import { latticeRandom } from '../../../utils/noise';
import { clamp } from '../../../utils/numbers';
import { ROUND_NIB, widthBetween } from '../Brush';
import type { Brush } from '../Brush';
import type { Recipe } from '../pigment/Pigment';
import { Texture } from '../pigment/Texture';

const SPREAD = 1.26;
const GRANULES = new Texture(3, [
  { across: 110, down: 100, weight: 0.8 },
  { across: 50, down: 56, weight: 1 },
]);
const CLOUDS = new Texture(4, [
  { across: 9, down: 10, weight: 1 },
  { across: 23, down: 21, weight: 0.45 },
  { across: 58, down: 61, weight: 0.2 },
]);

function recipe(size: number, scale: number, seed: number): Recipe {
  const width = size * scale;
  const wander = width * 0.1;
  const inset = width * 0.07;
  const creep = Math.min(1.6, size * 0.04) * scale;
  const rimWidth = Math.max(0.8, Math.min(4, 0.8 + size * 0.04) * scale);
  const granulation = 0.34 * clamp(scale * 1.5, 0, 1);
  const shift = (salt: number): number => latticeRandom(salt, 0, seed) * 0x10000;
  return {
    profile: (across) => {
      const inside = Math.min(1, (1 - Math.abs(across)) * 1.6);
      return inside * (2 - inside);
    },
    textures: [
      { texture: GRANULES, texel: 1 },
      { texture: CLOUDS, texel: 0.5 + size / 60, shift: shift(1) },
      { texture: CLOUDS, texel: 2 + size / 30, shift: shift(2) },
    ],
    shade({ start, end, depth, load, textures, alpha }) {
      const granules = textures[0];
      const shore = textures[1];
      const water = textures[2];
      for (let index = start; index < end; index++) {
        const deep = depth[index];
        if (deep <= 0) {
          alpha[index] = 0;
          continue;
        }
        const granule = granules[index];
        const wet = water[index];
        const fringe = inset + shore[index] * wander + granule * creep;
        const edge = deep - fringe;
        const body = (0.2 + load[index] * 0.36) * (1.18 - wet * 0.42);
        const bleed = wet > 0.5 ? (wet - 0.5) * 2 : 0;
        let tone = 0;
        if (edge < 1) {
          const out = deep / (fringe + 1);
          tone = body * bleed * out * out;
        }
        if (edge > 0) {
          const rim = rimWidth / (rimWidth + edge);
          const inner = body + rim * rim * (0.2 + load[index] * 0.5) * (1 - bleed * 0.85) * 1.1;
          tone = edge < 1 ? tone + (inner - tone) * edge : inner;
        }
        alpha[index] = 255 * tone * (1 + (granule - 0.5) * granulation * (0.4 + wet * 0.8));
      }
    },
  };
}

/** A translucent wash with a darker wet edge, a soft bleed and granulation. */
export const watercolor: Brush = {
  nib: ROUND_NIB,
  widthAt: widthBetween(0.62, 1.32),
  pigment: { spread: SPREAD, core: 0.7, loadAt: (pressure) => pressure, recipe },
};
