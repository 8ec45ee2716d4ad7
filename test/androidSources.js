// Reads the host module's Kotlin and XML as text, since nothing here can build them.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

export const PROJECT = path.join(__dirname, '..');
export const MODULE_SOURCES = path.join(PROJECT, 'modules/keyboard-host/android/src/main');
const KOTLIN = path.join(MODULE_SOURCES, 'java/app/coralkeyboard/host');

export const readText = (...parts) => readFileSync(path.join(...parts), 'utf8');
export const readKotlin = (name) => readText(KOTLIN, name);
export const allKotlin = () => readdirSync(KOTLIN).map(readKotlin).join('\n');
export const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignoreDeclaration: true,
  isArray: (name, location, isLeaf, isAttribute) => !isAttribute,
});

/** The root element, with its children in arrays. Throws on malformed XML. */
export const readXml = (...parts) => Object.values(parser.parse(readText(...parts), true))[0][0];

/** What KeyboardHostModule.kt declares. A function is `{ async, parameters: [Kotlin type] }`. */
export function declaredModule() {
  const source = readKotlin('KeyboardHostModule.kt');
  const functions = [...source.matchAll(/(Async)?Function\("(\w+)"\) \{(.*)/g)].map(
    ([, async, name, parameters]) => [
      name,
      {
        async: Boolean(async),
        parameters: captures(parameters, /: (\w+)/g).filter((type) => type !== 'Promise'),
      },
    ],
  );
  return {
    name: captures(source, /Name\("(\w+)"\)/g)[0],
    events: captures(source.match(/Events\(.*\)/)[0], /"(\w+)"/g),
    functions: Object.fromEntries(functions),
  };
}
