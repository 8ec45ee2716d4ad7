import { useEffect } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../components/Icon';
import { MOTION, RADIUS, SIZE, SPACE } from '../constants/layout';
import { TYPE } from '../constants/typography';
import { useSetupStatus } from '../contexts/SetupContext';
import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { useBackButton } from '../hooks/useBackButton';
import { ROUTES, iconFor } from './routes';

const WIDTH = 292;
const NAMES = Object.keys(ROUTES);

function MenuItem({ name, active, note, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Pressable
      role="menuitem"
      aria-selected={active}
      onPress={onPress}
      style={({ pressed }) => [styles.item, active && styles.active, pressed && styles.pressed]}
    >
      <Icon name={iconFor(name, active)} color={active ? colors.accent : colors.muted} />
      <Text style={[styles.itemTitle, active && styles.activeTitle]}>{ROUTES[name].title}</Text>
      {note ? <Text style={styles.note}>{note}</Text> : null}
    </Pressable>
  );
}

/** Slides in when mounted, and calls `onClosed` when it has slid out. */
export function DrawerMenu({ current, onPick, onClosed }) {
  const styles = useStyles();
  const { done } = useSetupStatus();
  const { top, left, bottom } = useSafeAreaInsets();
  const width = WIDTH + left;
  const openness = useSharedValue(0);
  const fade = useAnimatedStyle(() => ({ opacity: openness.get() }));
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: (openness.get() - 1) * width }] }));

  useEffect(() => openness.set(withTiming(1, { duration: MOTION.normal })), [openness]);
  const close = () => openness.set(withTiming(0, { duration: MOTION.quick }, () => scheduleOnRN(onClosed)));
  useBackButton(true, close);

  function pick(name) {
    onPick(name);
    close();
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <Animated.View style={[styles.scrim, fade]}>
        <Pressable role="button" aria-label="Close the menu" style={styles.outside} onPress={close} />
      </Animated.View>
      <Animated.View
        style={[styles.drawer, { width, paddingTop: top, paddingLeft: left, paddingBottom: bottom }, slide]}
      >
        <ScrollView role="menu" contentContainerStyle={styles.items}>
          <View style={styles.brand}>
            <Text style={styles.name}>Coral Keyboard</Text>
            <Text style={styles.promise}>What you type stays on this phone.</Text>
          </View>
          {NAMES.map((name, index) => (
            <View
              key={name}
              style={ROUTES[name].section !== ROUTES[NAMES[index - 1]]?.section && styles.section}
            >
              <MenuItem
                name={name}
                active={name === current}
                note={name === 'Setup' && !done ? 'To do' : null}
                onPress={() => pick(name)}
              />
            </View>
          ))}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  outside: { flex: 1, marginLeft: WIDTH },
  drawer: {
    flex: 1,
    borderTopRightRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
    backgroundColor: colors.surface,
    boxShadow: shadow.raised,
  },
  items: { padding: SPACE.md },
  brand: { gap: 2, padding: SPACE.md },
  name: { ...TYPE.title, color: colors.text },
  promise: { ...TYPE.detail, color: colors.muted },
  section: { marginTop: SPACE.sm, paddingTop: SPACE.sm, borderTopWidth: 1, borderTopColor: colors.hairline },
  item: {
    minHeight: SIZE.target + SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.md,
  },
  active: { backgroundColor: colors.accentTint },
  pressed: { backgroundColor: colors.pressed },
  itemTitle: { ...TYPE.body, flex: 1, color: colors.text },
  activeTitle: { fontWeight: '600', color: colors.accentText },
  note: { ...TYPE.label, color: colors.accentText },
}));
