import { withPhone } from '../../../scripts/replay/replay';
import { UNCORRECTED, key, resultAfter, textAfter } from '../../../test/typing';

const sentences = (text = '‸', more) => ({ field: { caps: 'sentences', text, ...more } });
const shiftAfter = async (scenario, ...steps) => (await resultAfter(scenario, ...steps)).shift;

describe('automatic capitals', () => {
  test.each([
    ['‸', 'once'],
    ['  ‸', 'once'],
    ['Go. ‸', 'once'],
    ['Go!  ‸', 'once'],
    ['Go? ‸', 'once'],
    ['"Go." ‸', 'once'],
    ['Sí. ¿‸', 'once'],
    ['list\n‸', 'once'],
    ['Go. «now»', 'once'],
    ['Πώς; ‸', 'once'],
    ['Go; ‸', 'off'],
    ['Go.‸', 'off'],
    ['Go, ‸', 'off'],
    ['3.‸', 'off'],
    ['Go ‸', 'off'],
    ['said "‸', 'off'],
    [`${'word '.repeat(300)}‸`, 'off'],
  ])('after %j leave shift %s', async (text, shift) => {
    expect(await shiftAfter(sentences(text))).toBe(shift);
  });

  test('follow what the field asks for', async () => {
    const typedWith = (caps) => textAfter({ ...UNCORRECTED, field: { caps } }, "rock'n roll. ok");
    expect(await typedWith('none')).toBe("rock'n roll. ok‸");
    expect(await typedWith('words')).toBe("Rock'n Roll. Ok‸");
    expect(await typedWith('characters')).toBe("ROCK'N ROLL. OK‸");
  });

  test('are recomputed after a deletion, a cursor move and a rewrite', async () => {
    expect(await shiftAfter(sentences('Go. N‸'), key('backspace'))).toBe('once');
    expect(await shiftAfter(sentences('Go. ‸'), key('backspace'))).toBe('off');
    expect(await shiftAfter(sentences('Go. Now‸'), { cursor: 4 })).toBe('once');
    expect(await shiftAfter(sentences('Go. Now‸'), key('shift'), { cursor: 6 })).toBe('off');
    expect(await shiftAfter(sentences('Go. N‸'), { slide: -1 })).toBe('once');
    expect(await shiftAfter(sentences(), 'sent', { appSets: '‸' })).toBe('once');
  });

  test('work from what was typed when the app answers no reads', async () => {
    expect(await textAfter(sentences('‸', { app: 'unreadable' }), 'yes. no')).toBe('Yes. No‸');
    expect(await textAfter(sentences('some‸', { app: 'unreadable' }), 'how')).toBe('somehow‸');
  });
});

describe('shift', () => {
  test('lasts one letter, and stays armed while a late report arrives', async () => {
    const late = { ...UNCORRECTED, field: { app: 'late' } };
    expect(await textAfter(late, 'mc', key('shift'), { wait: 900 }, 'do')).toBe('mcDo‸');
  });

  test('locks from the armed state too, through deletions, until the next tap', async () => {
    const steps = [key('shift', 2), 'abx', key('backspace'), 'c', key('shift'), 'd'];
    expect(await textAfter(sentences(), ...steps)).toBe('ABCd‸');
  });

  test('does not lock on slow taps, or on two taps around a letter', async () => {
    expect(await shiftAfter({}, key('shift'), { wait: 500 }, key('shift'))).toBe('off');
    expect(await shiftAfter({}, key('shift'), 'a', key('shift'))).toBe('once');
  });

  test('lets go in the next field', async () => {
    expect(await shiftAfter({}, key('shift', 2), { focus: {} })).toBe('off');
  });

  test('capitalises by the keyboard’s language', async () => {
    expect(await textAfter({ languages: ['tr'], field: { caps: 'words' } }, 'iz ız')).toBe('İz Iz‸');
  });
});

describe('the double-space period', () => {
  test.each([
    ['naïve‸', 'naïve. ‸'],
    ['да‸', 'да. ‸'],
    ['wow!‸', 'wow!  ‸'],
    ['👍‸', '👍  ‸'],
    ['‸', '  ‸'],
  ])('turns %j into %j', async (text, expected) => {
    expect(await textAfter({ field: { text } }, '  ')).toBe(expected);
  });

  test('needs two spaces typed in a row, at one place', async () => {
    expect(await textAfter({ field: { text: 'go ‸' } }, ' ')).toBe('go  ‸');
    expect(await textAfter({ field: { text: 'go on‸' } }, ' ', { cursor: 3 }, ' ')).toBe('go  ‸on ');
    expect(await textAfter({ field: { text: 'go on‸', app: 'late' } }, ' ', { cursor: 2 }, ' ')).toBe(
      'go ‸ on ',
    );
    expect(await textAfter({}, 'go   ')).toBe('go.  ‸');
  });

  test('is taken back only by the very next key', async () => {
    expect(await textAfter({}, 'go  ', key('backspace'), ' ')).toBe('go  ‸');
    expect(await textAfter({}, 'go  a', key('backspace', 2))).toBe('go.‸');
  });

  test('can be turned off', async () => {
    expect(await textAfter({ settings: { doubleSpacePeriod: false } }, 'go  ')).toBe('go  ‸');
  });
});

