import { Skia } from '@shopify/react-native-skia';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { RAINBOW_PERIOD, paintRainbow } from '../painting/caps';
import { boxOf, record } from '../painting/pen';
import { PictureView, showPicture } from './PictureView';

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

/**
 * RGB keys are a stencil over this rainbow, which is drawn once and slid by the compositor. So no canvas
 * repaints and no JavaScript runs while the colours move.
 */
export function RainbowLayer({ geometry, playing }) {
  const view = useRef(null);
  const width = geometry.width + RAINBOW_PERIOD;
  const height = geometry.height - 2 * MARGIN;

  useLayoutEffect(() => {
    showPicture(
      view.current.nativeId,
      record(Skia, (pen) => paintRainbow(pen, boxOf({ width, height }))),
    );
  }, [width, height]);

  const frame = { left: MARGIN, top: geometry.headroom + MARGIN, width: geometry.width - 2 * MARGIN, height };
  return (
    <View style={{ position: 'absolute', overflow: 'hidden', pointerEvents: 'none', ...frame }}>
      <Animated.View style={{ width, height, ...FLOW, animationPlayState: playing ? 'running' : 'paused' }}>
        <PictureView ref={view} width={width} height={height} still />
      </Animated.View>
    </View>
  );
}
