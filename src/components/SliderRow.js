import Slider from '@react-native-community/slider';
import { useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SIZE } from '../constants/layout';
import { useTheme } from '../contexts/ThemeContext';
import { Row } from './Row';

/** `onValueChange` follows the finger; `onCommit` is called when it lifts. */
export function SliderRow({
  title,
  value,
  min,
  max,
  step = 1,
  format = String,
  onValueChange,
  onCommit,
  disabled,
  ...props
}) {
  const { colors } = useTheme();
  const [dragged, setDragged] = useState(null);
  const sliding = useRef(false);
  const snap = (next) => Math.round(next / step) * step;
  const shown = format(dragged ?? value);

  const slider = (
    <Slider
      style={styles.slider}
      aria-label={title}
      aria-valuetext={shown}
      // The native slider is a bare host component, which does not translate aria props.
      {...Platform.select({ android: { accessibilityLabel: title, accessibilityValue: { text: shown } } })}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      disabled={disabled}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors.accent}
      onSlidingStart={() => (sliding.current = true)}
      onValueChange={(next) => {
        onValueChange?.(snap(next));
        // TalkBack moves the thumb without a slide.
        if (sliding.current) setDragged(snap(next));
        else onCommit?.(snap(next));
      }}
      onSlidingComplete={(next) => {
        sliding.current = false;
        onCommit?.(snap(next));
        setDragged(null);
      }}
    />
  );
  return <Row title={title} value={shown} disabled={disabled} below={slider} {...props} />;
}

const styles = StyleSheet.create({ slider: { height: SIZE.target } });
