import { clamp } from '../../../utils/numbers';
import { ROUND_NIB, widthBetween } from '../Brush';
import type { Brush } from '../Brush';
import { CLOUDS, strokeShift, TOOTH, UNSHIFTED } from '../pigment/paper';
import type { Recipe } from '../pigment/Pigment';

function recipe(size: number, scale: number, seed: number): Recipe {
  // In view pixels. The shore lies `inset` to `inset + wander` inside the fringe.
  const inset = size * scale * 0.09;
  const wander = size * scale * 0.14;
  const creep = Math.min(1.5, size * 0.03) * scale;
  const rimWidth = Math.max(0.8, (1.2 + size * 0.075) * scale);
  const granulation = 0.26 * clamp(scale * 1.5, 0, 1);
  return {
    // Eases in, so that a hard pass blends into a light one that it crosses.
    falloff(distance) {
      const inside = Math.min(1, (1 - distance) * 3.2);
      return inside * (2 - inside);
    },
    textures: [
      { texture: TOOTH, texel: 0.7, shift: UNSHIFTED },
      { texture: CLOUDS, texel: 0.7 + size / 70, shift: strokeShift(seed, 0) },
      { texture: CLOUDS, texel: 1.6 + size / 36, shift: strokeShift(seed, 1) },
    ],
    shade({ start, end, depth, load, textures, alpha }) {
      const tooth = textures[0];
      const shore = textures[1];
      const water = textures[2];
      for (let index = start; index < end; index++) {
        const deep = depth[index];
        if (deep <= 0) {
          alpha[index] = 0;
          continue;
        }
        const valley = tooth[index];
        const wet = water[index];
        const ripple = shore[index];
        const pigment = load[index];
        const fringe = inset + ripple * wander + valley * creep;
        const edge = deep - fringe;
        // Water pushes pigment away, and where it is deepest the edge bleeds and has no rim.
        let body = pigment * (1.16 - wet * 0.42 - ripple * 0.16);
        // A bloom: a pale pool, ringed by the pigment that it pushed out.
        const pool = wet + ripple * 0.16 + valley * 0.02 - 0.93;
        if (pool > -0.1) body *= pool < 0 ? 1.14 + pool * 1.4 : 0.82 + 0.0064 / (pool + 0.02);
        const bleed = wet < 0.62 ? 0 : wet > 0.87 ? 1 : (wet - 0.62) * 4;
        let tone = 0;
        if (edge < 1) {
          const near = deep / (fringe + 1);
          tone = body * bleed * near * near;
        }
        if (edge > 0) {
          const rim = rimWidth / (rimWidth + edge);
          const inner = body + rim * rim * (0.2 + pigment * 0.7) * (1 - bleed * 0.9);
          tone = edge < 1 ? tone + (inner - tone) * edge : inner;
        }
        alpha[index] = 255 * tone * (1 + (valley - 0.5) * granulation * (0.25 + ripple));
      }
    },
  };
}

/** A translucent wash with a darker wet edge, a soft bleed and granulation. */
export const watercolor: Brush = {
  nib: ROUND_NIB,
  widthAt: widthBetween(0.62, 1.32),
  stains: true,
  pigment: { spread: 1.34, core: 0.7, loadAt: (pressure) => 0.22 + pressure * 0.42, recipe },
};
