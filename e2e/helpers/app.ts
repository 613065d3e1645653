import { test as base, expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import UPNG from 'upng-js';
import { handsOn, lineOf } from './hands';

/** Every flow also fails on an uncaught error, or on a request to another origin. */
export const test = base.extend({
  page: async ({ page, baseURL }, runTest) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(String(error)));
    page.on('request', (request) => {
      const url = request.url().replace(/^blob:/, '');
      if (!url.startsWith(baseURL!) && !url.startsWith('data:')) faults.push(`asked for ${url}`);
    });
    await runTest(page);
    expect(faults).toEqual([]);
  },
});
export { expect };

export async function press(page: Page, ...testIds: string[]) {
  for (const testId of testIds) await page.getByTestId(testId).click();
}

export async function type(page: Page, testId: string, text: string) {
  await page.getByTestId(testId).fill(text);
  await page.getByTestId(testId).press('Enter');
}

/** As if Pro had been bought earlier. */
export async function withPro(page: Page) {
  const date = '2026-01-01T00:00:00.000Z';
  const entitlement = { isPro: true, productId: 'pro', purchasedAt: date, lastVerifiedAt: date };
  await page.addInitScript(
    (json) => localStorage.setItem('entitlement', json),
    JSON.stringify(entitlement),
  );
}

export async function startDrawing(page: Page, { aspect = 'square', transparent = false } = {}) {
  await page.goto('/');
  await press(page, 'gallery-start-drawing', `new-project-${aspect}`);
  if (transparent) await press(page, 'new-project-transparent');
  await press(page, 'new-project-create');
  await page.getByTestId('editor-paper').waitFor();
  return handsOn(page, aspect === 'landscape' ? 1920 : 1080);
}

export async function reopen(page: Page) {
  await page.reload();
  await press(page, 'gallery-project');
  await page.getByTestId('editor-paper').waitFor();
}

export async function chooseBrush(page: Page, { style = '', size = 0, color = '' }) {
  await press(page, 'editor-brush-panel');
  if (style) await press(page, `brush-style-${style}`);
  if (size) await type(page, 'brush-size-input', String(size));
  if (color) await type(page, 'brush-hex-input', color);
  await press(page, 'brush-panel-close');
}

export const rowOfFrame = (index: number) => 200 + index * 70;

/** Frames that each hold one line, on a row of their own. */
export async function drawFrames(
  page: Page,
  hands: Awaited<ReturnType<typeof handsOn>>,
  count: number,
) {
  for (let index = 0; index < count; index++) {
    if (index > 0) await press(page, 'timeline-add');
    await expect(page.getByTestId('timeline-position')).toHaveText(`${index + 1}/${index + 1}`);
    await hands.draw(lineOf([200, rowOfFrame(index)], [880, rowOfFrame(index)], 0.9, 2));
  }
}

export function pixelsOf(png: Buffer) {
  const image = UPNG.decode(new Uint8Array(png).buffer);
  const rgba = new Uint8Array(UPNG.toRGBA8(image)[0]);
  const at = (x: number, y: number) => {
    const start = (Math.floor(y) * image.width + Math.floor(x)) * 4;
    return [...rgba.subarray(start, start + 4)];
  };
  return { width: image.width, height: image.height, rgba, at };
}

export function colorName([red, green, blue]: number[]) {
  if (red > green + 40 && red > blue + 40) return 'red';
  if (green > red + 40 && green > blue + 20) return 'green';
  if (blue > red + 40 && blue > green + 40) return 'blue';
  return red > 235 ? 'white' : red < 70 ? 'black' : 'grey';
}

/** What the screen shows at these paper positions. */
async function colorsOnPaper(page: Page, spots: number[][], paperWidth = 1080) {
  const box = (await page.getByTestId('editor-paper').boundingBox())!;
  const screen = pixelsOf(await page.screenshot());
  const [scale, density] = [box.width / paperWidth, screen.width / page.viewportSize()!.width];
  return spots.map(([x, y]) =>
    colorName(screen.at((box.x + x * scale) * density, (box.y + y * scale) * density)),
  );
}

export async function expectOnPaper(
  page: Page,
  expected: [number, number, string][],
  paperWidth = 1080,
) {
  await expect
    .poll(() =>
      colorsOnPaper(
        page,
        expected.map(([x, y]) => [x, y]),
        paperWidth,
      ),
    )
    .toEqual(expected.map(([, , name]) => name));
}
