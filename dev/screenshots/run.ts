import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { AppPage, type AppPageOptions } from '../browser/AppPage';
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
    'pixel-ratio': { type: 'string', default: '1' },
  },
});

async function loadScenarios(): Promise<Scenario[]> {
  const directory = join(__dirname, 'scenarios');
  const fileNames = await readdir(directory);
  const modules = await Promise.all(
    fileNames.map((name) => import(join(directory, name)) as Promise<{ scenarios: Scenario[] }>),
  );
  return modules.flatMap(({ scenarios }) => scenarios);
}

/** Returns the errors that occurred while the scenario ran. */
async function captureScenario(
  { browser, url }: { browser: Browser; url: string },
  scenario: Scenario,
  variant: AppPageOptions,
  imagePath: string,
): Promise<string[]> {
  const app = await AppPage.openApp(browser, url, {
    pixelRatio: Number(flags['pixel-ratio']),
    ...variant,
    ...scenario.options,
    settings: { ...variant.settings, ...scenario.options?.settings },
  });
  try {
    await scenario.prepareScreen?.(app);
    await app.waitUntilSettled();
  } catch (error) {
    app.errors.push(String(error));
  }
  await app.page.screenshot({ path: imagePath });
  await app.page.close();
  return app.errors;
}

async function captureScreenshots(): Promise<void> {
  const scenarios = (await loadScenarios()).filter(({ name }) => name.match(flags.scenario));
  const variants = Object.entries(VARIANTS).filter(([name]) => name.match(flags.variant));
  const outputDirectory = await mkdtemp(join(tmpdir(), 'preview-'));
  const server = await servePreview({ packDirectory: flags.pack, outputDirectory });
  const browser = await launchChromium();
  try {
    await mkdir(join(flags.output, 'sheets'), { recursive: true });
    for (const scenario of scenarios) {
      const imagePaths = [];
      for (const [variantName, variant] of variants) {
        const imagePath = join(flags.output, `${scenario.name}.${variantName}.png`);
        const errors = await captureScenario({ browser, ...server }, scenario, variant, imagePath);
        imagePaths.push(imagePath);
        console.log(imagePath);
        for (const error of errors) {
          console.error(`  ${error}`);
          process.exitCode = 1;
        }
      }
      await writeContactSheet(imagePaths, join(flags.output, 'sheets', `${scenario.name}.png`));
    }
  } finally {
    await browser.close();
    server.stop();
    await rm(outputDirectory, { recursive: true });
  }
}

void captureScreenshots();
