const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaults = getDefaultConfig(__dirname);

// Emulator data and build output change all the time, and none of it is source.
const localFolder = path.join(__dirname, '.local').replace(/\W/g, '\\$&');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: { blockList: [defaults.resolver.blockList, new RegExp(`^${localFolder}\\b`)].flat() },
};

module.exports = mergeConfig(defaults, config);
