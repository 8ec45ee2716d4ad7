import { collectNotices } from '../../../../test/createTestServices';
import { createFileDictionaries } from '../../../../test/fileDictionaries';
import { withPhone } from '../../../../scripts/replay/replay';
import { createDictionaries } from '../../../services/dictionaries/createDictionaries';

const model = createFileDictionaries().get('english');
const reading = (read, notices = { post() {} }) => ({ dictionaries: createDictionaries({ read, notices }) });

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
    reading(() => arrival),
  );
});

test('keys work when the model cannot be read, and the user is told once', async () => {
  const post = jest.fn();
  const overrides = reading(() => Promise.reject(new Error('unreadable')), { post });
  const steps = [{ type: 'teh ' }, { focus: {} }, { type: 'teh end' }];
  expect(await withPhone({ steps }, (phone) => phone.result(), overrides)).toMatchObject({
    text: 'teh end‸',
  });
  expect(post.mock.calls).toEqual([[expect.stringContaining('could not be loaded')]]);
});

test('keys work when the model is cut short, and the user is told', async () => {
  await withPhone(
    { steps: [{ type: 'teh end' }] },
    async (phone) => {
      expect(await phone.result()).toMatchObject({ text: 'teh end‸', suggestions: [] });
      expect(collectNotices(phone.services)).toEqual([expect.stringContaining('damaged')]);
    },
    reading(async () => model.subarray(0, 100000)),
  );
});
