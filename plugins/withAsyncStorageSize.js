const { withGradleProperties } = require('expo/config-plugins');

const STORAGE_SIZE_MB = 200;

/** Raises Android's 6 MB AsyncStorage default, which a few large lists would fill. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== key),
      { type: 'property', key, value: String(STORAGE_SIZE_MB) },
    ];
    return gradleConfig;
  });
};
