import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

export interface StaticServer {
  url: string;
  close: () => void;
}

/** Serves a web export on an ephemeral loopback port, with `index.html` for the app's routes. */
export async function serveWebExport(exportDirectory: string): Promise<StaticServer> {
  const server = createServer(sirv(exportDirectory, { single: true, etag: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
