import { openPreview } from '../support/preview';
import { expect, test } from '../support/test';

const LAYOUTS = [
  { name: 'regular text', fontScale: 1, width: 390 },
  { name: 'large text', fontScale: 2, width: 320 },
];

for (const { name, fontScale, width } of LAYOUTS) {
  test(`a double tap on "Mark all as taken" logs only that group with ${name}`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height: 844 });
    await openPreview(page, { scenario: 'due-together', now: '2027-06-10T08:05', fontScale });
    const markAllButton = page.getByRole('button', { name: /^Mark all as taken/ });
    const nextCheckButton = page.getByRole('button', { name: 'Mark Vitamin D at 08:30 as taken' });
    await nextCheckButton.scrollIntoViewIfNeeded();
    await markAllButton.scrollIntoViewIfNeeded();
    const expectedBounds = await nextCheckButton.boundingBox();

    await markAllButton.dblclick({ delay: 80 });

    await expect(page.getByText('3 doses logged as taken')).toBeVisible();
    await expect(page.getByRole('img', { name: '3 of 5 doses taken' })).toBeAttached();
    expect(await nextCheckButton.boundingBox()).toEqual(expectedBounds);
  });
}
