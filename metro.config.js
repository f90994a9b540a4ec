const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// A release build inlines this variable, and Metro would otherwise reuse the value of an earlier build.
config.cacheVersion = `${config.cacheVersion}:${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = withNativeWind(config, {
  input: './global.css',
  // NativeWind's default rem on the phone is 14.
  inlineRem: 16,
  // Otherwise each start and export rewrites tsconfig.json.
  disableTypeScriptGeneration: true,
});
