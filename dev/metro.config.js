const { createMetroConfig } = require('../config/createMetroConfig');

const config = createMetroConfig(__dirname);
// The browser bundle contains expo-sqlite's WebAssembly file, although it never loads it.
config.resolver.assetExts.push('wasm');
// An export inlines this variable, so a cached module would keep the address of an earlier export.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;
