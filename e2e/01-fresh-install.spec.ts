import { expect, test } from './helpers/app';

test('a fresh install shows an empty gallery, with no sign-in', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByTestId('gallery-start-drawing')).toContainText('Start drawing');
  await expect(page.getByText('Try a template')).toBeVisible();
  for (const testId of ['gallery-new', 'gallery-templates', 'gallery-settings']) {
    await expect(page.getByTestId(testId)).toBeVisible();
  }
  await expect(page.getByTestId('gallery-project')).toHaveCount(0);
  await expect(page.getByText(/sign.?(in|up)|log.?in|account/i)).toHaveCount(0);
  await expect(page.getByRole('textbox')).toHaveCount(0);
});
