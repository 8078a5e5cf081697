import { configure } from '@testing-library/react-native';

// The first use of a lazy screen includes its transformation.
configure({ asyncUtilTimeout: 30_000 });

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/lib/module/mock'),
  // The drawer's animation reads this enum, which the library's mock leaves undefined.
  ReduceMotion: { Never: 'never' },
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
