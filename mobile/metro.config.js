const { getDefaultConfig } = require('expo/metro-config');

const { withAppOptions } = require('./metro-options');

module.exports = withAppOptions(getDefaultConfig(__dirname));
