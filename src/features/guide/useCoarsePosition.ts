import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { LatLon } from '../../../contracts/common';
import { useRuntime } from '../../app/useRuntime';
import { calculateDistanceM } from '../../geo/sphere';
import type { PositionState } from '../position/positionRules';

const MIN_MOVEMENT_M = 100;
/** A tablet without GPS is too imprecise to navigate by, but precise enough to sort a list. */
const MAX_ACCURACY_M = 500;

function selectPosition({ fix, quality }: PositionState): LatLon | null {
  return fix !== null && quality !== 'stale' && fix.accuracyM <= MAX_ACCURACY_M ? fix : null;
}

/**
 * Returns the user's position for sorting and distance labels. It is read when the screen gains
 * focus and then changes only every 100 m, so that a list keeps its order between fixes.
 */
export function useCoarsePosition(): LatLon | null {
  const { positionTracker } = useRuntime();
  const [position, setPosition] = useState(() => selectPosition(positionTracker.getState()));

  useFocusEffect(
    useCallback(() => {
      let shownPosition = selectPosition(positionTracker.getState());
      setPosition(shownPosition);
      return positionTracker.subscribe((state) => {
        const latest = selectPosition(state);
        if (
          latest !== null &&
          (shownPosition === null || calculateDistanceM(shownPosition, latest) >= MIN_MOVEMENT_M)
        ) {
          shownPosition = latest;
          setPosition(latest);
        }
      });
    }, [positionTracker]),
  );
  return position;
}
