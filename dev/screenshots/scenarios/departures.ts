import { ZONE_POSITIONS } from '../../simulation/zonePositions';
import type { AppPage } from '../../browser/AppPage';
import type { FakeEndpoint } from '../../standIns/network/FakeEndpoint';
import type { Scenario } from '../Scenario';

const ONLINE = { isOnline: true };
const AFTER_TIMETABLE = { pausedAt: '2030-01-12T10:00:00Z' };

function openStation(app: AppPage, stationId = 'vitznau'): Promise<void> {
  return app.openStackScreen('StationDepartures', { stationId });
}

async function openWithBehaviour(app: AppPage, behaviour: FakeEndpoint['behaviour']) {
  await app.page.evaluate((value) => {
    window.preview.standIns.network.backend.departuresSource.behaviour = value;
  }, behaviour);
  await openStation(app);
}

async function openDestinations(app: AppPage): Promise<void> {
  await openStation(app);
  await app.pressButton(app.t('departures.destination.pick'));
}

export const scenarios: Scenario[] = [
  {
    name: 'departures-stations',
    async prepareScreen(app) {
      await app.simulateLeg({ from: ZONE_POSITIONS.lucerneBay });
      await app.openDrawerScreen('Stations');
    },
  },
  {
    name: 'departures-stations-no-match',
    async prepareScreen(app) {
      await app.openDrawerScreen('Stations');
      await app.page.getByRole('searchbox').fill('Zürich');
    },
  },
  { name: 'departures-offline', prepareScreen: openStation },
  {
    name: 'departures-live',
    options: ONLINE,
    prepareScreen: (app) => openStation(app, 'luzern-bahnhofquai'),
  },
  {
    name: 'departures-checking',
    options: ONLINE,
    prepareScreen: (app) => openWithBehaviour(app, 'hang'),
  },
  {
    name: 'departures-failed',
    options: ONLINE,
    prepareScreen: (app) => openWithBehaviour(app, 'fail'),
  },
  { name: 'departures-destinations', prepareScreen: openDestinations },
  {
    name: 'departures-to-destination',
    async prepareScreen(app) {
      await openDestinations(app);
      await app.pressButton(/^Brunnen/);
    },
  },
  {
    name: 'departures-no-boat-back',
    async prepareScreen(app) {
      await openDestinations(app);
      await app.pressButton(/^Brunnen/);
      await app.page
        .getByText(app.t('departures.lastBoat.noneAfterArrival'))
        .first()
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'departures-calls',
    async prepareScreen(app) {
      await openStation(app);
      await app.page
        .getByRole('button', { name: /^\d\d:\d\d/ })
        .nth(1)
        .click();
    },
  },
  {
    name: 'departures-evening',
    options: { pausedAt: '2026-07-06T21:40:00Z' },
    prepareScreen: openStation,
  },
  {
    name: 'departures-no-boats',
    options: { pausedAt: '2026-01-12T10:00:00Z' },
    prepareScreen: (app) => openStation(app, 'meggenhorn'),
  },
  {
    name: 'departures-expired',
    needsOfficialPack: true,
    options: AFTER_TIMETABLE,
    prepareScreen: openStation,
  },
  {
    name: 'departures-expired-loading',
    needsOfficialPack: true,
    options: { ...AFTER_TIMETABLE, ...ONLINE },
    prepareScreen: (app) => openWithBehaviour(app, 'hang'),
  },
  {
    name: 'departures-expired-failed',
    needsOfficialPack: true,
    options: { ...AFTER_TIMETABLE, ...ONLINE },
    prepareScreen: (app) => openWithBehaviour(app, 'fail'),
  },
  {
    name: 'departures-expired-stations',
    needsOfficialPack: true,
    options: { ...AFTER_TIMETABLE, ...ONLINE },
    async prepareScreen(app) {
      await app.simulateLeg({ from: ZONE_POSITIONS.lucerneBay });
      await app.openDrawerScreen('Stations');
    },
  },
  {
    name: 'departures-expired-update',
    needsOfficialPack: true,
    options: { ...AFTER_TIMETABLE, ...ONLINE },
    async prepareScreen(app) {
      await openStation(app);
      await app.pressButton(app.t('departures.missing.update'));
    },
  },
];
