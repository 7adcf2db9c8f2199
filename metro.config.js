const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// With inlineRequires, a named import runs its module when it is first used, not at launch. The
// screens and the parts of a question are exempt, so that loading a screen ahead of its use also
// loads everything that it imports.
const filesIn = (folder) =>
  readdirSync(join(__dirname, folder), { recursive: true }).map((file) =>
    join(__dirname, folder, file),
  );
const blockList = Object.fromEntries(
  ['screens', 'components/question'].flatMap(filesIn).map((file) => [file, true]),
);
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
