import type { Pigment } from './pigment/Pigment';

/** The shape that touches the paper. Its long side is the stroke's width. */
export interface Nib {
  /** Of the long side, in degrees anticlockwise from level. */
  angle: number;
  /** The short side as a share of the long one. */
  thickness: number;
  /** 2 is an ellipse; more gives it corners. */
  squareness: number;
}

export const ROUND_NIB: Nib = { angle: 0, thickness: 1, squareness: 2 };

export interface Brush {
  nib: Nib;
  /** The width as a multiple of the size. It is 1 at half pressure, and rises with it. */
  widthAt(pressure: number): number;
  /** The length of each pointed end, in paper pixels. */
  taperLength?(size: number): number;
  /** For flat colour that lets what is under it show. */
  opacity?: number;
  /** Tints earlier marks like dye: yellow over blue makes green, and black lines stay black. */
  stains?: boolean;
  /** For a textured brush, which is shaded pixel by pixel. Its nib is round. */
  pigment?: Pigment;
}

/** Runs from `lightest` at no pressure through 1 at half to `hardest` at full. */
export function widthBetween(lightest: number, hardest: number): Brush['widthAt'] {
  const curve = Math.log2((hardest - lightest) / (1 - lightest));
  return (pressure) => lightest + (hardest - lightest) * pressure ** curve;
}
