import { EditorAction, InputType, KeyCode } from '../../../modules/keyboard-host/constants';
import { withPhone } from '../../../scripts/replay/replay';
import { collectNotices } from '../../../test/createTestServices';
import { UNCORRECTED, key, resultAfter, textAfter } from '../../../test/typing';
import { traitsOf } from './fieldTraits';
import { REACH } from './mirror';

const PASSWORDS = ['password', 'visiblePassword', 'webPassword'];
const labelsIn = (type) =>
  withPhone({ field: { type } }, (phone) =>
    phone.keyboard.view.getState().geometry.keys.map(({ label }) => label),
  );

describe('kinds of field', () => {
  test.each([
    ['number', '-3,141.5'],
    ['pin', '0917'],
    ['phone', '+1 (555) 01-23*#'],
    ['date', '6/1/2027 9:05'],
  ])('a %s field has a pad without letters that types %j', async (type, text) => {
    expect(await labelsIn(type)).not.toContain('q');
    expect(await textAfter({ field: { type } }, text)).toBe(`${text}‸`);
  });

  test('email has @ and a URL has / beside the letters', async () => {
    expect(await labelsIn('email')).toEqual(expect.arrayContaining(['q', '@']));
    expect(await labelsIn('url')).toEqual(expect.arrayContaining(['q', '/']));
  });

  test.each([...PASSWORDS, 'email', 'url', 'terminal'])('a %s field gets nothing automatic', async (type) => {
    const result = await resultAfter({ field: { type, caps: 'sentences' } }, 'i teh. dont  x');
    expect(result).toMatchObject({ text: 'i teh. dont  x‸', suggestions: [], learned: [] });
  });

  test.each([...PASSWORDS, 'pin'])('a %s field is never read, whatever happens in it', async (type) => {
    const steps = [
      { type: '123' },
      key('backspace'),
      { cursor: 1 },
      { slide: 0 },
      key('backspace'),
      { select: [0, 2] },
    ];
    await withPhone({ field: { type, text: '98‸' }, languages: ['ru'], steps }, async (phone) => {
      await phone.run(key('backspace'), { wait: 2000 });
      expect(await phone.keyboard.readLine()).toBeNull();
      expect(await phone.result()).toMatchObject({ text: '‸2', language: 'en' });
      expect(phone.simulation.reads).toBe(0);
    });
  });

  test('a field that restarts as a password stops being read', async () => {
    await withPhone({}, async (phone) => {
      const { field } = phone.host.getState();
      phone.simulation.restart({ inputType: field.inputType | InputType.TEXT_VARIATION_PASSWORD });
      expect(phone.keyboard.view.getState().privacy).toMatchObject({
        read: false,
        learn: false,
        capture: false,
      });
    });
  });
});

describe('enter', () => {
  test.each(['go', 'search', 'send', 'next', 'done'])('shows and performs %s', async (action) => {
    await withPhone({ field: { action }, steps: [key('enter')] }, async (phone) => {
      expect(phone.keyboard.view.getState().geometry.keys.find(({ kind }) => kind === 'enter').icon).toBe(
        action,
      );
      expect(await phone.result()).toMatchObject({ text: '‸', actions: [action] });
    });
  });

  test('performs an app’s own action, and is a real key where nothing is named', () => {
    const editFor = (field) =>
      traitsOf({ inputType: InputType.CLASS_TEXT, imeOptions: 0, ...field }).enter.edit;
    const realKey = { op: 'key', code: KeyCode.ENTER };
    expect(editFor({ actionLabel: 'Sign in', actionId: 42 })).toEqual({ op: 'action', id: 42 });
    expect(editFor({})).toEqual(realKey);
    expect(editFor({ inputType: InputType.NULL, imeOptions: EditorAction.NONE })).toEqual(realKey);
  });
});

