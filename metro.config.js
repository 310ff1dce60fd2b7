const { getDefaultConfig } = require('expo/metro-config');

// The app has no native tabs. Without this option expo-router adds their 1 MB icon font to the Android bundle.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

module.exports = getDefaultConfig(__dirname);
