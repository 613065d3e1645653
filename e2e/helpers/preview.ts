import type { Page } from '@playwright/test';
import { colorName, expect, pixelsOf, press, rowOfFrame } from './app';

/**
 * Stops the page's clock, which must have been installed, with the loop playing. From
 * here on time passes only when a flow says so, however busy the machine is.
 */
export async function takeOverClock(page: Page) {
  await press(page, 'preview-play');
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await press(page, 'preview-play');
}

/** Plays on, and gives each frame that came up whole in that time with how long it stayed. */
export async function watchFor(page: Page, milliseconds: number) {
  const changes = await page.getByTestId('preview-position').evaluateHandle((caption) => {
    const seen: { frame: number; at: number }[] = [];
    const note = () => seen.push({ frame: parseInt(caption.textContent!), at: performance.now() });
    new MutationObserver(note).observe(caption, { characterData: true, subtree: true });
    return seen;
  });
  // React shows a change in a task of its own, so it gets a turn after each frame of the screen.
  for (let played = 0; played < milliseconds; played += 16) await page.clock.runFor(16);
  const seen = await changes.jsonValue();
  return seen
    .slice(0, -1)
    .map(({ frame, at }, index) => ({ frame, stayed: seen[index + 1].at - at }));
}

/** The picture holds the line of the frame that the caption names, and no other's. */
export async function expectPictureOfCaption(page: Page, frameCount: number) {
  await press(page, 'preview-play');
  await page.clock.resume();
  const rows = Array.from({ length: frameCount }, (_, index) => rowOfFrame(index));
  await expect(async () => {
    const shown = parseInt(await page.getByTestId('preview-position').innerText()) - 1;
    const { width, at } = pixelsOf(await page.getByTestId('preview-paper').screenshot());
    expect(rows.map((row) => colorName(at(width / 2, (row * width) / 1080)))).toEqual(
      rows.map((_, index) => (index === shown ? 'black' : 'white')),
    );
  }).toPass({ timeout: 15_000 });
}
