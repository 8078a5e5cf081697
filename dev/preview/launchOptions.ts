import type { Settings } from '../../src/features/settings/settings';
import type { LocationPermissionStatus } from '../../src/services/LocationPermissions';

/** The device's state when `app.html` loads, passed as JSON in the `options` query parameter. */
export interface LaunchOptions {
  /** Stops the clock at this ISO time. Without it the clock runs in real time. */
  pausedAt?: string;
  languageTag?: string;
  fontScale?: number;
  isOnline?: boolean;
  /** Replaces the `BACKEND_URL` that the preview was built with. */
  backendUrl?: string;
  permission?: LocationPermissionStatus;
  isDatabaseDamaged?: boolean;
  isMapDeferred?: boolean;
  /** Without it, the app has no Google Maps key. */
  googleMap?: 'without_tiles' | 'unreachable';
  settings?: Partial<Settings>;
}

export function formatAppPath(options: LaunchOptions): string {
  return `/app.html?options=${encodeURIComponent(JSON.stringify(options))}`;
}

export function parseLaunchOptions(query: string): LaunchOptions {
  return JSON.parse(new URLSearchParams(query).get('options') ?? '{}') as LaunchOptions;
}
