import { createStore } from 'zustand/vanilla';

import type { LocationPermissionStatus } from '../../src/services/LocationPermissions';
import type { StandIns } from '../standIns/createStandIns';
import { followRoute } from './followRoute';
import { type RouteId, ROUTES } from './routes';

const FIX_INTERVAL_MS = 1_000;
const APPROXIMATE_ACCURACY_M = 2_000;

/** What the simulator sets. */
export interface Controls {
  routeId: RouteId;
  speedKmh: number;
  accuracyM: number;
  hasGpsSignal: boolean;
  isOnline: boolean;
  batteryPercent: number;
  isCharging: boolean;
  /** Simulated seconds per real second. */
  clockRate: number;
}

/** What the simulator reads back from the device, because the app changes it too. */
interface Readings {
  wallTimeMs: number;
  permission: LocationPermissionStatus;
  vibrationCount: number;
  soundCount: number;
  isAlarmSounding: boolean;
}

type SimulationState = Controls & Readings;

function createInitialState(wallTimeMs: number): SimulationState {
  return {
    routeId: 'crossing',
    speedKmh: ROUTES.crossing.speedKmh,
    accuracyM: 5,
    hasGpsSignal: true,
    isOnline: false,
    batteryPercent: 80,
    isCharging: true,
    clockRate: 1,
    wallTimeMs,
    permission: { access: 'precise', isBackgroundGranted: true },
    vibrationCount: 0,
    soundCount: 0,
    isAlarmSounding: false,
  };
}

function readDevice({ anchor, clock, locationPermissions, warningFeedback }: StandIns): Readings {
  return {
    wallTimeMs: clock.getWallTimeMs(),
    permission: locationPermissions.status,
    vibrationCount: warningFeedback.vibrationCount,
    soundCount: warningFeedback.soundCount,
    isAlarmSounding: anchor.alarmPlayer.isSounding,
  };
}

/** Holds the simulated boat and device state across app restarts, which replace the stand-ins. */
export function createSimulation(startTimeMs: number) {
  const store = createStore(() => createInitialState(startTimeMs));
  let device: StandIns | null = null;
  let travelledM = 0;

  function moveBoat({ clock, locationPermissions, locationSource }: StandIns): void {
    const { routeId, speedKmh, accuracyM, hasGpsSignal } = store.getState();
    const { access } = locationPermissions.status;
    const speedMps = speedKmh / 3.6;
    travelledM += (speedMps * FIX_INTERVAL_MS) / 1_000;
    if (hasGpsSignal && (access === 'precise' || access === 'approximate')) {
      locationSource.emitFix({
        ...followRoute(ROUTES[routeId], travelledM),
        timestampMs: clock.getWallTimeMs(),
        accuracyM: access === 'precise' ? accuracyM : APPROXIMATE_ACCURACY_M,
        speedMps,
      });
    }
  }

  function updateControls(changes: Partial<Controls>): void {
    store.setState(changes);
    const { isOnline, batteryPercent, isCharging } = store.getState();
    if (device === null) {
      return;
    }
    device.anchor.battery.status = { levelPercent: batteryPercent, isCharging };
    if (device.connectivity.getState().isOnline !== isOnline) {
      device.connectivity.setState({ isOnline, isUnmetered: isOnline });
    }
  }

  function setPermission(permission: LocationPermissionStatus): void {
    store.setState({ permission });
    if (device !== null && device.locationPermissions.status !== permission) {
      device.locationPermissions.status = permission;
      // As on a phone, the app learns of the change when the user returns from the settings.
      device.appLifecycle.setState({ isForeground: true });
    }
  }

  function setWallTime(wallTimeMs: number): void {
    store.setState({ wallTimeMs });
    device?.clock.setWallTime(wallTimeMs);
  }

  function selectRoute(routeId: RouteId): void {
    travelledM = 0;
    updateControls({ routeId, speedKmh: ROUTES[routeId].speedKmh });
  }

  function connectDevice(standIns: StandIns): void {
    device = standIns;
    updateControls({});
    setPermission(store.getState().permission);
    setWallTime(store.getState().wallTimeMs);
    standIns.clock.startInterval(() => moveBoat(standIns), FIX_INTERVAL_MS);
  }

  /** Lets `realDurationMs` pass on `standIns`, whose clock nothing else may advance. */
  function advanceDevice(standIns: StandIns, realDurationMs: number): void {
    if (standIns !== device) {
      connectDevice(standIns);
    }
    standIns.clock.advanceTime(realDurationMs * store.getState().clockRate);
    store.setState(readDevice(standIns));
  }

  return { store, updateControls, setPermission, setWallTime, selectRoute, advanceDevice };
}

export type Simulation = ReturnType<typeof createSimulation>;
