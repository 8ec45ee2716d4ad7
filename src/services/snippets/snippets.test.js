import * as fc from 'fast-check';

import { createTestServices } from '../../../test/createTestServices';
import { addSnippets, copy, createMondayClock, numbered, snippetBodies } from '../../../test/savedText';
import { LIMIT_MESSAGES } from '../premium/limits';

describe('saving', () => {
  test('a new snippet comes first, and an edit keeps its place and creation time', async () => {
    const clock = createMondayClock();
    const services = await createTestServices({ clock });
    const createdAt = clock.now();
    const [id] = await addSnippets(services, ['one', 'two']);
    await clock.pass(1000);
    await services.snippets.save({ id, title: ' Home ', body: "  1 O'Neil St;\n--" });
    expect(await services.snippets.list()).toMatchObject([
      { body: 'two' },
      { id, title: 'Home', body: "  1 O'Neil St;\n--", createdAt, updatedAt: createdAt + 1000 },
    ]);
  });

  test('a title holds 40 characters and a body 2,000, and neither is ever cut', async () => {
    const { snippets } = await createTestServices();
    const tooLong = await snippets.save({ title: 't'.repeat(41), body: 'b'.repeat(2001) });
    expect(Object.keys(tooLong.errors)).toEqual(['title', 'body']);
    expect((await snippets.save({ title: 'Blank', body: ' \n' })).errors).toHaveProperty('body');
    expect(await snippets.list()).toEqual([]);

    const longest = { title: '😀'.repeat(40), body: '😀'.repeat(2000) };
    await snippets.save(longest);
    expect(await snippets.list()).toMatchObject([longest]);
  });

  test('the eleventh free snippet is refused, even when all are saved at once', async () => {
    const { snippets } = await createTestServices();
    const results = await Promise.all(numbered('s', 11).map((body) => snippets.save({ title: '', body })));
    expect(results[10]).toEqual({ ok: false, reason: 'premium', message: LIMIT_MESSAGES.snippets });
    expect(await snippets.list()).toHaveLength(10);
    expect(await snippets.hasRoom()).toBe(false);
  });

  test('after a refund all stay, and those beyond the first ten can be deleted but not edited', async () => {
    const services = await createTestServices({ premium: true });
    const { snippets } = services;
    const ids = await addSnippets(services, numbered('s', 13));
    await services.premium.setPremium(false);
    await snippets.move(ids[12], ids[0]);

    const readOnly = async () =>
      (await snippets.list()).filter((each) => !each.editable).map(({ body }) => body);
    expect(await readOnly()).toEqual(['s12', 's11', 's13']);
    expect(await snippets.save({ id: ids[10], title: '', body: 'new' })).toMatchObject({ reason: 'premium' });
    expect(await snippets.save({ id: ids[9], title: '', body: 'new' })).toMatchObject({ ok: true });

    await snippets.remove(ids[12]);
    await snippets.remove(ids[0]);
    expect(await readOnly()).toEqual(['s12']);
  });
});

describe('order and categories', () => {
  test('a move puts the snippet where the other one was', async () => {
    const services = await createTestServices();
    await addSnippets(services, numbered('s', 8));
    const place = fc.integer({ min: 0, max: 7 });
    await fc.assert(
      fc.asyncProperty(place, place, async (from, to) => {
        const items = await services.snippets.list();
        await services.snippets.move(items[from].id, items[to].id);
        items.splice(to, 0, ...items.splice(from, 1));
        expect(await snippetBodies(services)).toEqual(items.map(({ body }) => body));
      }),
      { seed: 1 },
    );
  });

  test('a category lists its own snippets, can be renamed, and leaves them behind when deleted', async () => {
    const services = await createTestServices();
    const { snippets } = services;
    const { id: categoryId } = await snippets.saveCategory({ name: 'Work' });
    const [first] = await addSnippets(services, ['w1'], categoryId);
    await addSnippets(services, ['loose']);
    const [second] = await addSnippets(services, ['w2'], categoryId);
    await snippets.move(first, second);
    expect(await snippetBodies(services, { categoryId })).toEqual(['w1', 'w2']);

    await snippets.saveCategory({ id: categoryId, name: 'WORK' });
    expect(await snippets.listCategories()).toMatchObject([{ id: categoryId, name: 'WORK' }]);

    await snippets.removeCategory(categoryId);
    expect((await snippets.list()).map((each) => each.categoryId)).toEqual([null, null, null]);
  });

  test('a category needs a name of its own', async () => {
    const { snippets } = await createTestServices();
    await snippets.saveCategory({ name: 'Été' });
    expect((await snippets.saveCategory({ name: ' éTÉ ' })).errors.name).toMatch(/already exists/);
    expect((await snippets.saveCategory({ name: ' ' })).errors.name).toBe('Enter a name.');
    expect(await snippets.listCategories()).toHaveLength(1);
  });
});

describe('inserting', () => {
  test.each([
    ['en-US', '1/4/27 09:05 Monday'],
    ['de-DE', '04.01.27 09:05 Montag'],
    ['ja-JP', '2027/01/04 09:05 月曜日'],
  ])('placeholders follow the locale %s', async (locale, expected) => {
    const { snippets } = await createTestServices({ clock: createMondayClock(), locale: () => locale });
    expect(await snippets.resolve('{date} {time} {weekday}')).toBe(expected);
  });

  test('unknown braces stay, and an empty history fills in nothing', async () => {
    const { snippets } = await createTestServices();
    expect(await snippets.resolve('{name} {Date} {constructor} {{clipboard}}')).toBe(
      '{name} {Date} {constructor} {}',
    );
  });

  test('the latest clip goes in as text, even one that is still being stored', async () => {
    const services = await createTestServices();
    copy(services, '$& {time}');
    expect(await services.snippets.resolve('<{clipboard}>')).toBe('<$& {time}>');
  });

  test('a locked phone lists and inserts nothing', async () => {
    const services = await createTestServices();
    const { snippets } = services;
    await snippets.saveCategory({ name: 'Work' });
    await addSnippets(services, ['address']);
    const locked = { locked: true };
    expect(await snippets.list(locked)).toEqual([]);
    expect(await snippets.listCategories(locked)).toEqual([]);
    expect(await snippets.resolve('address', locked)).toBe('');
  });
});
