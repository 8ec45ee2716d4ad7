import { gridRows } from './gridRows';
import { arrowKey } from './keys';
import { letterRows } from './letterRows';
import { hasNumberPad, numberPadRows } from './numberPads';
import { proportionsFor } from './proportions';
import { sharedRow } from './rows';
import { digitKeys, moreSymbolRows, symbolRows } from './symbolRows';

// Room above the toolbar for popups and two rows of long-press choices.
const HEADROOM = 72;
const NUMBER_ROW_WEIGHT = 0.8;
const ARROW_ROW_WEIGHT = 0.7;
const ARROWS = ['left', 'up', 'down', 'right'];

function mainRows(definition, layer, options) {
  if (hasNumberPad(options.variant)) return numberPadRows(options);
  if (layer === 'symbols') return symbolRows(definition, options);
  if (layer === 'moreSymbols') return moreSymbolRows(definition, options);
  const rows = definition.grid ? gridRows(definition, options) : letterRows(definition, options);
  return options.numberRow ? [sharedRow(digitKeys(definition), undefined, NUMBER_ROW_WEIGHT), ...rows] : rows;
}

function placeKeys(rows, { keyArea, gapX, gapY }) {
  const unitHeight = keyArea.height / rows.reduce((sum, row) => sum + row.weight, 0);
  let top = keyArea.y;
  return rows.flatMap(({ weight, cells }, row) => {
    const [y, height] = [top, weight * unitHeight];
    top += height;
    return cells.map(({ key, left, width }, column) => {
      const cell = { x: keyArea.x + left * keyArea.width, y, width: width * keyArea.width, height };
      const cap = { x: cell.x + gapX / 2, y: y + gapY / 2, width: cell.width - gapX, height: height - gapY };
      return { ...key, id: `${row}.${column}`, cell, ...cap };
    });
  });
}

/**
 * Places one layer of a layout. Each key has a drawn cap (x, y, width, height) and the larger `cell` around it.
 * `variant` is the kind of field, and `enter` the icon and name of its action.
 */
export function buildGeometry(definition, request) {
  const { layer, width, settings } = request;
  // Every layer of a layout is equally tall, so that the app does not jump when layers change.
  const rowCount =
    (definition.rows?.length > 3 ? 4.6 : 4) +
    (settings.numberRow ? NUMBER_ROW_WEIGHT : 0) +
    (settings.arrowRow ? ARROW_ROW_WEIGHT : 0);
  const proportions = proportionsFor(request, rowCount);
  const { height, toolbarHeight, keyArea, stretch } = proportions;

  const options = { ...request, stretch, numberRow: settings.numberRow, swapSides: settings.swapSideColumns };
  const rows = mainRows(definition, layer, options);
  if (settings.arrowRow) rows.push(sharedRow(ARROWS.map(arrowKey), undefined, ARROW_ROW_WEIGHT));

  const keys = placeKeys(rows, proportions);
  return {
    width,
    height,
    toolbarHeight,
    headroom: HEADROOM,
    keyArea,
    oneHanded: settings.oneHanded,
    layer,
    // Numbers, addresses and terminals run left to right in every language.
    rtl: Boolean(definition.rtl) && request.variant === 'text',
    keys,
  };
}
