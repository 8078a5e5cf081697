import { once } from 'node:events';
import { createServer } from 'node:http';

import sharp from 'sharp';

import { zipFeed } from './backend/gtfsFeed';
import { readTestPack } from './readTestPack';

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
  const handlers = {
    lakes: (response) => response.end(JSON.stringify({ results: [lake] })),
    tiles: async (response, _zoom, x, y) => response.end(await createTile(x, y)),
    permalink: (response, year) => response.writeHead(302, { location: `/feed/${year}` }).end(),
    feed: (response) => response.end(zipFeed()),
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
