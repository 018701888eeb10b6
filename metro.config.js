const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

/** The note editor's WebView is an iframe on the desktop. */
const WEB_ALIASES = new Map([['react-native-webview', '@10play/react-native-web-webview']]);

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, (platform === 'web' && WEB_ALIASES.get(name)) || name, platform);

if (process.env.METRO_WORKERS) config.maxWorkers = Number(process.env.METRO_WORKERS);

// NativeWind puts this path into the cache's key. By name, the cache serves every checkout and install.
config.transformerPath = '@expo/metro-config/build/transform-worker/transform-worker';

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
