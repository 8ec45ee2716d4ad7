import { useIsFocused } from '@react-navigation/native';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/IconButton';
import { Scrim } from '../components/Scrim';
import { SIZE, SPACE } from '../constants/layout';
import { TYPE } from '../constants/typography';
import { ThemeProvider, createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { ROUTES } from './routes';

function Bar({ navigation, route, options, onMenu }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const { tab, gradient } = ROUTES[route.name];
  const leadsBack = !tab && route.name !== 'Setup' && navigation.canGoBack();

  return (
    <View
      style={[
        gradient ? styles.clear : styles.flat,
        options.dismissSheet && styles.dimmed,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.line} aria-hidden={Boolean(options.dismissSheet)}>
        {leadsBack ? (
          <IconButton
            icon="arrow-back"
            label="Back"
            color={colors.text}
            onPress={() => navigation.goBack()}
          />
        ) : (
          <IconButton icon="menu" label="Open the menu" color={colors.text} onPress={onMenu} />
        )}
        <Text testID="screen-title" style={styles.title} role="heading" numberOfLines={1}>
          {options.title}
        </Text>
        {options.headerRight?.({ tintColor: colors.text })}
      </View>
      {options.dismissSheet && <Scrim onPress={options.dismissSheet} />}
    </View>
  );
}

export function Header(props) {
  if (!useIsFocused()) return <Spacer name={props.route.name} />;
  return (
    <ThemeProvider onGradient={ROUTES[props.route.name].gradient}>
      <Bar {...props} />
    </ThemeProvider>
  );
}

// Holds the header's place on a screen that is behind, so that its content keeps its size.
function Spacer({ name }) {
  const { top } = useSafeAreaInsets();
  return ROUTES[name].gradient ? null : <View style={{ height: top + SIZE.header + 1 }} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  flat: { borderBottomWidth: 1, borderBottomColor: colors.hairline, backgroundColor: colors.surface },
  // The scrim does not reach over a border.
  dimmed: { borderBottomWidth: 0, paddingBottom: 1 },
  clear: { backgroundColor: 'transparent' },
  line: {
    height: SIZE.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 6,
  },
  title: { ...TYPE.title, flex: 1, color: colors.text },
}));
