const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source is outside this workspace.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
