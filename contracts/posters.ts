/** Illustrations that every pack holds for the app's own screens. */
export const POSTER_PATHS = {
  lake: 'images/posters/lake.png',
  station: 'images/posters/station.png',
  anchorage: 'images/posters/anchorage.png',
} as const;
