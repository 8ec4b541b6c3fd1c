const { cpSync } = require('node:fs');
const path = require('node:path');

const WORKER_FILE_NAME = 'maplibre-gl-worker.mjs';

/** Metro does not emit maplibre-gl's worker, so the web app serves it from `public/`. */
function copyMapWorker(projectDirectory) {
  cpSync(
    require.resolve(`maplibre-gl/dist/${WORKER_FILE_NAME}`),
    path.join(projectDirectory, 'public', WORKER_FILE_NAME),
  );
}

module.exports = { copyMapWorker };
