import type { PackManifest } from '../../../contracts/packManifest';
import type { AppPage } from '../../browser/AppPage';
import type { Scenario } from '../Scenario';

const NEWER_PACK = { version: 29990101000000, sizeBytes: 4_200_000 };

/** Goes online on mobile data with `manifest` published, and shows the section. */
async function openLakeData(app: AppPage, manifest: Partial<PackManifest>): Promise<void> {
  await app.page.evaluate((changes) => {
    const { network, connectivity } = window.preview.standIns;
    const { packSource, downloader } = network.backend;
    Object.assign(packSource.manifest, changes);
    downloader.responseBytes = new Uint8Array(packSource.manifest.sizeBytes);
    downloader.isStalled = true;
    connectivity.setState({ isOnline: true });
  }, manifest);
  await app.openDrawerScreen('Settings');
  await app.page
    .getByRole('button', { name: app.t('packUpdate.update') })
    .evaluate((button) => button.scrollIntoView({ block: 'center' }));
}

async function startDownload(app: AppPage): Promise<void> {
  await openLakeData(app, NEWER_PACK);
  await app.pressButton(app.t('packUpdate.update'));
  await app.page.getByRole('button', { name: app.t('packUpdate.cancel') }).waitFor();
}

export const scenarios: Scenario[] = [
  { name: 'pack-update-current', prepareScreen: (app) => openLakeData(app, {}) },
  { name: 'pack-update-awaiting-wifi', prepareScreen: (app) => openLakeData(app, NEWER_PACK) },
  { name: 'pack-update-downloading', prepareScreen: startDownload },
  {
    name: 'pack-update-failed',
    async prepareScreen(app) {
      await startDownload(app);
      await app.page.evaluate(() =>
        window.preview.standIns.network.backend.downloader.interruptDownload(),
      );
    },
  },
  {
    name: 'pack-update-newer-format',
    prepareScreen: (app) => openLakeData(app, { ...NEWER_PACK, formatVersion: 99 }),
  },
];
