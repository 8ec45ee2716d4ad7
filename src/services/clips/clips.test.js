import * as fc from 'fast-check';

import { collectNotices, createTestServices, createTestStorage } from '../../../test/createTestServices';
import {
  HOUR,
  ORDINARY_FIELD,
  clipId,
  clipPreviews,
  copy,
  createMondayClock,
  numbered,
  pin,
} from '../../../test/savedText';
import { LIMIT_MESSAGES } from '../premium/limits';

describe('capture', () => {
  test('a repeated copy moves to the top of its group and keeps its pin', async () => {
    const services = await createTestServices();
    await copy(services, 'a', 'b', 'c', 'd');
    await pin(services, 'a', 'b');
    await copy(services, 'c', 'a');
    expect(await clipPreviews(services)).toEqual(['a', 'b', 'c', 'd']);
    expect(services.clips.store.getState().latest).toMatchObject({ text: 'a', pinned: true });
  });

  test('the newest copy is first even when the clock was set back', async () => {
    let now = 5 * HOUR;
    const services = await createTestServices({ clock: { now: () => (now -= HOUR) } });
    await copy(services, 'first', 'second');
    expect(await clipPreviews(services)).toEqual(['second', 'first']);
  });

  test('sensitive copies, copies in private fields and blank copies are not stored', async () => {
    const { database, keyValue, connection } = await createTestStorage();
    const { clips } = await createTestServices({ database, keyValue });
    await clips.capture({ text: 'MARKER', sensitive: true }, ORDINARY_FIELD);
    await clips.capture({ text: 'MARKER', sensitive: false }, { capture: false });
    await clips.capture({ text: ' \n', sensitive: false }, ORDINARY_FIELD);
    expect(await clips.list()).toEqual([]);
    expect(connection.kill().includes('MARKER')).toBe(false);
  });

  test('any text comes back exactly as it was copied', async () => {
    const services = await createTestServices();
    const awkward = fc.constantFrom('\0', '\ud83d', '\ufeff', "'", '"', '%', '?', '\r\n', '👍🏿', ' ', 'é');
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: awkward }), fc.string({ unit: 'binary' }), async (start, end) => {
        const text = `${start}x${end}`;
        await copy(services, text, text);
        const [newest, next] = await services.clips.list();
        expect(await services.clips.read(newest.id)).toBe(text);
        if (next) expect(await services.clips.read(next.id)).not.toBe(text);
      }),
      { seed: 7 },
    );
  });

  test('100,000 characters are kept whole behind a short preview, and one more is skipped', async () => {
    const services = await createTestServices();
    const notices = collectNotices(services);
    const longest = `a${'😀'.repeat(99999)}`;
    await copy(services, longest, 'x'.repeat(100001));

    const [entry, ...others] = await services.clips.list();
    expect(others).toEqual([]);
    expect(entry.preview).toBe(`a${'😀'.repeat(69)}…`);
    expect(await services.clips.read(entry.id)).toBe(longest);
    expect(notices).toEqual([expect.stringContaining('100,000 characters')]);
  });

  test('a locked phone neither lists nor reads a clip', async () => {
    const services = await createTestServices();
    await copy(services, 'note');
    expect(await services.clips.list({ locked: true })).toEqual([]);
    expect(await services.clips.read(await clipId(services, 'note'), { locked: true })).toBeNull();
  });
});

