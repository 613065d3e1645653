import { drawFrames, expect, press, reopen, startDrawing, test } from './helpers/app';
import { expectPictureOfCaption, takeOverClock, watchFor } from './helpers/preview';

test('ping-pong plays A, B, C, B, A, B, C, and is kept with the project', async ({ page }) => {
  await page.clock.install();
  await drawFrames(page, await startDrawing(page), 3);
  await press(page, 'editor-preview', 'preview-pingpong');

  await takeOverClock(page);
  const order = (await watchFor(page, 1100)).map(({ frame }) => 'ABC'[frame - 1]).join('');
  expect(order).toContain('ABCBABC');
  expect('ABCB'.repeat(5)).toContain(order);
  await expectPictureOfCaption(page, 3);

  await press(page, 'preview-back', 'editor-back');
  await expect(page.getByTestId('gallery-project')).toContainText('3 frames');
  await reopen(page);
  await press(page, 'editor-preview');
  await expect(page.getByTestId('preview-pingpong')).toBeChecked();
});
