import type { AppPageOptions } from '../browser/AppPage';
import { DEVICES } from '../browser/devices';

/** The conditions under which every scenario is rendered. */
export const VARIANTS: Record<string, AppPageOptions> = {
  'phone-day': { settings: { theme: 'day' } },
  'phone-dark': { settings: { theme: 'dark' } },
  'phone-night': { settings: { theme: 'night' } },
  'tablet-day': { device: DEVICES.tablet, settings: { theme: 'day' } },
  'tablet-dark': { device: DEVICES.tablet, settings: { theme: 'dark' } },
  'tablet-night': { device: DEVICES.tablet, settings: { theme: 'night' } },
  small: { device: DEVICES.small },
  landscape: { device: DEVICES.landscape },
  german: { languageTag: 'de-CH' },
  'large-text': { fontScale: 2 },
  'german-large-text': { languageTag: 'de-CH', fontScale: 2 },
};
