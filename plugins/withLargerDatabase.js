const { AndroidConfig } = require('expo/config-plugins');

const SIZE_IN_MB = 200;

/** Android's AsyncStorage stops at 6 MB unless told otherwise, and mock history has no cap. */
module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => String(SIZE_IN_MB) }],
  'withLargerDatabase',
);
