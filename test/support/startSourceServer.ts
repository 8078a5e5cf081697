import { once } from 'node:events';
import { createServer } from 'node:http';

import { strToU8, zipSync } from 'fflate';
import sharp from 'sharp';

import { readTestPack } from './readTestPack';

/** One boat from Weggis to Vitznau, on the first and last date of timetable year 2026. */
const FEED_FILES = {
  'routes.txt': 'route_id,route_type\nline,1000',
  'trips.txt': 'route_id,service_id,trip_id\nline,service,trip',
  'stops.txt': 'stop_id,stop_name,didok\nfrom,Weggis,8508463\nto,Vitznau,8508464',
  'stop_times.txt':
    'trip_id,stop_id,stop_sequence,arrival_time,departure_time\n' +
    'trip,from,1,10:00:00,10:00:00\ntrip,to,2,10:15:00,10:15:00',
  'calendar_dates.txt': 'service_id,date,exception_type\nservice,20251214,1\nservice,20261212,1',
};

/** The red and green channels hold the tile's x and y, modulo 256. */
function createTile(x, y) {
  const background = { r: x % 256, g: y % 256, b: 0 };
  return sharp({ create: { width: 256, height: 256, channels: 3, background } })
    .png()
    .toBuffer();
}

/** Serves valid sources on the loopback interface. Replace one of `handlers` to make it fail. */
export async function startSourceServer() {
  const lake = { geometry: readTestPack().lake.shoreline, properties: { gewaesserkennzahl: 9179 } };
  const feedEntries = Object.entries(FEED_FILES).map(([name, text]) => [name, strToU8(text)]);
  const handlers = {
    lakes: (response) => response.end(JSON.stringify({ results: [lake] })),
    tiles: async (response, _zoom, x, y) => response.end(await createTile(x, y)),
    permalink: (response, year) => response.writeHead(302, { location: `/feed/${year}` }).end(),
    feed: (response) => response.end(zipSync(Object.fromEntries(feedEntries))),
  };
  const requestedPaths = [];
  const server = createServer((request, response) => {
    requestedPaths.push(request.url);
    const [name, ...parameters] = request.url.slice(1).split('/');
    handlers[name](response, ...parameters);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const origin = `http://127.0.0.1:${server.address().port}`;
  return {
    handlers,
    requestedPaths,
    urls: {
      lakes: `${origin}/lakes`,
      terrainTile: `${origin}/tiles/{z}/{x}/{y}`,
      gtfs: `${origin}/permalink/{year}`,
    },
    stopServer: () => server.close().closeAllConnections(),
  };
}
