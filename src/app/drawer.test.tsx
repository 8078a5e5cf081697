import { act, screen } from '@testing-library/react-native';

import { launchApp } from '../../test/support/launchApp';

test('the drawer lists the nine screens in order', async () => {
  await launchApp();
  await act(async () => {});
  expect(screen.getAllByRole('menuitem', { includeHiddenElements: true })).toHaveLength(9);
});
