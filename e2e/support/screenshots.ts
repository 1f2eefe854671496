import type { Page } from '@playwright/test';

const QUIET_PERIOD_MS = 200;
// A countdown or a skeleton never stops changing.
const MAX_WAIT_MS = 1500;

/** Reanimated animates through inline styles, which Playwright's `animations` option cannot finish. */
function waitForStableDocument(page: Page) {
  return page.evaluate(
    ([quietPeriodMs, maxWaitMs]) =>
      new Promise<void>(resolve => {
        let timeoutId = setTimeout(resolve, quietPeriodMs);
        const observer = new MutationObserver(() => {
          clearTimeout(timeoutId);
          timeoutId = setTimeout(resolve, quietPeriodMs);
        });
        observer.observe(document.body, {
          attributes: true,
          childList: true,
          subtree: true,
        });
        setTimeout(() => observer.disconnect(), maxWaitMs);
      }),
    [QUIET_PERIOD_MS, MAX_WAIT_MS],
  );
}

/** Runs in the page. A lazy image that is hidden or below the viewport never loads. */
function areVisibleAssetsLoaded() {
  const visibleImages = [...document.images].filter(
    image =>
      image.checkVisibility() &&
      image.getBoundingClientRect().top < window.innerHeight,
  );
  return (
    document.fonts.status === 'loaded' &&
    visibleImages.every(image => image.complete)
  );
}

export async function saveScreenshot(page: Page, path: string) {
  await page.waitForFunction(areVisibleAssetsLoaded);
  await waitForStableDocument(page);
  await page.screenshot({ path, animations: 'disabled' });
}
