const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  // NativeWind's default rem on the phone is 14.
  inlineRem: 16,
  // Otherwise each start and export rewrites tsconfig.json.
  disableTypeScriptGeneration: true,
});
