import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, Suspense, useContext } from 'react';

import { LoadingView } from '../ui/LoadingView';
import { AreModalsSuppressedContext } from '../ui/ModalLayer';

/** Shows a spinner while the screen's code loads, and hides its modals while it has no focus. */
function ScreenLayout({ children }: { children: ReactElement }) {
  const isFocused = useIsFocused();
  const areModalsSuppressed = useContext(AreModalsSuppressedContext);
  return (
    <AreModalsSuppressedContext value={areModalsSuppressed || !isFocused}>
      <Suspense fallback={<LoadingView />}>{children}</Suspense>
    </AreModalsSuppressedContext>
  );
}

/** A navigator calls its `screenLayout` as a function, so the hooks need a component. */
export function renderScreenLayout({ children }: { children: ReactElement }) {
  return <ScreenLayout>{children}</ScreenLayout>;
}
