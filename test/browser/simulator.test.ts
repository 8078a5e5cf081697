import { launchChromium } from '../../dev/browser/launchChromium';
import { createI18n } from '../../src/i18n/createI18n';

const { t } = createI18n('en');

let browser;
let page;
let app;

beforeAll(async () => {
  browser = await launchChromium();
});
beforeEach(async () => {
  page = await browser.newPage({ locale: 'en-GB' });
  page.setDefaultTimeout(90_000);
  await page.goto(process.env.PREVIEW_URL);
  app = page.frameLocator('iframe');
});
afterEach(() => page.close());
afterAll(() => browser.close());

test('the preview shows the speed warning without any interaction', async () => {
  await app.getByText(t('zones.alert.speeding')).first().waitFor();
  await page.getByLabel('Vibrations').getByText('1').waitFor();
  expect(await page.getByRole('switch', { name: 'Online' }).isChecked()).toBe(false);
});

test('the speed control sets the speed that the app shows', async () => {
  await page.getByRole('slider', { name: 'Speed' }).fill('18');
  expect(await app.getByText('9.7').first().textContent()).toContain('9.7');
});

test('the introduction opens on request', async () => {
  await page.getByRole('button', { name: 'Show introduction' }).click();
  const title = app.getByText(t('introduction.activity.title'));
  await title.waitFor();
  expect(await title.isVisible()).toBe(true);
});
