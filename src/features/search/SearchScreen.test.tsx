import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchApp } from '../../../test/support/launchApp';
import { readTestPack } from '../../../test/support/readTestPack';
import { suspendListBatching } from '../../../test/support/suspendListBatching';
import { isInBounds } from '../../geo/bounds';

beforeAll(suspendListBatching);

const content = readTestPack();
const [port] = content.ports;
const closedArea = content.zones.find(({ type }) => type === 'lock');

async function searchFor(query, position, settings) {
  const app = await launchApp({ settings });
  if (position !== undefined) {
    await app.simulateLeg({ from: position });
  }
  await app.pressButton('Search');
  await fireEvent.changeText(await screen.findByRole('searchbox'), query);
  return app;
}

test('before typing, the nearest place comes first', async () => {
  await searchFor('', port);
  expect(screen.getAllByRole('button', { name: /^Go to / })[0]).toHaveAccessibleName(
    `Go to ${port.name}`,
  );
});

test('a filter lists one kind', async () => {
  const { user } = await searchFor('weggis');
  await screen.findByText('Town');
  await user.press(screen.getByRole('radio', { name: 'Boat stations' }));
  expect(screen.queryByText('Town')).toBeNull();
  expect(screen.getAllByText('Boat station')).not.toHaveLength(0);
});

test('a town is shown on the map', async () => {
  const { device, pressButton } = await searchFor('flueelen');
  await pressButton(/^Flüelen\s*Town/);
  const { lat, lon } = content.lake.towns.find(({ name }) => name === 'Flüelen');
  expect(device.mapRecording.region.center).toEqual({ lat, lon });
});

test('a zone is shown whole on the map', async () => {
  const { device, user } = await searchFor(closedArea.name.en);
  await user.press(await screen.findByText(closedArea.name.en));
  const { bounds } = device.mapRecording.cameraMoves.at(-1);
  const coordinates = closedArea.polygon.coordinates.flat(2);
  expect(coordinates.filter(([lon, lat]) => !isInBounds({ lat, lon }, bounds))).toEqual([]);
});

test('showing a zone enables its layer', async () => {
  const { runtime, user } = await searchFor(closedArea.name.en);
  const getLayerVisibility = () => runtime.settingsStore.getState().settings.layerVisibility;
  const layerVisibility = { ...getLayerVisibility(), lock: false };
  const result = await screen.findByText(closedArea.name.en);
  await act(() => runtime.settingsStore.updateSettings({ layerVisibility }));
  await user.press(result);
  expect(getLayerVisibility().lock).toBe(true);
});

describe('a wakeboard ban', () => {
  const ban = content.zones.find(({ id }) => id === 'wakeboard-shore-band');
  const getSearchedBanId = () => screen.getByTestId('map').props.appearance.searchedBan?.id;

  async function showBan(activity) {
    const app = await searchFor(ban.name.en, undefined, { activity });
    await app.user.press(await screen.findByText(ban.name.en));
    return app;
  }

  test('is hatched for a motor boater who searched for it', async () => {
    await showBan('motor');
    expect(getSearchedBanId()).toBe(ban.id);
  });

  test('is not hatched twice for a wakeboarder', async () => {
    await showBan('wakeboard');
    expect(getSearchedBanId()).toBeUndefined();
  });

  test('is hidden again with the button of its card', async () => {
    const { pressButton } = await showBan('motor');
    await pressButton('Hide this ban');
    expect(getSearchedBanId()).toBeUndefined();
  });
});

test('an article opens', async () => {
  const title = content.articles[0].title.en;
  const { user } = await searchFor(title);
  await user.press(await screen.findByText(title));
  expect(await screen.findByRole('heading', { name: title })).toBeVisible();
});

test('"Go to" on a result returns to the map with guidance', async () => {
  const { pressButton } = await searchFor(port.name);
  await pressButton(`Go to ${port.name}`);
  expect(await screen.findByRole('button', { name: 'End guidance' })).toBeVisible();
  expect(screen.queryByRole('searchbox')).toBeNull();
});

test('without a match, "Clear search" brings the suggestions back', async () => {
  const { pressButton } = await searchFor('zzzzzz');
  expect(await screen.findByText('Nothing found for “zzzzzz”')).toBeVisible();
  await pressButton('Clear search');
  expect(await screen.findByRole('heading', { name: 'Around the lake' })).toBeVisible();
});

test.each(['Luzern', 'Luzern Bahnhofquai'])('"Lucerne" finds %s', async (name) => {
  await searchFor('Lucerne');
  expect(await screen.findByText(name)).toBeVisible();
});

test('"temperature" leads to the conditions', async () => {
  const { pressButton } = await searchFor('temperature');
  await pressButton(/^Water temperature/);
  expect(await screen.findByRole('heading', { name: 'Conditions' })).toBeVisible();
});
