import { Pressable, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { CONTENT_COLUMN, SIZE } from '../constants/layout';
import { TYPE } from '../constants/typography';
import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { useKeyboardOpen } from './AppWindow';
import { ROUTES, iconFor } from './routes';

const TABS = Object.keys(ROUTES).filter((name) => ROUTES[name].tab);

/** The four tabs. They give way to the keyboard, to a sheet, and to the screens that are not among them. */
export function TabBar({ state, descriptors, navigation }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { left, right, bottom } = useSafeAreaInsets();
  const keyboardOpen = useKeyboardOpen();
  const { key, name: current } = state.routes[state.index];
  if (keyboardOpen || !ROUTES[current].tab) return null;
  if (descriptors[key].options.dismissSheet) return <View style={[styles.underSheet, { height: bottom }]} />;

  return (
    <View style={[styles.bar, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}>
      <View style={styles.tabs} role="tablist">
        {TABS.map((name) => {
          const active = name === current;
          return (
            <Pressable
              key={name}
              role="tab"
              aria-label={ROUTES[name].title}
              aria-selected={active}
              style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
              onPress={() => navigation.navigate(name)}
            >
              <Icon name={iconFor(name, active)} color={active ? colors.accent : colors.muted} />
              <Text
                style={[styles.label, active && styles.activeLabel]}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {ROUTES[name].title}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.surface },
  underSheet: { backgroundColor: colors.surface },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row' },
  tab: { flex: 1, minHeight: SIZE.row, alignItems: 'center', justifyContent: 'center', gap: 2 },
  pressed: { backgroundColor: colors.pressed },
  label: { ...TYPE.tab, color: colors.muted },
  activeLabel: { color: colors.accentText },
}));
