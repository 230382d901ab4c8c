const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The default covers the workspaces but not ../src, which silently disables Fast Refresh.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
