import { isAfterLastBoatBack, listDestinations, listJourneys } from './journeys';

function createCall(stationName, time) {
  return { stationKey: stationName, stationName, arrivalTime: `2026-07-06T${time}:00+02:00` };
}

const ROUND_TRIP = {
  departureTime: '2026-07-06T10:00:00+02:00',
  followingCalls: [
    createCall('Weggis', '10:30'),
    createCall('Vitznau', '10:45'),
    createCall('Weggis', '11:00'),
    createCall('Luzern', '11:30'),
  ],
};

test('a boat that calls twice arrives with its first call', () => {
  expect(listJourneys([ROUND_TRIP], 'Weggis')).toMatchObject([
    { arrivalTime: '2026-07-06T10:30:00+02:00' },
  ]);
});

test('the destinations of a round trip exclude its origin and count the boat once', () => {
  expect(listDestinations([ROUND_TRIP], 'Luzern')).toMatchObject([
    { stationName: 'Vitznau', boatCount: 1, shortestTravelMinutes: 45 },
    { stationName: 'Weggis', boatCount: 1, shortestTravelMinutes: 30 },
  ]);
});

describe('isAfterLastBoatBack', () => {
  const returnTimetable = { isDateInTimetable: true, departures: [ROUND_TRIP] };
  const earlyArrivalTime = '2026-07-06T09:59:00+02:00';

  test('is false a minute before the last boat back departs', () => {
    expect(isAfterLastBoatBack(earlyArrivalTime, returnTimetable, 'Luzern')).toBe(false);
  });

  test('is true at the departure time of the last boat back', () => {
    expect(isAfterLastBoatBack(ROUND_TRIP.departureTime, returnTimetable, 'Luzern')).toBe(true);
  });

  test('is true if no boat calls at the origin', () => {
    expect(isAfterLastBoatBack(earlyArrivalTime, returnTimetable, 'Brunnen')).toBe(true);
  });

  test('is false if the timetable does not cover the date', () => {
    const expiredTimetable = { isDateInTimetable: false, departures: [] };

    expect(isAfterLastBoatBack(earlyArrivalTime, expiredTimetable, 'Luzern')).toBe(false);
  });
});
