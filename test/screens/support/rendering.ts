import type { Page } from '@playwright/test';

/** Waits until the local queries have returned and the page has stopped changing. */
export function waitForRendering(page: Page) {
  return page.evaluate(async () => {
    const STABLE_FRAME_COUNT = 8;
    // A sensor reading changes the page without end.
    const MAX_FRAME_COUNT = 120;
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    for (let frame = 0; frame < MAX_FRAME_COUNT && stableFrameCount < STABLE_FRAME_COUNT; frame++) {
      if (window.mastlineDevice.getState().databaseMode === 'working') {
        // Statements run in order, so this one returns after those of the screen.
        await window.mastlineDatabase.hasCompletedSync();
      }
      await new Promise(requestAnimationFrame);
      stableFrameCount += 1;
    }
    observer.disconnect();
  });
}
