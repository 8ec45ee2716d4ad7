import sections from '../../assets/licences.json';
import { dependencies } from '../../package.json';

const credits = sections.flatMap((section) => section.credits);
const plain = (text) => text.toLowerCase().replaceAll('-', ' ');

test('every shipped dependency is credited, or `npm run build:licences` is due', () => {
  const named = new Set(credits.flatMap(({ name, detail }) => [name, ...detail.split(/,? /)]).map(plain));
  const shortName = (name) => plain(name.replace(/^@(expo-google-fonts|fontsource)\//, ''));
  const uncredited = Object.keys(dependencies).filter((name) => !named.has(shortName(name)));
  // A config plugin, which runs only while the app is built.
  expect(uncredited).toEqual(['expo-build-properties']);
});

test.each([
  ['SCOWL', 'Kevin Atkinson'],
  ['SCOWL', 'Princeton University'],
  ['IPAdic', 'NO WARRANTY'],
  ['Mozc dictionary', 'Google Inc.'],
  ['rime-pinyin-simp', 'Apache License'],
  ['Game Icons', 'creativecommons.org/licenses/by/3.0'],
  ['Google Play Billing Library', 'developer.android.com/studio/terms'],
  ['Lora', 'Reserved Font Name'],
])('%s carries the notice that its licence asks for (%s)', (name, words) => {
  expect(credits.find((credit) => credit.name === name).notice).toContain(words);
});
