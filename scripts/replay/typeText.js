// Finds the touches that type a text, on whichever layout is showing.
import { MULTI_TAP_MS } from '../../src/typing/composers/multiTap';
import { asTyped } from '../../src/typing/keys/createTypist';
import { DOUBLE_TAP_MS } from '../../src/typing/keys/shift';
import { upperCase } from '../../src/typing/layouts/keys';
import { LANGUAGES } from '../../src/typing/languages';

const NAMED = { ' ': 'space', '\n': 'enter' };
const LAYERS = ['letters', 'symbols', 'moreSymbols'];
const SMALL_KANA = 'ぁぃぅぇぉっゃゅょゎ';
const MOST_KANA_FORMS = 3;

export function createTyper(phone, hands) {
  const view = () => phone.keyboard.view.getState();
  const characterKeys = () => hands.geometry().keys.filter((key) => key.kind === 'character');

  function definition() {
    const code = view().language;
    const { layout = 'qwerty' } =
      phone.services.languages.store.getState().enabled.find((one) => one.code === code) ?? {};
    return LANGUAGES[code].layouts[layout].load();
  }

  async function showLayer(layer) {
    while (hands.geometry().layer !== layer) {
      const layerKeys = hands.geometry().keys.filter((key) => key.kind === 'layer');
      if (layerKeys.length === 0) return;
      await hands.tap(layerKeys.find((key) => key.layer === layer) ?? layerKeys[0]);
    }
  }

  async function armShift() {
    if (view().shift !== 'off') return;
    // An earlier tap on shift must not make this one a double tap.
    if (hands.lastKey()?.kind === 'shift') await phone.wait(DOUBLE_TAP_MS);
    await hands.tap('shift');
  }

  async function cycleTo(key, index) {
    if (hands.lastKey() === key) await phone.wait(MULTI_TAP_MS);
    for (let tap = 0; tap <= index; tap += 1) await hands.tap(key);
  }

  /** The gesture on `key` that gives the character, where `as` tells what shift makes of the key's texts. */
  function gestureOn(key, character, shifted, mayHold) {
    const gives = (text) => (shifted ? upperCase(text, definition()) : text) === character;
    if (key.cycle) {
      const index = key.cycle.findIndex(gives);
      const direction = Object.keys(key.flicks).find((name) => gives(key.flicks[name]));
      if (direction && index !== 0) return () => hands.flick(key, direction);
      if (index >= 0) return () => cycleTo(key, index);
    } else if ((shifted ? key.shiftedLabel : key.label) === character) {
      return () => hands.tap(key);
    }
    const holds = mayHold && (shifted ? key.shiftedChoices : key.choices).includes(character);
    return holds ? () => hands.hold(key, character) : null;
  }

  async function typeOnThisLayer(character, mayHold) {
    for (const shifted of [false, true]) {
      for (const key of characterKeys()) {
        const gesture = gestureOn(key, character, shifted, mayHold);
        if (!gesture) continue;
        if (shifted) await armShift();
        await gesture();
        return true;
      }
    }
    return false;
  }

  /** On 12 keys, が and っ are a plain kana and then the voicing key. */
  async function typeVoiced(character) {
    const voicingKey = characterKeys().find((key) => key.cycle && key.label.includes('゛'));
    const plain = SMALL_KANA.includes(character)
      ? String.fromCharCode(character.charCodeAt(0) + 1)
      : character.normalize('NFD')[0];
    if (!voicingKey || !(await typeOnThisLayer(plain, false))) return false;
    for (let tap = 0; tap < MOST_KANA_FORMS; tap += 1) {
      await hands.tap(voicingKey);
      const { text, start } = phone.simulation.state();
      if (text[start - 1] === character) return true;
    }
    return false;
  }

  async function typeCharacter(character) {
    if (await typeOnThisLayer(character, false)) return;
    // An accented letter is a long press away; for a symbol, people change layer first.
    for (const mayHold of /[\p{L}\p{M}]/u.test(character) ? [true] : [false, true]) {
      for (const layer of LAYERS) {
        await showLayer(layer);
        if (await typeOnThisLayer(character, mayHold)) return;
        if (await typeVoiced(character)) return;
      }
    }
    throw new Error(`No key types "${character}".`);
  }

  return async function typeText(text) {
    for (const character of text) {
      if (NAMED[character]) await hands.tap(NAMED[character]);
      else await typeCharacter(asTyped(character, hands.geometry()));
    }
    await showLayer('letters');
  };
}
