import { act, screen } from '@testing-library/react-native';

import { ZONE_POSITIONS } from '../../../dev/simulation/zonePositions';
import { createTestDevice } from '../../../test/support/createTestDevice';
import { launchApp } from '../../../test/support/launchApp';

const COVERED = { isDateInTimetable: true, isStationInTimetable: true };
const EXTRA_BOAT = {
  departureTime: '2026-07-06T14:35:00+02:00',
  line: '9',
  headsign: 'Sunset cruise',
  pier: '2',
  followingCalls: [],
};
const PACK_BOAT = /^16:07.*Flüelen/;

/** The device is online if `source` sets the state of the backend. */
async function openStation({ stationId = 'vitznau', source, device = createTestDevice() } = {}) {
  const { departuresSource } = device.network.backend;
  Object.assign(departuresSource, source);
  device.connectivity.setState({ isOnline: source !== undefined });
  const app = await launchApp({ device });
  await app.openStackScreen('StationDepartures', { stationId });
  await screen.findByRole('radio', { name: /Today/ });
  return { ...app, departuresSource };
}

function findBoat(name) {
  return screen.findByRole('button', { name });
}

function queryBoat(name) {
  return screen.queryByRole('button', { name });
}

describe('source', () => {
  const live = { fixedResponse: { ...COVERED, departures: [EXTRA_BOAT] } };

  test("online, the backend's departures replace the pack's", async () => {
    await openStation({ source: live });

    expect(await findBoat(/^14:35.*Sunset cruise.*Pier 2/)).toBeVisible();
    expect(queryBoat(PACK_BOAT)).toBeNull();
    expect(screen.queryByText(/may be outdated/)).toBeNull();
  });

  test('offline, the sample timetable is shown and marked without a request', async () => {
    const { departuresSource } = await openStation();

    expect(screen.getByText(/^Sample data · .*may be outdated$/)).toBeVisible();
    expect(departuresSource.requestCount).toBe(0);
  });

  test('a request times out after 8 s', async () => {
    const app = await openStation({ source: { behaviour: 'hang' } });
    await app.advanceTime(7_999);
    expect(screen.getByText(/Checking for changes/)).toBeVisible();

    await app.advanceTime(1);

    expect(await screen.findByText(/may be outdated/)).toBeVisible();
  });

  test('an empty answer for a covered date means no boats', async () => {
    await openStation({ source: { fixedResponse: { ...COVERED, departures: [] } } });

    expect(await screen.findByText('No boats on this day')).toBeVisible();
  });

  test('any other empty answer falls back to the pack', async () => {
    const fixedResponse = { ...COVERED, isDateInTimetable: false, departures: [] };
    await openStation({ source: { fixedResponse } });

    expect(await screen.findByText(/may be outdated/)).toBeVisible();
    expect(queryBoat(PACK_BOAT)).toBeVisible();
  });

  test('"Try again" repeats a failed request', async () => {
    const app = await openStation({ source: { ...live, behaviour: 'fail' } });
    await screen.findByText(/may be outdated/);
    app.departuresSource.behaviour = 'respond';

    await app.pressButton('Try again');

    expect(await findBoat(/Sunset cruise/)).toBeVisible();
  });

  test('a returning connection loads the departures', async () => {
    const { device, departuresSource } = await openStation();
    Object.assign(departuresSource, live);

    await act(async () => device.connectivity.setState({ isOnline: true }));

    expect(await findBoat(/Sunset cruise/)).toBeVisible();
  });

  test('saved departures are shown offline after a restart', async () => {
    const { device, terminateApp } = await openStation({ source: live });
    await findBoat(/Sunset cruise/);
    await terminateApp();

    await openStation({ device });

    expect(queryBoat(/Sunset cruise/)).toBeVisible();
    expect(screen.getByText('Timetable saved on 6 Jul – may be outdated')).toBeVisible();
  });
});

