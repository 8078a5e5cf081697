import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Departure, DeparturesResponse } from '../../../contracts/departures';
import { foldAccents } from '../../i18n/foldText';

/** Luzern Bahnhofquai, where most visitors start and end their day. */
export const LUCERNE_STATION_KEY = '8508492';

export interface StationReference {
  stationKey: string;
  stationName: string;
}

/** A departure, with its arrival time if the user has picked a destination. */
export interface Journey {
  departure: Departure;
  arrivalTime: string | null;
}

export interface DestinationSummary extends StationReference {
  boatCount: number;
  shortestTravelMinutes: number;
}

/** Keeps the boats that call at `destinationKey`, or all of them if it is null. */
export function listJourneys(departures: Departure[], destinationKey: string | null): Journey[] {
  return departures.flatMap((departure) => {
    const call = departure.followingCalls.find(({ stationKey }) => stationKey === destinationKey);
    return destinationKey === null || call !== undefined
      ? { departure, arrivalTime: call?.arrivalTime ?? null }
      : [];
  });
}

export function findLastBoat(departures: Departure[], destinationKey: string): Departure | null {
  return listJourneys(departures, destinationKey).pop()?.departure ?? null;
}

/**
 * True if no direct boat to `originKey` departs later than `arrivalTime`. False if the
 * destination's `returnTimetable` does not cover the date, since boats may still run.
 */
export function isAfterLastBoatBack(
  arrivalTime: string,
  returnTimetable: DeparturesResponse,
  originKey: string,
): boolean {
  const lastBoat = findLastBoat(returnTimetable.departures, originKey);
  return (
    returnTimetable.isDateInTimetable &&
    (lastBoat === null || Date.parse(lastBoat.departureTime) <= Date.parse(arrivalTime))
  );
}

export function getTravelMinutes({ departureTime }: Departure, arrivalTime: string): number {
  return differenceInMinutes(Date.parse(arrivalTime), Date.parse(departureTime));
}

/** Lists, by name, the stations that the boats reach from `originKey` without a change. */
export function listDestinations(departures: Departure[], originKey: string): DestinationSummary[] {
  const calls = departures.flatMap(({ followingCalls }) => followingCalls);
  const namesByKey = new Map(calls.map(({ stationKey, stationName }) => [stationKey, stationName]));
  namesByKey.delete(originKey);
  return [...namesByKey]
    .map(([stationKey, stationName]) => {
      const travelMinutes = listJourneys(departures, stationKey).flatMap(
        ({ departure, arrivalTime }) =>
          arrivalTime ? getTravelMinutes(departure, arrivalTime) : [],
      );
      return {
        stationKey,
        stationName,
        boatCount: travelMinutes.length,
        shortestTravelMinutes: Math.min(...travelMinutes),
      };
    })
    .sort((first, second) =>
      foldAccents(first.stationName) < foldAccents(second.stationName) ? -1 : 1,
    );
}
