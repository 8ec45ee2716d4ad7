import { setTimeout as pause } from 'node:timers/promises';
import { expect, test } from './support';

const KEY_INTERVAL_MS = 1000 / 15;
const PANGRAMS =
  'the quick brown fox jumps over the lazy dog while five boxing wizards all pass good coffee ';

test('acceptance 7: a double space ends the sentence, and the next letter is a capital', async ({
  app,
  keys,
}) => {
  await app.open({ path: 'settings' });
  await app.focus();
  await keys.tap('Shift');
  await keys.type('hello');
  await keys.tapTwice('Space');
  await expect(app.testField).toHaveValue('hello. ');

  await keys.tap('W');
  await expect(app.testField).toHaveValue('hello. W');
});

test('"Hello, world." is typed on our own keys, and so are symbols', async ({ app, keys }) => {
  await app.open({ path: 'settings' });
  await app.focus();
  await keys.type('Hello, world.');
  await expect(app.testField).toHaveValue('Hello, world.');
  await keys.type(' 2+2=4!');
  await expect(app.testField).toHaveValue('Hello, world. 2+2=4!');
});

test('500 characters from two overlapping fingers at 15 keys a second arrive exactly', async ({
  app,
  keys,
}) => {
  const text = PANGRAMS.repeat(6).slice(0, 500);
  await app.open({ path: 'settings', settings: { autoCap: false } });
  await app.focus();
  const centres = await keys.centres();
  const finger = (index) => ({ id: index % 2, ...centres[text[index] === ' ' ? 'Space' : text[index]] });

  // Each finger lifts half a beat after the next has landed. Nothing waits for the page to keep up.
  const sent = [];
  const start = Date.now();
  const until = (beat) => pause(Math.max(0, start + beat * KEY_INTERVAL_MS - Date.now()));
  for (let index = 0; index <= text.length; index += 1) {
    await until(index);
    if (index < text.length)
      sent.push(keys.touch('touchStart', index > 0 ? [finger(index - 1), finger(index)] : [finger(0)]));
    await until(index + 0.5);
    if (index > 0) sent.push(keys.touch('touchEnd', [finger(index - 1)]));
  }
  await Promise.all(sent);

  await expect(app.testField).toHaveValue(text);
});

test('a cancelled touch types nothing', async ({ app, keys }) => {
  await app.open({ path: 'settings' });
  await app.focus();
  await keys.touch('touchStart', [await keys.centreOf('G')]);
  await keys.touch('touchCancel', []);
  await keys.tap('A');
  await expect(app.testField).toHaveValue('A');
});

test('a screen reader’s click types the key once', async ({ app, keys }) => {
  await app.open({ path: 'settings' });
  await app.focus();
  for (const name of ['O', 'k']) await keys.key(name).evaluate((key) => key.click());
  await expect(app.testField).toHaveValue('Ok');
});

test.describe('when Skia does not load', () => {
  test.use({ expectedErrors: [/./] });

  test('plain keys still type, and the user is told', async ({ page, app, keys }) => {
    await page.route('**/canvaskit.wasm', (route) => route.abort());
    await app.open({ path: 'settings' });
    await expect(app.toast('couldn’t be drawn')).toBeVisible();
    await app.focus();
    await expect(keys.root.getByText('Q', { exact: true })).toBeVisible();
    await keys.type('Still here');
    await expect(app.testField).toHaveValue('Still here');
  });
});

test('lifting the finger that held a suggestion does not answer the question', async ({ app, keys }) => {
  await app.open({ path: 'settings' });
  await app.focus();
  await keys.type('Good mor');
  await expect(keys.suggestions).toHaveCount(3);
  const before = await keys.suggestions.allTextContents();
  await keys.holdUntil(keys.suggestions.last(), keys.button('Forget'));
  await keys.button('Keep').tap();
  await expect(keys.suggestions).toHaveText(before);
  await expect(app.testField).toHaveValue('Good mor');
});

test('a quick tap stays a tap when the page stalls before it hears the finger lift', async ({
  page,
  app,
  keys,
}) => {
  await app.open({ path: 'settings' });
  await app.focus();
  const point = await keys.centreOf('T');

  // The lift is heard only after the long press has come due, and says that it happened 60 ms after the landing.
  const landed = Date.now();
  await keys.touch('touchStart', [point], landed);
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 600)));
  await keys.touch('touchEnd', [], landed + 60);
  await expect(app.testField).toHaveValue('T');
});
