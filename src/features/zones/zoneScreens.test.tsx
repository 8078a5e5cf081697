import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ZONE_POSITIONS } from '../../../dev/simulation/zonePositions';
import { createTestDevice } from '../../../test/support/createTestDevice';
import { launchApp } from '../../../test/support/launchApp';
import { tapMapZoomedIn } from '../../../test/support/tapMapZoomedIn';

const {
  harderband,
  isleten,
  isletenBeach,
  lucerneBay,
  northOfShoreZone,
  offBrunnen,
  openWater,
  rigi,
} = ZONE_POSITIONS;

describe('the zone sheet', () => {
  test("answers for the user's activity without a fix", async () => {
    await launchApp({ settings: { activity: 'kitesurf' } });
    await tapMapZoomedIn(offBrunnen);
    expect(await screen.findByText('No kitesurfing here')).toBeOnTheScreen();
  });

  test('lists the strictest zone first, with its source and the approximate note', async () => {
    await launchApp();
    await tapMapZoomedIn(harderband);
    expect((await screen.findAllByText(/^Source: /))[0]).toHaveTextContent(/UR 50\.2115/);
    expect(screen.getAllByText('Exact outline unknown; follow the buoys')[0]).toBeOnTheScreen();
  });

  test('marks a zone that is out of season', async () => {
    await launchApp({ device: createTestDevice({ time: '2026-10-06T10:00:00Z' }) });
    await tapMapZoomedIn(isleten);
    expect(
      await screen.findByText('Not in force today. Applies from 15 Jun to 31 Aug'),
    ).toBeOnTheScreen();
  });

  test('says that open water has no restriction on record', async () => {
    await launchApp();
    await tapMapZoomedIn(openWater);
    expect(await screen.findByText('No restriction on record here')).toBeOnTheScreen();
  });

  test('tells a paddler what applies far from the shore', async () => {
    await launchApp({ settings: { activity: 'paddle' } });
    await tapMapZoomedIn(openWater);
    expect(await screen.findByText(/carry a buoyancy aid/)).toBeOnTheScreen();
  });

  test('gives no rules for land', async () => {
    await launchApp();
    await tapMapZoomedIn(rigi);
    expect(await screen.findByRole('heading', { name: 'On land' })).toBeOnTheScreen();
    expect(screen.queryByText('No restriction on record here')).not.toBeOnTheScreen();
  });
});

test('a press on the rules line lists every rule with its source', async () => {
  const { pressButton, simulateLeg } = await launchApp({ settings: { activity: 'wakeboard' } });
  await simulateLeg({ from: lucerneBay });
  await pressButton('Wakeboard · Rules here: No wakeboarding here');
  expect(screen.getByText('10 km/h limit')).toBeOnTheScreen();
  expect(screen.getByText('Riding ends at 21:00')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Source: /)).toHaveLength(3);
});

describe('on land', () => {
  const KITESURFER = { settings: { activity: 'kitesurf' } };

  test('the rules line shows the launch ban of the nearby water', async () => {
    const { simulateLeg } = await launchApp(KITESURFER);
    await simulateLeg({ from: isletenBeach });
    const name = 'Kitesurf · Rules at the shore: No launching or landing here';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('far from the water, the rules line shows no rule', async () => {
    const { simulateLeg } = await launchApp(KITESURFER);
    await simulateLeg({ from: rigi });
    expect(screen.getByText('Tap the lake to see its rules')).toBeOnTheScreen();
  });
});

describe('the layers sheet', () => {
  test('switches one layer', async () => {
    const { pressButton, runtime, user } = await launchApp();
    await pressButton('Layers');
    await user.press(screen.getByRole('switch', { name: 'Sport ban' }));
    const { layerVisibility } = runtime.settingsStore.getState().settings;
    expect(layerVisibility).toMatchObject({ sport_ban: false, lock: true });
  });

  test('offers "Engine off" for sail, and the map shows it', async () => {
    const { pressButton, user } = await launchApp();
    await pressButton('Layers');
    expect(screen.queryByRole('switch', { name: /Engine off/ })).not.toBeOnTheScreen();
    await user.press(screen.getByRole('radio', { name: 'Sail' }));
    await user.press(screen.getByRole('switch', { name: /Engine off/ }));
    expect(screen.getByRole('button', { name: /^Sail, engine off/ })).toBeOnTheScreen();
  });
});

test('the advance warning is announced once while its distance counts down', async () => {
  const { simulateLeg } = await launchApp();
  await screen.findByTestId('map');
  const leg = { speedKmh: 40, headingDeg: 180, durationS: 1 };
  const from = await simulateLeg({ ...leg, from: northOfShoreZone });
  await simulateLeg({ ...leg, from });
  expect(screen.getByText(/^In \d+0 m · Limit 10 km\/h$/)).toBeOnTheScreen();
  const messages = jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
  expect(messages.filter((message) => message.includes('ahead'))).toEqual([
    'Shore zone ahead. Limit 10 km/h',
  ]);
});
