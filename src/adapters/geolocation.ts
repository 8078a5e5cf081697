import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import type { CancelTimer, Clock } from '../services/Clock';
import type { LocationSource, RawFix } from '../services/LocationSource';
import { systemClock } from './systemClock';

const ERROR_RESTART_DELAY_MS = 5_000;
const IDLE_RESTART_DELAY_MS = 30_000;
/** Without a network, a receiver needs 30 s or more for its first fix. A restart would abort it. */
const FIRST_FIX_RESTART_DELAY_MS = 120_000;
/** A coarser fix may come from the network provider, which the library picks while GPS is off. */
const MAX_GPS_ACCURACY_M = 50;

function toRawFix({ coords, timestamp }: GeolocationResponse): RawFix {
  return {
    timestampMs: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed ?? -1,
    headingDeg: coords.heading ?? -1,
  };
}

export function createLocationSource(clock: Clock = systemClock): LocationSource {
  const isAndroid = Platform.OS === 'android';
  return {
    missingValueConvention: isAndroid ? 'zero' : 'negative',

    subscribe({ isBackgroundEnabled }, onFix) {
      let watchId: number;
      let cancelRestart: CancelTimer | undefined;

      // Android chooses its provider once and never retries. iOS recovers by itself, and would
      // suspend the app if its watch were cleared in the background.
      function scheduleRestart(delayMs: number): void {
        cancelRestart?.();
        if (isAndroid) {
          cancelRestart = clock.startTimeout(() => {
            Geolocation.clearWatch(watchId);
            startWatch();
          }, delayMs);
        }
      }

      function handlePosition(position: GeolocationResponse): void {
        if (position.coords.accuracy <= MAX_GPS_ACCURACY_M) {
          scheduleRestart(IDLE_RESTART_DELAY_MS);
        }
        onFix(toRawFix(position));
      }

      function startWatch(): void {
        scheduleRestart(FIRST_FIX_RESTART_DELAY_MS);
        watchId = Geolocation.watchPosition(
          handlePosition,
          () => scheduleRestart(ERROR_RESTART_DELAY_MS),
          // The default filter of 100 m would deliver nothing at anchor.
          { enableHighAccuracy: true, distanceFilter: 0 },
        );
      }

      Geolocation.setRNConfiguration({
        skipPermissionRequests: true,
        locationProvider: 'android',
        enableBackgroundLocationUpdates: isBackgroundEnabled,
      });
      startWatch();
      return () => {
        cancelRestart?.();
        Geolocation.clearWatch(watchId);
      };
    },
  };
}
