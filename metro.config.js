const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A named import runs its module when it is first used, not at launch. A default import is not put
// off, and in a browser every import from react-native becomes one.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The benchmark builds its floor page in App's place, so that both get the same toolchain.
if (process.env.APP_IN_PLACE) {
  const standIn = {
    type: 'sourceFile',
    filePath: require.resolve(`./${process.env.APP_IN_PLACE}`),
  };
  config.resolver.resolveRequest = (context, name, platform) =>
    name === './App' ? standIn : context.resolveRequest(context, name, platform);
}

module.exports = config;