describe('an app that', () => {
  const inApp = (app, text, ...steps) => textAfter({ field: { app, text } }, ...steps);

  test('reports late loses nothing to a cursor move that it has not told of', async () => {
    expect(await inApp('late', '👍🏿 ok‸', { cursor: 4 }, key('backspace'))).toBe('‸ ok');
    expect(await inApp('late', 'a bad day‸', { select: [2, 6] }, key('backspace'))).toBe('a ‸day');
    expect(await inApp('late', 'a «bad» day', { cursor: 9 }, key('backspace'))).toBe('a bad da‸');
    expect(await inApp('late', 'keep ‸', 'teh', { cursor: 4 }, ' ')).toBe('keep ‸ teh');
  });

  test('clears the text unannounced gets no correction of the old word', async () => {
    expect(await inApp('late', '‸', 'teh', { appSets: 'draft‸' }, ' ')).toBe('draft ‸');
  });

  test('rewrites the text still gets deletions, periods and no repeats', async () => {
    expect(await inApp('uppercases', '‸', 'abx', key('backspace'), 'c  d')).toBe('ABC. D‸');
  });

  test('ends every composition still gets whole syllables', async () => {
    expect(await textAfter({ languages: ['ko'], field: { app: 'uppercases' } }, 'ㅎㅏㄴㄱㅡㄹ')).toBe(
      '한글‸',
    );
  });

  test('restarts the field on every key still gets whole syllables', async () => {
    await withPhone({ languages: ['ko'] }, async (phone) => {
      for (const type of 'ㅂㅏㅂ') {
        await phone.run({ type });
        phone.simulation.restart();
      }
      expect((await phone.result()).text).toBe('밥‸');
    });
  });

  test('answers no reads is asked once, and still has its emoji deleted whole', async () => {
    const field = { app: 'unreadable', text: 'a👨‍👩‍👧‸' };
    await withPhone(
      { field, steps: [{ type: 'xy' }, { wait: 2000 }, key('backspace', 2)] },
      async (phone) => {
        expect(phone.simulation.reads).toBe(1);
        await phone.run(key('backspace'));
        expect((await phone.result()).text).toBe('a‸');
      },
    );
  });

  test('moves the focus in mid-word gets none of it in the next field', async () => {
    expect(await textAfter({}, 'teh', { focus: { text: 'x‸' } }, ' ')).toBe('x ‸');
    expect(await textAfter({ languages: ['ko'] }, 'ㅎㅏ', { focus: {} }, 'ㄴ')).toBe('ㄴ‸');
  });

  test('holds a million characters is only ever read near the cursor', async () => {
    const field = { text: `${'x '.repeat(250000)}‸${'y '.repeat(250000)}` };
    await withPhone({ ...UNCORRECTED, field }, async (phone) => {
      const read = jest.spyOn(phone.host, 'read');
      await phone.run({ type: 'hi' }, { cursor: 7 }, key('backspace'));
      expect(new Set(read.mock.calls.map(([, reach]) => reach))).toEqual(new Set([REACH]));
      expect((await phone.result()).text.slice(0, 8)).toBe('x x x ‸ ');
    });
  });
});

describe('the current line', () => {
  const shout = (text) =>
    withPhone({ field: { text } }, async (phone) => {
      const notices = collectNotices(phone.services);
      await phone.keyboard.transformLine((line) => line.toUpperCase());
      return [(await phone.result()).text, ...notices];
    });

  test('is converted whole, or only its selection', async () => {
    expect(await shout('one\ntw‸o 2\nthree')).toEqual(['one\nTWO 2‸\nthree']);
    expect(await shout('one «two» three')).toEqual(['one TWO‸ three']);
    expect(await shout(`${'a'.repeat(3000)}‸`)).toEqual([`${'A'.repeat(3000)}‸`]);
  });

  test('is refused, not cut, when it is too long', async () => {
    const long = `${'a'.repeat(6000)}‸`;
    expect(await shout(long)).toEqual([long, 'This line is longer than 5000 characters.']);
  });
});

test('the cursor pad selects with arrows and moves by line', async () => {
  await withPhone({ field: { text: 'one\ntwo‸' } }, async (phone) => {
    phone.keyboard.command('lineStart');
    phone.keyboard.command('right', { select: true });
    phone.keyboard.command('right', { select: true });
    await phone.wait(0);
    expect((await phone.result()).text).toBe('one\n«tw»o');
    await phone.run(key('backspace'));
    expect((await phone.result()).text).toBe('one\n‸o');
  });
});
