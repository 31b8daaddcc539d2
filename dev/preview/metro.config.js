const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// sql.js loads SQLite as a WebAssembly asset.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
  input: '../../client/global.css',
  disableTypeScriptGeneration: true,
});
