import { waitUntil } from '../../support/waitUntil';

/** A string, because tsx adds helper calls to functions, which the page cannot resolve. */
const XHR_TIMEOUT_SCRIPT = `
  window.expiredTimeoutsMs = [];
  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function (body) {
    const timeoutMs = this.timeout;
    if (timeoutMs > 0) {
      this.timeout = 0;
      const timer = setTimeout(() => {
        window.expiredTimeoutsMs.push(timeoutMs);
        this.timeout = 1;
      }, timeoutMs);
      this.addEventListener('loadend', () => clearTimeout(timer));
    }
    send.call(this, body);
  };
`;

/** Installs Playwright's clock, and makes request timeouts follow it, which by default they do not. */
export async function installPageClock(page) {
  await page.clock.install();
  await page.addInitScript(XHR_TIMEOUT_SCRIPT);
}

/** The `timeout` of each request that has timed out. */
export function listExpiredTimeoutsMs(page) {
  return page.evaluate(() => window.expiredTimeoutsMs);
}

export function fastForwardUntilVisible(locator, stepMs) {
  return waitUntil(
    async () => (await locator.isVisible()) || locator.page().clock.fastForward(stepMs),
    { timeoutMs: 60_000 },
  );
}
