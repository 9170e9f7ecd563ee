import { openPreview } from '../support/preview';
import { expect, test } from '../support/test';

test('adds a daily medication with two taps and the keyboard', async ({ page }) => {
  await openPreview(page, { scenario: 'two-doses' });
  await page.getByRole('button', { name: 'Add medication' }).click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await page.keyboard.type('Ramipril\n');
  await expect(page.getByRole('textbox', { name: 'Amount per dose' })).toBeFocused();
  await page.keyboard.type('2,5');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /^08:00, Ramipril, 2.5 mg/ })).toBeVisible();
});

test('scrolls to the first invalid field on Save', async ({ page }) => {
  await openPreview(page, { scenario: 'two-doses', fontScale: 2 });
  await page.getByRole('button', { name: 'Add medication' }).click();
  await page.getByRole('button', { name: /^Notes, / }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('textbox', { name: 'Name' })).not.toBeInViewport();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Enter the medication’s name.')).toBeInViewport();
});