describe('the symbol layer', () => {
  const layerAfter = (...names) =>
    withPhone(
      { steps: names.map((name) => key(name)) },
      (phone) => phone.keyboard.view.getState().geometry.layer,
    );

  test('stays for digits, and returns to letters after a space or an apostrophe', async () => {
    expect(await layerAfter('symbols', '1', '2')).toBe('symbols');
    expect(await layerAfter('symbols', '1', 'space')).toBe('letters');
    expect(await layerAfter('symbols', "'")).toBe('letters');
  });

  test('has every printable ASCII character', async () => {
    const ascii = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index));
    expect(await textAfter({ field: { type: 'password' } }, ascii)).toBe(`${ascii}‸`);
  });

  test('sends the bracket that looks like its key in a right-to-left language', async () => {
    expect(await textAfter({ languages: ['he'] }, key('symbols'), key(')'), key('('))).toBe('()‸');
  });
});

describe('backspace', () => {
  test.each([
    ['x1️⃣‸', 'x‸'],
    ['🇩🇪🇫🇷🇮🇹‸', '🇩🇪🇫🇷‸'],
    ['x🏴󠁧󠁢󠁳󠁣󠁴󠁿‸', 'x‸'],
    ['x🧑🏿‍❤️‍💋‍🧑🏻‸', 'x‸'],
    ['x𝓐‸', 'x‸'],
    ['xe\u0301‸', 'x‸'],
    ['x\r\n‸', 'x‸'],
    ['कि‸', 'क‸'],
    ['น้ำ‸', 'น้‸'],
  ])('turns %j into %j', async (text, expected) => {
    expect(await textAfter({ field: { text } }, key('backspace'))).toBe(expected);
  });

  test('reaches the app as a key in an empty field', async () => {
    await withPhone({}, async (phone) => {
      const edit = jest.spyOn(phone.host, 'edit');
      await phone.run(key('backspace'));
      expect(edit.mock.calls.map(([, edits]) => edits)).toEqual([[{ op: 'key', code: 67 }]]);
    });
  });
});

test('a keystroke is one batch, which leaves before anything is drawn', async () => {
  await withPhone({ steps: [{ type: 'in teh' }, { down: 'space' }] }, async (phone) => {
    const order = [];
    const { edit } = phone.host;
    phone.host.edit = (...batch) => order.push('edit') && edit(...batch);
    phone.keyboard.view.subscribe(() => order.push('view'));
    phone.keyboard.presses.subscribe(() => order.push('presses'));
    await phone.run({ up: 'space' });
    expect(order.lastIndexOf('edit')).toBe(0);
  });
});

test('TalkBack types by activating keys and their choices', async () => {
  await withPhone(sentences(), async (phone) => {
    const find = (label) => phone.keyboard.view.getState().geometry.keys.find((one) => one.label === label);
    phone.keyboard.activate(find('o'));
    phone.keyboard.activate(find('l'));
    phone.keyboard.activate(find('e'), 'é');
    phone.keyboard.activate(find('?123'));
    phone.keyboard.activate(find('!'));
    expect((await phone.result()).text).toBe('Olé!‸');
  });
});

test('a letter rolled over the locked shift key leaves it locked', async () => {
  const roll = [{ down: 'shift' }, { down: 'a' }, { up: 'shift' }, { up: 'a' }];
  expect(await textAfter({}, key('shift', 2), { wait: 500 }, ...roll, 'b')).toBe('AB‸');
});

test('a no-break space after a period starts a sentence', async () => {
  expect(await textAfter({ field: { caps: 'sentences', text: 'Ok.\u00a0‸' } }, 'a')).toBe('Ok.\u00a0A‸');
});

test('a thumb that slips off the bottom of ?123 still opens the symbols of a five-row layout', async () => {
  expect(await textAfter({ languages: ['th'] }, { down: 'symbols' }, { up: [0.5, 7] }, key('1'))).toBe('1‸');
});

test('the strip takes its capitals from shift as soon as that changes', async () => {
  const firstAfter = async (...steps) =>
    (await resultAfter({}, 'thank ', { wait: 1000 }, ...steps)).suggestions[0];
  expect(await firstAfter(key('shift'))).toBe('You');
  expect(await firstAfter(key('shift', 2))).toBe('YOU');
});

test('a word picked in a field of capitals is all capitals', async () => {
  expect(await textAfter({ field: { caps: 'characters' } }, 't', { pick: 'the' })).toBe('THE ‸');
});
