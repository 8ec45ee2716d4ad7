import { useEffect, useRef } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import { prepareEffect } from '../painting/effects';
import { record } from '../painting/pen';
import { paintAbovePress, paintPressedKey } from '../painting/press';
import { PictureView } from './PictureView';
import { useFontsVersion } from './fonts';
import { closeScene, openScene, updateScene } from './pressScene';
import { Skia } from './skia';
import { useFailure } from './useFailure';

const centreOf = ({ key }) => ({ x: key.x + key.width / 2, y: key.y + key.height / 2 });

function recordPresses(outfit, geometry, shift, down) {
  if (down.length === 0) return null;
  return {
    keys: record(Skia, (pen) =>
      down.forEach(({ key }) => paintPressedKey(pen, outfit, geometry, key, shift)),
    ),
    above: record(Skia, (pen) => down.forEach((press) => paintAbovePress(pen, outfit, geometry, press))),
  };
}

/** Pressed keys, popups and tap effects. It follows the store directly: a press renders no component. */
export function PressLayer({ outfit, geometry, shift, presses, playing }) {
  const view = useRef(null);
  const guard = useFailure();
  const fontsVersion = useFontsVersion();
  const { width, height, headroom } = geometry;

  useEffect(() => {
    const mounted = view;
    const { nativeId } = view.current;
    const effect = playing ? prepareEffect(Skia, outfit) : null;
    scheduleOnUI(openScene, nativeId, { headroom, effect });
    return () => scheduleOnUI(closeScene, nativeId, mounted.current !== null);
  }, [outfit, headroom, playing]);

  const follow = useRef(null);
  useEffect(() => {
    const { nativeId } = view.current;
    follow.current = (down, taps) =>
      guard(() => scheduleOnUI(updateScene, nativeId, recordPresses(outfit, geometry, shift, down), taps));
    const down = presses.getState().presses;
    if (down.length > 0) follow.current(down, []);
  }, [guard, presses, outfit, geometry, shift, fontsVersion]);

  useEffect(() => {
    let subscribed = true;
    const unsubscribe = presses.subscribe(({ presses: down }, { presses: before }) => {
      const taps = down.filter(({ id }) => !before.some((press) => press.id === id)).map(centreOf);
      // After the keystroke's edits have left for the app.
      queueMicrotask(() => subscribed && follow.current(down, taps));
    });
    return () => {
      subscribed = false;
      unsubscribe();
    };
  }, [presses]);

  return <PictureView ref={view} width={width} height={height + headroom} />;
}
