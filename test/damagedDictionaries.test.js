import { replay } from '../scripts/replay/replay';
import { createFileDictionaries, createLoadingDictionaries } from './fileDictionaries';

const TABLE_BYTES = 2048;

const DAMAGE = {
  'cut short': (bytes) => bytes.slice(0, bytes.length >> 1),
  empty: () => new Uint8Array(0),
  'zeroed after its table': (bytes) => bytes.slice().fill(0, TABLE_BYTES),
  'erased after its table': (bytes) => bytes.slice().fill(255, TABLE_BYTES),
  'scribbled on': (bytes) => bytes.slice().fill(7, bytes.length >> 1, (bytes.length >> 1) + 8),
};

const TYPING = [
  [{ languages: ['en'] }, 'see you at the statoin ', 'see you at the statoin ‸'],
  [{ languages: ['ja'], layouts: { ja: 'qwerty' } }, 'arigatou', 'ありがとう‸'],
  [{ languages: ['zh-Hans'] }, 'nihao', 'nihao‸'],
  [{ languages: ['zh-Hant'] }, 'ㄋㄧ', 'ㄋㄧ‸'],
];

describe.each(Object.keys(DAMAGE))('with a dictionary that is %s', (kind) => {
  test.each(TYPING)('%j types as it is, and the user is told', async (scenario, type, text) => {
    const dictionaries = createLoadingDictionaries(async (name) =>
      DAMAGE[kind](createFileDictionaries().get(name)),
    );
    expect((await replay({ ...scenario, steps: [{ type }] }, { dictionaries })).text).toBe(text);
    expect(dictionaries.messages).toEqual([expect.stringContaining('damaged')]);
  });
});

test.each(['english', 'japanese', 'pinyin', 'zhuyin'])(
  'the shipped %s dictionary is intact',
  async (name) => {
    const dictionaries = createLoadingDictionaries(createFileDictionaries().load);
    expect((await dictionaries.load(name))?.length).toBeGreaterThan(0);
  },
);
