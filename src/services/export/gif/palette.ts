import { quantize } from 'gifenc';
import type { Rgb } from 'gifenc';
import type { Size } from '../../../types/geometry';
import { hexChannels } from '../../../utils/hexChannels';
import { packedPixels } from '../changedBox';

const PALETTE_SIZE = 256;
// The rest is always left for edges, grain and washes.
const MAX_EXACT_COLORS = 224;
const MAX_FOUND_FLATS = 48;
const ROW_STRIDE = 4;
const FLAT_RUN = 8;
const MIN_FLAT_PIXELS = 64;
// gifenc's time grows with the square of the number of different colours that it is given.
const MAX_BLENDS = 4096;
const RAMP_STEPS = 16;

export interface PaletteSources {
  /** `#RRGGBB`. */
  paper: string;
  /** Every colour that the animation is drawn in. */
  inks: string[];
  /** A few of its pictures, as RGBA. */
  samples: Uint8Array[];
  size: Size;
}

export const packColor = ([red, green, blue]: Rgb): number => red | (green << 8) | (blue << 16);
const unpackColor = (color: number): Rgb => [0, 8, 16].map((shift) => (color >> shift) & 0xff);

/** gifenc averages close colours, so it picks only the blends; paper, inks and flats go in as is. */
export function buildPalette({ paper, inks, samples, size }: PaletteSources): Rgb[] {
  const paperRgb = hexChannels(paper);
  const inkRgbs = inks.map(hexChannels);
  const { flats, blends } = survey(samples, size);
  const wanted = new Set([...[paperRgb, ...inkRgbs].map(packColor), ...flats]);
  const exact = [...wanted].slice(0, MAX_EXACT_COLORS);

  // An ink that is in no sample still needs shades for its edges.
  const ramps = [paperRgb, ...inkRgbs].flatMap((ink) => ramp(paperRgb, ink));
  const mixed = Int32Array.from([...thinned(blends), ...thinned(ramps)]);
  const shades = quantize(new Uint8Array(mixed.buffer), PALETTE_SIZE - exact.length);
  return [...new Set([...exact, ...shades.map(packColor)])].map(unpackColor);
}

/** Flats are colours that cover an area, as a marker on paper does; the widest come first. */
function survey(samples: Uint8Array[], size: Size): { flats: number[]; blends: number[] } {
  const { width, height } = size;
  const flatPixels = new Map<number, number>();
  const blends: number[] = [];
  for (const pixels of samples.map(packedPixels)) {
    for (let row = 0; row < width * height; row += width * ROW_STRIDE) {
      for (let at = row, end = row + width; at < end;) {
        const start = at;
        const pixel = pixels[at];
        while (at < end && pixels[at] === pixel) at++;
        const color = pixel & 0xffffff;
        blends.push(color);
        if (at - start < FLAT_RUN) continue;
        flatPixels.set(color, (flatPixels.get(color) ?? 0) + at - start);
      }
    }
  }
  const flats = [...flatPixels]
    .filter(([, pixels]) => pixels >= MIN_FLAT_PIXELS)
    .sort((a, b) => b[1] - a[1])
    .slice(0, MAX_FOUND_FLATS)
    .map(([color]) => color);
  return { flats, blends };
}

function ramp(from: Rgb, to: Rgb): number[] {
  return Array.from({ length: RAMP_STEPS }, (_, step) =>
    packColor(from.map((start, i) => start + ((to[i] - start) * (step + 1)) / RAMP_STEPS)),
  );
}

function thinned(colors: number[]): number[] {
  const length = Math.min(colors.length, MAX_BLENDS);
  return Array.from({ length }, (_, i) => colors[Math.floor((i * colors.length) / length)]);
}
