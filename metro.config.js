const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Top-level directories that Metro neither watches nor resolves. */
const EXCLUDED_DIRECTORIES = [
  'dev',
  'dist',
  'e2e',
  'screenshots',
  'server',
  'test-results',
];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: { blockList: EXCLUDED_DIRECTORIES.map(createDirectoryPattern) },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
