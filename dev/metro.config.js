const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList = productionConfig.resolver.blockList;

module.exports = config;
