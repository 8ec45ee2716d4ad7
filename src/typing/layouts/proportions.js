const TABLET_SHORT_SIDE = 600;
const WIDEST_KEY_AREA = 1000;
const ONE_HANDED_SHARE = 0.82;
const WIDEST_ONE_HANDED = 400;
// However tall the settings make it, the keyboard leaves the app some of the screen.
const TALLEST_SHARE = 0.72;
const EDGE = 3;

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

function usualRowHeight({ screenWidth, screenHeight }) {
  if (Math.min(screenWidth, screenHeight) >= TABLET_SHORT_SIDE) return 66;
  return screenWidth > screenHeight ? clamp(screenHeight * 0.1, 34, 42) : clamp(screenHeight * 0.064, 48, 58);
}

/** Where the keys go, in dp, for a keyboard that is `rowCount` usual rows tall. */
export function proportionsFor({ width, environment, settings }, rowCount) {
  const { screenWidth, screenHeight, insetLeft, insetRight, insetBottom } = environment;
  const rowHeight = usualRowHeight(environment);
  const toolbarHeight = rowHeight < 44 ? 40 : 44;
  const widthScale =
    (screenWidth > screenHeight ? settings.keyWidthLandscapePct : settings.keyWidthPortraitPct) / 100;
  const stretch = Math.max(1, widthScale);

  const room = width - insetLeft - insetRight - 2 * EDGE;
  const fullWidth =
    settings.oneHanded === 'off'
      ? Math.min(room, WIDEST_KEY_AREA * stretch)
      : Math.min(room * ONE_HANDED_SHARE, WIDEST_ONE_HANDED);
  const areaWidth = fullWidth * Math.min(1, widthScale);
  const spareOnLeft = { off: 0.5, left: 0, right: 1 }[settings.oneHanded];

  const tallest = screenHeight * TALLEST_SHARE - toolbarHeight;
  const padding = Math.min(settings.bottomPadding, tallest / 5);
  const areaHeight = Math.round(
    Math.min((rowHeight * rowCount * settings.keyHeightPct) / 100, tallest - padding),
  );

  return {
    toolbarHeight,
    height: Math.round(toolbarHeight + areaHeight + EDGE + padding + insetBottom),
    keyArea: {
      x: insetLeft + EDGE + (room - areaWidth) * spareOnLeft,
      y: toolbarHeight,
      width: areaWidth,
      height: areaHeight,
    },
    stretch,
    gapX: (areaWidth > 600 ? 7 : 5) * (1 - (stretch - 1) * 3.5),
    gapY: clamp((areaHeight / rowCount) * 0.17, 4, 10),
  };
}
