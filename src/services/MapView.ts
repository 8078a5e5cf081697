import type { ComponentType, Ref } from 'react';

import type { Bounds, Language, LatLon } from '../../contracts/common';
import type { PackContent } from '../../contracts/packContent';
import type { Sport, Zone, ZoneType } from '../../contracts/zone';
import type { ThemeName } from '../ui/theme/colors';
import type { ReadableStore } from './ReadableStore';

/** The map is always north-up. `zoom` follows MapLibre: the world is 512 × 2^zoom dp wide. */
export interface CameraPosition {
  center: LatLon;
  zoom: number;
}

export interface MapRegion extends CameraPosition {
  bounds: Bounds;
}

export const ZOOM_LIMITS = { min: 7, max: 19 } as const;

export interface MapCamera {
  /** Omitted fields keep their value. `center` ends in the middle of the padded viewport. */
  moveTo(target: Partial<CameraPosition>, motion: { durationMs: number; isLinear?: boolean }): void;
  fitBounds(bounds: Bounds, motion: { durationMs: number }): void;
}

export type MarkerIcon =
  'port' | 'station' | 'landmark' | 'anchorage' | 'hazard' | 'favourite' | 'other' | 'cluster';

export interface MapMarker extends LatLon {
  key: string;
  icon: MarkerIcon;
  /** A name, or the count of a cluster. */
  label: string;
  /** The number of further places that a named marker stands for. It is drawn as "+2". */
  hiddenCount?: number;
}

export interface Vessel extends LatLon {
  accuracyM: number;
  /** Null draws a dot in place of the arrow. */
  headingDeg: number | null;
  /** Sets the length of the two-minute course line. Null hides the line. */
  speedMps: number | null;
  isStale: boolean;
}

export interface MapOverlays {
  vessel: Vessel | null;
  anchorRing: { center: LatLon; radiusM: number } | null;
  goToLine: { from: LatLon; to: LatLon } | null;
  overboardMark: LatLon | null;
}

/** What a base map draws from the pack. `pack` and `themeName` are fixed while a map is mounted. */
export interface MapAppearance {
  pack: { version: number; content: PackContent; getFileUrl(path: string): string };
  themeName: ThemeName;
  language: Language;
  layerVisibility: Record<ZoneType, boolean>;
  /** The sports whose bans are hatched: one of `SPORT_SELECTIONS`. */
  hatchedSports: readonly Sport[];
  /** The ban of another sport, which is hatched as well. */
  searchedBan?: Zone;
}

/** What a screen puts on the map, and the events that it receives. */
export interface MapContentProps {
  cameraRef?: Ref<MapCamera>;
  initialCamera: CameraPosition;
  /** The parts of the view that controls cover, in dp. */
  padding?: { top: number; right: number; bottom: number; left: number };
  markers: readonly MapMarker[];
  /** A store, so that a new fix re-renders the overlays and nothing else. */
  overlays?: ReadableStore<MapOverlays>;
  draggablePin?: { position: LatLon; onDragEnd(position: LatLon): void };
  onPress?(position: LatLon): void;
  onLongPress?(position: LatLon): void;
  /** The user started to pan or pinch. */
  onGestureStart?(): void;
  /** Called once the map is ready, and whenever the camera comes to rest. */
  onRegionChange?(region: MapRegion): void;
}

export interface MapViewProps extends MapContentProps {
  appearance: MapAppearance;
  onLoad?(): void;
}

export interface MapViews {
  ChartMap: ComponentType<MapViewProps>;
  /** Null when no Google Maps key is configured. */
  GoogleMap: ComponentType<MapViewProps> | null;
}
