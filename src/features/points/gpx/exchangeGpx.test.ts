import fc from 'fast-check';

import { createPoints } from '../../../../test/support/createPoints';
import { startTestRuntime } from '../../../../test/support/startTestRuntime';
import { normalizeName, normalizeNote, POINT_CATEGORIES } from '../userPoint';
import { exportPoints, importPoints } from './exchangeGpx';
import { formatGpx } from './formatGpx';
import { planImport } from './planImport';

const WAYPOINT = '<wpt lat="46.9" lon="8.6"><name>Flüelen</name><desc>One\ntwo</desc></wpt>';

function createGpx(content = WAYPOINT, encoding = 'UTF-8') {
  return `<?xml version="1.0" encoding="${encoding}"?>\n<gpx version="1.1">\n${content}\n</gpx>\n`;
}

async function importFile(runtime, file) {
  runtime.device.documentExchange.nextFile = new Uint8Array(Buffer.from(file));
  const result = await importPoints(runtime);
  return { result, points: runtime.pointStore.getState().points };
}

async function importIntoEmptyApp(file) {
  return importFile(await startTestRuntime(), file);
}

test.each([
  ['UTF-8', createGpx()],
  ['UTF-8 with a byte order mark', `\uFEFF${createGpx()}`],
  ['UTF-16', Buffer.from(`\uFEFF${createGpx(WAYPOINT, 'UTF-16')}`, 'utf16le')],
  ['declared ISO-8859-1', Buffer.from(createGpx(WAYPOINT, 'ISO-8859-1'), 'latin1')],
  ['CRLF line ends', createGpx().replaceAll('\n', '\r\n')],
  ['CR line ends', createGpx().replaceAll('\n', '\r')],
  ['a namespace prefix', createGpx().replace(/<(\/?)(\w)/g, '<$1g:$2')],
  ['CDATA', createGpx().replace('Flüelen', '<![CDATA[Flüelen]]>')],
])('a file in %s gives the same point', async (_form, file) => {
  const { points } = await importIntoEmptyApp(file);

  expect(points).toMatchObject([{ name: 'Flüelen', note: 'One\ntwo', lat: 46.9, lon: 8.6 }]);
});

test.each([
  ['encoding', Buffer.from(createGpx(), 'latin1')],
  ['malformed', createGpx().replace('</gpx>', '')],
  ['malformed', ''],
  ['malformed', 'name,lat,lon\nBay,46.9,8.6\n'],
  ['malformed', createGpx(`${WAYPOINT}<wpt lat="46.9" lon="8.6"><name>&secret;</name></wpt>`)],
  ['not_gpx', '<kml><Placemark/></kml>'],
  ['not_gpx', createGpx('<a>'.repeat(100))],
  ['invalid_position', createGpx(`${WAYPOINT}<wpt lat="46,9" lon="8,6"/>`)],
  ['invalid_position', createGpx(`${WAYPOINT}<wpt lat="" lon="8.6"/>`)],
  ['too_large', Buffer.alloc(20_000_001)],
])('a file is refused as %s and adds nothing (%#)', async (problem, file) => {
  const { result, points } = await importIntoEmptyApp(file);

  expect(result).toMatchObject({ status: 'import_failed', problem });
  expect(points).toEqual([]);
});

test('route and track points are not imported', async () => {
  const { points } = await importIntoEmptyApp(
    createGpx(`<rte>${WAYPOINT.replaceAll('wpt', 'rtept')}</rte>`),
  );

  expect(points).toEqual([]);
});

test('a name inside an extension is not the name of the point', async () => {
  const { points } = await importIntoEmptyApp(
    createGpx('<wpt lat="46.9" lon="8.6"><extensions><x:name>Other</x:name></extensions></wpt>'),
  );

  expect(points).toMatchObject([{ name: 'Waypoint' }]);
});

test('the symbol of a chart plotter sets the category', async () => {
  const { points } = await importIntoEmptyApp(
    createGpx('<wpt lat="46.9" lon="8.6"><sym>Anchor</sym></wpt>'),
  );

  expect(points).toMatchObject([{ category: 'anchorage' }]);
});

test('a time without a zone is UTC', async () => {
  const { points } = await importIntoEmptyApp(
    createGpx('<wpt lat="46.9" lon="8.6"><time>2024-07-02T10:00:00</time></wpt>'),
  );

  expect(points).toMatchObject([{ createdAt: '2024-07-02T10:00:00.000Z' }]);
});

test('shortening never splits a character', async () => {
  const { points } = await importIntoEmptyApp(
    createGpx().replace('Flüelen', `a${'🦆'.repeat(70)}`),
  );

  expect(points).toMatchObject([{ name: `a${'🦆'.repeat(59)}` }]);
});

test('importing a file twice adds its points once', async () => {
  const runtime = await startTestRuntime();
  await importFile(runtime, createGpx());

  const { result, points } = await importFile(runtime, createGpx());

  expect(result.plan.alreadyPresentCount).toBe(1);
  expect(points).toHaveLength(1);
});

test.each([
  [4_999, 'imported', 5_000],
  [5_000, 'import_failed', 1],
])('with one point stored, a file of %i ends as %s', async (count, status, expectedCount) => {
  const runtime = await startTestRuntime();
  await importFile(runtime, createGpx());

  const { result, points } = await importFile(runtime, formatGpx(createPoints(count)));

  expect(result.status).toBe(status);
  expect(points).toHaveLength(expectedCount);
});

test('a failed write adds nothing', async () => {
  const runtime = await startTestRuntime();
  runtime.device.databaseStorage.isDiskFull = true;

  const { result, points } = await importFile(runtime, createGpx());

  expect(result).toMatchObject({ problem: 'storage_failed' });
  expect(points).toEqual([]);
});

test('an export restores deleted points', async () => {
  const runtime = await startTestRuntime();
  await runtime.pointStore.addPoints(createPoints(3));
  const originalPoints = runtime.pointStore.getState().points;
  await exportPoints(runtime);
  await runtime.pointStore.deletePoints(originalPoints.map(({ id }) => id));

  const { points } = await importFile(
    runtime,
    runtime.device.documentExchange.savedDocuments[0].text,
  );

  expect(points).toEqual(originalPoints);
});

test('export then import returns every field of any point unchanged', async () => {
  const unit = fc.oneof(
    fc.constantFrom(...'<>&"\' \n\r\t]'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  const timestamp = fc.integer({ min: 0, max: 4e12 }).map((ms) => new Date(ms).toISOString());
  const points = fc.record({
    id: fc.uuid({ version: 4 }),
    name: fc.string({ unit, maxLength: 60 }).map(normalizeName).filter(Boolean),
    note: fc.string({ unit, maxLength: 200 }).map(normalizeNote),
    category: fc.constantFrom(...POINT_CATEGORIES),
    lat: fc.double({ min: 46.9, max: 47, noNaN: true }),
    lon: fc.double({ min: 8.3, max: 8.6, noNaN: true }),
    createdAt: timestamp,
    updatedAt: timestamp,
  });
  const context = { existingPoints: [], lakeArea: [8, 46, 9, 48], defaults: {} };

  await fc.assert(
    fc.asyncProperty(points, async (point) => {
      const plan = await planImport(new TextEncoder().encode(formatGpx([point])), context);
      expect(plan.newPoints).toEqual([point]);
    }),
    { seed: 1 },
  );
});
