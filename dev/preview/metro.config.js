const { getDefaultConfig } = require('expo/metro-config');

const { withAppOptions } = require('@liftgate/mobile/metro-options');

module.exports = withAppOptions(getDefaultConfig(__dirname));
