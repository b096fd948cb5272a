const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// src/ is outside this project root and is not a workspace, so Metro does not watch it by default.
config.watchFolders.push(path.resolve(__dirname, '../src'));

module.exports = config;
