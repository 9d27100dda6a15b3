const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// SQLite and the barcode decoder are WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
