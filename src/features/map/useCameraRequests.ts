import { type RouteProp, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { LatLon } from '../../../contracts/common';
import type { DrawerRoutes } from '../../app/routes';
import { useRuntime } from '../../app/useRuntime';
import { calculateDistanceM } from '../../geo/sphere';
import { usePack } from '../content-pack/usePack';
import type { CameraController } from './cameraController';
import { getLakePosition } from './getLakePosition';
import { findFocusZoom } from './markers';
import type { Place } from './places';
import { useBanner } from './useBanner';
import { calculateAreaBounds, calculateBounds } from './viewport';

const MIN_LINE_MARGIN_M = 150;
const LINE_MARGIN_RATIO = 0.25;

/** Shows the route's `focus`, the line to each new destination, and the lake from outside coverage. */
export function useCameraRequests(controller: CameraController, places: readonly Place[]): void {
  const runtime = useRuntime();
  const { zones } = usePack().content;
  const destination = useStore(runtime.goToStore, (state) => state.destination);
  const focus = useRoute<RouteProp<DrawerRoutes, 'Map'>>().params?.focus;
  const isOutsideCoverage = useBanner() === 'coverage';

  function showPlace({ lat, lon }: LatLon): void {
    const center = { lat, lon };
    controller.showPosition({ center, zoom: findFocusZoom(places, center) });
  }

  function showZone(zoneId: string): void {
    const zone = zones.find(({ id }) => id === zoneId);
    if (zone !== undefined) {
      controller.showBounds(calculateAreaBounds(zone.polygon));
    }
  }

  const handleFocus = useEffectEvent((target: NonNullable<typeof focus>) =>
    'zoneId' in target ? showZone(target.zoneId) : showPlace(target),
  );
  const handleDestination = useEffectEvent((to: LatLon) => {
    const from = getLakePosition(runtime);
    if (from === null) {
      showPlace(to);
    } else {
      const marginM = MIN_LINE_MARGIN_M + calculateDistanceM(from, to) * LINE_MARGIN_RATIO;
      controller.showCourse(calculateBounds([from, to], marginM), from);
    }
  });

  useEffect(() => {
    if (isOutsideCoverage && controller.getState().followMode !== 'off') {
      controller.showLake();
    }
  }, [controller, isOutsideCoverage]);
  // Each request is a new object, so the same position can be shown twice.
  useEffect(() => {
    if (focus !== undefined) {
      handleFocus(focus);
    }
  }, [focus]);
  useEffect(() => {
    if (destination !== null) {
      handleDestination(destination);
    }
  }, [destination]);
}
