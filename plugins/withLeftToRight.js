const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withPlugins,
} = require('expo/config-plugins');

const onAndroid = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:supportsRtl'] = 'false';
    return mod;
  });

// React Native reads this setting as it starts. Set from JavaScript, it would miss the first launch.
const onIos = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: '    RCTI18nUtil.sharedInstance().allowRTL(false)',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'left-to-right',
      comment: '//',
    }).contents;
    return mod;
  });

/**
 * On a phone set to Arabic or Urdu, React Native may reverse every row. A word's letter tiles are a
 * row, so the word would be spelt backwards. This keeps the app left to right on both platforms.
 */
module.exports = (config) => withPlugins(config, [onAndroid, onIos]);
