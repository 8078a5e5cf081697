import type { Feature, FeatureCollection, Geometry } from 'geojson';

import type { LatLon } from '../../../../contracts/common';
import { toCoordinate } from '../../../geo/coordinates';
import { calculateDestination } from '../../../geo/sphere';
import type { MapOverlays, Vessel } from '../../../services/MapView';
import { calculateCourseEnd, selectVesselSymbol } from '../overlayShapes';

const CIRCLE_SEGMENT_COUNT = 60;

export type OverlayKind = 'accuracy' | 'anchor_ring' | 'go_to' | 'course' | 'mark' | 'vessel';

function createFeature(kind: OverlayKind, geometry: Geometry, properties?: object): Feature {
  return { type: 'Feature', geometry, properties: { kind, ...properties } };
}

function createPoint(position: LatLon): Geometry {
  return { type: 'Point', coordinates: toCoordinate(position) };
}

function createLine(from: LatLon, to: LatLon): Geometry {
  return { type: 'LineString', coordinates: [toCoordinate(from), toCoordinate(to)] };
}

function createCircle(center: LatLon, radiusM: number): Geometry {
  const ring = Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const bearingDeg = ((index * 360) / CIRCLE_SEGMENT_COUNT) % 360;
    return toCoordinate(calculateDestination(center, bearingDeg, radiusM));
  });
  return { type: 'Polygon', coordinates: [ring] };
}

function createVesselFeatures(vessel: Vessel): Feature[] {
  const features = [
    createFeature('accuracy', createCircle(vessel, vessel.accuracyM)),
    createFeature('vessel', createPoint(vessel), {
      icon: selectVesselSymbol(vessel),
      headingDeg: vessel.headingDeg ?? 0,
    }),
  ];
  const courseEnd = calculateCourseEnd(vessel);
  if (courseEnd) {
    features.push(
      createFeature('course', createLine(vessel, courseEnd)),
      createFeature('mark', createPoint(courseEnd), { icon: 'course-end' }),
    );
  }
  return features;
}

export function createOverlayFeatures(overlays: MapOverlays): FeatureCollection {
  const { vessel, anchorRing, goToLine, overboardMark } = overlays;
  const features = vessel ? createVesselFeatures(vessel) : [];
  if (anchorRing) {
    features.push(
      createFeature('anchor_ring', createCircle(anchorRing.center, anchorRing.radiusM)),
      createFeature('mark', createPoint(anchorRing.center), { icon: 'anchor' }),
    );
  }
  if (goToLine) {
    features.push(
      createFeature('go_to', createLine(goToLine.from, goToLine.to)),
      createFeature('mark', createPoint(goToLine.to), { icon: 'destination' }),
    );
  }
  if (overboardMark) {
    features.push(createFeature('mark', createPoint(overboardMark), { icon: 'overboard' }));
  }
  return { type: 'FeatureCollection', features };
}
