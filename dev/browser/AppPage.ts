import '../preview/previewHandle';

import type { TFunction } from 'i18next';
import type { Browser, Page } from 'playwright-core';

import type { LatLon } from '../../contracts/common';
import type { DrawerRoutes, StackRoutes } from '../../src/app/routes';
import { createI18n, selectLanguage } from '../../src/i18n/createI18n';
import { formatAppPath, type LaunchOptions } from '../preview/launchOptions';
import type { Leg } from '../simulation/simulateLeg';
import { BrowserTab } from './BrowserTab';
import { type Device, DEVICES } from './devices';

/** 14:12 at the lake, on a summer day. */
const DEFAULT_TIME = '2026-07-06T12:12:00Z';
const ACTION_TIMEOUT_MS = 60_000;

export interface AppPageOptions extends LaunchOptions {
  device?: Device;
}

/** The app in a browser tab, with a paused clock. */
export class AppPage {
  readonly page: Page;
  /** Translates into the page's language, so that a script works in English and German. */
  readonly t: TFunction;
  /** Uncaught exceptions and `console.error` messages. */
  readonly errors: string[] = [];

  private constructor(page: Page, languageTag: string) {
    this.page = page;
    this.t = createI18n(selectLanguage([languageTag])).t;
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
    page.on('console', (message) => message.type() === 'error' && this.errors.push(message.text()));
  }

  static async openApp(browser: Browser, url: string, options: AppPageOptions = {}) {
    return AppPage.loadApp(await BrowserTab.openTab(browser), url, options);
  }

  /** Loads the app into `tab` as a fresh installation. */
  static async loadApp(tab: BrowserTab, url: string, options: AppPageOptions) {
    const { device = DEVICES.phone, languageTag = 'en-GB', ...rest } = options;
    await tab.resetTab(url, device);
    const appPage = new AppPage(tab.page, languageTag);
    const settings = { hasSeenIntroduction: true, ...rest.settings };
    await tab.page.goto(
      url + formatAppPath({ pausedAt: DEFAULT_TIME, languageTag, ...rest, settings }),
    );
    await appPage.waitUntilStarted();
    return appPage;
  }

  /** Restarts the app on the same stored data. */
  async relaunchApp(): Promise<void> {
    await this.page.reload();
    await this.waitUntilStarted();
  }

  async openDrawerScreen<Name extends keyof DrawerRoutes>(name: Name, params?: DrawerRoutes[Name]) {
    await this.navigateTo('Home', { screen: name, params });
  }

  async openStackScreen<Name extends keyof StackRoutes>(name: Name, params?: StackRoutes[Name]) {
    await this.navigateTo(name, params);
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).filter({ visible: true }).click();
  }

  /** Returns the page position at which the settled map shows a followed vessel. */
  async getMapCenter(): Promise<{ x: number; y: number }> {
    await this.waitUntilSettled();
    return this.page.getByTestId('map').evaluate((map: HTMLElement) => {
      const [x = 0, y = 0] = map.dataset.center!.split(',').map(Number);
      const { left, top } = map.getBoundingClientRect();
      return { x: left + x, y: top + y };
    });
  }

  async tapMapCenter(): Promise<void> {
    const { x, y } = await this.getMapCenter();
    await this.page.mouse.click(x, y);
  }

  simulateLeg(leg: Leg): Promise<LatLon> {
    return this.page.evaluate((pageLeg) => window.preview.simulateLeg(pageLeg), leg);
  }

  advanceTime(durationMs: number): Promise<void> {
    return this.page.evaluate((ms) => window.preview.standIns.clock.advanceTime(ms), durationMs);
  }

  /** Returns the accessibility and layout problems of the present screen. */
  auditScreen(): Promise<string[]> {
    return this.page.evaluate(() => window.auditScreen());
  }

  /** Waits for lazy screens, fonts, and every element that marks itself `data-busy`, as maps do. */
  async waitUntilSettled(): Promise<void> {
    await this.page.waitForLoadState('networkidle');
    const spinners = this.page.getByRole('progressbar', { name: this.t('common.loading') });
    await spinners.first().waitFor({ state: 'hidden' });
    await this.page.evaluate(() => document.fonts.ready);
    await this.page.waitForTimeout(400);
    await this.page.locator('[data-busy="true"]:visible').first().waitFor({ state: 'detached' });
  }

  private async waitUntilStarted(): Promise<void> {
    await this.page.waitForFunction(() => 'preview' in window);
  }

  private async navigateTo(name: string, params: object | undefined): Promise<void> {
    await this.page.waitForFunction(() => window.preview.app.navigationRef.isReady());
    await this.page.evaluate(
      (payload) => window.preview.app.navigationRef.dispatch({ type: 'NAVIGATE', payload }),
      { name, params, pop: true },
    );
  }
}
