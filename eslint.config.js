const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

const LAYERS = ['domain', 'services', 'context', 'hooks', 'components', 'screens', 'navigation'];

const PACKAGE_ROOT_IMPORTS = ['lucide-react-native', '@expo-google-fonts/inter'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single icon or font weight; the package root bundles all of them.',
}));

const ZOD_PATTERN = {
  regex: '^zod(?!/v3$)(/|$)',
  message: 'Import zod/v3; Metro bundles every zod locale with the other entry points.',
};

function restrictImports(files, patterns) {
  const devPattern = { regex: '(^|/|@)(dev|test)/', message: 'Source must not import tooling.' };
  const options = { paths: PACKAGE_ROOT_IMPORTS, patterns: [devPattern, ZOD_PATTERN, ...patterns] };
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', options] },
  };
}

function restrictLayerImports(layer, layerIndex) {
  const patterns = LAYERS.slice(layerIndex + 1).map((upperLayer) => ({
    regex: `^(@|(\\.\\./)*\\.\\.)/${upperLayer}/`,
    message: `${layer} must not import from ${upperLayer}.`,
  }));
  if (layer === 'domain') {
    patterns.push({ regex: '^@?(react|expo|i18next)', message: 'domain is pure TypeScript.' });
  }
  return restrictImports([`src/${layer}/**`], patterns);
}

const HERMES_RESTRICTIONS = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  { ignores: ['dist', '**/.expo', 'test-results', 'playwright-report', 'android', 'ios'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      // tsc, Jest and Playwright each fail on an unresolved import.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['index.ts', 'App.tsx', 'src/**'], []),
  ...LAYERS.map(restrictLayerImports),
  { files: ['src/**'], rules: { 'no-restricted-properties': ['error', ...HERMES_RESTRICTIONS] } },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...HERMES_RESTRICTIONS,
        { object: 'Date', property: 'now', message: 'Take nowMs as a parameter.' },
        { object: 'Math', property: 'random', message: 'Take generated ids as parameters.' },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.tsx'],
    ignores: ['**/*.test.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*[lL]abel', 'title', 'caption', 'message', 'placeholder', '.*Hint'],
          },
          'object-properties': { include: ['label', 'title', 'caption', 'message'] },
          callees: { include: ['showToast'] },
          words: { exclude: [/^[^\p{L}]*$/u] },
        },
      ],
    },
  },
]);
