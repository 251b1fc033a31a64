const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android's AsyncStorage refuses writes past 6 MB unless this property raises the limit. */
module.exports = function withRecordDatabaseSize(config, { megabytes }) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return mod;
  });
};
