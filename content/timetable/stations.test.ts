import { STATIONS } from './stations';

test.each(['id', 'name', 'transitStopKey'] as const)('each station has its own %s', (field) => {
  expect(new Set(STATIONS.map((station) => station[field])).size).toBe(STATIONS.length);
});
