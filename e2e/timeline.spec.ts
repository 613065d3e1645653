import type { Page } from '@playwright/test';
import {
  drawFrames,
  expect,
  expectOnPaper,
  press,
  rowOfFrame,
  startDrawing,
  test,
} from './helpers/app';

async function middleOf(page: Page, label: string) {
  const { x, y, width, height } = (await page.getByLabel(label, { exact: true }).boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

test('a mouse drags a frame to a new place', async ({ page }) => {
  await drawFrames(page, await startDrawing(page), 3);
  const [from, to] = [await middleOf(page, 'Frame 1'), await middleOf(page, 'Frame 3')];
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 6 });
  await page.mouse.up();
  await expect(page.getByTestId('timeline-position')).toHaveText('3/3');
  await expectOnPaper(page, [
    [540, rowOfFrame(0), 'black'],
    [540, rowOfFrame(2), 'red'],
  ]);
});

test('a finger holds a frame at the edge, and the strip scrolls it far away', async ({ page }) => {
  const count = 45;
  await startDrawing(page);
  await page.getByTestId('timeline-add').click({ clickCount: count - 1 });
  await expect(page.getByTestId('timeline-position')).toHaveText(`${count}/${count}`);
  const last = page.getByLabel(`Frame ${count}`, { exact: true });
  await expect(last).toBeInViewport();

  const browser = await page.context().newCDPSession(page);
  const finger = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    ...touchPoints: { x: number; y: number }[]
  ) => browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  const { x, y } = await middleOf(page, `Frame ${count}`);
  await finger('touchStart', { x, y });
  const lifted = page.getByTestId('timeline-lifted');
  await expect(lifted).toHaveText(`${count}`);
  for (const along of [200, 100, 6]) await finger('touchMove', { x: along, y });
  await expect(lifted).toHaveText('1');
  await expect(page.getByLabel('Frame 2', { exact: true })).toBeInViewport();
  for (const along of [60, 120, 150]) await finger('touchMove', { x: along, y });
  await finger('touchEnd');
  await expect(page.getByTestId('timeline-position')).toHaveText(`3/${count}`);

  // Without the hold, a finger scrolls.
  await finger('touchStart', { x: 280, y });
  for (const along of [240, 160, 80, 79]) await finger('touchMove', { x: along, y });
  await expect(page.getByLabel('Frame 1', { exact: true })).not.toBeInViewport();
  await finger('touchEnd');
  await expect(page.getByTestId('timeline-position')).toHaveText(`3/${count}`);

  await page.setViewportSize({ width: 844, height: 390 });
  await press(page, 'timeline-previous');
  await finger('touchStart', await middleOf(page, 'Frame 2'));
  await expect(lifted).toHaveText('2');
  await finger('touchMove', await middleOf(page, 'Frame 4'));
  await finger('touchEnd');
  await expect(page.getByTestId('timeline-position')).toHaveText(`4/${count}`);
});
