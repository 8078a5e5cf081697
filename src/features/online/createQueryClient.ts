import { QueryCache, QueryClient } from '@tanstack/react-query';

import type { CrashReporter, ErrorCode } from '../../services/CrashReporter';

/** Returns a client that starts no timer: the app's clock drives every refresh and expiry. */
export function createQueryClient(crashReporter: CrashReporter, onSuccess: () => void) {
  // An outage is reported once, however many requests it fails.
  const reportedCodes = new Set<ErrorCode>();
  return new QueryClient({
    queryCache: new QueryCache({
      onSuccess(_data, { meta }) {
        if (meta) {
          reportedCodes.delete(meta.errorCode);
        }
        onSuccess();
      },
      onError(_error, { meta }) {
        if (meta && !reportedCodes.has(meta.errorCode)) {
          reportedCodes.add(meta.errorCode);
          crashReporter.reportError(meta.errorCode);
        }
      },
    }),
    defaultOptions: {
      queries: {
        // Callers request only while online, so a query never pauses.
        networkMode: 'always',
        gcTime: Infinity,
        retry: false,
        refetchOnWindowFocus: false,
      },
    },
  });
}
