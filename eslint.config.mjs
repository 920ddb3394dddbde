import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const DEVELOPMENT_IMPORTS = {
  regex: String.raw`^\.{1,2}/(\.\./)*(dev|test)(/|$)|^react-(dom|native-web)`,
  message: 'Shipped code must not import dev/, test/ or a browser renderer.',
};
const PLATFORM_IMPORTS = {
  regex: String.raw`^\.{1,2}/(\.\./)*(src/)?platform(/|$)`,
  message: 'Only index.js imports src/platform. Use the adapter that the runtime provides.',
};
const NATIVE_MODULE_IMPORTS = {
  group: [
    '@notifee/react-native',
    '@react-native-community/geolocation',
    '@react-native-community/netinfo',
    'react-native-background-fetch',
    'react-native-background-geolocation',
    'react-native-bootsplash',
    'react-native-cloud-storage',
    'react-native-device-info',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-maps',
    'react-native-mmkv',
    'react-native-permissions',
  ],
  message: 'Only src/platform imports native-only modules.',
};
const USER_INTERFACE_IMPORTS = {
  regex: String.raw`^react(-redux)?$|^(\.\./)+(components|hooks|navigation|screens)(/|$)`,
  message: 'src/api, src/services, src/store and src/utils must run without React.',
};
const APP_IMPORTS = [DEVELOPMENT_IMPORTS, PLATFORM_IMPORTS, NATIVE_MODULE_IMPORTS];

const COLOR_PATTERN = String.raw`/^#[\da-f]{3,8}$|\b(rgb|hsl)a?\(/i`;
const COLOR_LITERALS = {
  selector: [
    `Literal[value=${COLOR_PATTERN}]`,
    `TemplateElement[value.raw=${COLOR_PATTERN}]`,
    'Property[key.name=/[cC]olor$/] > Literal.value[value=/^(black|white|gr[ae]y|red|green|blue)$/]',
  ].join(', '),
  message: 'Colour literals belong in src/config/theme.js.',
};
const WEB_PLATFORM_CHECKS = {
  selector: [
    'BinaryExpression > Literal[value="web"]',
    'CallExpression[callee.object.name="Platform"] Property[key.name="web"]',
  ].join(', '),
  message: 'Shipped code must not branch on the web platform.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig([
  globalIgnores(['android/', 'ios/', 'server/', 'build/', 'coverage/', 'test-results/']),
  {
    files: ['**/*.{js,jsx,mjs}'],
    extends: [js.configs.recommended],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-expressions': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-useless-return': 'error',
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  { files: ['**/*.{js,jsx}'], extends: [reactHooks.configs.flat.recommended] },

  {
    files: ['index.js', 'App.jsx', 'src/**'],
    // The DOM's Text global would hide a missing import of the Text component.
    languageOptions: { globals: { ...globals['react-native'], Text: 'off' } },
    rules: { 'no-restricted-syntax': ['error', COLOR_LITERALS, WEB_PLATFORM_CHECKS] },
  },
  {
    files: ['src/config/theme.js'],
    rules: { 'no-restricted-syntax': ['error', WEB_PLATFORM_CHECKS] },
  },
  restrictImports(['App.jsx', 'src/**'], APP_IMPORTS),
  restrictImports(['src/{api,services,store,utils}/**'], [...APP_IMPORTS, USER_INTERFACE_IMPORTS]),
  restrictImports(['index.js', 'src/platform/**'], [DEVELOPMENT_IMPORTS]),
  restrictImports(['dev/**'], [PLATFORM_IMPORTS, NATIVE_MODULE_IMPORTS]),

  { files: ['dev/**/*.{js,jsx}', 'test/e2e/**'], languageOptions: { globals: globals.browser } },
  { files: ['**/*.mjs', '*.config.js', 'scripts/**'], languageOptions: { globals: globals.node } },
  {
    files: ['test/**/*.{js,jsx}'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
