import type { Browser, CDPSession, Page } from 'playwright-core';

import type { Device } from './devices';

/** A tab with its own profile. Reusing it is several times faster than opening another. */
export class BrowserTab {
  readonly page: Page;
  private readonly devTools: CDPSession;

  private constructor(page: Page, devTools: CDPSession) {
    this.page = page;
    this.devTools = devTools;
  }

  static async openTab(browser: Browser, pixelRatio = 1): Promise<BrowserTab> {
    const page = await browser.newPage({ deviceScaleFactor: pixelRatio, reducedMotion: 'reduce' });
    return new BrowserTab(page, await page.context().newCDPSession(page));
  }

  /** Unloads the page, erases what `origin` has stored, and takes the shape of `device`. */
  async resetTab(origin: string, { width, height, insets }: Device): Promise<void> {
    this.page.removeAllListeners('pageerror').removeAllListeners('console');
    await this.page.goto('about:blank');
    await this.devTools.send('Storage.clearDataForOrigin', {
      origin,
      storageTypes: 'local_storage',
    });
    await this.page.setViewportSize({ width, height });
    await this.devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }
}
