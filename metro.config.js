const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { join, sep } = require('node:path');
const { loadApiUrl } = require('./scripts/api-url');

// The server's packages and its growing recordings would otherwise be crawled and watched.
const IGNORED_DIRECTORIES = ['server', '.data'];

function createDirectoryPattern(directory) {
  return new RegExp(`^${join(__dirname, directory, sep).replace(/\W/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines `API_URL`, and Metro's cache would keep the previous value.
  cacheVersion: loadApiUrl(),
  resolver: { blockList: [defaultConfig.resolver.blockList, IGNORED_DIRECTORIES.map(createDirectoryPattern)].flat() },
});
