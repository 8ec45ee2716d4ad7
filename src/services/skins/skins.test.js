import { createTestWorkshop } from '../../../test/skins/createTestWorkshop';
import { sample } from '../../../test/skins/samples';
import { STANDARD, listBuiltIn } from '../../skins/catalogue';

const picture = (premium) => listBuiltIn().find((skin) => skin.genre && skin.premium === premium);
const locked = () => listBuiltIn().find((skin) => skin.premium);

test('a fresh install wears Standard', async () => {
  expect((await createTestWorkshop()).active()).toBe(STANDARD);
});

test('a picture keeps its chosen keys through a restart, and through wearing another skin', async () => {
  const app = await createTestWorkshop();
  const keyStyle = picture(false).keyStyle === 'clear' ? 'frosted' : 'clear';
  const chosen = { ...picture(false), keyStyle };
  expect(await app.skins.apply(chosen)).toBe(true);
  expect(app.active()).toEqual(chosen);
  expect((await app.restart()).active()).toEqual(chosen);

  await app.skins.apply(STANDARD);
  expect((await app.restart()).skins.choices.getState().keyStyles).toEqual({ [chosen.id]: keyStyle });
});

test('a Premium skin is not applied for a free user', async () => {
  const app = await createTestWorkshop();
  expect(await app.skins.apply(locked())).toBe(false);
  expect(app.services.settings.store.getState().activeSkinId).toBe('standard');
});

test('after a refund a custom skin is kept but not worn, and returns with Premium', async () => {
  const app = await createTestWorkshop({ premium: true });
  const skin = await app.makeSkin();
  await app.services.premium.setPremium(false);
  await app.database.all('SELECT 1');
  expect((await app.restart()).active()).toBe(STANDARD);
  expect(app.active()).toBe(STANDARD);

  await app.services.premium.setPremium(true);
  expect((await app.restart()).saved()).toEqual([skin]);
  expect(app.active()).toEqual(skin);
});

test('the last of several quick choices wins, though an earlier one loads more slowly', async () => {
  const app = await createTestWorkshop({ premium: true });
  const custom = await app.makeSkin('photo', sample('photo.jpg'));
  await app.skins.apply(STANDARD);
  await Promise.all([app.skins.apply(custom), app.skins.apply(locked())]);
  await app.database.all('SELECT 1');
  expect(app.active().id).toBe(locked().id);
});

test('missing media gives a solid colour and one notice, and the skin stays as it was saved', async () => {
  const before = await createTestWorkshop({ premium: true });
  const skin = await before.makeSkin('photo', sample('photo.jpg'));
  expect(before.active().background.uri).toBe(`memory:${skin.background.localUri}`);

  before.mediaFolder.files.clear();
  const app = await before.restart();
  expect(app.active().background).toEqual({ type: 'color', value: '#b4466e', localUri: null });
  expect(app.notices).toEqual(['The photo of “My skin” is missing, so it shows a solid color.']);
  expect(app.saved()).toEqual([skin]);
});

test('an unreadable row gives Standard and a notice, and keeps its media', async () => {
  const before = await createTestWorkshop({ premium: true });
  const skin = await before.makeSkin('photo', sample('photo.jpg'));
  await before.database.run('UPDATE skins SET fields = substr(fields, 2)');

  const app = await before.restart();
  expect(app.active()).toBe(STANDARD);
  expect(app.notices).toEqual([
    expect.stringMatching(/could not be read/),
    '1 of your skins could not be read.',
  ]);
  expect(app.media()).toEqual([skin.background.localUri]);
  expect(await app.database.all('SELECT id FROM skins')).toHaveLength(1);
});
