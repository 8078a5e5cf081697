import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

type ProxyMode = 'forward' | 'reset' | 'stall';

/** Forwards to PostgreSQL, and simulates an outage without stopping it. */
export async function startTcpProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5_432) };
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forward';

  function relayData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.on('data', (bytes) => mode === 'forward' && destination.write(bytes));
    source.on('error', () => destination.destroy()).on('close', () => destination.destroy());
  }

  const server = createServer((client) => {
    if (mode === 'reset') {
      client.resetAndDestroy();
      return;
    }
    const upstream = connect(target);
    relayData(client, upstream);
    relayData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function setMode(nextMode: ProxyMode): void {
    mode = nextMode;
    if (mode === 'reset') {
      sockets.forEach((socket) => socket.destroy());
    }
  }

  return {
    url: url.href,
    setMode,
    async close(): Promise<void> {
      setMode('reset');
      await once(server.close(), 'close');
    },
  };
}
