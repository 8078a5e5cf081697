import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export interface Observation {
  stationNo: string;
  parameterName: string;
  timestamp: string;
  value: number | null;
}

interface FoenState {
  data_live: Observation[];
  data_1hour_mean: Observation[];
  /** Replaces the regular response to a query that contains `series`. */
  override?: { status: number; body: string; series?: string };
}

/** A stand-in for FOEN's GraphQL interface. It answers from `state`, which tests change. */
export async function startFakeFoen() {
  const state: FoenState = { data_live: [], data_1hour_mean: [] };

  function createResponse(query: string): { status: number; body: string } {
    if (state.override && query.includes(state.override.series ?? '')) {
      return state.override;
    }
    const means = state.data_1hour_mean.map(({ stationNo, ...row }) => ({
      ...row,
      station: { no: stationNo },
    }));
    const observations = query.includes('data_live')
      ? { data_live: state.data_live }
      : { data_1hour_mean: means };
    return { status: 200, body: JSON.stringify({ data: { water: { observations } } }) };
  }

  const server = createServer(async (request, response) => {
    const { status, body } = createResponse(((await json(request)) as { query: string }).query);
    response.writeHead(status).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    state,
    close: () => once(server.close(), 'close'),
  };
}
