const { version: runtimeVersion } = require('@babel/runtime/package.json');

// These packages reassign exported variables, which Metro's module transform does not support.
const LIVE_BINDING_PACKAGES = /node_modules[\\/](nitro-core|@firebase[\\/]webchannel-wrapper)[\\/]/;

function createPreset({ disableImportExportTransform }) {
  return [
    'module:@react-native/babel-preset',
    // Without the version, Babel copies its newer helpers into every file that uses them.
    { enableBabelRuntime: runtimeVersion, disableImportExportTransform },
  ];
}

module.exports = api => {
  const isMetro = api.caller(caller => caller?.name === 'metro');
  return {
    // Metro transforms imports and exports itself (see metro.config.js). Jest needs Babel to.
    presets: [createPreset({ disableImportExportTransform: isMetro })],
    plugins: ['react-native-worklets/plugin'],
    overrides: [
      {
        test: (filename = '') => LIVE_BINDING_PACKAGES.test(filename),
        presets: [createPreset({ disableImportExportTransform: false })],
      },
    ],
  };
};
