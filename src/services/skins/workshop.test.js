import { strToU8 } from 'fflate';
import { createTestWorkshop } from '../../../test/skins/createTestWorkshop';
import { SAMPLE_SKIN, exported, sample } from '../../../test/skins/samples';
import { STANDARD } from '../../skins/catalogue';
import { unusedName } from './newSkin';

const PHOTO = sample('photo.jpg');
const VIDEO = sample('clip.mp4');
const withPremium = () => createTestWorkshop({ premium: true });
const diskFull = () => Promise.reject(new Error('No space left on device'));

describe('drafts', () => {
  test('a free user cannot save, and the draft and its photo outlast a restart', async () => {
    const app = await createTestWorkshop();
    await app.workshop.open();
    await app.choose('photo', PHOTO);
    expect(await app.workshop.save()).toBe('locked');
    await app.workshop.leave();

    const restarted = await app.restart();
    expect(restarted.saved()).toEqual([]);
    expect(restarted.draft()).toEqual(app.draft());
    expect(restarted.media()).toEqual([app.draft().skin.background.localUri]);
  });

  test('a new skin is worn once saved; editing another does not change what is worn', async () => {
    const app = await withPremium();
    const first = await app.makeSkin();
    const second = await app.makeSkin();
    expect([first.name, second.name]).toEqual(['My skin', 'My skin 2']);

    await app.workshop.edit(first);
    app.workshop.change({ opacity: 5 });
    await app.workshop.save();
    expect(app.saved()).toEqual([second, { ...first, opacity: 5 }]);
    expect(app.active()).toEqual(second);
  });

  test('an edit of the worn skin shows in the keyboard once it is saved', async () => {
    const app = await withPremium();
    await app.workshop.edit(await app.makeSkin());
    app.workshop.change({ keyShape: 4 });
    expect(app.active().keyShape).toBe(0);
    await app.workshop.save();
    expect(app.active().keyShape).toBe(4);
  });

  test('a failed save says why and keeps the draft', async () => {
    const app = await withPremium();
    await app.workshop.open();
    await app.choose('photo', PHOTO);
    jest.spyOn(app.database, 'run').mockImplementation(diskFull);
    expect(await app.workshop.save()).toBeUndefined();
    expect(app.notices).toEqual([expect.stringMatching(/Could not save the skin\. Storage is full/)]);
    expect(app.media()).toEqual([app.draft().skin.background.localUri]);
  });

  test('a cancelled picker, a wrong file and a full disk each leave the draft as it was', async () => {
    const app = await withPremium();
    await app.workshop.open();
    const before = app.draft();
    await app.choose('video', null);
    await app.choose('video', PHOTO);
    app.mediaFolder.write = diskFull;
    await app.choose('video', VIDEO);
    expect(app.draft()).toBe(before);
    expect(app.notices).toEqual([
      expect.stringMatching(/not an MP4/),
      expect.stringMatching(/Storage is full/),
    ]);
  });

  test('a copy’s name is numbered and still fits', () => {
    expect(unusedName('Dusk 2', ['Dusk', 'Dusk 2'])).toBe('Dusk 3');
    const long = `a${'🌅'.repeat(19)}`;
    expect(unusedName(long, [long])).toBe(`a${'🌅'.repeat(18)} 2`);
  });
});