describe('limits', () => {
  test('the free version keeps the newest 20 besides its pins', async () => {
    const services = await createTestServices();
    await copy(services, 'kept');
    await pin(services, 'kept');
    await copy(services, ...numbered('n', 25));
    expect(await clipPreviews(services)).toEqual(['kept', ...numbered('n', 25).slice(5).reverse()]);
  });

  test('a fourth pin is refused with a message, even when all four are asked for at once', async () => {
    const services = await createTestServices();
    const notices = collectNotices(services);
    await copy(services, 'a', 'b', 'c', 'd');
    const entries = await services.clips.list();
    expect(await Promise.all(entries.map(({ id }) => services.clips.pin(id)))).toEqual([
      true,
      true,
      true,
      false,
    ]);
    expect(notices).toEqual([LIMIT_MESSAGES.pins]);
  });

  test('after a refund the clips and pins held stay, and the cap counts later copies', async () => {
    const services = await createTestServices();
    await copy(services, ...numbered('free', 5));
    await services.premium.setPremium(true);
    await copy(services, ...numbered('paid', 30));
    await pin(services, ...numbered('paid', 5));
    await services.premium.setPremium(false);
    await copy(services, ...numbered('later', 25));
    await services.clips.purge();

    const entries = await services.clips.list();
    const count = (prefix) => entries.filter(({ preview }) => preview.startsWith(prefix)).length;
    expect([count('free'), count('paid'), count('later')]).toEqual([5, 30, 20]);
    expect(entries.filter(({ pinned }) => pinned)).toHaveLength(5);
    expect(await services.clips.pin(await clipId(services, 'later25'))).toBe(false);
  });
});

describe('retention', () => {
  test.each([
    ['1h', 1],
    ['1d', 24],
    ['7d', 7 * 24],
    ['30d', 30 * 24],
  ])('%s purges unpinned clips after %i hours and not before', async (clipRetention, hours) => {
    const clock = createMondayClock();
    const services = await createTestServices({ clock, settings: { clipRetention } });
    await copy(services, 'pinned', 'loose');
    await pin(services, 'pinned');

    await clock.pass(hours * HOUR);
    expect(await services.clips.wouldExpire(clipRetention)).toBe(false);
    await services.clips.purge();
    expect(await clipPreviews(services)).toEqual(['pinned', 'loose']);

    await clock.pass(1);
    expect(await services.clips.wouldExpire(clipRetention)).toBe(true);
    await services.clips.purge();
    expect(await clipPreviews(services)).toEqual(['pinned']);
    expect(services.clips.store.getState().latest.text).toBe('pinned');
  });

  test('forever keeps everything', async () => {
    const clock = createMondayClock();
    const services = await createTestServices({ clock, settings: { clipRetention: 'forever' } });
    await copy(services, 'old');
    await clock.pass(100000 * HOUR);
    await services.clips.purge();
    expect(await clipPreviews(services)).toEqual(['old']);
  });
});

describe('deleting', () => {
  test('clearing unpinned leaves the pins', async () => {
    const services = await createTestServices();
    await copy(services, 'a', 'b', 'c');
    await pin(services, 'a', 'b');
    await services.clips.unpin(await clipId(services, 'b'));
    await services.clips.clearUnpinned();
    expect(await clipPreviews(services)).toEqual(['a']);
  });

  test('what was deleted or expired is nowhere in the database file, however its pages were shuffled', async () => {
    const { database, keyValue, connection } = await createTestStorage();
    const clock = createMondayClock();
    const services = await createTestServices({ database, keyValue, clock, premium: true });
    const numbers = fc.sample(fc.integer({ min: 0, max: 9999 }), { seed: 3, numRuns: 4000 });
    const marker = (index) => `MARK${index}X`;

    for (const [index, number] of numbers.entries()) {
      await copy(services, marker(index) + '.'.repeat(number % (number % 3 ? 30 : 300)));
      await clock.pass(HOUR / 120);
    }
    await services.clips.purge();
    const entries = await services.clips.list();
    const shuffled = entries.map((entry, index) => [numbers[index], entry]).sort(([a], [b]) => a - b);
    for (const [, { id }] of shuffled.slice(600)) await services.clips.remove(id);

    const held = (await clipPreviews(services)).map((preview) => preview.match(/MARK\d+X/)[0]);
    const inFile = connection.kill().toString('latin1');
    expect(held).toHaveLength(600);
    expect(new Set(inFile.match(/MARK\d+X/g))).toEqual(new Set(held));
  });
});
