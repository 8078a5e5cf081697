import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { launchApp } from '../../../test/support/launchApp';

async function openArticle(articleId, settings = {}) {
  const app = await launchApp({ settings });
  await app.openStackScreen('Article', { articleId });
  await screen.findByRole('heading', { name: 'Sources' });
  return app;
}

async function searchFor(query) {
  const app = await launchApp();
  await app.openDrawerScreen('Info');
  await app.user.paste(await screen.findByLabelText('Search the library'), query);
  return app;
}

function isUnlit(flashesPerMinute) {
  return screen.queryByTestId(`unlit-${flashesPerMinute}`) !== null;
}

test('the emergency card leads to the emergency screen', async () => {
  const app = await launchApp();
  await app.openDrawerScreen('Info');
  await app.pressButton('Get help');
  expect(await screen.findByRole('button', { name: 'Call 112' })).toBeOnTheScreen();
});

test('a search result opens its article', async () => {
  const app = await searchFor('vignette');
  await app.pressButton(/^Visiting with your own boat/);
  expect(await screen.findByRole('heading', { name: '1. Get the permit' })).toBeOnTheScreen();
});

test('a search without matches can be cleared', async () => {
  const app = await searchFor('xylophone');
  await app.pressButton('Clear search');
  expect(screen.getByRole('button', { name: /^Signals/ })).toBeOnTheScreen();
});

test('an article names its sources with their dates', async () => {
  await openArticle('licences');
  expect(screen.getByRole('link', { name: /SR 747\.201\.1/ })).toHaveTextContent(
    /Version of 1 Jan 2022/,
  );
});

test('Back returns from a linked article to the previous one', async () => {
  const app = await openArticle('licences');
  await app.user.press(screen.getByRole('link', { name: 'Visiting with your own boat' }));
  await screen.findByRole('heading', { name: 'Visiting with your own boat' });
  await app.pressButton('Back');
  expect(screen.getByRole('heading', { name: 'Licences and alcohol' })).toBeOnTheScreen();
});

test('the cleaning checklist counts its checked items', async () => {
  const app = await openArticle('cleaning-checklist');
  await app.user.press(screen.getByRole('checkbox', { name: 'Dry everything completely' }));
  expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();
});

test('the Night theme loads the red pictures of signals', async () => {
  await openArticle('storm-warnings', { theme: 'night' });
  const [image] = screen
    .getByText('Storm warning')
    .parent.parent.queryAll(({ type }) => type === 'Image');
  expect(image.props.source.uri).toMatch(/storm-light-night\.png$/);
});

describe('the storm lights', () => {
  test.each([40, 90])('one flashes %d times a minute', async (flashesPerMinute) => {
    const app = await openArticle('storm-warnings');
    let flashCount = 0;
    for (let elapsedMs = 0; elapsedMs < 6_000; elapsedMs += 250) {
      const wasUnlit = isUnlit(flashesPerMinute);
      await app.advanceTime(250);
      flashCount += Number(!wasUnlit && isUnlit(flashesPerMinute));
    }
    expect(flashCount * 10).toBe(flashesPerMinute);
  });

  test('stay lit when paused', async () => {
    const app = await openArticle('storm-warnings');
    await app.pressButton('Pause flashing');
    await app.advanceTime(750);
    expect(isUnlit(40)).toBe(false);
  });

  describe('with reduced motion', () => {
    beforeEach(() => AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true));
    afterEach(() => AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false));

    test('stay lit', async () => {
      const app = await openArticle('storm-warnings');
      await app.advanceTime(750);
      expect(isUnlit(40)).toBe(false);
    });

    test('flash on request', async () => {
      const app = await openArticle('storm-warnings');
      await app.pressButton('Show flashing');
      await app.advanceTime(750);
      expect(isUnlit(40)).toBe(true);
    });
  });
});
