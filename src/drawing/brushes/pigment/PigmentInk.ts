import type { SkCanvas } from '@shopify/react-native-skia';
import type { Box, RasterView } from '../../../types/geometry';
import type { Steps } from '../../../utils/steps';
import type { StrokeStyle } from '../brushes';
import { dabBounds, forEachCell } from '../dabs';
import type { Dab } from '../dabs';
import type { InkMedium } from '../InkMedium';
import { PATCH, Patch, PROFILE_STEPS, sweepBetween } from './Patch';
import type { Sweep } from './Patch';
import { PatchPainter } from './PatchPainter';
import type { Pigment } from './Pigment';

const SWEEPS_PER_STEP = 100;
const BLANK = new Patch();
// Shared by all strokes: it is never in use across a yield.
const scratch = new Patch();

interface Cell {
  x: number;
  y: number;
  sweeps: Sweep[];
}

/**
 * A textured stroke, shaded in JavaScript only where it touches. Each pixel depends on nothing but
 * the dabs and its place on the paper, so live, finished and tiled strokes agree.
 */
export class PigmentInk implements InkMedium {
  private readonly painter: PatchPainter;
  private readonly profile = new Float32Array(PROFILE_STEPS + 1);
  /** What the fixed dabs of a live stroke have pressed so far. */
  private readonly patches = new Map<number, Patch>();
  private pressed = 0;
  private tip = new Map<number, Cell>();

  constructor(
    stroke: StrokeStyle,
    private readonly pigment: Pigment,
    private readonly view: RasterView,
  ) {
    const recipe = pigment.recipe(stroke.size, view.scale, seedOf(stroke.id));
    this.painter = new PatchPainter(recipe, stroke.color, view);
    for (let step = 0; step <= PROFILE_STEPS; step++) {
      this.profile[step] = recipe.profile(((step + 0.5) / PROFILE_STEPS) * 2 - 1);
    }
  }

  *paintWhole(canvas: SkCanvas, dabs: Dab[]): Steps {
    const whole = { ...this.view, x: 0, y: 0 };
    const cells = new Map<number, Cell>();
    for (let start = 0; start < dabs.length; start += SWEEPS_PER_STEP) {
      this.sort(cells, dabs, start, Math.min(dabs.length, start + SWEEPS_PER_STEP), true);
      yield;
    }
    for (const cell of cells.values()) {
      scratch.copy(BLANK);
      this.press(scratch, cell);
      this.painter.paint(canvas, scratch, cell.x, cell.y, whole);
      yield;
    }
  }

  update(fixed: Dab[], tip: Dab[]): void {
    const cells = new Map<number, Cell>();
    this.sort(cells, fixed, this.pressed, fixed.length, false);
    this.pressed = fixed.length;
    cells.forEach((cell, key) => {
      const patch = this.patches.get(key) ?? new Patch();
      this.patches.set(key, patch);
      this.press(patch, cell);
    });
    const lead = fixed.slice(-2);
    this.tip = new Map();
    this.sort(this.tip, lead.concat(tip), lead.length, lead.length + tip.length, true);
  }

  paintLive(canvas: SkCanvas, box: Box): void {
    forEachCell(box, PATCH, (key, x, y) => {
      let patch = this.patches.get(key);
      const tip = this.tip.get(key);
      if (tip) {
        scratch.copy(patch ?? BLANK);
        patch = scratch;
        this.press(patch, tip);
      }
      if (patch) this.painter.paint(canvas, patch, x, y, box);
    });
  }

  dispose(): void {
    this.patches.clear();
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
        if (!mayTouch(sweep, x, y)) return;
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

function mayTouch({ from, to, dx, dy, length, behind, ahead }: Sweep, x: number, y: number) {
  const half = PATCH / 2;
  const margin = half * (Math.abs(dx) + Math.abs(dy)) + 1;
  const along = (x + half - from.x) * dx + (y + half - from.y) * dy;
  const across = (y + half - from.y) * dx - (x + half - from.x) * dy;
  return (
    along > -behind - margin &&
    along < length + ahead + margin &&
    Math.abs(across) < Math.max(from.radius, to.radius) + margin
  );
}

function seedOf(id: string): number {
  let seed = 0;
  for (let index = 0; index < id.length; index++) {
    seed = (Math.imul(seed, 31) + id.charCodeAt(index)) | 0;
  }
  return seed;
}
