import { createHands } from '../../../scripts/replay/hands';
import { withPhone } from '../../../scripts/replay/replay';
import { UNCORRECTED, key, resultAfter, textAfter } from '../../../test/typing';
import { centreOf } from '../layouts/hitTest';

const typed = (...steps) => textAfter(UNCORRECTED, ...steps);
const inField = (text, ...steps) => textAfter({ ...UNCORRECTED, field: { text } }, ...steps);
const down = (target) => ({ down: target });
const up = (target) => ({ up: target });
const presses = (phone) => phone.keyboard.presses.getState().presses;

function centre(phone, name) {
  const { x, y } = centreOf(
    createHands(phone)
      .geometry()
      .keys.find((one) => one.label === name || one.kind === name),
  );
  return [x, y];
}

describe('several fingers', () => {
  test.each([
    ['first down, first up', ['c', 'a', 't']],
    ['last down, first up', ['t', 'a', 'c']],
    ['the middle one first', ['a', 'c', 't']],
  ])('type in touch-down order when they lift %s', async (_, lifts) => {
    expect(await typed(down('c'), down('a'), down('t'), ...lifts.map(up))).toBe('cat‸');
  });

  test('keep their order across space and backspace', async () => {
    const rolled = ['o', 'x', 'backspace', 'k', 'space', 'i'];
    expect(await typed(...rolled.map(down), ...[...rolled].reverse().map(up))).toBe('ok i‸');
  });

  test('type a double letter with two fingers on one key', async () => {
    expect(await typed(down('l'), down('l'), up('l'), up('l'))).toBe('ll‸');
  });

  test('capitalise only the first of two overlapping letters', async () => {
    const field = { caps: 'sentences' };
    expect(await textAfter({ field }, down('w'), down('e'), up('e'), up('w'))).toBe('We‸');
  });

  test('meet the letters when they land while space is leaving the symbols', async () => {
    expect(await typed(key('symbols'), key('7'), down('space'), { tap: [0.5, 0.5] }, up('space'))).toBe(
      '7 q‸',
    );
  });

  test('type a letter that was down before shift in lower case', async () => {
    expect(await typed(down('a'), down('shift'), up('a'), up('shift'), 'b')).toBe('aB‸');
  });

  test('survive a move of the focus, as between the boxes of a code', async () => {
    await withPhone({ ...UNCORRECTED, steps: [down('x')] }, async (phone) => {
      phone.simulation.focus({ inputType: 1, imeOptions: 0 });
      await phone.run(up('x'));
      expect((await phone.result()).text).toBe('x‸');
    });
  });
});

describe('one finger', () => {
  test.each([
    [[-0.05, 0.5], 'q'],
    [[10.05, 1.5], 'l'],
    [[4.5, -0.1], 't'],
    [[5, 4.04], ' '],
  ])('in the margin at %j types %j', async (point, text) => {
    expect(await typed({ tap: point })).toBe(`${text}‸`);
  });

  test('keeps its key through a drift, and changes it on a slide', async () => {
    expect(await typed(down([2.9, 0.5]), up([3.2, 0.6]), down([2.5, 0.5]), up([3.5, 0.5]))).toBe('er‸');
  });

  test('types nothing when cancelled, and leaves no modifier held', async () => {
    await withPhone({ field: { text: 'as is‸' } }, async (phone) => {
      for (const name of ['k', 'space', 'backspace', 'enter', 'shift', '?123']) {
        phone.keyboard.touchDown(7, ...centre(phone, name));
        phone.keyboard.touchCancel(7);
        await phone.wait(1000);
      }
      expect(await phone.result()).toMatchObject({ text: 'as is‸', shift: 'off' });
      expect(phone.keyboard.view.getState().geometry.layer).toBe('letters');
      expect(presses(phone)).toEqual([]);
    });
  });

  test('is not lost when its lift never arrives', async () => {
    await withPhone(UNCORRECTED, async (phone) => {
      phone.keyboard.touchDown(0, ...centre(phone, 'n'));
      phone.keyboard.touchDown(0, ...centre(phone, 'o'));
      phone.keyboard.touchUp(0);
      expect((await phone.result()).text).toBe('no‸');
    });
  });

  test('gets its popup and its feedback on touch-down', async () => {
    const feedback = jest.fn();
    const look = (phone) => [presses(phone)[0].popup, feedback.mock.calls.length];
    expect(await withPhone({ steps: [down('g')] }, look, { feedback })).toEqual(['g', 1]);
  });

  test.each([[{ field: { type: 'password' } }], [{ settings: { popup: false } }]])(
    'gets no popup with %j',
    async (scenario) => {
      expect(
        await withPhone({ ...scenario, steps: [down('g')] }, (phone) => presses(phone)[0].popup),
      ).toBeNull();
    },
  );

  test('slides from a modifier to type one capital or symbol', async () => {
    const result = await resultAfter(
      UNCORRECTED,
      down('shift'),
      up([4, 1.5]),
      down('symbols'),
      up([4.5, 0.5]),
      key('g'),
    );
    expect(result).toMatchObject({ text: 'F5g‸', shift: 'off' });
  });
});

