import * as fc from 'fast-check';
import { replay } from '../../../../scripts/replay/replay';
import { BACKSPACE, ENTER, scenarioIn } from '../../../../test/languages';

const vietnamese = scenarioIn('vi');
const textAfter = async (...steps) => (await replay(vietnamese(steps))).text;

test.each([
  ['writes a message', 'Chaof banj, 5 giowf gawpj nhes?', 'Chào bạn, 5 giờ gặp nhé?'],
  ['puts the tone on a shaped vowel', 'tuaanf nguwowif khuyeens', 'tuần người khuyến'],
  ['puts the tone before a coda', 'hoanf toans huynhf', 'hoàn toán huỳnh'],
  ['puts the tone on the last vowel but one', 'hoaf thuys cuar ngoaif khuyur', 'hòa thúy của ngoài khuỷu'],
  ['counts qu and gi as consonants', 'quas quys gias gif ginf giwx', 'quá quý giá gì gìn giữ'],
  ['moves an early tone as the word grows', 'hofan tusyeet', 'hoàn tuyết'],
  ['takes marks at the end of the word', 'vietej duongwdf nguoiwf', 'việt đường người'],
  ['gives ươ both horns', 'dduowcj dduwocj huowu thuowng', 'được được hươu thương'],
  ['knows the open uơ', 'thuowr quow', 'thuở quơ'],
  ['chooses the vowel that w belongs to', 'muaw xoawn cuuw quawng w', 'mưa xoăn cưu quăng ư'],
  ['changes and removes a tone', 'masf masz', 'mà ma'],
  ['undoes a mark on a second press', 'ass aaa ddd ww uww xooong', 'as aa dd w uw xoong'],
  ['leaves oao and oeo alone', 'ngoaos ngoeof', 'ngoáo ngoèo'],
  ['keeps capitals', 'VIEETJ Ddaf Nawngx Wf Ww', 'VIỆT Đà Nẵng Ừ W'],
  ['gives foreign words their keys back', 'google facebook text windows', 'google facebook text windows'],
  ['keeps the marks of informal spellings', 'ddc ddepjpp hayfyy Ddawks', 'đc đẹppp hàyyy Đắk'],
])('%s', async (_, keys, text) => {
  expect(await textAfter(keys)).toBe(`${text}‸`);
});

test('backspace deletes a whole letter, and the tone follows the rule again', async () => {
  expect(await textAfter('vieetj', BACKSPACE)).toBe('việ‸');
  expect(await textAfter('hoanf', BACKSPACE)).toBe('hòa‸');
  expect(await textAfter('hoanf', BACKSPACE, 'ng')).toBe('hoàng‸');
});

test('deleting back to a word lets a forgotten mark be added', async () => {
  expect(await textAfter('tooi ddi hoc ', BACKSPACE, 'j')).toBe('tôi đi học‸');
});

test('a long-press letter takes a tone', async () => {
  expect(await textAfter('t', { hold: 'o', choose: 'ô' }, 'is')).toBe('tối‸');
});

test('enter ends the word and acts at once', async () => {
  const result = await replay(vietnamese(['ddi', ENTER, 'f'], { field: { action: 'send' } }));
  expect(result).toMatchObject({ text: 'đif‸', actions: ['send'], suggestions: [], learned: [] });
});

test('a tone key gives the same word wherever it comes after the first vowel', () => {
  const onset = fc.constantFrom('', 'b', 'ch', 'dd', 'ng', 'tr');
  const rhyme = fc.constantFrom(
    'a',
    'oan',
    'uyeen',
    'uowng',
    'ieeu',
    'oai',
    'aay',
    'uooi',
    'uaw',
    'awng',
    'uy',
  );
  return fc.assert(
    fc.asyncProperty(onset, rhyme, fc.constantFrom(...'sfrxj'), fc.nat(), async (start, end, tone, place) => {
      const cut = 1 + (place % end.length);
      const last = await textAfter(start + end + tone);
      expect(last).not.toMatch(/[sfxjw]/);
      expect(await textAfter(start + end.slice(0, cut) + tone + end.slice(cut))).toBe(last);
    }),
    { seed: 8, numRuns: 150 },
  );
});
