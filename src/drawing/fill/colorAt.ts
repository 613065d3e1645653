import type { Point } from '../../types/geometry';
import { boxOfPixel } from './boxes';
import type { FillScene } from './FillScene';
import { colorDistance } from './Picture';
import { readInkColors } from './readScene';
import { targetAt } from './targetAt';
import { fillShowingAt } from './visibleFill';

/**
 * The colour that was chosen for what lies at a tap, or null on bare paper. It is never a blend,
 * so that a marker or a soft edge gives the same colour on the next frame.
 */
export function colorAt(scene: FillScene, tap: Point): string | null {
  const target = targetAt(scene, tap);
  if (!target) return null;
  if (target === 'paper') return fillShowingAt(scene, tap, target)?.color ?? null;

  const [seen] = readInkColors(scene, boxOfPixel(tap)).pixels;
  const { strokes, fills, texts } = scene.art;
  const marks = [
    ...strokes.filter(({ kind }) => kind !== 'eraser'),
    ...texts,
    ...fills.filter((fill) => fill.target === 'ink'),
  ];
  const distanceTo = (color: string): number => colorDistance(seen, pixelOf(color));
  return marks
    .map(({ color }) => color)
    .reduce((nearest, color) => (distanceTo(color) < distanceTo(nearest) ? color : nearest));
}

function pixelOf(color: string): number {
  const rgb = parseInt(color.slice(1), 16);
  return 0xff000000 | ((rgb & 255) << 16) | (rgb & 0xff00) | (rgb >> 16);
}
