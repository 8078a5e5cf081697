import { memo, useMemo } from 'react';
import { Polygon, Polyline } from 'react-native-maps';

import { selectBans } from '../../../../contracts/chart';
import type { MultiPolygon } from '../../../../contracts/geometry';
import type { Zone } from '../../../../contracts/zone';
import { AREA_STYLES, getAreaTint, SHORE_BOUNDARIES } from '../../../features/chart/zoneStyles';
import { toLatLon } from '../../../geo/coordinates';
import type { MapAppearance } from '../../../services/MapView';
import { THEME_COLORS, type ThemeName } from '../../../ui/theme/colors';
import { applyOpacity, toLatLng } from './conversions';
import { createHatchLines, type HatchWindow, projectArea } from './hatching';

/** Android ignores a polygon's `zIndex`, so every fill is translucent. */
const LAKE_OPACITY = 0.4;
const SHORE_ZONE_OPACITY = 0.18;

interface AreaProps {
  area: MultiPolygon;
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
}

const Area = memo(function AreaPolygons({ area, ...style }: AreaProps) {
  return area.coordinates.map((rings, index) => {
    const [shell = [], ...holes] = rings.map((ring) => ring.map(toLatLon).map(toLatLng));
    return <Polygon key={index} coordinates={shell} holes={holes} tappable={false} {...style} />;
  });
});

function getZoneStyle({ type }: Zone, themeName: ThemeName): Omit<AreaProps, 'area'> {
  const colors = THEME_COLORS[themeName];
  if (type === 'shore_speed') {
    return {
      fillColor: applyOpacity(colors.zoneShoreSpeed, SHORE_ZONE_OPACITY),
      strokeColor: colors.zoneShoreSpeed,
      strokeWidth: SHORE_BOUNDARIES.inner.width,
    };
  }
  const { color, boundary } = AREA_STYLES[type];
  const tint = getAreaTint(type, themeName);
  return {
    fillColor: applyOpacity(tint.color, tint.opacity),
    strokeColor: colors[color],
    strokeWidth: boundary.width,
  };
}

function selectVisibleZones(appearance: MapAppearance): Zone[] {
  const { pack, layerVisibility, hatchedSports, searchedBan } = appearance;
  const { zones } = pack.content;
  const otherZones = zones.filter((zone) => zone.type !== 'sport_ban' || zone === searchedBan);
  return [...selectBans(zones, hatchedSports), ...otherZones].filter(
    (zone) => layerVisibility[zone.type],
  );
}

export const GoogleZones = memo(function ZoneAreas({ appearance }: { appearance: MapAppearance }) {
  const { pack, themeName } = appearance;
  const { shoreline, water } = THEME_COLORS[themeName];
  return (
    <>
      <Area
        area={pack.content.lake.shoreline}
        fillColor={applyOpacity(water, LAKE_OPACITY)}
        strokeColor={shoreline}
        strokeWidth={1}
      />
      {selectVisibleZones(appearance).map((zone) => (
        <Area key={zone.id} area={zone.polygon} {...getZoneStyle(zone, themeName)} />
      ))}
    </>
  );
});

type HatchingProps = HatchWindow & { appearance: MapAppearance };

/** Google's polygons have no pattern fill, so sport bans are hatched with polylines. */
export const GoogleHatching = memo(function HatchLines({
  appearance,
  ...hatchWindow
}: HatchingProps) {
  const areas = useMemo(
    () =>
      selectVisibleZones(appearance)
        .filter((zone) => zone.type === 'sport_ban')
        .map((zone) => projectArea(zone.polygon)),
    [appearance],
  );
  const { color, pattern } = AREA_STYLES.sport_ban;
  const strokeColor = applyOpacity(THEME_COLORS[appearance.themeName][color], pattern.opacity);
  return createHatchLines(areas, hatchWindow).map((line, index) => (
    <Polyline
      key={index}
      coordinates={line.map(toLatLng)}
      strokeColor={strokeColor}
      strokeWidth={pattern.strokeWidth}
      zIndex={1}
    />
  ));
});
