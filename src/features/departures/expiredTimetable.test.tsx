import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../test/support/createTestDevice';
import { launchApp } from '../../../test/support/launchApp';
import { bundlePack, createPack, publishPack } from '../../../test/support/packPublishing';
import { readTestPack } from '../../../test/support/readTestPack';
import { suspendListBatching } from '../../../test/support/suspendListBatching';

beforeAll(suspendListBatching);

const VALIDITY = /covers 1 Jul 2026 to 5 Jul 2026/;
const BOAT_TO_WEGGIS = {
  departureTime: '2026-07-06T14:35:00+02:00',
  line: '9',
  headsign: 'Weggis',
  pier: null,
  followingCalls: [
    { stationKey: '8508463', stationName: 'Weggis', arrivalTime: '2026-07-06T14:50:00+02:00' },
  ],
};

/** Launches on 6 July, one day after the pack's timetable. It is online if `source` is given. */
async function launchWithExpiredPack(source) {
  const device = createTestDevice();
  const timetable = {
    ...readTestPack().timetable,
    firstDate: '2026-07-01',
    lastDate: '2026-07-05',
  };
  bundlePack(device, createPack(3, { files: { 'timetable.json': JSON.stringify(timetable) } }));
  Object.assign(device.network.backend.departuresSource, source);
  device.connectivity.setState({ isOnline: source !== undefined });
  return launchApp({ device });
}

async function openStation(source) {
  const app = await launchWithExpiredPack(source);
  await app.openStackScreen('StationDepartures', { stationId: 'vitznau' });
  await screen.findByRole('radio', { name: /Today/ });
  return app;
}

test('the stations list names the validity once', async () => {
  const app = await launchWithExpiredPack();

  await app.openDrawerScreen('Stations');

  expect(await screen.findAllByText(VALIDITY)).toHaveLength(1);
  expect(screen.queryByText(/boats today/)).toBeNull();
});

test('"Update lake data" brings the next boats back to the list', async () => {
  const app = await launchWithExpiredPack({});
  publishPack(app.device, createPack(4));
  await app.openDrawerScreen('Stations');

  await app.pressButton('Update lake data');

  expect(await screen.findByRole('button', { name: /^Beckenried.*\d\d:\d\d/ })).toBeVisible();
  expect(screen.queryByText(VALIDITY)).toBeNull();
});

test('a station names the validity, and no timetable that "may be outdated"', async () => {
  await openStation();

  expect(screen.getByText(VALIDITY)).toBeVisible();
  expect(screen.queryByText(/may be outdated/)).toBeNull();
});

test('a station does not report a missing timetable while the request runs', async () => {
  await openStation({ behaviour: 'hang' });

  expect(screen.getByText(/Checking for changes/)).toBeVisible();
  expect(screen.queryByText('No timetable for this day')).toBeNull();
});

test('a failed request can be repeated', async () => {
  await openStation({ behaviour: 'fail' });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
});

test('an unknown return timetable does not read as "no boat back"', async () => {
  const app = await openStation({
    fixedResponse: {
      departures: [BOAT_TO_WEGGIS],
      isDateInTimetable: true,
      isStationInTimetable: true,
    },
  });
  await app.pressButton('Where to?');
  app.device.network.backend.departuresSource.behaviour = 'fail';

  await app.pressButton(/^Weggis/);

  expect(await screen.findByText('Check the time at the pier')).toBeVisible();
  expect(screen.queryByText(/No direct boat back/)).toBeNull();
});
