// Not a flow: `npm run replay` runs this file to draw recordings through the real editor.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chooseBrush, expect, startDrawing, test } from './helpers/app';
import { lineOf, type Spot } from './helpers/hands';

const { files, brush, size }: { files: string[]; brush?: string; size?: string } = JSON.parse(
  process.env.REPLAY ?? '{ "files": [] }',
);

/** A simplified recording has only its corners, and a hand reports about this often. */
const STEP = 16;
const STEP_MS = 24;

function spotsOf(stroke: { x: number; y: number; pressure?: number; t?: number }[]): Spot[] {
  const spots = stroke.map(({ x, y, pressure, t }): Spot => [x, y, pressure, t]);
  if (stroke.some(({ t, pressure }) => (t ?? pressure) !== undefined)) return spots;
  const dense = spots.flatMap((to, index) => {
    if (index === 0) return [to];
    const from = spots[index - 1];
    const steps = Math.ceil(Math.hypot(to[0] - from[0], to[1] - from[1]) / STEP);
    return lineOf(from, to, 0.5, steps).slice(1);
  });
  return dense.map(([x, y], index) => [x, y, undefined, index * STEP_MS]);
}

for (const file of files) {
  const { name } = path.parse(file);
  test(name, async ({ page }) => {
    const { device, strokes } = JSON.parse(readFileSync(file, 'utf8'));
    if (!['pen', 'finger'].includes(device) || !Array.isArray(strokes)) {
      throw new Error(
        `${file} is no recording: it needs a "device" (pen or finger) and "strokes".`,
      );
    }
    const hands = await startDrawing(page);
    if (brush || size) await chooseBrush(page, { style: brush, size: Number(size ?? 0) });
    for (const stroke of strokes) if (stroke.length > 0) await hands.draw(spotsOf(stroke), device);
    await expect(page.getByTestId('editor-undo')).toBeEnabled();
    await page.screenshot({ path: path.join('replays', `${name}${brush ? `-${brush}` : ''}.png`) });
  });
}
