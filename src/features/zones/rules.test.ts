import { ZONE_POSITIONS } from '../../../dev/simulation/zonePositions';
import { createTestZone } from '../../../test/support/createTestZone';
import { readTestPack } from '../../../test/support/readTestPack';
import { createI18n } from '../../i18n/createI18n';
import { summarizeRule } from './describeRule';
import { getLakeIndex, locatePosition } from './lakeIndex';
import { calculateLakeMoment } from './lakeMoment';
import { findRules, findStrictestSpeedZone } from './rules';

const content = readTestPack();
const { t } = createI18n('en');

function listRules(positionName, activity, time, isEngineOff = false) {
  const { zones } = locatePosition(getLakeIndex(content), ZONE_POSITIONS[positionName]);
  const moment = calculateLakeMoment(Date.parse(time), content);
  return findRules(zones, { activity, isEngineOff }, moment).map((rule) => summarizeRule(rule, t));
}

const JULY = '2026-07-06';
const OCTOBER = '2026-10-06';
const LIMIT = '10 km/h limit';
const SHORTEST_ROUTE = '10 km/h · shortest route to shore only';
const NO_WINDSURF = 'No windsurfing here';
const NO_KITE = 'No kitesurfing here';
const NO_WAKEBOARD = 'No wakeboarding here';
const NO_LAUNCHING = 'No launching or landing here';
const LAUNCH_ONLY = 'Launch and land only · shortest route';
const GUIDE_BY_DAY = 'Guide speed 50 km/h by day';
const GUIDE_AT_NIGHT = 'Guide speed 30 km/h at night';
const ENDS_AT_21 = 'Riding ends at 21:00';
const ENDED_AT_21 = 'No riding after 21:00';
const ENDS_AT_SUNSET = expect.stringMatching(/^Riding ends at sunset, 18:5\d$/);
const ENDED_AT_SUNSET = expect.stringMatching(/^No riding after sunset, 18:5\d$/);

/** For each activity, the strictest rule at noon and at 21:30. */
const CASES = [
  {
    positionName: 'lucerneBay',
    date: JULY,
    motor: [LIMIT, LIMIT],
    windsurf: [NO_WINDSURF, NO_WINDSURF],
    kitesurf: [NO_KITE, NO_KITE],
    wakeboard: [NO_WAKEBOARD, NO_WAKEBOARD],
  },
  {
    positionName: 'horwBay',
    date: JULY,
    motor: [LIMIT, LIMIT],
    windsurf: [ENDS_AT_21, ENDED_AT_21],
    kitesurf: [NO_KITE, NO_KITE],
    wakeboard: [NO_WAKEBOARD, NO_WAKEBOARD],
  },
  {
    positionName: 'offBrunnen',
    date: JULY,
    motor: [GUIDE_BY_DAY, GUIDE_AT_NIGHT],
    windsurf: [ENDS_AT_21, ENDED_AT_21],
    kitesurf: [NO_KITE, NO_KITE],
    wakeboard: [ENDS_AT_21, ENDED_AT_21],
  },
  {
    positionName: 'isleten',
    date: JULY,
    motor: [SHORTEST_ROUTE, SHORTEST_ROUTE],
    windsurf: [ENDS_AT_21, ENDED_AT_21],
    kitesurf: [NO_LAUNCHING, ENDED_AT_21],
    wakeboard: [NO_WAKEBOARD, NO_WAKEBOARD],
  },
  {
    positionName: 'isleten',
    date: OCTOBER,
    motor: [SHORTEST_ROUTE, SHORTEST_ROUTE],
    windsurf: [ENDS_AT_SUNSET, ENDED_AT_SUNSET],
    kitesurf: [LAUNCH_ONLY, ENDED_AT_SUNSET],
    wakeboard: [NO_WAKEBOARD, NO_WAKEBOARD],
  },
  {
    positionName: 'openWater',
    date: JULY,
    motor: [GUIDE_BY_DAY, GUIDE_AT_NIGHT],
    windsurf: [ENDS_AT_21, ENDED_AT_21],
    kitesurf: [ENDS_AT_21, ENDED_AT_21],
    wakeboard: [ENDS_AT_21, ENDED_AT_21],
  },
];

describe.each(CASES)('$positionName on $date', ({ positionName, date, ...expectedRules }) => {
  const listDayRules = (activity, isEngineOff) =>
    ['12:00', '21:30'].map((time) =>
      listRules(positionName, activity, `${date}T${time}+02:00`, isEngineOff),
    );

  test.each([...Object.entries(expectedRules), ['sail', expectedRules.motor]])(
    'the strictest rule for %s, at noon and at 21:30',
    (activity, expectedSummaries) => {
      expect(listDayRules(activity).map(([summary]) => summary)).toEqual(expectedSummaries);
    },
  );

  test.each(['paddle', 'passenger', 'sail'])('no rule binds %s without an engine', (activity) => {
    expect(listDayRules(activity, true)).toEqual([[], []]);
  });
});

test('every rule is listed, strictest first', () => {
  expect(listRules('harderband', 'wakeboard', `${JULY}T12:00+02:00`)).toEqual([
    'Closed area · keep out',
    NO_WAKEBOARD,
    SHORTEST_ROUTE,
    ENDS_AT_21,
  ]);
});

test('a launch ban replaces "launch and land only"', () => {
  expect(listRules('isleten', 'kitesurf', `${JULY}T12:00+02:00`)).toEqual([
    NO_LAUNCHING,
    ENDS_AT_21,
  ]);
});

test('travel along the shore of the Alpnachersee needs no shortest route', () => {
  expect(listRules('alpnacherseeShore', 'motor', `${JULY}T12:00+02:00`)).toEqual([LIMIT]);
});

test.each([
  ['2026-05-31T23:59+02:00', []],
  ['2026-06-01T00:00+02:00', ['Closed area · keep out']],
  ['2026-09-30T23:59+02:00', ['Closed area · keep out']],
  ['2026-10-01T00:00+02:00', []],
])('the seasonal closure at Isleten at %s', (time, expectedSummaries) => {
  expect(listRules('isletenLawn', 'paddle', time)).toEqual(expectedSummaries);
});

test.each([
  [`${JULY}T07:59+02:00`, 'No riding before 08:00'],
  [`${JULY}T08:00+02:00`, ENDS_AT_21],
  [`${JULY}T20:59+02:00`, ENDS_AT_21],
  [`${JULY}T21:00+02:00`, ENDED_AT_21],
  ['2026-12-21T08:05+01:00', expect.stringMatching(/^No riding before sunrise, 08:\d\d$/)],
  ['2026-12-21T08:15+01:00', expect.stringMatching(/^Riding ends at sunset, 16:[34]\d$/)],
])('the riding hours at %s', (time, expectedSummary) => {
  expect(listRules('openWater', 'windsurf', time)).toEqual([expectedSummary]);
});

test('the lowest of overlapping limits applies', () => {
  const zones = [10, 6, 8].map((speedLimitKmh) => createTestZone({ speedLimitKmh }));
  expect(findStrictestSpeedZone(zones).speedLimitKmh).toBe(6);
});

test.each([
  ['motor', 'closed'],
  ['windsurf', 'closed'],
  ['paddle', 'no_registered_boats'],
])('an area without registered boats gives %s the rule %s', (activity, expectedKind) => {
  const zones = [createTestZone({ type: 'nature', restriction: 'no_registered_boats' })];
  const moment = calculateLakeMoment(Date.parse(`${JULY}T12:00+02:00`), content);
  expect(findRules(zones, { activity, isEngineOff: false }, moment)[0].kind).toBe(expectedKind);
});
