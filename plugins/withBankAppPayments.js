const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * A payment may send the parent to a bank's app for approval. In Expo's default launch mode,
 * `singleTask`, coming back closes Google Play's payment sheet, which cancels the purchase.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    activity.$['android:launchMode'] = 'singleTop';
    return mod;
  });
