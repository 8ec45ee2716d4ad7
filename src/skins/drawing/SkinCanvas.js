import { createElement, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { KeysLayer } from './KeysLayer';
import { MovieLayer } from './MovieLayer';
import { PressLayer } from './PressLayer';
import { useMotionAllowed } from './useMotionAllowed';
import { useOutfit } from './useOutfit';

// It brings Reanimated, which no other skin needs.
const RainbowLayer = (props) => createElement(require('./RainbowLayer').RainbowLayer, props);

/**
 * The live keyboard, as a stack of canvases that each repaint alone. It fills the geometry and the headroom
 * above it. Without `showKeys` it is the ground for a panel. `children` lie over the keys and under the popups.
 */
export const SkinCanvas = memo(function SkinCanvas({
  skin,
  night,
  geometry,
  shift = 'off',
  presses,
  animate = true,
  showKeys = true,
  children,
}) {
  const outfit = useOutfit(skin, night);
  const playing = useMotionAllowed() && animate;
  const moving = outfit.background.type === 'video' && Boolean(outfit.background.uri);
  const size = { width: geometry.width, height: geometry.height + geometry.headroom };

  return (
    <View style={[styles.stack, size]}>
      <View
        style={[styles.ground, { top: geometry.headroom, backgroundColor: outfit.scheme.ground.color }]}
      />
      {outfit.keyStyle === 'rgb' && <RainbowLayer geometry={geometry} playing={playing && showKeys} />}
      {moving && <MovieLayer outfit={outfit} geometry={geometry} showKeys={showKeys} playing={playing} />}
      <KeysLayer outfit={outfit} moving={moving} geometry={geometry} shift={shift} showKeys={showKeys} />
      {children}
      {presses && (
        <PressLayer outfit={outfit} geometry={geometry} shift={shift} presses={presses} playing={playing} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  stack: { position: 'absolute', left: 0, top: 0, pointerEvents: 'box-none' },
  // Shows until Android has given the canvases their surfaces.
  ground: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
