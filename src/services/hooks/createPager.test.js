import { createTestServices } from '../../../test/createTestServices';
import { addSnippets, copy, numbered } from '../../../test/savedText';
import { PAGE_SIZE, createPager } from './createPager';

test('a list loads a page at a time and keeps its length when it is read again', async () => {
  const services = await createTestServices({ premium: true });
  await copy(services, ...numbered('n', 2 * PAGE_SIZE + 5));
  const pager = createPager(services.clips.list);
  const items = () => pager.store.getState().items;

  await pager.reload();
  expect(items()).toHaveLength(PAGE_SIZE);
  await Promise.all([pager.loadMore(), pager.loadMore()]);
  expect(items()).toHaveLength(2 * PAGE_SIZE);
  await pager.reload();
  expect(items().length).toBeGreaterThanOrEqual(2 * PAGE_SIZE);
  await pager.loadMore();
  expect(pager.store.getState()).toMatchObject({ items: await services.clips.list(), complete: true });
});

test('a page that was asked for before a change is dropped', async () => {
  const services = await createTestServices({ premium: true });
  await copy(services, ...numbered('n', 2 * PAGE_SIZE));
  const pager = createPager(services.clips.list);
  await pager.reload();
  await Promise.all([pager.loadMore(), services.clips.clearUnpinned(), pager.reload()]);
  expect(pager.store.getState().items).toEqual([]);
});

test('opening a list or the keyboard never sorts or scans a whole table', async () => {
  const services = await createTestServices();
  const { id: categoryId } = await services.snippets.saveCategory({ name: 'Work' });
  await addSnippets(services, ['one'], categoryId);
  const { database } = services.storage;
  const statements = [];
  const recorded = (query) => (sql, params) => statements.push([sql, params]) && query(sql, params);
  const spy = (tx) => ({ all: recorded(tx.all), run: recorded(tx.run) });
  const { clips, snippets } = await createTestServices({
    database: {
      ...database,
      ...spy(database),
      transaction: (work) => database.transaction((tx) => work(spy(tx))),
    },
  });

  statements.length = 0;
  await copy({ clips }, 'new');
  await Promise.all([clips.purge(), clips.list(), snippets.list(), snippets.list({ categoryId })]);

  expect(statements.length).toBeGreaterThan(8);
  for (const [sql, params] of statements) {
    const plan = (await database.all(`EXPLAIN QUERY PLAN ${sql}`, params)).map(({ detail }) => detail);
    expect([sql, plan.filter((step) => /TEMP B-TREE|^SCAN \w+$/.test(step))]).toEqual([sql, []]);
  }
});
