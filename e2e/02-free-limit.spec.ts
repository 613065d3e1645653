import { expect, press, startDrawing, test, withPro } from './helpers/app';

test('a free user with one project who taps New sees Upgrade, and gets no second', async ({
  page,
}) => {
  await startDrawing(page);
  await press(page, 'editor-back', 'gallery-new');
  await expect(page.getByTestId('upgrade-buy')).toBeVisible();
  await expect(page.getByTestId('new-project-create')).toHaveCount(0);

  // The release web build has no store, real or test.
  await expect(page.getByText('Test store')).toHaveCount(0);
  await press(page, 'upgrade-buy');
  await expect(page.getByTestId('upgrade-message')).toContainText('Pro is sold in the phone app');

  await press(page, 'upgrade-back');
  await page.reload();
  await expect(page.getByTestId('gallery-project')).toHaveCount(1);

  await withPro(page);
  await page.reload();
  await press(page, 'gallery-new', 'new-project-create', 'editor-back');
  await expect(page.getByTestId('gallery-project')).toHaveCount(2);
});
