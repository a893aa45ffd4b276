const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Paper optionally requires this icon set and its 1.3 MB font. The app gives Paper Ionicons.
const UNUSED_ICON_SET = /@expo[\\/]vector-icons[\\/]MaterialCommunityIcons\.js$/;

config.resolver.blockList = [...config.resolver.blockList, UNUSED_ICON_SET];

module.exports = config;
