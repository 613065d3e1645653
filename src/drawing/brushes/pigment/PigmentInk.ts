import { Skia } from '@shopify/react-native-skia';
import type { BlendMode, SkCanvas, SkPaint } from '@shopify/react-native-skia';
import type { Box, RasterView } from '../../../types/geometry';
import type { Steps } from '../../../utils/steps';
import type { StrokeStyle } from '../brushes';
import { dabBounds, forEachCell } from '../dabs';
import type { Dab } from '../dabs';
import type { InkMedium } from '../InkMedium';
import { PATCH, Patch, tabulate } from './Patch';
import type { Profile } from './Patch';
import { PatchShader } from './PatchShader';
import type { ShadedPatch } from './PatchShader';
import type { Pigment } from './Pigment';
import { mayTouch, sweepBetween } from './sweeps';
import type { Sweep } from './sweeps';

const SWEEPS_PER_STEP = 100;
/** A live tip is shaded again on every move, so one wider than this is shaded in blocks. */
const WIDEST_EXACT_TIP = 140;
const STRIDES = [1, 2, 3, 4, 6, 8, 12];
const BLANK = new Patch();
// Shared by all strokes: it is never in use across a yield.
const scratch = new Patch();

interface Cell {
  x: number;
  y: number;
  sweeps: Sweep[];
}

interface Settled {
  patch: Patch;
  /** Made when first needed. */
  shaded?: ShadedPatch | null;
}

/**
 * A textured stroke, shaded in JavaScript only where it touches. Each pixel depends on nothing but
 * the dabs and its place on the paper, so live, finished and tiled strokes agree. SkSL is no
 * option: on CanvasKit's CPU surfaces it takes 750 ns a pixel.
 */
export class PigmentInk implements InkMedium {
  readonly grid: number;

  private readonly tipStride: number;
  private readonly blend: SkPaint = Skia.Paint();
  private readonly shader: PatchShader;
  private readonly profile: Profile;
  /** What the fixed dabs of a live stroke have pressed so far. */
  private readonly settled = new Map<number, Settled>();
  private pressed = 0;
  private tip = new Map<number, Cell>();

  constructor(
    stroke: StrokeStyle,
    private readonly pigment: Pigment,
    private readonly view: RasterView,
  ) {
    const recipe = pigment.recipe(stroke.size, view.scale, seedOf(stroke.id));
    this.shader = new PatchShader(recipe, stroke.color, view);
    this.profile = tabulate(recipe);
    const width = stroke.size * view.scale * pigment.spread;
    this.tipStride = STRIDES.find((stride) => width / stride <= WIDEST_EXACT_TIP) ?? 16;
    this.grid = this.tipStride > 1 ? PATCH : 1;
  }

  *paintWhole(canvas: SkCanvas, dabs: Dab[], blendMode: BlendMode): Steps {
    this.blend.setBlendMode(blendMode);
    const cells = new Map<number, Cell>();
    for (let start = 0; start < dabs.length; start += SWEEPS_PER_STEP) {
      this.sort(cells, dabs, start, Math.min(dabs.length, start + SWEEPS_PER_STEP), true);
      yield;
    }
    for (const cell of cells.values()) {
      this.paintOver(canvas, BLANK, cell, { ...this.view, x: 0, y: 0 }, 1);
      yield;
    }
  }

  update(fixed: Dab[], tip: Dab[]): void {
    const cells = new Map<number, Cell>();
    this.sort(cells, fixed, this.pressed, fixed.length, false);
    this.pressed = fixed.length;
    cells.forEach((cell, key) => {
      const { patch, shaded } = this.settled.get(key) ?? { patch: new Patch() };
      shaded?.image.dispose();
      this.settled.set(key, { patch });
      this.press(patch, cell);
    });
    const lead = fixed.slice(-2);
    this.tip = new Map();
    this.sort(this.tip, lead.concat(tip), lead.length, lead.length + tip.length, true);
  }

  paintLive(canvas: SkCanvas, box: Box): void {
    forEachCell(box, PATCH, (key, x, y) => {
      const settled = this.settled.get(key);
      const tip = this.tip.get(key);
      if (tip) {
        this.paintOver(canvas, settled?.patch ?? BLANK, tip, box, this.tipStride);
      } else if (settled) {
        settled.shaded ??= this.shader.shade(settled.patch, x, y, {
          x,
          y,
          width: PATCH,
          height: PATCH,
        });
        if (settled.shaded) this.draw(canvas, settled.shaded);
      }
    });
  }

  dispose(): void {
    this.blend.dispose();
    this.settled.forEach(({ shaded }) => shaded?.image.dispose());
    this.settled.clear();
  }

  /** Paints a cell's sweeps on top of what `base` holds, and leaves `base` as it is. */
  private paintOver(canvas: SkCanvas, base: Patch, cell: Cell, box: Box, stride: number): void {
    scratch.copy(base, stride);
    this.press(scratch, cell);
    const shaded = this.shader.shade(scratch, cell.x, cell.y, box);
    if (shaded) this.draw(canvas, shaded);
    shaded?.image.dispose();
  }

  private draw(canvas: SkCanvas, { image, x, y }: ShadedPatch): void {
    canvas.drawImage(image, x, y, this.blend);
  }

  /** Files the sweeps that end on dabs `start` to `end` under the cells that they may touch. */
  private sort(cells: Map<number, Cell>, dabs: Dab[], start: number, end: number, ends: boolean) {
    for (let index = start; index < end; index++) {
      // The first dab needs a sweep of its own only when it is a dot.
      if (index === 0 && !(ends && dabs.length === 1)) continue;
      const from = dabs[Math.max(0, index - 1)];
      const bounds = dabBounds([from, dabs[index]], this.view);
      if (!bounds) continue;
      const isLast = ends && index === dabs.length - 1;
      const sweep = sweepBetween(dabs[index - 2], from, dabs[index], isLast, this.pigment.loadAt);
      forEachCell(bounds, PATCH, (key, x, y) => {
        if (!mayTouch(sweep, x, y, PATCH)) return;
        const cell = cells.get(key);
        if (cell) cell.sweeps.push(sweep);
        else cells.set(key, { x, y, sweeps: [sweep] });
      });
    }
  }

  private press(patch: Patch, { x, y, sweeps }: Cell): void {
    for (const sweep of sweeps) patch.press(sweep, x, y, this.profile);
  }
}

function seedOf(id: string): number {
  let seed = 0;
  for (let index = 0; index < id.length; index++) {
    seed = (Math.imul(seed, 31) + id.charCodeAt(index)) | 0;
  }
  return seed;
}
