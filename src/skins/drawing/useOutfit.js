import { useMemo } from 'react';

import { skinAt } from '../catalogue/standard';
import { outfitOf } from '../painting/outfit';
import { fonts } from './fonts';

/** The same object for as long as the skin looks the same, however often it is copied or renamed. */
export function useOutfit(skin, night) {
  const { keyStyle, background, keyShape, font, keyColor, accentColor, opacity, popupShape, tapEffect } =
    skinAt(skin, night);
  const look = JSON.stringify({
    keyStyle,
    background,
    keyShape,
    font,
    keyColor,
    accentColor,
    opacity,
    popupShape,
    tapEffect,
  });
  return useMemo(() => outfitOf(JSON.parse(look), fonts), [look]);
}
