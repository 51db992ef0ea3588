const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('wasm');
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/](server[\\/]target|dev[\\/]\.data|test-results)[\\/]/,
].flat();

module.exports = config;