describe('media', () => {
  test('is stored once and deleted with the last skin that uses it', async () => {
    const app = await withPremium();
    const first = await app.makeSkin('video', VIDEO);
    const second = await app.makeSkin('video', VIDEO);
    expect(app.media()).toHaveLength(1);
    await app.workshop.remove(second.id);
    expect(app.media()).toEqual([first.background.localUri]);
    expect(app.active()).toBe(STANDARD);
    await app.workshop.remove(first.id);
    expect(app.media()).toEqual([]);
  });

  test('is kept while the draft tries another type, and goes when replaced or discarded', async () => {
    const app = await withPremium();
    await app.workshop.open();
    await app.choose('video', VIDEO);
    await app.choose('video', sample('clip.gif'));
    await app.choose('photo', PHOTO);
    expect(app.media().map((name) => name.slice(32))).toEqual(['.gif', '.jpg']);
    await app.workshop.discard();
    expect(app.media()).toEqual([]);
  });

  test('that a dead process left behind goes at the next start', async () => {
    const app = await withPremium();
    const { background } = await app.makeSkin('photo', PHOTO);
    app.mediaFolder.files.set(`${'0'.repeat(32)}.mp4.part`, VIDEO);
    expect((await app.restart()).media()).toEqual([background.localUri]);
  });

  test('is left alone while the skins or the draft cannot be read', async () => {
    const app = await withPremium();
    await app.workshop.open();
    await app.choose('video', VIDEO);
    app.keyValue.items.set('skins.draft', '{"skin":');
    expect((await app.restart()).media()).toHaveLength(1);

    app.keyValue.items.delete('skins.draft');
    jest.spyOn(app.database, 'all').mockRejectedValue(new Error('database disk image is malformed'));
    const restarted = await app.restart();
    expect(restarted.workshop.library.getState().status).toBe('failed');
    expect(restarted.media()).toHaveLength(1);
  });
});

describe('files', () => {
  test.each([
    ['photo', PHOTO],
    ['video', VIDEO],
  ])('export, delete and import restores a %s skin exactly', async (type, bytes) => {
    const app = await withPremium();
    const skin = await app.makeSkin(type, bytes);
    const file = await app.exportSkin(skin);
    await app.workshop.remove(skin.id);
    expect(await app.importBytes(file)).toEqual({ skin, outcome: 'saved' });
    expect(app.saved()).toEqual([skin]);
    expect([...app.mediaFolder.files]).toEqual([[skin.background.localUri, bytes]]);
  });

  test('importing a saved skin adds nothing, and mends its missing media', async () => {
    const app = await withPremium();
    const skin = await app.makeSkin('photo', PHOTO);
    const file = await app.exportSkin(skin);
    app.mediaFolder.files.clear();
    expect(await app.exportSkin(skin)).toBeUndefined();
    expect(app.notices).toEqual([expect.stringMatching(/photo is missing/)]);

    expect((await app.importBytes(file)).outcome).toBe('known');
    expect(app.saved()).toEqual([skin]);
    expect(app.active().background.type).toBe('photo');
  });

  test('a different skin with the same id is kept beside it', async () => {
    const app = await withPremium();
    const mine = await app.makeSkin();
    const { skin } = await app.importBytes(await exported({ ...mine, opacity: 1 }));
    expect(app.saved()).toEqual([{ ...mine, id: skin.id, name: 'My skin 2', opacity: 1 }, mine]);
  });

  test.each(['standard', "x'); DROP TABLE skins;--", 'a\0b'])('the id %j is replaced', async (id) => {
    const app = await withPremium();
    await app.importBytes(await exported({ ...SAMPLE_SKIN, id }));
    expect(app.saved()).toEqual([{ ...SAMPLE_SKIN, id: expect.stringMatching(/^[0-9a-f-]{36}$/) }]);
  });

  test('a free user’s import becomes a draft to preview', async () => {
    const app = await createTestWorkshop();
    const { skin, outcome } = await app.importBytes(sample('version-1-video.skin.zip'));
    expect(outcome).toBe('drafted');
    expect(app.draft()).toMatchObject({ skin, edited: true });
    expect(await app.workshop.locate(skin.background)).toBe('memory:62a84a15c46a07172b780884dad8604a.mp4');
    expect(app.saved()).toEqual([]);
  });

  test('a refused file changes nothing', async () => {
    const app = await createTestWorkshop();
    await app.workshop.open();
    const before = app.draft();
    expect(await app.importBytes(strToU8('{"formatVersion":7}'))).toBeUndefined();
    expect(app.notices).toEqual([expect.stringMatching(/format version 7/)]);
    expect([app.draft(), app.saved(), app.media()]).toEqual([before, [], []]);
  });
});
