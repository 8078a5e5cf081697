import type { LatLon } from '../../contracts/common';

/** Positions that lie in the same zones in the sample pack and in the official pack. */
export const ZONE_POSITIONS = {
  openWater: { lat: 46.98, lon: 8.5 },
  /** On open water, with the shore zone at Beckenried 100 to 150 m to the south. */
  northOfShoreZone: { lat: 46.96645, lon: 8.5 },
  outerShoreZone: { lat: 46.9644, lon: 8.5 },
  lucerneBay: { lat: 47.049, lon: 8.328 },
  horwBay: { lat: 47.005, lon: 8.312 },
  offBrunnen: { lat: 46.98, lon: 8.603 },
  /** In the inner shore zone and the seasonal kite launch ban. */
  isleten: { lat: 46.92031, lon: 8.59671 },
  /** On land, less than 150 m from the water of the kite launch ban. */
  isletenBeach: { lat: 46.9198, lon: 8.5948 },
  /** In the seasonal closure. */
  isletenLawn: { lat: 46.91771, lon: 8.59618 },
  /** In the middle of the closed area, 74 m from the shore. */
  harderband: { lat: 46.92337, lon: 8.58937 },
  breitenacherried: { lat: 47.06263, lon: 8.42955 },
  alpnacherseeShore: { lat: 46.95238, lon: 8.29644 },
  rigi: { lat: 47.05, lon: 8.45 },
  zurich: { lat: 47.37, lon: 8.54 },
} satisfies Record<string, LatLon>;
