const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// expo-sqlite runs in the browser as WebAssembly.
config.resolver.assetExts.push('wasm');
// An export inlines the API URL, and Metro's cache key does not include environment variables.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;
