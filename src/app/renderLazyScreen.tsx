import { type ReactElement, Suspense } from 'react';

import { LoadingView } from '../ui/LoadingView';

/** A navigator's `screenLayout` for screens whose code loads on first use. */
export function renderLazyScreen({ children }: { children: ReactElement }) {
  return <Suspense fallback={<LoadingView />}>{children}</Suspense>;
}
