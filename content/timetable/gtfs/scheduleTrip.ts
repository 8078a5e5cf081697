import { MAX_SERVICE_TIME_S } from '../../../contracts/serviceDay';
import type { Call } from '../../../contracts/timetable';
import type { LakeTrip, StopTime } from './readLakeTrips';

/** The only `pickup_type` and `drop_off_type` that rules a call out. 2 and 3 mean on request. */
const NOT_SERVED = '1';

interface TripSchedule {
  calls: Call[];
  /** One start, or one per headway if `frequencies.txt` lists the trip. */
  startTimesS: number[];
}

export function getStationKey({ stop }: StopTime): string {
  return stop.didok || stop.stop_id;
}

/** Omits the calls without any time, since an interpolated departure would be invented. */
function listTimedCalls({ stopTimes }: LakeTrip) {
  return stopTimes.flatMap((stopTime) => {
    const arrivalS = stopTime.arrival_time ?? stopTime.departure_time;
    const departureS = stopTime.departure_time ?? arrivalS;
    return arrivalS === null || departureS === null ? [] : { stopTime, arrivalS, departureS };
  });
}

function checkTimes(trip: LakeTrip, timesS: number[]): void {
  const subject = `stop_times.txt: trip_id "${trip.trip_id}"`;
  const sequences = trip.stopTimes.map((stopTime) => stopTime.stop_sequence);
  if (new Set(sequences).size < sequences.length) {
    throw new Error(`${subject} repeats a stop_sequence`);
  }
  if (timesS.some((timeS, index) => timeS < (timesS[index - 1] ?? 0))) {
    throw new Error(`${subject} has decreasing times; write those after midnight as 24:00:00+`);
  }
}

function listStartTimes({ frequencies }: LakeTrip, firstDepartureS: number): number[] {
  if (frequencies.length === 0) {
    return [firstDepartureS];
  }
  return frequencies.flatMap(({ start_time: startS, end_time: endS, headway_secs: headwayS }) => {
    // One start past the limit is enough for the caller to refuse the trip.
    const spanS = Math.min(endS - startS, MAX_SERVICE_TIME_S + 2 * headwayS);
    return Array.from(
      { length: Math.ceil(spanS / headwayS) },
      (_, index) => startS + index * headwayS,
    );
  });
}

/** Converts a trip's stop times to calls that are relative to its start. */
export function scheduleTrip(trip: LakeTrip): TripSchedule {
  const timedCalls = listTimedCalls(trip);
  const [firstCall, lastCall] = [timedCalls[0], timedCalls.at(-1)];
  if (firstCall === undefined || lastCall === undefined || firstCall === lastCall) {
    throw new Error(`stop_times.txt: trip_id "${trip.trip_id}" has fewer than 2 timed calls`);
  }
  checkTimes(
    trip,
    timedCalls.flatMap(({ arrivalS, departureS }) => [arrivalS, departureS]),
  );

  const startTimesS = listStartTimes(trip, firstCall.departureS);
  const durationS = lastCall.arrivalS - firstCall.departureS;
  if (startTimesS.some((startS) => startS + durationS > MAX_SERVICE_TIME_S)) {
    throw new Error(`trip_id "${trip.trip_id}" runs past ${MAX_SERVICE_TIME_S / 3_600}:00:00`);
  }

  const calls = timedCalls.map((call): Call => {
    const canAlight = call !== firstCall && call.stopTime.drop_off_type !== NOT_SERVED;
    const canBoard = call !== lastCall && call.stopTime.pickup_type !== NOT_SERVED;
    return [
      getStationKey(call.stopTime),
      call.stopTime.stop.platform_code || null,
      canAlight ? call.arrivalS - firstCall.departureS : null,
      canBoard ? call.departureS - firstCall.departureS : null,
    ];
  });
  return { calls, startTimesS };
}
