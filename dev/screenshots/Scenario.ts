import type { AppPage, AppPageOptions } from '../browser/AppPage';

/** One screen in one state. A file in `scenarios/` exports a list of them as `scenarios`. */
export interface Scenario {
  name: string;
  /** The sample pack cannot produce the state, so the scenario is skipped with it. */
  needsOfficialPack?: boolean;
  options?: AppPageOptions;
  prepareScreen?(app: AppPage): Promise<unknown>;
}
