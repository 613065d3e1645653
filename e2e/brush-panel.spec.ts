import { expect, expectOnPaper, press, reopen, startDrawing, test, type } from './helpers/app';
import { lineOf } from './helpers/hands';

test('the paper takes ink while the panel is open, in each way of choosing a colour', async ({
  page,
}) => {
  const hands = await startDrawing(page);
  const hex = page.getByTestId('brush-hex-input');
  const drawRow = (y: number) => hands.draw(lineOf([200, y], [880, y], 0.5, 2));
  await press(page, 'editor-brush-panel');
  await type(page, 'brush-size-input', '60');
  await type(page, 'brush-hex-input', ' #f00 ');
  await drawRow(100);
  await expectOnPaper(page, [
    [540, 120, 'red'],
    [540, 145, 'white'],
  ]);

  await type(page, 'brush-hex-input', 'reddish');
  await expect(page.getByTestId('brush-hex-input-error')).toBeInViewport();
  await page.getByTestId('brush-hue').click();
  await expect(hex).toHaveValue(/^#00F.F.$/);
  await page.getByTestId('brush-shade').click();
  await expect(hex).toHaveValue(/^#[34].[78].[78].$/);
  await press(page, 'brush-color-bright-7');
  await drawRow(300);
  await expectOnPaper(page, [[540, 300, 'blue']]);

  await press(page, 'brush-eyedropper');
  await hands.tap([540, 100]);
  await drawRow(500);
  await expectOnPaper(page, [[540, 500, 'red']]);

  await reopen(page);
  await press(page, 'editor-brush-panel', 'brush-color-recent-1');
  await expect(hex).toHaveValue('#1565E0');
});
