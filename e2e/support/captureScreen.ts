import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { waitUntilStable } from './preview';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const MAX_PAGE_COUNT = 6;

/** Runs in the browser. Returns the tallest vertical scroll view that nothing covers. */
function findScrollView() {
  const isScrollable = (element: Element) =>
    element.scrollHeight > element.clientHeight + 8 &&
    ['auto', 'scroll'].includes(getComputedStyle(element).overflowY);

  function isUncovered(element: Element) {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  }

  return [...document.querySelectorAll('div')]
    .filter(element => isScrollable(element) && isUncovered(element))
    .sort((left, right) => right.clientHeight - left.clientHeight)[0];
}

/** Runs in the browser. Returns false at the end of the content. */
function scrollOnePage(scrollView: HTMLElement | undefined) {
  if (!scrollView) {
    return false;
  }
  const previousTop = scrollView.scrollTop;
  scrollView.scrollTop += scrollView.clientHeight * 0.75;
  return scrollView.scrollTop > previousTop + 8;
}

async function deletePreviousPages(directory: string, name: string) {
  await mkdir(directory, { recursive: true });
  const fileNames = (await readdir(directory)).filter(fileName => fileName.startsWith(`${name}.`));
  await Promise.all(fileNames.map(fileName => rm(path.join(directory, fileName))));
}

/** Writes `<variant>/<name>.png`, then `<name>.2.png` and so on while the screen scrolls further. */
export async function captureScreen(page: Page, variant: string, name: string) {
  const directory = path.join(OUTPUT_DIRECTORY, variant);
  await deletePreviousPages(directory, name);
  await page.screenshot({ path: path.join(directory, `${name}.png`) });

  const scrollView = await page.evaluateHandle(findScrollView);
  const initialTop = await scrollView.evaluate(element => element?.scrollTop ?? 0);
  for (let pageNumber = 2; pageNumber <= MAX_PAGE_COUNT; pageNumber += 1) {
    if (!(await scrollView.evaluate(scrollOnePage))) {
      break;
    }
    await waitUntilStable(page);
    await page.screenshot({ path: path.join(directory, `${name}.${pageNumber}.png`) });
  }
  await scrollView.evaluate(
    (element, scrollTop) => element && Object.assign(element, { scrollTop }),
    initialTop,
  );
}
