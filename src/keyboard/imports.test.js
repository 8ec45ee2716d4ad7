import { parseSync, traverse } from '@babel/core';
import { existsSync, readFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';

const PROJECT = join(__dirname, '../..');

// Each was read for calls that need an Activity; see docs/android-host.md. Read a new one before adding it.
const WORKS_WITHOUT_AN_ACTIVITY = [
  /^(react|react-native|expo)$/,
  /^expo-(asset|crypto|file-system|font|haptics|linking|localization|sqlite)$/,
  /^react-native-(reanimated|worklets|toast-message|view-shot)$/,
  /^@(shopify\/react-native-skia|expo\/vector-icons|react-native-async-storage\/async-storage)$/,
  /^@expo-google-fonts\//,
  /^(colord|emojibase-data|es-hangul|fflate|image-meta|react-error-boundary|unicode-segmenter|valibot|wanakana|zustand)$/,
];
const NEEDS_A_WINDOW = ['Alert', 'Modal', 'Dimensions', 'useWindowDimensions', 'useColorScheme'];

function importsOf(file) {
  const found = [];
  const options = { configFile: false, babelrc: false, parserOpts: { plugins: ['jsx'] } };
  traverse(parseSync(readFileSync(file, 'utf8'), options), {
    'ImportDeclaration|ExportNamedDeclaration|ExportAllDeclaration'({ node }) {
      const names = node.specifiers?.map(({ imported }) => imported?.name) ?? [];
      if (node.source) found.push({ request: node.source.value, names });
    },
    CallExpression({ node }) {
      const loads = node.callee.name === 'require' || node.callee.type === 'Import';
      if (loads) found.push({ request: node.arguments[0].value, names: [] });
    },
  });
  return found;
}

/** Everything that an Android build can reach from `entry`, lazily or not, short of the files in `stopAt`. */
function walk(entry, stopAt = []) {
  const files = new Set();
  const libraries = [];
  (function visit(file) {
    const name = relative(PROJECT, file).replaceAll('\\', '/');
    if (files.has(name) || stopAt.includes(name)) return;
    files.add(name);
    for (const { request, names } of importsOf(file)) {
      if (!request.startsWith('.')) {
        libraries.push({ library: request.match(/^(@[^/]+\/)?[^/]+/)[0], names, file: name });
        continue;
      }
      const target = join(dirname(file), request);
      const script = [`${target}.js`, join(target, 'index.js')].find((path) => existsSync(path));
      if (script) visit(script);
    }
  })(join(PROJECT, entry));
  return { files: [...files], libraries };
}

const isCompanion = (file) => /^src\/(screens|navigation)\//.test(file);
const unchecked = ({ library }) => !WORKS_WITHOUT_AN_ACTIVITY.some((pattern) => pattern.test(library));
const keyboard = walk('index.js', ['App.js']);

test('the walk follows lazy loads, and would notice the companion', () => {
  expect(keyboard.files).toContain('src/keyboard/panels/ClipboardPanel/index.js');
  const whole = walk('index.js');
  expect(whole.files.filter(isCompanion)).toContain('src/screens/SetupScreen/index.js');
  expect(whole.libraries.filter(unchecked).map(({ library }) => library)).toContain('expo-iap');
});

test('the keyboard reaches no screen', () => {
  expect(keyboard.files.filter(isCompanion)).toEqual([]);
});

test('the keyboard reaches no library that needs an Activity', () => {
  expect(keyboard.libraries.filter(unchecked)).toEqual([]);
});

test('the keyboard uses no part of React Native that belongs to the companion’s window', () => {
  const usesWindow = ({ library, names }) =>
    library === 'react-native' && names.some((name) => NEEDS_A_WINDOW.includes(name));
  expect(keyboard.libraries.filter(usesWindow)).toEqual([]);
});
