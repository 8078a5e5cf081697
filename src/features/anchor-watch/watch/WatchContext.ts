import type { CoreRuntime } from '../../../app/coreRuntime';
import type { Services } from '../../../services/Services';
import type { ViewStore } from './watchView';

/** The part of the runtime that the watch needs. It runs without a content pack. */
export interface WatchDependencies extends Pick<
  CoreRuntime,
  'database' | 'i18n' | 'locationFeed' | 'permissionStore'
> {
  services: Pick<Services, 'anchor' | 'appLifecycle' | 'clock' | 'crashReporter'>;
}

export interface WatchContext extends WatchDependencies {
  view: ViewStore;
}
