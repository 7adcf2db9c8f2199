const { readdirSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// With inlineRequires, a named import runs its module when it is first used, not at launch. The
// folders below are exempt, so that loading a screen ahead of its use also loads what it imports.
const LOADED_WHOLE = [
  join(__dirname, 'screens'),
  join(__dirname, 'components/question'),
  dirname(require.resolve('date-fns')),
];
const filesIn = (folder) =>
  readdirSync(folder, { recursive: true }).map((file) => join(folder, file));
const blockList = Object.fromEntries(LOADED_WHOLE.flatMap(filesIn).map((file) => [file, true]));
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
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
