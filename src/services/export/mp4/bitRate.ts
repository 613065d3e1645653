import type { Size } from '../../../types/geometry';

// Generous, since every frame is a new drawing and thin lines smear first.
const BITS_PER_PIXEL = 0.4;

export function bitRateFor({ width, height }: Size, fps: number): number {
  return Math.round(width * height * fps * BITS_PER_PIXEL);
}
