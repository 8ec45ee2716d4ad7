import { skinAt } from './catalogue/standard';
import { BLACK, WHITE, blend, contrast, isLight, leastBlend, mutedInk } from './contrast';
import { schemeFor } from './scheme';

/** The nearest thing to `color` that `ink` reads on, moving it away from the ink in small steps. */
function groundFor(ink, color) {
  const away = isLight(ink) ? BLACK : WHITE;
  const amount = leastBlend(color, away, (moved) => contrast(ink, moved) >= 4.6);
  return blend(color, away, amount);
}

/**
 * Colours for React Native views over a skin. SkinCanvas glazes the toolbar and the panels' ground itself
 * wherever the labels need it, so those two views stay transparent.
 */
export function paletteFor(skin, night) {
  const { sheet, faces, base } = schemeFor(skinAt(skin, night));
  const label = sheet.ink;
  const key = groundFor(label, base);
  const pressed = groundFor(label, blend(sheet.color, label, 0.18));
  return {
    ground: sheet.color,
    toolbar: 'transparent',
    toolbarLabel: label,
    panel: 'transparent',
    label,
    mutedLabel: mutedInk(label, [key, ...sheet.behind, pressed]),
    key,
    keyLabel: label,
    pressed,
    accent: faces.action.fill,
    onAccent: faces.action.ink,
  };
}
