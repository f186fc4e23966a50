const { createMetroConfig } = require('../config/createMetroConfig');

const config = createMetroConfig(__dirname);
// The browser bundle contains expo-sqlite's WebAssembly file, although it never loads it.
config.resolver.assetExts.push('wasm');

module.exports = config;
