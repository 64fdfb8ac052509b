const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');

// obscenity's ES module wrapper needs Node's interop. Its package sends phones
// to the CommonJS build, and this does the same for the web.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === 'obscenity' ? { ...context, isESMImport: false } : context,
    name,
    platform,
  );

module.exports = config;
