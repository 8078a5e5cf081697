import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { readPack } from '../../content/pack/readPack';
import { AppPage, type AppPageOptions } from '../browser/AppPage';
import { BrowserTab } from '../browser/BrowserTab';
import { launchChromium } from '../browser/launchChromium';
import { servePreview } from '../browser/servePreview';
import type { Scenario } from './Scenario';
import { VARIANTS } from './variants';
import { writeContactSheet } from './writeContactSheet';

const { values: flags } = parseArgs({
  options: {
    output: { type: 'string', default: 'build/screenshots' },
    pack: { type: 'string', default: 'build/pack' },
    scenario: { type: 'string', default: '' },
    variant: { type: 'string', default: '' },
    tabs: { type: 'string', default: '1' },
    'pixel-ratio': { type: 'string', default: '1' },
  },
});

const variants = Object.entries(VARIANTS).filter(([name]) => name.match(flags.variant));

interface Preview {
  tab: BrowserTab;
  url: string;
}

async function loadScenarios(): Promise<Scenario[]> {
  const directory = join(__dirname, 'scenarios');
  const fileNames = await readdir(directory);
  const modules = await Promise.all(
    fileNames.map((name) => import(join(directory, name)) as Promise<{ scenarios: Scenario[] }>),
  );
  return modules.flatMap(({ scenarios }) => scenarios);
}

/** Writes the screenshot, and prints the scenario's errors and the screen's problems. */
async function captureVariant(
  { tab, url }: Preview,
  scenario: Scenario,
  variant: AppPageOptions,
  imagePath: string,
): Promise<void> {
  const app = await AppPage.loadApp(tab, url, {
    isMapDeferred: true,
    ...variant,
    ...scenario.options,
    settings: { ...variant.settings, ...scenario.options?.settings },
  });
  try {
    await scenario.prepareScreen?.(app);
    await app.waitUntilSettled();
    app.errors.push(...(await app.auditScreen()));
  } catch (error) {
    app.errors.push(String(error));
  }
  await app.page.screenshot({ path: imagePath });
  console.log([imagePath, ...app.errors].join('\n  '));
  if (app.errors.length > 0) {
    process.exitCode = 1;
  }
}

async function captureScenario(preview: Preview, scenario: Scenario): Promise<void> {
  const imagePaths = [];
  for (const [variantName, variant] of variants) {
    const imagePath = join(flags.output, `${scenario.name}.${variantName}.png`);
    await captureVariant(preview, scenario, variant, imagePath);
    imagePaths.push(imagePath);
  }
  await writeContactSheet(imagePaths, join(flags.output, 'sheets', `${scenario.name}.png`));
}

async function selectScenarios(): Promise<Scenario[]> {
  const { isSample } = readPack(flags.pack).content.lake;
  const matches = (await loadScenarios()).filter(({ name }) => name.match(flags.scenario));
  const skipped = matches.filter(({ needsOfficialPack }) => needsOfficialPack && isSample);
  skipped.forEach(({ name }) => console.log(`Skipped ${name}, which needs the official pack`));
  return matches.filter((scenario) => !skipped.includes(scenario));
}

async function captureScreenshots(): Promise<void> {
  const queue = await selectScenarios();
  if (queue.length === 0 || variants.length === 0) {
    throw new Error(
      `--scenario "${flags.scenario}" and --variant "${flags.variant}" select nothing`,
    );
  }
  // Playwright closes Chromium at exit, whereas the server would outlive a failed launch.
  const browser = await launchChromium();
  const outputDirectory = await mkdtemp(join(tmpdir(), 'preview-'));
  const server = await servePreview({ packDirectory: flags.pack, outputDirectory });

  async function drainQueue(): Promise<void> {
    const tab = await BrowserTab.openTab(browser, Number(flags['pixel-ratio']));
    for (let scenario = queue.shift(); scenario; scenario = queue.shift()) {
      await captureScenario({ tab, url: server.url }, scenario);
    }
  }

  try {
    await mkdir(join(flags.output, 'sheets'), { recursive: true });
    await Promise.all(Array.from({ length: Number(flags.tabs) }, drainQueue));
  } finally {
    await browser.close();
    server.stop();
    await rm(outputDirectory, { recursive: true });
  }
}

void captureScreenshots();
