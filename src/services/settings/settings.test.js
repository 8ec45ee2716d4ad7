import { collectNotices, createMemoryKeyValue, createTestServices } from '../../../test/createTestServices';
import { createNotices } from '../notices';
import { DEFAULT_SETTINGS, createSettings } from '.';

test('a change applies at once, is stored under its own key, and survives a restart', async () => {
  const keyValue = createMemoryKeyValue();
  const { settings } = await createTestServices({ keyValue });
  const saving = settings.update({ vibration: 4, oneHanded: 'left' });
  expect(settings.store.getState().vibration).toBe(4);
  await saving;

  expect(Object.fromEntries(keyValue.items)).toEqual({
    'settings.vibration': '4',
    'settings.oneHanded': '"left"',
  });
  const restarted = await createTestServices({ keyValue });
  expect(restarted.settings.store.getState()).toEqual({
    ...DEFAULT_SETTINGS,
    vibration: 4,
    oneHanded: 'left',
  });
});

test('a change made while the stored values are still loading wins', async () => {
  const keyValue = createMemoryKeyValue({ 'settings.sound': '1', 'settings.popup': 'false' });
  const settings = createSettings({ keyValue, notices: createNotices() });
  settings.update({ sound: 5 });
  await settings.ready;
  expect(settings.store.getState()).toMatchObject({ sound: 5, popup: false });
});

test.each([
  { keyHeightPct: 141 },
  { vibration: 1.5 },
  { clipRetention: '2d' },
  { autoCap: 1 },
  { colour: 'red' },
])('%j is rejected, and nothing beside it changes', async (patch) => {
  const { settings, storage } = await createTestServices();
  await expect(settings.update({ popup: false, ...patch })).rejects.toThrow(Object.keys(patch)[0]);
  expect(settings.store.getState()).toEqual(DEFAULT_SETTINGS);
  expect(storage.keyValue.items.size).toBe(0);
});

test.each(['{"', '', '9', 'null', '"3"'])(
  'the damaged value %j costs only itself, is reported, and is not overwritten',
  async (damaged) => {
    const keyValue = createMemoryKeyValue({ 'settings.vibration': damaged, 'settings.sound': '3' });
    const services = await createTestServices({ keyValue });
    await services.settings.update({ popup: false });

    expect(services.settings.store.getState()).toEqual({ ...DEFAULT_SETTINGS, sound: 3, popup: false });
    expect(collectNotices(services)).toEqual([expect.stringContaining('the vibration level')]);
    expect(keyValue.items.get('settings.vibration')).toBe(damaged);
  },
);
