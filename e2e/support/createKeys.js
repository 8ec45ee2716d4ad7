import { expect } from '@playwright/test';

const NAMES = { ' ': 'Space' };
const LAYER_ORDER = ['More symbols', 'Symbols'];

/** Types on the keyboard inside `root` with real touches, finding each key by its screen-reader label. */
export function createKeys(page, root) {
  const key = (name) => root.getByTestId('key').and(root.getByRole('button', { name, exact: true }));
  const button = (name) => root.getByRole('button', { name, exact: true });
  let session;

  const centres = () =>
    root.getByTestId('key').evaluateAll((keys) =>
      Object.fromEntries(
        keys.map((element) => {
          const { x, y, width, height } = element.getBoundingClientRect();
          return [element.ariaLabel, { x: x + width / 2, y: y + height / 2 }];
        }),
      ),
    );

  /** Sends one raw touch event. A `touchEnd` lists the fingers to lift. */
  async function touch(type, touchPoints, time = Date.now()) {
    session ??= page.context().newCDPSession(page);
    await (await session).send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: time / 1000 });
  }

  // Both events are sent at once, so that a busy machine cannot stretch a tap into a long press.
  async function tapAt(point) {
    await Promise.all([touch('touchStart', [point]), touch('touchEnd', [])]);
  }

  async function centreOf(name) {
    await key(name).first().tap({ trial: true });
    return (await centres())[name];
  }

  /** Taps the key for one character, after shift or the layer keys where it needs them. */
  async function typeCharacter(character) {
    const name = NAMES[character] ?? character;
    const otherCase = name === name.toLowerCase() ? name.toUpperCase() : name.toLowerCase();
    const isLetter = /\p{L}/u.test(character);
    for (let detours = 0; detours < 4; detours += 1) {
      const keys = await centres();
      if (keys[name]) return tapAt(keys[name]);
      const layer = isLetter ? keys.Letters : LAYER_ORDER.map((label) => keys[label]).find(Boolean);
      const detour = keys[otherCase] ? (keys.Shift ?? keys['Caps lock']) : layer;
      if (detour) await tapAt(detour);
    }
    throw new Error(`No key types "${character}".`);
  }

  return {
    root,
    key,
    button,
    centres,
    centreOf,
    touch,
    suggestions: root.getByTestId('suggestion'),

    async tap(...names) {
      for (const name of names) await tapAt(await centreOf(name));
    },

    /** Two taps with no wait between them, for a double space or caps lock. */
    async tapTwice(name) {
      const point = await centreOf(name);
      await Promise.all([tapAt(point), tapAt(point)]);
    },

    async type(text) {
      await centreOf('Delete');
      for (const character of text) await typeCharacter(character);
    },

    /** Holds a finger on a locator until `shown` is visible. */
    async holdUntil(target, shown) {
      await target.tap({ trial: true });
      const { x, y, width, height } = await target.boundingBox();
      await touch('touchStart', [{ x: x + width / 2, y: y + height / 2 }]);
      await expect(shown).toBeVisible();
      await touch('touchEnd', []);
    },

    /** Opens a panel by the name of its toolbar button. */
    async openPanel(name) {
      await expect(async () => {
        if (await button('Show tools').isVisible()) await button('Show tools').tap();
        await root.getByTestId('toolbar').getByRole('button', { name, exact: true }).tap({ timeout: 5000 });
      }).toPass();
      return root.getByTestId('panel');
    },
  };
}
