import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Starts a loopback proxy to `targetUrl` that a test can pause or take offline. */
export async function startTcpProxy(targetUrl: string, defaultPort?: number) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isOnline = true;
  let isPaused = false;

  const server = createServer((socket) => {
    if (!isOnline) return socket.destroy();
    sockets.add(socket);
    if (isPaused) socket.cork();
    const upstream = connect(Number(port || defaultPort), hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  /** Going offline drops the open connections and rejects new ones. */
  function setOnline(value: boolean) {
    isOnline = value;
    if (!isOnline) sockets.forEach((socket) => socket.destroy());
  }

  /** A paused proxy keeps its connections open and withholds the target's responses. */
  function setPaused(value: boolean) {
    isPaused = value;
    sockets.forEach((socket) => (isPaused ? socket.cork() : socket.uncork()));
  }

  function close() {
    setOnline(false);
    server.close();
  }

  const proxyUrl = new URL(targetUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url: proxyUrl.href, setOnline, setPaused, close };
}
