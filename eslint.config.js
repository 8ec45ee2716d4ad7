const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const TESTS = ['**/*.test.js', 'test/**'];
const forbid = (files, group, message) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});
const zone = (target, from, message, except) => ({ target, from, message, except });

module.exports = [
  { ignores: ['android/', 'dist/', '.expo/', 'test-results/'] },
  ...expo,
  {
    rules: {
      'import/named': 'error',
      'no-console': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            zone('src/typing', 'src', 'typing/ is handed what it needs from above.', ['./typing']),
            zone(
              ['src/keyboard', 'src/skins', 'src/services'],
              ['src/screens', 'src/navigation'],
              'The keyboard reaches no screen.',
            ),
            zone(['src/skins', 'src/services'], 'src/keyboard', 'Skins and services sit below the surface.'),
            zone('src', ['scripts', 'test'], 'The app ships no tooling.'),
          ],
        },
      ],
    },
  },
  forbid(
    ['src/typing/**'],
    ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@shopify/*', '@react-*/*'],
    'typing/ is plain JavaScript.',
  ),
  forbid(
    ['src/keyboard/**', 'src/skins/drawing/**'],
    [
      '@react-navigation/*',
      '@gorhom/*',
      'react-native-safe-area-context',
      'expo-iap',
      'expo-*-picker',
      'expo-sharing',
    ],
    'This needs an Activity, and the keyboard has none.',
  ),
  {
    files: [
      'scripts/**',
      'e2e/**',
      '*.config.js',
      'modules/*/plugin/**',
      'modules/*/app.plugin.js',
      ...TESTS,
    ],
    languageOptions: { globals: globals.node },
    rules: { 'no-console': 'off' },
  },
  { files: TESTS, languageOptions: { globals: globals.jest } },
];
