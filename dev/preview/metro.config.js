const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const { cacheVersion } = require('../../metro.config');

const config = getDefaultConfig(__dirname);
config.cacheVersion = cacheVersion;
config.watchFolders = [path.resolve(__dirname, '../..')];

module.exports = config;
