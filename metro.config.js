const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const defaults = getDefaultConfig(__dirname);

// Emulator data and build output change all the time, and none of it is source.
const localFolder = path.join(__dirname, '.local').replace(/\W/g, '\\$&');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: { blockList: [defaults.resolver.blockList, new RegExp(`^${localFolder}\\b`)].flat() },
  transformer: {
    // Metro's module transform emits less code than Babel's, which the size limit requires.
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
  },
};

// Adds the debug ID that pairs a bundle with its source map, and omits Sentry's browser-only code.
module.exports = withSentryConfig(mergeConfig(defaults, config), {
  includeWebReplay: false,
  includeWebFeedback: false,
  // The debug entry does not start Sentry, and release.json is the only settings file.
  enableSourceContextInDevelopment: false,
  optionsFile: false,
});
