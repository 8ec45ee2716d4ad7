import { collectNotices, createTestServices } from '../../../test/createTestServices';
import { privacyOf } from '../../typing/field/privacy';
import { MAX_RECENT_EMOJI, createRecentEmoji } from './createRecentEmoji';

const privacyIn = (traits, locked = false) => privacyOf({ suggests: true, ...traits }, { locked });

async function stored({ storage }) {
  const { ready, store } = createRecentEmoji(storage);
  await ready;
  return store.getState().items;
}

test('the latest emoji comes first, once, and only the newest are kept', async () => {
  const services = await createTestServices();
  const recents = createRecentEmoji(services.storage);
  const used = Array.from({ length: 50 }, (_, index) => String.fromCodePoint(0x1f600 + index));
  await Promise.all([...used, used[30]].map((emoji) => recents.record(emoji, privacyIn())));

  const others = used.filter((emoji) => emoji !== used[30]).reverse();
  expect(await stored(services)).toEqual([used[30], ...others].slice(0, MAX_RECENT_EMOJI));
  expect(recents.store.getState().items).toEqual(await stored(services));
});

test.each([
  ['a password field', privacyIn({ secret: true, suggests: false })],
  ['an incognito field', privacyIn({ incognito: true })],
  ['a locked phone', privacyIn({}, true)],
])('nothing is recorded from %s', async (_, privacy) => {
  const services = await createTestServices();
  await createRecentEmoji(services.storage).record('🤫', privacy);
  expect(await stored(services)).toEqual([]);
});

test('full storage is reported once', async () => {
  const services = await createTestServices();
  const notices = collectNotices(services);
  jest
    .spyOn(services.storage.database, 'transaction')
    .mockRejectedValue(new Error('database or disk is full'));
  const recents = createRecentEmoji(services.storage);
  await recents.record('😀', privacyIn());
  await recents.record('😃', privacyIn());
  expect(notices).toEqual([expect.stringContaining('Storage is full')]);
});
