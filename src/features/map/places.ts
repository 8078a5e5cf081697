import type { Language, LatLon } from '../../../contracts/common';
import type { PackContent } from '../../../contracts/packContent';
import type { MarkerIcon } from '../../services/MapView';
import type { UserPoint } from '../points/userPoint';

/** Anything that has a marker on the map and a screen of its own. */
export interface Place extends LatLon {
  kind: 'port' | 'station' | 'landmark' | 'point';
  /** Unique within `kind`. */
  id: string;
  name: string;
  icon: Exclude<MarkerIcon, 'cluster'>;
}

function toPackPlace(
  kind: Exclude<Place['kind'], 'point'>,
  { id, lat, lon }: LatLon & { id: string },
  name: string,
): Place {
  return { kind, id, name, icon: kind, lat, lon };
}

/** Stations come first: they bear the villages' names, which makes them the best map labels. */
export function listPackPlaces(content: PackContent, language: Language): Place[] {
  return [
    ...content.stations.map((station) => toPackPlace('station', station, station.name)),
    ...content.ports.map((port) => toPackPlace('port', port, port.name)),
    ...content.landmarks.map((landmark) =>
      toPackPlace('landmark', landmark, landmark.name[language]),
    ),
  ];
}

export function toPointPlace({ id, name, category, lat, lon }: UserPoint): Place {
  return { kind: 'point', id, name, icon: category, lat, lon };
}

export function getPlaceKey({ kind, id }: { kind: string; id: string }): string {
  return `${kind}:${id}`;
}
