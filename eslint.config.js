import js from '@eslint/js';
import stylistic from '@stylistic/eslint-plugin';
import perfectionist from 'eslint-plugin-perfectionist';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const SOURCE = '**/*.{js,jsx}';
const TESTS = '**/*.test.{js,jsx}';

const NATIVE_ONLY = [
  '@react-native-community/(datetimepicker|netinfo)',
  '@react-native-documents/picker',
  'react-native-(config|file-access|geolocation-service|keychain|localize|maps|mmkv|nfc-manager|notify-kit|share)',
  'react-native-quick-(base64|crypto)',
];

const banned = {
  tooling: { regex: '^(\\.+/)+(dev|test|bench)/', message: 'Shipped code never imports dev/, test/ or bench/.' },
  server: { regex: '^(@staffetta/server|#server|(\\.+/)+server/)', message: 'Share code through @staffetta/domain.' },
  phone: { regex: '^(#src|react|(\\.\\./){2,}src/)', message: 'Share code through @staffetta/domain.' },
  node: { regex: '^(node:|pg$|express$)', message: 'This code also runs on the phone.' },
  native: { regex: `^(${NATIVE_ONLY.join('|')})`, message: 'Wrap it in src/device/ and hand it in as a service.' },
  device: { regex: '^(#src|\\.+)/device/', message: 'Only index.js imports an adapter. Call useServices().' },
  perMount: {
    regex: '^(@rneui/themed|react-i18next)$',
    importNames: ['makeStyles', 'useTranslation'],
    message: 'It does its work again at each mount. Use #src/theme/make-styles.js or useWords().',
  },
};

const importsExcept = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const NOT_IN_HERMES = 'Hermes, the engine on the phone, lacks it.';

const iteratorHelpers = {
  selector:
    'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|toArray|take|drop)$/]' +
    '[callee.object.callee.property.name=/^(values|keys|entries)$/][callee.object.arguments.length=0]',
  message: `${NOT_IN_HERMES} Spread the iterator into an array first.`,
};

const colours = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\(|white$|black$)/]',
  message: 'Take colours from the theme.',
};

const visibleStrings = [
  'JSXText[value=/[A-Za-z]/]',
  ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=/[A-Za-z]/]',
  'JSXAttribute[name.name=/^(aria-label|accessibilityLabel|label|title|subtitle|placeholder|message|hint)$/] > Literal',
].map((selector) => ({ selector, message: 'Take words from the translations: t(key).' }));

export default defineConfig([
  globalIgnores(['android', 'ios', 'out', 'test-results', '**/node_modules']),
  {
    files: ['**/*.{js,jsx,cjs}'],
    extends: [js.configs.recommended],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { '@stylistic': stylistic, perfectionist, react },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat['jsx-runtime'].rules,
      '@stylistic/padding-line-between-statements': [
        'error',
        { blankLine: 'always', prev: ['const', 'let', 'block-like'], next: '*' },
        { blankLine: 'any', prev: ['const', 'let'], next: ['const', 'let'] },
      ],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'perfectionist/sort-imports': [
        'error',
        { groups: [['builtin', 'external'], 'subpath', ['parent', 'sibling', 'index'], 'unknown'] },
      ],
      'perfectionist/sort-named-imports': 'error',
      'prefer-const': 'error',
      // A leaked 0 or '' outside <Text> crashes React Native, while the browser shows nothing wrong.
      'react/jsx-no-leaked-render': ['error', { validStrategies: ['ternary', 'coerce'] }],
      'react/jsx-sort-props': [
        'error',
        { callbacksLast: true, ignoreCase: true, reservedFirst: true, shorthandFirst: true },
      ],
      'react/prop-types': 'off',
    },
  },
  {
    files: ['*.{js,cjs}', `{server,dev,test,bench}/${SOURCE}`],
    languageOptions: { globals: globals.node },
  },
  {
    files: [`{dev,test,bench}/${SOURCE}`],
    languageOptions: { globals: globals.browser },
  },
  {
    files: [`test/screens/${SOURCE}`],
    languageOptions: { globals: globals.jest },
  },
  {
    files: [`{src,dev}/${SOURCE}`],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/exhaustive-deps': 'error', 'react-hooks/rules-of-hooks': 'error' },
  },
  {
    files: [`{src,domain}/${SOURCE}`, 'index.js'],
    ignores: [TESTS],
    languageOptions: { globals: { ...globals['shared-node-browser'], __DEV__: 'readonly' } },
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'FinalizationRegistry', 'structuredClone', 'Temporal', 'TextDecoder'].map((name) => ({
          name,
          message: NOT_IN_HERMES,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Object', property: 'groupBy' },
          ...['ListFormat', 'PluralRules', 'RelativeTimeFormat'].map((property) => ({ object: 'Intl', property })),
        ].map((member) => ({ ...member, message: NOT_IN_HERMES })),
      ],
      'no-restricted-syntax': ['error', iteratorHelpers],
    },
  },
  {
    files: [`src/${SOURCE}`],
    ignores: ['src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', iteratorHelpers, colours, ...visibleStrings] },
  },
  {
    files: [`domain/${SOURCE}`],
    ignores: [TESTS],
    rules: importsExcept(banned.tooling, banned.server, banned.phone, banned.node),
  },
  {
    files: [`src/${SOURCE}`],
    rules: importsExcept(banned.tooling, banned.server, banned.node, banned.native, banned.device, banned.perMount),
  },
  {
    files: [`src/device/${SOURCE}`, 'index.js'],
    rules: importsExcept(banned.tooling, banned.server, banned.node),
  },
  {
    files: [`server/${SOURCE}`],
    rules: importsExcept(banned.tooling, banned.phone),
  },
]);
