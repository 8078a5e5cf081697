declare module 'swissgrid' {
  export function project(lonLat: [number, number]): [east: number, north: number];
  export function unproject(eastNorth: [number, number]): [lon: number, lat: number];
}
