import { AppPage } from '../../dev/browser/AppPage';
import { launchChromium } from '../../dev/browser/launchChromium';

/** Returns a function that opens the app. A test fails if its page logs an error. */
export function setUpBrowser() {
  let browser;
  const openPages = [];

  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(async () => {
    const pages = openPages.splice(0);
    await Promise.all(pages.map(({ page }) => page.close()));
    expect(pages.flatMap(({ errors }) => errors)).toEqual([]);
  });
  afterAll(() => browser.close());

  return async function openApp(options = {}) {
    const app = await AppPage.openApp(browser, process.env.PREVIEW_URL, options);
    openPages.push(app);
    return app;
  };
}
