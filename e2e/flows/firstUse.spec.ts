import { openPreview, pickDateTime, reloadPreview, waitUntilIdle } from '../support/preview';
import { expect, test } from '../support/test';
import { DESKTOP_VIEWPORT } from '../support/viewports';

test('a new user adds a medication, is reminded, and the logged dose survives a reload', async ({
  page,
}) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openPreview(page);
  const phone = page.frameLocator('iframe');
  const pressButton = (name: string) => phone.getByRole('button', { name, exact: true }).click();

  await pressButton('I understand, continue');
  await pressButton('Allow notifications');
  await pressButton('Add medication');
  await phone.getByRole('textbox', { name: 'Name' }).fill('Metformin');
  await phone.getByRole('textbox', { name: 'Amount per dose' }).fill('500');
  await pressButton('Add a time');
  await pickDateTime(phone, '20:00');
  await pressButton('Save');
  await expect(page.getByRole('list', { name: 'Pending notifications' })).toContainText('20:00');

  await page.getByRole('button', { name: '+1 hour' }).click();
  const delivered = page.getByRole('list', { name: 'Delivered notifications' });
  await expect(delivered).toContainText('Metformin, 500 mg');

  await pressButton('Mark Metformin at 08:00 as taken');
  await waitUntilIdle(page);
  await reloadPreview(page);

  await expect(phone.getByRole('button', { name: /^08:00, Metformin.*Taken 08:00/ })).toBeVisible();
});
