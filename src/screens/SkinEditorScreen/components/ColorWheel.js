import { TileMode } from '@shopify/react-native-skia';
import { colord } from 'colord';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { RADIUS } from '../../../constants/layout';
import { Sketch } from '../../../skins/drawing/Sketch';

const R = 72;
const KNOB = 26;
const CENTER = { x: R, y: R };
const HUES = [0, 60, 120, 180, 240, 300, 360].map((h) => colord({ h, s: 100, v: 100 }).toHex());
const FADING_WHITE = ['#ffffffff', '#ffffff00'];

function paintDisc({ Skia, canvas, keep, paint }) {
  const colorsOf = (list) => list.map((color) => Skia.Color(color));
  const shaders = [
    Skia.Shader.MakeSweepGradient(R, R, colorsOf(HUES), null, TileMode.Clamp),
    Skia.Shader.MakeRadialGradient(CENTER, R, colorsOf(FADING_WHITE), null, TileMode.Clamp),
  ];
  shaders.forEach((shader) => canvas.drawCircle(R, R, R, paint({ shader: keep(shader) })));
}

/** Hue around and saturation outwards. Screen readers use the swatches and the hex field instead. */
export function ColorWheel({ hsv, onChange }) {
  function follow({ x, y }) {
    const h = ((Math.atan2(y - R, x - R) * 180) / Math.PI + 360) % 360;
    onChange({ h, s: Math.min(100, (Math.hypot(x - R, y - R) / R) * 100) });
  }
  const drag = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(follow).onUpdate(follow);

  const angle = (hsv.h * Math.PI) / 180;
  const reach = (hsv.s / 100) * R;
  const knob = {
    backgroundColor: colord(hsv).toHex(),
    transform: [{ translateX: Math.cos(angle) * reach }, { translateY: Math.sin(angle) * reach }],
  };

  return (
    <GestureDetector gesture={drag}>
      <View testID="color-wheel" style={styles.wheel} collapsable={false} aria-hidden>
        <Sketch width={2 * R} height={2 * R} paint={paintDisc} />
        <View style={[styles.knob, knob]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  wheel: { width: 2 * R, height: 2 * R },
  knob: {
    position: 'absolute',
    left: R - KNOB / 2,
    top: R - KNOB / 2,
    width: KNOB,
    height: KNOB,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: 'white',
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.5)',
    pointerEvents: 'none',
  },
});
