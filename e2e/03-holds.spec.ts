import { drawFrames, expect, press, startDrawing, test } from './helpers/app';
import { expectPictureOfCaption, takeOverClock, watchFor } from './helpers/preview';

const TWO_SCREEN_FRAMES_MS = 33;

test('at 6 FPS, a frame shows for 167 ms and one held ×3 for 500 ms', async ({ page }) => {
  await page.clock.install();
  await drawFrames(page, await startDrawing(page), 2);
  await press(page, 'timeline-hold', 'hold-3');
  await expect(page.getByTestId('timeline-frame').nth(1)).toContainText('×3');
  await press(page, 'editor-preview');
  await page.getByTestId('preview-fps').click({ position: { x: 2, y: 22 } });
  await expect(page.getByTestId('preview-fps-value')).toHaveText('6 FPS');

  await takeOverClock(page);
  const shown = await watchFor(page, 1400);
  expect(new Set(shown.map(({ frame }) => frame))).toEqual(new Set([1, 2]));
  for (const { frame, stayed } of shown) {
    expect(Math.abs(stayed - (frame === 1 ? 167 : 500))).toBeLessThan(TWO_SCREEN_FRAMES_MS);
  }
  await expectPictureOfCaption(page, 2);
});
