import { decode } from '../src/__tests__/helpers/programs';
import {
  drawFrames,
  expect,
  expectOnPaper,
  press,
  rowOfFrame,
  startDrawing,
  test,
} from './helpers/app';
import { exportFile } from './helpers/exports';

test('5: skins are red before and green after, and a GIF has no tint', async ({ page }) => {
  await drawFrames(page, await startDrawing(page), 3);
  await page.getByTestId('timeline-frame').nth(1).click();
  const rows = (...names: string[]) =>
    names.map((name, frame): [number, number, string] => [540, rowOfFrame(frame), name]);
  await expectOnPaper(page, rows('red', 'black', 'green'));

  await press(page, 'editor-onion');
  await expectOnPaper(page, rows('white', 'black', 'white'));
  await press(page, 'editor-onion-panel', 'onion-previous-0', 'onion-panel-close');
  await expectOnPaper(page, rows('white', 'black', 'green'));
  await press(page, 'editor-onion-panel', 'onion-previous-1', 'onion-panel-close');

  const pictures = decode(await exportFile(page, 'gif'));
  expect(pictures).toHaveLength(3);
  for (const { rgba } of pictures) {
    expect(rgba.some((level, at) => at % 4 === 0 && level !== rgba[at + 1])).toBe(false);
  }
});
