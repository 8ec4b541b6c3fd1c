import { Resvg } from '@resvg/resvg-js';
import { fastify } from 'fastify';

import type { Catalog, CatalogLaunch } from '../../core/schemas/catalog';
import { SECOND_MS } from '../../core/time/durations';
import type { Clock } from '../../server/context';

export interface FakeCamera {
  /** Returns `catalog` with every camera served by this fake, and one added at Vilano Ramp. */
  replaceCameras: (catalog: Catalog) => Catalog;
  setOutage: (isDown: boolean) => void;
  getRequestCount: () => number;
  close: () => Promise<void>;
}

const SAMPLE_LAUNCH_ID = 'fl-vilano-ramp';
const SAMPLE_CAMERA = { name: 'Sample inlet camera', lat: 29.911, lon: -81.29 };

/** Draws a seascape whose ripples move with `time`, so that a refresh is visible. */
function renderFrame(time: number): Buffer {
  const dashOffset = Math.round(time / SECOND_MS) % 997;
  const ripples = Array.from({ length: 9 }, (_, row) => {
    const dashes = `stroke-dasharray="${14 + row * 7} ${46 + row * 13}" stroke-dashoffset="${dashOffset * (row + 1)}"`;
    return `<path d="M0 ${222 + row * (6 + row * 2)}H720" stroke="#cfe9f5" stroke-opacity=".5" stroke-width="2" ${dashes}/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="405">
    <rect width="720" height="215" fill="#b9dcf2"/><circle cx="570" cy="80" r="32" fill="#fff6d8"/>
    <path d="M0 215v-24q110-22 200 6t110 18z" fill="#5f8466"/>
    <rect y="215" width="720" height="190" fill="#27789e"/>${ripples.join('')}
    <path d="M470 290v-84" stroke="#4a3b2e" stroke-width="6"/><path d="m470 170 22 40h-44z" fill="#c62828"/>
  </svg>`;
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
}

export async function startFakeCamera(clock: Clock): Promise<FakeCamera> {
  let hasOutage = false;
  let requestCount = 0;
  const app = fastify({ forceCloseConnections: true });
  app.get('/frame', (_request, reply) => {
    requestCount += 1;
    // NDBC reports a missing picture as text with status 200.
    if (hasOutage) return reply.type('text/html').send('No recent image is available.');
    return reply.type('image/png').send(renderFrame(clock.now()));
  });
  const url = `${await app.listen({ host: '127.0.0.1', port: 0 })}/frame`;

  function replaceCamera(launch: CatalogLaunch): CatalogLaunch {
    const camera = launch.id === SAMPLE_LAUNCH_ID ? SAMPLE_CAMERA : launch.camera;
    return camera ? { ...launch, camera: { ...camera, url } } : launch;
  }

  return {
    replaceCameras: (catalog) => ({ ...catalog, launches: catalog.launches.map(replaceCamera) }),
    setOutage(isDown) {
      hasOutage = isDown;
    },
    getRequestCount: () => requestCount,
    close: () => app.close(),
  };
}
