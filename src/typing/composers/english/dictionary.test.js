import { collectNotices } from '../../../../test/createTestServices';
import { createFileDictionaries, createLoadingDictionaries } from '../../../../test/fileDictionaries';
import { withPhone } from '../../../../scripts/replay/replay';

const model = createFileDictionaries().get('english');

test('keys work before the model has loaded, and the strip fills when it arrives', async () => {
  let arrive;
  const arrival = new Promise((resolve) => (arrive = resolve));
  await withPhone(
    { steps: [{ type: 'teh tomo' }] },
    async (phone) => {
      expect(await phone.result()).toMatchObject({ text: 'teh tomo‸', suggestions: [] });
      arrive(model);
      expect((await phone.result()).suggestions).toContain('tomorrow');
    },
    { dictionaries: createLoadingDictionaries(() => arrival) },
  );
});

test('keys work when the model cannot be read, the user is told once, and it is tried again', async () => {
  let isReadable = false;
  const dictionaries = createLoadingDictionaries(async () =>
    isReadable ? model : Promise.reject(new Error('busy')),
  );
  async function look(phone) {
    expect((await phone.result()).text).toBe('teh end‸');
    isReadable = true;
    await phone.run({ focus: {} }, { type: 'teh ' });
    expect((await phone.result()).text).toBe('the ‸');
  }
  await withPhone({ steps: [{ focus: {} }, { type: 'teh end' }] }, look, { dictionaries });
  expect(dictionaries.messages).toEqual([expect.stringContaining('could not be loaded')]);
});

test('keys work when the file is of another format, and the user is told', async () => {
  const dictionaries = createLoadingDictionaries(() => createFileDictionaries().load('pinyin'));
  async function look(phone) {
    expect(await phone.result()).toMatchObject({ text: 'teh end‸', suggestions: [] });
    expect(collectNotices(phone.services)).toEqual([expect.stringContaining('damaged')]);
  }
  await withPhone({ steps: [{ type: 'teh end' }] }, look, { dictionaries });
});
