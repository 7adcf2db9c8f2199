const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const MAY_IMPORT = {
  navigation: ['screens', 'components', 'stores', 'theme', 'rules'],
  screens: ['components', 'stores', 'theme', 'rules'],
  components: ['theme', 'rules'],
  stores: ['services', 'rules'],
  services: ['rules'],
  theme: [],
  rules: [],
};
const layers = Object.keys(MAY_IMPORT);
const zones = layers.map((layer) => ({
  target: `./${layer}`,
  from: [...layers, 'testing']
    .filter((other) => other !== layer && !MAY_IMPORT[layer].includes(other))
    .map((other) => `./${other}`),
}));

const missingFromHermes = [{ property: 'toSorted' }, { property: 'groupBy' }].map((member) => ({
  ...member,
  message: 'Hermes does not have it.',
}));
const heavyRoots = [
  { name: 'zod', message: 'Import zod/v3.' },
  { name: 'date-fns', message: 'Import date-fns/<function>.' },
  { name: '@expo/vector-icons', message: 'Use components/Icon.js.' },
];
const privatePaths = {
  group: ['@expo/vector-icons/build/*'],
  message: 'These paths are private, and can change in any release.',
};
const fontWeight = {
  selector: ":matches(Property[key.name='fontWeight'], JSXAttribute[name.name='fontWeight'])",
  message: 'Use BOLD from theme/metrics. Android fakes a weight set on top of a font file.',
};

module.exports = defineConfig([
  globalIgnores(['dist', 'dist-*', '.expo', 'android', 'ios', 'test-results']),
  expo,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.js', ...layers.map((layer) => `${layer}/**`)],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-properties': ['error', ...missingFromHermes],
      'no-restricted-imports': ['error', { paths: heavyRoots, patterns: [privatePaths] }],
      'no-restricted-syntax': ['error', fontWeight],
    },
  },
  {
    files: ['rules/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: heavyRoots, patterns: ['react*', 'expo*', '@react-*', 'zustand'] },
      ],
    },
  },
  {
    files: ['App.js', 'screens/**', 'components/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        fontWeight,
        { selector: 'Literal[value=/^(#[0-9a-f]{3}|rgb)/i]', message: 'Colours live in theme/.' },
      ],
    },
  },
  { files: ['**/*.test.js', 'testing/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.mjs', '*.config.js', 'plugins/**'],
    languageOptions: { globals: globals.node },
  },
]);
