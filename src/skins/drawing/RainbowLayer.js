import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { RAINBOW_PERIOD, paintRainbow } from '../painting/caps';
import { boxOf, record } from '../painting/pen';
import { PictureView, sendPicture } from './PictureView';
import { Skia } from './skia';

const FLOW = {
  animationName: {
    from: { transform: [{ translateX: -RAINBOW_PERIOD }] },
    to: { transform: [{ translateX: 0 }] },
  },
  animationDuration: '5s',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
};

// The layers above may end a fraction of a pixel short, which would let a bright line through.
const MARGIN = 1;
// A gradient has no detail, so it is drawn small and enlarged.
const ZOOM = 4;

/**
 * RGB keys are a stencil over this rainbow, which is drawn once and slid by the compositor. So no canvas
 * repaints and no JavaScript runs while the colours move.
 */
export function RainbowLayer({ geometry, playing }) {
  const view = useRef(null);
  const [width, height] = [geometry.width + RAINBOW_PERIOD, geometry.height].map(
    (length) => Math.ceil(length / ZOOM) * ZOOM,
  );

  useLayoutEffect(() => {
    sendPicture(
      view.current.nativeId,
      record(Skia, (pen) => pen.at({ scale: 1 / ZOOM }, () => paintRainbow(pen, boxOf({ width, height })))),
    );
  }, [width, height]);

  const frame = {
    left: MARGIN,
    top: geometry.headroom + MARGIN,
    width: geometry.width - 2 * MARGIN,
    height: geometry.height - 2 * MARGIN,
  };
  return (
    <View style={[styles.frame, frame]}>
      <Animated.View
        testID="rainbow"
        style={{ width, height, ...FLOW, animationPlayState: playing ? 'running' : 'paused' }}
      >
        <View style={styles.zoomed}>
          <PictureView ref={view} width={width / ZOOM} height={height / ZOOM} still />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
  zoomed: { flex: 1, transformOrigin: 'left top', transform: [{ scale: ZOOM }] },
});
