import type { PointDraft } from '../../../src/features/points/userPoint';
import type { AppPage } from '../../browser/AppPage';
import type { Scenario } from '../Scenario';

const DRAFTS: PointDraft[] = [
  { name: 'Floating logs', note: '', category: 'hazard', lat: 46.905, lon: 8.61 },
  {
    name: 'Meeting point with Anna',
    note: 'Saturday, 10:00',
    category: 'other',
    lat: 47.02,
    lon: 8.37,
  },
  {
    name: 'Swim bay',
    note: 'Warm in the evening. Bring the ladder, the rocks are slippery after rain.',
    category: 'favourite',
    lat: 47.0,
    lon: 8.468,
  },
  {
    name: 'Lunch stop',
    note: 'Out of the west wind',
    category: 'anchorage',
    lat: 47.0245,
    lon: 8.4065,
  },
];

async function openPointList(app: AppPage): Promise<void> {
  for (const draft of DRAFTS) {
    await app.page.evaluate((d) => window.preview.getRuntime().pointStore.createPoint(d), draft);
    await app.advanceTime(60_000);
  }
  await app.openDrawerScreen('Points');
}

async function openExistingPoint(app: AppPage): Promise<void> {
  await openPointList(app);
  await app.pressButton(app.t('points.list.edit', { name: 'Swim bay' }));
}

async function openNewPoint(app: AppPage, name = ''): Promise<void> {
  await app.openStackScreen('PointEditor', { position: { lat: 47.0, lon: 8.468 } });
  await app.page.getByLabel(app.t('points.editor.name')).fill(name);
}

async function importFile(app: AppPage, fileText: string): Promise<void> {
  await openPointList(app);
  await app.page.evaluate((text) => {
    window.preview.standIns.documentExchange.nextFile = new TextEncoder().encode(text);
  }, fileText);
  await app.pressButton(app.t('points.gpx.title'));
  await app.pressButton(app.t('points.gpx.import'));
}

export const scenarios: Scenario[] = [
  { name: 'points-empty', prepareScreen: (app) => app.openDrawerScreen('Points') },
  { name: 'points-list', prepareScreen: openPointList },
  {
    name: 'points-no-matches',
    async prepareScreen(app) {
      await openPointList(app);
      await app.page.getByRole('searchbox').fill('zebra');
    },
  },
  {
    name: 'points-imported',
    prepareScreen: (app) =>
      importFile(app, '<gpx><wpt lat="47" lon="8.4"/><wpt lat="1" lon="1"/></gpx>'),
  },
  { name: 'points-import-refused', prepareScreen: (app) => importFile(app, '<gpx><wpt') },
  { name: 'points-editor-new', prepareScreen: (app) => openNewPoint(app) },
  { name: 'points-editor-existing', prepareScreen: openExistingPoint },
  {
    name: 'points-editor-errors',
    async prepareScreen(app) {
      await openNewPoint(app);
      await app.page.getByLabel(app.t('points.editor.coordinates')).fill('47.37, 8.54');
      await app.pressButton(app.t('points.editor.save'));
    },
  },
  {
    name: 'points-editor-save-failed',
    async prepareScreen(app) {
      await openNewPoint(app, 'Swim bay');
      await app.page.evaluate(() => (window.preview.standIns.databaseStorage.isDiskFull = true));
      await app.pressButton(app.t('points.editor.save'));
    },
  },
  {
    name: 'points-editor-discard',
    async prepareScreen(app) {
      await openNewPoint(app, 'Swim bay');
      await app.pressButton(app.t('common.back'));
    },
  },
  {
    name: 'points-editor-delete',
    async prepareScreen(app) {
      await openExistingPoint(app);
      await app.pressButton(app.t('points.editor.delete'));
    },
  },
  {
    name: 'points-delete-all',
    async prepareScreen(app) {
      await openPointList(app);
      await app.openDrawerScreen('Settings');
      await app.pressButton(app.t('points.deleteAll.button', { count: DRAFTS.length }));
    },
  },
];
