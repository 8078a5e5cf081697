import { act, fireEvent, screen } from '@testing-library/react-native';

import { createPoints } from '../../../test/support/createPoints';
import { doubleTapButton } from '../../../test/support/doubleTapButton';
import { launchApp } from '../../../test/support/launchApp';
import { formatGpx } from './gpx/formatGpx';

async function openPointList(points) {
  const app = await launchApp();
  await act(() => app.runtime.pointStore.addPoints(points));
  await app.openDrawerScreen('Points');
  await screen.findByRole('button', { name: 'Import or export' });
  return app;
}

test('the list is sorted newest first', async () => {
  await openPointList(createPoints(3));

  const names = screen.getAllByText(/^Point \d$/).map((row) => row.props.children);

  expect(names).toEqual(['Point 2', 'Point 1', 'Point 0']);
});

test('a tap on a point centres the map on it', async () => {
  const [point] = createPoints(1);
  const app = await openPointList([point]);

  await app.user.press(screen.getByText('Point 0'));

  expect(app.device.mapRecording.cameraMoves.at(-1).center).toEqual({
    lat: point.lat,
    lon: point.lon,
  });
});

test('a search without matches can be cleared', async () => {
  const app = await openPointList(createPoints(1));
  await fireEvent.changeText(screen.getByLabelText('Search my points'), 'zebra');
  expect(screen.queryByText('Point 0')).toBeNull();

  await app.pressButton('Clear search');

  expect(screen.getByText('Point 0')).toBeOnTheScreen();
});

test('an import reports what was added, present, outside and shortened', async () => {
  const [present, added, shortened, outside] = createPoints(4);
  const app = await openPointList([present]);
  app.device.documentExchange.nextFile = new TextEncoder().encode(
    formatGpx([present, added, { ...shortened, name: 'n'.repeat(61) }, { ...outside, lat: 48 }]),
  );

  await app.pressButton('Import or export');
  await app.pressButton('Import a GPX file');

  expect(await screen.findByText('2 points added')).toBeOnTheScreen();
  expect(screen.getByText(/already present/)).toHaveTextContent(
    '1 was already present. 1 outside the lake area was skipped. 1 had its name or note shortened.',
  );
});

test('a double tap on the import adds each waypoint once', async () => {
  const app = await openPointList([]);
  app.device.documentExchange.nextFile = new TextEncoder().encode(
    '<gpx><wpt lat="47" lon="8.4"/></gpx>',
  );
  await app.pressButton('Import or export');

  await doubleTapButton('Import a GPX file');

  await screen.findByText('1 point added');
  expect(app.runtime.pointStore.getState().points).toHaveLength(1);
});

test('a refused import names the cause', async () => {
  const app = await openPointList([]);
  app.device.documentExchange.nextFile = new TextEncoder().encode('<kml></kml>');

  await app.pressButton('Import or export');
  await app.pressButton('Import a GPX file');

  expect(await screen.findByText(/This is not a GPX file/)).toBeOnTheScreen();
});

test('an export passes every point to the save dialog', async () => {
  const app = await openPointList(createPoints(2));

  await app.pressButton('Import or export');
  await app.pressButton('Export 2 points');

  await screen.findByText('2 points exported');
  expect(app.device.documentExchange.savedDocuments[0].text.match(/<wpt /g)).toHaveLength(2);
});
