import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

const PROJECT = join(__dirname, '../..');

// Expo and React Native list their build tools as dependencies, and none of those reaches the app.
const TOOLING =
  /^(@babel\/(?!runtime)|babel-|@types\/|@jest\/|jest|metro(?!-runtime)|hermes-|@expo\/(?!vector-icons|metro-runtime|devtools)|@react-native\/(?!assets-registry|js-polyfills|normalize-colors|virtualized-lists)|expo-modules-autolinking|react-devtools|react-native-skia-|(semver|yargs|glob|commander|ws|chalk|ajv|sharp|tinyglobby|cross-fetch|resolve-from|convert-source-map)$)/;

// Listed as dependencies, but in neither bundle: types, Node helpers, and code that nothing here imports.
const UNBUNDLED = new Set(
  `@webgpu/types anser ansi-regex asap debug expo-build-properties expo-modules-jsi fbjs-css-vars js-tokens
   loose-envify ms object-assign rtl-detect setimmediate sf-symbols-typescript standard-navigation type-fest
   ua-parser-js`.split(/\s+/),
);

export const inModules = (path) => join(PROJECT, 'node_modules', path);
export const readText = (path) => readFileSync(path, 'utf8').replaceAll('\r', '').trim();
const manifestIn = (folder) => JSON.parse(readText(join(folder, 'package.json')));

/** `{ name, licence, text }` of an installed package. `text` is null when it ships no licence file. */
export function describePackage(name, folder = inModules(name)) {
  const files = readdirSync(folder).filter((file) => /^licen[cs]e(_font|\.\w+|-mit)?$/i.test(file));
  const file = files.find((one) => /font/i.test(one)) ?? files[0];
  const { license, author } = manifestIn(folder);
  return {
    name,
    licence: license,
    author: author?.name ?? author,
    text: file ? readText(join(folder, file)) : null,
  };
}

/** The app's dependencies and theirs, by name. */
export function shippedPackages() {
  const found = new Map();
  (function visit(parent) {
    for (const name of Object.keys(manifestIn(parent).dependencies ?? {})) {
      if (found.has(name) || TOOLING.test(name) || UNBUNDLED.has(name)) continue;
      const folder = [join(parent, 'node_modules', name), inModules(name)].find((path) => existsSync(path));
      found.set(name, describePackage(name, folder));
      visit(folder);
    }
  })(PROJECT);
  return [...found.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
}
