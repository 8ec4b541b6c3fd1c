const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');
const { copyMapWorker } = require('../scripts/copyMapWorker');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
config.resolver.assetExts = appConfig.resolver.assetExts;
config.watchFolders.push(
  ...['src', 'core', 'assets'].map((directory) => path.resolve(__dirname, '..', directory)),
);

copyMapWorker(__dirname);

module.exports = config;
