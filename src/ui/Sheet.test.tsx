import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../i18n/createI18n';
import { Sheet } from './Sheet';

const i18n = createI18n('en');

function createSheet(onClose) {
  return (
    <I18nextProvider i18n={i18n}>
      <Sheet title="Layers" onClose={onClose} />
    </I18nextProvider>
  );
}

function fireHeaderTouch(eventName, pageY) {
  const header = screen.getByRole('heading', { name: 'Layers' }).parent;
  return fireEvent(header, eventName, { nativeEvent: { pageY } });
}

test.each([
  [80, 0],
  [81, 1],
])('a drag of %i dp on the header calls onClose %i times', async (distanceDp, expectedCount) => {
  const onClose = jest.fn();
  await render(createSheet(onClose));

  await fireHeaderTouch('responderGrant', 500);
  await fireHeaderTouch('responderMove', 500 + distanceDp);
  await fireHeaderTouch('responderRelease', 500 + distanceDp);

  expect(onClose).toHaveBeenCalledTimes(expectedCount);
});

test('a drag keeps its distance when the parent renders with a new onClose', async () => {
  const onClose = jest.fn();
  await render(createSheet(() => {}));
  await fireHeaderTouch('responderGrant', 500);
  await fireHeaderTouch('responderMove', 560);

  await screen.rerender(createSheet(onClose));
  await fireHeaderTouch('responderMove', 600);
  await fireHeaderTouch('responderRelease', 600);

  expect(onClose).toHaveBeenCalledTimes(1);
});