describe('board', () => {
  test('the next boat has a countdown', async () => {
    await openStation();

    expect(queryBoat(/^15:02.*in 50 min/)).toBeVisible();
  });

  test('a boat has departed once its minute is over', async () => {
    const app = await openStation({ device: createTestDevice({ time: '2026-07-06T13:02:30Z' }) });
    await app.advanceTime(15_000);
    expect(queryBoat(/^15:02.*now/)).toBeVisible();

    await app.advanceTime(15_000);

    expect(queryBoat(/^15:02.*Departed/)).toBeVisible();
  });

  test('"Earlier" reveals the boats of the morning', async () => {
    const app = await openStation();
    expect(queryBoat(/^08:07/)).toBeNull();

    await app.pressButton('Earlier');

    expect(queryBoat(/^08:07.*Departed/)).toBeVisible();
  });

  test('the days are today and the next seven', async () => {
    await openStation();

    expect(screen.getAllByRole('radio', { name: /Jul/ })).toHaveLength(8);
    expect(screen.getByRole('radio', { name: 'Mon, 13 Jul' })).toBeVisible();
  });

  test("the day changes at the lake's midnight", async () => {
    const app = await openStation({ device: createTestDevice({ time: '2026-07-06T21:59:45Z' }) });
    expect(screen.getByRole('radio', { name: 'Today, 6 Jul' })).toBeChecked();

    await app.advanceTime(15_000);

    expect(screen.getByRole('radio', { name: 'Today, 7 Jul' })).toBeChecked();
  });

  test('after the last boat, "Next day" shows the next morning', async () => {
    const app = await openStation({ device: createTestDevice({ time: '2026-07-06T21:30:00Z' }) });

    await app.pressButton('Next day');

    expect(queryBoat(/^08:07/)).not.toHaveTextContent(/Departed/);
  });

  test('a boat opens its calls', async () => {
    const app = await openStation();

    await app.pressButton(PACK_BOAT);

    expect(await screen.findByText('Sisikon')).toBeVisible();
  });

  test('a station outside the timetable does not read as "no boats"', async () => {
    await openStation({ stationId: 'seeburg' });

    expect(screen.getByText('No timetable for this station')).toBeVisible();
  });
});

describe('destination', () => {
  async function pickBrunnen() {
    const app = await openStation();
    await app.pressButton('Where to?');
    await app.pressButton(/^Brunnen/);
  }

  test('only the boats that call there remain, with their arrival time', async () => {
    await pickBrunnen();

    expect(queryBoat(/^16:07.*Arrives Brunnen 17:07 · 1 h/)).toBeVisible();
    expect(queryBoat(/^15:02/)).toBeNull();
  });

  test('the last boat back is shown', async () => {
    await pickBrunnen();

    expect(screen.getByText('Last direct boat back from Brunnen')).toBeVisible();
    expect(screen.getByText('20:02')).toBeVisible();
  });

  test('only a boat that arrives after the last boat back has a warning', async () => {
    await pickBrunnen();

    expect(queryBoat(/No direct boat back after you arrive/)).toHaveTextContent(
      /Arrives Brunnen 21:07/,
    );
  });
});

describe('stations', () => {
  async function openStations(device = createTestDevice()) {
    device.connectivity.setState({ isOnline: true });
    const app = await launchApp({ device });
    await app.simulateLeg({ from: ZONE_POSITIONS.isleten });
    await app.openDrawerScreen('Stations');
    const searchField = await screen.findByLabelText('Search stations');
    return { ...app, searchFor: (text) => app.user.paste(searchField, text) };
  }

  test('the nearest station is first', async () => {
    await openStations();

    expect(screen.getAllByRole('button', { name: /m · / })[0]).toHaveTextContent(/^Isleten/);
  });

  test('a search ignores umlauts, and the row has the next boat without a request', async () => {
    const { device, searchFor } = await openStations();

    await searchFor('fluelen');

    expect(queryBoat(/^Flüelen.*15:12.*in 1 h/)).toBeVisible();
    expect(device.network.backend.departuresSource.requestCount).toBe(0);
  });

  test("after the last boat, the row has tomorrow's first", async () => {
    const { searchFor } = await openStations(createTestDevice({ time: '2026-07-06T21:30:00Z' }));

    await searchFor('fluelen');

    expect(queryBoat(/^Flüelen.*07:12.*tomorrow/)).toBeVisible();
  });

  test('"Lucerne" finds the stations of Luzern', async () => {
    const { searchFor } = await openStations();

    await searchFor('Lucerne');

    expect(queryBoat(/^Luzern Bahnhofquai/)).toBeVisible();
  });

  test('a search without a match can be cleared', async () => {
    const app = await openStations();
    await app.searchFor('Zürich');

    await app.pressButton('Clear search');

    expect(queryBoat(/^Isleten/)).toBeVisible();
  });
});
