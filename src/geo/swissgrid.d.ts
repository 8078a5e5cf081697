declare module 'swissgrid' {
  /** WGS 84 longitude and latitude to LV95 east and north. */
  export function project(lonLat: [number, number]): [number, number];
  export function unproject(eastNorth: [number, number]): [number, number];
}
