import type { LatLon } from '../../contracts/common';

export interface Route {
  name: string;
  description: string;
  speedKmh: number;
  /** The boat returns from the last waypoint to the first, and repeats the loop. */
  waypoints: [LatLon, ...LatLon[]];
}

const ANCHORAGE = { lat: 47.0275, lon: 8.4105 };

export const ROUTES = {
  crossing: {
    name: 'Crossing',
    description: 'Speeds into the shore zone off Weggis, then crosses the lake.',
    speedKmh: 24,
    waypoints: [
      { lat: 47.0284, lon: 8.4336 },
      { lat: 47.0295, lon: 8.4346 },
      { lat: 47.0285, lon: 8.44 },
      { lat: 47.012, lon: 8.468 },
      { lat: 47.006, lon: 8.44 },
      { lat: 47.012, lon: 8.42 },
    ],
  },
  alongShore: {
    name: 'Along the shore',
    description: 'Follows the shore off Weggis, inside the 10 km/h zone.',
    speedKmh: 9,
    waypoints: [
      { lat: 47.0295, lon: 8.4335 },
      { lat: 47.0285, lon: 8.44 },
      { lat: 47.0265, lon: 8.447 },
      { lat: 47.0285, lon: 8.44 },
    ],
  },
  atAnchor: {
    name: 'At anchor',
    description: 'Swings within 15 m off Hertenstein. Arm the anchor watch here.',
    speedKmh: 0.5,
    waypoints: [
      ANCHORAGE,
      { lat: ANCHORAGE.lat - 0.00004, lon: ANCHORAGE.lon + 0.00014 },
      { lat: ANCHORAGE.lat - 0.00007, lon: ANCHORAGE.lon },
      { lat: ANCHORAGE.lat - 0.00003, lon: ANCHORAGE.lon - 0.00014 },
    ],
  },
  draggingAnchor: {
    name: 'Dragging anchor',
    description: 'Drifts away from the anchorage. An armed watch alarms within a minute.',
    speedKmh: 3,
    waypoints: [ANCHORAGE, { lat: 47.016, lon: 8.418 }],
  },
  kiting: {
    name: 'Kiting at Isleten',
    description: 'Tacks south into the kitesurf ban. Choose kitesurfing in the app.',
    speedKmh: 28,
    waypoints: [
      { lat: 46.9172, lon: 8.604 },
      { lat: 46.9135, lon: 8.611 },
      { lat: 46.921, lon: 8.612 },
      { lat: 46.927, lon: 8.6 },
    ],
  },
  outsideCoverage: {
    name: 'Outside coverage',
    description: 'Cruises on Lake Zug, beyond the area that the app covers.',
    speedKmh: 15,
    waypoints: [
      { lat: 47.15, lon: 8.485 },
      { lat: 47.165, lon: 8.49 },
    ],
  },
} satisfies Record<string, Route>;

export type RouteId = keyof typeof ROUTES;
