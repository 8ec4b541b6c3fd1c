const { getDefaultConfig } = require('expo/metro-config');

const { copyMapWorker } = require('./scripts/copyMapWorker');

const config = getDefaultConfig(__dirname);

// Inline requires defer each screen's modules until its first visit, which shortens cold start.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The basemap's tiles and glyphs, and the SQLite build that reads the tiles in a browser.
config.resolver.assetExts.push('mbtiles', 'pbf', 'wasm');

copyMapWorker(__dirname);

// Metro inlines this variable without adding it to its cache key, so a build could ship the
// previous build's address.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;
