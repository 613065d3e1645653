import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import type { SkCanvas } from '@shopify/react-native-skia';
import type { Box, RasterView } from '../../../types/geometry';
import { PATCH } from './Patch';
import type { Patch } from './Patch';
import type { PigmentRow, Recipe } from './Pigment';

// Shared by all strokes: nothing is kept in them between calls.
const pixels = new Int32Array(PATCH * PATCH);
const alpha = new Uint8ClampedArray(PATCH * PATCH);
const textureValues: Float32Array[] = [];

/** Shades patches by a stroke's recipe and draws them in its colour. */
export class PatchPainter {
  /** The colour at each alpha, as premultiplied RGBA. */
  private readonly tones = new Int32Array(256);
  private readonly textures: Float32Array[];

  constructor(
    private readonly recipe: Recipe,
    color: string,
    private readonly view: RasterView,
  ) {
    this.textures = recipe.textures.map(
      (_, index) => (textureValues[index] ??= new Float32Array(PATCH * PATCH)),
    );
    const [red, green, blue] = Skia.Color(color);
    for (let level = 0; level < 256; level++) {
      this.tones[level] =
        (red * level + 0.5) |
        ((green * level + 0.5) << 8) |
        ((blue * level + 0.5) << 16) |
        (level << 24);
    }
  }

  /** Draws the part inside `box` of a patch that lies at (left, top). */
  paint(canvas: SkCanvas, patch: Patch, left: number, top: number, box: Box): void {
    const area = touchedArea(patch, { ...box, x: box.x - left, y: box.y - top });
    if (!area) return;
    const { x, y, width, height } = area;
    const { tones, textures } = this;
    pixels.fill(0, 0, width * height);
    const { depth, load } = patch;
    const row: PigmentRow = { start: 0, end: 0, depth, load, textures, alpha };
    for (let line = y; line < y + height; line++) {
      const start = Math.max(x, patch.rowStart[line]);
      const end = Math.min(x + width, patch.rowEnd[line]);
      if (start >= end) continue;
      row.start = line * PATCH + start;
      row.end = line * PATCH + end;
      this.readTextures(row, left + start, top + line);
      this.recipe.shade(row);
      let pixel = (line - y) * width + start - x;
      for (let index = row.start; index < row.end; index++) pixels[pixel++] = tones[alpha[index]];
    }

    // On a phone, fromBytes ignores a subarray's bounds.
    const data = Skia.Data.fromBytes(new Uint8Array(pixels.buffer.slice(0, width * height * 4)));
    const info = { width, height, alphaType: AlphaType.Premul, colorType: ColorType.RGBA_8888 };
    const image = Skia.Image.MakeImage(info, data, width * 4);
    data.dispose();
    if (!image) throw new Error('No memory for a stroke');
    canvas.drawImage(image, left + x, top + y);
    image.dispose();
  }

  private readTextures({ start, end }: PigmentRow, x: number, y: number): void {
    const { view, recipe, textures } = this;
    for (let index = 0; index < textures.length; index++) {
      const { texture, texel, shift = 0 } = recipe.textures[index];
      const step = 1 / (view.scale * texel);
      const across = (view.x + x + 0.5) * step + shift;
      const down = (view.y + y + 0.5) * step + shift / 256;
      texture.readRow(textures[index], start, end, across, down, step);
    }
  }
}

function touchedArea({ rowStart, rowEnd }: Patch, within: Box): Box | null {
  let left = PATCH;
  let right = 0;
  let top = PATCH;
  let bottom = 0;
  const lastRow = Math.min(PATCH, within.y + within.height);
  for (let row = Math.max(0, within.y); row < lastRow; row++) {
    if (rowStart[row] >= rowEnd[row]) continue;
    if (rowStart[row] < left) left = rowStart[row];
    if (rowEnd[row] > right) right = rowEnd[row];
    if (row < top) top = row;
    bottom = row + 1;
  }
  const x = Math.max(left, within.x);
  const width = Math.min(right, within.x + within.width) - x;
  return width > 0 ? { x, y: top, width, height: bottom - top } : null;
}
