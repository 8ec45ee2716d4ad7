import { createJapaneseComposer } from '../../composers/japanese';
import { VOICING_KEY } from '../../composers/japanese/kana';

/** `flicked` is the tap, then left, up, right and down. */
function kanaKey(flicked, cycle = flicked, label = flicked[0]) {
  const [, left, up, right, down] = flicked;
  return { label, cycle: [...cycle].join(' '), flicks: { left, up, right, down } };
}

const common = { spaceless: true, currency: '¥', composer: createJapaneseComposer };

export const layouts = {
  '12key': {
    ...common,
    caseless: true,
    grid: [
      [kanaKey('あいうえお', 'あいうえおぁぃぅぇぉ'), kanaKey('かきくけこ'), kanaKey('さしすせそ')],
      [kanaKey('たちつてと', 'たちつてとっ'), kanaKey('なにぬねの'), kanaKey('はひふへほ')],
      [kanaKey('まみむめも'), kanaKey('や「ゆ」よ', 'やゆよゃゅょ'), kanaKey('らりるれろ')],
      [
        { label: '小゛゜', cycle: VOICING_KEY },
        kanaKey('わをんー〜', 'わをんゎー〜'),
        kanaKey('、。？！…', '、。？！…・', '、。?!'),
      ],
    ],
  },
  qwerty: {
    ...common,
    rows: ['q w e r t y u i o p', 'a s d f g h j k l ー', 'z x c v b n m'],
    more: { ー: '〜' },
    comma: '、',
    period: '。',
    punctuation: '？ ！ 「 」 ・ … 〜 .',
  },
};
