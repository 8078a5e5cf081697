import { type RouteProp, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { LatLon } from '../../../contracts/common';
import type { DrawerRoutes } from '../../app/routes';
import { useRuntime } from '../../app/useRuntime';
import { calculateDistanceM } from '../../geo/sphere';
import type { CameraController } from './cameraController';
import { getLakePosition } from './getLakePosition';
import { findFocusZoom } from './markers';
import type { Place } from './places';
import { useBanner } from './useBanner';
import { calculateBounds } from './viewport';

const MIN_LINE_MARGIN_M = 150;
const LINE_MARGIN_RATIO = 0.15;

/** Shows the route's `focus`, the line to each new `destination`, and the lake from outside coverage. */
export function useCameraRequests(
  controller: CameraController,
  places: readonly Place[],
  destination: LatLon | null,
): void {
  const runtime = useRuntime();
  const focus = useRoute<RouteProp<DrawerRoutes, 'Map'>>().params?.focus;
  const isOutsideCoverage = useBanner() === 'coverage';

  function showPlace({ lat, lon }: LatLon): void {
    const center = { lat, lon };
    controller.showPosition({ center, zoom: findFocusZoom(places, center) });
  }

  const handleFocus = useEffectEvent((target: NonNullable<typeof focus>) =>
    'bounds' in target ? controller.showBounds(target.bounds) : showPlace(target),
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

  // The coverage banner increases the padding, so the overview must be fitted again.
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
