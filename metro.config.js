const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The flag is written into the code, and Metro would otherwise reuse code built with its old value.
config.cacheVersion = `test-store=${process.env.EXPO_PUBLIC_TEST_STORE ?? ''}`;

// On two cores Metro would use one.
config.maxWorkers = Math.max(2, config.maxWorkers);

module.exports = config;
