import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createStore } from 'zustand/vanilla';

import { createI18n } from '../../src/i18n/createI18n';
import { createTestAppearance, NO_OVERLAYS } from './createTestAppearance';

/** Renders one `MapView` implementation over Lucerne bay, with a mock for every event. */
export async function renderMapView(MapView, overrides = {}) {
  const i18n = createI18n('en');
  const props = {
    appearance: createTestAppearance(),
    cameraRef: createRef(),
    initialCamera: { center: { lat: 47.05, lon: 8.32 }, zoom: 13 },
    markers: [],
    overlays: createStore(() => NO_OVERLAYS),
    onGestureStart: jest.fn(),
    onLoad: jest.fn(),
    onLongPress: jest.fn(),
    onPress: jest.fn(),
    onRegionChange: jest.fn(),
    ...overrides,
  };
  const { rerender } = await render(<MapView {...props} />, {
    wrapper: ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>,
  });
  return { ...props, updateProps: (changes) => rerender(<MapView {...props} {...changes} />) };
}
