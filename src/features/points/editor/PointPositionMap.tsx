import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { Bounds, LatLon } from '../../../../contracts/common';
import { isInBounds } from '../../../geo/bounds';
import { formatDecimalDegrees } from '../../../geo/formatCoordinates';
import { parseCoordinates } from '../../../geo/parseCoordinates';
import type { MapMarker } from '../../../services/MapView';
import { LakeMap } from '../../chart/LakeMap';
import { useCenteredCamera } from '../useCenteredCamera';
import type { PointEditor } from './usePointEditor';

const NO_MARKERS: MapMarker[] = [];

interface PointPositionMapProps {
  form: PointEditor['form'];
  initialPosition: LatLon;
  lakeArea: Bounds;
}

/** A pin that mirrors the coordinates field. Dragging it or tapping the map rewrites the field. */
export function PointPositionMap({ form, initialPosition, lakeArea }: PointPositionMapProps) {
  const typedPosition = parseCoordinates(useWatch({ control: form.control, name: 'coordinates' }));
  const [pinPosition, setPinPosition] = useState(initialPosition);
  // Half-typed coordinates leave the pin where it is.
  if (
    typedPosition !== null &&
    isInBounds(typedPosition, lakeArea) &&
    formatDecimalDegrees(typedPosition) !== formatDecimalDegrees(pinPosition)
  ) {
    setPinPosition(typedPosition);
  }
  const camera = useCenteredCamera(pinPosition);

  function movePin(position: LatLon): void {
    setPinPosition(position);
    form.setValue('coordinates', formatDecimalDegrees(position), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <LakeMap
      {...camera}
      markers={NO_MARKERS}
      draggablePin={{ position: pinPosition, onDragEnd: movePin }}
      onPress={movePin}
    />
  );
}