describe('a long press', () => {
  test('gives every digit of the top row by default', async () => {
    expect(await typed(...[...'qwertyuiop'].map((hold) => ({ hold })))).toBe('1234567890‸');
  });

  test('offers capitals under shift, and punctuation on the period', async () => {
    expect(await typed(key('shift'), { hold: 'n', choose: 'Ñ' }, { hold: '.', choose: '?' })).toBe('Ñ?‸');
  });

  test('needs about 300 ms', async () => {
    const heldFor = (wait) => typed(down('w'), { wait }, up('w'));
    expect([await heldFor(220), await heldFor(320)]).toEqual(['w‸', '2‸']);
  });

  test.each([
    ['a', 'oka‸'],
    ['space', 'ok ‸'],
    ['backspace', 'o‸'],
  ])('is not made of a tap on %s whose lift waited behind a stall', async (name, text) => {
    await withPhone({ field: { text: 'ok‸' }, steps: [down(name)] }, async (phone) => {
      phone.clock.stall(800);
      await phone.run({ wait: 10 }, up(name));
      expect((await phone.result()).text).toBe(text);
    });
  });

  test('is judged by the times of the touches, however late they are heard of', async () => {
    await withPhone({}, async (phone) => {
      for (const heldFor of [90, 310]) {
        phone.keyboard.touchDown(1, ...centre(phone, 't'), 5000);
        await phone.wait(600);
        phone.keyboard.touchUp(1, ...centre(phone, 't'), 5000 + heldFor);
      }
      expect((await phone.result()).text).toBe('t5‸');
    });
  });

  test('types a key without choices as a tap does', async () => {
    expect(await typed({ hold: 'm' })).toBe('m‸');
  });

  test.each(['space', 'language'])('on %s opens the picker and does nothing else', async (hold) => {
    await withPhone({ languages: ['en', 'de'], steps: [{ hold }] }, async (phone) => {
      expect(phone.simulation.pickerShown).toBe(1);
      expect(await phone.result()).toMatchObject({ text: '‸', language: 'en' });
    });
  });
});

describe('the space bar', () => {
  test('slides over whole characters, and stops at the ends', async () => {
    expect(await inField('a🇳🇴e\u0301👩‍🚀‸', { slide: -3 })).toBe('a‸🇳🇴e\u0301👩‍🚀');
    expect(await inField('‸a🇳🇴b', { slide: 2 })).toBe('a🇳🇴‸b');
    expect(await inField('a‸b', { slide: -9 }, 'x', { slide: 9 }, 'y')).toBe('xaby‸');
  });

  test('collapses a selection before it moves on', async () => {
    expect(await inField('ab«cd»ef', { slide: -1 })).toBe('ab‸cdef');
  });

  test('follows the direction of the line, not of the layout', async () => {
    expect(await inField('אב‸גד', { slide: -1 })).toBe('אבג‸ד');
    expect(await textAfter({ languages: ['he'], field: { text: 'ab‸cd' } }, { slide: -1 })).toBe('a‸bcd');
  });

  test.each([{ app: 'unreadable' }, { app: 'late' }, { type: 'password' }])(
    'slides in a field with %j',
    async (field) => {
      expect(await textAfter({ field: { text: 'abc‸', ...field } }, 'd', { slide: -3 }, 'x')).toBe('ax‸bcd');
    },
  );
});

describe('a held backspace', () => {
  const deletedIn = async (wait) => {
    const text = await inField(`${'x'.repeat(2000)}‸`, down('backspace'), { wait }, up('backspace'));
    return 2001 - text.length;
  };

  test('deletes once when brief, and speeds up when long', async () => {
    const [brief, one, two] = [await deletedIn(200), await deletedIn(1400), await deletedIn(2400)];
    expect(brief).toBe(1);
    expect(two - one).toBeGreaterThan(one * 1.5);
  });

  test('goes on far beyond the mirrored window, one emoji at a time', async () => {
    const text = await inField(`${'👍🏽'.repeat(900)}‸`, down('backspace'), { wait: 15000 }, up('backspace'));
    expect(text).toMatch(/^(👍🏽){200,400}‸$/u);
  });

  test('stops when the keyboard hides', async () => {
    await withPhone({ field: { text: 'keep this‸' }, steps: [down('backspace')] }, async (phone) => {
      phone.simulation.setEnvironment({ shown: false });
      await phone.wait(3000);
      expect((await phone.result()).text).toBe('keep this‸');
    });
  });
});

describe('12 keys', () => {
  const twelve = (...steps) => textAfter({ ...UNCORRECTED, layouts: { en: '12key' } }, ...steps);

  test('cycle within a second, and start anew after it', async () => {
    expect(await twelve(key('abc'), { wait: 700 }, key('abc'), { wait: 1000 }, key('abc'))).toBe('ba‸');
  });

  test('start anew after another key or the right arrow', async () => {
    expect(await twelve(key('mno'), key('abc'), key('mno', 2), key('right'), key('mno', 2))).toBe('mann‸');
  });

  test('keep the capital through a cycle', async () => {
    const scenario = { layouts: { en: '12key' }, field: { caps: 'sentences' } };
    expect(await textAfter(scenario, key('def', 3), key('abc'))).toBe('Fa‸');
  });

  test('never replace a letter after the cursor has moved', async () => {
    expect(await twelve(key('def'), key('abc'), { cursor: 1 }, key('abc'))).toBe('da‸a');
  });

  test('start anew after a change of language', async () => {
    const steps = [key('abc'), key('language', 2), key('abc')];
    expect(await textAfter({ languages: ['en', 'de'], layouts: { en: '12key' } }, ...steps)).toBe('aa‸');
  });

  test('flick, and give a digit on a long press', async () => {
    expect(await twelve({ flick: 'abc', to: 'left' }, { hold: 'jkl' })).toMatch(/^[bc]5‸$/);
  });

  test.each(['terminal', 'password'])('cycle in a %s field', async (type) => {
    expect(
      await textAfter({ layouts: { en: '12key' }, field: { type } }, key('jkl', 3), key('pqrs', 4)),
    ).toBe('ls‸');
  });
});
