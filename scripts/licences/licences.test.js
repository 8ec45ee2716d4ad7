import sections from '../../assets/licences.json';
import { dependencies } from '../../package.json';

const credits = sections.flatMap((section) => section.credits);
const plain = (text) => text.toLowerCase().replaceAll('-', ' ');

test('every dependency is credited, or `npm run build:licences` is due', () => {
  const named = new Set(credits.flatMap(({ name, detail }) => [name, ...detail.split(/,? /)]).map(plain));
  const shortName = (name) => plain(name.replace(/^@(expo-google-fonts|fontsource)\//, ''));
  expect(Object.keys(dependencies).filter((name) => !named.has(shortName(name)))).toEqual([]);
});

test.each([
  ['SCOWL', 'Kevin Atkinson'],
  ['SCOWL', 'Princeton University'],
  ['IPAdic', 'NO WARRANTY'],
  ['Mozc dictionary', 'Google Inc.'],
  ['rime-pinyin-simp', 'Apache License'],
  ['Game Icons', 'creativecommons.org/licenses/by/3.0'],
  ['Lora', 'Reserved Font Name'],
])('%s carries the notice that its licence asks for (%s)', (name, words) => {
  expect(credits.find((credit) => credit.name === name).notice).toContain(words);
});
