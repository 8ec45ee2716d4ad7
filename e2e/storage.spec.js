import { openSqlJs } from '../test/sqlJsConnection';
import { versionOneInstall } from '../test/storageFixtures';
import { copyTexts, readStoredFiles, replaceDatabase } from './storedData';
import { expect, test } from './support';

async function openWith(file, { app, page }) {
  await app.open({ path: 'snippets' });
  await expect(page.getByText('No snippets yet')).toBeVisible();
  await replaceDatabase(page, file);
  await app.open({ path: 'snippets' });
}

test('a version 1 database opens in expo-sqlite', async ({ app, page }) => {
  await openWith((await versionOneInstall()).file, { app, page });
  await expect(page.getByRole('listitem')).toHaveText([/Today is/, /Sign-off/]);
});

test('closing the app in the middle of a run of copies leaves a sound database', async ({ app, page }) => {
  await app.open({ path: 'clipboard', premium: true });
  const texts = Array.from({ length: 300 }, (_, index) => `${index} `.repeat(5000));
  await copyTexts(page.locator('body'), texts.slice(0, 1));
  await expect(page.getByRole('listitem')).toHaveCount(1);
  await copyTexts(page.locator('body'), texts.slice(1));
  await app.reload();
  await expect(page.getByRole('listitem').first()).toBeVisible();

  const database = await openSqlJs((await readStoredFiles(page))['keyboard.db']);
  expect(await database.getAllAsync('PRAGMA integrity_check', [])).toEqual([{ integrity_check: 'ok' }]);
  const rows = await database.getAllAsync('SELECT text_json FROM clips ORDER BY sequence', []);
  expect(rows.map((row) => JSON.parse(row.text_json))).toEqual(texts.slice(0, rows.length));
});

const UNUSABLE = [
  [
    'from a newer release',
    /newer release/,
    async () => (await versionOneInstall('PRAGMA user_version = 99')).file,
  ],
  [
    'that is damaged',
    /could not be opened/,
    async () => (await versionOneInstall()).file.fill('garbage', 0, 100),
  ],
];

for (const [name, message, makeFile] of UNUSABLE) {
  test(`a database ${name} is reported and left as it is, and the keyboard types`, async ({
    app,
    keys,
    page,
  }) => {
    const file = await makeFile();
    await openWith(file, { app, page });
    await expect(page.getByText(message).first()).toBeVisible();

    const field = await app.focus(await app.addField());
    await keys.type('Hello there');
    await expect(field).toHaveValue('Hello there');
    await expect(await keys.openPanel('Clipboard')).toContainText(message);

    expect((await readStoredFiles(page))['keyboard.db'].equals(file)).toBe(true);
  });
}
