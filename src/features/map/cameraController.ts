import { createStore } from 'zustand/vanilla';

import type { Bounds, LatLon } from '../../../contracts/common';
import { calculateDistanceM } from '../../geo/sphere';
import {
  type CameraPosition,
  type MapCamera,
  type MapRegion,
  ZOOM_LIMITS,
} from '../../services/MapView';
import type { ReadableStore } from '../../services/ReadableStore';
import { type MarkerWindow, updateMarkerWindow } from './viewport';

const MOVE_DURATION_MS = 400;
/** The interval between fixes, so that the camera glides from one to the next. */
const FOLLOW_DURATION_MS = 1_000;
const FOLLOW_ZOOM = 13;
/** Following from further out zooms in to `FOLLOW_ZOOM`. */
const MIN_KEPT_ZOOM = 12;
/** After `showCourse`, following resumes once the vessel is this far from the course's start. */
const RESUME_DISTANCE_M = 100;

interface CameraState {
  /** Null until the map is ready. */
  region: MapRegion | null;
  markerWindow: MarkerWindow | null;
  /** `waiting` starts to follow as soon as there is a vessel to follow. */
  followMode: 'off' | 'waiting' | 'on';
}

type CameraMove = (camera: MapCamera, durationMs: number) => void;

export interface CameraController extends ReadableStore<CameraState> {
  setCamera(camera: MapCamera | null): void;
  /** While the map is hidden, the latest move waits, and then applies without animation. */
  setDisplay(display: { isVisible: boolean; isMotionReduced: boolean }): void;
  /** Replaces what `showLake` fits, from its next move on. */
  setLakeBounds(bounds: Bounds): void;
  handleRegionChange(region: MapRegion): void;
  handleGestureStart(): void;
  /** Repeats the latest move, so that its target stays clear of the controls and the panel. */
  handlePaddingChange(): void;
  /** Null if there is no vessel to follow. */
  handleVesselChange(position: LatLon | null): void;
  followVessel(position: LatLon): void;
  /** Shows the whole lake until there is a vessel to follow. */
  showLake(): void;
  showPosition(target: CameraPosition): void;
  showBounds(bounds: Bounds): void;
  /** Shows `bounds` until the vessel has left `start`, and then follows it. */
  showCourse(bounds: Bounds, start: LatLon): void;
  changeZoom(zoomDelta: number): void;
}

export function createCameraController(initialLakeBounds: Bounds): CameraController {
  const store = createStore<CameraState>(() => ({
    region: null,
    markerWindow: null,
    followMode: 'waiting',
  }));
  let lakeBounds = initialLakeBounds;
  let camera: MapCamera | null = null;
  let display = { isVisible: false, isMotionReduced: false };
  /** Null after a gesture. */
  let latestMove: CameraMove | null = null;
  let isMovePending = false;
  /** Every move repeats it, because a move interrupts the zoom animation of the previous one. */
  let requestedZoom: number | null = null;
  /** Null unless the camera still shows what `showCourse` requested. */
  let courseStart: LatLon | null = null;
  /** Null unless following. A zoom repeats it, because it interrupts the move to the vessel. */
  let followedCenter: LatLon | null = null;

  const getZoom = () => requestedZoom ?? store.getState().region?.zoom ?? ZOOM_LIMITS.min;

  function setFollowMode(followMode: CameraState['followMode']): void {
    courseStart = null;
    followedCenter = null;
    store.setState({ followMode });
  }

  function runPendingMove(durationMs = 0): void {
    if (isMovePending && camera !== null && display.isVisible && store.getState().region !== null) {
      isMovePending = false;
      latestMove?.(camera, display.isMotionReduced ? 0 : durationMs);
    }
  }

  function runMove(move: CameraMove | null, durationMs: number): void {
    latestMove = move;
    isMovePending = true;
    runPendingMove(durationMs);
  }

  function moveTo(target: { center?: LatLon; zoom: number }): void {
    requestedZoom = target.zoom;
    runMove((map, durationMs) => map.moveTo(target, { durationMs }), MOVE_DURATION_MS);
  }

  function fitBounds(getBounds: () => Bounds, followMode: CameraState['followMode']): void {
    setFollowMode(followMode);
    requestedZoom = null;
    runMove((map, durationMs) => map.fitBounds(getBounds(), { durationMs }), MOVE_DURATION_MS);
  }

  function followVessel({ lat, lon }: LatLon): void {
    setFollowMode('on');
    followedCenter = { lat, lon };
    moveTo({ center: followedCenter, zoom: getZoom() < MIN_KEPT_ZOOM ? FOLLOW_ZOOM : getZoom() });
  }

  const showLake = () => fitBounds(() => lakeBounds, 'waiting');
  showLake();

  return {
    ...store,
    followVessel,
    showLake,
    showBounds: (bounds) => fitBounds(() => bounds, 'off'),
    showCourse(bounds, start) {
      fitBounds(() => bounds, 'off');
      courseStart = start;
    },
    setCamera(nextCamera) {
      camera = nextCamera;
      runPendingMove();
    },
    setDisplay(nextDisplay) {
      display = nextDisplay;
      runPendingMove();
    },
    setLakeBounds(bounds) {
      lakeBounds = bounds;
    },
    handleRegionChange(region) {
      const markerWindow = updateMarkerWindow(store.getState().markerWindow, region);
      store.setState({ region, markerWindow });
      runPendingMove();
    },
    handlePaddingChange: () => runMove(latestMove, MOVE_DURATION_MS),
    handleGestureStart() {
      latestMove = null;
      requestedZoom = null;
      setFollowMode('off');
    },
    handleVesselChange(position) {
      const { followMode } = store.getState();
      if (followMode === 'off') {
        if (
          position &&
          courseStart &&
          calculateDistanceM(courseStart, position) > RESUME_DISTANCE_M
        ) {
          followVessel(position);
        }
        return;
      }
      if (position === null) {
        setFollowMode('waiting');
      } else if (followMode === 'waiting') {
        followVessel(position);
      } else {
        followedCenter = { lat: position.lat, lon: position.lon };
        const target = { center: followedCenter, zoom: getZoom() };
        runMove(
          (map, durationMs) => map.moveTo(target, { durationMs, isLinear: true }),
          FOLLOW_DURATION_MS,
        );
      }
    },
    showPosition(target) {
      setFollowMode('off');
      moveTo(target);
    },
    changeZoom(zoomDelta) {
      const zoom = Math.min(ZOOM_LIMITS.max, Math.max(ZOOM_LIMITS.min, getZoom() + zoomDelta));
      moveTo(followedCenter === null ? { zoom } : { center: followedCenter, zoom });
    },
  };
}
