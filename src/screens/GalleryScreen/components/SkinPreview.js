import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { ScrollView, Text, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { IconButton } from '../../../components/IconButton';
import { Scrim } from '../../../components/Scrim';
import { MOTION, SPACE } from '../../../constants/layout';
import { useSheetChrome } from '../../../hooks/useSheetChrome';
import { KeyboardPreview } from '../../../keyboard/KeyboardPreview';
import { describeSkin } from '../shelves';
import { useStyles } from '../styles';
import { PreviewControls } from './PreviewControls';

// What the title and the controls take of an upright sheet.
const CHROME_HEIGHT = 184;

/** A sheet with the skin on a working keyboard. */
export function SkinPreview({ skin, box, worn, onClose, ...controlProps }) {
  const styles = useStyles();
  const focused = useIsFocused();
  const [keyStyle, setKeyStyle] = useState(null);
  const tried = useMemo(() => (keyStyle ? { ...skin, keyStyle } : skin), [skin, keyStyle]);
  useSheetChrome(onClose);

  const openness = useSharedValue(0);
  const fade = useAnimatedStyle(() => ({ opacity: openness.get() }));
  const rise = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - openness.get()) * SPACE.xxl }] }));
  useEffect(() => openness.set(withTiming(1, { duration: MOTION.quick })), [openness]);

  const header = (
    <View style={styles.sheetHeader}>
      <View style={styles.fill}>
        <Text style={styles.sheetTitle} role="heading" numberOfLines={1}>
          {skin.name}
        </Text>
        <Text style={styles.sheetDetail}>{describeSkin(skin)}</Text>
      </View>
      <IconButton icon="close" label="Close the preview" onPress={onClose} />
    </View>
  );
  const keyboard = (
    <KeyboardPreview skin={tried} active={focused} maxHeight={box.height - (box.wide ? 0 : CHROME_HEIGHT)} />
  );
  const controls = (
    <PreviewControls
      skin={tried}
      applied={worn && tried.keyStyle === skin.keyStyle}
      onKeyStyle={setKeyStyle}
      {...controlProps}
    />
  );

  return (
    <Animated.View style={[styles.overlay, fade]} role="dialog" aria-label={skin.name}>
      <Scrim onPress={onClose} />
      {box.wide ? (
        <Animated.View style={[styles.wideSheet, rise]}>
          <View style={styles.wideStage}>{keyboard}</View>
          <ScrollView style={styles.wideSide} contentContainerStyle={styles.wideSideContent}>
            {header}
            {controls}
          </ScrollView>
        </Animated.View>
      ) : (
        <Animated.View style={[styles.sheet, rise]}>
          <ScrollView>
            {header}
            {keyboard}
            {controls}
          </ScrollView>
        </Animated.View>
      )}
    </Animated.View>
  );
}
